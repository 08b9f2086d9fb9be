import { SwapRejectionNotice } from '@money-transfer/core/partners/swaps';
import type { MoneyEvent } from '../../money/deps';
import { oneByOne } from '../../money/events/receive';
import { endWithin } from './end';
import { catchUp } from './follow';
import { findOpenSwap, lockSwappers } from './queries';
import { swapsUnavailable } from './start';

export const swapRejections: MoneyEvent<SwapRejectionNotice> = {
  type: 'swap_rejection',
  from: ['biller'],
  schema: SwapRejectionNotice,
  keyOf: ({ swapId }) => swapId,
  subjectOf: ({ swapId }) => swapId,
  lock: lockSwappers,

  async prepare(deps, { source, event }) {
    if (!(await findOpenSwap(deps.db, { id: event.swapId }))) return false;
    // A rejection can overtake a receipt, which must still be paid for. A query brings both.
    if (source !== 'query' && !(await catchUp(deps, event.swapId))) throw swapsUnavailable();
    return true;
  },

  book: oneByOne(async ({ deps, tx, now }, { event: { swapId, reason } }) => ({
    booked: await endWithin(tx, now, deps.business, swapId, {
      reason: reason || 'Our airtime partner turned it down.',
    }),
  })),
};
