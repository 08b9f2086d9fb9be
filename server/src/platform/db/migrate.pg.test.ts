import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { newDatabase } from '../../../test/harness';
import { adminOf } from '../../../test/outages';
import { FEATURES } from '../../app/features';
import { openDatabase } from './open';
import { migrate } from './migrate';
import { scriptsOf } from './schema';

const log = pino({ level: 'silent' });
const BOOKS = { '001-books': 'CREATE TABLE books (id int); INSERT INTO books VALUES (1), (2);' };
const INDEX = { '002-index': 'CREATE UNIQUE INDEX CONCURRENTLY books_by_id ON books (id);' };

async function withBooks() {
  const location = await newDatabase();
  const { db, close } = await openDatabase(location, log);
  onTestFinished(close);
  const run = (migrations) => migrate(db, 'demo', [{ migrations: BOOKS }, { migrations }], log);
  await run({});
  const [admin, holder] = [await adminOf(location), await adminOf(location)];
  const rowsOf = async (text) => (await admin.query(text)).rows;
  const waiting = () =>
    rowsOf(`SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return { run, holder, rowsOf, waiting };
}

test('a migration that meets a busy table lets writers by, and runs when it is free', async () => {
  const { run, holder, rowsOf, waiting } = await withBooks();
  await holder.query('BEGIN; SELECT FROM books');
  const running = run({ '002-column': 'ALTER TABLE books ADD name text' });
  await expect.poll(waiting).toHaveLength(1);

  await rowsOf('INSERT INTO books VALUES (3)');
  await holder.query('COMMIT');
  expect(await running).toEqual(['002-column']);
});

test('an index is built beside writers, and again if its build was interrupted', async () => {
  const { run, holder, rowsOf, waiting } = await withBooks();
  const validity = () =>
    rowsOf(`SELECT indisvalid FROM pg_index WHERE indrelid = 'books'::regclass`);
  await holder.query('BEGIN; INSERT INTO books VALUES (3)');
  const interrupted = run(INDEX).catch(({ message }) => message);
  await expect.poll(waiting).toHaveLength(1);
  await rowsOf('INSERT INTO books VALUES (4)');

  await rowsOf(`SELECT pg_terminate_backend(${(await waiting())[0].pid})`);
  expect(await interrupted).toContain('002-index failed');
  await holder.query('COMMIT');
  expect(await validity()).toEqual([{ indisvalid: false }]);
  expect(await run(INDEX)).toEqual(['002-index']);
  expect(await validity()).toEqual([{ indisvalid: true }]);

  await rowsOf(`DELETE FROM kysely_migration WHERE name = '002-index'`);
  expect(await run(INDEX)).toEqual(['002-index']);
});

test('a migration that fails leaves nothing of itself, and keeps those before it', async () => {
  const { run, rowsOf } = await withBooks();
  const broken = { ...INDEX, '003-broken': 'DELETE FROM books; SELECT 1 / 0' };
  await expect(run(broken)).rejects.toThrow('Migration 003-broken failed: division by zero');
  expect(await rowsOf('SELECT FROM books')).toHaveLength(2);
  expect(await run(INDEX)).toEqual([]);
});

test('no migration reads a large table while it keeps writers out of any', async () => {
  const SMALL = /^(flags|sms_challenges|agent|chores|scheduled_jobs|secret_keys|products|banks)/;
  const dump = new URL('../../../test/upgrades/releases/1.0.0.sql', import.meta.url);
  const admin = await adminOf(await newDatabase());
  await admin.query(`${readFileSync(dump, 'utf8')}; RESET search_path`);
  const rowsOf = async (text) => (await admin.query(text)).rows;
  const done = (await rowsOf('SELECT name FROM kysely_migration')).map(({ name }) => name);
  const readsByTable = () =>
    rowsOf(`SELECT relid, relname, seq_scan + coalesce(idx_scan, 0) AS reads
      FROM pg_stat_xact_user_tables`);
  const offences = [];

  for (const [name, script] of scriptsOf(FEATURES, 'production')) {
    if (done.includes(name)) continue;
    if (script.includes('CONCURRENTLY')) {
      await admin.query(script);
      continue;
    }
    await admin.query('BEGIN');
    const before = new Map((await readsByTable()).map((table) => [table.relid, table.reads]));
    await admin.query(script);
    const locks = await rowsOf(`SELECT relation FROM pg_locks
      WHERE pid = pg_backend_pid() AND mode ~ '^(Share|ShareRowExclusive|Exclusive|AccessExclusive)Lock'`);
    const read = (await readsByTable()).filter(
      ({ relid, relname, reads }) => (before.get(relid) ?? reads) !== reads && !SMALL.test(relname),
    );
    await admin.query('COMMIT');
    if (locks.some(({ relation }) => before.has(relation))) {
      offences.push(...read.map(({ relname }) => `${name} reads ${relname}`));
    }
  }
  expect(offences).toEqual([]);
});
