import { formatNaira } from '@money-transfer/core/money/naira';
import {
  DELIVERED,
  isFailureCode,
  type FailureCode,
  type OrderNotice,
  type Report,
} from '@money-transfer/core/partners/orders';
import type { Incoming } from '../deps';
import { amountMismatch } from '../events/once';
import type { NewFlag } from '../flags/raise';
import type { FlagKind } from '../flags/tables';
import type { TransactionRow } from '../ledger/tables';

export type Step =
  | { action: 'none' | 'deliver' }
  | { action: 'refund'; code: FailureCode }
  | { action: 'flag'; flag: NewFlag };

export const isDefinite = ({ code }: Report): boolean => code === DELIVERED || isFailureCode(code);

/**
 * The state machine: what a report does to the transaction that pays for its order.
 *
 *     pending -- delivered --> successful -- reversed --> reversed
 *            \____________ any failure code ____________/
 */
export function nextStep(
  payment: TransactionRow,
  { partner, event: { report } }: Incoming<OrderNotice>,
): Step {
  const { id, userId, status, amountKobo, detail } = payment;
  const { code } = report;
  const about = { subject: id, userId, transactionId: id };
  const flag = (kind: FlagKind): Step => {
    const summary = `The ${partner} has order ${report.id} as "${code}" for ${formatNaira(report.amountKobo)}, and we have it as ${status}.`;
    return { action: 'flag', flag: { ...about, kind, summary } };
  };

  if (!isDefinite(report) && status !== 'pending') return flag('statement_difference');
  const mismatch = amountMismatch(partner, report.amountKobo, {
    ...about,
    amountKobo,
    description: `order ${report.id}`,
  });
  // An amount that the wallet does not pay moves nothing, and may differ in a resend after a restore.
  if (mismatch && detail.orderedKobo === undefined) return { action: 'flag', flag: mismatch };

  if (code === DELIVERED) {
    if (status === 'reversed') return flag('success_after_refund');
    return { action: status === 'pending' ? 'deliver' : 'none' };
  }
  if (!isFailureCode(code) || status === 'reversed') return { action: 'none' };
  return status === 'pending' || code === 'reversed'
    ? { action: 'refund', code }
    : flag('failure_after_success');
}
