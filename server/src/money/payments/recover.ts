// Taking back money that a user should not have. What the wallet lacks becomes a debt.
import { formatNaira } from '@money-transfer/core/money/naira';
import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import type { Report } from '@money-transfer/core/partners/orders';
import { newId } from '../../platform/ids';
import type { Booking } from '../deps';
import { raiseFlag } from '../flags/raise';
import { chargeWallet, type Charge } from '../ledger/charge';
import { lockWallet } from '../ledger/lock';
import { sealVoucher } from '../ledger/present';
import type { TransactionRow } from '../ledger/tables';
import { findTransactionRow, saveOutcomes } from '../ledger/transactions';
import { stored, type PaymentKind } from '../payment-kind';
import { alertStatusChanges } from '../wording/status-alerts';
import { kindOf, partnerOf } from './charges';

const UNKNOWN_RECIPIENTS: Record<OrderPartner, string> = {
  bank: 'Bank transfer',
  biller: 'Airtime or bill',
  issuer: 'Card funding',
};

export const needsDelivery = (): Error =>
  new Error('Give what this payment delivered, with --delivery.');

/** `handOver` gives the user what they have now paid for, before the alert tells their balance. */
async function charge(
  { tx, now }: Booking,
  what: Charge,
  recovered: TransactionRow[],
  handOver?: (recovery: TransactionRow) => Promise<void> | undefined,
): Promise<TransactionRow> {
  const transaction = await chargeWallet(tx, now, what);
  const marked = recovered.map((row) => ({
    ...row,
    detail: { ...row.detail, recoveryId: what.id },
  }));
  await saveOutcomes(tx, now, marked);
  await handOver?.(transaction);
  const balanceKobo = netBalanceKobo(await lockWallet(tx, what.userId));
  await alertStatusChanges(tx, now, [{ transaction, balanceKobo }]);
  return transaction;
}

function requireRecoverable({ detail, amountKobo, balanceAfterKobo }: TransactionRow): void {
  if (detail.recoveryId) throw new Error('That money has been taken back already.');
  if (balanceAfterKobo === null && amountKobo > 0)
    throw new Error('That money never reached the wallet.');
}

/** Takes back all or part of money that came in. Read `credit` with its wallet locked. */
export async function recoverCredit(
  booking: Booking,
  credit: TransactionRow,
  amountKobo = credit.amountKobo,
): Promise<TransactionRow> {
  const { type, status, userId, partnerRef, counterparty, detail } = credit;
  requireRecoverable(credit);
  if (status !== 'successful' || detail.cardId) throw new Error('That is no credit from outside.');
  if (amountKobo > credit.amountKobo)
    throw new Error(`At most ${formatNaira(credit.amountKobo)} can be taken back.`);

  // A credit that names no partner was assigned by the operator, and waits to be assigned again.
  const recoveredFor = type === 'swap' ? 'biller' : partnerRef ? 'bank' : undefined;
  const id = newId();
  if (!recoveredFor) {
    const summary = `${formatNaira(amountKobo)} was taken back from the wallet that it had been assigned to.`;
    await raiseFlag(booking.tx, booking.now, {
      kind: 'suspense',
      subject: id,
      summary,
      amountKobo,
    });
  }
  const transaction: Charge['transaction'] = {
    type: 'recovery',
    amountKobo,
    counterparty,
    parentId: credit.id,
    detail: { recoveryOf: type, recoveredFor },
  };
  return charge(booking, { id, userId, to: recoveredFor ?? 'suspense', transaction }, [credit]);
}

/** Charges for an order that was delivered, and hands over its token, code or card money. */
function chargeForOrder(
  booking: Booking,
  what: Charge,
  recovered: TransactionRow[],
  { kind, report }: { kind: PaymentKind | undefined; report: Report },
): Promise<TransactionRow> {
  const { deps, tx, now } = booking;
  const { counterparty, detail = {} } = what.transaction;
  const delivery = kind?.readDelivery
    ? kind.readDelivery({ id: report.id, counterparty, detail }, report)
    : {};
  if (!delivery) throw needsDelivery();
  const transaction = {
    ...what.transaction,
    partnerRef: report.partnerRef,
    detail: { ...detail, ...delivery.detail, recoveryOf: kind?.type },
    sealedVoucher: delivery.voucher && sealVoucher(deps.keys, what.id, delivery.voucher),
  };
  return charge(booking, { ...what, transaction }, recovered, (recovery) =>
    kind?.afterDelivery?.(tx, now, recovery, report),
  );
}

/** Takes back the refund of a payment that was delivered after all. Read it with its wallet locked. */
export async function recoverRefund(
  booking: Booking,
  payment: TransactionRow,
  { report, wasWrittenOff }: { report: Report; wasWrittenOff: boolean },
): Promise<TransactionRow> {
  const { userId, amountKobo, feeKobo, counterparty } = payment;
  const { reversalId, failureCode, failureReason, repaidKobo, ...detail } = payment.detail;
  const reversal = stored(await findTransactionRow(booking.tx, stored(reversalId)));
  requireRecoverable(reversal);

  const recoveredFor = stored(partnerOf(booking.deps, payment));
  const what: Charge = {
    id: newId(),
    userId,
    to: wasWrittenOff ? 'fees' : recoveredFor,
    transaction: {
      type: 'recovery',
      amountKobo,
      feeKobo,
      counterparty,
      parentId: reversal.id,
      detail: { ...detail, recoveredFor },
    },
  };
  return chargeForOrder(booking, what, [payment, reversal], {
    kind: kindOf(booking.deps, payment),
    report,
  });
}

/**
 * Takes the debit that a restore forgot, without its fee. The recovery has the order's id, so a
 * resend or a later report finds it.
 */
export function recoverForgotten(
  booking: Booking,
  userId: string,
  partner: OrderPartner,
  report: Report,
): Promise<TransactionRow> {
  const { id, amountKobo } = report;
  const counterparty = { name: UNKNOWN_RECIPIENTS[partner] };
  // Only what it delivered can tell what it was.
  const kinds = booking.deps.paymentKinds.filter((kind) => kind.partner === partner);
  const kind = kinds.find((one) => one.readDelivery?.({ id, counterparty, detail: {} }, report));
  // Money for a card is still the user's, so it may not be taken without knowing the card.
  if (!kind && kinds.some((one) => one.afterDelivery)) throw needsDelivery();

  const transaction = {
    type: 'recovery' as const,
    amountKobo,
    counterparty,
    detail: { recoveredFor: partner },
  };
  return chargeForOrder(booking, { id, userId, to: partner, transaction }, [], { kind, report });
}
