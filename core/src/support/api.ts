import { z } from 'zod';
import { readMessage, readSubject, TICKET_STATUSES } from './rules';
import { Id, Moment, typed } from '../common/api';
import { Transaction } from '../money/api/transactions';

export const Ticket = z.object({
  id: Id,
  userId: Id,
  subject: z.string(),
  status: z.enum(TICKET_STATUSES).describe('`closed` is shown as resolved.'),
  transactionId: Id.nullable(),
  createdAt: Moment,
  updatedAt: Moment,
});
export type Ticket = z.infer<typeof Ticket>;

export const TicketMessage = z.object({
  id: Id,
  ticketId: Id,
  author: z.enum(['user', 'agent']),
  agentName: z.string().nullable(),
  body: z.string(),
  createdAt: Moment,
});
export type TicketMessage = z.infer<typeof TicketMessage>;

export const TicketThread = Ticket.extend({
  messages: z.array(TicketMessage).describe('Oldest first.'),
  transaction: Transaction.nullable().describe('Without its token or gift code.'),
});
export type TicketThread = z.infer<typeof TicketThread>;

export const NewMessage = z.object({
  reference: Id.describe('Made by the sender. Sending it again adds nothing.'),
  message: typed(readMessage),
});
export type NewMessage = z.infer<typeof NewMessage>;

export const NewTicket = NewMessage.extend({
  subject: typed(readSubject),
  transactionId: Id.optional(),
});
export type NewTicket = z.infer<typeof NewTicket>;
