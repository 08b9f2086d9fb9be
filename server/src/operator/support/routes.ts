import type { Api } from '../../platform/http/api';
import { serve } from '../../platform/http/serve';
import type { Deps } from '../../platform/platform';
import { openTicket, addUserMessage } from './user-tickets';
import { listTickets, readThread } from './threads';

export function ticketRoutes(api: Api, deps: Deps<'db' | 'clock'>): void {
  const { db } = deps;

  serve(api, 'GET /tickets', ({ session, query }) => listTickets(db, session.userId, query.cursor));

  serve(api, 'POST /tickets', ({ session, body }) => openTicket(deps, session.userId, body));

  serve(api, 'GET /tickets/:id', ({ session: { userId }, params: { id } }) =>
    readThread(db, { id, userId }),
  );

  serve(api, 'POST /tickets/:id/messages', ({ session: { userId }, params: { id }, body }) =>
    addUserMessage(deps, { id, userId }, body),
  );
}
