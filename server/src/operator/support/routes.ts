import { IdParams, pageOf, PageQuery } from '@money-transfer/core/common/api';
import { NewMessage, NewTicket, Ticket, TicketThread } from '@money-transfer/core/support/api';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import { openTicket, writeToSupport } from './asking';
import { listTickets, readThread } from './threads';

export function ticketRoutes(api: Api, deps: Platform): void {
  const { db } = deps;
  const response = { 200: TicketThread };

  api.get(
    '/tickets',
    {
      schema: {
        summary: 'Support tickets, newest first',
        querystring: PageQuery,
        response: { 200: pageOf(Ticket) },
      },
    },
    ({ session, query }) => listTickets(db, session.userId, query.cursor),
  );

  api.post(
    '/tickets',
    { schema: { summary: 'Open a ticket', body: NewTicket, response } },
    ({ session, body }) => openTicket(deps, session.userId, body),
  );

  api.get(
    '/tickets/:id',
    { schema: { summary: 'One ticket, with its messages', params: IdParams, response } },
    ({ session: { userId }, params: { id } }) => readThread(db, { id, userId }),
  );

  api.post(
    '/tickets/:id/messages',
    {
      schema: {
        summary: 'Add a message, which reopens the ticket',
        params: IdParams,
        body: NewMessage,
        response,
      },
    },
    ({ session: { userId }, params: { id }, body }) => writeToSupport(deps, { id, userId }, body),
  );
}
