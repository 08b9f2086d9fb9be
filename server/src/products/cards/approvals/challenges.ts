// The issuer's side of 3-D Secure: hearing its challenge, and telling it the holder's answer.
import { isInUse } from '@money-transfer/core/cards/rules';
import { priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import { after, DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import {
  ChallengeNotice,
  ChallengeReply,
  type ChallengeAnswer,
} from '@money-transfer/core/partners/issuer';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../../../money/deps';
import { flagSubjectOf } from '../../../money/events/once';
import { oneByOne } from '../../../money/events/receive';
import { recordAlerts } from '../../../outbox/record';
import { newId } from '../../../platform/ids';
import { expiry } from '../../../platform/jobs/expiry';
import type { Deps } from '../../../platform/platform';
import { rationSms } from '../authorise/attempts';
import { changeCard, lockHolders } from '../store';
import { approvalAlert } from '../wording';
import type { ApprovalRow } from './tables';

const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const ANSWER_TIMEOUT_MS = 5 * SECOND_MS;
/** The issuer may have had an answer in time, and only its reply been lost. */
const RETRIED_PAST_EXPIRY_MS = 5 * MINUTE_MS;
const RETRIED_AT_ONCE = 50;

export const codeSeal = (approvalId: string): string => `card-approval:${approvalId}`;

async function askHolder(
  { deps, tx, now }: Booking,
  { event }: Admitted<ChallengeNotice>,
): Promise<Outcome> {
  const { type, challengeId, cardId, merchant, amountKobo, code } = event;
  const { original } = priceOf(event);
  const id = newId();
  const expiresAt = new Date(
    Math.min(Date.parse(event.expiresAt), now.getTime() + LONGEST_WAIT_MS),
  );
  const found = await changeCard(tx, cardId, async (card) => {
    const isOpen = isInUse(card);
    const approval = await tx
      .insertInto('cardApprovals')
      .values({
        ...{ id, challengeId, cardId, merchant, amountKobo, original, expiresAt },
        userId: card.userId,
        sealedCode: code ? deps.keys.seal(codeSeal(id), code) : null,
        status: isOpen ? 'waiting' : 'denied',
        confirming: !isOpen,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!approval || !isOpen || expiresAt <= now) return;
    await recordAlerts(tx, now, [rationSms(card, now, approvalAlert(card, approval))]);
  });
  if (found) return {};
  const summary = `The issuer asked for an approval on card ${cardId}, which we do not have.`;
  return {
    contradiction: { kind: 'unknown_card', subject: flagSubjectOf({ type, key: cardId }), summary },
  };
}

export const challenges: MoneyEvent<ChallengeNotice> = {
  type: 'card_challenge',
  from: ['issuer'],
  schema: ChallengeNotice,
  keyOf: ({ challengeId }) => challengeId,
  subjectOf: ({ cardId }) => cardId,
  lock: lockHolders,
  book: oneByOne(askHolder),
};

export async function tellIssuer(
  { db, partners }: Deps<'db' | 'partners'>,
  { id, challengeId, cardId, status }: ApprovalRow,
): Promise<void> {
  const answer: ChallengeAnswer = { challengeId, cardId, approved: status === 'approved' };
  const reply = await partners.call({
    partner: 'issuer',
    path: '/challenge-answers',
    body: answer,
    expect: ChallengeReply,
    timeoutMs: ANSWER_TIMEOUT_MS,
  });
  if (reply.outcome !== 'answered') return;
  // An approval that the issuer did not take paid for nothing. A denial stays the holder's word.
  const cameTooLate = answer.approved && reply.body.status !== 'approved';
  await db
    .updateTable('cardApprovals')
    .set({ confirming: false, status: cameTooLate ? 'expired' : status })
    .where('id', '=', id)
    .execute();
}

export async function retryAnswers(deps: Deps<'db' | 'partners' | 'clock'>): Promise<void> {
  const untold = await deps.db
    .selectFrom('cardApprovals')
    .selectAll()
    .where('confirming', '=', true)
    .where('expiresAt', '>', after(deps.clock.now(), -RETRIED_PAST_EXPIRY_MS))
    .orderBy(({ fn }) => fn('random'))
    .limit(RETRIED_AT_ONCE)
    .execute();
  await Promise.all(untold.map((approval) => tellIssuer(deps, approval)));
}

export const approvalExpiry = expiry({
  table: 'card_approvals',
  since: 'expires_at',
  keepMs: 180 * DAY_MS,
});
