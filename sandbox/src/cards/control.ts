import { randomUUID } from 'node:crypto';
import { OriginalAmount } from '@money-transfer/core/cards/api';
import { Code, Moment, typed } from '@money-transfer/core/common/api';
import { digitsReader } from '@money-transfer/core/common/fields';
import { AskedKobo, ChargeDetails } from '@money-transfer/core/partners/issuer';
import { z } from 'zod';
import { Refusal } from '../http';
import type { Notices } from '../notices/notices';
import type { Challenges } from './challenges';
import type { IssuedCard, Issuer } from './issuer';
import type { Ask, Network, Purchase } from './network';
import { secretsOf } from './secrets';

const DEFAULT_MERCHANT = 'Test Shop';
const MOVES_MONEY = ['raise', 'capture', 'refund'];

export const CardNumber = typed(digitsReader('card number', 13, 19));

export const CardCommand = z.object({
  action: z.enum([
    'challenge',
    'authorise',
    'raise',
    'capture',
    'void',
    'expire',
    'refund',
    'close',
    'age',
  ]),
  number: CardNumber.optional().describe('Not needed with a known authorisation.'),
  amountKobo: AskedKobo.nullish().describe('By default, all that the authorisation has left.'),
  merchant: z.string().max(1000).nullish(),
  merchantId: z.string().max(200).nullish(),
  category: z.union([z.string().max(200), z.int().transform(String)]).nullish(),
  country: z.string().max(200).nullish(),
  original: OriginalAmount.nullish(),
  authorisationId: Code.nullish(),
  raiseId: Code.optional().describe('The same id again repeats a raise.'),
  securityCode: z.string().max(8).optional(),
  expiry: z.string().max(8).optional().describe('MM/YY. Checked if given.'),
  withCode: z.boolean().optional().describe('On a challenge: send a code for the app to show.'),
  challengeId: Code.optional().describe('An authorisation is declined unless this was approved.'),
  final: z.boolean().optional(),
  recurring: z.boolean().optional(),
  occurredAt: Moment.optional(),
  clearingId: Code.optional().describe('The same id again repeats a notice.'),
  notify: z.boolean().optional().describe('False leaves it for the statement to tell.'),
});
export type CardCommand = z.input<typeof CardCommand>;

export interface CardOutcome {
  approved: boolean;
  reason: string | null;
  authorisationId: string | null;
  challengeId?: string;
}

function amountOf({ action, amountKobo }: CardCommand, purchase: Purchase | undefined): number {
  const leftKobo =
    purchase &&
    (action === 'refund'
      ? purchase.capturedKobo - purchase.refundedKobo
      : action === 'capture'
        ? purchase.heldKobo
        : purchase.amountKobo);
  const chosenKobo = amountKobo ?? leftKobo;
  if (chosenKobo === undefined || (chosenKobo === 0 && MOVES_MONEY.includes(action))) {
    throw new Refusal(400, 'malformed', `Give the amount to ${action}.`);
  }
  return chosenKobo;
}

/** A clearing repeats its authorisation's details, but the foreign price only with the same amount. */
function detailsOf(
  command: CardCommand,
  amountKobo: number,
  purchase: Purchase | undefined,
): ChargeDetails {
  const { merchantId, category, country, original } = command;
  return ChargeDetails.parse({
    merchantId: merchantId ?? purchase?.merchantId,
    category: category ?? purchase?.category,
    country: country ?? purchase?.country,
    original: original ?? (amountKobo === purchase?.amountKobo ? purchase.original : undefined),
  });
}

function checkCode(card: IssuedCard, securityCode: string | undefined): Ask['codeCheck'] {
  if (securityCode === undefined) return 'absent';
  return securityCode === secretsOf(card).securityCode ? 'right' : 'wrong';
}

function issuersObjection(
  card: IssuedCard,
  { expiry, challengeId }: CardCommand,
  challenges: Challenges,
): Ask['declinedFor'] {
  if (expiry && expiry !== secretsOf(card).expiry) return 'wrong_expiry';
  return challengeId && challenges.statusOf(challengeId) !== 'approved'
    ? 'not_approved'
    : undefined;
}

/** Acts as a merchant or the issuer, and answers once the server has heard of it. */
export const cardControl =
  (issuer: Issuer, network: Network, challenges: Challenges, notices: Notices) =>
  async (command: CardCommand): Promise<CardOutcome> => {
    const { action, number, final, recurring, occurredAt, notify = true } = command;
    const authorisationId = command.authorisationId ?? undefined;
    const purchase = network.purchase(authorisationId ?? '');
    const card = number ? issuer.byNumber(number) : purchase && issuer.byId(purchase.cardId);
    const done = { approved: true, reason: null, authorisationId: authorisationId ?? null };
    if (!card) return { ...done, approved: false, reason: 'unknown_card' };

    if (action === 'age') {
      issuer.age(card);
      return done;
    }
    if (action === 'close') {
      const closure = issuer.close(card);
      if (notify) await notices.deliver('issuer', closure);
      return done;
    }
    if (!authorisationId && ['raise', 'void', 'expire'].includes(action)) {
      throw new Refusal(400, 'malformed', `Name the authorisation to ${action}.`);
    }

    const merchant = command.merchant ?? purchase?.merchant ?? DEFAULT_MERCHANT;
    const amountKobo = amountOf(command, purchase);
    const sale = {
      authorisationId,
      merchant,
      amountKobo,
      ...detailsOf(command, amountKobo, purchase),
    };
    if (action === 'challenge') {
      const question = { ...sale, cardId: card.cardId };
      const challengeId = await challenges.start(question, command.withCode ?? false);
      return { ...done, approved: false, challengeId };
    }
    if (action === 'authorise' || action === 'raise') {
      return network.authorise(card, {
        ...sale,
        codeCheck: checkCode(card, command.securityCode),
        recurring,
        raiseId: action === 'raise' ? (command.raiseId ?? `RAISE-${randomUUID()}`) : undefined,
        declinedFor: issuersObjection(card, command, challenges),
      });
    }
    const notice = network.clear({
      ...sale,
      id: command.clearingId,
      kind: action === 'expire' ? 'expiry' : action,
      cardId: card.cardId,
      final,
      recurring,
      occurredAt,
    });
    if (notify) await notices.deliver('issuer', notice);
    return done;
  };
