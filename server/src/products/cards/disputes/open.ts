import type { NewDispute, PurchaseReview } from '@money-transfer/core/cards/disputes/api';
import { DISPUTE_DAYS } from '@money-transfer/core/cards/disputes/rules';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { lockWallet } from '../../../money/ledger/lock';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import type { Db, Tx } from '../../../platform/db/database';
import { refused } from '../../../platform/http/refusal';
import { newId } from '../../../platform/ids';
import { chargeOf } from './purchases';
import { refundsSoFar } from './refunds';
import { findDispute, presentDispute, refundedKobo, saveDispute } from './store';
import type { DisputeRow } from './tables';

export async function draftDispute(
  db: Db,
  now: Date,
  purchase: TransactionRow,
  { reason, note = '' }: Partial<NewDispute>,
): Promise<DisputeRow> {
  const { clearingId, merchant, amountKobo } = chargeOf(purchase);
  return {
    id: newId(),
    userId: purchase.userId,
    cardId: stored(purchase.detail.cardId),
    transactionId: purchase.id,
    clearingId,
    merchant,
    amountKobo,
    reason: reason ?? null,
    note,
    status: 'opened',
    issuerNote: null,
    refunds: await refundsSoFar(db, purchase, reason ?? null),
    returnedKobo: 0,
    createdAt: now,
    submittedAt: null,
    decidedAt: null,
    dueAt: now,
  };
}

function obstacleTo(draft: DisputeRow, purchase: TransactionRow): string | null {
  if (refundedKobo(draft) === draft.amountKobo) return 'The merchant has refunded this purchase.';
  return draft.createdAt > after(purchase.createdAt, DISPUTE_DAYS * DAY_MS)
    ? `A purchase can be disputed for ${DISPUTE_DAYS} days, and this one is older. Support may still be able to help.`
    : null;
}

export async function reviewPurchase(
  db: Db,
  now: Date,
  purchase: TransactionRow,
): Promise<PurchaseReview> {
  const dispute = await findDispute(db, { transactionId: purchase.id });
  return {
    dispute: dispute ? presentDispute(dispute) : null,
    obstacle: dispute ? null : obstacleTo(await draftDispute(db, now, purchase, {}), purchase),
  };
}

export async function openDispute(
  tx: Tx,
  now: Date,
  purchase: TransactionRow,
  request: NewDispute,
): Promise<DisputeRow> {
  await lockWallet(tx, purchase.userId);
  const original = await findDispute(tx, { transactionId: purchase.id });
  if (original) return original;
  const dispute = await draftDispute(tx, now, purchase, request);
  const obstacle = obstacleTo(dispute, purchase);
  if (obstacle) throw refused('cannot_dispute', obstacle);
  await saveDispute(tx, dispute);
  return dispute;
}
