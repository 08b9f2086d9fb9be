import { formatNaira } from '@money-transfer/core/money/naira';
import type { PartnerName } from '@money-transfer/core/partners/common';
import type { Report } from '@money-transfer/core/partners/orders';
import { batched } from '../../platform/batched';
import type { Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { MoneyDeps } from '../deps';
import { raiseFlag } from '../flags/raise';
import { sealVoucher } from '../ledger/present';
import type { TransactionRow } from '../ledger/tables';
import { lockWallet } from '../ledger/wallets';
import { findKind } from '../payment-kind';
import { alertStatusChanges, type StatusChange } from '../wording/status-alerts';
import { isDefinite, nextStep } from './outcome';
import { refund } from './refund';

export interface Reported {
  partner: PartnerName;
  report: Report;
}

const lockPayers = statement<{ userId: string; balanceKobo: number }>(`
  SELECT user_id, balance_kobo FROM wallets
  WHERE user_id = ANY (ARRAY (SELECT user_id FROM transactions WHERE id = ANY ($1::uuid[])))
  ORDER BY user_id FOR NO KEY UPDATE`);

const selectPayments = statement<TransactionRow>(
  'SELECT * FROM transactions WHERE id = ANY ($1::uuid[])',
);

const writeOutcomes = statement(`
  WITH done AS (
    DELETE FROM orders WHERE transaction_id = ANY ($1::uuid[]) RETURNING transaction_id, sent_at
  )
  UPDATE transactions SET status = new.status, detail = new.detail, partner_ref = "partnerRef",
    sealed_voucher = "sealedVoucher", updated_at = $3,
    sent_at = coalesce(done.sent_at, transactions.sent_at)
  FROM json_to_recordset($2) AS new (
    id uuid, status text, detail jsonb, "partnerRef" text, "sealedVoucher" text
  ) LEFT JOIN done ON transaction_id = new.id
  WHERE transactions.id = new.id AND transactions.id = ANY ($1::uuid[])`);

async function apply(
  deps: MoneyDeps,
  tx: Tx,
  { partner, report }: Reported,
  current: StatusChange | undefined,
): Promise<StatusChange | undefined> {
  const now = deps.clock.now();
  const kind = current && findKind(deps, current.transaction.type);
  if (!current || kind?.partner !== partner) {
    const summary = `The ${partner} reported "${report.code}" for ${formatNaira(report.amountKobo)} on order ${report.id}, which we never gave it.`;
    await raiseFlag(tx, now, { kind: 'unknown_order', subject: report.id, summary });
    return undefined;
  }

  const { transaction, balanceKobo } = current;
  const payment = { ...transaction, partnerRef: report.partnerRef ?? transaction.partnerRef };
  const step = nextStep(kind, payment, report);
  switch (step.action) {
    case 'none':
      return undefined;
    case 'flag': {
      const { id, userId } = payment;
      const flag = {
        kind: step.kind,
        summary: step.summary,
        subject: id,
        transactionId: id,
        userId,
      };
      await raiseFlag(tx, now, flag);
      return undefined;
    }
    case 'refund':
      return refund(tx, now, kind, payment, step.code);
    case 'deliver': {
      const { detail, voucher } = step.delivery;
      const delivered: TransactionRow = {
        ...payment,
        status: 'successful',
        detail: { ...payment.detail, ...detail },
        sealedVoucher: voucher ? sealVoucher(deps.keys, payment.id, voucher) : null,
      };
      if (!kind.afterDelivery) return { transaction: delivered, balanceKobo };
      await kind.afterDelivery(tx, now, delivered, report);
      // It may have moved money, and the alert tells the balance after everything.
      const wallet = await lockWallet(tx, payment.userId);
      return { transaction: delivered, balanceKobo: wallet.balanceKobo };
    }
  }
}

/**
 * Applies reports on different payments: each one's status, refund and alert, in the caller's one
 * commit. Says for each whether the payment is now decided.
 */
export async function settleWithin(
  deps: MoneyDeps,
  tx: Tx,
  reports: Reported[],
): Promise<boolean[]> {
  const ids = reports.map(({ report }) => report.id);
  const balances = new Map((await lockPayers(tx, ids)).map((row) => [row.userId, row.balanceKobo]));
  const payments = new Map((await selectPayments(tx, ids)).map((row) => [row.id, row]));

  const changes: StatusChange[] = [];
  for (const reported of reports) {
    const transaction = payments.get(reported.report.id);
    const balanceKobo = transaction && balances.get(transaction.userId);
    // A payment that committed between the two reads is not locked, so it counts as not there yet.
    const current =
      transaction && balanceKobo !== undefined ? { transaction, balanceKobo } : undefined;
    const change = await apply(deps, tx, reported, current);
    if (!change) continue;
    changes.push(change);
    payments.set(change.transaction.id, change.transaction);
    balances.set(change.transaction.userId, change.balanceKobo);
  }

  if (changes.length > 0) {
    const now = deps.clock.now();
    const outcomes = changes.map(
      ({ transaction: { id, status, detail, partnerRef, sealedVoucher } }) => ({
        id,
        status,
        detail,
        partnerRef,
        sealedVoucher,
      }),
    );
    await writeOutcomes(
      tx,
      outcomes.map(({ id }) => id),
      JSON.stringify(outcomes),
      now,
    );
    await alertStatusChanges(tx, now, changes);
  }
  return ids.map((id) => payments.get(id)?.status !== 'pending');
}

const settleTogether = batched(
  (deps: MoneyDeps, reports: Reported[]) =>
    deps.db.transaction().execute((tx) => settleWithin(deps, tx, reports)),
  ({ report }) => report.id,
);

/** Where a reply, a notice and a status query all end. True when the payment is now decided. */
export const settle = async (deps: MoneyDeps, reported: Reported): Promise<boolean> =>
  isDefinite(reported.report) && settleTogether(deps, reported);
