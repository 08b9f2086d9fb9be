import { Done, IdParams, pageOf } from '@money-transfer/core/common/api';
import { Overview } from '@money-transfer/core/money/api/overview';
import { HistoryQuery, Transaction } from '@money-transfer/core/money/api/transactions';
import { Wallet } from '@money-transfer/core/money/api/wallet';
import { ClosingCheck, ClosingRequest } from '@money-transfer/core/people/api/account';
import { requireTransactionPin } from '../../identity/auth/transaction-pin';
import { transact } from '../../platform/db/contention';
import type { Api } from '../../platform/http/api';
import type { MoneyDeps } from '../deps';
import { closeAccount, listBlockers } from './closing';
import { listTransactions, readTransaction } from './history';
import { readOverview, readWallet } from './overview';

export function walletRoutes(api: Api, deps: MoneyDeps): void {
  const { db } = deps;

  api.get(
    '/wallet',
    { schema: { summary: 'The balance and account number', response: { 200: Wallet } } },
    ({ session }) => readWallet(db, session.userId),
  );

  api.get(
    '/overview',
    {
      schema: {
        summary: 'The user, wallet and last five transactions',
        response: { 200: Overview },
      },
    },
    ({ session }) => readOverview(db, session.userId),
  );

  api.get(
    '/transactions',
    {
      schema: {
        summary: 'History, newest first',
        querystring: HistoryQuery,
        response: { 200: pageOf(Transaction) },
      },
    },
    ({ session, query }) => listTransactions(db, session.userId, query),
  );

  api.get(
    '/transactions/:id',
    {
      schema: {
        summary: 'One transaction, with its token or gift code',
        params: IdParams,
        response: { 200: Transaction },
      },
    },
    ({ session, params }) => readTransaction(deps, session.userId, params.id),
  );

  api.get(
    '/account/closing',
    { schema: { summary: 'What stands in the way of closing', response: { 200: ClosingCheck } } },
    async ({ session }) => ({
      blockers: await transact(db, (tx) => listBlockers(deps, tx, session)),
    }),
  );

  api.post(
    '/account/close',
    {
      schema: {
        summary: 'Close the account for good',
        body: ClosingRequest,
        response: { 200: Done },
      },
    },
    async ({ session, body }) => {
      await requireTransactionPin(deps, session, body.pin);
      await closeAccount(deps, session);
      return {};
    },
  );
}
