import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { NewAlert } from '../../outbox/record';
import type { Draft } from './posting';

/** Selects the user's warning level beside a locked wallet, for a draft that takes from it. */
export const LOW_BALANCE_SQL = `CASE WHEN "changeKobo" < 0 THEN (
  SELECT low_balance_kobo FROM inboxes WHERE inboxes.user_id = "userId"
) END AS low_balance_kobo`;

/** The wallet's lock puts postings in order, so exactly one of them crosses the level. */
export function lowBalanceWarnings(
  { userId, changeKobo }: Draft,
  { balanceKobo, lowBalanceKobo }: { balanceKobo: number; lowBalanceKobo: number | null },
): NewAlert[] {
  const leftKobo = balanceKobo + changeKobo;
  if (lowBalanceKobo === null || balanceKobo < lowBalanceKobo || leftKobo >= lowBalanceKobo)
    return [];
  const body = `You have ${formatNairaShort(leftKobo)} left, which is below the ${formatNairaShort(lowBalanceKobo)} you set.`;
  return [
    { userId, category: 'reminder', title: 'Low balance', body, link: { to: 'fund_wallet' } },
  ];
}
