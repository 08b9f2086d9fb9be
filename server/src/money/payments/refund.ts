import { FAILURE_REASONS, type FailureCode } from '@money-transfer/core/partners/orders';
import type { Booking } from '../deps';
import { raiseFlag } from '../flags/raise';
import { creditWallet } from '../ledger/credit';
import type { TransactionRow } from '../ledger/tables';
import { stored } from '../payment-kind';
import type { StatusChange } from '../wording/status-alerts';
import { kindOf, partnerOf } from './charges';
import { chargeMoves } from '../ledger/accounts';

/** Gives back the amount and the fee in one reversal, and returns the payment as reversed. */
export async function refund(
  { deps, tx, now }: Booking,
  payment: TransactionRow,
  failureCode: FailureCode,
  failureReason: string = FAILURE_REASONS[failureCode],
): Promise<StatusChange> {
  const { id, userId, type, amountKobo, feeKobo, counterparty, createdAt } = payment;
  const partner = stored(partnerOf(deps, payment));
  if (payment.status === 'successful')
    await kindOf(deps, payment)?.undoDelivery?.(tx, now, payment);

  const detail = { ...payment.detail, failureCode, failureReason };
  const { transaction: reversal, balanceKobo } = await creditWallet(
    tx,
    now,
    {
      userId,
      sources: [
        { from: partner, amountKobo },
        ...chargeMoves(feeKobo, detail.stampDutyKobo).map(({ to, amountKobo }) => ({
          from: to,
          amountKobo,
        })),
      ],
      transaction: {
        type: 'reversal',
        parentId: id,
        counterparty,
        detail: { ...detail, owedKobo: undefined, refundOf: type, refundedFeeKobo: feeKobo },
      },
    },
    // A recovery never counted toward the daily limit.
    type === 'recovery' ? undefined : { refundedAt: createdAt, amountKobo: -amountKobo },
  );

  if (failureCode === 'float_exhausted') {
    const summary = `Our float with the ${partner} has run out. Payments fail until it is topped up.`;
    await raiseFlag(tx, now, { kind: 'float_exhausted', subject: partner, partner, summary });
  }
  const reversed = { ...detail, reversalId: reversal.id, repaidKobo: reversal.detail.repaidKobo };
  return { transaction: { ...payment, status: 'reversed', detail: reversed }, balanceKobo };
}
