import { plainText } from '@money-transfer/core/common/plain-text';

const MAX_CANDIDATES = 8;

export interface References {
  /** What could be one of our references or its opening, with the dashes of a UUID. */
  openings: string[];
  /** What could be a bank's session id or reference. */
  bankIds: string[];
  /** The kind of reference that the text surely holds, whether or not it is a real one. */
  stated: 'session' | 'ours' | null;
  /** The plain text, with each reference in one piece. */
  text: string;
}

const OPENING = /(?<![\da-z])[\da-f]{8}(?:-?[\da-f]{1,12}){0,4}(?![\da-z])/g;
const UUID_IN_GROUPS = /\b[\da-f]{8}(?:[\s-]{1,2}[\da-f]{4}){3}[\s-]{1,2}[\da-f]{12}\b/g;
const SESSION_IN_GROUPS = /(?<!\d[,.:]?)\d(?:[\s-]?\d){29}(?![,.:]?\d)/g;
const LONG_NUMBER = /\d{17,}/g;
// Digits alone must be too many for an amount.
const CODE = /\b(?:(?=[\w-]*\d)(?=[\w-]*[a-z])\w[\w-]{5,127}|\d{10,})/gi;
const STATED_SESSION = /(?<!\d)\d{30}(?!\d)|session\W*(?:id|no)?\W*\d{17}/;
const STATED_OURS = /\b[\da-f]{8}-[\da-f]{4}\b/;

const withDashes = (reference: string): string =>
  (/^(.{8})(.{0,4})(.{0,4})(.{0,4})(.*)$/.exec(reference.replaceAll('-', '')) ?? [])
    .slice(1)
    .filter(Boolean)
    .join('-');

const longestOf = (...lists: (string[] | null)[]): string[] =>
  [...new Set(lists.flatMap((list) => list ?? []))]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_CANDIDATES);

export function referencesIn(message: string): References {
  // A reference wraps on a narrow screen, and is typed in groups.
  const text = plainText(message)
    .replace(/(?<=[\da-f]{4})-\s(?=[\da-f]{4})/g, '-')
    .replace(UUID_IN_GROUPS, (groups) => groups.replace(/[\s-]+/g, '-'))
    .replace(SESSION_IN_GROUPS, (groups) => groups.replace(/\D/g, ''));
  const alone = /^[\da-f\s-]+$/.test(text) ? text.replace(/\s/g, '') : '';
  return {
    openings: longestOf(text.match(OPENING), alone.match(OPENING)).map(withDashes),
    // A bank's own ids keep their case.
    bankIds: longestOf(text.match(LONG_NUMBER), alone.match(LONG_NUMBER), message.match(CODE)),
    stated: STATED_SESSION.test(text) ? 'session' : STATED_OURS.test(text) ? 'ours' : null,
    text,
  };
}
