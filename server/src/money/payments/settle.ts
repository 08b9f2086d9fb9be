// What a report on an order does: its payment's status, any refund and the alert, in one commit.
import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { OrderNotice, type Report } from '@money-transfer/core/partners/orders';
import { RowLocked } from '../../platform/db/contention';
import { statement } from '../../platform/db/statement';
import { closesAccount, finishClosing } from '../closing';
import type { Admitted, Booking, Incoming, MoneyDeps, MoneyEvent, Outcome } from '../deps';
import { clearFlags } from '../flags/raise';
import type { FlagKind } from '../flags/tables';
import { lockWallet, walletLock } from '../ledger/lock';
import { sealVoucher } from '../ledger/present';
import type { TransactionRow } from '../ledger/tables';
import { stored } from '../payment-kind';
import type { StatusChange } from '../wording/status-alerts';
import { kindOf, latestCharge, partnerOf } from './charges';
import { isDefinite, nextStep, type Step } from './outcome';
import { refund } from './refund';
import { saveChanges, saveIfStillPending } from './save-changes';
import { explainUnknownOrder } from './unknown-orders';

const selectPayments = statement<TransactionRow & { isFlagged: boolean }>(`
  SELECT *, (
    SELECT true FROM flags WHERE subject = transactions.id::text AND resolved_at IS NULL LIMIT 1
  ) IS TRUE AS is_flagged
  FROM transactions WHERE id = ANY ($1::uuid[])`);

/** Undefined while what it delivered is still missing. */
function asDelivered(
  deps: MoneyDeps,
  payment: TransactionRow,
  report: Report,
): TransactionRow | undefined {
  const kind = stored(kindOf(deps, payment));
  const delivery = kind.readDelivery ? kind.readDelivery(payment, report) : {};
  return (
    delivery && {
      ...payment,
      status: 'successful',
      detail: { ...payment.detail, ...delivery.detail },
      sealedVoucher: delivery.voucher ? sealVoucher(deps.keys, payment.id, delivery.voucher) : null,
    }
  );
}

const asReported = (payment: TransactionRow, { partnerRef }: Report): TransactionRow => ({
  ...payment,
  partnerRef: partnerRef ?? payment.partnerRef,
});

/** The usual end of a payment moves no money, and so needs no more than the statement that saves it. */
async function deliverAtOnce(
  deps: MoneyDeps,
  incoming: Incoming<OrderNotice>,
): Promise<Outcome | undefined> {
  if (!incoming.about) return undefined;
  const {
    about: { payment, balanceKobo },
    event: { report },
  } = incoming;
  if (kindOf(deps, payment)?.afterDelivery || closesAccount(payment)) return undefined;
  if (nextStep(payment, incoming).action !== 'deliver') return undefined;
  const transaction = asDelivered(deps, asReported(payment, report), report);
  const isSaved = transaction && (await saveIfStillPending(deps, { transaction, balanceKobo }));
  return isSaved ? { booked: true } : undefined;
}

async function deliver(
  { deps, tx, now }: Booking,
  payment: TransactionRow,
  report: Report,
  balanceKobo: number,
): Promise<StatusChange | undefined> {
  const kind = stored(kindOf(deps, payment));
  const transaction = asDelivered(deps, payment, report);
  if (!transaction) return undefined;
  if (!kind.afterDelivery) return { transaction, balanceKobo };
  await kind.afterDelivery(tx, now, transaction, report);
  // It may have moved money, and the alert tells the balance after everything.
  return { transaction, balanceKobo: netBalanceKobo(await lockWallet(tx, payment.userId)) };
}

/** The flags that this report shows to be over. */
function outdatedFlags(
  { source, event: { report } }: Admitted<OrderNotice>,
  step: Step,
): FlagKind[] {
  // The user has sent it again, and so has paid.
  const kinds: FlagKind[] = ['forgotten_payment'];
  if (source !== 'statement') return kinds;
  if (step.action === 'flag' && step.flag.kind === 'statement_difference') return kinds;
  return [
    ...kinds,
    'statement_difference',
    ...(report.code === 'reversed' ? ['success_after_refund' as const] : []),
  ];
}

async function settle(booking: Booking, events: Admitted<OrderNotice>[]): Promise<Outcome[]> {
  const { deps, tx, now } = booking;
  const rows = await selectPayments(
    tx,
    events.map(({ event }) => event.report.id),
  );
  const payments = new Map(rows.map((row) => [row.id, row]));
  const changes: StatusChange[] = [];
  const balancesKobo = new Map<string, number>();

  async function apply(admitted: Admitted<OrderNotice>): Promise<Outcome> {
    const {
      partner,
      wallet,
      reason,
      event: { report },
    } = admitted;
    const found = payments.get(report.id);
    // A payment that committed after the wallets were locked is not locked.
    if (found && !wallet) throw new RowLocked();
    if (!found || !wallet || partnerOf(deps, found) !== partner)
      return explainUnknownOrder(booking, admitted);

    const charge = await latestCharge(tx, found);
    const payment = asReported(charge, report);
    const step = nextStep(payment, admitted);
    if (found.isFlagged || charge !== found) {
      const outdated = { kinds: outdatedFlags(admitted, step), subjects: [payment.id] };
      await clearFlags(tx, now, outdated, `The ${partner} has since reported on it.`);
    }
    if (step.action === 'none') return {};
    if (step.action === 'flag') return { contradiction: step.flag };

    const balanceKobo = balancesKobo.get(wallet.userId) ?? netBalanceKobo(wallet);
    const change = await (step.action === 'refund'
      ? refund(booking, payment, step.code, reason)
      : deliver(booking, payment, report, balanceKobo));
    if (!change) return {};
    changes.push(change);
    balancesKobo.set(wallet.userId, change.balanceKobo);
    return { booked: true };
  }

  const outcomes: Outcome[] = [];
  for (const admitted of events) outcomes.push(await apply(admitted));
  await saveChanges(booking, changes);
  for (const { transaction } of changes) {
    if (closesAccount(transaction)) await finishClosing(booking, transaction);
  }
  return outcomes;
}

export const orderReports: MoneyEvent<OrderNotice> = {
  type: 'order',
  from: ORDER_PARTNERS,
  schema: OrderNotice,
  keyOf: ({ report }) => report.id,
  subjectOf: ({ report }) => report.id,
  lock: walletLock('SELECT user_id FROM transactions WHERE id = key::uuid'),
  // "Still processing" may be stale by any other road.
  prepare: (_deps, { source, event }) => isDefinite(event.report) || source === 'statement',
  bookAtOnce: deliverAtOnce,
  book: settle,
};
