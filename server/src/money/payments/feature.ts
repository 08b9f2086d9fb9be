import { pageOf } from '@money-transfer/core/common/api';
import { BatchRequest, PaymentRequest } from '@money-transfer/core/money/api/payments';
import { Transaction } from '@money-transfer/core/money/api/transactions';
import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { OrderNotice } from '@money-transfer/core/partners/orders';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { only } from '../../platform/db/statement';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { presentTransaction } from '../ledger/present';
import type { NoticeHandler } from '../events/notices';
import type { Services } from '../../app/services';
import { orderQueue } from './dispatch';
import { flagOverduePayments } from './overdue';
import { pay } from './pay';
import { settle } from './settle';

function routes(api: Api, services: Services): void {
  api.post(
    '/payments',
    {
      schema: {
        summary: 'Pay. Answers as soon as the debit is committed',
        body: PaymentRequest,
        response: { 200: Transaction },
      },
    },
    async ({ session, body: { reference, pin, expectedTotalKobo, ...purchase } }) => {
      const checkout = { pin, expectedTotalKobo, lines: [{ reference, purchase }] };
      return presentTransaction(only(await pay(services, session, checkout)));
    },
  );

  api.post(
    '/payments/batch',
    {
      schema: {
        summary: 'Buy up to ten top-ups under one PIN',
        body: BatchRequest,
        response: { 200: pageOf(Transaction) },
      },
    },
    async ({ session, body }) => {
      const lines = body.lines.map(({ reference, ...purchase }, index) => ({
        reference,
        purchase,
        path: `lines.${index}`,
      }));
      return wholeList((await pay(services, session, { ...body, lines })).map(presentTransaction));
    },
  );
}

const orderNotices: NoticeHandler<OrderNotice> = {
  type: 'order',
  from: ORDER_PARTNERS,
  schema: OrderNotice,
  async handle(services, { report }, partner) {
    await settle(services, { partner, report });
  },
};

export const payments: Feature = {
  routes,
  notices: [orderNotices],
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
