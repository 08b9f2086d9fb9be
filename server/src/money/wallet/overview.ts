import type { Overview } from '@money-transfer/core/money/api/overview';
import type { User, Wallet } from '@money-transfer/core/money/api/wallet';
import type { Db } from '../../platform/db/database';
import { listTransactions } from './history';

const RECENT_COUNT = 5;

export const readWallet = (db: Db, userId: string): Promise<Wallet> =>
  db.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirstOrThrow();

async function readUser(db: Db, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...user, createdAt: user.createdAt.toISOString() };
}

export async function readOverview(db: Db, userId: string): Promise<Overview> {
  const [user, { items }] = await Promise.all([
    readUser(db, userId),
    listTransactions(db, userId, { limit: RECENT_COUNT }),
  ]);
  // Read last, so the balance is never older than the rows beside it.
  return { user, recent: items, wallet: await readWallet(db, userId) };
}
