// An order's way to the vendor. It knows nothing of HTTP, so any route may take one order or many.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import {
  isFailureCode,
  PROCESSING,
  type Order,
  type Report,
} from '@money-transfer/core/partners/orders';
import pLimit from 'p-limit';
import { duplicateId, noSuchOrder, Refusal } from '../http';
import type { Kit } from '../kit';
import { within } from '../timers';
import type { Context, OrderCalls, OrderContext, Outcome } from '../vendor';
import { TurnedAway } from '../vendor-calls';
import type { Entry, OrderBook } from './book';
import { isFinished, reportOn } from './outcomes';

export interface OrderDesk {
  take(order: Order): Promise<Report>;
  /** Answers from the book, so the wallet's queries never use up the vendor's allowance. */
  report(id: string): Report;
  recheck(id: string): Promise<void>;
}

/** Less than the wallet waits. A later outcome goes as a notice. */
const REPLY_PATIENCE_MS = 15 * SECOND_MS;
const [SHORTEST_WAIT_MS, LONGEST_WAIT_MS] = [SECOND_MS, 10 * MINUTE_MS];
const MAX_FOLLOW_UPS_AT_ONCE = 16;
const FOLLOW_FOR_MS = 31 * DAY_MS;
/** The wallet flags an order after a day, and a person may then refund it. */
const RESEND_FOR_MS = 23 * HOUR_MS;
/** For its first minutes a vendor may deny an order that it has, and refuse the repeat as something else. */
const DENIAL_MS = 5 * MINUTE_MS;

const contextOf = ({ takenAtMs, outcome }: Entry, context: Context): OrderContext => ({
  ...(context as Context<never>),
  takenAt: new Date(takenAtMs),
  partnerRef: outcome.partnerRef ?? undefined,
});

export function openOrderDesk(kit: Kit, book: OrderBook, vendor: OrderCalls): OrderDesk {
  const { clock, timers, callVendor, inBackground } = kit;
  const inTurn = pLimit(MAX_FOLLOW_UPS_AT_ONCE);
  const ageOf = ({ takenAtMs }: Entry): number => clock.now().getTime() - takenAtMs;

  const place = (entry: Entry): Promise<Outcome> =>
    callVendor('placeOrder', (context) =>
      vendor.placeOrder(entry.order, contextOf(entry, context)),
    );
  const find = (entry: Entry): ReturnType<OrderCalls['findOrder']> =>
    callVendor('findOrder', (context) => vendor.findOrder(entry.order, contextOf(entry, context)));

  async function ask(entry: Entry): Promise<void> {
    const { id } = entry.order;
    const found = await find(entry);
    if (found.code !== 'not_found') return void (await book.record(id, found));

    // A crash may have come between storing the id and calling the vendor. Only the vendor can tell.
    const isUnseen = entry.outcome.code === PROCESSING && !entry.outcome.partnerRef;
    if (!vendor.refusesReusedIds || !isUnseen || ageOf(entry) > RESEND_FOR_MS) return;
    const outcome = await place(entry);
    if (!isFailureCode(outcome.code) || ageOf(entry) > DENIAL_MS) await book.record(id, outcome);
  }

  function unfinished(id: string): Entry | undefined {
    const entry = book.get(id);
    return entry && !isFinished(entry.order, entry.outcome) && ageOf(entry) < FOLLOW_FOR_MS
      ? entry
      : undefined;
  }

  async function followUp(id: string): Promise<void> {
    const entry = unfinished(id);
    if (entry) await ask(entry).finally(() => follow(id));
  }

  function follow(id: string, delayMs?: number): void {
    const entry = unfinished(id);
    if (!entry) return;
    const waitMs = Math.min(Math.max(ageOf(entry) / 4, SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
    timers.after(delayMs ?? waitMs, () =>
      inBackground('following an order', () => inTurn(followUp, id)),
    );
  }

  async function send(entry: Entry, isAwaited: () => boolean): Promise<Report | undefined> {
    const { id } = entry.order;
    try {
      return await book.record(id, await place(entry), isAwaited);
    } catch (error) {
      if (error instanceof TurnedAway) await book.release(id);
      if (error instanceof TurnedAway || !(error instanceof Refusal)) throw error;
      return undefined;
    } finally {
      follow(id);
    }
  }

  for (const id of book.unfinishedIds()) follow(id, 0);

  return {
    async take(order) {
      const entry = await book.claim(order);
      if (!entry) throw duplicateId();
      let isAwaited = true;
      const sent = send(entry, () => isAwaited);
      inBackground('placing an order', () => sent);
      const report = await within(REPLY_PATIENCE_MS, sent);
      isAwaited = false;
      return report ?? reportOn(entry.order, entry.outcome);
    },
    report(id) {
      const entry = book.get(id);
      if (!entry) throw noSuchOrder();
      return reportOn(entry.order, entry.outcome);
    },
    async recheck(id) {
      const entry = book.get(id);
      const found = entry && (await find(entry));
      if (found && found.code !== 'not_found') await book.record(id, found);
    },
  };
}
