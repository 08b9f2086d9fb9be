// Recognises a subscription from a merchant's charges. No I/O.
import { CADENCES, type Cadence } from '@money-transfer/core/cards/rules';
import { after, DAY_MS, monthsAfter } from '@money-transfer/core/common/time';
import type { Billing } from '../tables';

export interface Charge extends Pick<Billing, 'merchant' | 'amountKobo' | 'chargedAt'> {
  /** The merchant itself called it recurring. */
  declared: boolean;
}

const GAP_DAYS: Record<Cadence, { min: number; max: number }> = {
  weekly: { min: 6, max: 8 },
  monthly: { min: 26, max: 35 },
  yearly: { min: 355, max: 375 },
};

const nextDue = (chargedAt: Date, cadence: Cadence): Date =>
  cadence === 'weekly'
    ? after(chargedAt, 7 * DAY_MS)
    : monthsAfter(chargedAt, cadence === 'monthly' ? 1 : 12);

const cadenceOf = (gapDays: number): Cadence | undefined =>
  CADENCES.find((cadence) => gapDays >= GAP_DAYS[cadence].min && gapDays <= GAP_DAYS[cadence].max);

/** What a charge makes of a merchant's billing, or undefined when it leaves that as it was. */
export function billingAfter(last: Billing | undefined, charge: Charge): Billing | undefined {
  const { declared, ...latest } = charge;
  const gapDays = last ? (charge.chargedAt.getTime() - last.chargedAt.getTime()) / DAY_MS : 0;
  if (gapDays < 0) return undefined;
  // A purchase between two renewals is not a renewal.
  if (last?.cadence && !declared && gapDays < GAP_DAYS[last.cadence].min) return undefined;

  const rhythm = cadenceOf(gapDays);
  const renews = declared || last?.cadence || (rhythm && last?.amountKobo === charge.amountKobo);
  if (!renews) return { ...latest, cadence: null, roseFromKobo: null, nextDueAt: null };

  const cadence = rhythm ?? last?.cadence ?? 'monthly';
  const rose = last && (last.cadence || rhythm) && last.amountKobo < charge.amountKobo;
  return {
    ...latest,
    cadence,
    roseFromKobo: rose ? last.amountKobo : null,
    nextDueAt: nextDue(charge.chargedAt, cadence),
  };
}
