import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import { totalKobo } from '@money-transfer/core/money/transaction';
import type { PaymentOutcome } from '../../hooks/pay/usePaymentOutcome';
import { isPending } from '../../services/history/transactions';

export interface Verdict {
  kind: 'successful' | 'pending' | 'failed' | 'mixed';
  heading: string;
  sentence?: string;
}

const pending = (sentence: string): Verdict => ({
  kind: 'pending',
  heading: 'Payment pending',
  sentence,
});

export const didFail = ({ status }: Transaction): boolean =>
  status === 'failed' || status === 'reversed';

export function verdictOf({ transactions, notReceived }: PaymentOutcome): Verdict {
  const [first] = transactions;
  if (!first) {
    return pending(
      notReceived
        ? 'It has not reached us, so no money has left your wallet. Trying again here cannot pay twice.'
        : 'We have no answer yet, and are still asking. Please do not pay again.',
    );
  }
  if (transactions.some(isPending)) {
    return pending('You can leave: we will alert you, and refund you if it does not go through.');
  }

  const failed = transactions.filter(didFail);
  const count = transactions.length;
  if (failed.length === 0) {
    const sentence = count === 1 ? undefined : `All ${count} top-ups were delivered.`;
    return { kind: 'successful', heading: 'Payment successful', sentence };
  }
  const refund = `${formatNaira(sumKobo(failed.map(totalKobo)))} is back in your wallet.`;
  if (failed.length < count) {
    return {
      kind: 'mixed',
      heading: `${count - failed.length} of ${count} delivered`,
      sentence: refund,
    };
  }
  const reason = count === 1 ? first.detail.failureReason?.replace(/\.?$/, '. ') : undefined;
  return { kind: 'failed', heading: 'Payment failed', sentence: (reason ?? '') + refund };
}
