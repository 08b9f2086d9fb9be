// Resetting what the user has forgotten. An SMS code alone resets nothing.
import { hash } from 'node:crypto';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import type {
  Forgotten,
  PendingReset,
  RecoveryToken,
  RecoveryRequest,
} from '@money-transfer/core/people/api/account';
import type { Challenge, VerifyRequest } from '@money-transfer/core/people/api/auth';
import type { Db } from '../../platform/db/database';
import { refused } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { hasPins } from '../auth/devices';
import { queueRecoveryCode } from '../auth/recovery-codes';
import { samePins } from '../auth/set-pins';
import { findUserByPhone } from '../auth/sign-in';
import { redeemCode } from '../auth/sms-codes';
import { readRefreshToken } from '../auth/tokens';
import type { SecretDeps } from '../deps';
import { RECOVERY_IS_OFF, requireNotFrozen } from './freeze';
import { noPinsRefusal } from '../auth/unfinished';
import { refuseWeakPassword, refuseWeakPin } from '../auth/weak-secrets';
import type { IdentityDeps } from '../deps';
import { schedulePinReset } from './pin-resets';
import { replaceSecret, requireSecret, type SecretName } from './secrets';

const GRANT_LIFE_MS = 10 * MINUTE_MS;

/** In the order checked. The first wrong one ends the request, so it shields the next. */
const PROOFS: Record<Forgotten, SecretName[]> = {
  password: ['signInPin', 'transactionPin'],
  signInPin: ['password', 'transactionPin'],
  transactionPin: ['password', 'signInPin'],
  bothPins: ['password'],
};

interface RecoveryGrant {
  userId: string;
  expiresAtMs: number;
  /** Ties the grant to the secrets and the number as they were, so that any change uses it up. */
  secretsDigest: string;
}

const limitResets = rateLimit({ name: 'resets', max: 30, windowMs: 15 * MINUTE_MS });

async function digestSecrets(db: Db, userId: string): Promise<string> {
  const rows = await db
    .selectFrom('credentials')
    .innerJoin('users', 'id', 'userId')
    .select(['hash', 'phone'])
    .where('userId', '=', userId)
    .orderBy('kind')
    .execute();
  return hash('sha256', JSON.stringify(rows));
}

export async function startRecovery(
  deps: Deps<'db' | 'keys' | 'clock' | 'wakeUps'>,
  phone: string,
): Promise<Challenge> {
  const user = await findUserByPhone(deps.db, phone);
  const textInstead = user?.frozenAt ? RECOVERY_IS_OFF : undefined;
  return queueRecoveryCode(deps, { phone, purpose: 'recovery', context: user?.id, textInstead });
}

export async function verifyRecoveryCode(
  deps: IdentityDeps,
  answer: VerifyRequest,
): Promise<RecoveryToken> {
  const { context: userId } = await redeemCode<string>(deps, ['recovery'], answer);
  if (!(await hasPins(deps.db, userId))) throw await noPinsRefusal(deps.db, deps.wallets, userId);
  const grant: RecoveryGrant = {
    userId,
    expiresAtMs: deps.clock.now().getTime() + GRANT_LIFE_MS,
    secretsDigest: await digestSecrets(deps.db, userId),
  };
  return { recoveryToken: deps.keys.seal('recovery', grant) };
}

async function userIdFromToken(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  recoveryToken: string,
): Promise<string> {
  const grant = keys.open<RecoveryGrant>('recovery', recoveryToken);
  const isLive = grant !== undefined && grant.expiresAtMs > clock.now().getTime();
  if (isLive && grant.secretsDigest === (await digestSecrets(db, grant.userId)))
    return grant.userId;
  throw refused('recovery_expired', 'That code has been used or is too old. Ask for a new one.', {
    field: 'recoveryToken',
  });
}

async function ownDeviceId(
  { db, keys }: Deps<'db' | 'keys'>,
  userId: string,
  refreshToken = '',
): Promise<string | undefined> {
  const token = readRefreshToken(keys, refreshToken);
  if (!token) return undefined;
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where('sessionId', '=', token.sessionId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return device?.id;
}

export async function resetForgotten(
  deps: SecretDeps,
  request: RecoveryRequest,
): Promise<PendingReset> {
  const { forgotten } = request;
  const userId = await userIdFromToken(deps, request.recoveryToken);
  // Before any guess, so that whoever has the SIM cannot lock the owner's secrets.
  await requireNotFrozen(deps.db, userId);
  if (request.signInPin === request.transactionPin) {
    throw samePins(forgotten === 'signInPin' ? 'signInPin' : 'transactionPin');
  }
  if (forgotten === 'password') refuseWeakPassword(request.password, 'password');
  for (const name of ['signInPin', 'transactionPin'] as const) {
    if (!PROOFS[forgotten].includes(name)) refuseWeakPin(request[name], name);
  }
  await limitResets(deps, userId);
  for (const name of PROOFS[forgotten]) {
    await requireSecret(deps, name, { userId, secret: request[name] });
  }

  const requester = { userId, deviceId: await ownDeviceId(deps, userId, request.refreshToken) };
  if (forgotten === 'bothPins') return schedulePinReset(deps, requester, request);
  await replaceSecret(deps, requester, {
    name: forgotten,
    secret: request[forgotten],
    verb: 'reset',
  });
  return { effectiveAt: null };
}
