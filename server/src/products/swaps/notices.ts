import { SwapReceiptNotice, SwapRejectionNotice } from '@money-transfer/core/partners/swaps';
import type { NoticeHandler } from '../../money/events/notices';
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
  handle: ({ db, clock }, receipt) =>
    db.transaction().execute((tx) => countReceipt(tx, clock.now(), receipt)),
};

export const rejectionNotices: NoticeHandler<SwapRejectionNotice> = {
  type: 'swap_rejection',
  from: ['biller'],
  schema: SwapRejectionNotice,
  async handle(services, rejection) {
    const id = rejection.swapId;
    if (!(await findOpenSwap(services.db, { id }))) return;
    // A rejection can overtake a receipt, which must still be paid for.
    if (!(await catchUp(services, id))) throw swapsUnavailable();
    await endEarly(services, id, { reason: rejectionReason(rejection) });
  },
};
