// What stops a payment beside the balance, in the same words before the PIN and from the server.
import { formatMoment } from '../common/wat-format';
import type { FirstDay, LimitsChange, OwnLimits, SpendingLimits } from './api/spending-limits';
import { formatNaira, formatNairaShort, naira } from './naira';

/** The central bank's cap on a new device's first 24 hours. */
export const FIRST_DAY_MAX_KOBO = naira(20_000);

export interface Outgoing {
  amountKobo: number;
  /** With its fees. */
  totalKobo: number;
  isTransfer: boolean;
}

export interface LimitProblem {
  code: 'transfers_off' | 'first_day_limit' | 'daily_limit';
  message: string;
  /** The user set it, and can change it. */
  isOwn: boolean;
}

const FIRST_DAY = 'For 24 hours after a new phone or a reset';

export const firstDayAllowance = ({ endsAt, leftKobo }: FirstDay): string =>
  `You can pay ${formatNairaShort(leftKobo)} more, fees included, until ${formatMoment(endsAt)}.`;

export const firstDayNote = (firstDay: FirstDay): string =>
  `${FIRST_DAY}, only ${formatNairaShort(FIRST_DAY_MAX_KOBO)} can leave your wallet. ${firstDayAllowance(firstDay)}`;

/** `attempt` follows "you cannot". */
export const notOnFirstDay = (attempt: string, endsAt: Date | string): string =>
  `${FIRST_DAY}, you cannot ${attempt}. Try again after ${formatMoment(endsAt)}.`;

export const dailyLimitKobo = ({ dailyMaxKobo, ownDailyMaxKobo }: SpendingLimits): number =>
  Math.min(dailyMaxKobo, ownDailyMaxKobo ?? Infinity);

export const leftTodayKobo = (limits: SpendingLimits): number =>
  Math.max(0, dailyLimitKobo(limits) - limits.spentTodayKobo);

export function limitProblem(limits: SpendingLimits, payment: Outgoing): LimitProblem | undefined {
  const { firstDay, transfersOff, dailyMaxKobo } = limits;
  if (transfersOff && payment.isTransfer) {
    const message = 'You switched transfers off. Switch them on in Settings, under Limits.';
    return { code: 'transfers_off', message, isOwn: true };
  }
  if (firstDay && payment.totalKobo > firstDay.leftKobo) {
    return { code: 'first_day_limit', message: firstDayNote(firstDay), isOwn: false };
  }
  if (payment.amountKobo <= leftTodayKobo(limits)) return undefined;

  const limitKobo = dailyLimitKobo(limits);
  const isOwn = limitKobo < dailyMaxKobo;
  const facts = `daily limit is ${formatNaira(limitKobo)}. You can pay ${formatNaira(leftTodayKobo(limits))} more today`;
  const message = isOwn
    ? `Your own ${facts}, or raise it in Settings, under Limits.`
    : `The ${facts}. Pay the rest after midnight.`;
  return { code: 'daily_limit', message, isOwn };
}

/** Whether the wallet would then pay something that it now refuses. */
export function loosensLimits(before: OwnLimits, change: LimitsChange): boolean {
  const after = { ...before, ...change };
  const isRaised = (after.ownDailyMaxKobo ?? Infinity) > (before.ownDailyMaxKobo ?? Infinity);
  return isRaised || (before.transfersOff && !after.transfersOff);
}
