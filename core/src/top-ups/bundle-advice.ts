// Advice on what was really bought. It says nothing that the figures do not bear out.
import { HOUR_MS } from '../common/time';
import { countOf } from '../common/words';
import { formatNairaShort, sumKobo } from '../money/naira';
import { formatPhone } from '../people/phone';
import type { RecentTopUp, Saving } from './api';
import {
  anytimeMb,
  BUNDLE_ORDERS,
  describeBundle,
  formatAllowance,
  isForRouters,
  type Bundle,
} from './bundles';

export const ADVICE_DAYS = 30;

/** A delivered bundle of anytime data, on the terms that it had then. */
export interface Bought {
  boughtAt: Date;
  paidKobo: number;
  allowanceMb: number;
  validityHours: number;
  /** What the same bundle costs now. */
  todayKobo: number;
  hasBonuses: boolean;
}

export type Cheaper = Omit<Saving, 'phone' | 'network'>;

/** An unlimited plan can be counted on only as far as its fair-use limit. */
const assuredMb = (bundle: Bundle): number =>
  Math.min(anytimeMb(bundle), bundle.allowanceMb ?? Infinity);

function replaceAll(run: Bought[], cheapestFirst: Bundle[]): Cheaper | undefined {
  const startMs = Math.min(...run.map(({ boughtAt }) => boughtAt.getTime()));
  const endMs = Math.max(...run.map((it) => it.boughtAt.getTime() + it.validityHours * HOUR_MS));
  const allowanceMb = run.reduce((total, it) => total + it.allowanceMb, 0);
  const paidKobo = sumKobo(run.map((it) => it.paidKobo));
  const bundle = cheapestFirst.find(
    (it) => assuredMb(it) >= allowanceMb && (it.validityHours ?? 0) * HOUR_MS >= endMs - startMs,
  );
  // If the small ones have become cheaper since, the old sum is no guide to what to buy.
  const toBeatKobo = Math.min(paidKobo, sumKobo(run.map((it) => it.todayKobo)));
  if (!bundle || bundle.priceKobo >= toBeatKobo) return undefined;
  return {
    bundle,
    count: run.length,
    since: new Date(startMs).toISOString(),
    allowanceMb,
    paidKobo,
    savedKobo: paidKobo - bundle.priceKobo,
    hadBonuses: run.some((it) => it.hasBonuses),
  };
}

/**
 * The plan that would have saved most in place of a number's latest two or more bundles. It has at least
 * their anytime data, and lasts from the first purchase until the last of them ends.
 */
export function cheaperPlan(newestFirst: Bought[], onSale: Bundle[]): Cheaper | undefined {
  const cheapestFirst = [...onSale].sort(BUNDLE_ORDERS.price);
  return newestFirst
    .slice(1)
    .flatMap((_, index) => replaceAll(newestFirst.slice(0, index + 2), cheapestFirst) ?? [])
    .sort((a, b) => b.savedKobo - a.savedKobo)[0];
}

export function describeSaving(saving: Saving, whose: string): string {
  const { count, allowanceMb, paidKobo, bundle, savedKobo, hadBonuses } = saving;
  return [
    `The last ${countOf(count, 'bundle')} for ${whose} came to ${formatAllowance(allowanceMb)} for ${formatNairaShort(paidKobo)}.`,
    `One plan of ${describeBundle(bundle)} covers that for ${formatNairaShort(bundle.priceKobo)}, which is ${formatNairaShort(savedKobo)} less.`,
    ...(hadBonuses ? ['Their bonuses are not counted.'] : []),
  ].join(' ');
}

/** What the user last paid for this bundle, if that is not its price today. */
export function formerPriceKobo(bundle: Bundle, recent: RecentTopUp[]): number | undefined {
  const paidKobo = recent.find((topUp) => topUp.bundle?.id === bundle.id)?.paidKobo;
  return paidKobo === bundle.priceKobo ? undefined : paidKobo;
}

/** What Confirm must say of a bundle before it is paid for. */
export function bundleWarnings(bundle: Bundle, phone: string, recent: RecentTopUp[]): string[] {
  const wasKobo = formerPriceKobo(bundle, recent);
  return [
    isForRouters(bundle) &&
      `This plan is for routers only, and will not work in a phone. Pay only if ${formatPhone(phone)} is a router's SIM.`,
    wasKobo !== undefined &&
      `${describeBundle(bundle)} is now ${formatNairaShort(bundle.priceKobo)}. You last paid ${formatNairaShort(wasKobo)}.`,
  ].filter((warning) => warning !== false);
}
