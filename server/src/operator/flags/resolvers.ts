// What the operator can do with each kind of flagged item. Their word enters as a partner's would.
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ClosureNotice, DisputeNotice } from '@money-transfer/core/partners/issuer';
import { DELIVERED, type OrderNotice } from '@money-transfer/core/partners/orders';
import type { SwapRejectionNotice } from '@money-transfer/core/partners/swaps';
import type { Booking } from '../../money/deps';
import { receiveFromOperator } from '../../money/events/receive';
import type { FlagKind } from '../../money/flags/tables';
import type { Move } from '../../money/ledger/accounts';
import { creditWallet } from '../../money/ledger/credit';
import { postForOperator } from '../../money/ledger/post';
import { stored } from '../../money/payment-kind';
import { latestCharge, partnerOf } from '../../money/payments/charges';
import { needsDelivery } from '../../money/payments/recover';
import { alertStatusChanges } from '../../money/wording/status-alerts';
import { newId } from '../../platform/ids';
import { findDispute } from '../../products/cards/disputes/store';
import { lockCard } from '../../products/cards/store';
import { findOpenSwap } from '../../products/swaps/queries';
import { requireUser } from '../users';
import { DISMISSED, flaggedTransaction, type Resolver } from './decision';
import { recover, resolveForgotten, resolveWrongRefund } from './recoveries';

const resolvePayment: Resolver = async (booking, flag, decision) => {
  if (decision.action === 'dismiss') return DISMISSED;
  if (decision.action === 'recover') return recover(booking, flag, decision);
  if (decision.action === 'assign') {
    throw new Error('Only money in suspense and unmatched airtime can be assigned.');
  }
  const flagged = await flaggedTransaction(booking.tx, flag);
  const partner = flagged && partnerOf(booking.deps, flagged);
  if (!partner) throw new Error('This item is about no payment of ours. Dismiss it.');

  const { id, status, amountKobo } = await latestCharge(booking.tx, flagged);
  const isSettling = decision.action === 'settle';
  if (isSettling && status === 'reversed')
    throw new Error('This payment was refunded. Recover the refund, or dismiss the item.');
  const outcome = isSettling
    ? { code: DELIVERED, delivery: decision.delivery }
    : { code: status === 'pending' ? 'cancelled' : 'reversed' };
  const event: OrderNotice = { type: 'order', report: { ...outcome, id, amountKobo } };
  const { booked } = await receiveFromOperator(booking, { partner, event });
  if (status === 'pending' && !booked) throw needsDelivery();
  return `Payment ${id} is ${isSettling ? 'successful' : 'reversed'}.`;
};

const resolveOverduePayment: Resolver = async (booking, flag, decision) => {
  // The partner may have decided since the operator read the flag, and its word stands.
  const { id, status } = stored(await flaggedTransaction(booking.tx, flag));
  if (status !== 'pending') return `Payment ${id} was ${status} already. No money moved.`;
  if (decision.action === 'dismiss')
    throw new Error('This payment is still pending. Settle or refund it.');
  return resolvePayment(booking, flag, decision);
};

async function assign(
  { deps, tx, now }: Booking,
  phone: string,
  source: Omit<Move, 'to'>,
): Promise<string> {
  const user = await requireUser(tx, phone);
  const credited = await creditWallet(tx, now, {
    userId: user.id,
    sources: [source],
    transaction: { type: 'credit', counterparty: { name: `${deps.business.name} support` } },
  });
  await alertStatusChanges(tx, now, [credited]);
  return `${formatNaira(source.amountKobo)} went to ${user.phone}.`;
}

