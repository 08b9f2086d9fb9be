import type { Subscription } from '@money-transfer/core/cards/api';
import {
  cardTitle,
  includesMerchant,
  isInUse,
  merchantKey,
  SHORT_WARNING_DAYS,
} from '@money-transfer/core/cards/rules';
import { after, DAY_MS, HOUR_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ClearingNotice } from '@money-transfer/core/partners/issuer';
import type { NotNull } from 'kysely';
import { recordAlerts, type NewAlert } from '../../../outbox/record';
import { transactUnlessLocked } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import type { Deps } from '../../../platform/platform';
import { changeCard, type Card } from '../store';
import { cardAlert, quoted, withTopUp } from '../wording';
import { billingAfter } from './recurring';

const WARNING_MS = SHORT_WARNING_DAYS * DAY_MS;
/** A subscription that is this long overdue has been cancelled. */
const LAPSE_MS = 7 * DAY_MS;
const MAX_LISTED = 100;
const CHECKED_AT_ONCE = 1000;

export async function noteCharge(
  tx: Tx,
  now: Date,
  card: Card,
  notice: ClearingNotice,
): Promise<void> {
  const { merchant, amountKobo, occurredAt, recurring: declared = false } = notice;
  const key = { cardId: card.id, merchantKey: merchantKey(merchant) };
  const last = await tx
    .selectFrom('cardBillings')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirst();
  // A charge dated ahead would hide every later one from this merchant.
  const chargedAt = new Date(Math.min(Date.parse(occurredAt), now.getTime()));
  const billing = billingAfter(last, { merchant, amountKobo, chargedAt, declared });
  if (!billing) return;

  const row = { ...billing, checkAt: billing.nextDueAt && after(billing.nextDueAt, -WARNING_MS) };
  await tx
    .insertInto('cardBillings')
    .values({ ...key, ...row })
    .onConflict((conflict) => conflict.columns(['cardId', 'merchantKey']).doUpdateSet(row))
    .execute();
  if (billing.roseFromKobo === null) return;
  const body = `${quoted(merchant)} charged ${formatNairaShort(amountKobo)} on ${cardTitle(card)}, up from ${formatNairaShort(billing.roseFromKobo)}.`;
  await recordAlerts(tx, now, [cardAlert(card, 'A subscription costs more', body)]);
}

/** Soonest first. */
export async function listSubscriptions(db: Db, now: Date, card: Card): Promise<Subscription[]> {
  if (!isInUse(card)) return [];
  const rows = await db
    .selectFrom('cardBillings')
    .select(['merchant', 'cadence', 'amountKobo', 'roseFromKobo', 'nextDueAt'])
    .where('cardId', '=', card.id)
    .where('nextDueAt', '>', after(now, -LAPSE_MS))
    .orderBy('nextDueAt')
    .orderBy('merchantKey')
    .limit(MAX_LISTED)
    .$narrowType<{ cadence: NotNull; nextDueAt: NotNull }>()
    .execute();

  let leftKobo = card.availableKobo;
  return rows.map((row) => {
    const blocked = includesMerchant(card.controls.blockedMerchants, row.merchant);
    if (!blocked) leftKobo -= row.amountKobo;
    const shortByKobo = blocked ? 0 : Math.max(0, -leftKobo);
    return { ...row, nextDueAt: row.nextDueAt.toISOString(), blocked, shortByKobo };
  });
}

function shortAlert(
  card: Card,
  { merchant, amountKobo, nextDueAt, shortByKobo }: Subscription,
): NewAlert {
  const body = `${quoted(merchant)} will charge ${formatNairaShort(amountKobo)} around ${formatDay(nextDueAt)}. Add ${formatNairaShort(shortByKobo)} to ${cardTitle(card)} so that it goes through.`;
  return withTopUp(cardAlert(card, 'Your card will be short', body), card, shortByKobo);
}

/** Warns once for each charge. A card that has enough is looked at again until the day comes. */
async function checkCard(tx: Tx, now: Date, card: Card): Promise<void> {
  const due = await tx
    .updateTable('cardBillings')
    .set({ checkAt: null })
    .where('cardId', '=', card.id)
    .where('checkAt', '<=', now)
    .returning('merchant')
    .execute();
  const merchants = due.map(({ merchant }) => merchant);
  const coming = (await listSubscriptions(tx, now, card)).filter(
    ({ merchant, nextDueAt }) => merchants.includes(merchant) && new Date(nextDueAt) > now,
  );

  const covered = coming.filter(({ shortByKobo }) => shortByKobo === 0);
  if (covered.length > 0) {
    await tx
      .updateTable('cardBillings')
      .set({ checkAt: after(now, HOUR_MS) })
      .where('cardId', '=', card.id)
      .where(
        'merchantKey',
        'in',
        covered.map(({ merchant }) => merchantKey(merchant)),
      )
      .execute();
  }
  const lastShort = coming.filter(({ shortByKobo }) => shortByKobo > 0).at(-1);
  if (lastShort) await recordAlerts(tx, now, [shortAlert(card, lastShort)]);
}

export async function warnOfShortCards({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  const due = await db
    .selectFrom('cardBillings')
    .select('cardId')
    .where('checkAt', '<=', now)
    .orderBy('checkAt')
    .limit(CHECKED_AT_ONCE)
    .execute();
  for (const cardId of new Set(due.map((row) => row.cardId))) {
    await transactUnlessLocked(db, (tx) =>
      changeCard(tx, cardId, (card) => checkCard(tx, now, card)),
    );
  }
}
