import type { Page } from '@money-transfer/core/common/api';
import type { Swap } from '@money-transfer/core/swaps/api';
import { walletLock } from '../../money/ledger/lock';
import type { Db } from '../../platform/db/database';
import { readPage } from '../../platform/http/paging';
import { notFound } from '../../platform/http/refusal';
import type { Deps, Platform } from '../../platform/platform';
import type { SwapRow } from './tables';

const PAGE_SIZE = 10;

type Match = Partial<Pick<SwapRow, 'id' | 'userId' | 'reference' | 'senderPhone' | 'network'>>;

export const presentSwap = ({ mode }: Deps<'mode'>, row: SwapRow): Swap => ({
  ...row,
  sample: mode === 'demo',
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

export const lockSwappers = walletLock('SELECT user_id FROM swaps WHERE id = key::uuid');

export async function readSwap(db: Db, userId: string, id: string): Promise<SwapRow> {
  const swap = await findSwap(db, { id, userId });
  if (!swap) throw notFound('swap');
  return swap;
}

export function listSwaps(deps: Platform, userId: string, cursor?: string): Promise<Page<Swap>> {
  const query = deps.db.selectFrom('swaps').selectAll().where('userId', '=', userId);
  return readPage(query, { cursor, size: PAGE_SIZE }, (row) => presentSwap(deps, row));
}
