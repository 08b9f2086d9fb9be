import type { Page } from '@money-transfer/core/common/api';
import type { NewMessage, NewTicket, Ticket, TicketThread } from '@money-transfer/core/support/api';
import { api } from '../client/client';

export const listTickets = (cursor?: string): Promise<Page<Ticket>> =>
  api.get('/tickets', { params: { cursor } });

export const fetchThread = (id: string): Promise<TicketThread> => api.get(`/tickets/${id}`);

export const openTicket = (ticket: NewTicket): Promise<TicketThread> =>
  api.post('/tickets', ticket);

export const sendMessage = (id: string, message: NewMessage): Promise<TicketThread> =>
  api.post(`/tickets/${id}/messages`, message);
