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
import { bearerOf, readAccessToken, type AccessToken } from './tokens';

export interface Session {
  userId: string;
  deviceId: string;
  phone: string;
  status: UserRow['status'];
  /** Of the transaction PIN, read here so that a payment need not go back for it. */
  pinHash: string;
}

/** Whoever shows a signed token. Nothing has yet checked that its device is still signed in and open. */
export interface Caller extends Required<AccessToken> {
  touchedAt: Date;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route gets a `caller` and no `session`, and has its own statement check them. */
    provesSession?: boolean;
  }
  interface FastifyRequest {
    session: Session;
    caller: Caller;
  }
}

type SessionRow = Session & Pick<DeviceRow, 'sessionId' | 'unlocked' | 'unlockCount' | 'lastSeen'>;

export const USER_RATE = { name: 'user', max: 1_200, windowMs: MINUTE_MS };
const limitUser = rateLimit(USER_RATE);

const selectSessions = statement<SessionRow>(`
  SELECT session_id, devices.id AS device_id, user_id, unlocked, unlock_count, last_seen, phone, status,
    (SELECT hash FROM credentials WHERE user_id = users.id AND kind = 'transaction_pin') AS pin_hash
  FROM devices JOIN users ON users.id = user_id
  WHERE session_id = ANY ($1::uuid[]) AND status <> 'closed'`);

const findSession = batched(async ({ db }: Deps<'db'>, sessionIds: string[]) => {
  const rows = new Map((await selectSessions(db, sessionIds)).map((row) => [row.sessionId, row]));
  return sessionIds.map((id) => rows.get(id));
});

export async function authenticate(
  deps: Deps<'db' | 'clock'>,
  token: AccessToken & Pick<Caller, 'touchedAt'>,
): Promise<Session> {
  await nextIdleTurn();
  const row = await findSession(deps, token.sessionId);
  if (!row) throw await sessionEnded(deps.db, token.sessionId);

  const now = deps.clock.now();
  if (!isOpen(row, now)) throw deviceLocked();
  if (token.unlockCount !== row.unlockCount || token.expiresAtMs <= now.getTime()) {
    throw new Refusal(
      401,
      'token_expired',
      'Your session needs refreshing. Refresh it, and try again.',
    );
  }
  await limitUser(deps, row.userId);
  await noteActivity(deps, row, token.touchedAt);
  return row;
}

/** Opens every route in this scope to unlocked devices only. */
export function requireSession(scope: Api, deps: Deps<'db' | 'keys' | 'clock'>): void {
  scope.decorateRequest('session');
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const { headers, routeOptions } = request;
    const signed = readAccessToken(deps.keys, bearerOf(headers.authorization));
    if (!signed) throw signedOut();
    const now = deps.clock.now();
    const token = { ...signed, touchedAt: touchedAt(headers, now) };
    let userId =
      routeOptions.config.provesSession && token.expiresAtMs > now.getTime() && token.userId;
    userId ||= (request.session = await authenticate(deps, token)).userId;
    request.caller = { ...token, userId };
  });
}
