import type { Swap } from '@money-transfer/core/swaps/api';
import type { MoneyDeps, MoneyFeature } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import { cancelSwap, markSent, swapQueue } from './follow';
import { findOpenSwap, listSwaps, presentSwap, readSwap } from './queries';
import { swapReceipts } from './receipts';
import { swapRejections } from './rejections';
import { fetchTerms, startSwap } from './start';
import { migrations, type SwapRow } from './tables';

function routes(api: Api, deps: MoneyDeps): void {
  const { db } = deps;
  const present = (row: SwapRow): Swap => presentSwap(deps, row);

  serve(api, 'GET /swaps/rates', ({ session }) => fetchTerms(deps, session.userId).then(wholeList));

  serve(api, 'POST /swaps', ({ session, body }) => startSwap(deps, session, body).then(present));

  serve(api, 'GET /swaps', ({ session, query }) => listSwaps(deps, session.userId, query.cursor));

  serve(api, 'GET /swaps/:id', ({ session, params }) =>
    readSwap(db, session.userId, params.id).then(present),
  );

  serve(api, 'POST /swaps/:id/sent', ({ session, params }) =>
    markSent(deps, session.userId, params.id).then(present),
  );

  serve(api, 'POST /swaps/:id/cancel', ({ session, params }) =>
    cancelSwap(deps, session.userId, params.id).then(present),
  );
}

export const swaps: MoneyFeature = {
  migrations,
  routes,
  events: [swapReceipts, swapRejections],
  queues: [swapQueue],
  closingBlocker: async (tx, userId) =>
    (await findOpenSwap(tx, { userId })) && 'An airtime swap is still open. Wait until it ends.',
};
