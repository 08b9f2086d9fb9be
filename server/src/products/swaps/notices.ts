import { SwapReceiptNotice, SwapRejectionNotice } from '@money-transfer/core/partners/swaps';
import type { NoticeHandler } from '../../money/deps';
import { transact } from '../../platform/db/contention';
import { endEarly } from './end';
import { catchUp, rejectionReason } from './follow';
import { findOpenSwap } from './queries';
import { countReceipt } from './receipts';
import { swapsUnavailable } from './start';

export const receiptNotices: NoticeHandler<SwapReceiptNotice> = {
  type: 'swap_receipt',
  from: ['biller'],
  schema: SwapReceiptNotice,
  onStatement: true,
  handle: ({ db, clock }, receipt) => transact(db, (tx) => countReceipt(tx, clock.now(), receipt)),
};

export const rejectionNotices: NoticeHandler<SwapRejectionNotice> = {
  type: 'swap_rejection',
  from: ['biller'],
  schema: SwapRejectionNotice,
  async handle(deps, rejection) {
    const id = rejection.swapId;
    if (!(await findOpenSwap(deps.db, { id }))) return;
    // A rejection can overtake a receipt, which must still be paid for.
    if (!(await catchUp(deps, id))) throw swapsUnavailable();
    await endEarly(deps, id, { reason: rejectionReason(rejection) });
  },
};
