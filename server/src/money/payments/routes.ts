import { pageOf } from '@money-transfer/core/common/api';
import { BatchRequest, PaymentRequest } from '@money-transfer/core/money/api/payments';
import { Transaction } from '@money-transfer/core/money/api/transactions';
import { only } from '../../platform/db/statement';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { MoneyDeps } from '../deps';
import { presentTransaction } from '../ledger/present';
import { pay } from './pay';

export function paymentRoutes(api: Api, deps: MoneyDeps): void {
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
      return presentTransaction(only(await pay(deps, session, checkout)));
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
      return wholeList((await pay(deps, session, { ...body, lines })).map(presentTransaction));
    },
  );
}
