import type { MonthOfSpending } from '@money-transfer/core/cards/api';
import { readDescriptor } from '@money-transfer/core/cards/merchants/descriptor';
import { describeMerchant, groupByMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { monthsAfter, watMonth } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import type { Db, Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import type { Card } from '../store';

const CHARTED_MONTHS = 6;
const NAMED_MERCHANTS = 6;
/** A row is one spelling, so that a holder's corrections change past months too. */
const GROUPED_SPELLINGS = 200;

const upsertTotals = statement(`
  INSERT INTO card_spending AS total (card_id, month, merchant_key, merchant, spent_kobo, refunded_kobo)
  VALUES ($1, $2, md5($3), $4, $5, $6)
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
  const { spelling } = readDescriptor(merchant);
  await upsertTotals(tx, cardId, watMonth(now), spelling, merchant, spentKobo, refundedKobo);
}

const selectMonths = statement<
  Omit<MonthOfSpending, 'merchants'> & { spellings: { merchant: string; spentKobo: number }[] }
>(`
  SELECT charted.month, totals.*, largest.* FROM unnest($2::text[]) AS charted (month), LATERAL (
    SELECT coalesce(sum(spent_kobo), 0) AS spent_kobo, coalesce(sum(refunded_kobo), 0) AS refunded_kobo
    FROM card_spending WHERE card_id = $1 AND month = charted.month
  ) AS totals, LATERAL (
    SELECT coalesce(json_agg(top ORDER BY "spentKobo" DESC, merchant), '[]') AS spellings FROM (
      SELECT merchant, spent_kobo AS "spentKobo" FROM card_spending
      WHERE card_id = $1 AND month = charted.month AND spent_kobo > 0
      ORDER BY spent_kobo DESC, merchant LIMIT ${GROUPED_SPELLINGS}
    ) AS top
  ) AS largest
  ORDER BY charted.month`);

/** The last six months, oldest first, empty ones included. */
export async function listSpending(
  db: Db,
  now: Date,
  { id, merchantNotes }: Card,
): Promise<MonthOfSpending[]> {
  const months = Array.from({ length: CHARTED_MONTHS }, (_, ago) =>
    watMonth(monthsAfter(now, -ago)),
  );
  return (await selectMonths(db, id, months)).map(({ spellings, ...totals }) => {
    const merchants = groupByMerchant(spellings, merchantNotes).map((group) => ({
      name: describeMerchant(group[0], merchantNotes).name,
      spentKobo: sumKobo(group.map(({ spentKobo }) => spentKobo)),
    }));
    merchants.sort((one, other) => other.spentKobo - one.spentKobo);
    return { ...totals, merchants: merchants.slice(0, NAMED_MERCHANTS) };
  });
}
