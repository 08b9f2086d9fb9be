import { cardTitle } from '@money-transfer/core/cards/rules';
import type { Subscription } from '@money-transfer/core/cards/subscriptions/api';
import { formatOriginal } from '@money-transfer/core/cards/subscriptions/prices';
import { after, HOUR_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { recordAlerts, type NewAlert } from '../../../outbox/record';
import { transactUnlessLocked } from '../../../platform/db/contention';
import type { Tx } from '../../../platform/db/database';
import type { Deps } from '../../../platform/platform';
import { changeCard, type Card } from '../store';
import { cardAlert, quoted, withTopUp } from '../wording';
import { listSubscriptions } from './subscriptions';

const CHECKED_AT_ONCE = 1000;

function shortAlert(card: Card, subscription: Subscription): NewAlert {
  const { merchant, allowed, expectedKobo, nextDueAt, shortByKobo } = subscription;
  const { original } = allowed ?? subscription;
  const expected = formatNairaShort(expectedKobo);
  const price = original
    ? `${formatOriginal(original)} (allow ${expected}, as the rate moves)`
    : expected;
  const body = `${quoted(merchant, card)} will charge ${price} around ${formatDay(nextDueAt)}. Add ${formatNairaShort(shortByKobo)} to ${cardTitle(card)} so that it goes through.`;
  return withTopUp(cardAlert(card, 'Your card will be short', body), card, shortByKobo);
}

/** Warns once for each charge. A card that has enough is looked at again until the day comes. */
async function checkCard(tx: Tx, now: Date, card: Card): Promise<void> {
  const due = await tx
    .updateTable('cardBillings')
    .set({ checkAt: null })
    .where('cardId', '=', card.id)
    .where('checkAt', '<=', now)
    .returning('id')
    .execute();
  const coming = (await listSubscriptions(tx, now, card)).filter(
    ({ id, nextDueAt }) => due.some((row) => row.id === id) && new Date(nextDueAt) > now,
  );

  const coveredIds = coming.filter(({ shortByKobo }) => shortByKobo === 0).map(({ id }) => id);
  if (coveredIds.length > 0) {
    await tx
      .updateTable('cardBillings')
      .set({ checkAt: after(now, HOUR_MS) })
      .where('id', 'in', coveredIds)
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
