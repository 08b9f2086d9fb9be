import { formatNaira } from '@money-transfer/core/money/naira';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import type { SwapReceiptNotice } from '@money-transfer/core/partners/swaps';
import { formatPhone } from '@money-transfer/core/people/phone';
import { findUserByPhone } from '../../identity/auth/sign-in';
import type { Tx } from '../../platform/db/database';
import { raiseFlag } from '../../money/flags/raise';
import { payableKobo, payOut } from './end';
import { lockOpenSwap } from './queries';

async function flagIfAmountChanged(tx: Tx, now: Date, receipt: SwapReceiptNotice): Promise<void> {
  const { receiptId, amountKobo } = receipt;
  const first = await tx
    .selectFrom('swapReceipts')
    .select('amountKobo')
    .where('receiptId', '=', receiptId)
    .executeTakeFirstOrThrow();
  if (first.amountKobo === amountKobo) return;
  await raiseFlag(tx, now, {
    kind: 'amount_mismatch',
    subject: `swap_receipt:${receiptId}`,
    summary: `The biller repeated airtime receipt ${receiptId} as ${formatNaira(amountKobo)}. We counted ${formatNaira(first.amountKobo)}.`,
  });
}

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
export async function countReceipt(tx: Tx, now: Date, receipt: SwapReceiptNotice): Promise<void> {
  const { receiptId, amountKobo, network, senderPhone } = receipt;
  const open = await lockOpenSwap(tx, { senderPhone, network });
  const fresh = await tx
    .insertInto('swapReceipts')
    .values({ receiptId, amountKobo, swapId: open?.id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('receiptId')
    .executeTakeFirst();
  if (!fresh) return flagIfAmountChanged(tx, now, receipt);
  if (!open) return flagUnmatched(tx, now, receipt);

  const swap = await tx
    .updateTable('swaps')
    .set({ receivedKobo: open.receivedKobo + amountKobo })
    .where('id', '=', open.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const surplusKobo = swap.receivedKobo - payableKobo(swap);
  if (surplusKobo > 0) await flagUnmatched(tx, now, { ...receipt, amountKobo: surplusKobo });
  if (swap.receivedKobo >= swap.airtimeKobo) await payOut(tx, now, swap);
}
