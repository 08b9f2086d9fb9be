// A sender chooses their own name. One who pays ₦50 as "Fiftee Thowzand" must not be heard to have
// paid more, so names are judged by their sound, and a doubtful one is not said at all.
import { SMALL_NUMBERS, TENS } from './spoken-amount';

const MAX_WORDS = 3;
const MAX_WORD_LENGTH = 20;

const HOOKED: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Spellings that a voice reads alike come out the same. */
const soundOf = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/(?<=u|ei)gh/g, '')
    .replace(/igh/g, 'ai')
    .replace(/th/g, 't')
    .replace(/z|c(?=[eiy])/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/y|e[ae]|ie/g, 'i')
    .replace(/(.)\1+/g, '$1');

const AMOUNT_WORDS = [
  ...SMALL_NUMBERS,
  ...TENS,
  ...`won wan wun to too tu tree for fore fo fiv faiv faif sicks sevn sevin ate eit ait nain nein
    elevn twelv twenny fourty ninty eity half double triple dozen grand thou hunnid kay mil mill bn mn ngn usd
    kobo dollar dollars pound pounds euro euros dubu dari puku nari egberun ogorun`.split(/\s+/),
];
/** One or more of them, run together. */
const AMOUNT = new RegExp(`^(?:${AMOUNT_WORDS.map(soundOf).join('|')})+$`);

/** The words that make an amount large, however they are spelt or split. */
const LARGE_AMOUNT = new RegExp(
  [
    '[tdfs]h?(?:[oa][uw]|ao)[uwh]*s[aeiou]*n',
    't[aeiou]+s[aeiou]*n[dt]$',
    'h[aou]nd[aeiou]?r[aeiou]+[dt]',
    '(?:m|b|tr)[ie]li[aeou]n',
    'n(?:ai|ei)e?ra|^nira',
    '(?:twen|t[iue]r|fif|siks|seven)t(?:i|ei)',
  ].join('|'),
);

const ROMAN_NUMBER = /^m{0,4}(?:c[md]|d?c{0,3})(?:x[cl]|l?x{0,3})(?:i[xv]|v?i{0,3})$/;

function wordsOf(name: string): string[] {
  return (
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}'’ʼ]/gu, '')
      .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED[letter] ?? '')
      .split(/[^\p{L}\p{N}]+/u)
      // Digits, initials such as K and M, and other scripts may all be read out as numbers.
      .filter((word) => /^[a-z]{2,}$/.test(word) && word.length <= MAX_WORD_LENGTH)
      .filter((word) => !ROMAN_NUMBER.test(word))
      .slice(0, MAX_WORDS)
  );
}

/** What a voice may say of a sender's name, or null when none of it is safe to say. */
export function spokenName(name: string): string | null {
  const words = wordsOf(name);
  const runs = words.flatMap((_, start) =>
    words.slice(start).map((_last, more) => soundOf(words.slice(start, start + more + 1).join(''))),
  );
  if (runs.length === 0 || runs.some((run) => AMOUNT.test(run) || LARGE_AMOUNT.test(run))) {
    return null;
  }
  // A voice spells out a word that is all capitals.
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}
