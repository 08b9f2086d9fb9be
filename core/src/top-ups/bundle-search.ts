import { describeBundle, validityGroup, type Bundle } from './bundles';
import { KOBO_PER_NAIRA } from '../money/naira';
import { withoutInvisibles } from '../common/reading';

/** "₦1,500.00 for 2 Gigs" is 1500, for, 2gb. */
const wordsOf = (text: string): string[] =>
  withoutInvisibles(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(₦|#|\bngn|\bn)\s*(?=\d)|\s*naira\b|\.0+(?!\d)/g, '')
    .replace(/(\d)\s*gigs?\b/g, '$1gb')
    .replace(/(\d)\s+(?=(gb?|mb?|d|da|days?|h|hours?)\b)/g, '$1')
    .split(/[\s,]+/)
    .filter(Boolean);

const indexed = new WeakMap<Bundle, string[]>();

function termsOf(bundle: Bundle): string[] {
  const terms =
    indexed.get(bundle) ??
    wordsOf(
      `${bundle.priceKobo / KOBO_PER_NAIRA}, ${describeBundle(bundle)}, ${validityGroup(bundle)}, ${bundle.name}`,
    );
  indexed.set(bundle, terms);
  return terms;
}

/** Each typed word must start one of a bundle's terms, so "2gb" finds neither 12 GB nor 3.2 GB. */
export function searchBundles(bundles: Bundle[], typed: string): Bundle[] {
  const words = wordsOf(typed);
  return bundles.filter((bundle) =>
    words.every((word) => termsOf(bundle).some((term) => term.startsWith(word))),
  );
}
