import type { Page } from '@money-transfer/core/api/common';
import type { Swap } from '@money-transfer/core/api/swaps';
import type { Db, Tx } from '../db/database';
import { olderThan, pageFrom } from '../http/paging';
import { notFound } from '../http/refusal';
import { lockWallet } from '../ledger/wallets';
import type { SwapRow } from './tables';

const PAGE_SIZE = 10;

type Match = Partial<Pick<SwapRow, 'id' | 'userId' | 'reference' | 'senderPhone' | 'network'>>;

export const presentSwap = (row: SwapRow): Swap => ({
  ...row,
  expiresAt: row.expiresAt.toISOString(),
  createdAt: row.createdAt.toISOString(),
});

export const findSwap = (db: Db, match: Match): Promise<SwapRow | undefined> =>
  db
    .selectFrom('swaps')
    .selectAll()
    .where(({ and }) => and(match))
    .executeTakeFirst();

export const findOpenSwap = (db: Db, match: Match): Promise<SwapRow | undefined> =>
  db
    .selectFrom('swaps')
    .selectAll()
    .where(({ and }) => and(match))
    .where('dueAt', 'is not', null)
    .executeTakeFirst();

/** An open swap as it stands once its wallet is locked, which is what guards its money. */
export async function lockOpenSwap(tx: Tx, match: Match): Promise<SwapRow | undefined> {
  const seen = await findOpenSwap(tx, match);
  if (!seen) return undefined;
  await lockWallet(tx, seen.userId);
  return findOpenSwap(tx, { ...match, userId: seen.userId });
}

export async function readSwap(db: Db, userId: string, id: string): Promise<SwapRow> {
  const swap = await findSwap(db, { id, userId });
  if (!swap) throw notFound('swap');
  return swap;
}

export async function listSwaps(db: Db, userId: string, cursor?: string): Promise<Page<Swap>> {
  let query = db.selectFrom('swaps').selectAll().where('userId', '=', userId);
  if (cursor) query = query.where(olderThan(cursor));
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageFrom(rows, PAGE_SIZE, presentSwap);
}
