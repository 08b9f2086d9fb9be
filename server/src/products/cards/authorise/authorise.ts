// The issuer is waiting, so purchases that arrive together are decided in order in one commit.
import { formatNaira } from '@money-transfer/core/money/naira';
import {
  AuthorisationRequest,
  type AuthorisationAnswer,
} from '@money-transfer/core/partners/issuer';
import type { NoticeHandler } from '../../../money/deps';
import { raiseFlag } from '../../../money/flags/raise';
import { postDrafts } from '../../../money/ledger/post';
import { draftPostings, type Posting } from '../../../money/ledger/posting';
import type { WalletState } from '../../../money/ledger/wallets';
import { recordAlerts, type NewAlert } from '../../../outbox/record';
import { batched } from '../../../platform/batched';
import type { Tx } from '../../../platform/db/database';
import { newId } from '../../../platform/ids';
import { saveAuthorisations, selectAuthorisations, TOO_LATE } from '../clear/holds';
import { lockCards, saveCards, type LockedCard } from '../store';
import type { AuthorisationRow } from '../tables';
import { guessingAlert, holdAlert } from '../wording';
import { decide } from './decide';
import { declined, recordDeclines, type Declined } from './declines';

interface Unwritten {
  authorisations: AuthorisationRow[];
  holds: (Posting & { userId: string })[];
  declines: Declined[];
  alerts: NewAlert[];
}

const answerWith = (reason: string | null): AuthorisationAnswer => ({
  approved: reason === null,
  reason,
});

function answerNew(
  card: LockedCard,
  request: AuthorisationRequest,
  now: Date,
  unwritten: Unwritten,
): AuthorisationAnswer {
  const { authorisationId: id, cardId, amountKobo, merchant } = request;
  const { decline, frozeCard } = decide(card, request, now);
  if (decline) {
    unwritten.declines.push(declined(card, decline, now));
  } else {
    const moves = [{ from: { card: cardId }, to: { cardHold: cardId }, amountKobo }];
    unwritten.holds.push({ userId: card.userId, id: newId(), moves });
    unwritten.alerts.push(holdAlert(card, merchant, amountKobo));
  }
  if (frozeCard) unwritten.alerts.push(guessingAlert(card));

  const reason = decline?.reason ?? null;
  const money = { amountKobo, heldKobo: decline ? 0 : amountKobo, capturedKobo: 0 };
  unwritten.authorisations.push({ id, cardId, merchant, reason, createdAt: now, ...money });
  return answerWith(reason);
}

async function answerAgain(
  tx: Tx,
  now: Date,
  first: AuthorisationRow,
  { amountKobo }: AuthorisationRequest,
): Promise<AuthorisationAnswer> {
  if (first.reason === TOO_LATE) return answerWith(TOO_LATE);
  if (first.amountKobo === amountKobo) {
    // After a void or expiry, approving again would promise money that is no longer set aside.
    const isCovered = first.heldKobo + first.capturedKobo >= amountKobo;
    return answerWith(first.reason ?? (isCovered ? null : TOO_LATE));
  }
  await raiseFlag(tx, now, {
    kind: 'amount_mismatch',
    subject: `authorisation:${first.id}`,
    summary: `The issuer asked again about authorisation ${first.id} as ${formatNaira(amountKobo)}. It was ${formatNaira(first.amountKobo)}.`,
  });
  return answerWith('amount_changed');
}

async function postHolds(
  tx: Tx,
  now: Date,
  wallets: WalletState[],
  holds: Unwritten['holds'],
): Promise<void> {
  const drafts = wallets.flatMap((wallet) => {
    const own = holds.filter(({ userId }) => userId === wallet.userId);
    return own.length > 0 ? [draftPostings(wallet, own, now)] : [];
  });
  if (drafts.length > 0) await postDrafts(tx, now, drafts);
}

async function authoriseAll(
  tx: Tx,
  now: Date,
  requests: AuthorisationRequest[],
): Promise<AuthorisationAnswer[]> {
  const cardIds = requests.map(({ cardId }) => cardId);
  const { wallets, cards } = await lockCards(tx, cardIds);
  const authorisationIds = requests.map(({ authorisationId }) => authorisationId);
  const known = await selectAuthorisations(tx, authorisationIds, cardIds);

  const unwritten: Unwritten = { authorisations: [], holds: [], declines: [], alerts: [] };
  const answers: AuthorisationAnswer[] = [];
  for (const request of requests) {
    const card = cards.find(({ id }) => id === request.cardId);
    const first = known.find(
      (row) => row.id === request.authorisationId && row.cardId === card?.id,
    );
    if (!card) answers.push(answerWith('unknown_card'));
    else if (first) answers.push(await answerAgain(tx, now, first, request));
    else answers.push(answerNew(card, request, now, unwritten));
  }

  await postHolds(tx, now, wallets, unwritten.holds);
  await saveAuthorisations(tx, unwritten.authorisations);
  await saveCards(tx, cards);
  const declineAlerts = await recordDeclines(tx, now, unwritten.declines);
  await recordAlerts(tx, now, [...declineAlerts, ...unwritten.alerts]);
  return answers;
}

export const authorisationRequests: NoticeHandler<AuthorisationRequest> = {
  type: 'card_authorisation',
  from: ['issuer'],
  schema: AuthorisationRequest,
  handle: batched(
    ({ db, clock }, requests: AuthorisationRequest[]) =>
      db.transaction().execute((tx) => authoriseAll(tx, clock.now(), requests)),
    ({ authorisationId }) => authorisationId,
  ),
};
