import type { CardSecrets } from '@money-transfer/core/cards/api';
import { SecretsReply } from '@money-transfer/core/partners/issuer';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { rateLimit } from '../../../platform/http/rate-limits';
import { partnerUnavailable } from '../../../platform/http/refusal';
import type { Services } from '../../../app/services';
import { requireInUse } from '../guards';
import type { Card } from '../store';

const limitReveals = rateLimit({ name: 'card-reveal', max: 60, windowMs: 10 * MINUTE_MS });

/** The secrets go from the issuer's reply straight into ours. */
export async function reveal(services: Services, card: Card): Promise<CardSecrets> {
  requireInUse(card, 'be shown');
  await limitReveals(services, card.userId);
  const reply = await services.partners.call({
    partner: 'issuer',
    path: `/cards/${card.id}/secrets`,
    expect: SecretsReply,
    timeoutMs: 10 * SECOND_MS,
  });
  if (reply.outcome !== 'answered') {
    throw partnerUnavailable("We cannot reach the card's issuer. Try again in a moment.");
  }
  const { firstName, lastName } = await services.db
    .selectFrom('users')
    .select(['firstName', 'lastName'])
    .where('id', '=', card.userId)
    .executeTakeFirstOrThrow();
  return { ...reply.body, nameOnCard: `${firstName} ${lastName}` };
}
