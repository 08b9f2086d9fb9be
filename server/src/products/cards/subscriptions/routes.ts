import type { MoneyDeps } from '../../../money/deps';
import { transact } from '../../../platform/db/contention';
import type { Db } from '../../../platform/db/database';
import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import { notFound, refused } from '../../../platform/http/refusal';
import { serve } from '../../../platform/http/serve';
import { requireInUse } from '../guards';
import { presentCard } from '../manage/lists';
import { loosenerFor } from '../manage/loosening';
import { changeCurrentCard } from '../replace/succession';
import { changeCard, findOwnCard } from '../store';
import { forgetDecline } from '../usage';
import { changePlan, loosens, markPurchase } from './changes';
import { isGuarded } from './price-guard';
import { listAllSubscriptions, listSubscriptions } from './subscriptions';
import type { Billing } from './tables';
import { hasEnded, newTrial } from './trials';

async function findOwnPlan(
  db: Db,
  userId: string,
  id: string,
): Promise<Billing & { cardId: string }> {
  const plan = await db
    .selectFrom('cardBillings')
    .innerJoin('cards', 'cards.id', 'cardBillings.cardId')
    .selectAll('cardBillings')
    .where('cardBillings.id', '=', id)
    .where('cards.userId', '=', userId)
    .where('cadence', 'is not', null)
    .executeTakeFirst();
  if (!plan) throw notFound('subscription');
  return plan;
}

export function subscriptionRoutes(api: Api, deps: MoneyDeps): void {
  const { db, clock } = deps;

  serve(api, 'GET /subscriptions', ({ session }) =>
    listAllSubscriptions(db, clock.now(), session.userId),
  );

  serve(api, 'GET /cards/:id/subscriptions', async ({ session, params }) => {
    const card = await findOwnCard(db, session.userId, params.id);
    return wholeList(await listSubscriptions(db, clock.now(), card));
  });

  serve(api, 'POST /subscriptions', async ({ session, body }) => {
    const { userId } = session;
    const purchase = await db
      .selectFrom('transactions')
      .selectAll()
      .where('id', '=', body.transactionId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!purchase) throw notFound('transaction');
    const { cardId } = purchase.detail;
    if (purchase.type !== 'card_spend' || !cardId) {
      throw refused(
        'not_a_card_purchase',
        'Only a card purchase can be a subscription. Choose one from a card.',
      );
    }
    const loosen = await loosenerFor(deps, session, body.pin);
    await transact(db, (tx) =>
      changeCurrentCard(tx, cardId, (card) => {
        requireInUse(card, 'have a subscription');
        if (isGuarded(card, purchase.counterparty.name)) loosen();
        return markPurchase(tx, clock.now(), card, purchase, body.cadence);
      }),
    );
    return listAllSubscriptions(db, clock.now(), userId);
  });

  serve(api, 'PATCH /subscriptions/:id', async ({ session, params, body }) => {
    const { userId } = session;
    const { cardId } = await findOwnPlan(db, userId, params.id);
    const loosen = await loosenerFor(deps, session, body.pin);
    await transact(db, (tx) =>
      changeCard(tx, cardId, async (card) => {
        const plan = await findOwnPlan(tx, userId, params.id);
        if (loosens(plan, body)) loosen();
        await changePlan(tx, card, plan, body);
      }),
    );
    return listAllSubscriptions(db, clock.now(), userId);
  });

  serve(api, 'PUT /cards/:id/trial', async ({ session, params, body: { days, pin } }) => {
    const found = await findOwnCard(db, session.userId, params.id);
    const loosen = await loosenerFor(deps, session, pin);
    await transact(db, (tx) =>
      changeCard(tx, found.id, (card) => {
        requireInUse(card, 'be changed');
        const { trial } = card.controls;
        if (trial && (days === null || hasEnded(trial, clock.now()))) loosen();
        const { merchant = null, wasCharged = false } = trial ?? {};
        card.controls.trial =
          days === null ? null : { ...newTrial(clock.now(), days), merchant, wasCharged };
        forgetDecline(card.usage);
      }),
    );
    return presentCard(await findOwnCard(db, session.userId, found.id), clock.now());
  });
}
