import { IdParams, pageOf } from '@money-transfer/core/common/api';
import { Overview } from '@money-transfer/core/money/api/overview';
import { HistoryQuery, Transaction } from '@money-transfer/core/money/api/transactions';
import { Wallet } from '@money-transfer/core/money/api/wallet';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../app/services';
import { listTransactions, readTransaction } from './history';
import { readOverview, readWallet } from './overview';

export function walletRoutes(api: Api, services: Services): void {
  const { db } = services;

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
    ({ session, params }) => readTransaction(services, session.userId, params.id),
  );
}
