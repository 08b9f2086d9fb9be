import { isOnSale } from '@money-transfer/core/business/terms';
import type { TopUp, TopUpHabits, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import {
  purchaseIn,
  purchaseKey,
  usualAmounts,
  type PastPurchase,
} from '@money-transfer/core/top-ups/rules';
import { stored } from '../../../money/payment-kind';
import type { Db } from '../../../platform/db/database';
import { only, statement } from '../../../platform/db/statement';
import { notFound } from '../../../platform/http/refusal';
import type { Deps } from '../../../platform/platform';
import { priceToday } from '../plans/bundles';
import { followNetworks, quoteFor } from './networks';

/** Of airtime and of data, each. Nothing is counted when a payment is made. */
export const PURCHASES_READ = 100;
const MAX_RECENT = 40;

type Latest = PastPurchase & { createdAt: Date; pending: boolean; removed: boolean };

const selectLatest = statement<Latest>(`
  SELECT type, amount_kobo, counterparty, detail, created_at, status = 'pending' AS pending,
    coalesce(date_trunc('milliseconds', created_at) <= removed_at, false) AS removed
  FROM unnest('{airtime,data}'::text[]) AS kind, LATERAL (
    SELECT * FROM transactions WHERE user_id = $1 AND type = kind
    ORDER BY created_at DESC, id DESC LIMIT $2
  ) AS latest
  LEFT JOIN top_up_numbers AS saved ON saved.user_id = $1 AND phone = counterparty->>'phone'
  WHERE status IN ('pending', 'successful')
  ORDER BY created_at DESC, id DESC`);

const purchaseFrom = (bought: PastPurchase): TopUpPurchase => stored(purchaseIn(bought));

export async function readHabits(
  { db, clock, business }: Deps<'db' | 'clock' | 'business'>,
  userId: string,
): Promise<TopUpHabits> {
  const latest = (await selectLatest(db, userId, PURCHASES_READ)).filter((row) =>
    isOnSale(business, purchaseFrom(row).type),
  );
  const newestOfEach = new Map<string, Latest>();
  for (const row of latest) {
    const key = purchaseKey(purchaseFrom(row));
    if (!newestOfEach.has(key)) newestOfEach.set(key, row);
  }
  const distinct = [...newestOfEach.values()].slice(0, MAX_RECENT);
  const priced = await priceToday(db, distinct.map(purchaseFrom));
  const recent = distinct.flatMap(
    ({ createdAt, amountKobo: paidKobo, pending, removed }, index) => {
      const topUp = priced[index];
      return topUp
        ? { ...topUp, boughtAt: createdAt.toISOString(), paidKobo, pending, removed }
        : [];
    },
  );
  const today = await followNetworks(db, userId, recent);

  return {
    asOf: clock.now().toISOString(),
    recent: recent.map((topUp, index) =>
      today[index]?.movedFrom ? { ...topUp, moved: today[index] } : topUp,
    ),
    usualAmountsKobo: usualAmounts(
      latest.filter(({ type }) => type === 'airtime').map(({ amountKobo }) => amountKobo),
    ),
  };
}

/** What one of the user's own top-ups would be if it were bought today. */
export async function quoteAgain(db: Db, userId: string, transactionId: string): Promise<TopUp> {
  const bought = await db
    .selectFrom('transactions')
    .select(['type', 'amountKobo', 'counterparty', 'detail'])
    .where('id', '=', transactionId)
    .where('userId', '=', userId)
    .where('type', 'in', ['airtime', 'data'])
    .executeTakeFirst();
  if (!bought) throw notFound('top-up');
  return only(await quoteFor(db, userId, [purchaseFrom(bought)]));
}
