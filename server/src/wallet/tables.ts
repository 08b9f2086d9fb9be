declare module '../db/tables' {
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
};
