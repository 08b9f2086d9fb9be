import { formatNaira } from '@money-transfer/core/money/naira';
import {
  DELIVERED,
  isFailureCode,
  type FailureCode,
  type Report,
} from '@money-transfer/core/partners/orders';
import type { FlagKind } from '../flags/tables';
import type { TransactionRow } from '../ledger/tables';
import type { Delivery, PaymentKind } from '../payment-kind';

export type Step =
  | { action: 'none' }
  | { action: 'deliver'; delivery: Delivery }
  | { action: 'refund'; code: FailureCode }
  | { action: 'flag'; kind: FlagKind; summary: string };

export const isDefinite = ({ code }: Report): boolean => code === DELIVERED || isFailureCode(code);

/**
 * The state machine: what a partner's report does to a payment.
 *
 *     pending -> successful -> reversed
 *            \______________/
 */
export function nextStep(kind: PaymentKind, payment: TransactionRow, report: Report): Step {
  if (!isDefinite(report)) return { action: 'none' };

  if (report.amountKobo !== payment.amountKobo) {
    const summary = `The ${kind.partner} reported ${formatNaira(report.amountKobo)} for a payment of ${formatNaira(payment.amountKobo)}.`;
    return { action: 'flag', kind: 'amount_mismatch', summary };
  }
  if (isFailureCode(report.code)) {
    return payment.status === 'reversed'
      ? { action: 'none' }
      : { action: 'refund', code: report.code };
  }
  if (payment.status === 'reversed') {
    const summary = `The ${kind.partner} reported a success after we refunded ${formatNaira(payment.amountKobo)}.`;
    return { action: 'flag', kind: 'success_after_refund', summary };
  }
  if (payment.status !== 'pending') return { action: 'none' };

  const delivery = kind.readDelivery ? kind.readDelivery(payment, report) : {};
  return delivery ? { action: 'deliver', delivery } : { action: 'none' };
}
