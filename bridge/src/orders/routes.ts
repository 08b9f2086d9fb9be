import { IdParams } from '@money-transfer/core/common/api';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import { ordersFor } from '@money-transfer/core/partners/orders';
import { StatementQuery } from '@money-transfer/core/partners/statements';
import { z } from 'zod';
import type { App } from '../http';
import { isCursor, type StatementBook } from '../statement';
import type { OrderDesk } from './desk';

const querystring = StatementQuery.extend({
  cursor: z.string().refine(isCursor, 'That is no cursor of ours.').optional(),
});

export function serveOrders(app: App, partner: OrderPartner, desk: OrderDesk): void {
  app.post('/orders', { schema: { body: ordersFor(partner) } }, ({ body }) => desk.take(body));
  app.get('/orders/:id', { schema: { params: IdParams } }, ({ params }) => desk.report(params.id));
}

export function serveStatement(
  app: App,
  statement: StatementBook,
  catchUp: (range: { from: Date; to: Date }) => Promise<void>,
): void {
  app.get('/statement', { schema: { querystring } }, async ({ query: { from, to, cursor } }) => {
    const range = { from: new Date(from), to: new Date(to) };
    if (!cursor) await catchUp(range);
    return statement.page(range, cursor);
  });
}
