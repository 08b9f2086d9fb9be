import { formatNaira } from '@money-transfer/core/money';
import { DELIVERED, type Report } from '@money-transfer/core/partners/orders';
import { alertStatusChanges } from '../alerts/record';
import type { Tx } from '../db/database';
import type { FlagRow } from '../flags/tables';
import { creditWallet } from '../ledger/credit';
import { postForOperator } from '../ledger/post';
import { newId } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { findKind, type PaymentKind } from '../payments/kind';
import { settleWithin } from '../payments/settle';
import type { Services } from '../services';
import { recordAudit } from '../support/audit-log';
import type { Mandate } from './mandate';
import { requireUser } from './users';

export type Ending =
  | { action: 'settle'; delivery?: Report['delivery'] }
  | { action: 'refund' }
  | { action: 'assign'; phone: string }
  | { action: 'dismiss' };

async function paymentOf(
  services: Services,
  tx: Tx,
  { transactionId }: FlagRow,
): Promise<{ payment: TransactionRow; kind: PaymentKind }> {
  const payment = await tx
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', transactionId)
    .executeTakeFirst();
  const kind = payment && findKind(services, payment.type);
  if (!payment || !kind)
    throw new Error('This item is about no payment of ours. Dismiss it instead.');
  return { payment, kind };
}

/** The operator's word goes through the same state machine as a partner's. */
async function decidePayment(
  services: Services,
  tx: Tx,
  flag: FlagRow,
  outcome: Pick<Report, 'code' | 'delivery'>,
): Promise<string> {
  const { payment, kind } = await paymentOf(services, tx, flag);
  const report = { ...outcome, id: payment.id, amountKobo: payment.amountKobo };
  await settleWithin(services, tx, [{ partner: kind.partner, report }]);

  const { status } = (await paymentOf(services, tx, flag)).payment;
  if (status === 'pending') throw new Error('Give what this payment delivered, with --delivery.');
  if (status === 'reversed' && outcome.code === DELIVERED) {
    throw new Error(
      'This payment was refunded, and that stands. Dismiss the item to write it off.',
    );
  }
  return `Payment ${payment.id} is ${status}.`;
}

async function endSuspense(tx: Tx, now: Date, amountKobo: number, ending: Ending): Promise<string> {
  if (ending.action === 'refund') {
    await postForOperator(tx, now, newId(), [{ from: 'suspense', to: 'bank', amountKobo }]);
    return `${formatNaira(amountKobo)} is booked as returned through the bank.`;
  }
  if (ending.action !== 'assign')
    throw new Error('Money in suspense must be assigned or refunded.');

  const user = await requireUser(tx, ending.phone);
  const credited = await creditWallet(tx, now, {
    userId: user.id,
    sources: [{ from: 'suspense', amountKobo }],
    transaction: { type: 'credit', counterparty: { name: 'Money Transfer support' } },
  });
  await alertStatusChanges(tx, now, [credited]);
  return `${formatNaira(amountKobo)} went to ${user.phone}.`;
}

async function dismiss(services: Services, tx: Tx, flag: FlagRow): Promise<string> {
  if (flag.kind !== 'success_after_refund') return 'Dismissed. No money moved.';
  // The partner charged us for what we refunded. The user keeps both, and the loss is ours.
  const { payment, kind } = await paymentOf(services, tx, flag);
  const { amountKobo } = payment;
  await postForOperator(tx, services.clock.now(), newId(), [
    { from: 'fees', to: kind.partner, amountKobo },
  ]);
  return `${formatNaira(amountKobo)} is written off.`;
}

function carryOut(services: Services, tx: Tx, flag: FlagRow, ending: Ending): Promise<string> {
  if (flag.kind === 'suspense')
    return endSuspense(tx, services.clock.now(), flag.amountKobo ?? 0, ending);
  switch (ending.action) {
    case 'settle':
      return decidePayment(services, tx, flag, { code: DELIVERED, delivery: ending.delivery });
    case 'refund':
      return decidePayment(services, tx, flag, { code: 'cancelled' });
    case 'dismiss':
      return dismiss(services, tx, flag);
    case 'assign':
      throw new Error('Only money in suspense can be assigned.');
  }
}

/** Ends a flagged item once, in one commit with its money and its line in the audit log. */
export const endFlag = (
  services: Services,
  id: string,
  ending: Ending,
  { actor, reason }: Mandate,
): Promise<string> =>
  services.db.transaction().execute(async (tx) => {
    const flag = await tx
      .selectFrom('flags')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!flag) throw new Error(`There is no flagged item ${id}.`);
    if (flag.resolvedAt) throw new Error(`That item has been ended already: ${flag.resolution}`);

    const now = services.clock.now();
    const resolution = await carryOut(services, tx, flag, ending);
    await tx
      .updateTable('flags')
      .set({ resolvedAt: now, resolution })
      .where('id', '=', id)
      .execute();
    await recordAudit(tx, now, {
      actor,
      action: `flag.${ending.action}`,
      subject: id,
      detail: { reason, resolution },
    });
    return resolution;
  });
