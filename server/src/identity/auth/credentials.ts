import { after, DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { PIN_ATTEMPTS } from '@money-transfer/core/money/limits';
import type { Db } from '../../platform/db/database';
import { only, statement } from '../../platform/db/statement';
import type { Platform } from '../../platform/platform';
import type { SecretKind } from '../tables';
import { hashSecret, secretMatches, usesOldKey } from './hashing';

export const LOCKOUTS: Record<SecretKind, { attempts: number; lockMs: number }> = {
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

export type Verdict =
  | { outcome: 'right' }
  | { outcome: 'wrong'; attemptsLeft: number }
  | { outcome: 'locked'; minutesLeft: number; byThisGuess: boolean };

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

interface Tally {
  userId: string;
  hash: string;
  failuresBefore: number;
  lockedUntil: Date | null;
}

// Right and wrong guesses queue for the same row lock, so parallel ones are counted one by one.
// A guess counts only if it was checked against the hash that is stored now.
const countGuesses = statement<Tally>(`
  WITH held AS (
    SELECT user_id, hash, failures, locked_until, hash = ANY ($3::text[]) AS is_right
    FROM credentials WHERE user_id = ANY ($1::uuid[]) AND kind = $2
    ORDER BY user_id FOR NO KEY UPDATE
  ), counted AS (
    UPDATE credentials SET
      failures = CASE WHEN is_right THEN 0 ELSE (held.failures + 1) % $5 END,
      locked_until = CASE WHEN NOT is_right AND held.failures + 1 = $5 THEN $7::timestamptz END
    FROM held
    WHERE credentials.user_id = held.user_id AND kind = $2 AND (held.locked_until > $6) IS NOT TRUE
      AND (held.hash = ANY ($4::text[]) OR is_right AND held.failures > 0)
  )
  SELECT user_id, hash, failures AS failures_before,
    CASE WHEN locked_until > $6 THEN locked_until END AS locked_until
  FROM held`);

const replaceHash = statement(
  'UPDATE credentials SET hash = $4 WHERE user_id = $1 AND kind = $2 AND hash = $3',
);

function verdictOf(
  kind: SecretKind,
  isRight: boolean,
  tally: Tally | undefined,
  now: Date,
): Verdict {
  const { attempts, lockMs } = LOCKOUTS[kind];
  if (tally?.lockedUntil) {
    const minutesLeft = Math.ceil((tally.lockedUntil.getTime() - now.getTime()) / MINUTE_MS);
    return { outcome: 'locked', minutesLeft, byThisGuess: false };
  }
  // With no tally, the secret was erased after its hash was read.
  if (isRight && tally) return { outcome: 'right' };
  const attemptsLeft = attempts - (tally?.failuresBefore ?? 0) - 1;
  return attemptsLeft > 0
    ? { outcome: 'wrong', attemptsLeft }
    : { outcome: 'locked', minutesLeft: lockMs / MINUTE_MS, byThisGuess: true };
}

/** Checks and counts one guess for each user. In a transaction, commit before refusing. */
export async function judgeGuesses(
  deps: Platform,
  db: Db,
  kind: SecretKind,
  guesses: Guess[],
): Promise<Verdict[]> {
  const { keys, clock } = deps;
  const matches = await Promise.all(
    guesses.map(({ hash, secret }) => hash !== undefined && secretMatches(keys, hash, secret)),
  );
  const hashesThat = (match: boolean): string[] =>
    guesses.flatMap(({ hash }, index) => (hash && matches[index] === match ? hash : []));

  const now = clock.now();
  const { attempts, lockMs } = LOCKOUTS[kind];
  const userIds = guesses.map(({ userId }) => userId);
  const [right, wrong] = [hashesThat(true), hashesThat(false)];
  const rows = await countGuesses(
    db,
    userIds,
    kind,
    right,
    wrong,
    attempts,
    now,
    after(now, lockMs),
  );
  const tallies = new Map(rows.map((row) => [row.userId, row]));

  return Promise.all(
    guesses.map(async (guess, index) => {
      const { userId, secret } = guess;
      const tally = tallies.get(userId);
      if (tally && tally.hash !== guess.hash) {
        return only(await judgeGuesses(deps, db, kind, [{ ...guess, hash: tally.hash }]));
      }
      const verdict = verdictOf(kind, matches[index] === true, tally, now);
      if (tally && verdict.outcome === 'right' && usesOldKey(keys, tally.hash)) {
        await replaceHash(db, userId, kind, tally.hash, await hashSecret(keys, kind, secret));
      }
      return verdict;
    }),
  );
}
