import { watDay } from '@money-transfer/core/common/time';
import { FAILURE_REASONS, type FailureCode } from '@money-transfer/core/partners/orders';
import type { Tx } from '../../platform/db/database';
import { raiseFlag } from '../flags/raise';
import { creditWallet } from '../ledger/credit';
import type { TransactionRow } from '../ledger/tables';
import type { PaymentKind } from '../payment-kind';
import type { StatusChange } from '../wording/status-alerts';

/** Gives back the amount and the fee in one reversal, and returns the payment as reversed. */
export async function refund(
  tx: Tx,
  now: Date,
  kind: PaymentKind,
  payment: TransactionRow,
  code: FailureCode,
): Promise<StatusChange> {
  if (payment.status === 'successful') await kind.undoDelivery?.(tx, now, payment);

  const detail = { ...payment.detail, failureCode: code, failureReason: FAILURE_REASONS[code] };
  const { transaction: reversal, balanceKobo } = await creditWallet(tx, now, {
    userId: payment.userId,
    sources: [
      { from: kind.partner, amountKobo: payment.amountKobo },
      { from: 'fees', amountKobo: payment.feeKobo },
    ],
    spend: { at: payment.createdAt, amountKobo: -payment.amountKobo },
    transaction: {
      type: 'reversal',
      parentId: payment.id,
      counterparty: payment.counterparty,
      detail: { ...detail, refundOf: payment.type },
    },
  });

  if (code === 'float_exhausted') {
    await raiseFlag(tx, now, {
      kind: 'float_exhausted',
      subject: `${kind.partner}:${watDay(now)}`,
      summary: `Our float with the ${kind.partner} has run out. Payments fail until it is topped up.`,
    });
  }
  const reversed = { ...detail, reversalId: reversal.id };
  return { transaction: { ...payment, status: 'reversed', detail: reversed }, balanceKobo };
}
