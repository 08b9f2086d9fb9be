import { after, DAY_MS, monthsAfter, watDay } from '@money-transfer/core/common/time';
import { expect, it } from 'vitest';
import { billingsAfter, isPlan, roseFrom } from './recurring';

/** "31:700r$5" is ₦700 on day 31, marked as recurring, and priced at 5 cents. */
function plansOf(charges, start = '2027-01-10') {
  const known = new Map();
  for (const text of charges.split(' ')) {
    const [, day, kobo, declared, cents] = /^(\d+):(\d+)(r)?(?:\$(\d+))?$/.exec(text);
    const charge = {
      merchant: 'Shop',
      category: null,
      chargedAt: after(new Date(`${start}T00:30:00+01:00`), day * DAY_MS),
      amountKobo: Number(kobo),
      original: cents ? { currency: 'USD', amountMinor: Number(cents) } : null,
      declared: !!declared,
    };
    const newestFirst = [...known.values()].sort((one, other) => other.chargedAt - one.chargedAt);
    for (const billing of billingsAfter(newestFirst, charge)) known.set(billing.id, billing);
  }
  return [...known.values()].filter(isPlan);
}

const told = (plan) =>
  `${plan.amountKobo} ${plan.cadence}${roseFrom(plan) ? ` from ${roseFrom(plan).amountKobo}` : ''}`;

it.each([
  ['one charge is no subscription', '0:500', ''],
  ['nor are two of different amounts', '0:500 30:900', ''],
  ['nor two at an odd gap', '0:500 16:500', ''],
  ['nor a daily fare', '0:500 1:500 2:500 3:500 4:500 5:500 6:500 7:500 8:500', ''],
  ['two alike a week apart are', '0:500 7:500', '500 weekly'],
  ['or a year apart', '0:500 365:500', '500 yearly'],
  ['with other purchases between them', '0:500 4:70 20:9000 31:500', '500 monthly'],
  ["a merchant's word is enough", '0:500r', '500 monthly'],
  ['its rhythm corrects the guess', '0:500r 7:500r', '500 weekly'],
  ['a purchase in between is no renewal', '0:500r 9:9000', '500 monthly'],
  ['nor is one on the very day', '0:500r 31:9000', '500 monthly'],
  ['nor a near one, once the real one comes', '0:500r 30:600 31:500r', '500 monthly'],
  ['a notice that comes late changes nothing', '31:700r 0:500r', '700 monthly'],
  ['a rise is remembered', '0:500r 31:700', '700 monthly from 500'],
  ['until the next renewal', '0:500r 31:700 59:700', '700 monthly'],
  ['two plans are two', '0:500r 12:900r 31:500r 43:900r', '500 monthly, 900 monthly'],
  ['a week apart too', '0:500r 7:700r 31:500r 38:700r', '500 monthly, 700 monthly'],
  ['unmarked too', '0:500 12:900 31:500 43:900', '500 monthly, 900 monthly'],
  ['on one day too', '0:500r 0:900r 31:900r 31:500r', '500 monthly, 900 monthly'],
  ['at one price too', '0:500r 12:500r 31:500r 43:500r', '500 monthly, 500 monthly'],
  ['each with its own rise', '0:500r 0:900r 31:950r 31:500r', '500 monthly, 950 monthly from 900'],
  [
    'a new plan on the old one’s day is no rise',
    '0:500r 31:900r 31:500r',
    '500 monthly, 900 monthly',
  ],
  ['the same dollars are no rise', '0:500r$5 31:800r$5', '800 monthly'],
  ['and make a subscription', '0:500$5 31:530$5', '530 monthly'],
  ['more dollars are one, in fewer naira', '0:500r$5 31:490r$6', '490 monthly from 500'],
])('%s', (_rule, charges, expected) => {
  expect(plansOf(charges).map(told).join(', ')).toBe(expected);
});

it.each([
  ['2027-01-31', '0:500r', '2027-02-28'],
  ['2027-01-31', '0:500r 28:500r', '2027-03-31'],
  ['2027-01-31', '0:500 28:500', '2027-03-31'],
  ['2027-01-31', '0:500r 28:500r 59:500r 89:500r', '2027-05-31'],
  ['2027-01-30', '0:500r 29:500r', '2027-03-30'],
  ['2027-01-28', '0:500r 31:500r', '2027-03-28'],
])('a plan from %s, charged %s, is next due on %s', (start, charges, due) => {
  expect(plansOf(charges, start).map(({ nextDueAt }) => watDay(nextDueAt))).toEqual([due]);
});

it('counts months by the calendar in Lagos', () => {
  const endOfJanuary = new Date('2027-01-31T00:30:00+01:00');
  expect(monthsAfter(endOfJanuary, 1)).toEqual(new Date('2027-02-28T00:30:00+01:00'));
  expect(monthsAfter(endOfJanuary, -2)).toEqual(new Date('2026-11-30T00:30:00+01:00'));
});
