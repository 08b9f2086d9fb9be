// Finds the name in text shaped like "NAME 4471 CITY NG": it ends where the noise begins.
import { CITIES, COUNTRIES, FILLERS, LEGAL_FORMS, LINKS, TRADES } from './words';

/** Case, accents, spaces and punctuation are no part of a name. */
export const flat = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[\u0300-\u036f\s!-/:-@[-`{-~’]/g, '');

const WEB_ADDRESS =
  /(?:https?:\/\/)?(?:www\.)?([\w-]+(?:\.[\w-]+)*?)\.(com?|net|org|info|io|ai|app|ng|eu|us|uk|so|me|tv|ly|in|ro)(?:\.[a-z]{2})?(?![\w.-])/i;
/** Branch numbers, phone numbers, dates, times and prices. */
const FIGURES =
  /#|\+\d|\b\d+[-/.:]\d|\b\d\d?(?:[ap]m|(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)\d*)\b/i;
const SEPARATORS = /[\s*,;:/|_.()"]+|(?<=[a-z]{3})-(?=\d)|(?:^|\s)-+/i;
const MAX_CITY_WORDS = 2;

/** "BET9JA" and "1XBET" are names. "2K4LM81Q0" and "KXQWZPTR" are not. */
function isCode(word: string): boolean {
  const text = flat(word);
  if (!/\d/.test(text)) return /[^aeiouy\W]{6}/.test(text);
  return !/^(\d\d?|[a-z][aeiou][a-z]+\d[a-z]{2,}|\d[a-z]{2}[aeiou][a-z]+)$/.test(text);
}

export const wordsOf = (text: string): string[] => text.split(SEPARATORS).filter(flat);

export const withoutCodes = (text: string): string[] =>
  wordsOf(text).filter((word) => !/\d/.test(word) && !isCode(word));

const isName = (words: string[]): boolean =>
  words.length > 0 &&
  !LINKS.has(flat(words.at(-1) ?? '')) &&
  !words.every((word) => TRADES.has(flat(word)) || LINKS.has(flat(word)));

export interface NameWords {
  words: string[];
  /** The last word stood before a country, so it may be a town that we do not know. */
  mayEndInTown: boolean;
  /** "com" or "ng", when the name is a web address. */
  domain?: string;
}

function withoutEnding(all: string[], mayBeEmpty: boolean): NameWords {
  let words = all;
  let mayEndInTown = false;
  const drop = (known: ReadonlySet<string>, count: number): boolean => {
    const rest = words.slice(0, -count);
    const canSpare = rest.length > 0 ? isName(rest) : mayBeEmpty && words.length === count;
    if (!canSpare || !known.has(flat(words.slice(-count).join('')))) return false;
    words = rest;
    return true;
  };
  for (;;) {
    if (drop(COUNTRIES, 1)) mayEndInTown = words.length >= all.length - 2;
    else if (drop(CITIES, MAX_CITY_WORDS) || drop(CITIES, 1) || drop(FILLERS, 1))
      mayEndInTown = false;
    else break;
  }
  return { words, mayEndInTown: mayEndInTown && !TRADES.has(flat(words.at(-1) ?? '')) };
}

/** With `mayBeEmpty`, the text need not hold a name: it may be only an order code or a town. */
export function nameWords(text: string, mayBeEmpty = false): NameWords {
  const address = WEB_ADDRESS.exec(text);
  const beforeAddress = text.slice(0, address?.index);
  if (address && (!flat(beforeAddress) || /\bat $/i.test(beforeAddress))) {
    return {
      words: wordsOf(address[1] ?? ''),
      mayEndInTown: false,
      domain: flat(address[2] ?? ''),
    };
  }

  const figuresAt = beforeAddress.search(FIGURES);
  const isCut = figuresAt > 0 || (figuresAt === 0 && mayBeEmpty);
  const all = wordsOf(beforeAddress.slice(0, isCut ? figuresAt : undefined));
  // A number that is glued to a name ends it too: "FEDEX789226298200".
  const glued = /^([a-z]{3,})\d{6,}$/i.exec(all[0] ?? '')?.[1];
  if (glued) return withoutEnding([glued], mayBeEmpty);

  const codeAt = all.findIndex((word, at) => {
    // A small number is part of a name, as in "Studio 24", but not in "ORDER 24".
    const isCount = /^\d+$/.test(word) && (at === 0 || FILLERS.has(flat(all[at - 1] ?? '')));
    const endsName = isCount || isCode(word) || LEGAL_FORMS.has(flat(word));
    // "Cafe 101" has no name without its number.
    const isNeeded = at === 0 || (/^\d{1,4}$/.test(word) && !isName(all.slice(0, at)));
    return endsName && (mayBeEmpty || !isNeeded);
  });
  return withoutEnding(codeAt < 0 ? all : all.slice(0, codeAt), mayBeEmpty);
}
