import type { IncomingHttpHeaders } from 'node:http';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import type { Api } from '../../platform/http/api';
import { Refusal } from '../../platform/http/refusal';
import { nextIdleTurn } from '../../platform/jobs/idle-turn';
import type { Deps } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import type { DeviceRow, UserRow } from '../tables';
import { noteActivity, touchedAt } from './activity';
import { deviceLocked, isOpen } from './devices';
import { sessionEnded, signedOut } from './sign-out';
import { bearerOf, readAccessToken } from './tokens';

export interface Session {
  userId: string;
  deviceId: string;
  phone: string;
  status: UserRow['status'];
  /** Of the transaction PIN, read here so that a payment need not go back for it. */
  pinHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
  }
}

type SessionRow = Session & Pick<DeviceRow, 'sessionId' | 'unlocked' | 'unlockCount' | 'lastSeen'>;

const limitUser = rateLimit({ name: 'user', max: 1_200, windowMs: MINUTE_MS });

const selectSessions = statement<SessionRow>(`
  SELECT session_id, devices.id AS device_id, user_id, unlocked, unlock_count, last_seen, phone, status,
    (SELECT hash FROM credentials WHERE user_id = users.id AND kind = 'transaction_pin') AS pin_hash
  FROM devices JOIN users ON users.id = user_id
  WHERE session_id = ANY ($1::uuid[]) AND status <> 'closed'`);

const findSession = batched(async ({ db }: Deps<'db'>, sessionIds: string[]) => {
  const rows = new Map((await selectSessions(db, sessionIds)).map((row) => [row.sessionId, row]));
  return sessionIds.map((id) => rows.get(id));
});

async function authenticate(
  deps: Deps<'db' | 'keys' | 'clock'>,
  headers: IncomingHttpHeaders,
): Promise<Session> {
  const token = readAccessToken(deps.keys, bearerOf(headers.authorization));
  if (!token) throw signedOut();
  await nextIdleTurn();
  const row = await findSession(deps, token.sessionId);
  if (!row) throw await sessionEnded(deps.db, token.sessionId);

  const now = deps.clock.now();
  if (!isOpen(row, now)) throw deviceLocked();
  if (token.unlockCount !== row.unlockCount || token.expiresAtMs <= now.getTime()) {
    throw new Refusal(401, 'token_expired', 'Your session needs refreshing.');
  }
  await limitUser(deps, row.userId);
  await noteActivity(deps, row, touchedAt(headers, now));
  return row;
}

/** Opens every route in this scope to unlocked devices only. */
export function requireSession(scope: Api, deps: Deps<'db' | 'keys' | 'clock'>): void {
  scope.decorateRequest('session');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    request.session = await authenticate(deps, request.headers);
  });
}
