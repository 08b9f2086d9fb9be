// The issuer is waiting, so purchases that arrive together are decided in order in one commit.
import {
  AuthorisationRequest,
  type AuthorisationAnswer,
} from '@money-transfer/core/partners/issuer';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../../../money/deps';
import { amountMismatch } from '../../../money/events/once';
import { postDrafts } from '../../../money/ledger/post';
import { draftPostings, type Posting } from '../../../money/ledger/posting';
import { recordAlerts, type NewAlert } from '../../../outbox/record';
import { newId } from '../../../platform/ids';
import { saveAuthorisations, selectAuthorisations, TOO_LATE } from '../clear/holds';
import { lockHolders, saveCards, selectLockedCards, type LockedCard } from '../store';
import type { AuthorisationRow } from '../tables';
import { guessingAlert, holdAlert } from '../wording';
import { decide } from './decide';
import { declined, recordDeclines, type Declined } from './declines';

interface Unwritten {
  authorisations: AuthorisationRow[];
  holdsByUser: Map<string, Posting[]>;
  declines: Declined[];
  alerts: NewAlert[];
}

const answerWith = (reason: string | null): Outcome => {
  const reply: AuthorisationAnswer = { approved: reason === null, reason };
  return { reply };
};

function answerNew(
  card: LockedCard,
  request: AuthorisationRequest,
  now: Date,
  unwritten: Unwritten,
): Outcome {
  const { authorisationId: id, cardId, amountKobo, merchant } = request;
  const { decline, frozeCard } = decide(card, request, now);
  if (decline) {
    unwritten.declines.push(declined(card, decline, now));
  } else {
    const moves = [{ from: { card: cardId }, to: { cardHold: cardId }, amountKobo }];
    const earlier = unwritten.holdsByUser.get(card.userId) ?? [];
    unwritten.holdsByUser.set(card.userId, [...earlier, { id: newId(), moves }]);
    unwritten.alerts.push(holdAlert(card, merchant, amountKobo));
  }
  if (frozeCard) unwritten.alerts.push(guessingAlert(card));

  const reason = decline?.reason ?? null;
  const money = { amountKobo, heldKobo: decline ? 0 : amountKobo, capturedKobo: 0 };
  unwritten.authorisations.push({ id, cardId, merchant, reason, createdAt: now, ...money });
  return answerWith(reason);
}

function answerAgain(
  card: LockedCard,
  first: AuthorisationRow,
  { amountKobo }: AuthorisationRequest,
): Outcome {
  if (first.reason === TOO_LATE) return answerWith(TOO_LATE);
  const contradiction = amountMismatch('issuer', amountKobo, {
    subject: `authorisation:${first.id}`,
    description: `authorisation ${first.id}`,
    amountKobo: first.amountKobo,
    userId: card.userId,
  });
  if (contradiction) return { ...answerWith('amount_changed'), contradiction };
  // After a void or expiry, approving again would promise money that is no longer set aside.
  const isCovered = first.heldKobo + first.capturedKobo >= amountKobo;
  return answerWith(first.reason ?? (isCovered ? null : TOO_LATE));
}

async function authoriseAll(
  { tx, now }: Booking,
  requests: Admitted<AuthorisationRequest>[],
): Promise<Outcome[]> {
  const ours = requests.flatMap(({ wallet, event }) => (wallet ? event : []));
  const cardIds = ours.map(({ cardId }) => cardId);
  const cards = await selectLockedCards(tx, cardIds);
  const known = await selectAuthorisations(
    tx,
    ours.map(({ authorisationId }) => authorisationId),
    cardIds,
  );

  const unwritten: Unwritten = {
    authorisations: [],
    holdsByUser: new Map(),
    declines: [],
    alerts: [],
  };
  const answers = requests.map(({ event: request }) => {
    const card = cards.find(({ id }) => id === request.cardId);
    if (!card) return answerWith('unknown_card');
    const first = known.find(
      ({ id, cardId }) => id === request.authorisationId && cardId === card.id,
    );
    return first ? answerAgain(card, first, request) : answerNew(card, request, now, unwritten);
  });

  const drafts = [...unwritten.holdsByUser].map(([userId, holds]) => draftPostings(userId, holds));
  await postDrafts(tx, now, drafts);
  await saveAuthorisations(tx, unwritten.authorisations);
  await saveCards(tx, cards);
  const declineAlerts = await recordDeclines(tx, now, unwritten.declines);
  await recordAlerts(tx, now, [...declineAlerts, ...unwritten.alerts]);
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
