import pg from 'pg';
import type { Services } from '../../app/services';

const MAX_BATCH_SIZE = 256;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Line<Item, Result> {
  waiting: Waiter<Item, Result>[];
  busy: boolean;
}

/** Bad data, a broken constraint or a deadlock: the database surely kept nothing. */
const wasRolledBack = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && /^(22|23|40)/.test(error.code ?? '');

/**
 * Group commit. Calls that arrive while one batch is with the database go together in the next, so
 * load raises the batch size and a quiet server adds no wait. `run` answers in the items' order.
 * Items with the same `keyOf` never share a batch.
 */
export function batched<Item, Result>(
  run: (services: Services, items: Item[]) => Promise<Result[] | void>,
  keyOf?: (item: Item) => string,
): (services: Services, item: Item) => Promise<Result> {
  const lines = new WeakMap<Services, Line<Item, Result>>();

  function takeBatch(line: Line<Item, Result>): Waiter<Item, Result>[] {
    const batch = new Map<unknown, Waiter<Item, Result>>();
    line.waiting = line.waiting.filter((waiter) => {
      if (batch.size === MAX_BATCH_SIZE) return true;
      const key = keyOf?.(waiter.item) ?? waiter;
      if (batch.has(key)) return true;
      batch.set(key, waiter);
      return false;
    });
    return [...batch.values()];
  }

  async function answer(services: Services, batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const items = batch.map(({ item }) => item);
      const results = await run(services, items);
      batch.forEach((waiter, index) => waiter.resolve(results?.[index] as Result));
    } catch (error) {
      if (batch.length > 1 && wasRolledBack(error)) {
        // One bad item must not fail its neighbours.
        for (const waiter of batch) await answer(services, [waiter]);
      } else {
        for (const waiter of batch) waiter.reject(error);
      }
    }
  }

  async function serve(services: Services, line: Line<Item, Result>): Promise<void> {
    while (line.waiting.length > 0) await answer(services, takeBatch(line));
    line.busy = false;
  }

  return (services, item) =>
    new Promise((resolve, reject) => {
      const line = lines.get(services) ?? { waiting: [], busy: false };
      lines.set(services, line);
      line.waiting.push({ item, resolve, reject });
      if (line.busy) return;
      line.busy = true;
      setImmediate(() => void serve(services, line));
    });
}
