// Keeps a card's plans, and the latest purchases that may become plans.
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { cardTitle, SHORT_WARNING_DAYS } from '@money-transfer/core/cards/rules';
import { formatPrice, priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import type { ClearingNotice } from '@money-transfer/core/partners/issuer';
import { recordAlerts } from '../../../outbox/record';
import type { Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { MAX_PLANS, type Card } from '../store';
import { cardAlert, quoted, withSubscription } from '../wording';
import { billingsAfter, roseFrom } from './recurring';
import type { Billing } from './tables';

const KEPT_PURCHASES = 200;

/** Newest first. A guarded plan is kept in view however many others come after it. */
const selectBillings = statement<Billing>(`
  (SELECT * FROM card_billings WHERE card_id = $1 AND next_due_at IS NOT NULL
    ORDER BY next_due_at DESC LIMIT ${MAX_PLANS})
  UNION (SELECT * FROM card_billings WHERE card_id = $1 AND price_guard)
  UNION (SELECT * FROM card_billings WHERE card_id = $1 ORDER BY charged_at DESC LIMIT ${KEPT_PURCHASES})
  ORDER BY charged_at DESC, id DESC`);

const forgetOldPurchases = statement(`
  DELETE FROM card_billings WHERE id = ANY (ARRAY (
    SELECT id FROM card_billings WHERE card_id = $1 AND cadence IS NULL
    ORDER BY charged_at DESC OFFSET ${KEPT_PURCHASES} LIMIT 10
  ))`);

export const billingsAt = async (tx: Tx, card: Card, merchant: string): Promise<Billing[]> =>
  (await selectBillings(tx, card.id)).filter((billing) =>
    isSameMerchant(billing.merchant, merchant, card.merchantNotes),
  );

export async function saveBilling(tx: Tx, cardId: string, billing: Billing): Promise<void> {
  const checkAt = billing.nextDueAt && after(billing.nextDueAt, -SHORT_WARNING_DAYS * DAY_MS);
  const row = { ...billing, cardId, checkAt };
  await tx
    .insertInto('cardBillings')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function noteCharge(
  tx: Tx,
  now: Date,
  card: Card,
  notice: ClearingNotice,
): Promise<void> {
  const { merchant, category = null, occurredAt, recurring: declared = false } = notice;
  if (card.controls.trial) card.controls.trial.wasCharged = true;
  // A charge dated ahead would hide every later one from this merchant.
  const chargedAt = new Date(Math.min(Date.parse(occurredAt), now.getTime()));
  const known = await billingsAt(tx, card, merchant);
  const changed = billingsAfter(known, {
    ...priceOf(notice),
    merchant,
    category,
    chargedAt,
    declared,
  });
  for (const billing of changed) await saveBilling(tx, card.id, billing);
  await forgetOldPurchases(tx, card.id);

  const [own] = changed;
  const before = own && !own.isUnmarked && roseFrom(own);
  if (!before) return;
  const body = `${quoted(merchant, card)} charged ${formatPrice(own)} on ${cardTitle(card)}, up from ${formatPrice(before)}.`;
  await recordAlerts(tx, now, [
    withSubscription(cardAlert(card, 'A subscription costs more', body), own.id),
  ]);
}
