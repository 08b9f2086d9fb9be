import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Tokens } from '@money-transfer/core/people/api/auth';
import type { Keyring } from '../../platform/keyring';
import type { DeviceRow } from '../tables';

// Tokens are signed, never stored. Each names a session, so the device's row can still end it.

const ACCESS_LIFE_MS = 10 * MINUTE_MS;

export const refreshTokenFor = (keys: Keyring, device: DeviceRow): string =>
  keys.sign('refresh', String(device.sessionId), device.refreshCount);

export function tokensFor(keys: Keyring, device: DeviceRow, now: Date): Tokens {
  const sessionId = String(device.sessionId);
  return {
    accessToken: keys.sign(
      'access',
      sessionId,
      device.unlockCount,
      now.getTime() + ACCESS_LIFE_MS,
      device.userId,
    ),
    refreshToken: refreshTokenFor(keys, device),
    feedToken: keys.sign('feed', sessionId),
  };
}

export function readRefreshToken(
  keys: Keyring,
  token: string,
): { sessionId: string; refreshCount: number } | undefined {
  const [sessionId, count] = keys.verify('refresh', token) ?? [];
  return sessionId ? { sessionId, refreshCount: Number(count) } : undefined;
}

export interface AccessToken {
  sessionId: string;
  unlockCount: number;
  expiresAtMs: number;
  userId?: string;
}

export function readAccessToken(keys: Keyring, token: string): AccessToken | undefined {
  const [sessionId, count, expiry, userId] = keys.verify('access', token) ?? [];
  return sessionId
    ? { sessionId, unlockCount: Number(count), expiresAtMs: Number(expiry), userId }
    : undefined;
}

/** The session that a feed token belongs to. */
export const readFeedToken = (keys: Keyring, token: string): string | undefined =>
  keys.verify('feed', token)?.[0];

export const bearerOf = (authorization: string | undefined): string =>
  /^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '';
