import type { Page } from '@money-transfer/core/common/api';
import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import { serve, type RouteRequest } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { listHolds } from '../clear/holds';
import { listSpending } from '../clear/spending';
import { findOwnCard, type Card } from '../store';
import { listActivity, listCards, presentCard } from './lists';

export function readRoutes(api: Api, { db, clock }: Deps<'db' | 'clock'>): void {
  serve(api, 'GET /cards', ({ session }) => listCards(db, clock.now(), session.userId));

  serve(api, 'GET /cards/:id', async ({ session, params }) =>
    presentCard(await findOwnCard(db, session.userId, params.id), clock.now()),
  );

  serve(api, 'GET /cards/:id/activity', async ({ session, params, query }) => {
    const card = await findOwnCard(db, session.userId, params.id);
    return listActivity(db, card.id, query.cursor);
  });

  const listOfCard =
    <Item>(list: (card: Card) => Promise<Item[]>) =>
    ({ session, params }: RouteRequest<'GET /cards/:id'>): Promise<Page<Item>> =>
      findOwnCard(db, session.userId, params.id).then(list).then(wholeList);

  serve(
    api,
    'GET /cards/:id/holds',
    listOfCard(({ id }) => listHolds(db, id)),
  );
  serve(
    api,
    'GET /cards/:id/spending',
    listOfCard((card) => listSpending(db, clock.now(), card)),
  );
}
