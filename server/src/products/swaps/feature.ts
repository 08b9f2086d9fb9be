import { IdParams, pageOf, PageQuery } from '@money-transfer/core/common/api';
import { Swap, SwapRate, SwapRequest } from '@money-transfer/core/swaps/api';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Services } from '../../app/services';
import { cancelSwap, markSent, swapQueue } from './follow';
import { receiptNotices, rejectionNotices } from './notices';
import { findOpenSwap, listSwaps, presentSwap, readSwap } from './queries';
import { fetchTerms, startSwap } from './start';
import { migrations, type SwapRow } from './tables';

function routes(api: Api, services: Services): void {
  const { db } = services;
  const present = (row: SwapRow): Swap => presentSwap(services, row);
  const oneSwap = { params: IdParams, response: { 200: Swap } };

  api.get(
    '/swaps/rates',
    {
      schema: { summary: "What each network's airtime pays", response: { 200: pageOf(SwapRate) } },
    },
    ({ session }) => fetchTerms(services, session.userId).then(wholeList),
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
    ({ session, body }) => startSwap(services, session, body).then(present),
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
    ({ session, query }) => listSwaps(services, session.userId, query.cursor),
  );

  api.get(
    '/swaps/:id',
    { schema: { summary: 'One swap, with where to send its airtime', ...oneSwap } },
    ({ session, params }) => readSwap(db, session.userId, params.id).then(present),
  );

  api.post(
    '/swaps/:id/sent',
    { schema: { summary: 'Say that the airtime has been sent', ...oneSwap } },
    ({ session, params }) => markSent(services, session.userId, params.id).then(present),
  );

  api.post(
    '/swaps/:id/cancel',
    { schema: { summary: 'Give up a swap, and be paid for what arrived', ...oneSwap } },
    ({ session, params }) => cancelSwap(services, session.userId, params.id).then(present),
  );
}

export const swaps: Feature = {
  migrations,
  routes,
  notices: [receiptNotices, rejectionNotices],
  queues: [swapQueue],
  closingBlocker: async (tx, userId) =>
    (await findOpenSwap(tx, { userId })) && 'An airtime swap is still open. Wait until it ends.',
};
