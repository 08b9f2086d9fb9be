import { expect, it } from 'vitest';
import { amountProblem } from '../money/limits';
import { amountRule, DEFAULT_BUSINESS, transferCharges } from './terms';

it.each([
  [500_000, 1_000],
  [500_001, 2_500],
  [5_000_000, 2_500],
  [5_000_001, 5_000],
])('charges a transfer of %i kobo a fee of %i, and no stamp duty', (amountKobo, feeKobo) => {
  expect(transferCharges(DEFAULT_BUSINESS, amountKobo)).toEqual({ feeKobo });
});

it('includes both ends of a limit', () => {
  const problems = [9_999, 10_000, 100_000_000, 100_000_001].map((kobo) =>
    amountProblem(amountRule(DEFAULT_BUSINESS, 'transfer'), kobo),
  );
  expect(problems).toEqual([
    'A transfer must be at least ₦100.',
    undefined,
    undefined,
    'A transfer can be at most ₦1,000,000.',
  ]);
});
