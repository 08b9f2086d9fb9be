import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyRate, formatNaira, formatNairaShort, MAX_AMOUNT_KOBO, readAmount } from './naira';

describe('formatNaira', () => {
  it.each([
    [0, '₦0.00'],
    [5, '₦0.05'],
    [123_456, '₦1,234.56'],
    [-70_000, '-₦700.00'],
    [99_999_999_999, '₦999,999,999.99'],
  ])('shows %i kobo as %s', (amountKobo, text) => expect(formatNaira(amountKobo)).toBe(text));

  it('drops only empty kobo in its short form', () => {
    expect([50_000, 50_050].map(formatNairaShort)).toEqual(['₦500', '₦500.50']);
  });
});

describe('readAmount', () => {
  it.each([
    ['1500', 150_000],
    ['1,500.50', 150_050],
    ['₦1,500', 150_000],
    ['N1500', 150_000],
    [' ngn 1 500.5 ', 150_050],
    ['1500 naira', 150_000],
    ['\u202a１５００\u202c', 150_000],
    ['1500.', 150_000],
    ['.5', 50],
    ['19.99', 1_999],
    ['5k', 500_000],
    ['1.5k', 150_000],
    ['N2.25K', 225_000],
    ['#10 k', 1_000_000],
    ['50k naira', 5_000_000],
    ['1.005k', 100_500],
    ['2k5', 250_000],
    ['1k200', 120_000],
    ['5 thousand', 500_000],
    ['1m', 100_000_000],
    ['0.25 Million', 25_000_000],
    ['=N=1,500', 150_000],
    ['1,500 naira only', 150_000],
  ])('reads %j', (typed, value) => expect(readAmount(typed)).toEqual({ ok: true, value }));

  it.each([
    ['100,50', 'comma'],
    ['1.500,50', 'comma'],
    ['0,500', 'comma'],
    ['1,5k', 'comma'],
    ['N1,500.50k', 'kobo or thousand'],
    ['2k50', 'digits'],
    ['5kk', 'digits'],
    ['k', 'digits'],
    ['1.500', 'two digits'],
    ['', 'Enter an amount'],
    ['0.00', 'above zero'],
    ['-5', 'digits'],
    ['1e3', 'digits'],
    ['9'.repeat(30), 'too large'],
  ])('refuses %j and names the cause', (typed, cause) => {
    expect(readAmount(typed)).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });

  it('reads back whatever we show', () => {
    const roundTrips = fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_KOBO }), (value) => {
      expect(readAmount(formatNaira(value))).toEqual({ ok: true, value });
    });
    fc.assert(roundTrips, { seed: 1 });
  });
});

it('applies a rate in integers, rounding down', () => {
  expect(applyRate(163_900, 7_000)).toBe(114_730);
  expect(applyRate(100_001, 8_000)).toBe(80_000);
});
