import { IdParams, pageOf, PageQuery } from '../common/api';
import type { RouteTable } from '../common/route';
import { NewMessage, NewTicket, Ticket, TicketThread } from './api';

export const SUPPORT_ROUTES = {
  'GET /tickets': {
    access: 'unlocked',
    summary: 'Support tickets, newest first',
    query: PageQuery,
    reply: pageOf(Ticket),
  },
  'POST /tickets': {
    access: 'unlocked',
    summary: 'Open a ticket',
    body: NewTicket,
    reply: TicketThread,
  },
  'GET /tickets/:id': {
    access: 'unlocked',
    summary: 'One ticket, with its messages',
    params: IdParams,
    reply: TicketThread,
  },
  'POST /tickets/:id/messages': {
    access: 'unlocked',
    summary: 'Add a message, which reopens the ticket',
    params: IdParams,
    body: NewMessage,
    reply: TicketThread,
  },
} satisfies RouteTable;
