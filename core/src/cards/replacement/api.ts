import { z } from 'zod';
import { IdParams, Kobo, Moment, pageOf, Pin } from '../../common/api';
import type { RouteTable } from '../../common/route';
import { Reference } from '../../money/api/payments';
import { Transaction } from '../../money/api/transactions';

export const ReplacementTerms = z.object({
  feeKobo: Kobo,
  isRenewal: z.boolean().describe('The card is near its expiry, so it uses no free replacement.'),
  freeLeft: z.int().describe('Free replacements left, on all cards, in the last 365 days.'),
  pendingId: z.string().nullable().describe('The transaction of a replacement that is under way.'),
});
export type ReplacementTerms = z.infer<typeof ReplacementTerms>;

export const ReplacementRequest = z.object({
  reference: Reference,
  pin: Pin,
  expectedFeeKobo: Kobo.optional().describe('The fee the user saw. Any other is 409.'),
});
export type ReplacementRequest = z.infer<typeof ReplacementRequest>;

export const Handover = z.object({
  merchant: z.string(),
  chargedAt: Moment.nullable().describe('When it first charged the new number.'),
});
export type Handover = z.infer<typeof Handover>;

export const REPLACEMENT_ROUTES = {
  'GET /cards/:id/replacement': {
    access: 'unlocked',
    summary: 'What replacing a card would cost',
    params: IdParams,
    reply: ReplacementTerms,
  },
  'POST /cards/:id/replace': {
    access: 'unlocked',
    summary: 'Freeze a card, and order a new number that takes over its money, name and controls',
    description: 'Gives a pending `card_create`, whose `detail.cardId` is the new card.',
    params: IdParams,
    body: ReplacementRequest,
    reply: Transaction,
  },
  'GET /cards/:id/handovers': {
    access: 'unlocked',
    summary: "The merchants that need a replacement card's number",
    params: IdParams,
    reply: pageOf(Handover),
  },
} satisfies RouteTable;
