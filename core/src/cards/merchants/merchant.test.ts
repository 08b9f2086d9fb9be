import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { PartnerText } from '../../partners/common';
import { describeMerchant, isSameMerchant } from './merchant';
import { withJoined, withName, withSeparated } from './notes';

// The pairs were written and labelled by a language model, in the shapes of public statements.
const pairsIn = (name) =>
  readFileSync(new URL(`pairs/${name}.tsv`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t').map((text) => PartnerText.parse(text)));

it.each([
  ['working', 151, ['MAGNOLIA VET CLINIC DELRAY BEACH FL']],
  ['held-out', 76, ['TALLYBOX* PRO PLAN']],
])(
  'joins no two merchants in the %s pairs, and misses only what is known',
  (name, count, missed) => {
    const pairs = pairsIn(name);
    const wrong = (label) =>
      pairs
        .filter(([truth]) => truth === label)
        .filter(([, one, other]) =>
          [isSameMerchant(one, other), isSameMerchant(other, one)].includes(label !== 'same'),
        )
        .map(([, one]) => one);
    expect(pairs).toHaveLength(count);
    expect(wrong('different')).toEqual([]);
    expect(wrong('same')).toEqual(missed);
  },
);

it.each([
  ['AMZN Mktp US*2K4LM81Q0', undefined, 'Amazon', 'shopping'],
  ['PAYSTACK*MAMA NKECHI FOODS 8K2L1 LAGOS NG', '5812', 'Mama Nkechi Foods', 'food'],
  ['PAYSTACK*GYM 1B23C45D6 LAGOS NG', undefined, 'Gym', 'other'],
  ['UNIVERSITY OF LAGOS', '8220', 'University of Lagos', 'education'],
  ['NETFLIX.COM', '7995', 'Netflix', 'betting'],
  ['LUCKY STAR', 'betting_casino_gambling', 'Lucky Star', 'betting'],
  ['Ọjà Ìbàdàn', undefined, 'Ọjà', 'other'],
  ['***', undefined, '***', 'other'],
])('names %s', (merchant, category, name, ours) => {
  expect(describeMerchant({ merchant, category })).toEqual({ name, category: ours });
});

it.each([
  ['ZENTRO FITNESS', 'ZF ONLINE', '4471', true],
  ['ZENTRO FITNESS', 'ZF ONLINE', '000000', false],
  ['PAYSTACK*CHOWDECK', 'PAYSTACK*ORIKI SPA', '4471', false],
  ['XQZ*OKADABOOKS', 'XQZ*ORIKI SPA', '4471', false],
  ['UBER *TRIP', 'UBER *EATS', '4471', false],
])('takes %s and %s under id %s as one: %s', (one, other, merchantId, same) => {
  expect(isSameMerchant({ merchant: one, merchantId }, { merchant: other, merchantId })).toBe(same);
});

describe("a holder's corrections", () => {
  const [ikeja, abuja] = ['JOES PIZZA 12345 IKEJA', 'JOES PIZZA 77120 ABUJA'];

  it('join merchants through their later codes, and part them again from either side', () => {
    const joined = withJoined(withJoined([], 'ZF ONLINE 111', 'ZENTRO'), 'ZENTRO', 'OLD MILL');
    expect(isSameMerchant('ZF ONLINE 999', 'OLD MILL LAGOS NG', joined)).toBe(true);
    for (const leaving of ['ZF ONLINE 222', 'OLD MILL']) {
      const notes = withSeparated(joined, leaving, 'ZENTRO');
      const left = leaving === 'OLD MILL' ? 'ZF ONLINE' : 'OLD MILL';
      expect(isSameMerchant(leaving, 'ZENTRO', notes)).toBe(false);
      expect(isSameMerchant(left, 'ZENTRO', notes)).toBe(true);
      expect(isSameMerchant(leaving, 'ZENTRO', withJoined(notes, leaving, 'ZENTRO'))).toBe(true);
    }
  });

  it('set one spelling apart, and leave the name with the others', () => {
    const notes = withSeparated(withName([], abuja, 'Friday'), abuja, ikeja);
    expect(isSameMerchant('JOES PIZZA 555 ABUJA', ikeja, notes)).toBe(false);
    expect(isSameMerchant('JOES PIZZA 555 ABUJA', abuja, notes)).toBe(true);
    expect([ikeja, abuja].map((one) => describeMerchant(one, notes).name)).toEqual([
      'Friday',
      'Joes Pizza',
    ]);
    expect(isSameMerchant(abuja, ikeja, withJoined(notes, abuja, ikeja))).toBe(true);
  });
});
