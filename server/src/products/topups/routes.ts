import type { MoneyDeps } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import { healthReader } from './health';
import { quoteFor } from './people/networks';
import { quoteLines, requireAirtimeAmounts } from './plans/bundles';
import { recheck } from './recheck';
import { readSaved } from './saved';

export function topUpRoutes(api: Api, deps: MoneyDeps): void {
  const { db } = deps;

  serve(api, 'POST /top-ups/quote', async ({ session, body: { lines, keepNetworks } }) => {
    requireAirtimeAmounts(deps, lines);
    return wholeList(
      await (keepNetworks ? quoteLines(db, lines) : quoteFor(db, session.userId, lines)),
    );
  });

  serve(api, 'POST /top-ups/recheck/:id', ({ session, params }) =>
    recheck(deps, session.userId, params.id),
  );

  serve(api, 'GET /top-ups/health', healthReader(deps));

  serve(api, 'GET /top-ups/saved', ({ session }) => readSaved(db, session.userId));
}
