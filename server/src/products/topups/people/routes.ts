import type { Api } from '../../../platform/http/api';
import { serve } from '../../../platform/http/serve';
import type { Deps } from '../../../platform/platform';
import { editSaved } from '../saved';
import { quoteAgain, readHabits } from './habits';
import { removeNumber, saveNumber, switchReminders } from './numbers';
import { readPeople, readPerson } from './people';
import { readSpending } from './spending';

export function peopleRoutes(api: Api, deps: Deps<'db' | 'clock' | 'business'>): void {
  const { db, clock } = deps;

  serve(api, 'GET /top-ups/habits', ({ session }) => readHabits(deps, session.userId));

  serve(api, 'GET /top-ups/again/:id', ({ session, params }) =>
    quoteAgain(db, session.userId, params.id),
  );

  serve(api, 'GET /top-ups/people', ({ session }) => readPeople(deps, session.userId));

  serve(api, 'GET /top-ups/people/:phone', ({ session, params }) =>
    readPerson(deps, session.userId, params.phone),
  );

  serve(api, 'GET /top-ups/spending', ({ session }) => readSpending(deps, session.userId));

  serve(api, 'PUT /top-ups/numbers/:phone', ({ session, params, body }) =>
    editSaved(db, session.userId, saveNumber(params.phone, body, clock.now())),
  );

  serve(api, 'DELETE /top-ups/numbers/:phone', ({ session, params }) =>
    editSaved(db, session.userId, removeNumber(params.phone, clock.now())),
  );

  serve(api, 'PUT /top-ups/reminders', ({ session, body }) =>
    editSaved(db, session.userId, switchReminders(body.on)),
  );
}
