// Migrations run beside live payments, so none may keep a table that payments use for long.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { isContention, LOCK_DEADLINE_MS } from './contention';
import type { Db } from './database';
import { readHistory, refuseStrangers, scriptsOf, type Migrating, type Mode } from './schema';
import { only } from './statement';

/** Payments queue behind a migration that waits for a lock, so it soon steps aside. */
const LOCK_WAIT_MS = 150;
const PAUSE_MS = 350;
const GIVE_UP_MS = 30 * MINUTE_MS;

const TURN = sql`hashtext('money-transfer migrations')`;
const ONLINE = /^\s*(?:CREATE (?:UNIQUE )?INDEX CONCURRENTLY (\w+)|DROP INDEX CONCURRENTLY)/;

type Progress = Record<'info' | 'warn', (about: { migration: string }, news: string) => void>;

const record = (db: Db, name: string): Promise<unknown> =>
  sql`INSERT INTO kysely_migration VALUES (${name}, ${new Date().toISOString()})`.execute(db);

const runInOneCommit = (session: Db, name: string, script: string): Promise<void> =>
  session.transaction().execute(async (tx) => {
    await sql.raw(`SET LOCAL lock_timeout = ${LOCK_WAIT_MS}`).execute(tx);
    await sql.raw(script).execute(tx);
    await record(tx, name);
  });

/** An interrupted run leaves its index invalid, or whole but unrecorded. */
async function runOnline(session: Db, name: string, script: string): Promise<void> {
  const index = ONLINE.exec(script)?.[1];
  const { rows } = await sql<{ valid: boolean }>`
    SELECT indisvalid AS valid FROM pg_index WHERE indexrelid = to_regclass(${index})`.execute(
    session,
  );
  const [found] = rows;
  if (found && !found.valid) await sql.raw(`DROP INDEX CONCURRENTLY ${index}`).execute(session);
  if (!found?.valid) await sql.raw(script).execute(session);
  await record(session, name);
}

async function run(session: Db, name: string, script: string, log: Progress): Promise<void> {
  const deadlineMs = performance.now() + GIVE_UP_MS;
  for (let tries = 1; ; tries += 1) {
    try {
      return await (ONLINE.test(script) ? runOnline : runInOneCommit)(session, name, script);
    } catch (error) {
      if (!isContention(error) || performance.now() > deadlineMs) {
        throw new Error(`Migration ${name} failed: ${(error as Error).message}`, { cause: error });
      }
      if (tries % 20 === 0) log.warn({ migration: name }, 'waiting for a busy table');
      await sleep(PAUSE_MS);
    }
  }
}

/** Asks again and again, since an online index would wait for a query that waited for the lock. */
async function takeTurn(session: Db): Promise<void> {
  const attempt = sql<{ taken: boolean }>`SELECT pg_try_advisory_lock(${TURN}) AS taken`;
  while (!only((await attempt.execute(session)).rows).taken) await sleep(PAUSE_MS);
}

/**
 * Runs what is missing, one process at a time, and gives the names. Each migration is one commit,
 * so an interrupted run goes on from where it was. The exception is a migration that is a single
 * `CREATE INDEX CONCURRENTLY` or `DROP INDEX CONCURRENTLY IF EXISTS`, which blocks no writer.
 */
export const migrate = (
  db: Db,
  mode: Mode,
  features: Migrating[],
  log: Progress,
): Promise<string[]> =>
  db.connection().execute(async (session) => {
    await takeTurn(session);
    try {
      await refuseStrangers(session, features, mode);
      // An online index waits out every older transaction, and nobody queues behind it.
      await sql
        .raw(
          `SET lock_timeout = ${GIVE_UP_MS};
           CREATE TABLE IF NOT EXISTS kysely_migration (
             name varchar(255) PRIMARY KEY, "timestamp" varchar(255) NOT NULL
           )`,
        )
        .execute(session);
      const done = await readHistory(session);
      const missing = scriptsOf(features, mode).filter(([name]) => !done.includes(name));
      for (const [name, script] of missing) {
        log.info({ migration: name }, 'migrating');
        await run(session, name, script, log);
      }
      return missing.map(([name]) => name);
    } finally {
      // If this fails the session is gone, and its lock with it.
      await sql`SET lock_timeout = ${sql.lit(LOCK_DEADLINE_MS)}; SELECT pg_advisory_unlock(${TURN})`
        .execute(session)
        .catch(() => undefined);
    }
  });
