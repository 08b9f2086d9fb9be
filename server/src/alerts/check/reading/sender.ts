// Whom a text names as the sender, and whether a credit is from them.
import { withWordsAsFigures } from './number-words';
import { withoutOtherNumbers } from './other-numbers';
import { plainText } from '@money-transfer/core/common/plain-text';

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Words that are in no one's name, or that people add to one. */
const NOT_NAMES =
  setOf(`n k m ngn naira kobo only thousand million from frm by for of the and in on at it i ive we
  you your my me he she they has have had just don already is was been this that pls please ok money
  kindly confirm check successfully transaction funds cash customer dear user hello hi good morning afternoon evening account acct ac wallet savings current
  details name ref reference session id mr mrs miss ms dr chief alhaji alhaja madam ma sir oga
  aunty auntie uncle pastor engr ltd limited plc bank mfb microfinance`);

const BANKS = setOf(`access carbon ecobank fairmoney fcmb fidelity first firstbank gtb gtbank gtco
  ibtc jaiz keystone kuda moniepoint opay paga palmpay polaris providus stanbic sterling uba union
  unity wema alat zenith`);

const SHORTEST_PART = 3;
const MOST_TYPED_WORDS = 6;

const MESSAGE_WORD =
  /\b(?:sen[dt]|paid|pay|payment|got|receiv\w+|credit\w*|debit\w*|transfer\w*|trf|amt|amount|cr|dr|successful\w*|alert|fee|bal)\b/;
const NAME = String.raw`[a-z][a-z .-]*?(?= (?:to|on|via|for|at|has|was|is|with|ref|session|date|bal|avail|amt|amount|fee|narration|remarks?|beneficiary|recipient)\b|(?<=[a-z]{3})\. | ?[^a-z .-]|$)`;
const NAMED_SENDER = [
  new RegExp(String.raw`\b(?:sender(?: name| details)?|paid by|sent by|payer)\W{1,4}(${NAME})`),
  new RegExp(String.raw`\b(?:from|frm)\W{1,4}(${NAME})`),
  /^((?:(?!(?:i|ive|we) )[a-z-]+ ){1,5})(?:sent|paid|transferred)\b/,
];
const RECIPIENT = new RegExp(
  String.raw`\b(?:to|ifo|(?:beneficiary|recipient)(?: name| details)?)\W{1,4}[a-z][a-z .-]*?(?= (?:from|frm|sender)\b|[^a-z .-]|$)`,
  'g',
);

export interface Sender {
  /** The words of the name that was typed, or that the message gives as its sender's. */
  terms: string[];
  /** The other words, among which a bank's narration may hold the name. */
  others: Set<string>;
}

const wordsOf = (text: string): string[] => text.match(/\p{L}+/gu) ?? [];

function nameWordsOf(text: string): string[] {
  const words = wordsOf(text).filter((word) => !NOT_NAMES.has(word));
  return words.filter((word) => !BANKS.has(word));
}

/** `text` is plain. */
export function senderIn(text: string): Sender {
  const prose = withoutOtherNumbers(withWordsAsFigures(text)).replace(/\w*\d\w*/g, '0');
  const others = new Set(wordsOf(prose.replace(RECIPIENT, ' ')));
  const all = nameWordsOf(prose);
  if (MESSAGE_WORD.test(prose.replace(/^dr\b/, '')) || all.length > MOST_TYPED_WORDS) {
    const named = NAMED_SENDER.map((pattern) => nameWordsOf(pattern.exec(prose)?.[1] ?? ''));
    const isName = (words: string[]): boolean =>
      words.length > 0 && !MESSAGE_WORD.test(words.join(' '));
    return { terms: named.find(isName) ?? [], others };
  }
  // Alone, "Unity" or "Ma" can only be meant as a name.
  return { terms: all.length > 0 || /[\d§]/.test(prose) ? all : wordsOf(prose), others };
}

/** "Tunde" is in "Babatunde", as "Ade" is in "Adeyemi". */
const isPartOf = (term: string, word: string): boolean =>
  term.length < SHORTEST_PART ? word.startsWith(term) : word.includes(term);

export function isFrom({ terms, others }: Sender, senderName: string): boolean {
  const words = wordsOf(plainText(senderName));
  if (terms.length === 0) {
    const telling = words.filter((word) => word.length >= SHORTEST_PART && !NOT_NAMES.has(word));
    const mentioned = telling.filter((word) => others.has(word));
    return mentioned.length > 0 && mentioned.length >= Math.min(2, telling.length);
  }

  const whole = words.join('');
  const found = terms.filter(
    (term) =>
      words.some((word) => isPartOf(term, word)) || (term.length > 5 && whole.includes(term)),
  );
  if (found.length === terms.length) return true;
  // Banks cut names short, keep only an initial, or leave a middle name out.
  const isCovered = (word: string): boolean =>
    NOT_NAMES.has(word) || terms.some((term) => isPartOf(term, word) || term.startsWith(word));
  return found.some((term) => term.length >= SHORTEST_PART) && words.every(isCovered);
}
