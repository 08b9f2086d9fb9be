import { PROCESSING, type Order, type Report } from '@money-transfer/core/partners/orders';
import type { Kit } from '../kit';
import type { Outbox } from '../notices/outbox';
import type { StatementBook } from '../statement';
import type { Outcome } from '../vendor';
import { deniesDelivery, isFinished, merged, reportOn } from './outcomes';

export interface Entry {
  order: Order;
  takenAtMs: number;
  outcome: Outcome;
}

/** Each write is one commit, with the order's line on the statement and its notice. */
export interface OrderBook {
  get(id: string): Entry | undefined;
  unfinishedIds(): string[];
  /** Undefined when the id was used before. */
  claim(order: Order): Promise<Entry | undefined>;
  /** Forgets an order that the vendor never had. */
  release(id: string): Promise<void>;
  /** Undefined for an unknown id. `isAwaited` says that a reply will tell it, so no notice needs to. */
  record(id: string, word: Outcome, isAwaited?: () => boolean): Promise<Report | undefined>;
}

export function openOrderBook(
  { store, clock, log }: Kit,
  statement: StatementBook,
  outbox: Outbox,
): OrderBook {
  const entries = store.table<Entry>('orders');
  const unfinished = store.table<true>('unfinished');

  return {
    get: entries.get,
    unfinishedIds: unfinished.keys,
    claim: (order) =>
      outbox.change((post) => {
        if (entries.get(order.id)) return undefined;
        const entry: Entry = {
          order,
          takenAtMs: clock.now().getTime(),
          outcome: { code: PROCESSING },
        };
        entries.put(order.id, entry);
        unfinished.put(order.id, true);
        post({ type: 'order', report: reportOn(entry.order, entry.outcome) }, 'never');
        return entry;
      }),
    release: (id) =>
      store.change(() => {
        if (entries.get(id)?.outcome.code !== PROCESSING) return;
        entries.remove(id);
        unfinished.remove(id);
        statement.strike(id);
      }),
    record: (id, word, isAwaited) =>
      outbox.change((post) => {
        const known = entries.get(id);
        if (!known) return undefined;
        if (deniesDelivery(known.outcome, word))
          log.warn({ orderId: id, code: word.code }, 'ignored a failure after a delivery');
        const entry = { ...known, outcome: merged(known.order, known.outcome, word) };
        entries.put(id, entry);
        if (isFinished(entry.order, entry.outcome)) unfinished.remove(id);
        else unfinished.put(id, true);
        const report = reportOn(entry.order, entry.outcome);
        post(
          { type: 'order', report },
          report.code === PROCESSING || isAwaited?.() ? 'never' : 'if_new',
        );
        return report;
      }),
  };
}
