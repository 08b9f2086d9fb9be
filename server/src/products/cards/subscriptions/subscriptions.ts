import { describeMerchant, includesMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { isInUse, type Cadence } from '@money-transfer/core/cards/rules';
import type {
  Price,
  Subscription,
  SubscriptionList,
} from '@money-transfer/core/cards/subscriptions/api';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import type { Db } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { wholeList } from '../../../platform/http/paging';
import { MAX_PLANS, selectCardsOf, type Card } from '../store';
import { roseFrom, type Plan } from './recurring';

/** A subscription that is this long overdue has been cancelled. */
const LAPSE_MS = 7 * DAY_MS;
/** How much the naira may lose before a foreign price is next charged. */
const RATE_MARGIN_PERCENT = 5;
const CHARGES_A_YEAR: Record<Cadence, number> = { weekly: 52, monthly: 12, yearly: 1 };

const selectPlans = statement<Plan>(`
  (SELECT * FROM card_billings WHERE card_id = $1 AND next_due_at > $2 AND NOT is_unmarked
    ORDER BY next_due_at LIMIT ${MAX_PLANS})
  UNION (SELECT * FROM card_billings WHERE card_id = $1 AND price_guard)
  ORDER BY next_due_at, merchant, id`);

/** The card's latest charge in each foreign currency, which is the freshest rate that we know. */
const selectRates = statement<Price>(`
  SELECT DISTINCT ON (original ->> 'currency') amount_kobo, original FROM card_billings
  WHERE card_id = $1 AND original IS NOT NULL ORDER BY original ->> 'currency', charged_at DESC`);

function expectedKoboOf({ amountKobo, original }: Price, rates: Price[]): number {
  if (!original) return amountKobo;
  const latest = rates.find((rate) => rate.original?.currency === original.currency);
  const todayKobo = latest?.original
    ? (original.amountMinor * latest.amountKobo) / latest.original.amountMinor
    : 0;
  const withMarginKobo = (Math.max(amountKobo, todayKobo) * (100 + RATE_MARGIN_PERCENT)) / 100;
  return Math.ceil(withMarginKobo / 100) * 100;
}

/** Soonest first. */
export async function listSubscriptions(db: Db, now: Date, card: Card): Promise<Subscription[]> {
  if (!isInUse(card)) return [];
  const { controls, merchantNotes } = card;
  const lapsedBy = after(now, -LAPSE_MS);
  const plans = await selectPlans(db, card.id, lapsedBy);
  const rates = plans.some(({ original }) => original) ? await selectRates(db, card.id) : [];

  let leftKobo = card.availableKobo;
  return plans.map((plan) => {
    const { name: merchantName, category } = describeMerchant(plan, merchantNotes);
    const blocked = includesMerchant(controls.blockedMerchants, plan.merchant, merchantNotes);
    const lapsed = plan.nextDueAt <= lapsedBy;
    const expectedKobo = expectedKoboOf(plan.allowed ?? plan, rates);
    const willCharge = !blocked && (!lapsed || !!plan.allowed);
    if (willCharge) leftKobo -= expectedKobo;
    const before = roseFrom(plan);
    return {
      ...plan,
      cardId: card.id,
      merchantName,
      category,
      roseFromKobo: before?.amountKobo ?? null,
      roseFromOriginal: before?.original ?? null,
      nextDueAt: plan.nextDueAt.toISOString(),
      lapsed,
      expectedKobo,
      blocked,
      shortByKobo: willCharge ? Math.max(0, -leftKobo) : 0,
    };
  });
}

export async function listAllSubscriptions(
  db: Db,
  now: Date,
  userId: string,
): Promise<SubscriptionList> {
  const all: Subscription[] = [];
  for (const card of await selectCardsOf(db, userId)) {
    all.push(...(await listSubscriptions(db, now, card)));
  }
  const paying = all.filter(({ blocked, lapsed }) => !blocked && !lapsed);
  const yearKobo = sumKobo(
    paying.map(({ amountKobo, cadence }) => amountKobo * CHARGES_A_YEAR[cadence]),
  );
  return {
    ...wholeList(all.toSorted((one, other) => one.nextDueAt.localeCompare(other.nextDueAt))),
    monthlyKobo: Math.round(yearKobo / 12),
  };
}
