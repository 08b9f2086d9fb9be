// "Decline if it costs more than last time."
import type { Decline } from '@money-transfer/core/cards/api';
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { isSamePrice, priceOf, priceRatio } from '@money-transfer/core/cards/subscriptions/prices';
import type { AuthorisationRequest } from '@money-transfer/core/partners/issuer';
import type { Tx } from '../../../platform/db/database';
import type { GuardedPlan, LockedCard } from '../store';
import { daysBetween } from './calendar';
import { LIKELY_RATIO, nearestInPrice, SLACK_DAYS } from './recurring';

/** The plan that this request would renew at more than its guard allows. No I/O. */
export function guardAgainst(
  request: AuthorisationRequest,
  card: LockedCard,
  now: Date,
): GuardedPlan | undefined {
  const { merchant, codeCheck, recurring } = request;
  if (request.raiseId) return undefined;
  // With the security code typed, the holder is at the checkout and can see the price.
  if (!recurring && codeCheck === 'right') return undefined;
  const price = priceOf(request);
  const plans = card.plans.filter((plan) =>
    isSameMerchant(plan.merchant, merchant, card.merchantNotes),
  );
  if (plans.some((plan) => isSamePrice(price, plan) || isSamePrice(price, plan.allowed)))
    return undefined;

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
