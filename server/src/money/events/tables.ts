import type { PartnerName } from '@money-transfer/core/partners/common';

export interface EventRow {
  type: string;
  key: string;
  alias: string | null;
  partner: PartnerName;
  /** What it was about, such as a card or an account number. */
  subject: string | null;
  amountKobo: number | null;
  /** The id of the posting and transaction that it made, if it made any. */
  postingId: string | null;
  /** The partner's statement has shown it. */
  listed: boolean;
  bookedAt: Date;
}

declare module '../../platform/db/tables' {
  interface Tables {
    /** Every event that has been booked, which is how a repeat is recognised. Part of the books. */
    partnerEvents: EventRow;
    /** What partners sent, as evidence. Nothing is decided by it. */
    notices: {
      partner: PartnerName;
      id: string;
      type: string;
      sealedBody: string;
      receivedAt: Date;
    };
  }
}

/** Days that have been reconciled were checked against their statements then. */
const copyEventsSince = (since: string): string => `
  INSERT INTO partner_events (type, key, alias, partner, subject, amount_kobo, posting_id, booked_at, listed)
  SELECT old.*, booked_at < coalesce(through, '-infinity') FROM (
    SELECT 'credit', credit.partner_ref, session_id, 'bank', NULL, credit.amount_kobo, made.id, credit.created_at
    FROM inbound_credits AS credit LEFT JOIN transactions AS made
      ON made.type = 'credit' AND made.partner_ref = credit.partner_ref AND made.created_at > ${since}
    WHERE credit.created_at > ${since}
    UNION ALL
    SELECT 'card_clearing', id, NULL, 'issuer', card_id::text, amount_kobo, NULL, created_at
    FROM card_clearings WHERE created_at > ${since}
    UNION ALL
    SELECT 'swap_receipt', receipt_id, NULL, 'biller', swap_id::text, amount_kobo, NULL, created_at
    FROM swap_receipts WHERE created_at > ${since}
  ) AS old (type, key, alias, partner, subject, amount_kobo, posting_id, booked_at) LEFT JOIN (
    SELECT partner, (max(day) + 1)::timestamp AT TIME ZONE INTERVAL '1 hour' AS through
    FROM reconciled_days GROUP BY 1
  ) AS reconciled USING (partner)
  ON CONFLICT DO NOTHING;`;

export const migrations = {
  '003-notices': `
    CREATE TABLE notices (
      partner text NOT NULL,
      id text COLLATE "C" NOT NULL,
      type text NOT NULL,
      digest text COLLATE "C" NOT NULL,
      sealed_body text NOT NULL,
      received_at timestamptz NOT NULL,
      PRIMARY KEY (partner, id)
    );
    CREATE INDEX notices_by_digest ON notices (digest);
    CREATE INDEX notices_by_day ON notices USING brin (received_at);`,

  '014-inbound-credits': `
    CREATE TABLE inbound_credits (
      partner_ref text PRIMARY KEY,
      session_id text UNIQUE,
      amount_kobo bigint NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX inbound_credits_by_day ON inbound_credits USING brin (created_at);`,

  // Pages that are not summarised are read by every search, and a vacuum may be weeks away.
  '091-summarise-days': `
    ALTER INDEX transactions_by_day SET (autosummarize = on);
    ALTER INDEX notices_by_day SET (autosummarize = on);
    ALTER INDEX inbound_credits_by_day SET (autosummarize = on);`,

  // The long copy locks nothing. What older nodes book meanwhile is copied afterwards.
  '102-partner-events': `
    CREATE TABLE partner_events (
      booked_at timestamptz NOT NULL,
      amount_kobo bigint,
      posting_id uuid,
      listed boolean NOT NULL,
      type text COLLATE "C" NOT NULL,
      key text COLLATE "C" NOT NULL,
      alias text COLLATE "C",
      partner text NOT NULL,
      subject text,
      PRIMARY KEY (type, key)
    );
    CREATE UNIQUE INDEX partner_events_by_alias ON partner_events (type, alias) WHERE alias IS NOT NULL;
    CREATE INDEX partner_events_unlisted ON partner_events (partner, booked_at) WHERE NOT listed;
    CREATE TABLE copied_events AS SELECT now() - interval '1 hour' AS through;
    ${copyEventsSince("'-infinity'")}`,

  // From here an older node refuses these notices, and the partner sends them again.
  '103-close-old-tables': `
    ALTER TABLE inbound_credits ADD CONSTRAINT moved CHECK (false) NOT VALID;
    ALTER TABLE card_clearings ADD CONSTRAINT moved CHECK (false) NOT VALID;
    ALTER TABLE swap_receipts ADD CONSTRAINT moved CHECK (false) NOT VALID;`,

  '103-copy-the-rest': copyEventsSince('(SELECT through FROM copied_events)'),

  '103-drop-old-tables':
    'DROP TABLE inbound_credits, card_clearings, swap_receipts, copied_events;',

  '104-notices-as-evidence': 'ALTER TABLE notices DROP digest;',
};
