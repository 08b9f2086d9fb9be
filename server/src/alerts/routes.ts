import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { registerPushToken, removePushToken } from '../identity/auth/push-tokens';
import { changeSettings, markAllRead, markRead, readSettings } from '../outbox/inboxes';
import { recordAlerts } from '../outbox/record';
import { transactInTurn } from '../platform/db/in-turn';
import type { Api } from '../platform/http/api';
import { serve } from '../platform/http/serve';
import { newId } from '../platform/ids';
import type { Deps } from '../platform/platform';
import { rateLimit } from '../platform/rate-limits';
import { findAlert, listAlerts } from './inbox';

const limitSearches = rateLimit({ name: 'alert-search', max: 120, windowMs: MINUTE_MS });
// Each may cost an SMS.
const limitTests = rateLimit({ name: 'alert-test', max: 5, windowMs: HOUR_MS });

async function sendTestAlert(deps: Deps<'db' | 'clock'>, userId: string): Promise<Alert> {
  await limitTests(deps, userId);
  const id = newId();
  const body = 'You asked for this test. No money has moved.';
  await transactInTurn(deps.db, userId, (tx) =>
    recordAlerts(tx, deps.clock.now(), [
      { id, userId, category: 'test', title: 'Test alert', body },
    ]),
  );
  return findAlert(deps.db, userId, id);
}

export function inboxRoutes(api: Api, deps: Deps<'db' | 'clock'>): void {
  const { db } = deps;

  serve(api, 'GET /alerts', async ({ session: { userId }, query }) => {
    if (query.search) await limitSearches(deps, userId);
    return listAlerts(db, userId, query);
  });

  serve(api, 'GET /alerts/:id', ({ session, params }) => findAlert(db, session.userId, params.id));

  serve(api, 'POST /alerts/:id/read', async ({ session: { userId }, params }) => {
    const { id } = await findAlert(db, userId, params.id);
    return markRead(db, userId, id);
  });

  serve(api, 'POST /alerts/read', ({ session, body }) =>
    markAllRead(db, session.userId, body.upToPosition),
  );

  serve(api, 'POST /alerts/test', ({ session }) => sendTestAlert(deps, session.userId));
}

export function preferenceRoutes(api: Api, { db }: Deps<'db'>): void {
  serve(api, 'GET /alerts/settings', ({ session }) => readSettings(db, session.userId));

  serve(api, 'PATCH /alerts/settings', ({ session, body }) =>
    changeSettings(db, session.userId, body),
  );

  serve(api, 'PUT /devices/current/push-token', ({ session, body }) =>
    registerPushToken(db, session, body).then(() => ({})),
  );

  serve(api, 'DELETE /devices/current/push-token', ({ session }) =>
    removePushToken(db, session).then(() => ({})),
  );
}
