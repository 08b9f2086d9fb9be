import { randomUUID } from 'node:crypto';
import {
  AUTHORISATION_TIMEOUT_MS,
  AuthorisationAnswer,
  AuthorisationRequest,
} from '@money-transfer/core/partners/issuer';
import type { Kit } from '../kit';
import { within } from '../timers';
import type { Wallet } from '../vendor';
import type { Courier } from './courier';
import type { Outbox } from './outbox';
import { isAcknowledgement } from './retries';

export function openAuthorisations(
  { partner, store, clock, inBackground }: Kit,
  outbox: Outbox,
  courier: Courier | undefined,
): Wallet['authorise'] {
  // Stored while we ask, so that a crash cannot leave money held for a purchase that was declined.
  const asking = store.table<AuthorisationRequest>('questions');
  const approved = store.table<true>('approved');

  const giveUp = (id: string): Promise<void> =>
    outbox.change((post) => {
      const request = asking.get(id);
      if (!request) return;
      asking.remove(id);
      const { cardId, authorisationId, amountKobo, merchant, raiseId, declinedFor } = request;
      post(declinedFor ? request : { ...request, codeCheck: 'absent', declinedFor: 'no_answer' });
      // A raise or a repeat that fails leaves the first approval standing.
      if (declinedFor || raiseId || approved.get(authorisationId)) return;
      const occurredAt = clock.now().toISOString();
      const purchase = { cardId, authorisationId, amountKobo, merchant, occurredAt };
      post({ type: 'card_clearing', kind: 'void', id: `void-${id}`, ...purchase });
    });

  for (const id of asking.keys()) inBackground('voiding a purchase', () => giveUp(id));

  return async (fields) => {
    const body = AuthorisationRequest.parse({ ...fields, type: 'card_authorisation' });
    const id = randomUUID();
    const stored = store.change(() => asking.put(id, body));
    const asked = stored.then(() => courier?.post({ id, partner, body }, AUTHORISATION_TIMEOUT_MS));
    const reply = await within(AUTHORISATION_TIMEOUT_MS, asked);
    const answer = reply && isAcknowledgement(reply) ? readAnswer(reply.text) : undefined;
    if (!answer) {
      inBackground('voiding a purchase', () => giveUp(id));
      return { approved: false, reason: body.declinedFor ?? 'no_answer' };
    }
    await store.change(() => {
      asking.remove(id);
      if (answer.approved) approved.put(body.authorisationId, true);
    });
    return answer;
  };
}

/** A proxy may answer 200 with a page of its own. */
function readAnswer(text: string): AuthorisationAnswer | undefined {
  try {
    return AuthorisationAnswer.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
