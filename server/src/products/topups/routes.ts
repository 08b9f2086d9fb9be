import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import type { Platform } from '../../platform/platform';
import { healthReader } from './health';
import { quoteFor } from './people/networks';
import { quoteLines, requireAirtimeAmounts } from './plans/bundles';
import { readSaved } from './saved';

export function topUpRoutes(api: Api, deps: Platform): void {
  const { db } = deps;

  serve(api, 'POST /top-ups/quote', async ({ session, body: { lines, keepNetworks } }) => {
    requireAirtimeAmounts(deps, lines);
    return wholeList(
      await (keepNetworks ? quoteLines(db, lines) : quoteFor(db, session.userId, lines)),
    );
  });

  serve(api, 'GET /top-ups/health', healthReader(deps));

  serve(api, 'GET /top-ups/saved', ({ session }) => readSaved(db, session.userId));
}
