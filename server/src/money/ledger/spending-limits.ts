// The limits that live on a wallet's row. `post.ts` holds payments to them.
import { after, DAY_MS, watDay } from '@money-transfer/core/common/time';
import type { LimitsChange, SpendingLimits } from '@money-transfer/core/money/api/spending-limits';
import { FIRST_DAY_MAX_KOBO } from '@money-transfer/core/money/spending-limits';
import type { Db, Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { lockWallet, type WalletState } from './lock';

export function limitsOf(wallet: WalletState, dailyMaxKobo: number, now: Date): SpendingLimits {
  const { ownDailyMaxKobo, transfersOff, spentDay, firstDayEndsAt, firstDaySpentKobo } = wallet;
  return {
    dailyMaxKobo,
    ownDailyMaxKobo,
    transfersOff,
    spentTodayKobo: spentDay === null || spentDay < watDay(now) ? 0 : wallet.spentKobo,
    firstDay:
      firstDayEndsAt && now < firstDayEndsAt
        ? { endsAt: firstDayEndsAt.toISOString(), leftKobo: FIRST_DAY_MAX_KOBO - firstDaySpentKobo }
        : null,
  };
}

/** Undefined unless the user is in a first day. */
export async function findFirstDayEnd(
  db: Db,
  now: Date,
  userId: string,
): Promise<Date | undefined> {
  const wallet = await db
    .selectFrom('wallets')
    .select('firstDayEndsAt')
    .where('userId', '=', userId)
    .where('firstDayEndsAt', '>', now)
    .executeTakeFirst();
  return wallet?.firstDayEndsAt ?? undefined;
}

// It begins a whole millisecond after the last transaction and no later than the next, so that a
// refund can tell from its payment's time whether that payment counted.
const beginFirstDay = statement(`
  UPDATE wallets SET (first_day_began_at, next_transaction_at) = (
    SELECT at, at FROM greatest($2, date_trunc('milliseconds', next_transaction_at) + interval '1 ms') AS at
  ), first_day_spent_kobo = 0
  WHERE user_id = $1 AND (first_day_ends_at > $2) IS NOT TRUE`);

/** One that is running keeps its total and ends later, so signing in again buys no more. */
export async function startFirstDay(tx: Tx, now: Date, userId: string): Promise<void> {
  await lockWallet(tx, userId);
  await beginFirstDay(tx, userId, now);
  await tx
    .updateTable('wallets')
    .set({ firstDayEndsAt: after(now, DAY_MS) })
    .where('userId', '=', userId)
    .execute();
}

export async function setOwnLimits(tx: Tx, userId: string, change: LimitsChange): Promise<void> {
  await tx.updateTable('wallets').set(change).where('userId', '=', userId).execute();
}
