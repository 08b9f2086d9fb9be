// "5,000 x 10" and "5k twice" speak of more money than any figure in them.
import { readAmount } from '@money-transfer/core/money/naira';

const COUNTS: Record<string, number> = { twice: 2, thrice: 3, two: 2, three: 3, ten: 10 };

const SUM = String.raw`(?<![\d,.*x•])(?:[1-9][\d,]{2,10}(?:\.\d\d)?|\d{1,3}(?:\.\d)?k)`;
const COUNT = String.raw`[1-9]\d?(?![\d,.]?\d|k\b)`;
const TIMES = String.raw`(?: ?[x×] ?|\*| \* | times )`;
const SUM_THEN_COUNT = new RegExp(
  String.raw`(${SUM})(?: naira)?(?:${TIMES}(${COUNT})(?![x*#])| (twice|thrice)\b| (\d\d?|two|three|ten) times\b)`,
  'g',
);
const COUNT_THEN_SUM = new RegExp(
  String.raw`(?<![\w,.*])(${COUNT}) ?[x×] ?((?:₦|ngn|n)? ?)([1-9][\d,]{2,10}(?:\.\d\d)?|\d{1,3}k)(?![\dx*])`,
  'g',
);

/** Leaves each sum in `rest` by itself, where it cannot be taken for a hidden account number. */
export function withoutMultipliers(text: string): { rest: string; productsKobo: number[] } {
  const productsKobo: number[] = [];
  function note(sum: string, count: string): string {
    const reading = readAmount(sum);
    if (reading.ok) productsKobo.push(reading.value * (COUNTS[count] ?? Number(count)));
    return sum;
  }
  const rest = text
    .replace(SUM_THEN_COUNT, (_, sum: string, digits?: string, adverb?: string, times?: string) =>
      note(sum, digits ?? adverb ?? times ?? ''),
    )
    .replace(
      COUNT_THEN_SUM,
      (_, count: string, currency: string, sum: string) => currency + note(sum, count),
    );
  return { rest, productsKobo };
}
