import { monthsAfter, startOfWatDay, watMonth } from '@money-transfer/core/common/time';
import type { TopUpSpending } from '@money-transfer/core/top-ups/api';
import { statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';

const MONTHS_SHOWN = 6;
const PEOPLE_SHOWN = 8;
/** Of airtime and of data, each: more than ten a day for the whole six months. */
const PURCHASES_READ = 2_000;

/** A row totals either a month or a phone. */
interface Total {
  monthsAgo: number | null;
  phone: string | null;
  totalKobo: number;
  purchases: number;
}

const selectTotals = statement<Total>(`
  SELECT months_ago, phone, count(*) AS purchases,
    coalesce(sum(amount_kobo) FILTER (WHERE status = 'successful'), 0) AS total_kobo
  FROM (
    SELECT status, amount_kobo, counterparty->>'phone' AS phone,
      ${MONTHS_SHOWN} - width_bucket(created_at, $3::timestamptz[]) AS months_ago
    FROM transactions WHERE user_id = $1 AND type = $2 AND created_at >= ($3::timestamptz[])[1]
    ORDER BY created_at DESC LIMIT $4
  ) AS latest
  GROUP BY GROUPING SETS (months_ago, phone)`);

const spentKobo = (totals: Total[], ago: number): number =>
  totals.find(({ monthsAgo }) => monthsAgo === ago)?.totalKobo ?? 0;

const isComplete = (totals: Total[]): boolean =>
  totals.reduce((count, total) => count + (total.monthsAgo === null ? 0 : total.purchases), 0) <
  PURCHASES_READ;

function topPeople(totals: Total[]): TopUpSpending['people'] {
  const byPhone = new Map<string, number>();
  for (const { phone, totalKobo } of totals) {
    if (phone && totalKobo > 0) byPhone.set(phone, (byPhone.get(phone) ?? 0) + totalKobo);
  }
  return [...byPhone]
    .map(([phone, totalKobo]) => ({ phone, totalKobo }))
    .sort((a, b) => b.totalKobo - a.totalKobo || (a.phone < b.phone ? -1 : 1))
    .slice(0, PEOPLE_SHOWN);
}

/** As YYYY-MM, newest first. */
export const monthsShown = (now: Date): string[] =>
  Array.from({ length: MONTHS_SHOWN }, (_, ago) => watMonth(monthsAfter(now, -ago)));

/** What was delivered in the last six months. Refunded and pending purchases are left out. */
export async function readSpending(
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
): Promise<TopUpSpending> {
  const now = clock.now();
  const months = monthsShown(now);
  const starts = months.map((month) => startOfWatDay(`${month}-01`)).reverse();
  // Side by side, since each may have to visit thousands of pages.
  const [airtime, data] = await Promise.all([
    selectTotals(db, userId, 'airtime', starts, PURCHASES_READ),
    selectTotals(db, userId, 'data', starts, PURCHASES_READ),
  ]);

  return {
    months: months.map((month, ago) => ({
      month,
      airtimeKobo: spentKobo(airtime, ago),
      dataKobo: spentKobo(data, ago),
    })),
    people: topPeople([...airtime, ...data]),
    complete: isComplete(airtime) && isComplete(data),
  };
}
