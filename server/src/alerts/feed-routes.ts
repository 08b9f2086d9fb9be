import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { FastifyRequest } from 'fastify';
import { sessionEnded, signedOut } from '../identity/auth/sign-out';
import { bearerOf, readFeedToken } from '../identity/auth/tokens';
import { CHANGES_CHANNEL } from '../outbox/changes';
import { acknowledgeAlerts } from '../outbox/deliveries';
import { ALERTS_CHANNEL, DELIVERIES_CHANNEL } from '../outbox/tables';
import { batched } from '../platform/batched';
import { statement } from '../platform/db/statement';
import type { Api } from '../platform/http/api';
import { serve } from '../platform/http/serve';
import type { Deps, Platform } from '../platform/platform';
import { rateLimit } from '../platform/rate-limits';
import { createFeeds } from './feeds';
import { pushQueue } from './push';
import { smsQueue } from './sms';
import { createWaves } from './waves';

interface FeedSession {
  sessionId: string;
  userId: string;
}

const selectFeedSessions = statement<FeedSession>(
  'SELECT session_id, user_id FROM devices WHERE session_id = ANY ($1::uuid[])',
);

const findFeedSession = batched(async ({ db }: Deps<'db'>, sessionIds: string[]) => {
  const rows = new Map(
    (await selectFeedSessions(db, sessionIds)).map((row) => [row.sessionId, row]),
  );
  return sessionIds.map((id) => rows.get(id));
});

const limitFeed = rateLimit({ name: 'feed', max: 600, windowMs: MINUTE_MS });

function requireFeedToken({ keys }: Deps<'keys'>, { headers }: FastifyRequest): string {
  const sessionId = readFeedToken(keys, bearerOf(headers.authorization));
  if (!sessionId) throw signedOut();
  return sessionId;
}

async function requireFeedSession(
  deps: Deps<'db' | 'clock'>,
  sessionId: string,
): Promise<FeedSession> {
  const session = await findFeedSession(deps, sessionId);
  if (!session) throw await sessionEnded(deps.db, sessionId);
  await limitFeed(deps, sessionId);
  return session;
}

export async function feedRoutes(api: Api, deps: Platform): Promise<void> {
  const inWave = createWaves();
  const feeds = createFeeds({ db: deps.db, log: deps.log, inWave });
  api.addHook('preClose', async () => feeds.close());
  await deps.listen(ALERTS_CHANNEL, (userId) => feeds.refresh(userId));
  // Were every process to look, they would only race for the same rows. They all poll for the rest.
  await deps.listen(DELIVERIES_CHANNEL, (payload) => {
    if (payload === `push ${deps.processName}`) deps.wakeUps.emit(pushQueue.name);
    if (payload === `sms ${deps.processName}`) deps.wakeUps.emit(smsQueue.name);
  });
  await deps.listen(CHANGES_CHANNEL, (userId) => feeds.refresh(userId, true));

  serve(api, 'GET /alerts/feed', async (request, reply) => {
    const sessionId = requireFeedToken(deps, request);
    const position = request.headers['last-event-id'] ?? request.query.after;
    await inWave(async () => {
      const session = await requireFeedSession(deps, sessionId);
      // Changes are not kept, so any may have been missed while there was no connection.
      await feeds.open({ ...session, position, changed: true, response: reply.hijack().raw });
    });
  });

  serve(api, 'POST /alerts/acknowledgements', async (request) => {
    const { userId } = await requireFeedSession(deps, requireFeedToken(deps, request));
    await acknowledgeAlerts(deps, { userId, ...request.body });
    return {};
  });
}
