import { IdParams, pageOf } from '@money-transfer/core/api/common';
import { Overview } from '@money-transfer/core/api/overview';
import { HistoryQuery, Transaction } from '@money-transfer/core/api/transactions';
import { Wallet, type User } from '@money-transfer/core/api/wallet';
import type { Db } from '../db/database';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { listTransactions, readTransaction } from './history';

const RECENT_COUNT = 5;

const readWallet = (db: Db, userId: string): Promise<Wallet> =>
  db.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirstOrThrow();

async function readUser(db: Db, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...user, createdAt: user.createdAt.toISOString() };
}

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
    async ({ session: { userId } }) => {
      const [user, { items }] = await Promise.all([
        readUser(db, userId),
        listTransactions(db, userId, { limit: RECENT_COUNT }),
      ]);
      // Read last, so the balance is never older than the rows beside it.
      return { user, recent: items, wallet: await readWallet(db, userId) };
    },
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
