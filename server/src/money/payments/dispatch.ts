import { Report } from '@money-transfer/core/partners/orders';
import { after, SECOND_MS } from '@money-transfer/core/common/time';
import { batched } from '../../platform/db/batched';
import { statement } from '../../platform/db/statement';
import type { TransactionRow } from '../ledger/tables';
import type { PartnerReply } from '../../platform/partners/client';
import type { Services } from '../../app/services';
import type { Queue } from '../../platform/jobs/queue';
import { findKind, paymentKindsOf, type PaymentKind } from './kind';
import { nextCheckAt } from './schedule';
import { settle } from './settle';

type DueOrder = TransactionRow & { lane: string; attempts: number };

const claimDue = statement<DueOrder>(`
  WITH claimed AS (
    UPDATE orders SET due_at = $4, attempts = attempts + 1, sent_at = coalesce(sent_at, $3)
    WHERE transaction_id = ANY (ARRAY (
      SELECT transaction_id FROM unnest($1::text[], $2::int[]) AS lanes (name, room), LATERAL (
        SELECT transaction_id FROM orders WHERE lane = lanes.name AND due_at <= $3
        ORDER BY due_at LIMIT lanes.room FOR UPDATE SKIP LOCKED
      ) AS due
    ))
    RETURNING transaction_id, lane, attempts
  )
  SELECT payment.*, lane, attempts FROM claimed, LATERAL (
    SELECT * FROM transactions WHERE id = transaction_id LIMIT 1
  ) AS payment`);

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
  { partners }: Services,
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

export const orderQueue: Queue<DueOrder> = {
  name: 'orders',
  lanes: (services) => [...new Set(paymentKindsOf(services).flatMap(({ lanes }) => lanes))],
  laneCapacity: 256,

  claim({ db, clock, partners }, lanes, room) {
    const now = clock.now();
    // A lease that ends early costs one needless query, and a long one delays crash recovery.
    return claimDue(db, lanes, room, now, after(now, partners.timeoutMs + 5 * SECOND_MS));
  },

  async run(services, order) {
    const kind = findKind(services, order.type);
    if (!kind) throw new Error(`No payment kind handles ${order.type}.`);
    const reply = await askPartner(services, kind, order);
    const decided =
      reply.outcome === 'answered' &&
      reply.body.id === order.id &&
      (await settle(services, { partner: kind.partner, report: reply.body }));
    if (!decided) await askAgainLater(services, order);
  },
};
