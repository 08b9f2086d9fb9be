import type { Page } from '@money-transfer/core/common/api';
import type { NewMessage, NewTicket, Ticket, TicketThread } from '@money-transfer/core/support/api';
import { api } from '../client/client';

export const listTickets = (cursor?: string): Promise<Page<Ticket>> =>
  api('GET /tickets', { query: { cursor } });

export const fetchThread = (id: string): Promise<TicketThread> =>
  api('GET /tickets/:id', { params: { id } });

export const openTicket = (ticket: NewTicket): Promise<TicketThread> =>
  api('POST /tickets', { body: ticket });

export const sendMessage = (id: string, message: NewMessage): Promise<TicketThread> =>
  api('POST /tickets/:id/messages', { params: { id }, body: message });
