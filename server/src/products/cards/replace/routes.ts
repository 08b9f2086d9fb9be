import { requireTransactionPin } from '../../../identity/auth/transaction-pin';
import type { MoneyDeps } from '../../../money/deps';
import { presentTransaction } from '../../../money/ledger/present';
import { orderQueue } from '../../../money/payments/dispatch';
import { transact } from '../../../platform/db/contention';
import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import { serve } from '../../../platform/http/serve';
import { LANE } from '../manage/kinds';
import { findOwnCard } from '../store';
import { listHandovers } from './handovers';
import { orderReplacement, termsOf } from './order';

export function replacementRoutes(api: Api, deps: MoneyDeps): void {
  const { db, clock } = deps;

  serve(api, 'GET /cards/:id/replacement', async ({ session, params }) =>
    termsOf(db, clock.now(), deps.business, await findOwnCard(db, session.userId, params.id)),
  );

  serve(api, 'POST /cards/:id/replace', async ({ session, params, body }) => {
    const { id } = await findOwnCard(db, session.userId, params.id);
    await requireTransactionPin(deps, session, body.pin);
    const payment = await transact(db, (tx) =>
      orderReplacement(tx, clock.now(), deps.business, id, body),
    );
    deps.wakeUps.emit(orderQueue.name, LANE);
    return presentTransaction(payment);
  });

  serve(api, 'GET /cards/:id/handovers', async ({ session, params }) => {
    const { id } = await findOwnCard(db, session.userId, params.id);
    return wholeList(await listHandovers(db, id));
  });
}
