import type { Api } from '../../../platform/http/api';
import { serve } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { editSaved } from '../saved';
import { removeList, saveList } from './lists';

export function listRoutes(api: Api, { db }: Deps<'db'>): void {
  serve(api, 'POST /top-ups/lists', ({ session, body }) =>
    editSaved(db, session.userId, saveList(body)),
  );

  serve(api, 'DELETE /top-ups/lists/:id', ({ session, params }) =>
    editSaved(db, session.userId, removeList(params.id)),
  );
}
