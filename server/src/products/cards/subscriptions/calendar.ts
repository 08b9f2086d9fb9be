import { CADENCES, type Cadence } from '@money-transfer/core/cards/rules';
import { after, DAY_MS, monthsAfter, wallClock } from '@money-transfer/core/common/time';

export const GAP_DAYS: Record<Cadence, { min: number; max: number }> = {
  weekly: { min: 6, max: 8 },
  monthly: { min: 26, max: 35 },
  yearly: { min: 355, max: 375 },
};

export const daysBetween = (from: Date, to: Date): number =>
  (to.getTime() - from.getTime()) / DAY_MS;

export const rhythmOf = (gapDays: number): Cadence | undefined =>
  CADENCES.find((cadence) => gapDays >= GAP_DAYS[cadence].min && gapDays <= GAP_DAYS[cadence].max);

const dayOf = (moment: Date): number => wallClock(moment).getUTCDate();

function lastDayOf(moment: Date): number {
  const clock = wallClock(moment);
  return new Date(Date.UTC(clock.getUTCFullYear(), clock.getUTCMonth() + 1, 0)).getUTCDate();
}

/** A charge on the last day of a short month keeps the later day that it had before. */
export function billingDayOf(chargedAt: Date, dayBefore = 0): number {
  const day = dayOf(chargedAt);
  return day === lastDayOf(chargedAt) ? Math.max(day, dayBefore) : day;
}

export function nextDue(chargedAt: Date, cadence: Cadence, billingDay: number): Date {
  if (cadence === 'weekly') return after(chargedAt, 7 * DAY_MS);
  const due = monthsAfter(chargedAt, cadence === 'monthly' ? 1 : 12);
  return after(due, (Math.min(billingDay, lastDayOf(due)) - dayOf(due)) * DAY_MS);
}
