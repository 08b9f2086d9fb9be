import { AmountKobo, Code, Id } from '@money-transfer/core/common/api';
import { DELIVERED, type Order } from '@money-transfer/core/partners/orders';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { z } from 'zod';
import { listOf, Refusal } from '../http';
import type { SandboxModule } from '../module';
import type { OrderBook, Outcome, TakenOrder } from './book';

/** The server answers a payment before it orders, so a control can come ahead of its order. */
const ARRIVAL_PATIENCE_MS = 10 * SECOND_MS;
const MAX_LISTED_ORDERS = 100;

const Decision = z.object({
  transactionId: Id,
  outcome: z.enum(['successful', 'failed']),
  code: Code.optional().describe('The failure code.'),
  amountKobo: AmountKobo.optional().describe('Misstates the amount in the notice.'),
  notify: z.boolean().default(true),
});
export type Decision = z.input<typeof Decision>;

export type ListedOrder = Order & { transactionId: string; partner: string; code: string };

const listed = ({ partner, order, outcome }: TakenOrder): ListedOrder => ({
  ...order,
  transactionId: order.id,
  partner,
  code: outcome.code,
});

/** An order keeps what it delivered, so that deciding it again makes no second token or card. */
function success({ order, outcome }: TakenOrder, orders: OrderBook): Outcome {
  const deliveryOf = ({ later, delivery }: Outcome): Outcome['delivery'] =>
    later?.outcome?.delivery ?? delivery;
  return { code: DELIVERED, delivery: deliveryOf(outcome) ?? deliveryOf(orders.fulfil(order)) };
}

/** What was once delivered is reversed, however often it is failed. */
const failure = ({ outcome }: TakenOrder, code?: string): Outcome => ({
  code: code ?? ([DELIVERED, 'reversed'].includes(outcome.code) ? 'reversed' : 'declined'),
  delivery: outcome.delivery,
});

export const orderControls: SandboxModule = ({ app, orders, notices }) => {
  app.post('/control/notice', { schema: { body: Decision } }, async ({ body }) => {
    const taken = await orders.waitFor(body.transactionId, ARRIVAL_PATIENCE_MS);
    if (!taken) throw new Refusal(404, 'not_found', 'No partner has an order with that id.');

    const outcome =
      body.outcome === 'successful' ? success(taken, orders) : failure(taken, body.code);
    const notice = orders.record({ ...taken, outcome });
    const report = { ...notice.report, amountKobo: body.amountKobo ?? notice.report.amountKobo };
    if (body.notify) await notices.deliver(taken.partner, { ...notice, report });
    return report;
  });

  const querystring = z.object({ transactionId: Id });
  app.get('/control/orders', { schema: { querystring } }, ({ query }) => {
    const taken = orders.get(query.transactionId);
    return listOf(taken ? [listed(taken)] : []);
  });

  app.get('/control/orders/undecided', () =>
    listOf(orders.undecided().slice(-MAX_LISTED_ORDERS).reverse().map(listed)),
  );
};
