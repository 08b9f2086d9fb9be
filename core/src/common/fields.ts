// The rules of each text field, shared by the app's forms and the server's schemas.
import { PIN_LENGTH, SMS_CODE_LENGTH } from '../money/limits';
import {
  accept,
  reject,
  withoutInvisibles,
  withoutSeparators,
  type Reader,
  type Reading,
} from './reading';

const NAME_MAX_LENGTH = 60;
export const NARRATION_MAX_LENGTH = 100;
export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

// With the u flag, a surrogate matches only when it has lost its pair.
// eslint-disable-next-line no-control-regex
const UNREADABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;

interface TextRule {
  label: string;
  maxLength: number;
  mayBeEmpty?: boolean;
  multiline?: boolean;
}

export function textReader({ label, maxLength, mayBeEmpty, multiline }: TextRule): Reader<string> {
  return (typed) => {
    if (UNREADABLE.test(typed)) return reject(`The ${label} has a character we cannot read.`);
    const visible = withoutInvisibles(typed).normalize('NFC').trim();
    const text = multiline ? visible.replace(/\r\n?/g, '\n') : visible.replace(/\s+/g, ' ');
    if (text === '' && !mayBeEmpty) return reject(`Enter the ${label}.`);
    return Array.from(text).length > maxLength
      ? reject(`The ${label} can be at most ${maxLength} characters.`)
      : accept(text);
  };
}

/** Digits stay text, so that leading zeros survive. */
export function digitsReader(label: string, min: number, max: number = min): Reader<string> {
  const pattern = new RegExp(`^\\d{${min},${max}}$`);
  const count = min === max ? min : `${min} to ${max}`;
  return (typed) => {
    const digits = withoutSeparators(typed);
    return pattern.test(digits) ? accept(digits) : reject(`The ${label} must be ${count} digits.`);
  };
}

function personNameReader(label: string): Reader<string> {
  const readText = textReader({ label, maxLength: NAME_MAX_LENGTH });
  return (typed) => {
    const name = readText(typed);
    return !name.ok || /^['’‘]?\p{L}[\p{L}\p{M} .'’‘-]*$/u.test(name.value)
      ? name
      : reject(`The ${label} can hold only letters, spaces, hyphens and apostrophes.`);
  };
}

export const readFirstName = personNameReader('first name');
export const readLastName = personNameReader('last name');
export const readAccountNumber = digitsReader('account number', 10);
export const readSmsCode = digitsReader('code', SMS_CODE_LENGTH);
export const readPin = digitsReader('PIN', PIN_LENGTH);
export const readNarration = textReader({
  label: 'narration',
  maxLength: NARRATION_MAX_LENGTH,
  mayBeEmpty: true,
});

const readEmailText = textReader({ label: 'email address', maxLength: 254 });

export function readEmail(typed: string): Reading<string> {
  const email = readEmailText(typed);
  if (!email.ok) return email;
  return /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(email.value)
    ? accept(email.value.toLowerCase())
    : reject('Enter an email address like ada@example.com.');
}

/** Normalised, because keyboards differ in how they encode the same accented letter. */
export function readPassword(typed: string): Reading<string> {
  if (typed === '') return reject('Enter your password.');
  if (UNREADABLE.test(typed)) return reject('The password has a character we cannot read.');
  const password = typed.normalize('NFKC');
  return password.length > PASSWORD_MAX_LENGTH
    ? reject(`The password can be at most ${PASSWORD_MAX_LENGTH} characters.`)
    : accept(password);
}

export function readNewPassword(typed: string): Reading<string> {
  return typed.normalize('NFKC').length < PASSWORD_MIN_LENGTH
    ? reject(`Use at least ${PASSWORD_MIN_LENGTH} characters.`)
    : readPassword(typed);
}
