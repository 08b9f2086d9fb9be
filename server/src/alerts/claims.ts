import { readAmount } from '@money-transfer/core/money/naira';
import { withoutInvisibles } from '@money-transfer/core/common/reading';

const MAX_REFERENCES = 8;

/** What a message says about a payment, none of it yet believed. */
export interface Claims {
  /** Whole references or their openings, with the dashes of a UUID. */
  references: string[];
  /** The long numbers by which banks name a transfer. */
  sessionIds: string[];
  amountsKobo: number[];
}

const REFERENCE = /(?<![\da-z])[\da-f]{8}(?:-?[\da-f]{1,12}){0,4}(?![\da-z])/g;
const SESSION_ID = /(?<!\d)\d{17,30}(?!\d)/g;

const NUMBER = String.raw`\d(?:[\d,.]|\s(?=\d{3}\b))*`;
const MARKED = String.raw`(?:₦|#|(?<![a-z])(?:ngn|n|amt|amount|cr))[\s:]*(${NUMBER})([km]\b)?`;
const UNMARKED = String.raw`(?<![\w.,])(\d{1,3}(?:,\d{3})+(?:\.\d\d)?|\d+\.\d\d(?![\d.]|\s*[ap]m)|${NUMBER}(?=\s*(?:naira|ngn(?!\s*\d))))`;
const AMOUNT = new RegExp(`${MARKED}|${UNMARKED}`, 'g');
const NOT_THE_PAYMENT = /\b(?:bal|balance|fee|charges?|vat|airtime sent)(?: is)?[\s:.]*$/;
const MULTIPLES: Record<string, number> = { k: 1_000, m: 1_000_000 };

const withDashes = (reference: string): string =>
  (/^(.{8})(.{0,4})(.{0,4})(.{0,4})(.*)$/.exec(reference.replaceAll('-', '')) ?? [])
    .slice(1)
    .filter(Boolean)
    .join('-');

function amountsIn(text: string): number[] {
  return [...text.matchAll(AMOUNT)].flatMap(
    ({ 1: marked, 2: multiple = '', 3: unmarked = '', index }) => {
      const reading = readAmount((marked ?? unmarked).replace(/[,.]+$/, ''));
      if (!reading.ok || NOT_THE_PAYMENT.test(text.slice(0, index))) return [];
      return [reading.value * (MULTIPLES[multiple] ?? 1)];
    },
  );
}

export function claimsIn(message: string): Claims {
  const text = withoutInvisibles(message.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\u2010-\u2015]/g, '-')
    // A reference that wrapped on a narrow screen.
    .replace(/(?<=[\da-f]{4})-\s+(?=[\da-f]{4})/g, '-');
  // A reference that is typed alone often comes in groups.
  const joined = /^[\da-f\s-]+$/.test(text) ? text.replace(/\s/g, '') : text;
  const found = (pattern: RegExp): string[] =>
    [...new Set(joined.match(pattern))]
      .sort((a, b) => b.length - a.length)
      .slice(0, MAX_REFERENCES);

  return {
    references: found(REFERENCE).map(withDashes),
    sessionIds: found(SESSION_ID),
    amountsKobo: amountsIn(text),
  };
}
