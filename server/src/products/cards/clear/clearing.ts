// Captures, voids, expiries and refunds. Each is booked once, and any order gives the same money.
import { formatNaira } from '@money-transfer/core/money/naira';
import { ClearingNotice } from '@money-transfer/core/partners/issuer';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../../../money/deps';
import { flagSubjectOf } from '../../../money/events/once';
import { oneByOne } from '../../../money/events/receive';
import { raiseFlag } from '../../../money/flags/raise';
import { postForOperator } from '../../../money/ledger/post';
import type { NewTransaction } from '../../../money/ledger/posting';
import type { Tx } from '../../../platform/db/database';
import { recountOnePayment } from '../authorise/one-payment';
import { book, cardDetail, reportIfOwing, sweepIfTerminated } from '../book';
import { netOfDisputes } from '../disputes/refunds';
import { meetMerchants, merchantDetail } from '../merchants/directory';
import { tickOff } from '../replace/handovers';
import { changeCurrentCard } from '../replace/succession';
import { lockHolders, type Card } from '../store';
import { noteCharge } from '../subscriptions/billings';
import type { AuthorisationRow } from '../tables';
import { countSpending } from '../usage';
import { release, saveAuthorisations, selectAuthorisations, TOO_LATE } from './holds';
import { addToSpending } from './spending';

type Clearing = ClearingNotice & Pick<Admitted, 'postingId'>;

const inHistory = (
  card: Card,
  notice: ClearingNotice,
  kind: Pick<NewTransaction, 'type' | 'direction'>,
): NewTransaction => ({
  ...kind,
  status: 'successful',
  amountKobo: notice.amountKobo,
  partnerRef: notice.id,
  counterparty: { name: notice.merchant },
  detail: {
    ...cardDetail(card),
    ...merchantDetail(card, notice),
    authorisationId: notice.authorisationId ?? undefined,
  },
});

async function capture(
  tx: Tx,
  now: Date,
  card: Card,
  hold: AuthorisationRow,
  notice: Clearing,
): Promise<void> {
  const { amountKobo, merchant } = notice;
  const isFirstPart = hold.capturedKobo === 0;
  const coveredKobo = Math.min(hold.heldKobo, amountKobo);
  const beyondKobo = amountKobo - coveredKobo;
  hold.heldKobo -= coveredKobo;
  hold.capturedKobo += amountKobo;
  countSpending(card.usage, now, beyondKobo);

  await addToSpending(tx, now, card.id, merchant, { spentKobo: amountKobo, refundedKobo: 0 });
  await book(
    tx,
    now,
    card,
    { kind: 'purchase', amountKobo, merchant },
    {
      id: notice.postingId,
      moves: [
        { from: { cardHold: card.id }, to: 'issuer', amountKobo: coveredKobo },
        { from: { card: card.id }, to: 'issuer', amountKobo: beyondKobo },
      ],
      transaction: inHistory(card, notice, { type: 'card_spend', direction: 'out' }),
    },
  );
  if (notice.final) await release(tx, now, card, hold);
  if (isFirstPart) await noteCharge(tx, now, card, notice);
  await tickOff(tx, now, card, notice);
  if (beyondKobo > 0) await reportIfOwing(tx, now, card, notice.id);
}

/** By card, never by purchase: a refund may name the wrong one, or none. */
async function refund(tx: Tx, now: Date, card: Card, told: Clearing): Promise<void> {
  const notice = { ...told, amountKobo: await netOfDisputes(tx, now, card, told) };
  const { amountKobo, merchant } = notice;
  if (amountKobo === 0) return;
  await addToSpending(tx, now, card.id, merchant, { spentKobo: 0, refundedKobo: amountKobo });
  await book(
    tx,
    now,
    card,
    { kind: 'refund', amountKobo, merchant },
    {
      id: notice.postingId,
      moves: [{ from: 'issuer', to: { card: card.id }, amountKobo }],
      transaction: inHistory(card, notice, { type: 'card_refund', direction: 'in' }),
    },
  );
}

async function clearHold(tx: Tx, now: Date, card: Card, notice: Clearing): Promise<void> {
  const { id: cardId } = card;
  const { merchant, amountKobo } = notice;
  const id = notice.authorisationId ?? `unauthorised/${notice.id}`;
  const [known] = await selectAuthorisations(tx, [id], [cardId]);
  const nothingHeld = { amountKobo: 0, heldKobo: 0, capturedKobo: 0 };
  const hold = known ?? { id, cardId, merchant, reason: TOO_LATE, createdAt: now, ...nothingHeld };

  if (notice.kind === 'capture') await capture(tx, now, card, hold, notice);
  else await release(tx, now, card, hold, amountKobo);
  // An expired hold may yet be captured.
  if (notice.kind !== 'expiry') recountOnePayment(card, hold);
  await saveAuthorisations(tx, [hold]);
}

async function bookUnknownCard({ tx, now }: Booking, notice: Clearing): Promise<Outcome> {
  const { id, type, kind, cardId, amountKobo, postingId } = notice;
  const summary = `The issuer reported ${kind} ${id} of ${formatNaira(amountKobo)} on card ${cardId}, which we do not have.`;
  if (kind !== 'refund') {
    return {
      contradiction: { kind: 'unknown_card', subject: flagSubjectOf({ type, key: id }), summary },
    };
  }
  await postForOperator(tx, now, postingId, [{ from: 'issuer', to: 'suspense', amountKobo }]);
  await raiseFlag(tx, now, { kind: 'suspense', subject: postingId, summary, amountKobo });
  return { booked: true };
}

async function clear(
  booking: Booking,
  { event, wallet, postingId }: Admitted<ClearingNotice>,
): Promise<Outcome> {
  const { tx, now } = booking;
  const notice = { ...event, postingId };
  if (!wallet) return bookUnknownCard(booking, notice);
  await changeCurrentCard(tx, notice.cardId, async (card) => {
    await meetMerchants(tx, now, [card], [{ ...notice, cardId: card.id }]);
    await (notice.kind === 'refund' ? refund : clearHold)(tx, now, card, notice);
    await sweepIfTerminated(tx, now, card);
  });
  return { booked: true };
}

export const clearings: MoneyEvent<ClearingNotice> = {
  type: 'card_clearing',
  from: ['issuer'],
  schema: ClearingNotice,
  keyOf: ({ id }) => id,
  subjectOf: ({ cardId }) => cardId,
  lock: lockHolders,
  // What we only flag is not booked, and so can be once its card turns up.
  identify: ({ wallet, event: { kind, amountKobo } }) =>
    wallet || kind === 'refund' ? { amountKobo } : undefined,
  book: oneByOne(clear),
};
