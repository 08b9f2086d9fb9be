import { SECOND_MS } from '@money-transfer/core/common/time';
import { Report, type OrderNotice } from '@money-transfer/core/partners/orders';
import { batched } from '../../platform/batched';
import { isContention } from '../../platform/db/contention';
import type { Queue } from '../../platform/jobs/queue';
import type { Incoming, MoneyDeps } from '../deps';
import { receive } from '../events/receive';
import { leaseOrders, postponeOrders, type DueOrder, type Postponement } from '../ledger/orders';
import { findKind } from '../payment-kind';
import { cancellationOf } from './cancel';
import { nextCheckAt } from './schedule';

const postpone = batched<Postponement, void>(({ db }, orders) => postponeOrders(db, orders));

interface Exchange {
  incoming?: Incoming<OrderNotice>;
  /** The partner still surely has not had the order. */
  stillUnsent: boolean;
}

async function exchange(deps: MoneyDeps, order: DueOrder): Promise<Exchange> {
  const { id, isFirstSend, payerStatus } = order;
  const kind = findKind(deps, order.type);
  if (!kind) throw new Error(`No payment kind handles ${order.type}.`);
  const { partner } = kind;
  const maySend = payerStatus === 'active';
  if (isFirstSend && !maySend) return { incoming: cancellationOf(deps, order), stillUnsent: true };

  const call = { partner, expect: Report };
  const asked = isFirstSend
    ? undefined
    : await deps.partners.call({ ...call, path: `/orders/${id}` });
  // "Not found" is no proof of failure, so a locked user's order is then neither sent nor refunded.
  const isDue = !asked || (asked.outcome === 'not_found' && maySend);
  // Always under the same id, so a partner that does have it cannot deliver it twice.
  const reply = isDue
    ? await deps.partners.call({ ...call, path: '/orders', body: kind.order(order) })
    : asked;

  const stillUnsent = isFirstSend && reply.outcome === 'unsent';
  if (reply.outcome !== 'answered' || reply.body.id !== id) return { stillUnsent };
  const event: OrderNotice = { type: 'order', report: reply.body };
  return { incoming: { partner, source: isDue ? 'reply' : 'query', event }, stillUnsent };
}

/** False also when the wallet stays locked, which is only a reason to ask again. */
const isSettledBy = (deps: MoneyDeps, incoming: Incoming<OrderNotice>): Promise<boolean> =>
  receive(deps, incoming).then(
    ({ booked = false }) => booked,
    (error: unknown) => (isContention(error) ? false : Promise.reject(error)),
  );

export const orderQueue: Queue<DueOrder, MoneyDeps> = {
  name: 'orders',
  lanes: ({ paymentKinds }) => [...new Set(paymentKinds.flatMap(({ lanes }) => lanes))],
  laneCapacity: 256,
  leaseMs: ({ partners }) => partners.timeoutMs + 5 * SECOND_MS,
  claim: leaseOrders,

  async run(deps, order) {
    const { incoming, stillUnsent } = await exchange(deps, order);
    if (incoming && (await isSettledBy(deps, incoming))) return;
    const { id, attempts, createdAt } = order;
    const dueAt = nextCheckAt(createdAt, attempts, deps.clock.now());
    await postpone(deps, { id, attempts, dueAt, stillUnsent });
  },
};
