import { SECOND_MS } from '@money-transfer/core/common/time';
import { Report } from '@money-transfer/core/partners/orders';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import { leaseFrom } from '../../platform/jobs/lease';
import type { Queue } from '../../platform/jobs/queue';
import type { PartnerReply } from '../../platform/partners/client';
import type { Deps } from '../../platform/platform';
import type { MoneyDeps } from '../deps';
import type { TransactionRow } from '../ledger/tables';
import { findKind, type PaymentKind } from '../payment-kind';
import { nextCheckAt } from './schedule';
import { settle } from './settle';

type DueOrder = TransactionRow & { lane: string; attempts: number };

const leaseOrders = leaseFrom<DueOrder>({
  table: 'orders',
  lane: 'lane',
  alsoSet: 'attempts = attempts + 1, sent_at = coalesce(sent_at, $4)',
  select: `
    SELECT payment.*, lane, attempts FROM leased, LATERAL (
      SELECT * FROM transactions WHERE id = transaction_id LIMIT 1
    ) AS payment`,
});

const updateDueTimes = statement(`
  UPDATE orders SET due_at = ($2::timestamptz[])[array_position($1::uuid[], transaction_id)]
  WHERE transaction_id = ANY (ARRAY (
    SELECT transaction_id FROM orders WHERE transaction_id = ANY ($1::uuid[]) FOR UPDATE SKIP LOCKED
  ))`);

const askAgainLater = batched<DueOrder, void>(({ db, clock }, orders) =>
  updateDueTimes(
    db,
    orders.map(({ id }) => id),
    orders.map(({ createdAt, attempts }) => nextCheckAt(createdAt, attempts, clock.now())),
  ),
);

async function askPartner(
  { partners }: Deps<'partners'>,
  kind: PaymentKind,
  order: DueOrder,
): Promise<PartnerReply<Report>> {
  const call = { partner: kind.partner, expect: Report };
  if (order.attempts > 1) {
    const reply = await partners.call({ ...call, path: `/orders/${order.id}` });
    if (reply.outcome !== 'not_found') return reply;
  }
  // Always under the same id, so a partner that does have it cannot deliver it twice.
  return partners.call({ ...call, path: '/orders', body: kind.order(order) });
}

export const orderQueue: Queue<DueOrder, MoneyDeps> = {
  name: 'orders',
  lanes: (deps) => [...new Set(deps.paymentKinds.flatMap(({ lanes }) => lanes))],
  laneCapacity: 256,
  leaseMs: ({ partners }) => partners.timeoutMs + 5 * SECOND_MS,
  claim: leaseOrders,

  async run(deps, order) {
    const kind = findKind(deps, order.type);
    if (!kind) throw new Error(`No payment kind handles ${order.type}.`);
    const reply = await askPartner(deps, kind, order);
    const decided =
      reply.outcome === 'answered' &&
      reply.body.id === order.id &&
      (await settle(deps, { partner: kind.partner, report: reply.body }));
    if (!decided) await askAgainLater(deps, order);
  },
};
