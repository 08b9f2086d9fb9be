import { naira, readAmount } from '@money-transfer/core/money/naira';
import { endsInRemark, isPitch, labelAfter, labelBefore, partInSale, type Label } from './labels';
import { withoutMultipliers } from './multipliers';
import { withWordsAsFigures } from './number-words';
import { BLANK, withoutOtherNumbers } from './other-numbers';

/**
 * - `payment`: labelled as the payment, or the headline.
 * - `likely`: written as money with no label, or left to be multiplied out.
 * - `bare`: a number with no label, which may not be money at all.
 * - `remark`: money in the sender's narration, or where a code should be.
 * - `aside`: a balance, a reward or an advert.
 */
export type Role = 'payment' | 'likely' | 'bare' | 'remark' | 'total' | 'fee' | 'aside';

export interface Figure {
  role: Role;
  /** Null when it cannot be read as naira. */
  kobo: number | null;
  /** What its digits spell, when only its commas are wrong. */
  garbledKobo?: number;
  inSale?: ReturnType<typeof partInSale>;
}

interface Spot extends Pick<Figure, 'kobo' | 'garbledKobo'> {
  /** Everything before it, and after it. */
  before: string;
  after: string;
  /** It has a currency, separators or a multiple. */
  isMarked: boolean;
  /** It is part of a word, or too long to be typed as an amount. */
  isCodeLike: boolean;
}

const CURRENCY = String.raw`₦|=n=|ngn|(?<![a-z])n(?:aira)?|[$£€]|usd|ghs`;
const NUMBER = String.raw`\d{1,3}(?:,? \d{3})+(?:\.\d+)?(?![,.]?\d)|\d(?:[\d,.]*\d)?(?:,? 000\b)*`;
const MULTIPLE = String.raw`k\d?|m|thousand|million|grand`;
const FIGURE = new RegExp(
  String.raw`(?:(${CURRENCY})[ :.+-]{0,3})?(${NUMBER})(?: ?(${MULTIPLE})(?![a-z\d]))?( ?(?:naira|ngn|₦)(?![ :.]*\d))?`,
  'g',
);
const FOREIGN = /^(?:[$£€]|usd|ghs)$/;
const UNREADABLE = /(?!\d)\p{Nd}|\b(?:thousand|million)\b/u;
/** A power, as in "5e4", or letters amid the digits of what is called the amount. */
const DISGUISED =
  /\b\d+(?:e\+?| ?\^ ?)\d\b|\b(?:sen[dt]|paid|received|amount|amt)\W{1,3}(?:ngn|n)?\d+(?!k\d\b)[a-z]+\d/;
/** In "5,000,00.00" the last comma is no decimal point, and starts no second figure. */
const GARBLED = /^\d{1,3}(?:,\d+)*,0\d(?:\d{2,})?\.\d\d$/;
const SENTENCE_END = /[.!?] |\n/;
/** No receipt has more. */
const MAX_FIGURES = 60;
const LONGEST_BARE = 7;
const LONGEST_AMOUNT = 9;
const SINCE_LAST_NUMBER = new RegExp(String.raw`[^\d${BLANK}]{0,80}$`);
const UNTIL_NEXT_NUMBER = new RegExp(String.raw`^[^\d\n${BLANK}]*`);

const tidy = (text: string): string =>
  withoutOtherNumbers(
    withWordsAsFigures(text)
      // "5O,OOO", whether by a slip of a text scanner or by design.
      .replace(/(?<![a-mo-z\d]|[a-z]{4})\d[\d,.]*o[\do,.]*(?![a-jl-z\d])/g, (figure) =>
        figure.replaceAll('o', '0'),
      )
      .replace(/\b(bal|amt|avail|av|no|ref|comm|chg|acct|incl)\./g, '$1 ')
      .replace(/\b(amt|amount|sent|paid|received|bal|fee|vat|total|cr|dr)(?=n?\d)/g, '$1 ')
      .replace(/(?<=\d)(?=(?:cr|dr|sent|paid)\b)/g, ' '),
  );

/** People pay round sums, and few codes are round. */
const isRound = (kobo: number | null): boolean =>
  kobo !== null && kobo >= naira(500) && kobo % naira(50) === 0;

