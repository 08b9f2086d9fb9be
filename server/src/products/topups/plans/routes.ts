import type { Api } from '../../../platform/http/api';
import { serve } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { editSaved } from '../saved';
import { addFavourite, removeFavourite } from './favourites';

export function planRoutes(api: Api, { db }: Deps<'db'>): void {
  serve(api, 'PUT /top-ups/favourites/:id', ({ session, params }) =>
    editSaved(db, session.userId, addFavourite(params.id)),
  );

  serve(api, 'DELETE /top-ups/favourites/:id', ({ session, params }) =>
    editSaved(db, session.userId, removeFavourite(params.id)),
  );
}
