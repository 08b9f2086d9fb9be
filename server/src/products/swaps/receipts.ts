import { formatNaira } from '@money-transfer/core/money/naira';
import { SwapReceiptNotice } from '@money-transfer/core/partners/swaps';
import { formatPhone } from '@money-transfer/core/people/phone';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { findUserByPhone } from '../../identity/auth/sign-in';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../../money/deps';
import { oneByOne } from '../../money/events/receive';
import { raiseFlag } from '../../money/flags/raise';
import { walletLock } from '../../money/ledger/lock';
import type { Tx } from '../../platform/db/database';
import { payableKobo, payOut } from './end';
import { findOpenSwap } from './queries';

async function flagUnmatched(tx: Tx, now: Date, receipt: SwapReceiptNotice): Promise<void> {
  const { receiptId, amountKobo, network, senderPhone } = receipt;
  const sender = await findUserByPhone(tx, senderPhone);
  await raiseFlag(tx, now, {
    kind: 'unmatched_swap',
    subject: receiptId,
    summary: `${formatNaira(amountKobo)} of ${NETWORK_NAMES[network]} airtime from ${formatPhone(senderPhone)} matches no open swap (receipt ${receiptId}).`,
    userId: sender?.id,
    amountKobo,
  });
}

/** Adds a receipt to its sender's open swap, which pays once all of its airtime has arrived. */
async function countReceipt(
  { deps, tx, now }: Booking,
  { event: receipt, wallet }: Admitted<SwapReceiptNotice>,
): Promise<Outcome> {
  const { amountKobo, network, senderPhone } = receipt;
  const open = wallet && (await findOpenSwap(tx, { userId: wallet.userId, senderPhone, network }));
  if (!open) return flagUnmatched(tx, now, receipt).then(() => ({ booked: true }));

  const swap = await tx
    .updateTable('swaps')
    .set({ receivedKobo: open.receivedKobo + amountKobo })
    .where('id', '=', open.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const surplusKobo = swap.receivedKobo - payableKobo(deps.business, swap);
  if (surplusKobo > 0) await flagUnmatched(tx, now, { ...receipt, amountKobo: surplusKobo });
  if (swap.receivedKobo >= swap.airtimeKobo) await payOut(tx, now, deps.business, swap);
  return { booked: true };
}

export const swapReceipts: MoneyEvent<SwapReceiptNotice> = {
  type: 'swap_receipt',
  from: ['biller'],
  schema: SwapReceiptNotice,
  keyOf: ({ receiptId }) => receiptId,
  subjectOf: ({ network, senderPhone }) => `${network}/${senderPhone}`,
  lock: walletLock(`
    SELECT user_id FROM swaps WHERE due_at IS NOT NULL
      AND network = split_part(key, '/', 1) AND sender_phone = split_part(key, '/', 2) LIMIT 1`),
  identify: ({ event: { amountKobo } }) => ({ amountKobo }),
  book: oneByOne(countReceipt),
};
