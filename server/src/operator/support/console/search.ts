// What an agent typed or pasted, read as everything that it could be.
import { readEmail, textReader } from '@money-transfer/core/common/fields';
import {
  accept,
  reject,
  withoutSeparators,
  type Reading,
} from '@money-transfer/core/common/reading';
import { readPhone } from '@money-transfer/core/people/phone';

export interface Search {
  /** What it most likely is, for the audit log. */
  kind: 'phone' | 'email' | 'name' | 'reference';
  subject: string;
  phone?: string;
  email?: string;
  name?: string;
  /** Of an account, a meter or a smartcard. */
  number?: string;
  /** The starts of references, in lower case. */
  references: string[];
  /** Session ids and partners' references, which must be whole. */
  codes: string[];
  transactionId?: string;
}

const readText = textReader({ label: 'search', maxLength: 1_000, multiline: true });

/** As an SMS, a receipt or a customer puts it before the value. */
const LABELLED =
  /\b(?:ref(?:erence)?|(?:session|transaction) ?id|(?:acct|account|meter)(?: no| number)?)(?:[.:#]\s*|\s+)(?:is )?(?=\S*\d)(\d[\d ]*\d(?!\S)|\S+)/gi;
const WRAPPING = /^["'“‘(<[]+|["'”’)>\].,;…]+$/g;
const NAME = /^\p{L}[\p{L}\p{M}\s'’.,-]{1,120}$/u;
const REFERENCE = /^[\da-z][\da-z:_-]{7,127}$/;
const CODE = /^[!-~]{4,128}$/;
const MOST_VALUES = 5;

/** Puts back the hyphens of a UUID, or of its start. */
const hyphenated = (hex: string): string =>
  hex.replace(/^(.{8})(.{0,4})(.{0,4})(.{0,4})(.*)$/, '$1-$2-$3-$4-$5').replace(/-+$/, '');

const valueOf = <Value>(reading: Reading<Value>): Value | undefined =>
  reading.ok ? reading.value : undefined;

const distinct = (values: string[], shape: RegExp): string[] => [
  ...new Set(values.filter((value) => shape.test(value))),
];

export function readSearch(typed: string): Reading<Search> {
  const reading = readText(typed);
  if (!reading.ok) return reading;
  const text = reading.value.replace(WRAPPING, '');
  const labelled = [...text.matchAll(LABELLED)].map(([, value = '']) => value);
  const values = [...labelled.slice(0, MOST_VALUES), text].map((value) =>
    value.replace(WRAPPING, ''),
  );
  const bare = values.map(withoutSeparators);
  const uuids = distinct(bare, /^[\da-f]{8,32}$/i).map((hex) => hyphenated(hex.toLowerCase()));

  const phone = values.map((value) => valueOf(readPhone(value))).find(Boolean);
  const email = valueOf(readEmail(text.replace(/^mailto:/i, '')));
  const name = NAME.test(text) ? text : undefined;
  const references = distinct([...values.map((value) => value.toLowerCase()), ...uuids], REFERENCE);
  const codes = [...distinct(values, CODE), ...distinct(bare, /^\d{4,128}$/)];

  const subject = phone ?? email ?? name ?? references[0] ?? codes[0];
  if (!subject) {
    return reject(
      'Enter a name, an email address, or a number or reference that the customer has.',
    );
  }
  return accept({
    kind: phone ? 'phone' : email ? 'email' : name ? 'name' : 'reference',
    subject,
    phone,
    email,
    name,
    number: bare.find((value) => /^\d{6,20}$/.test(value)),
    references,
    codes,
    transactionId: uuids.find((uuid) => uuid.length === 36),
  });
}
