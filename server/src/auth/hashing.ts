import { hash, verify, verifySync } from '@node-rs/argon2';
import type { Keyring } from '../keyring';
import type { SecretKind } from './tables';

const PASSWORD_COST = { memoryCost: 19 * 1024, timeCost: 2 };
// No cost protects 10,000 values. The pepper and the lockouts do, so PINs are kept cheap.
const PIN_COST = { memoryCost: 64, timeCost: 1 };

/** Argon2id, salted, with a pepper from outside the database whose id leads the result. */
export async function hashSecret(keys: Keyring, kind: SecretKind, secret: string): Promise<string> {
  const cost = kind === 'password' ? PASSWORD_COST : PIN_COST;
  return keys.currentId + (await hash(secret, { ...cost, secret: keys.pepper(keys.currentId) }));
}

export async function secretMatches(
  keys: Keyring,
  stored: string,
  guess: string,
): Promise<boolean> {
  const start = stored.indexOf('$');
  // A PIN takes less time to check than to hand to a thread, where it would wait behind passwords.
  const check = stored.includes(`$m=${PIN_COST.memoryCost},`) ? verifySync : verify;
  return check(stored.slice(start), guess, { secret: keys.pepper(stored.slice(0, start)) });
}

export const usesOldKey = (keys: Keyring, stored: string): boolean =>
  !stored.startsWith(keys.currentId);
