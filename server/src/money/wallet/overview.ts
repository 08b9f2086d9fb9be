import type { Overview } from '@money-transfer/core/money/api/overview';
import type { SpendingLimits } from '@money-transfer/core/money/api/spending-limits';
import type { User } from '@money-transfer/core/money/api/wallet';
import type { Db } from '../../platform/db/database';
import type { Deps } from '../../platform/platform';
import { limitsOf } from '../ledger/spending-limits';
import type { WalletRow } from '../ledger/tables';
import { listTransactions } from './history';

const RECENT_COUNT = 5;

export const readWallet = (db: Db, userId: string): Promise<WalletRow> =>
  db.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirstOrThrow();

async function readUser(db: Db, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...user, createdAt: user.createdAt.toISOString() };
}

type LimitDeps = Deps<'db' | 'clock' | 'business'>;

const limitsNow = ({ clock, business }: LimitDeps, wallet: WalletRow): SpendingLimits =>
  limitsOf(wallet, business.limits.dailyMaxKobo, clock.now());

export const readLimits = async (deps: LimitDeps, userId: string): Promise<SpendingLimits> =>
  limitsNow(deps, await readWallet(deps.db, userId));

export async function readOverview(deps: LimitDeps, userId: string): Promise<Overview> {
  const { db } = deps;
  const [user, { items }] = await Promise.all([
    readUser(db, userId),
    listTransactions(db, userId, { limit: RECENT_COUNT }),
  ]);
  // Read last, so the balance is never older than the rows beside it.
  const wallet = await readWallet(db, userId);
  return { user, recent: items, wallet, limits: limitsNow(deps, wallet) };
}
