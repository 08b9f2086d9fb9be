import { expect, test } from 'vitest';
import { daysIn, mayBeOfDay } from './dates';

// Half past midnight on 11 January, in Lagos.
const fits = (text) => mayBeOfDay(daysIn(text), new Date('2027-01-10T23:30:00Z'));

test.each([
  'DD/01/2027',
  '01/DD/27 08:14am',
  '2027-01-DD 8:14:22',
  'DD.01.2027',
  'DD-jan-27',
  'DDjan2027',
  'jan DDth, 2027',
  'DDth of january',
])('a message dated %s is of that day only', (date) => {
  expect(fits(`n5,000 on ${date.replace('DD', '11')}`)).toBe(true);
  expect(fits(`n5,000 on ${date.replace('DD', '10')}`)).toBe(false);
});

test('a month alone is no date, and one right date among several is enough', () => {
  expect(fits('n5,000 for february 2027 rent')).toBe(true);
  expect(fits('n5,000 11/01/2027. promo ends 31 march')).toBe(true);
});
