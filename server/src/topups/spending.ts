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
  month: string | null;
  phone: string | null;
  totalKobo: number;
  purchases: number;
}

const selectTotals = statement<Total>(`
  SELECT type, month, phone, count(*) AS purchases,
    coalesce(sum(amount_kobo) FILTER (WHERE status = 'successful'), 0) AS total_kobo
  FROM unnest('{airtime,data}'::text[]) AS kind, LATERAL (
    SELECT type, status, amount_kobo, counterparty->>'phone' AS phone,
      to_char(created_at AT TIME ZONE INTERVAL '01:00', 'YYYY-MM') AS month
    FROM transactions WHERE user_id = $1 AND type = kind AND created_at >= $2
    ORDER BY created_at DESC LIMIT $3
  ) AS latest
  GROUP BY GROUPING SETS ((type, month), (phone))
  ORDER BY total_kobo DESC, phone`);

const monthBefore = (now: Date, monthsBack: number): string =>
  watMonth(monthsAfter(now, -monthsBack));

/** What was delivered in the last six months. Refunded and pending purchases are left out. */
export async function readSpending(
  { db, clock }: Services,
  userId: string,
): Promise<TopUpSpending> {
  const now = clock.now();
  const since = startOfWatDay(`${monthBefore(now, MONTHS_SHOWN - 1)}-01`);
  const totals = await selectTotals(db, userId, since, PURCHASES_READ);
  const spentKobo = (type: string, month: string): number =>
    totals.find((total) => total.type === type && total.month === month)?.totalKobo ?? 0;
  const purchasesOf = (type: string): number =>
    totals.reduce((count, total) => count + (total.type === type ? total.purchases : 0), 0);

  return {
    months: Array.from({ length: MONTHS_SHOWN }, (_, monthsBack) => {
      const month = monthBefore(now, monthsBack);
      return {
        month,
        airtimeKobo: spentKobo('airtime', month),
        dataKobo: spentKobo('data', month),
      };
    }),
    people: totals
      .flatMap(({ phone, totalKobo }) => (phone && totalKobo > 0 ? { phone, totalKobo } : []))
      .slice(0, PEOPLE_SHOWN),
    complete: Math.max(purchasesOf('airtime'), purchasesOf('data')) < PURCHASES_READ,
  };
}
