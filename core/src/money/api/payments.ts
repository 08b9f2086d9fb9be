import { z } from 'zod';
import { CARD_COLOURS, readCardName } from '../../cards/design';
import { TrialDays } from '../../cards/trial-days';
import { readNarration } from '../../common/fields';
import { MAX_BATCH_LINES } from '../limits';
import { AmountKobo, Id, NetworkId, Phone, Pin, Token, typed } from '../../common/api';
import { Product } from './products';

/** What each kind of payment buys. */
export const PURCHASES = {
  transfer: z.object({
    type: z.literal('transfer'),
    amountKobo: AmountKobo,
    lookupId: Token,
    narration: typed(readNarration).optional(),
    closesAccount: z
      .boolean()
      .optional()
      .describe(
        'Sends the whole balance, with no minimum, less the `charges` of `GET /account/closing`. The account closes once it has succeeded.',
      ),
  }),
  airtime: z.object({
    type: z.literal('airtime'),
    amountKobo: AmountKobo,
    phone: Phone,
    network: NetworkId,
  }),
  data: z.object({ type: z.literal('data'), productId: Id, phone: Phone }),
  cable: z.object({ type: z.literal('cable'), productId: Id, lookupId: Token }),
  electricity: z.object({
    type: z.literal('electricity'),
    amountKobo: AmountKobo,
    lookupId: Token,
  }),
  giftcard: z.object({ type: z.literal('giftcard'), productId: Id }),
  card_create: z.object({
    type: z.literal('card_create'),
    amountKobo: AmountKobo,
    name: typed(readCardName).optional(),
    colour: z.enum(CARD_COLOURS).optional(),
    trialDays: TrialDays.optional().describe('Makes it a free-trial card.'),
  }),
  card_fund: z.object({ type: z.literal('card_fund'), amountKobo: AmountKobo, cardId: Id }),
};

export type PaymentType = keyof typeof PURCHASES;
export type Purchase<Type extends PaymentType = PaymentType> = z.infer<(typeof PURCHASES)[Type]>;

export const Reference = Id.describe('Made by the client. Sending it again never pays twice.');

const consent = {
  pin: Pin,
  expectedTotalKobo: AmountKobo.describe('The total the user saw, fee included.'),
};
const single = { reference: Reference, ...consent };

export const BundleTerms = Product.pick({
  priceKobo: true,
  allowanceMb: true,
  validityHours: true,
  restrictions: true,
  bonuses: true,
  unlimited: true,
  speedMbps: true,
}).partial();
export type BundleTerms = z.infer<typeof BundleTerms>;

const DataPurchase = PURCHASES.data.extend({
  expectedBundle: BundleTerms.optional().describe(
    'The bundle as the user saw it. Each field that is given must still be so.',
  ),
});

export const PaymentRequest = z.discriminatedUnion(
  'type',
  [
    PURCHASES.transfer.extend(single),
    PURCHASES.airtime.extend(single),
    DataPurchase.extend(single),
    PURCHASES.cable.extend(single),
    PURCHASES.electricity.extend(single),
    PURCHASES.giftcard.extend(single),
    PURCHASES.card_create.extend(single),
    PURCHASES.card_fund.extend(single),
  ],
  'Choose a payment type that we offer.',
);
export type PaymentRequest = z.infer<typeof PaymentRequest>;

const TopUpLine = z.discriminatedUnion('type', [
  PURCHASES.airtime.extend({ reference: Reference }),
  DataPurchase.extend({ reference: Reference }),
]);

/** Several top-ups under one PIN. All are debited or none, and each settles by itself. */
export const BatchRequest = z.object({
  ...consent,
  lines: z
    .array(TopUpLine)
    .min(1, 'Add at least one line.')
    .max(MAX_BATCH_LINES, `A list can hold at most ${MAX_BATCH_LINES} lines.`),
});
export type BatchRequest = z.infer<typeof BatchRequest>;
