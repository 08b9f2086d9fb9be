// `POST /orders` takes an Order and answers with a Report, or 409 if it has that id already.
// `GET /orders/:id` answers with a Report, or 404. Later changes arrive as an OrderNotice.
import { z } from 'zod';
import { METER_TYPES } from '../bills/rules';
import { AmountKobo, Code, Id, NetworkId } from '../common/api';
import { PartnerText, type OrderPartner } from './common';

const base = z.object({ id: Id.describe("The transaction's id."), amountKobo: AmountKobo });

export const Customer = z.object({
  customerId: Id.describe('As in `POST /accounts`.'),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string(),
  email: z.string(),
  accountNumber: z.string().nullable().describe("Their wallet's."),
});
export type Customer = z.infer<typeof Customer>;

export const Order = z.discriminatedUnion('type', [
  base.extend({
    type: z.literal('transfer'),
    bankCode: z.string(),
    accountNumber: z.string(),
    lookupRef: z.string(),
    narration: z.string(),
    sender: Customer.optional(),
  }),
  base.extend({ type: z.literal('airtime'), phone: z.string(), network: NetworkId }),
  base.extend({
    type: z.literal('data'),
    phone: z.string(),
    network: NetworkId,
    productCode: z.string(),
  }),
  base.extend({
    type: z.literal('cable'),
    provider: z.string(),
    smartcardNumber: z.string(),
    productCode: z.string(),
  }),
  base.extend({
    type: z.literal('electricity'),
    provider: z.string(),
    meterType: z.enum(METER_TYPES),
    meterNumber: z.string(),
  }),
  base.extend({ type: z.literal('giftcard'), provider: z.string(), productCode: z.string() }),
  base.extend({ type: z.literal('card_create'), cardId: Id, holder: Customer.optional() }),
  base.extend({ type: z.literal('card_fund'), cardId: Id }),
]);
export type Order = z.infer<typeof Order>;

export const ORDER_TYPES = {
  bank: ['transfer'],
  biller: ['airtime', 'data', 'cable', 'electricity', 'giftcard'],
  issuer: ['card_create', 'card_fund'],
} as const satisfies Record<OrderPartner, Order['type'][]>;

export function ordersFor(partner: OrderPartner): z.ZodType<Order> {
  const types: readonly string[] = ORDER_TYPES[partner];
  return z.union(Order.options.filter(({ shape }) => types.includes(shape.type.value)));
}

export const DELIVERED = 'delivered';
export const PROCESSING = 'processing';

/**
 * The only codes that refund, each with what we tell the user. Every other code is pending. Once an
 * order is delivered, only `reversed` does.
 */
export const FAILURE_REASONS = {
  declined: 'The provider declined it.',
  invalid_recipient: 'The provider does not recognise the recipient.',
  provider_down: 'The provider is down at the moment.',
  product_unavailable: 'The provider no longer sells this.',
  repeated_too_soon: 'The provider refused a repeat within 30 seconds.',
  float_exhausted: 'We could not complete it. The fault is ours.',
  cancelled: 'The provider never confirmed it, so it was cancelled.',
  reversed: 'The provider reversed it.',
} as const;
export type FailureCode = keyof typeof FAILURE_REASONS;

export const isFailureCode = (code: string): code is FailureCode =>
  Object.hasOwn(FAILURE_REASONS, code);

export const Report = z.object({
  id: Id,
  code: Code.describe(`\`${DELIVERED}\`, a failure code, or anything else while undecided.`),
  amountKobo: AmountKobo,
  partnerRef: Code.nullish(),
  delivery: z
    .object({
      token: PartnerText.nullish(),
      keyChangeTokens: z.array(PartnerText).max(4).nullish(),
      bonusToken: PartnerText.nullish(),
      units: z.union([PartnerText, z.number()]).nullish(),
      giftCode: PartnerText.nullish(),
      giftPin: PartnerText.nullish(),
      card: z.object({ partnerCardId: Code, last4: Code, brand: PartnerText }).nullish(),
      cardId: Id.nullish().describe(
        'The card that was funded. It helps after we restore a backup.',
      ),
    })
    .nullish(),
});
export type Report = z.infer<typeof Report>;

export const OrderNotice = z.object({ type: z.literal('order'), report: Report });
export type OrderNotice = z.infer<typeof OrderNotice>;
