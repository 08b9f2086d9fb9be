import { IdParams, pageOf, PageQuery } from '@money-transfer/core/common/api';
import { Swap, SwapRate, SwapRequest } from '@money-transfer/core/swaps/api';
import type { MoneyFeature } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Platform } from '../../platform/platform';
import { cancelSwap, markSent, swapQueue } from './follow';
import { receiptNotices, rejectionNotices } from './notices';
import { findOpenSwap, listSwaps, presentSwap, readSwap } from './queries';
import { fetchTerms, startSwap } from './start';
import { migrations, type SwapRow } from './tables';

function routes(api: Api, deps: Platform): void {
  const { db } = deps;
  const present = (row: SwapRow): Swap => presentSwap(deps, row);
  const oneSwap = { params: IdParams, response: { 200: Swap } };

  api.get(
    '/swaps/rates',
    {
      schema: { summary: "What each network's airtime pays", response: { 200: pageOf(SwapRate) } },
    },
    ({ session }) => fetchTerms(deps, session.userId).then(wholeList),
  );

  api.post(
    '/swaps',
    {
      schema: {
        summary: 'Start an airtime swap, which fixes its rate',
        body: SwapRequest,
        response: { 200: Swap },
      },
    },
    ({ session, body }) => startSwap(deps, session, body).then(present),
  );

  api.get(
    '/swaps',
    {
      schema: {
        summary: 'Airtime swaps, newest first',
        querystring: PageQuery,
        response: { 200: pageOf(Swap) },
      },
    },
    ({ session, query }) => listSwaps(deps, session.userId, query.cursor),
  );

  api.get(
    '/swaps/:id',
    { schema: { summary: 'One swap, with where to send its airtime', ...oneSwap } },
    ({ session, params }) => readSwap(db, session.userId, params.id).then(present),
  );

  api.post(
    '/swaps/:id/sent',
    { schema: { summary: 'Say that the airtime has been sent', ...oneSwap } },
    ({ session, params }) => markSent(deps, session.userId, params.id).then(present),
  );

  api.post(
    '/swaps/:id/cancel',
    { schema: { summary: 'Give up a swap, and be paid for what arrived', ...oneSwap } },
    ({ session, params }) => cancelSwap(deps, session.userId, params.id).then(present),
  );
}

export const swaps: MoneyFeature = {
  migrations,
  routes,
  events: [receiptNotices, rejectionNotices],
  queues: [swapQueue],
  closingBlocker: async (tx, userId) =>
    (await findOpenSwap(tx, { userId })) && 'An airtime swap is still open. Wait until it ends.',
};
