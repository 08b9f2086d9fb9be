import type { CheckResult } from '@money-transfer/core/alerts/api/alerts';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { presentTransaction } from '../money/ledger/present';
import type { TransactionRow } from '../money/ledger/tables';
import { movesCardOnly } from '../money/wording/words';
import { statement } from '../platform/db/statement';
import type { Deps } from '../platform/platform';
import { claimsIn } from './claims';

const selectReferenced = statement<TransactionRow>(`
  SELECT found.* FROM unnest($2::text[]) AS opening, LATERAL (
    SELECT * FROM transactions
    WHERE reference >= opening AND reference < opening || '~' AND user_id = $1
    ORDER BY reference LIMIT 1
  ) AS found
  UNION ALL
  SELECT found.* FROM partner_events, LATERAL (
    SELECT * FROM transactions WHERE id = posting_id AND user_id = $1 LIMIT 1
  ) AS found
  WHERE partner_events.type = 'credit' AND alias = ANY ($3::text[])`);

const selectSimilar = statement<TransactionRow>(`
  SELECT * FROM (
    SELECT * FROM transactions WHERE user_id = $1 AND type = 'credit' AND created_at > $3
    ORDER BY created_at DESC LIMIT 1000
  ) AS recent
  WHERE amount_kobo = $2 AND status = 'successful' AND NOT detail ? 'recoveryId'
  ORDER BY created_at DESC LIMIT 3`);

const reachedWallet = (row: TransactionRow): boolean =>
  row.direction === 'in' &&
  row.status === 'successful' &&
  !movesCardOnly(row) &&
  !row.detail.recoveryId;

/** Holds a message against this user's own ledger. Anyone else's payment is simply not found. */
export async function checkMessage(
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
  text: string,
): Promise<CheckResult> {
  const now = clock.now();
  const { references, sessionIds, amountsKobo } = claimsIn(text);
  const [row] = await selectReferenced(db, userId, references, sessionIds);
  // One true amount among false ones must not make a message pass.
  const falseKobo = amountsKobo.find((amountKobo) => amountKobo !== row?.amountKobo);
  const claimedKobo = falseKobo ?? amountsKobo[0] ?? null;
  const answer = { claimedKobo, checkedAt: now.toISOString() };

  if (!row) {
    const similar = claimedKobo
      ? await selectSimilar(db, userId, claimedKobo, after(now, -DAY_MS))
      : [];
    return {
      ...answer,
      verdict: 'not_found',
      transaction: null,
      similar: similar.map(presentTransaction),
    };
  }
  const verdict = !reachedWallet(row) ? 'not_received' : falseKobo ? 'altered' : 'genuine';
  return { ...answer, verdict, transaction: presentTransaction(row), similar: [] };
}
