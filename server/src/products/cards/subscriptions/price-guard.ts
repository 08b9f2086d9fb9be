// "Decline if it costs more than last time."
import type { Decline } from '@money-transfer/core/cards/api';
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import type { Price } from '@money-transfer/core/cards/subscriptions/api';
import { isSamePrice, priceOf, priceRatio } from '@money-transfer/core/cards/subscriptions/prices';
import type { AuthorisationRequest } from '@money-transfer/core/partners/issuer';
import type { Tx } from '../../../platform/db/database';
import type { GuardedPlan, LockedCard } from '../store';
import type { AuthorisationRow } from '../tables';
import { daysBetween } from './calendar';
import { LIKELY_RATIO, nearestInPrice, SLACK_DAYS } from './recurring';

const plansAt = (card: LockedCard, merchant: string): GuardedPlan[] =>
  card.plans.filter((plan) => isSameMerchant(plan.merchant, merchant, card.merchantNotes));

/** A guard goes by all of its merchant's plans, so a new one or a new rhythm can get round it. */
export const isGuarded = (card: LockedCard, merchant: string): boolean =>
  plansAt(card, merchant).some(({ priceGuard }) => priceGuard);

const isPriceOfOne = (plans: GuardedPlan[], price: Price): boolean =>
  plans.some((plan) => isSamePrice(price, plan) || isSamePrice(price, plan.allowed));

/** The plan that this request would renew at more than its guard allows. No I/O. */
export function guardAgainst(
  request: AuthorisationRequest,
  card: LockedCard,
  now: Date,
  raised?: AuthorisationRow,
): GuardedPlan | undefined {
  const { merchant, codeCheck, recurring } = request;
  // With the security code typed, the holder is at the checkout and can see the price.
  if (!recurring && codeCheck === 'right') return undefined;
  const price = priceOf(request);
  const plans = plansAt(card, merchant);
  if (isPriceOfOne(plans, price)) return undefined;
  // A hold that did not stand at a plan's price is another purchase's, such as a ride's.
  const held = raised && priceOf({ ...raised, amountKobo: raised.heldKobo + raised.capturedKobo });
  if (held && !recurring && !isPriceOfOne(plans, held)) return undefined;

  const due = plans.filter(
    ({ nextDueAt, cadence }) => daysBetween(now, new Date(nextDueAt)) <= SLACK_DAYS[cadence],
  );
  const plan = nearestInPrice(price, due.length > 0 ? due : plans);
  if (!plan?.priceGuard) return undefined;
  const ratio = priceRatio(price, plan.allowed ?? plan);
  // Between renewals, a very different amount is another purchase. A near one is an early bill.
  const isRenewal = recurring === true || due.length > 0 || ratio <= LIKELY_RATIO.max;
  return isRenewal && ratio > 1 ? plan : undefined;
}

/** Keeps each declined price with its plan, for the holder to allow. */
export async function noteAskedPrices(tx: Tx, declines: Decline[]): Promise<void> {
  for (const { subscriptionId, ...decline } of declines) {
    if (!subscriptionId) continue;
    await tx
      .updateTable('cardBillings')
      .set({ asked: priceOf(decline) })
      .where('id', '=', subscriptionId)
      .execute();
  }
}
