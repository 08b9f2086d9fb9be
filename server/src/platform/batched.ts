import pg from 'pg';
import { isContention, retryWhileBusy, type Busy } from './db/contention';
import type { Db } from './db/database';
import type { Deps, Platform } from './platform';

const MAX_BATCH_SIZE = 256;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Backlog<Item, Result> {
  waiting: Waiter<Item, Result>[];
  running: boolean;
}

/** Bad data, a broken constraint or a lock: the database surely kept nothing. */
const wasRolledBack = (error: unknown): boolean =>
  isContention(error) || (error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? ''));

/**
 * Group commit. Calls that arrive while one batch is with the database go together in the next, so
 * load raises the batch size and a quiet server adds no wait. `run` answers in the items' order.
 * It must skip a locked row and answer `BUSY` for its item, which then joins a later batch. Items
 * with the same `keyOf` never share a batch.
 */
export function batched<Item, Result, Needs extends Deps<'db'> = Platform>(
  run: (deps: Needs, items: Item[]) => Promise<(Result | Busy)[] | void>,
  keyOf?: (item: Item) => string,
): (deps: Needs, item: Item) => Promise<Result> {
  type Outcome = Result | Busy;
  const backlogs = new WeakMap<Db, Backlog<Item, Outcome>>();

  function takeBatch(backlog: Backlog<Item, Outcome>): Waiter<Item, Outcome>[] {
    const batch = new Map<unknown, Waiter<Item, Outcome>>();
    backlog.waiting = backlog.waiting.filter((waiter) => {
      if (batch.size === MAX_BATCH_SIZE) return true;
      const key = keyOf?.(waiter.item) ?? waiter;
      if (batch.has(key)) return true;
      batch.set(key, waiter);
      return false;
    });
    return [...batch.values()];
  }

  async function serve(deps: Needs, backlog: Backlog<Item, Outcome>): Promise<void> {
    while (backlog.waiting.length > 0) {
      const batch = takeBatch(backlog);
      try {
        const results = await run(
          deps,
          batch.map(({ item }) => item),
        );
        batch.forEach((waiter, index) => waiter.resolve(results?.[index] as Outcome));
      } catch (error) {
        for (const waiter of batch) waiter.reject(error);
      }
    }
    backlog.running = false;
  }

  const join = (deps: Needs, item: Item): Promise<Outcome> =>
    new Promise((resolve, reject) => {
      const backlog = backlogs.get(deps.db) ?? { waiting: [], running: false };
      backlogs.set(deps.db, backlog);
      backlog.waiting.push({ item, resolve, reject });
      if (backlog.running) return;
      backlog.running = true;
      setImmediate(() => void serve(deps, backlog));
    });

  return (deps, item) => {
    let goesAlone = false;
    return retryWhileBusy(async () => {
      if (!goesAlone) {
        try {
          return await join(deps, item);
        } catch (error) {
          if (!wasRolledBack(error)) throw error;
          // Whichever item spoiled the batch must not fail its neighbours, or spoil the next.
          goesAlone = true;
        }
      }
      return (await run(deps, [item]))?.[0] as Outcome;
    });
  };
}
