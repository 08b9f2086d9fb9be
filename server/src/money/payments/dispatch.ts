import { SECOND_MS } from '@money-transfer/core/common/time';
import { Report, type OrderNotice } from '@money-transfer/core/partners/orders';
import { batched } from '../../platform/batched';
import { isContention } from '../../platform/db/contention';
import type { Queue } from '../../platform/jobs/queue';
import type { Incoming, MoneyDeps } from '../deps';
import { receive } from '../events/receive';
import {
  leaseOrders,
  postponeOrders,
  QUERY_SUFFIX,
  type DueOrder,
  type Postponement,
} from '../ledger/orders';
import { findKind } from '../payment-kind';
import { measureBacklog } from './backlog';
import { cancellationOf } from './cancel';
import { readCustomer } from './customers';
import { lanesOf, partnerLaneOf } from './lanes';
import { nextCheckAt } from './schedule';

const postpone = batched<Postponement, void>(({ db }, orders) => postponeOrders(db, orders));

interface Exchange {
  incoming?: Incoming<OrderNotice>;
  /** How the sending of a new order ended, if the partner did not take it. */
  untaken?: 'unsent' | 'throttled';
}

async function exchange(deps: MoneyDeps, order: DueOrder): Promise<Exchange> {
  const { id, isFirstSend, payerStatus } = order;
  const kind = findKind(deps, order.type);
  if (!kind) throw new Error(`No payment kind handles ${order.type}.`);
  const maySend = payerStatus === 'active';
  if (isFirstSend && !maySend)
    return { incoming: cancellationOf(deps, order, payerStatus), untaken: 'unsent' };

  const call = { ...partnerLaneOf(deps, order.lane), expect: Report, mayBatch: true };
  const asked =
    call.isQuery || !maySend
      ? await deps.partners.call({ ...call, path: `/orders/${id}` })
      : undefined;
  // "Not found" is no proof of failure, so a locked user's order is then neither sent nor refunded.
  const isDue = !asked || (asked.outcome === 'not_found' && maySend);
  // Always under the same id, so a partner that does have it cannot deliver it twice.
  const reply = isDue
    ? await deps.partners.call({
        ...call,
        path: '/orders',
        body: await kind.order(order, () => readCustomer(deps, order.userId)),
        newerFields: ['sender', 'holder'],
      })
    : asked;

  if (reply.outcome === 'unsent' || reply.outcome === 'throttled') {
    return asked ? {} : { untaken: reply.outcome };
  }
  if (reply.outcome !== 'answered' || reply.body.id !== id) return {};
  const event: OrderNotice = { type: 'order', report: reply.body };
  const about = { payment: order, balanceKobo: order.balanceKobo };
  return { incoming: { partner: call.partner, source: isDue ? 'reply' : 'query', event, about } };
}

/** False also when the wallet stays locked, which is only a reason to ask again. */
const isSettledBy = (deps: MoneyDeps, incoming: Incoming<OrderNotice>): Promise<boolean> =>
  receive(deps, incoming).then(
    ({ booked = false }) => booked,
    (error: unknown) => (isContention(error) ? false : Promise.reject(error)),
  );

export const orderQueue: Queue<DueOrder, MoneyDeps> = {
  name: 'orders',
  lanes: (deps) => lanesOf(deps).flatMap((lane) => [lane, lane + QUERY_SUFFIX]),
  laneCapacity: { partnerLane: partnerLaneOf },
  leaseMs: ({ partners }) => partners.timeoutMs + 5 * SECOND_MS,
  claim: leaseOrders,
  watch: measureBacklog,

  async run(deps, order) {
    const { incoming, untaken } = await exchange(deps, order);
    if (incoming && (await isSettledBy(deps, incoming))) return;
    const { id, lane, attempts, createdAt, isFirstSend } = order;
    const now = deps.clock.now();
    // It keeps its place once. An order that is refused every time must not head the line for good.
    const placeAt = isFirstSend ? createdAt : now;
    const isNew = untaken !== undefined && !incoming;
    const dueAt = isNew ? placeAt : nextCheckAt(createdAt, attempts, now);
    await postpone(deps, {
      id,
      attempts,
      dueAt,
      isNew,
      stillUnsent: isFirstSend && untaken === 'unsent',
    });
    if (isNew) deps.wakeUps.emit(orderQueue.name, lane);
  },
};
