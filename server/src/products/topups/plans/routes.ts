import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import { serve } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { editSaved } from '../saved';
import { addFavourite, removeFavourite } from './favourites';
import { readSavings } from './savings';

export function planRoutes(api: Api, deps: Deps<'db' | 'clock' | 'business'>): void {
  const { db } = deps;

  serve(api, 'GET /top-ups/savings', ({ session }) =>
    readSavings(deps, session.userId).then(wholeList),
  );

  serve(api, 'PUT /top-ups/favourites/:id', ({ session, params }) =>
    editSaved(db, session.userId, addFavourite(params.id)),
  );

  serve(api, 'DELETE /top-ups/favourites/:id', ({ session, params }) =>
    editSaved(db, session.userId, removeFavourite(params.id)),
  );
}
