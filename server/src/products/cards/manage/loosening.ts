// Anyone who holds an unlocked phone may make a card safer. Making it less safe takes the PIN.
import type { CardControls } from '@money-transfer/core/cards/api';
import type { Session } from '../../../identity/auth/session';
import { requireTransactionPin } from '../../../identity/auth/transaction-pin';
import { findFirstDayEnd } from '../../../money/ledger/spending-limits';
import type { Platform } from '../../../platform/platform';
import { firstDayRefusal, pinRequired } from '../guards';
import type { CardRow } from '../tables';

type Rule<Value> = (before: Value, after: Value) => boolean;

const raised: Rule<number | null> = (before, after) => (after ?? Infinity) > (before ?? Infinity);
const switchedOff: Rule<boolean> = (before, after) => before && !after;

/** A new control does not compile until it says here what loosens it. */
const LOOSENED: { [Name in keyof CardControls]-?: Rule<CardControls[Name]> } = {
  purchaseLimitKobo: raised,
  dailyLimitKobo: raised,
  monthlyLimitKobo: raised,
  blockBetting: switchedOff,
  blockForeign: switchedOff,
  merchantLock: switchedOff,
  lockedTo: (before, after) => before !== null && after !== before,
  singleUse: switchedOff,
  usedOnce: switchedOff,
  trial: (before, after) => !!before && !after,
  blockedMerchants: (before, after) => before.some((merchant) => !after.includes(merchant)),
};

/** Whether the card would now pay something that it would have declined. */
export function isLoosened(before: CardRow, after: CardRow): boolean {
  const loosened = <Name extends keyof CardControls>(name: Name): boolean =>
    (LOOSENED[name] as Rule<CardControls[Name]>)(before.controls[name], after.controls[name]);
  const freedSingleUse = !!before.usage.singleUse && !after.usage.singleUse;
  return freedSingleUse || (Object.keys(LOOSENED) as (keyof CardControls)[]).some(loosened);
}

/**
 * Checks the PIN if one was sent, which must happen outside a transaction. Call what it gives once
 * the card is locked and the change turns out to loosen something: without a PIN or on a first day,
 * that refuses.
 */
export async function loosenerFor(
  deps: Platform,
  session: Session,
  pin: string | undefined,
): Promise<() => void> {
  if (pin) await requireTransactionPin(deps, session, pin);
  const firstDayEnd = await findFirstDayEnd(deps.db, deps.clock.now(), session.userId);
  const attempt = "loosen a card's controls";
  return () => {
    if (firstDayEnd) throw firstDayRefusal(attempt, firstDayEnd);
    if (!pin) throw pinRequired(attempt);
  };
}
