import { z } from 'zod';
import { Id, IdParams, Kobo, Moment, pageOf, PageQuery, typed } from '../../common/api';
import type { RouteTable } from '../../common/route';
import { readMerchant } from '../design';
import { DISPUTE_REASONS, DISPUTE_STATUSES, readDisputeNote } from './rules';

export const Dispute = z.object({
  id: Id,
  transactionId: Id.describe('The purchase.'),
  cardId: Id,
  merchant: z.string(),
  amountKobo: Kobo.describe("The purchase's."),
  reason: z.enum(DISPUTE_REASONS).nullable().describe('Null if only the issuer told us of it.'),
  note: z.string(),
  status: z.enum(DISPUTE_STATUSES),
  issuerNote: z.string().nullable().describe('Why the issuer decided as it did.'),
  refundedKobo: Kobo.describe('What the merchant has refunded of the purchase.'),
  returnedKobo: Kobo.describe('What winning returned.'),
  createdAt: Moment,
  submittedAt: Moment.nullable(),
  decidedAt: Moment.nullable(),
});
export type Dispute = z.infer<typeof Dispute>;

export const NewDispute = z.object({
  reason: z.enum(DISPUTE_REASONS, 'Choose what went wrong.'),
  note: typed(readDisputeNote).optional(),
});
export type NewDispute = z.infer<typeof NewDispute>;

export const MerchantHistory = z.object({
  count: z.int(),
  totalKobo: Kobo,
  lastAt: Moment.nullable(),
});
export type MerchantHistory = z.infer<typeof MerchantHistory>;

export const PurchaseReview = z.object({
  dispute: Dispute.nullable(),
  obstacle: z.string().nullable().describe('Why it cannot be disputed.'),
});
export type PurchaseReview = z.infer<typeof PurchaseReview>;

export const DISPUTE_ROUTES = {
  'GET /merchants/history': {
    access: 'unlocked',
    summary: 'What the user paid a merchant before a moment, among their last 500 card purchases',
    query: z.object({ merchant: typed(readMerchant), before: Moment }),
    reply: MerchantHistory,
  },
  'GET /card-purchases/:id': {
    access: 'unlocked',
    summary: 'The dispute of a `card_spend`, or whether it can have one',
    params: IdParams,
    reply: PurchaseReview,
  },
  'POST /card-purchases/:id/dispute': {
    access: 'unlocked',
    summary: 'Dispute a `card_spend`. It has one dispute at most, which a repeat gives back',
    params: IdParams,
    body: NewDispute,
    reply: Dispute,
  },
  'GET /disputes': {
    access: 'unlocked',
    summary: 'Disputes, newest first',
    query: PageQuery,
    reply: pageOf(Dispute),
  },
  'GET /disputes/:id': {
    access: 'unlocked',
    summary: 'One dispute',
    params: IdParams,
    reply: Dispute,
  },
} satisfies RouteTable;
