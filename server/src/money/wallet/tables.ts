declare module '../../platform/db/tables' {
  interface Tables {
    /** Every transfer that the bank has told us of, which is how a repeat is recognised. */
    inboundCredits: {
      partnerRef: string;
      sessionId: string | null;
      amountKobo: number;
      createdAt: Date;
    };
  }
}

export const migrations = {
  '014-inbound-credits': `
    CREATE TABLE inbound_credits (
      partner_ref text PRIMARY KEY,
      session_id text UNIQUE,
      amount_kobo bigint NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX inbound_credits_by_day ON inbound_credits USING brin (created_at);`,

  // Without it, History reads every failure to find one type's. Only a failure writes to it.
  '090-failures-by-type': `
    CREATE INDEX CONCURRENTLY transactions_failed_by_type
      ON transactions (user_id, type, created_at, id) WHERE status IN ('failed', 'reversed');`,

  // Pages that are not summarised are read by every search, and a vacuum may be weeks away.
  '091-summarise-days': `
    ALTER INDEX transactions_by_day SET (autosummarize = on);
    ALTER INDEX notices_by_day SET (autosummarize = on);
    ALTER INDEX inbound_credits_by_day SET (autosummarize = on);`,
};
