import { after, DAY_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { ClosureNotice, ClosureReply } from '@money-transfer/core/partners/issuer';
import type { Admitted, Booking, MoneyDeps, MoneyEvent, Outcome } from '../../../money/deps';
import { flagSubjectOf } from '../../../money/events/once';
import { oneByOne, receive } from '../../../money/events/receive';
import { clearFlags, raiseFlag } from '../../../money/flags/raise';
import { recordAlerts } from '../../../outbox/record';
import type { Tx } from '../../../platform/db/database';
import type { Deps } from '../../../platform/platform';
import { setOpening } from '../authorise/one-payment';
import { sweepIfTerminated } from '../book';
import { changeCard, lockHolders, type Card } from '../store';
import type { CardRow } from '../tables';
import { forgetDecline } from '../usage';
import { terminationAlert } from '../wording';

export const CLOSURES_JOB = 'card-closures';
const CLOSE_TIMEOUT_MS = 5 * SECOND_MS;
const RETRIED_AT_ONCE = 50;

/** Only on the issuer's word: until then it could still be charged. */
export async function markTerminated(tx: Tx, now: Date, card: Card): Promise<void> {
  if (card.status === 'terminated') return;
  card.terminatedBy = card.closing ? 'user' : 'issuer';
  card.terminatedAt = now;
  card.status = 'terminated';
  card.closing = false;
  setOpening(card, null);
  forgetDecline(card.usage);
  await clearFlags(
    tx,
    now,
    { kinds: ['closure_overdue'], subjects: [card.id] },
    'The card is terminated.',
  );
  await sweepIfTerminated(tx, now, card);
  if (!card.replacedBy) await recordAlerts(tx, now, [terminationAlert(card)]);
}

async function bookClosure(
  { tx, now }: Booking,
  { event: { type, cardId }, wallet }: Admitted<ClosureNotice>,
): Promise<Outcome> {
  if (wallet) {
    await changeCard(tx, cardId, (card) => markTerminated(tx, now, card));
    return { booked: true };
  }
  const summary = `The issuer closed card ${cardId}, which we do not have.`;
  return {
    contradiction: { kind: 'unknown_card', subject: flagSubjectOf({ type, key: cardId }), summary },
  };
}

/** Says whether the issuer confirmed it. */
export async function askIssuerToClose(deps: MoneyDeps, cardId: string): Promise<boolean> {
  const reply = await deps.partners.call({
    partner: 'issuer',
    path: `/cards/${cardId}/close`,
    body: {},
    expect: ClosureReply,
    timeoutMs: CLOSE_TIMEOUT_MS,
  });
  if (reply.outcome !== 'answered' || reply.body.status !== 'closed') return false;
  const event: ClosureNotice = { type: 'card_closure', cardId };
  await receive(deps, { partner: 'issuer', source: 'reply', event });
  return true;
}

/** The card's money is out of its holder's reach until the issuer answers, or a person steps in. */
async function flagIfOverdue(
  { db, clock }: Deps<'db' | 'clock'>,
  { id, userId, last4, usage }: CardRow,
): Promise<void> {
  const now = clock.now();
  if (!usage.closingSince || now < after(new Date(usage.closingSince), DAY_MS)) return;
  const summary = `A day on, the issuer has not confirmed that it closed card ${id}, ending ${last4}.`;
  await raiseFlag(db, now, { kind: 'closure_overdue', subject: id, summary, userId });
}

export async function retryClosures(deps: MoneyDeps): Promise<void> {
  const waiting = await deps.db
    .selectFrom('cards')
    .selectAll()
    .where('closing', '=', true)
    // At random, so that a few cards which never close cannot starve the rest.
    .orderBy(({ fn }) => fn('random'))
    .limit(RETRIED_AT_ONCE)
    .execute();
  await Promise.all(
    waiting.map(async (card) => {
      if (!(await askIssuerToClose(deps, card.id))) await flagIfOverdue(deps, card);
    }),
  );
}

export const closures: MoneyEvent<ClosureNotice> = {
  type: 'card_closure',
  from: ['issuer'],
  schema: ClosureNotice,
  keyOf: ({ cardId }) => cardId,
  subjectOf: ({ cardId }) => cardId,
  lock: lockHolders,
  identify: ({ wallet }) => wallet && {},
  book: oneByOne(bookClosure),
};
