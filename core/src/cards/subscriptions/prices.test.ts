import { expect, it } from 'vitest';
import { formatOriginal } from './prices';

it.each([
  ['USD', 999, '$9.99'],
  ['GBP', 123_456_700, '£1,234,567.00'],
  ['JPY', 1_500, 'JPY 1,500'],
  ['KWD', 1_234_500, 'KWD 1,234.500'],
])('writes %s %i as %s', (currency, amountMinor, text) => {
  expect(formatOriginal({ currency, amountMinor })).toBe(text);
});
