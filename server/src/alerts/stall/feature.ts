import { MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { requireTransactionPin } from '../../identity/auth/transaction-pin';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { expiry } from '../../platform/jobs/expiry';
import { counterRoutes } from './counter';
import { readDay } from './day';
import { listLinks, makeLink, revokeLink } from './links';
import { serveCounterPage } from './page';
import { shopWatchRoute, startShop } from './shop';
import { readSummarySetting, saveSummarySetting, sendEveningSummaries } from './summaries';
import { migrations } from './tables';
import { startWatching } from './watch';

export const stall: Feature = {
  migrations,

  async openRoutes(api, deps) {
    const watch = await startWatching(api, deps);
    shopWatchRoute(api, deps, watch);
    counterRoutes(api, deps, watch);
    await serveCounterPage(api);
  },

  routes(api, deps) {
    const { db, clock } = deps;

    serve(api, 'POST /shop', ({ session }) => startShop(deps, session));

    serve(api, 'GET /assistant-links', async ({ session }) => ({
      items: await listLinks(db, session.userId, clock.now()),
      nextCursor: null,
    }));

    serve(api, 'POST /assistant-links', async ({ session, body }) => {
      await requireTransactionPin(deps, session, body.pin);
      return makeLink(deps, session, body);
    });

    serve(api, 'DELETE /assistant-links/:id', async ({ session, params }) => {
      await revokeLink(db, session.userId, params.id);
      return {};
    });

    serve(api, 'GET /day', ({ session, query }) =>
      readDay(db, session.userId, query.day ?? watDay(clock.now())),
    );

    serve(api, 'GET /day/summary', ({ session }) => readSummarySetting(db, session.userId));

    serve(api, 'PUT /day/summary', async ({ session, body }) => {
      await saveSummarySetting(deps, session.userId, body);
      return body;
    });
  },

  jobs: [
    { name: 'evening-summaries', everyMs: MINUTE_MS, run: sendEveningSummaries },
    expiry({ table: 'assistant_links', since: 'expires_at', keepMs: 0 }),
  ],
};
