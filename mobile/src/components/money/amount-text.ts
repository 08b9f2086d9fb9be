import { amountProblem, type AmountRule } from '@money-transfer/core/money/limits';
import { formatNairaShort, readAmount } from '@money-transfer/core/money/naira';
import { reject, type Reader } from '@money-transfer/core/common/reading';

/** An amount as someone would type it into an `AmountField`: 150000 is "1,500". */
export const amountText = (amountKobo: number): string =>
  formatNairaShort(amountKobo).replace('₦', '');

/** Reads an amount and holds it to one of the limits. */
export const amountReader =
  (rule: AmountRule): Reader<number> =>
  (typed) => {
    const amount = readAmount(typed);
    const problem = amount.ok ? amountProblem(rule, amount.value) : undefined;
    return problem ? reject(problem) : amount;
  };
