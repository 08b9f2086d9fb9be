// Reads the text that a merchant sends with a charge.
import type { Category } from './categories';
import { flat, nameWords, withoutCodes, wordsOf, type NameWords } from './name-words';
import { wellKnown } from './well-known';
import { LINKS, PROCESSORS, STARRED_ONLY } from './words';

interface Reading extends NameWords {
  name: string;
  /** Its name, flattened. */
  key: string;
  /** Only a well-known merchant has one. */
  category?: Category;
  /** A processor may have sent it, and then its merchant id is many merchants'. */
  mayShareId: boolean;
}

export interface Descriptor extends Reading {
  /** The whole text, flattened. */
  text: string;
  /** The text without its codes. Two with one spelling differ in nothing that a person would read. */
  spelling: string;
}

const BANK_PREFIX = /^(?:(?:web|pos) (?:purchase|debit)|payment to)[\s@:-]+(?:\d{4}\s[\s-]*)?/i;
const LOOKS_LIKE_PROCESSOR = /pay|pos$|checkout/;
const MAX_REMEMBERED = 5_000;

/** Capitals become "Mama Nkechi". A merchant that chose its own case keeps it. */
function titled(word: string, at: number): string {
  if (word !== word.toUpperCase() || !/[AEIOUY]/.test(word.normalize('NFD'))) return word;
  const small = word.toLowerCase();
  if (at > 0 && LINKS.has(small)) return small;
  return small.replace(/(^|-)./g, (start) => start.toUpperCase());
}

function named(found: NameWords, mayShareId = false): Reading {
  const { words, mayEndInTown } = found;
  const key = flat(words.join(''));
  const known = wellKnown(key) ?? (mayEndInTown && wellKnown(flat(words.slice(0, -1).join(''))));
  return known
    ? { ...known, key: flat(known.name), words: [known.name], mayEndInTown: false, mayShareId }
    : { ...found, name: words.map(titled).join(' '), key, mayShareId };
}

/** What stands before a star is a processor or the merchant. Unsure, we keep both sides. */
function readStarred(before: string, after: string): Reading {
  const head = nameWords(before);
  const headKey = flat(head.words.join(''));
  const tail = nameWords(after, !LOOKS_LIKE_PROCESSOR.test(headKey) || !/[a-z]{3}/i.test(after));
  const both = named({ ...tail, words: [...head.words, ...tail.words] }, true);
  if (PROCESSORS.has(headKey)) {
    return both.category ? both : { ...readText(after), mayShareId: true };
  }
  const alone = named(head);
  if (tail.words.length === 0) return alone;
  return both.category || !alone.category ? both : alone;
}

function readText(text: string): Reading {
  const [, before = '', after = ''] = /^([^*]*)\*(.*)$/.exec(text) ?? [];
  if (flat(before) && flat(after)) return readStarred(before, after);

  const [, first = '', rest = ''] = /^(\w+)[\s/:_-]+(.*)$/.exec(text) ?? [];
  const isProcessor = PROCESSORS.has(flat(first)) && !STARRED_ONLY.has(flat(first));
  if (isProcessor && nameWords(rest, true).words.length > 0) return readStarred(first, rest);
  return named(nameWords(text), isProcessor || LOOKS_LIKE_PROCESSOR.test(flat(first)));
}

// A decision compares one descriptor with every block, and the blocks rarely change.
const remembered = new Map<string, Descriptor>();

export function readDescriptor(raw: string): Descriptor {
  const known = remembered.get(raw);
  if (known) return known;

  const text = flat(raw) || raw;
  const found = readText(raw.normalize('NFKC').trim().replace(BANK_PREFIX, ''));
  const reading = found.key ? found : { ...found, name: raw, key: text, words: wordsOf(raw) };
  const descriptor = {
    ...reading,
    text,
    spelling: `${reading.key} ${flat(withoutCodes(raw).join(''))}`,
  };
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  remembered.set(raw, descriptor);
  return descriptor;
}
