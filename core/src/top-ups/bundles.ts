// What a data bundle is worth, read from its fields and never guessed from its name.
import type { Bonus, Product, Restriction } from '../money/api/products';
import { KOBO_PER_NAIRA } from '../money/naira';
import { countOf } from '../common/words';

export const MB_PER_GB = 1024;
const GB_PER_TB = 1024;
export const HOURS_PER_DAY = 24;

export const VALIDITY_GROUPS = ['daily', 'weekly', 'monthly', 'other'] as const;
export type ValidityGroup = (typeof VALIDITY_GROUPS)[number];

export type Bundle = Product & { priceKobo: number };

export const isBundle = (product: Product): product is Bundle =>
  product.category === 'data' && product.priceKobo !== null;

/** "500 MB", "1.5 GB" or "1.5 TB". */
export function formatAllowance(allowanceMb: number): string {
  const gb = allowanceMb / MB_PER_GB;
  if (gb < 1) return `${allowanceMb} MB`;
  const [count, unit] = gb < GB_PER_TB ? [gb, 'GB'] : [gb / GB_PER_TB, 'TB'];
  return `${Number(count.toFixed(2))} ${unit}`;
}

/** "6 hours" or "30 days". */
export function formatValidity(validityHours: number): string {
  const [count, unit] =
    validityHours % HOURS_PER_DAY === 0
      ? [validityHours / HOURS_PER_DAY, 'day']
      : [validityHours, 'hour'];
  return countOf(count, unit);
}

type Sized = Pick<Bundle, 'allowanceMb' | 'name' | 'unlimited'>;

/** Its own allowance, or its name when the partner states none. */
export function bundleSize({ allowanceMb, name, unlimited }: Sized): string {
  if (unlimited) return 'Unlimited';
  return allowanceMb ? formatAllowance(allowanceMb) : name;
}

export const RESTRICTION_LABELS: Record<Restriction, string> = {
  night: 'Night only',
  social: 'Social only',
  weekend: 'Weekend only',
  router: 'Router only',
};

const USES = new Map([
  ['night', 'at night'],
  ['weekend', 'at weekends'],
  ['social', 'for social apps'],
  ['calls', 'of calls'],
]);

/** "2 GB at night" or "5 minutes of calls". */
export function describeBonus({ use, allowanceMb, minutes = 0 }: Bonus): string {
  const size = allowanceMb ? formatAllowance(allowanceMb) : countOf(minutes, 'minute');
  return `${size} ${USES.get(use) ?? `for ${use}`}`;
}

/** "+2 GB night" or "+5 mins", where there is little room. */
export const bonusLabel = ({ use, allowanceMb, minutes = 0 }: Bonus): string =>
  `+${allowanceMb ? `${formatAllowance(allowanceMb)} ${use}` : countOf(minutes, 'min')}`;

/** "5 GB + 2 GB at night" or "Unlimited at 20 Mbps". */
function describeParts(bundle: Bundle): string {
  const { allowanceMb, unlimited, speedMbps, bonuses = [] } = bundle;
  const own = [
    bundleSize(bundle),
    speedMbps && `at ${speedMbps} Mbps`,
    unlimited && allowanceMb && `(fair use ${formatAllowance(allowanceMb)})`,
  ];
  return [own.filter(Boolean).join(' '), ...bonuses.map(describeBonus)].join(' + ');
}

/** "2 GB, 30 days, night only". */
export const describeBundle = (bundle: Bundle): string =>
  [
    describeParts(bundle),
    bundle.validityHours && formatValidity(bundle.validityHours),
    ...bundle.restrictions.map((restriction) => RESTRICTION_LABELS[restriction].toLowerCase()),
  ]
    .filter(Boolean)
    .join(', ');

export const isForRouters = ({ restrictions }: Bundle): boolean => restrictions.includes('router');

/** Infinite when unlimited, and zero when the partner states no size. */
const ownMb = ({ allowanceMb, unlimited }: Bundle): number =>
  unlimited ? Infinity : (allowanceMb ?? 0);

/** What a phone can use at any hour in any app. Plans are compared on this alone. */
export const anytimeMb = (bundle: Bundle): number =>
  bundle.restrictions.length === 0 ? ownMb(bundle) : 0;

