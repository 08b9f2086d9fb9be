import type { Dispute } from '@money-transfer/core/cards/disputes/api';
import { HOUR_MS } from '@money-transfer/core/common/time';
import type { MoneyDeps } from '../../../money/deps';
import { transact } from '../../../platform/db/contention';
import type { Api } from '../../../platform/http/api';
import { notFound } from '../../../platform/http/refusal';
import { serve } from '../../../platform/http/serve';
import { rateLimit } from '../../../platform/rate-limits';
import { sendDispute } from './follow';
import { openDispute, reviewPurchase } from './open';
import { findOwnPurchase, historyAt } from './purchases';
import { findDispute, listDisputes, presentDispute } from './store';

const limitDisputes = rateLimit({ name: 'card-dispute', max: 60, windowMs: HOUR_MS });

export function disputeRoutes(api: Api, deps: MoneyDeps): void {
  const { db, clock } = deps;

  async function ownDispute(userId: string, id: string): Promise<Dispute> {
    const dispute = await findDispute(db, { id, userId });
    if (!dispute) throw notFound('dispute');
    return presentDispute(dispute);
  }

  serve(api, 'GET /merchants/history', ({ session, query }) =>
    historyAt(db, session.userId, query.merchant, new Date(query.before)),
  );

  serve(api, 'GET /card-purchases/:id', async ({ session, params }) =>
    reviewPurchase(db, clock.now(), await findOwnPurchase(db, session.userId, params.id)),
  );

  serve(api, 'POST /card-purchases/:id/dispute', async ({ session: { userId }, params, body }) => {
    const purchase = await findOwnPurchase(db, userId, params.id);
    await limitDisputes(deps, userId);
    const dispute = await transact(db, (tx) => openDispute(tx, clock.now(), purchase, body));
    if (dispute.status === 'opened') await sendDispute(deps, dispute);
    return ownDispute(userId, dispute.id);
  });

  serve(api, 'GET /disputes', ({ session: { userId }, query }) =>
    listDisputes(db, { userId }, query.cursor),
  );

  serve(api, 'GET /disputes/:id', ({ session, params }) => ownDispute(session.userId, params.id));
}
