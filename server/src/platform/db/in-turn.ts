import { sql } from 'kysely';
import { BUSY, retryWhileBusy } from './contention';
import type { Db, Tx } from './database';

const LOCK_WAIT_MS = 50;

const keysInUse = new WeakMap<Db, Set<string>>();

/**
 * As `transact`, for a commit that one user or device can ask for many times at once. Those with
 * the same key take turns, so however many wait for a locked row, they use one connection.
 */
export function transactInTurn<Result>(
  db: Db,
  key: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const inUse = keysInUse.get(db) ?? new Set();
  keysInUse.set(db, inUse);

  return retryWhileBusy(async () => {
    if (inUse.has(key)) return BUSY;
    inUse.add(key);
    return db
      .transaction()
      .execute(async (tx) => {
        await sql.raw(`SET LOCAL lock_timeout = ${LOCK_WAIT_MS}`).execute(tx);
        return work(tx);
      })
      .finally(() => inUse.delete(key));
  });
}
