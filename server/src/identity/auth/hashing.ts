import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Keyring } from '../../platform/keyring';
import type { SecretKind } from '../tables';

const PASSWORD_COST = { memoryCost: 19 * 1024, timeCost: 2 };
// No cost protects 10,000 values. The pepper and the lockouts do, so PINs are kept cheap.
const PIN_COST = { memoryCost: 64, timeCost: 1 };

// Node has four threads for such work. One stays free, so a rush of sign-ins delays no PIN.
const onPasswordThread = pLimit(3);

/** Argon2id, salted, with a pepper from outside the database whose id leads the result. */
export async function hashSecret(keys: Keyring, kind: SecretKind, secret: string): Promise<string> {
  const pepper = { secret: keys.pepper(keys.currentId) };
  const hashing =
    kind === 'password'
      ? onPasswordThread(hash, secret, { ...PASSWORD_COST, ...pepper })
      : hash(secret, { ...PIN_COST, ...pepper });
  return keys.currentId + (await hashing);
}

export async function secretMatches(
  keys: Keyring,
  stored: string,
  guess: string,
): Promise<boolean> {
  const start = stored.indexOf('$');
  const check = (): Promise<boolean> =>
    verify(stored.slice(start), guess, { secret: keys.pepper(stored.slice(0, start)) });
  return stored.includes(`$m=${PIN_COST.memoryCost},`) ? check() : onPasswordThread(check);
}

export const usesOldKey = (keys: Keyring, stored: string): boolean =>
  !stored.startsWith(keys.currentId);
