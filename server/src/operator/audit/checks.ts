import { ENTRY_DAY } from '../reports/day-totals';

export interface Check {
  claim: string;
  /** Selects one sentence, as `finding`, for each record that breaks the claim. */
  findFaults: string;
}

const sumsOf = (account: string): string => `
  (SELECT owner_id, sum(amount_kobo) AS kobo FROM entries WHERE account = '${account}' GROUP BY 1)`;

const matchesEntries = (table: string, key: string, column: string, account: string): string => `
  SELECT format('${account} %s holds %s kobo, but its entries come to %s',
    coalesce(${key}, owner_id), coalesce(${column}, 0), coalesce(kobo, 0)) AS finding
  FROM ${table} FULL JOIN ${sumsOf(account)} AS entered ON owner_id = ${key}
  WHERE coalesce(${column}, 0) <> coalesce(kobo, 0)`;

export const CHECKS: Check[] = [
  {
    claim: 'Entries sum to zero',
    findFaults: `
      SELECT format('posting %s is off by %s kobo', posting_id, sum(amount_kobo)) AS finding
      FROM entries GROUP BY posting_id HAVING sum(amount_kobo) <> 0`,
  },
  {
    claim: 'Each wallet equals its entries',
    findFaults: `
      ${matchesEntries('wallets', 'user_id', 'balance_kobo', 'wallet')} UNION ALL
      ${matchesEntries('wallets', 'user_id', '-debt_kobo', 'debt')}`,
  },
  {
    claim: 'Each card equals its entries',
    findFaults: `
      ${matchesEntries('card_balances', 'card_id', 'available_kobo', 'card')} UNION ALL
      ${matchesEntries('card_balances', 'card_id', 'held_kobo', 'card_hold')}`,
  },
  {
    claim: 'Each wallet moved by exactly what its history shows',
    findFaults: `
      SELECT format('transaction %s shows %s kobo, but moved its wallet by %s',
        coalesce(id, posting_id), coalesce(shown, 0), coalesce(moved, 0)) AS finding
      FROM (
        SELECT id, user_id,
          CASE direction WHEN 'in' THEN amount_kobo ELSE -amount_kobo - fee_kobo END AS shown
        FROM transactions WHERE balance_after_kobo IS NOT NULL
      ) AS history FULL JOIN (
        SELECT posting_id, owner_id, sum(amount_kobo) AS moved FROM entries
        WHERE account IN ('wallet', 'debt') GROUP BY 1, 2
      ) AS entered ON posting_id = id AND owner_id = user_id
      WHERE coalesce(shown, 0) <> coalesce(moved, 0)`,
  },
  {
    claim: 'Each reversed payment has exactly one refund, and no other payment has any',
    findFaults: `
      SELECT format('payment %s is %s, for %s kobo, and has %s refunds worth %s',
        coalesce(id, parent_id), coalesce(status, 'not reversed'), coalesce(paid, 0),
        coalesce(refunds, 0), coalesce(refunded, 0)) AS finding
      FROM (
        SELECT id, status, amount_kobo + fee_kobo AS paid FROM transactions WHERE status = 'reversed'
      ) AS payment FULL JOIN (
        SELECT parent_id, count(*) AS refunds, sum(amount_kobo) AS refunded FROM transactions
        WHERE type = 'reversal' GROUP BY 1
      ) AS refund ON parent_id = id
      WHERE refunds IS DISTINCT FROM 1 OR refunded IS DISTINCT FROM paid`,
  },
  {
    claim: 'Each final status has its alert',
    findFaults: `
      SELECT format('transaction %s is %s, and no alert says so', id, status) AS finding
      FROM transactions WHERE status <> 'pending' AND type <> 'reversal' AND NOT EXISTS (
        SELECT FROM alerts WHERE transaction_id = transactions.id AND status = transactions.status
      )`,
  },
  {
    claim: 'Each pending payment, and no other, is being followed up',
    findFaults: `
      SELECT CASE WHEN id IS NULL THEN format('order %s has no pending payment', transaction_id)
        ELSE format('payment %s is pending, and has no order', id) END AS finding
      FROM (SELECT id FROM transactions WHERE status = 'pending' AND direction = 'out') AS pending
      FULL JOIN orders ON transaction_id = id
      WHERE id IS NULL OR transaction_id IS NULL`,
  },
  {
    claim: "Each finished day's totals equal its entries",
    findFaults: `
      SELECT format('%s moved by %s kobo on %s, but its entries come to %s',
        account, coalesce(change_kobo, 0), day, coalesce(kobo, 0)) AS finding
      FROM day_totals FULL JOIN (
        SELECT ${ENTRY_DAY} AS day, account, sum(amount_kobo) AS kobo FROM entries GROUP BY 1, 2
      ) AS entered USING (day, account)
      WHERE day <= (SELECT max(day) FROM day_totals) AND coalesce(change_kobo, 0) <> coalesce(kobo, 0)`,
  },
  {
    claim: 'All the money in suspense is flagged',
    findFaults: `
      SELECT format('suspense holds %s kobo, but its open flags come to %s', held, flagged) AS finding
      FROM (SELECT coalesce(sum(amount_kobo), 0) AS held FROM entries WHERE account = 'suspense') AS entered,
        (SELECT coalesce(sum(amount_kobo), 0) AS flagged FROM flags
          WHERE kind = 'suspense' AND resolved_at IS NULL) AS open
      WHERE held <> flagged`,
  },
];
