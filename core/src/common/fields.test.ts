import { describe, expect, it } from 'vitest';
import {
  readAccountNumber,
  readEmail,
  readFirstName,
  readNarration,
  readNewPassword,
} from './fields';
import { guessNetwork } from '../top-ups/networks';
import { formatPhone, readPhone } from '../people/phone';
import { startOfWatDay, watDay } from './time';

describe('a phone number', () => {
  it.each([
    '0803 123 4567',
    '803-123-4567',
    '2348031234567',
    '+234 0803 123 4567',
    '+234 (0) 803 123 4567',
    '002348031234567',
    '\u202a+234\u00a0803\u2011123\u20114567\u202c',
    'tel:08031234567',
  ])('is read from %j', (typed) => {
    expect(readPhone(typed)).toEqual({ ok: true, value: '+2348031234567' });
  });

  it.each([
    '0803 123 456',
    '0803 123 45678',
    '0103 123 4567',
    'O8031234567',
    '+44 7700 900123',
    '',
  ])('is refused as %j', (typed) => expect(readPhone(typed).ok).toBe(false));

  it('is shown in groups', () => expect(formatPhone('+2348031234567')).toBe('0803 123 4567'));

  it('suggests a network by its longest prefix, and is accepted without one', () => {
    const guesses = [
      '+2347025000000',
      '+2347020000000',
      '0802',
      '0915',
      '0909',
      '+2349190000000',
    ].map(guessNetwork);
    expect(guesses).toEqual(['mtn', undefined, 'airtel', 'glo', '9mobile', undefined]);
    expect(readPhone('09190000000').ok).toBe(true);
  });
});

it('keeps the leading zeros of an account number, and drops its spaces', () => {
  expect(readAccountNumber(' 001 234 5678\u200b')).toEqual({ ok: true, value: '0012345678' });
  expect(readAccountNumber('12345678')).toEqual({
    ok: false,
    message: 'The account number must be 10 digits.',
  });
});

it.each(['Ọláṣùbọ̀mí', "N'Dour", 'D’Souza', 'Mary-Ann', 'Ɗanjuma'])('keeps the name %s', (name) => {
  expect(readFirstName(` ${name.normalize('NFD')} `)).toEqual({
    ok: true,
    value: name.normalize('NFC'),
  });
});

it.each(['<b>', 'Ada\u0000', 'Ada\ud800', 'a'.repeat(61), ' '])('refuses the name %j', (name) => {
  expect(readFirstName(name).ok).toBe(false);
});

it('counts a narration in characters, not code units', () => {
  expect([100, 101].map((count) => readNarration('🎉'.repeat(count)).ok)).toEqual([true, false]);
});

it('tidies an email address, and leaves the spaces in a password', () => {
  expect(readEmail(' Ada@Example.com ')).toEqual({ ok: true, value: 'ada@example.com' });
  expect(readEmail('ada@example,com').ok).toBe(false);
  expect(readNewPassword(' two words ')).toEqual({ ok: true, value: ' two words ' });
  expect(readNewPassword('short').ok).toBe(false);
});

it('starts the West Africa Time day at 23:00 UTC', () => {
  expect(watDay(new Date('2027-01-31T22:59:59.999Z'))).toBe('2027-01-31');
  expect(watDay(new Date('2027-01-31T23:00:00Z'))).toBe('2027-02-01');
  expect(startOfWatDay('2027-02-01').toISOString()).toBe('2027-01-31T23:00:00.000Z');
});
