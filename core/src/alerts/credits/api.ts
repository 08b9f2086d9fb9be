import { z } from 'zod';
import { Day, Id, IdParams, Kobo, Moment, pageOf, PageQuery, typed } from '../../common/api';
import type { RouteTable } from '../../common/route';
import { readHandoverNote } from './rules';

export const Handover = z.object({
  at: Moment,
  by: z.enum(['owner', 'assistant']),
  note: z.string().nullable(),
});
export type Handover = z.infer<typeof Handover>;

export const Credit = z
  .object({
    id: Id.describe('The id of its transaction.'),
    amountKobo: Kobo,
    senderName: z.string(),
    senderBank: z.string().nullable(),
    createdAt: Moment,
    handover: Handover.nullable().describe('Set once it is settled with its customer.'),
  })
  .describe('Money that someone sent from a bank, and that has not been taken back.');
export type Credit = z.infer<typeof Credit>;

export const CreditsQuery = PageQuery.extend({
  day: Day.optional().describe('A West Africa Time day.'),
  status: z.enum(['open', 'handed_over']).optional().describe('Within `day`, or else today.'),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type CreditsQuery = z.infer<typeof CreditsQuery>;

export const HandoverRequest = z.object({
  note: typed(readHandoverNote).optional().describe('Left out, the note stays. Empty, it goes.'),
});

export const CREDIT_ROUTES = {
  'GET /credits': {
    access: 'unlocked',
    summary: 'Money that people sent, newest first',
    query: CreditsQuery,
    reply: pageOf(Credit),
  },
  'PUT /credits/:id/handover': {
    access: 'unlocked',
    summary: 'Mark a credit as settled with its customer',
    description: 'Marking it again keeps the first time, and changes only the note.',
    params: IdParams,
    body: HandoverRequest,
    reply: Credit,
  },
  'DELETE /credits/:id/handover': {
    access: 'unlocked',
    summary: 'Take that mark off again',
    params: IdParams,
    reply: Credit,
  },
} satisfies RouteTable;
