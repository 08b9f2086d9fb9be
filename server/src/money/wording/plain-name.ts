// Whoever sends money chooses their own name, and a push or SMS sets it among our words.

const MAX_LENGTH = 60;

const START = String.raw`(?<![\p{L}\p{M}\p{N}])`;
const END = String.raw`(?![\p{L}\p{M}\p{N}])`;
const FIGURE = String.raw`\p{N}+(?:[^\p{L}\p{N}]{1,2}\p{N}+)*`;
const GAP = String.raw`[^\p{L}\p{N}]*`;
const OUR_WORDS = 'ngn|naira|usd|bal|balance|amt|amount|cr|dr|fee|owe|ref';
const SCALES = 'hundred|thousand|million|billion';

const MARKED_AMOUNT = new RegExp(
  [
    String.raw`(?:[\p{Sc}#] ?|${START}n[ .]?)${FIGURE}(?:[km]${END})?`,
    `${START}(?:${OUR_WORDS})${GAP}n?${FIGURE}(?:[km]${END})?`,
    `${FIGURE}(?:k|m|bn|${GAP}(?:ngn|naira|${SCALES}))${END}`,
    `(?<=${SCALES})${GAP}naira${END}`,
  ].join('|'),
  'giu',
);

/**
 * Up to three digits, as in "Studio 360", or a year that is no round sum, as in "1960 Bet".
 * Any other could be money, or a card's number.
 */
const INNOCENT_FIGURE = /^(?:\p{N}{1,3}|(?:19|20)(?![05]0)\d\d|\p{N}{1,2}[-/&]\p{N})$/u;

const withoutAmounts = (name: string): string =>
  name
    .replace(MARKED_AMOUNT, ' ')
    .replace(new RegExp(FIGURE, 'gu'), (figure) => (INNOCENT_FIGURE.test(figure) ? figure : ' '));

/** Stops, colons and quotes go, and with them any link, or sentence of ours. */
const withoutSentenceMarks = (name: string): string =>
  name
    .replace(/\S*[.:]\S+/g, (link) => link.replaceAll('/', ' '))
    .replace(/[^\p{L}\p{M}\p{N}'’&(),/-]+/gu, ' ')
    .replace(/['’ʼ](?:\p{M}*['’ʼ])+/gu, "'");

/** The name, less whatever could pass for an amount, a link or our own words. */
export function plainName(name: string): string {
  let plain = name.normalize('NFKC').replace(/[\p{Cf}ʺˮ]/gu, '');
  // What is left on either side of a removal may make a new amount.
  for (let before = ''; before !== plain;) {
    before = plain;
    plain = withoutSentenceMarks(withoutAmounts(plain)).replace(/ +/g, ' ').trim();
  }
  const letters = Array.from(plain);
  if (letters.length <= MAX_LENGTH) return /[\p{L}\p{N}]/u.test(plain) ? plain : 'Unnamed';
  return `${letters
    .slice(0, MAX_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}
