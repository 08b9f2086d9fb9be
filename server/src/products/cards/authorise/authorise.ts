// The issuer is waiting, so purchases that arrive together are decided in order in one commit.
import { priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import {
  AuthorisationRequest,
  type AuthorisationAnswer,
} from '@money-transfer/core/partners/issuer';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../../../money/deps';
import { amountMismatch } from '../../../money/events/once';
import { newId } from '../../../platform/ids';
import { raiseHold, TOO_LATE } from '../clear/holds';
import { recogniseMerchants } from '../merchants/directory';
import { lockHolders, type LockedCard } from '../store';
import type { AuthorisationRow } from '../tables';
import { guessingAlert, holdAlert, raiseAlert } from '../wording';
import { attemptOn } from './attempts';
import { decide } from './decide';
import { readForDecisions, saveDecisions, type Unwritten } from './statements';

const answerWith = (reason: string | null): Outcome => {
  const reply: AuthorisationAnswer = { approved: reason === null, reason };
  return { reply };
};

/** A raise, or the issuer's own decline, has its answer on record apart from the purchase's. */
function recordIdOf({ authorisationId, raiseId, declinedFor }: AuthorisationRequest): string {
  return [authorisationId, raiseId, declinedFor && 'by the issuer'].filter(Boolean).join(' ');
}

/** Holds `extraKobo` more, or gives the reason why not. */
function tryToHold(
  card: LockedCard,
  request: AuthorisationRequest,
  extraKobo: number,
  now: Date,
  unwritten: Unwritten,
  raised?: AuthorisationRow,
): string | null {
  const { cardId, amountKobo, merchant, raiseId } = request;
  const { decline, frozeCard } = decide(card, request, extraKobo, now, raised);
  if (decline || extraKobo === 0) {
    unwritten.attempts.push(attemptOn(card, merchant, now, decline));
  } else {
    const moves = [{ from: { card: cardId }, to: { cardHold: cardId }, amountKobo: extraKobo }];
    const earlier = unwritten.holdsByUser.get(card.userId) ?? [];
    unwritten.holdsByUser.set(card.userId, [...earlier, { id: newId(), moves }]);
    unwritten.alerts.push((raiseId ? raiseAlert : holdAlert)(card, merchant, amountKobo));
  }
  if (frozeCard) unwritten.alerts.push(guessingAlert(card));
  return decline?.reason ?? null;
}

function tryToRaise(
  card: LockedCard,
  request: AuthorisationRequest,
  hold: AuthorisationRow | undefined,
  now: Date,
  unwritten: Unwritten,
): string | null {
  if (!hold?.heldKobo) return TOO_LATE;
  const extraKobo = request.amountKobo - hold.heldKobo - hold.capturedKobo;
  // A later raise has overtaken it.
  if (extraKobo <= 0) return request.declinedFor ?? null;
  const reason = tryToHold(card, request, extraKobo, now, unwritten, hold);
  if (reason === null) {
    raiseHold(hold, extraKobo, now);
    hold.original = priceOf(request).original;
    unwritten.authorisations.push(hold);
  }
  return reason;
}

function answerNew(
  card: LockedCard,
  request: AuthorisationRequest,
  hold: AuthorisationRow | undefined,
  now: Date,
  unwritten: Unwritten,
): Outcome {
  const { cardId, amountKobo, merchant, raiseId } = request;
  const reason = raiseId
    ? tryToRaise(card, request, hold, now, unwritten)
    : tryToHold(card, request, amountKobo, now, unwritten);
  const id = recordIdOf(request);
  const money = {
    ...priceOf(request),
    heldKobo: reason || raiseId ? 0 : amountKobo,
    capturedKobo: 0,
  };
  unwritten.authorisations.push({ id, cardId, merchant, reason, createdAt: now, ...money });
  return answerWith(reason);
}

function answerAgain(
  card: LockedCard,
  { amountKobo }: AuthorisationRequest,
  first: AuthorisationRow,
  hold = first,
): Outcome {
  if (first.reason === TOO_LATE) return answerWith(TOO_LATE);
  const contradiction = amountMismatch('issuer', amountKobo, {
    subject: `authorisation:${first.id}`,
    description: `authorisation ${first.id}`,
    amountKobo: first.raised?.firstKobo ?? first.amountKobo,
    userId: card.userId,
  });
  if (contradiction) return { ...answerWith('amount_changed'), contradiction };
  // After a void or expiry, approving again would promise money that is no longer set aside.
  const isCovered = hold.heldKobo + hold.capturedKobo >= amountKobo;
  return answerWith(first.reason ?? (isCovered ? null : TOO_LATE));
}

async function authoriseAll(
  { tx, now }: Booking,
  requests: Admitted<AuthorisationRequest>[],
): Promise<Outcome[]> {
  const ours = requests.flatMap(({ wallet, event }) => (wallet ? event : []));
  const wanted = ours.flatMap((request) =>
    [...new Set([request.authorisationId, recordIdOf(request)])].map((id) => ({
      id,
      cardId: request.cardId,
    })),
  );
  const { cards, known } = await readForDecisions(tx, wanted);

  const unwritten: Unwritten = {
    sightings: await recogniseMerchants(tx, cards, ours),
    authorisations: [],
    holdsByUser: new Map(),
    attempts: [],
    alerts: [],
  };
  const answers = requests.map(({ event: request }) => {
    const card = cards.find(({ id }) => id === request.cardId);
    if (!card) return answerWith('unknown_card');
    const [first, hold] = [recordIdOf(request), request.authorisationId].map((wantedId) =>
      known.find(({ id, cardId }) => id === wantedId && cardId === card.id),
    );
    return first
      ? answerAgain(card, request, first, hold)
      : answerNew(card, request, hold, now, unwritten);
  });

  await saveDecisions(tx, now, cards, unwritten);
  return answers;
}

export const authorisationRequests: MoneyEvent<AuthorisationRequest> = {
  type: 'card_authorisation',
  from: ['issuer'],
  schema: AuthorisationRequest,
  isQuestion: true,
  keyOf: ({ authorisationId }) => authorisationId,
  subjectOf: ({ cardId }) => cardId,
  lock: lockHolders,
  book: authoriseAll,
};
