import { requireTransactionPin } from '../../identity/auth/transaction-pin';
import { transact } from '../../platform/db/contention';
import type { Api } from '../../platform/http/api';
import { serve } from '../../platform/http/serve';
import { checkClosing, closeAccount } from '../closing';
import type { MoneyDeps } from '../deps';
import { passOnIdentity } from './account-numbers';
import { listTransactions, readTransaction } from './history';
import { readOverview, readWallet } from './overview';

export function walletRoutes(api: Api, deps: MoneyDeps): void {
  const { db } = deps;

  serve(api, 'GET /wallet', ({ session }) => readWallet(db, session.userId));

  serve(api, 'POST /wallet/identity', async ({ session, body }) => {
    await passOnIdentity(deps, session.userId, body);
    return readWallet(db, session.userId);
  });

  serve(api, 'GET /overview', ({ session }) => readOverview(deps, session.userId));

  serve(api, 'GET /transactions', ({ session, query }) =>
    listTransactions(db, session.userId, query),
  );

  serve(api, 'GET /transactions/:id', ({ session, params }) =>
    readTransaction(deps, session.userId, params.id),
  );

  serve(api, 'GET /account/closing', ({ session }) =>
    transact(db, (tx) => checkClosing(deps, tx, session.userId)),
  );

  serve(api, 'POST /account/close', async ({ session, body }) => {
    await requireTransactionPin(deps, session, body.pin);
    await closeAccount(deps, session.userId);
    return {};
  });
}
