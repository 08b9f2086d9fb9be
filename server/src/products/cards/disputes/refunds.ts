// A purchase's money comes back once, whether a dispute is won before the merchant refunds it or after.
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { DAY_MS } from '@money-transfer/core/common/time';
import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import type { ClearingNotice } from '@money-transfer/core/partners/issuer';
import { raiseFlag } from '../../../money/flags/raise';
import { postForOperator } from '../../../money/ledger/post';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import { recordAlerts } from '../../../outbox/record';
import type { Db, Tx } from '../../../platform/db/database';
import { newId } from '../../../platform/ids';
import { numbersOf } from '../replace/succession';
import type { Card } from '../store';
import {
  chargeOf,
  findOwnPurchase,
  latestOf,
  settingsOf,
  type Charge,
  type Setting,
} from './purchases';
import { refundedKobo, saveDispute } from './store';
import type { DisputeRow } from './tables';
import { refundedAlreadyAlert } from './wording';

/** After this long, a refund that names no purchase is taken to be for a newer one. */
const MATCHED_FOR_MS = 240 * DAY_MS;

type Claim = Pick<DisputeRow, 'reason' | 'amountKobo' | 'refunds'>;

const names = (refund: Charge, { authorisationId }: Charge): boolean =>
  !!authorisationId && authorisationId === refund.authorisationId;

/** A refund may name the wrong purchase or none, so its merchant and amount count too. */
function isRefundOf(refund: Charge, { purchase, others, notes }: Setting, claim: Claim): boolean {
  const fits = ({ amountKobo }: Charge): boolean => amountKobo === refund.amountKobo;
  if (names(refund, purchase)) return true;

  const ageMs = refund.createdAt.getTime() - purchase.createdAt.getTime();
  if (ageMs < 0 || ageMs > MATCHED_FOR_MS) return false;
  if (!isSameMerchant(refund.merchant, purchase.merchant, notes)) return false;
  // A merchant that charged twice may refund either charge.
  if (others.some((other) => names(refund, other)))
    return claim.reason === 'duplicate' && fits(purchase);
  if (fits(purchase)) return true;
  // One that names a purchase which we do not have may have outrun its capture.
  return !(refund.authorisationId && purchase.authorisationId) && !others.some(fits);
}

/** Counts up to `leftKobo` of a refund against the claim, and gives how much it counted. */
function countAgainst(claim: Claim, { clearingId }: Charge, leftKobo: number): number {
  const shareKobo = Math.min(leftKobo, claim.amountKobo - refundedKobo(claim));
  if (shareKobo > 0) claim.refunds[clearingId] = shareKobo;
  return shareKobo;
}

const disputesOn = (db: Db, userId: string, cardIds: string[]): Promise<DisputeRow[]> =>
  db
    .selectFrom('cardDisputes')
    .selectAll()
    .where('userId', '=', userId)
    .where('cardId', 'in', cardIds)
    .orderBy('id')
    .execute();

/** What the merchant has refunded of a purchase that has no dispute yet. */
export async function refundsSoFar(
  db: Db,
  purchase: TransactionRow,
  reason: DisputeRow['reason'],
): Promise<DisputeRow['refunds']> {
  const { userId, amountKobo, detail } = purchase;
  const cardIds = await numbersOf(db, userId, stored(detail.cardId));
  const disputes = await disputesOn(db, userId, cardIds);
  const setting = (await settingsOf(db, userId))(purchase);
  const refunds = (await latestOf(db, userId, 'card_refund'))
    .filter((row) => !row.detail.disputeId && cardIds.includes(stored(row.detail.cardId)))
    .map(chargeOf);

  const claim: Claim = { reason, amountKobo, refunds: {} };
  for (const refund of refunds.reverse()) {
    if (!isRefundOf(refund, setting, claim)) continue;
    const countedKobo = sumKobo(disputes.map((other) => other.refunds[refund.clearingId] ?? 0));
    countAgainst(claim, refund, Math.max(0, refund.amountKobo - countedKobo));
  }
  return claim.refunds;
}

/** The issuer has paid us twice. A person returns it, or assigns it if the match was wrong. */
export async function holdSurplus(
  tx: Tx,
  now: Date,
  { userId, transactionId, clearingId }: DisputeRow,
  amountKobo: number,
): Promise<void> {
  if (amountKobo === 0) return;
  const id = newId();
  await postForOperator(tx, now, id, [{ from: 'issuer', to: 'suspense', amountKobo }]);
  await raiseFlag(tx, now, {
    kind: 'suspense',
    subject: id,
    summary: `A won dispute and the merchant's refunds come to ${formatNaira(amountKobo)} more than capture ${clearingId}. Refund it to the issuer, or assign it if the merchant was refunding something else.`,
    partner: 'issuer',
    userId,
    transactionId,
    amountKobo,
  });
}

const overpaidKobo = (dispute: DisputeRow): number =>
  Math.max(0, dispute.returnedKobo + refundedKobo(dispute) - dispute.amountKobo);

/** Counts a merchant's refund against the card's disputes, and gives the part that is still owed. */
export async function netOfDisputes(
  tx: Tx,
  now: Date,
  card: Card,
  notice: ClearingNotice,
): Promise<number> {
  const disputes = await disputesOn(tx, card.userId, await numbersOf(tx, card.userId, card.id));
  if (disputes.length === 0) return notice.amountKobo;
  const settingOf = await settingsOf(tx, card.userId);
  const refund: Charge = { ...notice, clearingId: notice.id, createdAt: now };
  const candidates: DisputeRow[] = [];
  for (const dispute of disputes) {
    const setting = settingOf(await findOwnPurchase(tx, card.userId, dispute.transactionId));
    if (names(refund, setting.purchase)) candidates.unshift(dispute);
    else if (isRefundOf(refund, setting, dispute)) candidates.push(dispute);
  }

  let [uncountedKobo, owedKobo] = [notice.amountKobo, notice.amountKobo];
  for (const dispute of candidates) {
    const beforeKobo = overpaidKobo(dispute);
    uncountedKobo -= countAgainst(dispute, refund, uncountedKobo);
    const twiceKobo = overpaidKobo(dispute) - beforeKobo;
    owedKobo -= twiceKobo;
    await saveDispute(tx, dispute);
    await holdSurplus(tx, now, dispute, twiceKobo);
    if (twiceKobo > 0)
      await recordAlerts(tx, now, [refundedAlreadyAlert(dispute, card, twiceKobo)]);
  }
  return owedKobo;
}
