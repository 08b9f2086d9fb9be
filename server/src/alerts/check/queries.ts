import type { TransactionRow } from '../../money/ledger/tables';
import { statement } from '../../platform/db/statement';
import { IS_CREDIT, type CreditRow } from '../credits/read';

/** A search by name reads this many of the newest credits. One by amount reads that amount's. */
const SEARCHED = 1_000;

export type FoundRow = TransactionRow & CreditRow & { isCredit: boolean };

export interface Candidate {
  id: string;
  senderName: string;
  hasSessionId: boolean;
  createdAt: Date;
}

const withHandovers = (rows: string): string => `
  SELECT found.*, ${IS_CREDIT} AS is_credit, handed_over_at, handed_over_by, note
  FROM (${rows}) AS found LEFT JOIN LATERAL (
    SELECT * FROM credit_handovers WHERE transaction_id = found.id LIMIT 1
  ) AS handover ON true
  ORDER BY created_at DESC`;

/** Takes the user, openings of our references, and ids from a bank. */
export const selectReferenced = statement<FoundRow>(
  withHandovers(`
    SELECT named.* FROM unnest($2::text[]) AS opening, LATERAL (
      SELECT * FROM transactions
      WHERE reference >= opening AND reference < opening || '~' AND user_id = $1
      ORDER BY reference LIMIT 1
    ) AS named
    UNION ALL
    SELECT named.* FROM unnest($3::text[]) AS bank_id, LATERAL (
      SELECT posting_id FROM partner_events WHERE type = 'credit' AND alias = bank_id
      UNION SELECT posting_id FROM partner_events WHERE type = 'credit' AND key = bank_id
    ) AS event, LATERAL (
      SELECT * FROM transactions WHERE id = posting_id LIMIT 1
    ) AS named
    WHERE named.user_id = $1`),
);

export const selectFound = statement<FoundRow>(
  withHandovers(`
    SELECT named.* FROM unnest($1::uuid[]) AS wanted, LATERAL (
      SELECT * FROM transactions WHERE id = wanted LIMIT 1
    ) AS named`),
);

const candidates = (filter: string): string => `
  SELECT id, created_at, counterparty ->> 'name' AS sender_name, detail ? 'sessionId' AS has_session_id
  FROM transactions WHERE user_id = $1 AND created_at > $2 AND ${IS_CREDIT} ${filter}
  ORDER BY created_at DESC, id DESC LIMIT ${SEARCHED}`;

/** Takes the user and the earliest time. Newest first. */
export const selectLatest = statement<Candidate>(candidates(''));

/** Takes the user, the earliest time and the amounts. Newest first, for each amount in turn. */
export const selectByAmount = statement<Candidate>(`
  SELECT candidate.* FROM unnest($3::bigint[]) AS wanted,
  LATERAL (${candidates('AND amount_kobo = wanted')}) AS candidate`);
