import type { MonthOfSpending } from '@money-transfer/core/cards/api';
import { merchantKey } from '@money-transfer/core/cards/rules';
import { monthsAfter, watMonth } from '@money-transfer/core/common/time';
import type { Db, Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';

const CHARTED_MONTHS = 6;
const NAMED_MERCHANTS = 6;

const upsertTotals = statement(`
  INSERT INTO card_spending AS total (card_id, month, merchant_key, merchant, spent_kobo, refunded_kobo)
  VALUES ($1, $2, $3, $4, $5, $6)
  ON CONFLICT (card_id, month, merchant_key) DO UPDATE SET
    spent_kobo = total.spent_kobo + excluded.spent_kobo,
    refunded_kobo = total.refunded_kobo + excluded.refunded_kobo`);

export async function addToSpending(
  tx: Tx,
  now: Date,
  cardId: string,
  merchant: string,
  { spentKobo, refundedKobo }: Pick<MonthOfSpending, 'spentKobo' | 'refundedKobo'>,
): Promise<void> {
  const key = merchantKey(merchant);
  await upsertTotals(tx, cardId, watMonth(now), key, merchant, spentKobo, refundedKobo);
}

const selectMonths = statement<MonthOfSpending>(`
  SELECT charted.month, totals.*, largest.* FROM unnest($2::text[]) AS charted (month), LATERAL (
    SELECT coalesce(sum(spent_kobo), 0) AS spent_kobo, coalesce(sum(refunded_kobo), 0) AS refunded_kobo
    FROM card_spending WHERE card_id = $1 AND month = charted.month
  ) AS totals, LATERAL (
    SELECT coalesce(json_agg(top ORDER BY "spentKobo" DESC, name), '[]') AS merchants FROM (
      SELECT merchant AS name, spent_kobo AS "spentKobo" FROM card_spending
      WHERE card_id = $1 AND month = charted.month AND spent_kobo > 0
      ORDER BY spent_kobo DESC, merchant LIMIT ${NAMED_MERCHANTS}
    ) AS top
  ) AS largest
  ORDER BY charted.month`);

/** The last six months, oldest first, empty ones included. */
export function listSpending(db: Db, now: Date, cardId: string): Promise<MonthOfSpending[]> {
  const months = Array.from({ length: CHARTED_MONTHS }, (_, ago) =>
    watMonth(monthsAfter(now, -ago)),
  );
  return selectMonths(db, cardId, months);
}