function spotsIn(text: string): Spot[] {
  return [...text.matchAll(FIGURE)].flatMap((match) => {
    const {
      0: whole,
      1: currency = '',
      2: number = '',
      3: multiple = '',
      4: suffix,
      index,
    } = match;
    const [before, after] = [text.slice(0, index), text.slice(index + whole.length)];
    const isFormatted = /\d\D\d{3}|\.\d\d$/.test(number);
    const isInCode = /\d[a-z]+$/.test(before) || /^[a-z]+\d/.test(after);
    if (!isFormatted && (isInCode || number.length > LONGEST_AMOUNT) && !/₦|ngn/.test(currency))
      return [];

    const reading = readAmount(number.replace(', ', ',') + multiple.replace('grand', 'k'));
    const isZero = !/[1-9]/.test(number);
    const kobo = isZero ? 0 : reading.ok && !FOREIGN.test(currency) ? reading.value : null;
    const isMarked = isFormatted || !!(currency || multiple || suffix);
    const isGlued = /[a-z]$/.test(before) || /^[a-z]/.test(after);
    const isLong = number.length > LONGEST_BARE || number.startsWith('0');
    const digits = GARBLED.test(number) && readAmount(number.replaceAll(',', '') + multiple);
    const garbledKobo = digits && digits.ok && !FOREIGN.test(currency) ? digits.value : undefined;
    return { before, after, kobo, garbledKobo, isMarked, isCodeLike: isGlued || isLong };
  });
}

function labelOf({ before, after, isMarked }: Spot): Label | undefined {
  const lead = SINCE_LAST_NUMBER.exec(before)?.[0] ?? '';
  const endsEarlierLine =
    /^[^\n:]*\n[^a-z]*$/.test(lead) && /\d$/.test(before.slice(0, -lead.length));
  const found = endsEarlierLine ? undefined : labelBefore(lead);
  const leading = found === 'code' && isMarked ? undefined : found;

  const trail = UNTIL_NEXT_NUMBER.exec(after)?.[0] ?? '';
  // In "5,000 Fee 10", the word belongs to the figure that follows it.
  const runsToFigure = /^[^.,;]*$/.test(trail) && /\d/.test(after.charAt(trail.length));
  const labelsNext = runsToFigure && !/^\W*incl/.test(trail) && labelBefore(trail) !== 'code';
  const trailing = labelsNext ? undefined : labelAfter(trail);
  if (leading === 'amount' && trailing === 'total') return trailing;
  return leading && leading !== 'payment' ? leading : (trailing ?? leading);
}

function roleOf(spot: Spot, label: Label | undefined, isFirst: boolean): Role | undefined {
  const { before, after, kobo, isMarked, isCodeLike } = spot;
  const isMoney = isMarked || isRound(kobo);
  if (label === 'code') return isMoney && !isCodeLike ? 'remark' : undefined;
  if (isCodeLike && !isMoney && label !== 'amount') return undefined;
  if (label === 'amount') return 'payment';
  if (label === 'available') return 'aside';
  if (label && label !== 'payment') return label;

  if (endsInRemark(before)) return isMoney ? 'remark' : undefined;
  const opening = before.split(SENTENCE_END).at(-1) ?? '';
  // Only in a later sentence: an advert may follow the payment with no full stop between.
  const ending =
    !isFirst && !/\d/.test(opening) && opening !== before
      ? after.split(SENTENCE_END, 1).join()
      : '';
  if (isPitch(opening)) return label ? 'likely' : 'aside';
  if (isPitch(ending)) return 'likely';
  if (label) return 'payment';
  if (!isMoney) return 'bare';
  return isFirst && /(?:^|\n)\W*$/.test(before) ? 'payment' : 'likely';
}

/** Each sum that `text` holds, with the part that it plays. `text` is plain. */
export function figuresIn(text: string): Figure[] {
  const { rest, productsKobo } = withoutMultipliers(text);
  const tidied = tidy(rest);
  const figures: Figure[] = [];
  let previous: Label | undefined;
  const spots = spotsIn(tidied);
  for (const spot of spots.slice(0, MAX_FIGURES)) {
    const label = labelOf(spot);
    // Some banks follow the available balance with the whole balance, and call that "Total".
    const isWholeBalance = label === 'total' && previous === 'available';
    const isFirst = figures.every(({ role }) => role === 'bare');
    const role = isWholeBalance ? 'aside' : roleOf(spot, label, isFirst);
    const { before, after, kobo, garbledKobo } = spot;
    if (role) figures.push({ role, kobo, garbledKobo, inSale: partInSale(before, after) });
    previous = label;
  }
  const isUnreadable = DISGUISED.test(tidied) || UNREADABLE.test(tidied.replace(FIGURE, ''));
  if (spots.length > MAX_FIGURES || isUnreadable) figures.push({ role: 'likely', kobo: null });
  return [...figures, ...productsKobo.map((kobo): Figure => ({ role: 'likely', kobo }))];
}
