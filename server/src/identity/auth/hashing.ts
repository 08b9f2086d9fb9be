import { createHmac, timingSafeEqual } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Keyring } from '../../platform/keyring';
import type { SecretKind } from '../tables';

const PASSWORD_COST = { memoryCost: 19 * 1024, timeCost: 2 };
const HMAC = '$hmac$';
/** How PINs were hashed up to 1.2.0. Each is hashed anew when it is next given rightly. */
const ARGON2_PIN = '$m=64,';

// Node has four threads for such work. One stays free for files and names.
const onPasswordThread = pLimit(3);

/** So that a rush of sign-ins does not take every core of a node with several processes. */
export function sharePasswordThreads(processCount: number): void {
  onPasswordThread.concurrency = Math.ceil(onPasswordThread.concurrency / processCount);
}

/** Argon2id, salted, with a pepper from outside the database whose id leads the result. */
export const hashPassword = async (keys: Keyring, password: string): Promise<string> =>
  keys.currentId +
  (await onPasswordThread(hash, password, {
    ...PASSWORD_COST,
    secret: keys.pepper(keys.currentId),
  }));

function macOfPin(keys: Keyring, keyId: string, salt: string, pin: string): string {
  const mac = createHmac('sha256', keys.pepper(keyId)).update(`${salt}\n${pin}`);
  return `${keyId}${HMAC}${salt}$${mac.digest('base64url')}`;
}

/**
 * No cost protects 10,000 values: the pepper and the lockouts do. Its owner is its salt, so a
 * payment can hash a PIN without reading anything first.
 */
export const hashPin = (keys: Keyring, userId: string, kind: SecretKind, pin: string): string =>
  macOfPin(keys, keys.currentId, `${userId}/${kind}`, pin);

/** What every hash from `hashPin` starts with. */
export const pinHashPrefix = (keys: Keyring): string => keys.currentId + HMAC;

export const hashSecret = async (
  keys: Keyring,
  userId: string,
  kind: SecretKind,
  secret: string,
): Promise<string> =>
  kind === 'password' ? hashPassword(keys, secret) : hashPin(keys, userId, kind, secret);

export async function secretMatches(
  keys: Keyring,
  stored: string,
  guess: string,
): Promise<boolean> {
  const [keyId = '', , salt = ''] = stored.split('$');
  if (stored.includes(HMAC)) {
    return timingSafeEqual(Buffer.from(stored), Buffer.from(macOfPin(keys, keyId, salt, guess)));
  }
  return onPasswordThread(verify, stored.slice(keyId.length), guess, {
    secret: keys.pepper(keyId),
  });
}

export const needsRehash = (keys: Keyring, stored: string): boolean =>
  !stored.startsWith(keys.currentId) || stored.includes(ARGON2_PIN);
