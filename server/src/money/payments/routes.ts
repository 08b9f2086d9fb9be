import type { BundleTerms, Purchase } from '@money-transfer/core/money/api/payments';
import { only } from '../../platform/db/statement';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import type { MoneyDeps } from '../deps';
import { presentTransaction } from '../ledger/present';
import { listDelays } from './backlog';
import { pay } from './pay';
import type { Line } from './pricing';

type AskedLine = Purchase & { reference: string; expectedBundle?: BundleTerms };

/** What the user saw is kept out of the purchase, so that it is no part of the fingerprint. */
const lineOf = ({ reference, expectedBundle, ...purchase }: AskedLine): Line => ({
  reference,
  purchase,
  expectedBundle,
});

export function paymentRoutes(api: Api, deps: MoneyDeps): void {
  serve(
    api,
    'POST /payments',
    async ({ caller, body: { pin, expectedTotalKobo, ...line } }) => {
      const checkout = { pin, expectedTotalKobo, lines: [lineOf(line)] };
      return presentTransaction(only(await pay(deps, caller, checkout)));
    },
    { provesSession: true },
  );

  serve(api, 'GET /payments/delays', async () => wholeList(listDelays(deps)));

  serve(
    api,
    'POST /payments/batch',
    async ({ caller, body }) => {
      const lines = body.lines.map((line, index) => ({
        ...lineOf(line),
        path: `lines.${index}`,
      }));
      return wholeList((await pay(deps, caller, { ...body, lines })).map(presentTransaction));
    },
    { provesSession: true },
  );
}
