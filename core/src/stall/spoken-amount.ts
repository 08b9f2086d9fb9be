import { KOBO_PER_NAIRA } from '../money/naira';

export const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
export const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SCALES: [size: number, word: string][] = [
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
  [100, 'hundred'],
];

function inWords(count: number): string {
  const scale = SCALES.find(([size]) => count >= size);
  if (scale) {
    const [size, word] = scale;
    const rest = count % size;
    const head = `${inWords(Math.floor(count / size))} ${word}`;
    return rest === 0 ? head : `${head} ${rest < 100 ? 'and ' : ''}${inWords(rest)}`;
  }
  if (count < 20) return `${SMALL_NUMBERS[count]}`;
  const tens = `${TENS[Math.floor(count / 10) - 2]}`;
  return count % 10 === 0 ? tens : `${tens}-${SMALL_NUMBERS[count % 10]}`;
}

/** In words, since voices differ on "₦5,000.50": "five thousand naira, fifty kobo". */
export function spokenAmount(amountKobo: number): string {
  const [whole, kobo] = [Math.floor(amountKobo / KOBO_PER_NAIRA), amountKobo % KOBO_PER_NAIRA];
  return [whole > 0 && `${inWords(whole)} naira`, kobo > 0 && `${inWords(kobo)} kobo`]
    .filter(Boolean)
    .join(', ');
}
