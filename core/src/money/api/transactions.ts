import { z } from 'zod';
import { CATEGORIES } from '../../cards/merchants/categories';
import { Code, Day, Id, Kobo, Moment, NetworkId } from '../../common/api';
import { ORDER_PARTNERS } from '../../partners/common';
import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from '../transaction';

const text = z.string().optional();

export const Counterparty = z.object({
  name: z.string().describe('A person, phone number, biller, brand, merchant or card.'),
  bankCode: text,
  bankName: text,
  accountNumber: text,
  phone: text,
  network: NetworkId.optional(),
  provider: text,
  providerName: text,
  smartcardNumber: text,
  meterNumber: text,
  meterType: z.enum(['prepaid', 'postpaid']).optional(),
});
export type Counterparty = z.infer<typeof Counterparty>;

/** What a purchase delivered that is as good as money. Encrypted at rest and never in lists. */
export const Voucher = z.object({
  token: text.describe('The electricity credit token.'),
  keyChangeTokens: z.array(z.string()).optional().describe('Loaded before `token`, in order.'),
  bonusToken: text,
  giftCode: text,
  giftPin: text,
});
export type Voucher = z.infer<typeof Voucher>;

export const Detail = z.object({
  narration: text,
  sessionId: text.describe("The banking network's id for a transfer."),
  lookupRef: text.describe("The partner's id for the name lookup behind a payment."),
  closesAccount: z.boolean().optional().describe('On a transfer of all that was left.'),
  productId: text,
  productCode: text,
  productName: text,
  allowanceMb: z.int().optional(),
  validityHours: z.int().optional(),
  units: text,
  airtimeKobo: Kobo.optional(),
  rateBasisPoints: z.int().optional(),
  swapId: text,
  swapReference: text.describe("The swap's reference, where it is not the transaction's."),
  cardId: text,
  cardName: text,
  cardColour: text,
  cardLast4: text,
  trialDays: z.int().optional(),
  merchantName: text.describe('The clean name. `counterparty.name` is the descriptor as it came.'),
  category: z.enum(CATEGORIES).optional(),
  original: z
    .object({ currency: z.string(), amountMinor: z.int() })
    .optional()
    .describe('The price, when it was not in naira.'),
  authorisationId: text.describe("On a card purchase or refund: the issuer's id for its hold."),
  disputeId: text.describe('On a card refund: the dispute that won it.'),
  replacesCardId: text.describe('On a new card that replaces one. Its amount is then zero.'),
  isRenewal: z.boolean().optional().describe('The card that it replaces was near its expiry.'),
  orderedKobo: Kobo.optional().describe("The order's amount, where the wallet does not pay it."),
  failureCode: text,
  failureReason: text,
  reversalId: text.describe('The refund of this payment.'),
  refundOf: z.enum(TRANSACTION_TYPES).optional(),
  recoveryId: text.describe('The `recovery` that took this credit, or its refund, back.'),
  recoveryOf: z.enum(TRANSACTION_TYPES).optional().describe('On a recovery: what it corrects.'),
  recoveredFor: z
    .enum(ORDER_PARTNERS)
    .optional()
    .describe('On a recovery: the partner that it pays.'),
  owedKobo: Kobo.optional().describe(
    'On a recovery: the part that the wallet lacked, and so owes.',
  ),
  repaidKobo: Kobo.optional().describe('The part of this money in that paid what the wallet owed.'),
  stampDutyKobo: Kobo.optional().describe(
    'How much of the fee, or of the refunded fee, is stamp duty.',
  ),
  refundedFeeKobo: Kobo.optional().describe('On a reversal: how much of its amount was the fee.'),
});
export type Detail = z.infer<typeof Detail>;

export const Transaction = z.object({
  id: Id,
  userId: Id,
  reference: z.string(),
  type: z.enum(TRANSACTION_TYPES),
  amountKobo: Kobo,
  feeKobo: Kobo,
  direction: z.enum(['in', 'out']),
  status: z.enum(TRANSACTION_STATUSES),
  counterparty: Counterparty,
  detail: Detail.extend(Voucher.shape),
  partnerRef: z.string().nullable(),
  balanceAfterKobo: Kobo.nullable().describe('Null when the wallet did not move.'),
  parentId: Id.nullable().describe(
    'The payment that a reversal refunds, or what a recovery takes back.',
  ),
  sentAt: Moment.nullable().describe('When the order first went to the partner.'),
  nextCheckAt: Moment.optional().describe('On a single pending payment: when we next ask.'),
  createdAt: Moment,
  updatedAt: Moment,
});
export type Transaction = z.infer<typeof Transaction>;

const DayOrMoment = z.union([Day, Moment], 'Use a date like 2027-01-31, or an ISO 8601 time.');

export const HistoryQuery = z.object({
  type: z.enum(TRANSACTION_TYPES).optional(),
  status: z.enum(TRANSACTION_STATUSES).optional().describe('`failed` includes `reversed`.'),
  from: DayOrMoment.optional().describe('Inclusive. A date is a West Africa Time day.'),
  to: DayOrMoment.optional().describe('Inclusive. A date is a West Africa Time day.'),
  reference: Code.toLowerCase().optional(),
  cursor: Code.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type HistoryQuery = z.infer<typeof HistoryQuery>;
