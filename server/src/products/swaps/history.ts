// From "I have sent", a swap is one transaction, with the swap's own id and reference.
import { randomUUID } from 'node:crypto';
import { formatPhone } from '@money-transfer/core/people/phone';
import { post } from '../../money/ledger/post';
import type { NewTransaction } from '../../money/ledger/posting';
import { dropAwaited, isReferenceTaken } from '../../money/ledger/transactions';
import type { Tx } from '../../platform/db/database';
import type { SwapRow } from './tables';

type Described = Pick<NewTransaction, 'type' | 'reference' | 'counterparty' | 'detail'>;

/**
 * Describes the swap's next row, and takes away any that stood for it while it was pending. The new
 * one is dated now, so a payout takes its place in History where the balance changed.
 */
export async function nextRow(
  tx: Tx,
  swap: SwapRow,
  airtimeKobo: number,
  failureReason?: string,
): Promise<Described> {
  const { id, userId, network, senderPhone, rateBasisPoints } = swap;
  // Nothing stops a client from giving a payment the same reference.
  const reference =
    (await dropAwaited(tx, id)) ??
    ((await isReferenceTaken(tx, userId, swap.reference)) ? randomUUID() : swap.reference);
  const swapReference = reference === swap.reference ? undefined : swap.reference;
  return {
    type: 'swap',
    reference,
    counterparty: { name: formatPhone(senderPhone), phone: senderPhone, network },
    detail: { swapId: id, swapReference, airtimeKobo, rateBasisPoints, failureReason },
  };
}

/** Shows a swap that has paid nothing: pending or, with a reason, failed. Lock its wallet first. */
export async function recordUnpaid(
  tx: Tx,
  now: Date,
  swap: SwapRow,
  failureReason?: string,
): Promise<void> {
  const transaction: NewTransaction = {
    ...(await nextRow(tx, swap, swap.airtimeKobo, failureReason)),
    direction: 'in',
    status: failureReason === undefined ? 'pending' : 'failed',
    amountKobo: swap.payoutKobo,
  };
  await post(tx, now, swap.userId, { id: swap.id, moves: [], transaction });
}
