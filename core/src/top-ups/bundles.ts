// What a data bundle is worth, read from its fields and never guessed from its name.
import type { Product } from '../money/api/products';
import { KOBO_PER_NAIRA } from '../money/naira';
import { countOf } from '../common/words';

export const MB_PER_GB = 1024;
export const HOURS_PER_DAY = 24;

export const VALIDITY_GROUPS = ['daily', 'weekly', 'monthly', 'other'] as const;
export type ValidityGroup = (typeof VALIDITY_GROUPS)[number];

export type Bundle = Product & { priceKobo: number };

export const isBundle = (product: Product): product is Bundle =>
  product.category === 'data' && product.priceKobo !== null;

/** "500 MB" or "1.5 GB". */
export const formatAllowance = (allowanceMb: number): string =>
  allowanceMb < MB_PER_GB
    ? `${allowanceMb} MB`
    : `${Number((allowanceMb / MB_PER_GB).toFixed(2))} GB`;

/** "6 hours" or "30 days". */
export function formatValidity(validityHours: number): string {
  const [count, unit] =
    validityHours % HOURS_PER_DAY === 0
      ? [validityHours / HOURS_PER_DAY, 'day']
      : [validityHours, 'hour'];
  return countOf(count, unit);
}

/** Its allowance, or its name when the partner states none. */
export const bundleSize = ({ allowanceMb, name }: Pick<Bundle, 'allowanceMb' | 'name'>): string =>
  allowanceMb ? formatAllowance(allowanceMb) : name;

export const RESTRICTION_LABELS: Record<Bundle['restrictions'][number], string> = {
  night: 'Night only',
  social: 'Social only',
  weekend: 'Weekend only',
};

/** "2 GB, 30 days, night only". */
export const describeBundle = (bundle: Bundle): string =>
  [
    bundleSize(bundle),
    bundle.validityHours && formatValidity(bundle.validityHours),
    ...bundle.restrictions.map((restriction) => RESTRICTION_LABELS[restriction].toLowerCase()),
  ]
    .filter(Boolean)
    .join(', ');

export function validityGroup({ validityHours }: Bundle): ValidityGroup {
  const days = (validityHours ?? Infinity) / HOURS_PER_DAY;
  if (days < 7) return 'daily';
  if (days < 28) return 'weekly';
  return days <= 31 ? 'monthly' : 'other';
}

const koboPerMb = ({ priceKobo, allowanceMb }: Bundle): number =>
  allowanceMb ? priceKobo / allowanceMb : Number.MAX_VALUE;

/** To the nearest naira. */
export const pricePerGbKobo = (bundle: Bundle): number | undefined =>
  bundle.allowanceMb
    ? Math.round((koboPerMb(bundle) * MB_PER_GB) / KOBO_PER_NAIRA) * KOBO_PER_NAIRA
    : undefined;

export const BUNDLE_ORDERS = {
  price: (a, b) => a.priceKobo - b.priceKobo || (b.allowanceMb ?? 0) - (a.allowanceMb ?? 0),
  size: (a, b) => (b.allowanceMb ?? 0) - (a.allowanceMb ?? 0) || a.priceKobo - b.priceKobo,
  value: (a, b) => koboPerMb(a) - koboPerMb(b) || a.priceKobo - b.priceKobo,
} satisfies Record<string, (a: Bundle, b: Bundle) => number>;
export type BundleOrder = keyof typeof BUNDLE_ORDERS;

/** The cheapest gigabyte of each validity group, among data that works at any hour in any app. */
export function bestValueIds(bundles: Bundle[]): Set<string> {
  const ranked = bundles
    .filter(({ allowanceMb, restrictions }) => allowanceMb && restrictions.length === 0)
    .sort(BUNDLE_ORDERS.value);
  return new Set(
    VALIDITY_GROUPS.flatMap(
      (group) => ranked.find((bundle) => validityGroup(bundle) === group)?.id ?? [],
    ),
  );
}

/** Half and double are equally far. */
const ratioGap = (a: number | null, b: number | null): number =>
  a && b ? Math.abs(Math.log(a / b)) : Number(a !== b);

/** The closest in size, validity and price on the same network, with the same restrictions if any has them. */
export function nearestBundle(withdrawn: Bundle, onSale: Bundle[]): Bundle | undefined {
  const terms = ({ restrictions }: Bundle): string => [...restrictions].sort().join();
  const distance = (bundle: Bundle): number =>
    ratioGap(bundle.allowanceMb, withdrawn.allowanceMb) +
    ratioGap(bundle.validityHours, withdrawn.validityHours) +
    ratioGap(bundle.priceKobo, withdrawn.priceKobo);

  const others = onSale.filter(
    ({ id, provider }) => provider === withdrawn.provider && id !== withdrawn.id,
  );
  const alike = others.filter((bundle) => terms(bundle) === terms(withdrawn));
  const candidates = alike.length > 0 ? alike : others.filter((bundle) => terms(bundle) === '');
  return candidates.sort((a, b) => distance(a) - distance(b) || a.priceKobo - b.priceKobo)[0];
}
