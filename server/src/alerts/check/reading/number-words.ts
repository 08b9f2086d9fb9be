const UNITS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const COUNTS = new Map([
  ['a', 1],
  ...UNITS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const SCALES = new Map(Object.entries({ k: 1e3, thousand: 1e3, million: 1e6 }));

const COUNT = [...UNITS, ...TENS].join('|');
const SCALE = 'hundred|thousand|million';
const RUN = String.raw`(?:${COUNT}|a(?= (?:${SCALE})))\b(?:,?[\s-](?:and\s)?(?:${COUNT}|${SCALE}|k)\b)*`;
const IN_WORDS = new RegExp(String.raw`\b(${RUN})(\snaira(?:,?\s(?:and\s)?(${RUN})\skobo)?)?`, 'g');

function valueOf(words: string): number {
  let total = 0;
  let group = 0;
  for (const word of words.split(/\W+/)) {
    const scale = SCALES.get(word);
    if (scale) [total, group] = [total + group * scale, 0];
    else group = word === 'hundred' ? group * 100 : group + (COUNTS.get(word) ?? 0);
  }
  return total + group;
}

/** "five thousand naira" becomes "₦5000.00". A count that is no sum of money stays as it is. */
export const withWordsAsFigures = (text: string): string =>
  text.replace(IN_WORDS, (whole, words: string, naira?: string, kobo = '') =>
    naira || valueOf(words) >= 100
      ? `₦${valueOf(words)}.${String(valueOf(kobo as string)).padStart(2, '0')}`
      : whole,
  );
