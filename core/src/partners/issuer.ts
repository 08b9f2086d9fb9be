// Cards are made and funded by orders. Every message names a card by the `cardId` of its order.
import { z } from 'zod';
import { CardSecrets, OriginalAmount } from '../cards/api';
import { DISPUTE_REASONS } from '../cards/disputes/rules';
import { AmountKobo, Code, Id, Moment } from '../common/api';
import { PartnerText } from './common';

const Merchant = PartnerText.overwrite((name) => name || 'Unnamed merchant');

/** One that cannot be read is left out: it must not hold up a purchase. */
const detail = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodCatch<z.ZodOptional<Schema>>> =>
  schema.optional().catch(undefined).optional();

/** What an issuer may know of a charge besides its descriptor. */
export const ChargeDetails = z.object({
  merchantId: detail(PartnerText).describe("The card network's id for the merchant."),
  category: detail(PartnerText).describe('Its category code (ISO 18245), such as 5815.'),
  country: detail(PartnerText.toUpperCase()).describe('Its country (ISO 3166), such as NG.'),
  original: detail(OriginalAmount).describe('The price in the currency that it billed in.'),
});
export type ChargeDetails = z.infer<typeof ChargeDetails>;

/** `GET /cards/:cardId/secrets`. We pass the answer to the cardholder and keep none of it. */
export const SecretsReply = CardSecrets.omit({ nameOnCard: true });
export type SecretsReply = z.infer<typeof SecretsReply>;

/** `POST /cards/:cardId/close`, safe to repeat. A ClosureNotice follows either answer. */
export const ClosureReply = z.object({ status: z.enum(['closing', 'closed']) });
export type ClosureReply = z.infer<typeof ClosureReply>;

/** Without our answer in this time the issuer declines, and voids the authorisation. */
export const AUTHORISATION_TIMEOUT_MS = 4_000;

/** Why an issuer may decline without our word. */
export const ISSUER_DECLINES = ['wrong_expiry', 'not_approved', 'no_answer', 'terminated'] as const;

/** Zero is a merchant checking the card. */
export const AskedKobo = z.union([AmountKobo, z.literal(0)]);

/** A notice that asks a question: our reply to it is an AuthorisationAnswer. */
export const AuthorisationRequest = z.object({
  type: z.literal('card_authorisation'),
  authorisationId: Code,
  cardId: Id,
  amountKobo: AskedKobo.describe('Zero checks the card. On a raise, the new total.'),
  merchant: Merchant,
  ...ChargeDetails.shape,
  codeCheck: z.enum(['right', 'wrong', 'absent']).describe('The issuer checks the security code.'),
  recurring: z.boolean().optional().describe('The merchant marked it as a subscription.'),
  raiseId: Code.nullish().describe("Raises that authorisation's hold. The same on every repeat."),
  declinedFor: z
    .enum(ISSUER_DECLINES)
    .nullish()
    .describe('The issuer has already declined it, and only tells us why.'),
});
export type AuthorisationRequest = z.infer<typeof AuthorisationRequest>;

export const AuthorisationAnswer = z.object({ approved: z.boolean(), reason: Code.nullable() });
export type AuthorisationAnswer = z.infer<typeof AuthorisationAnswer>;

/** 3-D Secure: the issuer asks for the holder's approval, or sends a code for us to show them. */
export const ChallengeNotice = z.object({
  type: z.literal('card_challenge'),
  challengeId: Code.describe('The same on every repeat.'),
  cardId: Id,
  amountKobo: AskedKobo,
  merchant: Merchant,
  ...ChargeDetails.shape,
  expiresAt: Moment.describe('We wait 15 minutes at most.'),
  code: Code.max(16).nullish().describe('For the holder to type at the checkout.'),
});
export type ChallengeNotice = z.infer<typeof ChallengeNotice>;

/** `POST /challenge-answers`, safe to repeat. For a challenge with a code, only a denial is sent. */
export const ChallengeAnswer = z.object({ challengeId: Code, cardId: Id, approved: z.boolean() });
export type ChallengeAnswer = z.infer<typeof ChallengeAnswer>;

export const ChallengeReply = z.object({
  status: z.enum(['approved', 'denied', 'expired']).describe('How the challenge ended.'),
});
export type ChallengeReply = z.infer<typeof ChallengeReply>;

/** What became of a purchase. None of these can be refused. */
export const ClearingNotice = z
  .object({
    type: z.literal('card_clearing'),
    id: Code.describe('The same on every repeat, and on the statement.'),
    kind: z.enum(['capture', 'void', 'expiry', 'refund']),
    cardId: Id,
    authorisationId: Code.nullish(),
    amountKobo: AskedKobo.describe('A void or expiry releases at most what is still held.'),
    merchant: Merchant,
    ...ChargeDetails.shape,
    final: z.boolean().optional().describe('On a capture: release the rest of the hold.'),
    recurring: z.boolean().optional().describe('The merchant marked it as a subscription.'),
    occurredAt: Moment,
  })
  .refine(({ kind, amountKobo }) => amountKobo > 0 || kind === 'void' || kind === 'expiry', {
    path: ['amountKobo'],
    message: 'The amount must be above zero.',
  });
export type ClearingNotice = z.infer<typeof ClearingNotice>;

/** The issuer has closed a card, because we asked or by its own decision. */
export const ClosureNotice = z.object({ type: z.literal('card_closure'), cardId: Id });
export type ClosureNotice = z.infer<typeof ClosureNotice>;

/** `POST /disputes`, which is optional and safe to repeat. It answers with a DisputeNotice. */
export const DisputeRequest = z.object({
  clearingId: Code.describe("The capture's id. A capture has one dispute at most."),
  cardId: Id,
  amountKobo: AmountKobo.describe('The capture, less what the merchant has refunded of it.'),
  reason: z.enum(DISPUTE_REASONS),
  note: z.string().describe("The cardholder's own words."),
});
export type DisputeRequest = z.infer<typeof DisputeRequest>;

/** How a dispute stands. `won` carries the money: do not also send it as a refund. */
export const DisputeNotice = z.object({
  type: z.literal('card_dispute'),
  clearingId: Code,
  cardId: Id,
  status: z.enum(['open', 'won', 'lost']),
  amountKobo: AmountKobo.describe('What is disputed or, once it is won, what returns.'),
  reason: PartnerText.nullish().describe('As we sent it. Any other is ignored.'),
  note: PartnerText.nullish().describe('Why it was decided so. The cardholder reads it.'),
});
export type DisputeNotice = z.infer<typeof DisputeNotice>;
