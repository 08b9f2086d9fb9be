import { answerOrders } from '@money-transfer/bridge/batches';
import { duplicateId, noSuchOrder, outage } from '@money-transfer/bridge/http';
import { IdParams } from '@money-transfer/core/common/api';
import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { Order, PROCESSING, type Report } from '@money-transfer/core/partners/orders';
import { SECOND_MS } from '@money-transfer/core/common/time';
import type { SandboxContext } from '../module';
import type { Behaviour } from '../switches';
import { reportOf, type OrderBook, type Outcome } from './book';

/** Chooses in place of the payment switch. Undefined leaves the choice to the switch. */
export type BehaviourChooser = (order: Order) => Behaviour | undefined;

const SLOW_DELIVERY_MS = 4 * SECOND_MS;
const GATEWAY_ERROR_PAGE = '<html><body><h1>502 Bad Gateway</h1></body></html>';

function firstOutcome(behaviour: Behaviour, order: Order, orders: OrderBook): Outcome {
  switch (behaviour) {
    case 'succeed':
    case 'drop':
    case 'garble':
      return orders.fulfil(order);
    case 'fail':
      return { code: 'declined' };
    case 'hang':
      return { code: PROCESSING };
    case 'slow':
      return { code: PROCESSING, later: { afterMs: SLOW_DELIVERY_MS } };
    default:
      return { code: behaviour.slice('code:'.length) };
  }
}

export function serveOrders(context: SandboxContext, choose?: BehaviourChooser): void {
  const { app, orders, switches, queryGuards, serveBatches } = context;

  for (const partner of ORDER_PARTNERS) {
    function take(order: Order): { behaviour: Behaviour; report: Report } {
      if (orders.get(order.id)) throw duplicateId();
      const behaviour = choose?.(order) ?? switches.behaviourFor(order);
      if (behaviour === 'down') throw outage();
      const outcome = firstOutcome(behaviour, order, orders);
      return { behaviour, report: orders.record({ partner, order, outcome }).report };
    }

    function report(id: string): Report {
      for (const guard of queryGuards) guard(id);
      const { query } = switches.now();
      if (query === 'down') throw outage();
      const taken = orders.get(id);
      if (taken?.partner !== partner || query === 'not_found') throw noSuchOrder();
      return reportOf(taken);
    }

    /** The same faults, but a batch shares its connection, so a dropped order only loses its line. */
    function takeInBatch(order: Order): unknown {
      const { behaviour, report } = take(order);
      if (behaviour === 'hang') return new Promise(() => {});
      if (behaviour === 'garble') return GATEWAY_ERROR_PAGE;
      return behaviour === 'drop' ? undefined : report;
    }

    app.post(`/${partner}/orders`, { schema: { body: Order } }, ({ body: order }, reply) => {
      const { behaviour, report } = take(order);
      if (behaviour === 'hang') reply.hijack();
      else if (behaviour === 'drop') reply.hijack().raw.destroy();
      else if (behaviour === 'garble') reply.code(502).type('text/html').send(GATEWAY_ERROR_PAGE);
      else reply.send(report);
    });
    app.get(`/${partner}/orders/:id`, { schema: { params: IdParams } }, ({ params }) =>
      report(params.id),
    );
    serveBatches(partner, answerOrders(Order, { take: takeInBatch, report }));
  }
}
