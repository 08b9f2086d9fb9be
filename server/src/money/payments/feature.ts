import { MINUTE_MS } from '@money-transfer/core/common/time';
import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { OrderNotice } from '@money-transfer/core/partners/orders';
import type { MoneyFeature, NoticeHandler } from '../deps';
import { orderQueue } from './dispatch';
import { flagOverduePayments } from './overdue';
import { paymentRoutes } from './routes';
import { settle } from './settle';

const orderNotices: NoticeHandler<OrderNotice> = {
  type: 'order',
  from: ORDER_PARTNERS,
  schema: OrderNotice,
  async handle(deps, { report }, partner) {
    await settle(deps, { partner, report });
  },
};

export const payments: MoneyFeature = {
  routes: paymentRoutes,
  events: [orderNotices],
  queues: [orderQueue],
  jobs: [{ name: 'overdue-payments', everyMs: MINUTE_MS, run: flagOverduePayments }],

  async closingBlocker(tx, userId) {
    const pending = await tx
      .selectFrom('transactions')
      .select('id')
      .where('userId', '=', userId)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    return pending && 'A payment is still pending. Wait until it is done.';
  },
};
