import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import { serve } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { requireAirtimeAmounts } from '../plans/bundles';
import { changeRoutine, endRoutine, startRoutine } from './edits';
import { listRoutines } from './routines';

export function routineRoutes(api: Api, deps: Deps<'db' | 'clock' | 'business'>): void {
  const { db } = deps;

  serve(api, 'GET /top-ups/routines', ({ session }) =>
    listRoutines(deps, session.userId).then(wholeList),
  );

  serve(api, 'POST /top-ups/routines', ({ session, body }) => {
    requireAirtimeAmounts(deps, body.lines);
    return startRoutine(deps, session.userId, body);
  });

  serve(api, 'PATCH /top-ups/routines/:id', ({ session, params, body }) => {
    requireAirtimeAmounts(deps, body.lines ?? []);
    return changeRoutine(deps, session.userId, params.id, body);
  });

  serve(api, 'DELETE /top-ups/routines/:id', async ({ session, params }) => {
    await endRoutine(db, session.userId, params.id);
    return wholeList(await listRoutines(deps, session.userId));
  });
}
