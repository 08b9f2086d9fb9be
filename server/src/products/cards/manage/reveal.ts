import type { CardSecrets } from '@money-transfer/core/cards/api';
import { REVEAL_AGAIN_MINUTES } from '@money-transfer/core/cards/rules';
import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import type { Session } from '../../../identity/auth/session';
import { requireTransactionPin } from '../../../identity/auth/transaction-pin';
import { partnerUnavailable } from '../../../platform/http/refusal';
import type { Platform } from '../../../platform/platform';
import { rateLimit } from '../../../platform/rate-limits';
import { pinRequired, requireInUse, requireNoFirstDay } from '../guards';
import { fetchSecrets } from '../replace/expiry';
import type { Card } from '../store';

const limitReveals = rateLimit({ name: 'card-reveal', max: 60, windowMs: 10 * MINUTE_MS });

/** Paying in the same phone's browser locks the app between one detail and the next. */
async function requireRecentReveal(
  { db, clock }: Platform,
  cardId: string,
  deviceId: string,
): Promise<void> {
  const recent = await db
    .selectFrom('cardReveals')
    .select('cardId')
    .where('cardId', '=', cardId)
    .where('deviceId', '=', deviceId)
    .where('revealedAt', '>', after(clock.now(), -REVEAL_AGAIN_MINUTES * MINUTE_MS))
    .executeTakeFirst();
  if (!recent) throw pinRequired("reveal a card's details");
}

async function noteReveal(
  { db, clock }: Platform,
  cardId: string,
  deviceId: string,
): Promise<void> {
  const latest = { deviceId, revealedAt: clock.now() };
  await db
    .insertInto('cardReveals')
    .values({ cardId, ...latest })
    .onConflict((conflict) => conflict.column('cardId').doUpdateSet(latest))
    .execute();
}

/** The secrets go from the issuer's reply straight into ours. */
export async function reveal(
  deps: Platform,
  session: Session,
  card: Card,
  pin: string | undefined,
): Promise<CardSecrets> {
  await requireNoFirstDay(deps.db, deps.clock.now(), card.userId, "see a card's details");
  if (pin) await requireTransactionPin(deps, session, pin);
  else await requireRecentReveal(deps, card.id, session.deviceId);
  requireInUse(card, 'be shown');
  await limitReveals(deps, card.userId);
  const secrets = await fetchSecrets(deps, card);
  if (!secrets) {
    throw partnerUnavailable("We cannot reach the card's issuer. Try again in a moment.");
  }
  if (pin) await noteReveal(deps, card.id, session.deviceId);
  const { firstName, lastName } = await deps.db
    .selectFrom('users')
    .select(['firstName', 'lastName'])
    .where('id', '=', card.userId)
    .executeTakeFirstOrThrow();
  return { ...secrets, nameOnCard: `${firstName} ${lastName}` };
}
