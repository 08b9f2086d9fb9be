import type { Api } from '../../../platform/http/api';
import { serve } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { editSaved } from '../saved';
import { changeList, removeList, saveList } from './lists';
import { requireAirtimeAmounts } from '../plans/bundles';

export function listRoutes(api: Api, deps: Deps<'db' | 'business'>): void {
  const { db } = deps;

  serve(api, 'POST /top-ups/lists', ({ session, body }) => {
    requireAirtimeAmounts(deps, body.lines);
    return editSaved(db, session.userId, saveList(body));
  });

  serve(api, 'PUT /top-ups/lists/:id', ({ session, params, body }) => {
    requireAirtimeAmounts(deps, body.lines);
    return editSaved(db, session.userId, changeList(params.id, body));
  });

  serve(api, 'DELETE /top-ups/lists/:id', ({ session, params }) =>
    editSaved(db, session.userId, removeList(params.id)),
  );
}
