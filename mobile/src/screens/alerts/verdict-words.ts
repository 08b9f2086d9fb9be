import type { CheckResult } from '@money-transfer/core/alerts/api/alerts';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { HOUR_MS } from '@money-transfer/core/common/time';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { SealKind } from '../../components/feedback/Seal';

export interface VerdictWords {
  seal: SealKind;
  title: string;
  message: string;
}

const NOT_FOUND = 'No such payment reached your wallet';
const HOLD_ON = 'Do not hand anything over on the word of this message.';

function whyNotReceived({ direction, status }: Transaction): string {
  if (direction === 'out') return 'That reference belongs to a payment that you made.';
  if (status === 'pending') return 'That payment is still pending.';
  return status === 'successful' ? 'That money went to your card.' : 'That payment failed.';
}

export function verdictWords({
  verdict,
  transaction,
  claimedKobo,
  similar,
  checkedAt,
}: CheckResult): VerdictWords {
  const claimed = formatNairaShort(claimedKobo ?? 0);
  if (!transaction) {
    const message =
      similar.length > 0
        ? `Nothing in your wallet has this reference. You did receive ${claimed} in the last day, so compare the sender and time below.`
        : HOLD_ON;
    return { seal: 'failed', title: NOT_FOUND, message };
  }

  const real = formatNairaShort(transaction.amountKobo);
  if (verdict === 'not_received') {
    return {
      seal: 'failed',
      title: NOT_FOUND,
      message: `${whyNotReceived(transaction)} ${HOLD_ON}`,
    };
  }
  if (verdict === 'altered') {
    const message = `The reference is real, but the message says ${claimed} and you received ${real}.`;
    return { seal: 'failed', title: 'The amount was altered', message };
  }
  if (transaction.type !== 'credit' || transaction.detail.cardId) {
    const message = 'It came from a refund, a swap or your own card. Nobody sent it to you.';
    return {
      seal: 'mixed',
      title: `This ${real} is your own money`,
      message,
    };
  }
  // A true message from an earlier sale is the easiest fake of all.
  if (Date.parse(checkedAt) - Date.parse(transaction.createdAt) > HOUR_MS) {
    const message = `It arrived on ${formatMoment(transaction.createdAt)}. If you are waiting for a new payment, this is not it.`;
    return { seal: 'mixed', title: `You received ${real}, but earlier`, message };
  }
  const message =
    'Your wallet’s own records confirm it. Make sure the sender and time are the ones you expect.';
  return { seal: 'successful', title: `You received ${real}`, message };
}
