import type { CardSecrets } from '@money-transfer/core/cards/api';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { SecretsReply } from '@money-transfer/core/partners/issuer';
import { partnerUnavailable } from '../../../platform/http/refusal';
import type { Platform } from '../../../platform/platform';
import { rateLimit } from '../../../platform/rate-limits';
import { requireInUse } from '../guards';
import type { Card } from '../store';

const limitReveals = rateLimit({ name: 'card-reveal', max: 60, windowMs: 10 * MINUTE_MS });

/** The secrets go from the issuer's reply straight into ours. */
export async function reveal(deps: Platform, card: Card): Promise<CardSecrets> {
  requireInUse(card, 'be shown');
  await limitReveals(deps, card.userId);
  const reply = await deps.partners.call({
    partner: 'issuer',
    path: `/cards/${card.id}/secrets`,
    expect: SecretsReply,
    timeoutMs: 10 * SECOND_MS,
  });
  if (reply.outcome !== 'answered') {
    throw partnerUnavailable("We cannot reach the card's issuer. Try again in a moment.");
  }
  const { firstName, lastName } = await deps.db
    .selectFrom('users')
    .select(['firstName', 'lastName'])
    .where('id', '=', card.userId)
    .executeTakeFirstOrThrow();
  return { ...reply.body, nameOnCard: `${firstName} ${lastName}` };
}
