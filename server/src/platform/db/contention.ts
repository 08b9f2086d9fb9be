// Work that meets a locked row gives its connection back and tries again, so a row that stays
// locked holds up only those who need it.
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@money-transfer/core/common/time';
import pg from 'pg';
import type { Db, Tx } from './database';

export const LOCK_DEADLINE_MS = 8 * SECOND_MS;
const JOB_LOCK_DEADLINE_MS = SECOND_MS;
const FIRST_PAUSE_MS = 2;
const LONGEST_PAUSE_MS = 100;

/** The result of work that skipped a locked row, and so changed nothing. */
export const BUSY = Symbol('busy');
export type Busy = typeof BUSY;

/** A row that was needed is locked. Nothing was changed, and a request gets 503. */
export class RowLocked extends Error {
  constructor() {
    super('Something else holds a lock that this needs. Try again in a moment.');
  }
}

/** A lock that was skipped, timed out or deadlocked. */
export const isContention = (error: unknown): boolean =>
  error instanceof RowLocked ||
  (error instanceof pg.DatabaseError && ['55P03', '40P01'].includes(error.code ?? ''));

export async function retryWhileBusy<Result>(
  attempt: () => Promise<Result | Busy>,
  withinMs: number = LOCK_DEADLINE_MS,
): Promise<Result> {
  const deadlineMs = performance.now() + withinMs;
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)) {
    try {
      const result = await attempt();
      if (result !== BUSY) return result;
    } catch (error) {
      if (!isContention(error)) throw error;
    }
    if (performance.now() > deadlineMs) throw new RowLocked();
    // At random, so that rivals do not return together.
    await sleep(pauseMs * Math.random());
  }
}

/** One commit. `work` runs again from its start if it meets a lock, so it acts only through `tx`. */
export const transact = <Result>(
  db: Db,
  work: (tx: Tx) => Promise<Result | Busy>,
): Promise<Result> => retryWhileBusy(() => db.transaction().execute(work));

/** For a round of jobs. It outwaits a passing lock, and leaves one that stays for the next round. */
export const transactUnlessLocked = (
  db: Db,
  work: (tx: Tx) => Promise<unknown>,
): Promise<unknown> =>
  retryWhileBusy(() => db.transaction().execute(work), JOB_LOCK_DEADLINE_MS).catch(
    (error: unknown) => (isContention(error) ? undefined : Promise.reject(error)),
  );
