import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../deps';
import { cancelUnsentOrders } from './cancel';
import { orderQueue } from './dispatch';
import { flagOverduePayments } from './overdue';
import { paymentRoutes } from './routes';
import { orderReports } from './settle';

export const payments: MoneyFeature = {
  routes: paymentRoutes,
  events: [orderReports],
  queues: [orderQueue],
  jobs: [{ name: 'overdue-payments', everyMs: MINUTE_MS, run: flagOverduePayments }],
  onFreeze: (booking, userId) => cancelUnsentOrders(booking, userId, 'frozen'),

  async closingBlocker(tx, userId) {
    const pending = await tx
      .selectFrom('transactions')
      .select('id')
      .where('userId', '=', userId)
      .where('status', '=', 'pending')
      .where('direction', '=', 'out')
      .executeTakeFirst();
    return pending && 'A payment is still pending. Wait until it is done.';
  },
};
