import type { CardActivity, CardList, VirtualCard } from '@money-transfer/core/cards/api';
import { isInUse } from '@money-transfer/core/cards/rules';
import type { Page } from '@money-transfer/core/common/api';
import type { Db } from '../../../platform/db/database';
import { readPage, wholeList } from '../../../platform/http/paging';
import { isOpenOnce } from '../authorise/one-payment';
import { designOf } from './kinds';
import { expiresSoon } from '../replace/expiry';
import { selectCardsOf, type ShownCard } from '../store';
import { spentInMonth, spentOnDay } from '../usage';

const ACTIVITY_PAGE_SIZE = 30;

export function presentCard(card: ShownCard, now: Date): VirtualCard {
  const { usage, availableKobo, heldKobo, pendingFunding, debt, ...shown } = card;
  const openUntil = isOpenOnce(card, now) ? card.openUntil : null;
  return {
    ...shown,
    currency: 'NGN',
    balance: availableKobo,
    held: heldKobo,
    pendingFunding: pendingFunding?.map((funding) => ({
      ...funding,
      createdAt: new Date(funding.createdAt).toISOString(),
    })),
    debt: debt ?? undefined,
    status: openUntil ? 'active' : card.status,
    openUntil: openUntil?.toISOString() ?? null,
    spentTodayKobo: spentOnDay(usage, now),
    spentThisMonthKobo: spentInMonth(usage, now),
    // Paying off another card does not touch this one's row.
    lastDecline: usage.lastDecline?.reason === 'card_owing' && !debt ? null : usage.lastDecline,
    declinesInARow: usage.declinesInARow,
    expiresSoon: isInUse(card) && expiresSoon(card, now),
    createdAt: card.createdAt.toISOString(),
    terminatedAt: card.terminatedAt?.toISOString() ?? null,
  };
}

export async function listCards(db: Db, now: Date, userId: string): Promise<CardList> {
  // Orders first: one that settles between the two reads is then seen twice, and never missed.
  const orders = await db
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .where('type', '=', 'card_create')
    .orderBy('createdAt', 'desc')
    .execute();
  const cards = await selectCardsOf(db, userId);
  return {
    ...wholeList(cards.map((card) => presentCard(card, now))),
    pending: orders
      .filter(({ detail }) => !cards.some(({ id }) => id === detail.cardId))
      .map((order) => ({
        ...designOf(order),
        transactionId: order.id,
        amountKobo: order.amountKobo,
      })),
  };
}

export function listActivity(
  db: Db,
  cardId: string,
  cursor: string | undefined,
): Promise<Page<CardActivity>> {
  const query = db.selectFrom('cardActivity').selectAll().where('cardId', '=', cardId);
  return readPage(query, { cursor, size: ACTIVITY_PAGE_SIZE }, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
