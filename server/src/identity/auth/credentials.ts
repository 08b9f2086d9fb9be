import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { PIN_ATTEMPTS } from '@money-transfer/core/money/limits';
import type { Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { Deps } from '../../platform/platform';
import type { SecretKind } from '../tables';
import {
  guessCounter,
  type CounterTable,
  type GuessCounter,
  type GuessResult,
  type Lockout,
} from './guesses';
import { hashSecret, secretMatches, needsRehash } from './hashing';

export const LOCKOUTS: Record<SecretKind, Required<Lockout>> = {
  password: { attempts: 10, lockMs: 30 * MINUTE_MS },
  // Across all devices, so that signing in again does not buy more guesses.
  sign_in_pin: { attempts: 3 * PIN_ATTEMPTS, lockMs: DAY_MS },
  transaction_pin: { attempts: PIN_ATTEMPTS, lockMs: 30 * MINUTE_MS },
};

export interface Guess {
  userId: string;
  secret: string;
  /** The stored hash, if it has been read already. That saves a trip to the database. */
  hash?: string;
}

/** Sets a password or PIN from its hash, and lifts its lockout. */
export async function storeCredential(
  db: Db,
  credential: { userId: string; kind: SecretKind; hash: string },
): Promise<void> {
  await db
    .insertInto('credentials')
    .values(credential)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind'])
        .doUpdateSet({ hash: credential.hash, failures: 0, lockedUntil: null }),
    )
    .execute();
}

export const counterOf = (kind: SecretKind): CounterTable => ({
  table: 'credentials',
  column: 'failures',
  where: `user_id = subject::uuid AND kind = '${kind}' AND hash = checked_against`,
  ...LOCKOUTS[kind],
});

const COUNTERS: Record<SecretKind, GuessCounter> = {
  password: guessCounter(counterOf('password')),
  sign_in_pin: guessCounter(counterOf('sign_in_pin')),
  transaction_pin: guessCounter(counterOf('transaction_pin')),
};

const selectHash = statement<{ hash: string }>(
  'SELECT hash FROM credentials WHERE user_id = $1 AND kind = $2',
);

const replaceHash = statement(
  'UPDATE credentials SET hash = $4 WHERE user_id = $1 AND kind = $2 AND hash = $3',
);

export const findHash = async (
  db: Db,
  userId: string,
  kind: SecretKind,
): Promise<string | undefined> => (await selectHash(db, userId, kind))[0]?.hash;

/** Checks a guess and counts it. In a transaction, commit before refusing. `isRight` ignores a lockout. */
export async function checkCredential(
  deps: Deps<'db' | 'keys' | 'clock'>,
  kind: SecretKind,
  guess: Guess,
): Promise<GuessResult & { isRight: boolean }> {
  const { db, keys } = deps;
  const { userId, secret } = guess;
  const hash = guess.hash ?? (await findHash(db, userId, kind));
  if (!hash) return { outcome: 'wrong', attemptsLeft: LOCKOUTS[kind].attempts - 1, isRight: false };

  const isRight = await secretMatches(keys, hash, secret);
  const result = await COUNTERS[kind](deps, { subject: userId, checkedAgainst: hash, isRight });
  // The secret was replaced after its hash was read.
  if (!result) return checkCredential(deps, kind, { userId, secret });
  if (result.outcome === 'right' && needsRehash(keys, hash)) {
    await replaceHash(db, userId, kind, hash, await hashSecret(keys, userId, kind, secret));
  }
  return { ...result, isRight };
}
