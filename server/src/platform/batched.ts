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

interface Line<Item, Result> {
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
  const lines = new WeakMap<Db, Line<Item, Outcome>>();

  function takeBatch(line: Line<Item, Outcome>): Waiter<Item, Outcome>[] {
    const batch = new Map<unknown, Waiter<Item, Outcome>>();
    line.waiting = line.waiting.filter((waiter) => {
      if (batch.size === MAX_BATCH_SIZE) return true;
      const key = keyOf?.(waiter.item) ?? waiter;
      if (batch.has(key)) return true;
      batch.set(key, waiter);
      return false;
    });
    return [...batch.values()];
  }

  async function serve(deps: Needs, line: Line<Item, Outcome>): Promise<void> {
    while (line.waiting.length > 0) {
      const batch = takeBatch(line);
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
    line.running = false;
  }

  const join = (deps: Needs, item: Item): Promise<Outcome> =>
    new Promise((resolve, reject) => {
      const line = lines.get(deps.db) ?? { waiting: [], running: false };
      lines.set(deps.db, line);
      line.waiting.push({ item, resolve, reject });
      if (line.running) return;
      line.running = true;
      setImmediate(() => void serve(deps, line));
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
