// Counting wrong guesses: at a password, a PIN or an SMS code, by a user or by an agent.
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { batched } from '../../platform/batched';
import { BUSY, RowLocked, type Busy } from '../../platform/db/contention';
import { namedStatement } from '../../platform/db/statement';
import type { Deps } from '../../platform/platform';

export interface Lockout {
  attempts: number;
  /** Needs a `locked_until` column. Without it, a lockout lasts until the count is cleared. */
  lockMs?: number;
}

export interface CounterTable extends Lockout {
  table: string;
  /** The column that holds the count of wrong guesses in a row. */
  column: string;
  /** SQL that finds a guess's row, from `subject` and `checked_against`, which are text. */
  where: string;
}

export interface CheckedGuess {
  subject: string;
  /** The hash that it was compared with, so that it does not count against a newer secret. */
  checkedAgainst?: string;
  isRight: boolean;
}

export type GuessResult =
  | { outcome: 'right' }
  | { outcome: 'wrong'; attemptsLeft: number }
  | { outcome: 'locked'; minutesLeft: number; byThisGuess: boolean };

type CounterDeps = Deps<'db' | 'clock'>;

/** Undefined if the guess has no row. In a transaction, commit before refusing. */
export type GuessCounter = (
  deps: CounterDeps,
  guess: CheckedGuess,
) => Promise<GuessResult | undefined>;

/** A row as it stood before the guess. */
export interface Count {
  isRight: boolean;
  hasRow: boolean;
  /** Null if the row is missing, or was skipped because something else holds it. */
  failures: number | null;
  isLockedOut: boolean;
  lockedUntil: Date | null;
}

// Pieces that count the guesses in `asked`, and give each one's `Count` in `judged`.
// Right and wrong guesses need the same row lock, so parallel ones are counted one by one, and a
// right one cannot overtake the wrong ones before it. A right one usually writes nothing.
export function countingPieces({ table, column, where, attempts, lockMs }: CounterTable): string {
  const isLast = `NOT is_right AND guess.failures + 1 >= ${attempts}`;
  const next = 'CASE WHEN is_right THEN 0 ELSE guess.failures + 1 END';
  const assignments = lockMs
    ? `${column} = CASE WHEN ${isLast} THEN 0 ELSE ${next} END,
      locked_until = CASE WHEN ${isLast} THEN $now::timestamptz + interval '${lockMs} ms' END`
    : `${column} = ${next}`;

  return `
    guess AS (
      SELECT *, (failures >= ${attempts} OR locked_until > $now::timestamptz) IS TRUE AS is_locked_out
      FROM asked LEFT JOIN LATERAL (
        SELECT ${column} AS failures, ${lockMs ? '' : 'NULL::timestamptz AS '}locked_until
        FROM ${table} WHERE ${where} FOR NO KEY UPDATE SKIP LOCKED
      ) AS held ON true
    ), counted AS (
      UPDATE ${table} SET ${assignments} FROM guess
      WHERE ${where} AND NOT is_locked_out AND guess.failures <> ${next}
    ), judged AS (
      SELECT *, failures IS NOT NULL OR EXISTS (SELECT FROM ${table} WHERE ${where} OFFSET 0) AS has_row
      FROM guess
    )`;
}

export function resultOf(
  { attempts, lockMs = Infinity }: Lockout,
  { isRight, hasRow, failures, isLockedOut, lockedUntil }: Count,
  now: Date,
): GuessResult | Busy | undefined {
  if (failures === null) return hasRow ? BUSY : undefined;
  if (isLockedOut) {
    const leftMs = lockedUntil ? lockedUntil.getTime() - now.getTime() : lockMs;
    return { outcome: 'locked', minutesLeft: Math.ceil(leftMs / MINUTE_MS), byThisGuess: false };
  }
  if (isRight) return { outcome: 'right' };
  const attemptsLeft = attempts - failures - 1;
  return attemptsLeft > 0
    ? { outcome: 'wrong', attemptsLeft }
    : { outcome: 'locked', minutesLeft: lockMs / MINUTE_MS, byThisGuess: true };
}

/** A right guess clears the count, and the last wrong one starts the lockout. */
export function guessCounter(counter: CounterTable): GuessCounter {
  const writeCounts = namedStatement<Count>(`
    WITH asked AS (
      SELECT * FROM unnest($subjects::text[], $checkedAgainst::text[], $areRight::boolean[])
        WITH ORDINALITY AS asked (subject, checked_against, is_right)
    ), ${countingPieces(counter)}
    SELECT is_right, failures, is_locked_out, locked_until, has_row FROM judged ORDER BY ordinality`);

  async function count(
    { db, clock }: CounterDeps,
    guesses: CheckedGuess[],
  ): Promise<(GuessResult | Busy | undefined)[]> {
    const now = clock.now();
    const counts = await writeCounts(db, {
      subjects: guesses.map(({ subject }) => subject),
      checkedAgainst: guesses.map(({ checkedAgainst }) => checkedAgainst),
      areRight: guesses.map(({ isRight }) => isRight),
      now,
    });
    return counts.map((before) => resultOf(counter, before, now));
  }
  const countInBatch = batched<CheckedGuess, GuessResult | undefined, CounterDeps>(
    count,
    ({ subject }) => subject,
  );

  return async (deps, guess) => {
    if (!deps.db.isTransaction) return countInBatch(deps, guess);
    const [result] = await count(deps, [guess]);
    // The whole transaction starts again, so that it holds no connection while it waits.
    if (result === BUSY) throw new RowLocked();
    return result;
  };
}
