// What a holder does to a subscription. Each runs on a locked card.
import type { Cadence } from '@money-transfer/core/cards/rules';
import type { SubscriptionChange } from '@money-transfer/core/cards/subscriptions/api';
import { isSamePrice, priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import type { TransactionRow } from '../../../money/ledger/tables';
import type { Tx } from '../../../platform/db/database';
import { refused } from '../../../platform/http/refusal';
import type { Card, LockedCard } from '../store';
import { forgetDecline } from '../usage';
import { billingsAt, saveBilling } from './billings';
import { nextDue } from './calendar';
import { firstBilling, isPlan, repeating } from './recurring';
import type { Billing } from './tables';

const MAX_GUARDS = 50;

export async function markPurchase(
  tx: Tx,
  now: Date,
  card: Card,
  purchase: TransactionRow,
  cadence: Cadence,
): Promise<void> {
  const { counterparty, detail, amountKobo, createdAt: chargedAt } = purchase;
  const { name: merchant } = counterparty;
  const price = priceOf({ amountKobo, original: detail.original });
  const known = await billingsAt(tx, card, merchant);
  const billing =
    known.find(
      (one) => isPlan(one) && (isSamePrice(price, one) || isSamePrice(price, one.previous)),
    ) ??
    known.find((one) => isSamePrice(price, one)) ??
    firstBilling({ ...price, merchant, category: null, chargedAt, declared: false });

  const plan = repeating({ ...billing, isSettled: true, isUnmarked: false }, cadence);
  // The holder says that it goes on, even if it has missed some charges.
  while (plan.nextDueAt <= now) plan.nextDueAt = nextDue(plan.nextDueAt, cadence, plan.billingDay);
  await saveBilling(tx, card.id, plan);
}

export const loosens = (
  billing: Billing,
  { priceGuard, allowKobo, unmark }: SubscriptionChange,
): boolean =>
  allowKobo !== undefined || (billing.priceGuard && (priceGuard === false || unmark === true));

export async function changePlan(
  tx: Tx,
  card: LockedCard,
  billing: Billing,
  change: SubscriptionChange,
): Promise<void> {
  const { unmark: isUnmarked = billing.isUnmarked, allowKobo } = change;
  const priceGuard = !isUnmarked && (change.priceGuard ?? billing.priceGuard);
  if (
    priceGuard &&
    !billing.priceGuard &&
    card.plans.filter((plan) => plan.priceGuard).length >= MAX_GUARDS
  ) {
    throw refused('too_many_guards', `A card can guard ${MAX_GUARDS} prices. Turn one off first.`);
  }

  let { asked, allowed } = billing;
  if (allowKobo !== undefined && allowKobo !== allowed?.amountKobo) {
    if (allowKobo !== asked?.amountKobo) {
      const message = 'That is not the price that they last asked for. Look at it again.';
      throw refused('price_changed', message, { field: 'allowKobo' });
    }
    [asked, allowed] = [null, asked];
  }
  await tx
    .updateTable('cardBillings')
    .set({ isUnmarked, priceGuard, allowed, asked: priceGuard ? asked : null })
    .where('id', '=', billing.id)
    .execute();
  forgetDecline(card.usage);
}
