import type { TopUpSpending } from '@money-transfer/core/api/top-ups';
import { monthsAfter, startOfWatDay, watMonth } from '@money-transfer/core/time';
import { statement } from '../db/statement';
import type { Services } from '../services';

const MONTHS_SHOWN = 6;
const PEOPLE_SHOWN = 8;
/** Of airtime and of data, each: more than ten a day for the whole six months. */
const PURCHASES_READ = 2_000;

interface Total {
  /** A row totals either a type in a month, or a phone. */
  type: string | null;
  /** Counted from 1, oldest first. */
  month: number | null;
  phone: string | null;
  totalKobo: number;
  purchases: number;
}

const selectTotals = statement<Total>(`
  SELECT type, month, phone, count(*) AS purchases,
    coalesce(sum(amount_kobo) FILTER (WHERE status = 'successful'), 0) AS total_kobo
  FROM unnest('{airtime,data}'::text[]) AS kind, LATERAL (
    SELECT type, status, amount_kobo, counterparty->>'phone' AS phone,
      width_bucket(created_at, $2::timestamptz[]) AS month
    FROM transactions WHERE user_id = $1 AND type = kind AND created_at >= ($2::timestamptz[])[1]
    ORDER BY created_at DESC LIMIT $3
  ) AS latest
  GROUP BY GROUPING SETS ((type, month), (phone))
  ORDER BY total_kobo DESC, phone`);

/** What was delivered in the last six months. Refunded and pending purchases are left out. */
export async function readSpending(
  { db, clock }: Services,
  userId: string,
): Promise<TopUpSpending> {
  const now = clock.now();
  const months = Array.from({ length: MONTHS_SHOWN }, (_, ago) => watMonth(monthsAfter(now, -ago)));
  const starts = months.map((month) => startOfWatDay(`${month}-01`)).reverse();
  const totals = await selectTotals(db, userId, starts, PURCHASES_READ);
  const spentKobo = (type: string, ago: number): number =>
    totals.find((total) => total.type === type && total.month === MONTHS_SHOWN - ago)?.totalKobo ??
    0;
  const purchasesOf = (type: string): number =>
    totals.reduce((count, total) => count + (total.type === type ? total.purchases : 0), 0);

  return {
    months: months.map((month, ago) => ({
      month,
      airtimeKobo: spentKobo('airtime', ago),
      dataKobo: spentKobo('data', ago),
    })),
    people: totals
      .flatMap(({ phone, totalKobo }) => (phone && totalKobo > 0 ? { phone, totalKobo } : []))
      .slice(0, PEOPLE_SHOWN),
    complete: Math.max(purchasesOf('airtime'), purchasesOf('data')) < PURCHASES_READ,
  };
}
