// Tells which of a merchant's plans a charge renews, if any. No I/O.
import type { Cadence } from '@money-transfer/core/cards/rules';
import type { Price } from '@money-transfer/core/cards/subscriptions/api';
import { isSamePrice, priceOf, priceRatio } from '@money-transfer/core/cards/subscriptions/prices';
import { newId } from '../../../platform/ids';
import { billingDayOf, daysBetween, GAP_DAYS, nextDue, rhythmOf } from './calendar';
import type { Billing } from './tables';

export type Charge = Price & Pick<Billing, 'merchant' | 'category' | 'chargedAt' | 'declared'>;

export type Plan = Billing & { cadence: Cadence; nextDueAt: Date };

/** How far from its day, and from its price, an unmarked charge may be and still be a renewal. */
export const SLACK_DAYS: Record<Cadence, number> = { weekly: 1, monthly: 3, yearly: 7 };
export const LIKELY_RATIO = { min: 0.85, max: 1.5 };

export const isPlan = <Row extends Billing>(billing: Row): billing is Row & Plan =>
  billing.cadence !== null;

export const nearestInPrice = <Item extends Price>(
  price: Price,
  items: Item[],
): Item | undefined => {
  const distance = (item: Item): number => Math.abs(Math.log(priceRatio(price, item)));
  return items.toSorted((one, other) => distance(one) - distance(other))[0];
};

export function firstBilling({
  merchant,
  category,
  chargedAt,
  declared,
  ...charge
}: Charge): Billing {
  return {
    ...priceOf(charge),
    id: newId(),
    merchant,
    category,
    chargedAt,
    declared,
    billingDay: billingDayOf(chargedAt),
    cadence: null,
    isSettled: false,
    isUnmarked: false,
    previous: null,
    nextDueAt: null,
    priceGuard: false,
    asked: null,
    allowed: null,
  };
}

export const repeating = (billing: Billing, cadence: Cadence): Plan => ({
  ...billing,
  cadence,
  nextDueAt: nextDue(billing.chargedAt, cadence, billing.billingDay),
});

function renewed(last: Billing, charge: Charge): Plan {
  const { merchant, category, chargedAt, declared } = charge;
  const rhythm = rhythmOf(daysBetween(last.chargedAt, chargedAt));
  const billing = {
    ...last,
    ...priceOf(charge),
    merchant,
    category: category ?? last.category,
    chargedAt,
    declared,
    billingDay: billingDayOf(chargedAt, last.billingDay),
    isSettled: last.isSettled || !!rhythm,
    previous: isSamePrice(charge, last) ? null : priceOf(last),
    asked: null,
    allowed: null,
  };
  return repeating(billing, rhythm ?? last.cadence ?? 'monthly');
}

function renewsAtItsPrice(plan: Plan, charge: Charge): boolean {
  if (isSamePrice(charge, plan.allowed)) return true;
  if (!isSamePrice(charge, plan)) return false;
  const gapDays = daysBetween(plan.chargedAt, charge.chargedAt);
  const { min, max } = GAP_DAYS[plan.cadence];
  if (!plan.isSettled && rhythmOf(gapDays)) return true;
  // One renewal may be missed. After that only the merchant's word brings a plan back.
  return gapDays >= min && (charge.declared || gapDays <= 2 * max);
}

function renewsAtAnotherPrice(plan: Plan, charge: Charge): boolean {
  const gapDays = daysBetween(plan.chargedAt, charge.chargedAt);
  if (charge.declared) return gapDays >= GAP_DAYS[plan.cadence].min;
  const daysOff = Math.abs(daysBetween(plan.nextDueAt, charge.chargedAt));
  return daysOff <= SLACK_DAYS[plan.cadence] && isLikely(plan, charge);
}

function isLikely(plan: Plan, charge: Charge): boolean {
  const ratio = priceRatio(charge, plan);
  return ratio >= LIKELY_RATIO.min && ratio <= LIKELY_RATIO.max;
}

/** The old price has come after all, so what was taken for a new price was something else. */
const showsAMistake = (plan: Plan, charge: Charge): boolean =>
  isSamePrice(charge, plan.previous) &&
  Math.abs(daysBetween(plan.chargedAt, charge.chargedAt)) <= 2 * SLACK_DAYS[plan.cadence];

function isEarlierRenewal(plan: Plan, charge: Charge): boolean {
  const daysBefore = daysBetween(charge.chargedAt, plan.chargedAt);
  return (
    daysBefore > 0 &&
    (isSamePrice(charge, plan)
      ? daysBefore >= GAP_DAYS.weekly.min
      : rhythmOf(daysBefore) === plan.cadence)
  );
}

/** The billings that a charge adds or changes, its own first. `known` are its merchant's, newest first. */
export function billingsAfter(known: Billing[], charge: Charge): Billing[] {
  const plans = known.filter(isPlan).toSorted((one, other) => +one.nextDueAt - +other.nextDueAt);
  const same = plans.find((plan) => renewsAtItsPrice(plan, charge));
  if (same) return [renewed(same, charge)];

  const mistaken = plans.find((plan) => showsAMistake(plan, charge));
  if (mistaken) {
    const stray = firstBilling(mistaken);
    return [
      { ...renewed(mistaken, charge), previous: null },
      stray.declared ? repeating(stray, 'monthly') : stray,
    ];
  }

  // Only the latest at that price counts, or a daily fare would make seven weekly plans.
  const twin = known.find((billing) => isSamePrice(charge, billing));
  if (twin && !twin.cadence && rhythmOf(daysBetween(twin.chargedAt, charge.chargedAt))) {
    return [renewed(twin, charge)];
  }

  const repriced = nearestInPrice(
    charge,
    plans.filter((plan) => renewsAtAnotherPrice(plan, charge)),
  );
  if (repriced) return [renewed(repriced, charge)];
  if (plans.some((plan) => isEarlierRenewal(plan, charge))) return [];
  return [charge.declared ? repeating(firstBilling(charge), 'monthly') : firstBilling(charge)];
}

export const roseFrom = (billing: Billing): Price | null =>
  billing.previous && priceRatio(billing, billing.previous) > 1 ? billing.previous : null;
