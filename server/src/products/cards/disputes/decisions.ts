// The issuer's word on a dispute. It names the capture, so even one that a restore forgot is booked.
import { DISPUTE_REASONS } from '@money-transfer/core/cards/disputes/rules';
import { describeMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { DisputeNotice } from '@money-transfer/core/partners/issuer';
import type {
  Admitted,
  Booking,
  Incoming,
  MoneyDeps,
  MoneyEvent,
  Outcome,
} from '../../../money/deps';
import { flagSubjectOf } from '../../../money/events/once';
import { oneByOne } from '../../../money/events/receive';
import { clearFlags, raiseFlag } from '../../../money/flags/raise';
import { recordAlerts } from '../../../outbox/record';
import { only } from '../../../platform/db/statement';
import { book, cardDetail, sweepIfTerminated } from '../book';
import { addToSpending } from '../clear/spending';
import { readNotes } from '../merchants/directory';
import { changeCurrentCard } from '../replace/succession';
import { lockHolders } from '../store';
import { draftDispute } from './open';
import { selectPurchaseByClearing } from './purchases';
import { holdSurplus } from './refunds';
import { findDispute, refundedKobo, saveDispute } from './store';
import type { DisputeRow } from './tables';
import { standingAlert } from './wording';

const keyOf = ({ clearingId, status }: DisputeNotice): string => `${clearingId}/${status}`;

/** A decision that outran its capture is left for the statement, which books captures first. */
async function hasPurchase(
  { db, clock }: MoneyDeps,
  { event, source }: Incoming<DisputeNotice>,
): Promise<boolean> {
  const { type, cardId, clearingId, status, amountKobo } = event;
  if ((await selectPurchaseByClearing(db, cardId, clearingId)).length > 0) return true;
  if (status === 'open') return false;
  const summary = `The issuer says that a dispute of ${formatNaira(amountKobo)} over capture ${clearingId} is ${status}, and we have no such purchase.`;
  const subject = flagSubjectOf({ type, key: keyOf(event) });
  const flag = { kind: 'statement_difference', subject, summary, partner: 'issuer' } as const;
  await raiseFlag(db, clock.now(), flag, { reread: source !== 'notice' });
  return false;
}

/** Returns what was won, less whatever of it the merchant has refunded. */
async function payOut(
  { tx, now }: Booking,
  dispute: DisputeRow,
  { event, source, postingId }: Admitted<DisputeNotice>,
): Promise<void> {
  const { merchant } = dispute;
  const amountKobo = Math.min(event.amountKobo, dispute.amountKobo - refundedKobo(dispute));
  dispute.returnedKobo = amountKobo;
  // The operator tells of a decision. Only the issuer can say that it paid more than was owed.
  if (source !== 'operator') await holdSurplus(tx, now, dispute, event.amountKobo - amountKobo);
  if (amountKobo === 0) return;

  await changeCurrentCard(tx, dispute.cardId, async (card) => {
    const { name: merchantName } = describeMerchant(merchant, card.merchantNotes);
    await addToSpending(tx, now, card.id, merchant, { spentKobo: 0, refundedKobo: amountKobo });
    await book(
      tx,
      now,
      card,
      { kind: 'refund', amountKobo, merchant },
      {
        id: postingId,
        moves: [{ from: 'issuer', to: { card: card.id }, amountKobo }],
        transaction: {
          type: 'card_refund',
          direction: 'in',
          status: 'successful',
          amountKobo,
          counterparty: { name: merchant },
          detail: { ...cardDetail(card), merchantName, disputeId: dispute.id },
        },
      },
    );
    await sweepIfTerminated(tx, now, card);
  });
}

async function bookStanding(booking: Booking, admitted: Admitted<DisputeNotice>): Promise<Outcome> {
  const { tx, now } = booking;
  const { cardId, clearingId, status, note } = admitted.event;
  const reason = DISPUTE_REASONS.find((known) => known === admitted.event.reason);
  const purchase = only(await selectPurchaseByClearing(tx, cardId, clearingId));
  const about = { userId: purchase.userId, transactionId: purchase.id };
  const dispute =
    (await findDispute(tx, about)) ?? (await draftDispute(tx, now, purchase, { reason }));

  if (status === 'open' && (dispute.submittedAt || dispute.decidedAt)) return {};
  if (dispute.status === 'won') {
    // An appeal can be won, and the two decisions can reach us in either order.
    if (admitted.source !== 'notice') return {};
    const summary = `The issuer says that the dispute over capture ${clearingId} is lost, and we have it as won.`;
    const subject = dispute.id;
    return { contradiction: { ...about, kind: 'statement_difference', subject, summary } };
  }

  dispute.submittedAt ??= now;
  if (status === 'open') {
    Object.assign(dispute, { status: 'submitted', dueAt: after(now, DAY_MS) });
  } else {
    Object.assign(dispute, { status, issuerNote: note || null, decidedAt: now, dueAt: null });
  }
  if (status === 'won') await payOut(booking, dispute, admitted);
  await saveDispute(tx, dispute);
  const waiting = { kinds: ['dispute_waiting' as const], subjects: [dispute.id] };
  await clearFlags(tx, now, waiting, `The issuer has it as ${status}.`);
  // Money that returns has the alert of its own transaction.
  if (dispute.returnedKobo === 0) {
    await recordAlerts(tx, now, [standingAlert(dispute, await readNotes(tx, dispute.userId))]);
  }
  return { booked: true };
}

export const disputeNotices: MoneyEvent<DisputeNotice> = {
  type: 'card_dispute',
  from: ['issuer'],
  schema: DisputeNotice,
  keyOf,
  subjectOf: ({ cardId }) => cardId,
  lock: lockHolders,
  prepare: hasPurchase,
  identify: ({ event: { status, amountKobo } }) =>
    ({ open: undefined, won: { amountKobo }, lost: {} })[status],
  book: oneByOne(bookStanding),
};
