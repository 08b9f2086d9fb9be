import {
  CardActivity,
  CardHold,
  CardList,
  MonthOfSpending,
  Subscription,
  VirtualCard,
} from '@money-transfer/core/cards/api';
import { IdParams, pageOf, PageQuery } from '@money-transfer/core/common/api';
import type { z } from 'zod';
import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import type { Deps } from '../../../platform/platform';
import { listHolds } from '../clear/holds';
import { listSpending } from '../clear/spending';
import { findOwnCard, type Card } from '../store';
import { listSubscriptions } from '../subscriptions/subscriptions';
import { listActivity, listCards, presentCard } from './lists';

export function readRoutes(api: Api, { db, clock }: Deps<'db' | 'clock'>): void {
  api.get(
    '/cards',
    { schema: { summary: 'Virtual cards, open ones first', response: { 200: CardList } } },
    ({ session }) => listCards(db, clock.now(), session.userId),
  );

  api.get(
    '/cards/:id',
    { schema: { summary: 'One card', params: IdParams, response: { 200: VirtualCard } } },
    async ({ session, params }) =>
      presentCard(await findOwnCard(db, session.userId, params.id), clock.now()),
  );

  api.get(
    '/cards/:id/activity',
    {
      schema: {
        summary: "A card's purchases, refunds, declines and funding, newest first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(CardActivity) },
      },
    },
    async ({ session, params, query }) => {
      const card = await findOwnCard(db, session.userId, params.id);
      return listActivity(db, card.id, query.cursor);
    },
  );

  function serveList(
    name: string,
    summary: string,
    item: z.ZodType,
    list: (card: Card) => Promise<unknown[]>,
  ): void {
    api.get(
      `/cards/:id/${name}`,
      { schema: { summary, params: IdParams, response: { 200: pageOf(item) } } },
      ({ session, params }) =>
        findOwnCard(db, session.userId, params.id).then(list).then(wholeList),
    );
  }

  serveList('holds', "A card's open holds", CardHold, ({ id }) => listHolds(db, id));
  serveList('subscriptions', "A card's recurring charges", Subscription, (card) =>
    listSubscriptions(db, clock.now(), card),
  );
  serveList('spending', "A card's spending by month and merchant", MonthOfSpending, ({ id }) =>
    listSpending(db, clock.now(), id),
  );
}
