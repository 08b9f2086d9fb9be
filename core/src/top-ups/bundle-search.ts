import { BUNDLE_ORDERS, describeBundle, isForRouters, validityGroup } from './bundles';
import type { Bundle } from './bundles';
import { naira, readAmount } from '../money/naira';
import { withoutInvisibles } from '../common/reading';

/** A bare number below this is taken for a size or a count of days, since no plan costs less. */
const LEAST_BUDGET_KOBO = naira(50);

const AMOUNT = /^(₦?)\d[\d,.]*(k\d*)?$/;

/** The rest of "What does ₦3,000 buy for a month?". */
const FILLERS = new Set(
  'what does do can will i buy buys get gets me for with a an up to under of data plan plans'.split(
    ' ',
  ),
);

/** "N1,500.00 for 2 Gigs" is ₦1,500.00, for, 2gb. */
const wordsOf = (text: string): string[] =>
  withoutInvisibles(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/(₦|#|\bngn|\bn)\s*(?=\d)/g, '₦')
    .replace(/(\d)\s(?=\d00\b(?!\s*[gm]b?\b))/g, '$1,')
    .replace(/₦?(\d[\d,.]*k?)\s*naira\b/g, '₦$1')
    .replace(/(\d)\s*gigs?\b/g, '$1gb')
    .replace(/(\d)\s+(?=(k|gb?|mb?|tb|d|da|days?|h|hours?)\b)/g, '$1')
    .replace(/\.0+(?=[gmt]b)/g, '')
    .split(/(?:[\s?()+]|[,.](?!\d))+/)
    .filter(Boolean);

export interface Search {
  words: string[];
  /** The most that the user would spend. */
  budgetKobo?: number;
  /** Why what looks like an amount could not be read. */
  problem?: string;
}

/** A size carries its unit, as in "500mb". A bare "500" is money. */
export function readSearch(typed: string): Search {
  const search: Search = { words: [] };
  for (const word of wordsOf(typed).filter((it) => !FILLERS.has(it))) {
    const [isAmount, sign] = AMOUNT.exec(word) ?? [];
    const amount = readAmount(word);
    if (!isAmount) search.words.push(word);
    else if (amount.ok && (sign || amount.value >= LEAST_BUDGET_KOBO))
      search.budgetKobo = amount.value;
    else if (!amount.ok && (sign || word.includes(','))) search.problem = amount.message;
    else search.words.push(word);
  }
  return search;
}

const indexed = new WeakMap<Bundle, string[]>();

function index(bundle: Bundle): string[] {
  const { name, bonuses = [] } = bundle;
  const own = `${describeBundle({ ...bundle, bonuses: [] })}, ${validityGroup(bundle)}`;
  // A name's figures may be a price or a bonus, and "2gb" must not find a plan for its night data.
  const named = wordsOf([name, ...bonuses.map(({ use }) => use)].join(' '));
  const terms = [...wordsOf(own), ...named.filter((word) => !/^[₦\d]/.test(word))];
  indexed.set(bundle, terms);
  return terms;
}

/**
 * Each word must start one of a bundle's terms, so "2gb" finds neither 12 GB nor 3.2 GB. With a budget,
 * the most anytime data comes first, and router plans show only when asked for.
 */
export function searchBundles(bundles: Bundle[], search: Search): Bundle[] {
  const { words, budgetKobo, problem } = search;
  if (problem) return [];
  const found = bundles.filter((bundle) => {
    const terms = indexed.get(bundle) ?? index(bundle);
    return words.every((word) => terms.some((term) => term.startsWith(word)));
  });
  if (budgetKobo === undefined) return found;
  const wantsRouter = words.length > 0 && found.every(isForRouters);
  return found
    .filter((bundle) => bundle.priceKobo <= budgetKobo && (wantsRouter || !isForRouters(bundle)))
    .sort(BUNDLE_ORDERS.size);
}