export function validityGroup({ validityHours }: Bundle): ValidityGroup {
  const days = (validityHours ?? Infinity) / HOURS_PER_DAY;
  if (days < 7) return 'daily';
  if (days < 28) return 'weekly';
  return days <= 31 ? 'monthly' : 'other';
}

/** Whether it is in this group or a longer one. With no stated validity, it counts only as daily. */
export const lastsAtLeast = (bundle: Bundle, group: ValidityGroup): boolean =>
  VALIDITY_GROUPS.indexOf(bundle.validityHours ? validityGroup(bundle) : 'daily') >=
  VALIDITY_GROUPS.indexOf(group);

/** An unlimited plan has no price per gigabyte, so it is never called the cheapest. */
const koboPerMb = ({ priceKobo }: Bundle, mb: number): number =>
  Number.isFinite(mb) ? priceKobo / mb : Infinity;

/** Of its own allowance, to the nearest naira. */
export function pricePerGbKobo(bundle: Bundle): number | undefined {
  const perGb = (koboPerMb(bundle, ownMb(bundle)) * MB_PER_GB) / KOBO_PER_NAIRA;
  return Number.isFinite(perGb) ? Math.round(perGb) * KOBO_PER_NAIRA : undefined;
}

type Comparison = (a: Bundle, b: Bundle) => number;

/** Lowest first, by the first of the figures that differs. */
const by =
  (...figures: ((bundle: Bundle) => number)[]): Comparison =>
  (a, b) => {
    const figure = figures.find((of) => of(a) !== of(b));
    return figure ? Math.sign(figure(a) - figure(b)) : 0;
  };

const price = ({ priceKobo }: Bundle): number => priceKobo;
const routersLast = (bundle: Bundle): number => Number(isForRouters(bundle));
const mostAnytime = (bundle: Bundle): number => -anytimeMb(bundle);

export const BUNDLE_ORDERS = {
  price: by(price, mostAnytime),
  size: by(mostAnytime, routersLast, (bundle) => -ownMb(bundle), price),
  value: by((bundle) => koboPerMb(bundle, anytimeMb(bundle)), mostAnytime, routersLast, price),
} satisfies Record<string, Comparison>;
export type BundleOrder = keyof typeof BUNDLE_ORDERS;

/** The cheapest anytime gigabyte of each validity group. */
export function bestValueIds(bundles: Bundle[]): Set<string> {
  const ranked = bundles
    .filter((bundle) => Number.isFinite(koboPerMb(bundle, anytimeMb(bundle))))
    .sort(BUNDLE_ORDERS.value);
  return new Set(
    VALIDITY_GROUPS.flatMap(
      (group) => ranked.find((bundle) => validityGroup(bundle) === group)?.id ?? [],
    ),
  );
}

/** Half and double are equally far. A figure that only one of the two has counts as a tripling. */
function ratioGap(a: number | null, b: number | null): number {
  const gap = Math.abs(Math.log(Number(a) / Number(b)));
  return Number.isFinite(gap) ? gap : Number(a !== b);
}

/**
 * The substitute for a plan that was withdrawn, or whose number has moved to `network`: the closest in
 * size, validity and price. It keeps the plan's restrictions or has none, and is never for routers.
 */
export function nearestBundle(
  wanted: Bundle,
  onSale: Bundle[],
  network: string = wanted.provider,
): Bundle | undefined {
  const terms = ({ restrictions }: Bundle): string => [...restrictions].sort().join();
  const distance = (bundle: Bundle): number =>
    ratioGap(ownMb(bundle), ownMb(wanted)) +
    ratioGap(bundle.validityHours, wanted.validityHours) +
    ratioGap(bundle.priceKobo, wanted.priceKobo);

  const others = onSale.filter(
    (bundle) => bundle.provider === network && bundle.id !== wanted.id && !isForRouters(bundle),
  );
  const alike = others.filter((bundle) => terms(bundle) === terms(wanted));
  const candidates = alike.length > 0 ? alike : others.filter((bundle) => terms(bundle) === '');
  return candidates.sort(by(distance, price))[0];
}
