import { only } from '../../platform/db/statement';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import type { MoneyDeps } from '../deps';
import { presentTransaction } from '../ledger/present';
import { listDelays } from './backlog';
import { pay } from './pay';

export function paymentRoutes(api: Api, deps: MoneyDeps): void {
  serve(
    api,
    'POST /payments',
    async ({ caller, body: { reference, pin, expectedTotalKobo, ...purchase } }) => {
      const checkout = { pin, expectedTotalKobo, lines: [{ reference, purchase }] };
      return presentTransaction(only(await pay(deps, caller, checkout)));
    },
    { provesSession: true },
  );

  serve(api, 'GET /payments/delays', async () => wholeList(listDelays(deps)));

  serve(
    api,
    'POST /payments/batch',
    async ({ caller, body }) => {
      const lines = body.lines.map(({ reference, ...purchase }, index) => ({
        reference,
        purchase,
        path: `lines.${index}`,
      }));
      return wholeList((await pay(deps, caller, { ...body, lines })).map(presentTransaction));
    },
    { provesSession: true },
  );
}
