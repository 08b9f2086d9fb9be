import { EventEmitter, once } from 'node:events';
import { reportOn } from '@money-transfer/bridge/orders/outcomes';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import {
  DELIVERED,
  isFailureCode,
  type Order,
  type OrderNotice,
  type Report,
} from '@money-transfer/core/partners/orders';
import type { Notices } from '../notices/notices';
import type { Statements } from '../statements';
import type { Store } from '../store/store';
import type { Timers } from '@money-transfer/bridge/timers';

export interface Outcome {
  code: string;
  delivery?: Report['delivery'];
  /** A change that follows by itself and is told in a notice. With no outcome, it fulfils. */
  later?: { afterMs: number; outcome?: Outcome };
}

export type OrderOf<Type extends Order['type']> = Extract<Order, { type: Type }>;

/** Carries an order out. It runs when the switches let the order succeed. */
export type Fulfiller<Type extends Order['type']> = (order: OrderOf<Type>) => Outcome;

export interface TakenOrder {
  partner: OrderPartner;
  order: Order;
  outcome: Outcome;
}

export interface OrderBook {
  /** Without a fulfiller, an order is simply delivered. */
  fulfilWith<Type extends Order['type']>(type: Type, fulfiller: Fulfiller<Type>): void;
  fulfil(order: Order): Outcome;
  get(id: string): TakenOrder | undefined;
  waitFor(id: string, timeoutMs: number): Promise<TakenOrder | undefined>;
  undecided(): TakenOrder[];
  /** Saves an order with its latest outcome, and gives the notice that would tell of it. */
  record(taken: TakenOrder): OrderNotice;
}

export const reportOf = ({ order, outcome }: TakenOrder): Report =>
  reportOn(order, { ...outcome, partnerRef: `SBX-${order.id}` });

interface Parts {
  store: Store;
  statements: Statements;
  notices: Notices;
  timers: Timers;
}

export function openOrderBook({ store, statements, notices, timers }: Parts): OrderBook {
  const orders = store.map<TakenOrder>('orders');
  const undecided = new Map<string, TakenOrder>();
  const fulfillers = new Map<Order['type'], (order: Order) => Outcome>();
  const arrivals = new EventEmitter();

  const fulfil = (order: Order): Outcome =>
    fulfillers.get(order.type)?.(order) ?? { code: DELIVERED };

  function follow(taken: TakenOrder): void {
    const { partner, order, outcome } = taken;
    if (outcome.code === DELIVERED || isFailureCode(outcome.code)) undecided.delete(order.id);
    else undecided.set(order.id, taken);

    const { later } = outcome;
    if (!later) return;
    timers.after(later.afterMs, () => {
      const isOvertaken = orders.get(order.id) !== taken;
      if (isOvertaken) return;
      notices.post(partner, record({ ...taken, outcome: later.outcome ?? fulfil(order) }));
    });
  }

  function record(taken: TakenOrder): OrderNotice {
    const notice: OrderNotice = { type: 'order', report: reportOf(taken) };
    orders.set(taken.order.id, taken);
    statements.record(taken.partner, notice);
    follow(taken);
    arrivals.emit(taken.order.id);
    return notice;
  }

  for (const taken of orders.values()) follow(taken);

  return {
    fulfil,
    record,
    get: (id) => orders.get(id),
    undecided: () => [...undecided.values()],
    fulfilWith(type, fulfiller) {
      fulfillers.set(type, fulfiller as (order: Order) => Outcome);
    },
    async waitFor(id, timeoutMs) {
      if (!orders.has(id)) {
        await once(arrivals, id, { signal: AbortSignal.timeout(timeoutMs) }).catch(() => undefined);
      }
      return orders.get(id);
    },
  };
}
