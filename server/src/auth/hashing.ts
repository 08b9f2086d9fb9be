import { hash, verify } from '@node-rs/argon2';
import AsyncLock from 'async-lock';
import type { Keyring } from '../keyring';
import type { SecretKind } from './tables';

const PASSWORD_COST = { memoryCost: 19 * 1024, timeCost: 2 };
// No cost protects 10,000 values. The pepper and the lockouts do, so PINs are kept cheap.
const PIN_COST = { memoryCost: 64, timeCost: 1 };

// Node hashes on four threads. Passwords get three, so no payment's PIN waits behind sign-ins.
const PASSWORD_THREADS = 3;
const threads = new AsyncLock({ maxPending: Infinity });
let turn = 0;

function inTurn<Result>(isPin: boolean, work: () => Promise<Result>): Promise<Result> {
  return isPin ? work() : threads.acquire(String(turn++ % PASSWORD_THREADS), work);
}

/** Argon2id, salted, with a pepper from outside the database whose id leads the result. */
export async function hashSecret(keys: Keyring, kind: SecretKind, secret: string): Promise<string> {
  const cost = kind === 'password' ? PASSWORD_COST : PIN_COST;
  const options = { ...cost, secret: keys.pepper(keys.currentId) };
  return keys.currentId + (await inTurn(cost === PIN_COST, () => hash(secret, options)));
}

export function secretMatches(keys: Keyring, stored: string, guess: string): Promise<boolean> {
  const start = stored.indexOf('$');
  const options = { secret: keys.pepper(stored.slice(0, start)) };
  const isPin = stored.includes(`$m=${PIN_COST.memoryCost},`);
  return inTurn(isPin, () => verify(stored.slice(start), guess, options));
}

export const usesOldKey = (keys: Keyring, stored: string): boolean =>
  !stored.startsWith(keys.currentId);