const resolveSuspense: Resolver = async (booking, flag, decision) => {
  const amountKobo = flag.amountKobo ?? 0;
  if (decision.action === 'refund') {
    const to = flag.partner === 'issuer' ? 'issuer' : 'bank';
    await postForOperator(booking.tx, booking.now, newId(), [{ from: 'suspense', to, amountKobo }]);
    return `${formatNaira(amountKobo)} is booked as returned through the ${to}.`;
  }
  if (decision.action !== 'assign')
    throw new Error('Money in suspense must be assigned or refunded.');
  if ((decision.amountKobo ?? amountKobo) !== amountKobo) {
    throw new Error(`All ${formatNaira(amountKobo)} must go together. Leave --amount out.`);
  }
  return assign(booking, decision.phone, { from: 'suspense', amountKobo });
};

/** No quote fixed a rate for this airtime, so the operator names what it pays. */
const resolveUnmatchedAirtime: Resolver = async (booking, flag, decision) => {
  if (decision.action === 'dismiss') return DISMISSED;
  if (decision.action !== 'assign')
    throw new Error('Assign this airtime to a wallet, or dismiss it.');
  const { phone, amountKobo } = decision;
  const airtimeKobo = flag.amountKobo ?? 0;
  if (!amountKobo || amountKobo > airtimeKobo) {
    throw new Error(`Give the payout with --amount, at most ${formatNaira(airtimeKobo)}.`);
  }
  return assign(booking, phone, { from: 'biller', amountKobo });
};

/** Only airtime that the biller confirmed is paid. Any that it confirms later is flagged. */
const resolveOverdueSwap: Resolver = async (booking, { subject: id }, { action }) => {
  if (!(await findOpenSwap(booking.tx, { id })))
    return 'The swap had ended already. No money moved.';
  if (action !== 'settle') throw new Error('This swap is still open. Settle it to end it.');
  const event: SwapRejectionNotice = {
    type: 'swap_rejection',
    swapId: id,
    reason: 'Our airtime partner did not confirm it all.',
  };
  await receiveFromOperator(booking, { partner: 'biller', event });
  return `Swap ${id} is ended, and paid for the airtime that the biller had confirmed.`;
};

/** Settling is the operator's word that the issuer has closed the card. */
const resolveOverdueClosure: Resolver = async (booking, { subject: cardId }, { action }) => {
  if ((await lockCard(booking.tx, cardId))?.closing) {
    if (action !== 'settle')
      throw new Error('This card is still open. Settle it once the issuer has closed it.');
    const event: ClosureNotice = { type: 'card_closure', cardId };
    await receiveFromOperator(booking, { partner: 'issuer', event });
  }
  return `Card ${cardId} is terminated.`;
};

/** The operator passes on the issuer's decision: a refund if it is won, and settled if it is lost. */
const resolveDispute: Resolver = async (booking, { subject: id }, { action }) => {
  const dispute = stored(await findDispute(booking.tx, { id }));
  const { cardId, clearingId, amountKobo, decidedAt } = dispute;
  if (decidedAt) return `The dispute was ${dispute.status} already. No money moved.`;
  if (action !== 'refund' && action !== 'settle') {
    throw new Error('Once the issuer has decided, refund a won dispute or settle a lost one.');
  }
  const status = action === 'refund' ? 'won' : 'lost';
  const event: DisputeNotice = { type: 'card_dispute', clearingId, cardId, status, amountKobo };
  await receiveFromOperator(booking, { partner: 'issuer', event });
  return `Dispute ${id} is ${status}.`;
};

const OWN_RESOLVERS: Partial<Record<FlagKind, Resolver>> = {
  pending_too_long: resolveOverduePayment,
  success_after_refund: resolveWrongRefund,
  forgotten_payment: resolveForgotten,
  suspense: resolveSuspense,
  unmatched_swap: resolveUnmatchedAirtime,
  swap_overdue: resolveOverdueSwap,
  closure_overdue: resolveOverdueClosure,
  dispute_waiting: resolveDispute,
};

/** Any other flag is dismissed, or decides the transaction that it names. */
export const resolverOf = (kind: FlagKind): Resolver => OWN_RESOLVERS[kind] ?? resolvePayment;
