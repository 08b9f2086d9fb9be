import { after, DAY_MS, monthsAfter } from '@money-transfer/core/common/time';
import { expect, it } from 'vitest';
import { billingAfter } from './recurring';

const START = new Date('2027-01-10T09:00:00+01:00');

/** Each charge is [day, kobo] or [day, kobo, declared as recurring]. */
const billingOf = (charges) =>
  charges.reduce(
    (last, [day, amountKobo, declared = false]) =>
      billingAfter(last, {
        merchant: 'Shop',
        chargedAt: after(START, day * DAY_MS),
        amountKobo,
        declared,
      }) ?? last,
    undefined,
  );

it.each([
  ['one charge is no subscription', [[0, 500]], { cadence: null }],
  [
    'nor are two of different amounts',
    [
      [0, 500],
      [30, 900],
    ],
    { cadence: null },
  ],
  [
    'nor two at an odd gap',
    [
      [0, 500],
      [16, 500],
    ],
    { cadence: null },
  ],
  [
    'two alike a week apart are',
    [
      [0, 500],
      [7, 500],
    ],
    { cadence: 'weekly' },
  ],
  [
    'or a year apart',
    [
      [0, 500],
      [365, 500],
    ],
    { cadence: 'yearly' },
  ],
  ["a merchant's word is enough", [[0, 500, true]], { cadence: 'monthly' }],
  [
    'its rhythm corrects the guess',
    [
      [0, 500, true],
      [7, 500, true],
    ],
    { cadence: 'weekly' },
  ],
  [
    'a purchase in between is no renewal',
    [
      [0, 500, true],
      [9, 9000],
    ],
    { amountKobo: 500 },
  ],
  [
    'a notice that comes late changes nothing',
    [
      [31, 700, true],
      [0, 500, true],
    ],
    { amountKobo: 700 },
  ],
  [
    'a rise is remembered',
    [
      [0, 500, true],
      [31, 700],
    ],
    { roseFromKobo: 500 },
  ],
  [
    'until the next renewal',
    [
      [0, 500, true],
      [31, 700],
      [59, 700],
    ],
    { roseFromKobo: null },
  ],
])('%s', (_rule, charges, expected) => {
  expect(billingOf(charges)).toMatchObject(expected);
});

it('counts months by the calendar in Lagos', () => {
  const endOfJanuary = new Date('2027-01-31T00:30:00+01:00');
  expect(monthsAfter(endOfJanuary, 1)).toEqual(new Date('2027-02-28T00:30:00+01:00'));
  expect(monthsAfter(endOfJanuary, -2)).toEqual(new Date('2026-11-30T00:30:00+01:00'));
});
