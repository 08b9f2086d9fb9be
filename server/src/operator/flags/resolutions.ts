// What the operator can do with each kind of flagged item. Each gives its resolution in words.
import { formatNaira } from '@money-transfer/core/money/naira';
import { DELIVERED, type Report } from '@money-transfer/core/partners/orders';
import type { MoneyDeps } from '../../money/deps';
import type { FlagKind, FlagRow } from '../../money/flags/tables';
import type { Move } from '../../money/ledger/accounts';
import { creditWallet } from '../../money/ledger/credit';
import { postForOperator } from '../../money/ledger/post';
import type { TransactionRow } from '../../money/ledger/tables';
import { lockWallet } from '../../money/ledger/wallets';
import { findKind, type PaymentKind } from '../../money/payment-kind';
import { settleWithin } from '../../money/payments/settle';
import { alertStatusChanges } from '../../money/wording/status-alerts';
import type { Tx } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { markTerminated } from '../../products/cards/manage/closing';
import { changeCard } from '../../products/cards/store';
import { endWithin } from '../../products/swaps/end';
import { findOpenSwap } from '../../products/swaps/queries';
import { requireUser } from '../users';

export type Ending =
  | { action: 'settle'; delivery?: Report['delivery'] }
  | { action: 'refund' }
  | { action: 'assign'; phone: string; amountKobo?: number }
  | { action: 'dismiss' };

type End = (deps: MoneyDeps, tx: Tx, flag: FlagRow, ending: Ending) => Promise<string>;

const DISMISSED = 'Dismissed. No money moved.';
const REFUND_STANDS = 'This payment was refunded, and that stands. Dismiss the item.';

async function paymentOf(
  deps: MoneyDeps,
  tx: Tx,
  { transactionId }: FlagRow,
): Promise<{ payment: TransactionRow; kind: PaymentKind }> {
  const payment = await tx
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', transactionId)
    .executeTakeFirst();
  const kind = payment && findKind(deps, payment.type);
  if (!payment || !kind) throw new Error('This item is about no payment of ours. Dismiss it.');
  return { payment, kind };
}

/** The operator's word goes through the same state machine as a partner's. */
const decidePayment: End = async (deps, tx, flag, ending) => {
  if (ending.action === 'dismiss') return DISMISSED;
  if (ending.action === 'assign') {
    throw new Error('Only money in suspense and unmatched airtime can be assigned.');
  }
  const { payment, kind } = await paymentOf(deps, tx, flag);
  const outcome =
    ending.action === 'settle'
      ? { code: DELIVERED, delivery: ending.delivery }
      : { code: 'cancelled' };
  const report = { ...outcome, id: payment.id, amountKobo: payment.amountKobo };
  await settleWithin(deps, tx, [{ partner: kind.partner, report }]);

  const { status } = (await paymentOf(deps, tx, flag)).payment;
  if (status === 'pending') throw new Error('Give what this payment delivered, with --delivery.');
  if (status === 'reversed' && ending.action === 'settle') throw new Error(REFUND_STANDS);
  return `Payment ${payment.id} is ${status}.`;
};

const endOverdue: End = async (deps, tx, flag, ending) => {
  // The partner may have decided since the operator read the flag, and its word stands.
  if (flag.userId) await lockWallet(tx, flag.userId);
  const { id, status } = (await paymentOf(deps, tx, flag)).payment;
  if (status !== 'pending') return `Payment ${id} was ${status} already. No money moved.`;
  // A payment is flagged as overdue only once, so a dismissal would strand its money.
  if (ending.action === 'dismiss') {
    throw new Error('This payment is still pending. Settle or refund it.');
  }
  return decidePayment(deps, tx, flag, ending);
};

/** The partner charged us for what we refunded. The user keeps both, and the loss is ours. */
const writeOff: End = async (deps, tx, flag, { action }) => {
  if (action !== 'dismiss') throw new Error(REFUND_STANDS);
  const { payment, kind } = await paymentOf(deps, tx, flag);
  const { amountKobo } = payment;
  await postForOperator(tx, deps.clock.now(), newId(), [
    { from: 'fees', to: kind.partner, amountKobo },
  ]);
  return `${formatNaira(amountKobo)} is written off.`;
};

async function assign(tx: Tx, now: Date, phone: string, source: Omit<Move, 'to'>): Promise<string> {
  const user = await requireUser(tx, phone);
  const credited = await creditWallet(tx, now, {
    userId: user.id,
    sources: [source],
    transaction: { type: 'credit', counterparty: { name: 'Money Transfer support' } },
  });
  await alertStatusChanges(tx, now, [credited]);
  return `${formatNaira(source.amountKobo)} went to ${user.phone}.`;
}

const endSuspense: End = async ({ clock }, tx, flag, ending) => {
  const amountKobo = flag.amountKobo ?? 0;
  if (ending.action === 'refund') {
    await postForOperator(tx, clock.now(), newId(), [{ from: 'suspense', to: 'bank', amountKobo }]);
    return `${formatNaira(amountKobo)} is booked as returned through the bank.`;
  }
  if (ending.action !== 'assign')
    throw new Error('Money in suspense must be assigned or refunded.');
  if ((ending.amountKobo ?? amountKobo) !== amountKobo) {
    throw new Error(`All ${formatNaira(amountKobo)} must go together. Leave --amount out.`);
  }
  return assign(tx, clock.now(), ending.phone, { from: 'suspense', amountKobo });
};

/** No quote fixed a rate for this airtime, so the operator names what it pays. */
const endUnmatchedAirtime: End = async ({ clock }, tx, flag, ending) => {
  if (ending.action === 'dismiss') return DISMISSED;
  if (ending.action !== 'assign')
    throw new Error('Assign this airtime to a wallet, or dismiss it.');
  const { phone, amountKobo } = ending;
  const airtimeKobo = flag.amountKobo ?? 0;
  if (!amountKobo || amountKobo > airtimeKobo) {
    throw new Error(`Give the payout with --amount, at most ${formatNaira(airtimeKobo)}.`);
  }
  return assign(tx, clock.now(), phone, { from: 'biller', amountKobo });
};

/** Only airtime that the biller confirmed is paid. Any that it confirms later is flagged. */
const endOverdueSwap: End = async ({ clock }, tx, { subject: id }, { action }) => {
  if (!(await findOpenSwap(tx, { id }))) return 'The swap had ended already. No money moved.';
  if (action !== 'settle') throw new Error('This swap is still open. Settle it to end it.');
  await endWithin(tx, clock.now(), id, { reason: 'Our airtime partner did not confirm it all.' });
  return `Swap ${id} is ended, and paid for the airtime that the biller had confirmed.`;
};

/** Settling is the operator's word that the issuer has closed the card. */
const endOverdueClosure: End = async ({ clock }, tx, { subject: id }, { action }) => {
  await changeCard(tx, id, (card) => {
    if (card.closing && action !== 'settle')
      throw new Error('This card is still open. Settle it once the issuer has closed it.');
    return markTerminated(tx, clock.now(), card);
  });
  return `Card ${id} is terminated.`;
};

export const ENDINGS: Record<FlagKind, End> = {
  pending_too_long: endOverdue,
  success_after_refund: writeOff,
  suspense: endSuspense,
  unmatched_swap: endUnmatchedAirtime,
  swap_overdue: endOverdueSwap,
  closure_overdue: endOverdueClosure,
  amount_mismatch: decidePayment,
  statement_difference: decidePayment,
  unknown_order: decidePayment,
  unknown_card: decidePayment,
  float_exhausted: decidePayment,
  card_shortfall: decidePayment,
};
