import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import type { Deps, Platform } from '../../platform/platform';
import { quoteLines } from './bundles';
import { quoteAgain, readHabits } from './habits';
import { healthReader } from './health';
import * as saved from './saved';
import { readSpending } from './spending';

export function derivedRoutes(api: Api, deps: Platform): void {
  const { db } = deps;

  serve(api, 'GET /top-ups/habits', ({ session }) => readHabits(deps, session.userId));

  serve(api, 'GET /top-ups/again/:id', ({ session, params }) =>
    quoteAgain(db, session.userId, params.id),
  );

  serve(api, 'POST /top-ups/quote', ({ body }) => quoteLines(db, body.lines).then(wholeList));

  serve(api, 'GET /top-ups/health', healthReader(deps));

  serve(api, 'GET /top-ups/spending', ({ session }) => readSpending(deps, session.userId));
}

export function savedRoutes(api: Api, { db, clock }: Deps<'db' | 'clock'>): void {
  serve(api, 'GET /top-ups/saved', ({ session }) => saved.readSaved(db, session.userId));

  serve(api, 'PUT /top-ups/numbers/:phone', ({ session, params, body }) =>
    saved.editSaved(db, session.userId, saved.saveNumber(params.phone, body)),
  );

  serve(api, 'DELETE /top-ups/numbers/:phone', ({ session, params }) =>
    saved.editSaved(db, session.userId, saved.removeNumber(params.phone, clock.now())),
  );

  serve(api, 'POST /top-ups/lists', ({ session, body }) =>
    saved.editSaved(db, session.userId, saved.saveList(body)),
  );

  serve(api, 'DELETE /top-ups/lists/:id', ({ session, params }) =>
    saved.editSaved(db, session.userId, saved.removeList(params.id)),
  );

  serve(api, 'PUT /top-ups/favourites/:id', ({ session, params }) =>
    saved.editSaved(db, session.userId, saved.addFavourite(params.id)),
  );

  serve(api, 'DELETE /top-ups/favourites/:id', ({ session, params }) =>
    saved.editSaved(db, session.userId, saved.removeFavourite(params.id)),
  );

  serve(api, 'PUT /top-ups/reminders', ({ session, body }) =>
    saved.editSaved(db, session.userId, saved.switchReminders(body.on)),
  );
}
