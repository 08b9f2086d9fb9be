// The real server and sandbox over HTTP, on a clock that only the test moves.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startSandbox } from '@money-transfer/sandbox/sandbox';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { findPostgres } from '../../scripts/postgres';
import { startServer } from '../src/app/server';
import { jsonClient, ok } from './client';
import { sandboxControls } from './controls';
import { createUser } from './users';

export { ok };

export const newSecret = () => randomBytes(32).toString('base64');

/** An empty PostgreSQL database when the run has a server, and PGlite in memory otherwise. */
export async function newDatabase(options = '') {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return 'memory';
  const name = `test_${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name} ${options}`);
  await admin.end();
  return { url: new URL(name, adminUrl).href };
}

export async function startWorld({ settings: overrides = {}, sandbox: sandboxOptions = {} } = {}) {
  let nowMs = Date.parse('2027-03-10T09:00:00+01:00');
  const clock = { now: () => new Date(nowMs) };
  const logs = [];
  const noticeSecret = newSecret();
  const sandbox = await startSandbox({
    port: 0,
    clock,
    apiKey: newSecret(),
    noticeSecret,
    ...sandboxOptions,
  });
  const settings = {
    mode: 'demo',
    host: '127.0.0.1',
    port: 0,
    database: overrides.database ?? (await newDatabase()),
    secretKeys: [newSecret()],
    partners: sandbox.partners,
    // Waited out in real time by every test of a partner that hangs.
    partnerTimeoutMs: 4_000,
    ...overrides,
  };
  const startNode = (change = {}) =>
    startServer(
      { ...settings, ...change },
      {
        clock,
        logTo: { write: (line) => logs.push(line) },
        detour: sandboxOptions.databaseRelay?.carry,
      },
    );
  const nodes = [await startNode()];
  sandbox.connect(nodes[0].url);

  const world = {
    sandbox,
    settings,
    clock,
    logs,
    noticeSecret,
    get server() {
      return nodes[0];
    },
    get db() {
      return nodes[0].services.db;
    },
    api: jsonClient(() => nodes[0].url),
    ...sandboxControls(sandbox.url),
    createUser: (options = undefined) => createUser(world, options),

    /** Waits until everything that is due has been done. */
    async idle() {
      await Promise.all(nodes.map((node) => node.idle()));
    },
    /** `meanwhile` runs at the new time, before the work that fell due is waited for. */
    async advance(durationMs, meanwhile = undefined) {
      await world.idle();
      nowMs += durationMs;
      await meanwhile?.();
      await world.idle();
    },
    /** Another node on the same PostgreSQL. */
    async addNode() {
      nodes.push(await startNode());
      return nodes.at(-1);
    },
    /** Needs a database that outlives its server. */
    async restart(change = {}, downForMs = 0) {
      await nodes[0].close();
      nowMs += downForMs;
      nodes[0] = await startNode(change);
      sandbox.connect(nodes[0].url);
    },
    /** Dumps PostgreSQL, and gives a function that restarts the node on what that dump restores. */
    async backUp() {
      const tool = (name, ...args) => promisify(execFile)(join(findPostgres(), name), args);
      const folder = await mkdtemp(join(tmpdir(), 'money-transfer-backup-'));
      const file = join(folder, 'wallet.dump');
      await tool(
        'pg_dump',
        '--format=custom',
        '--compress=0',
        `--file=${file}`,
        settings.database.url,
      );
      return async () => {
        settings.database = await newDatabase();
        await tool(
          'pg_restore',
          '--no-owner',
          '--single-transaction',
          `--dbname=${settings.database.url}`,
          file,
        );
        await tool('psql', settings.database.url, '-c', 'ANALYZE');
        await rm(folder, { recursive: true });
        await world.restart();
      };
    },
    async close() {
      await sandbox.close();
      await Promise.all(nodes.map((node) => node.close()));
    },
  };
  return world;
}

/** One world for a whole test file, with the sandbox's switches reset before each test. */
export function sharedWorld(options = undefined) {
  const world = {};
  beforeAll(async () => void Object.setPrototypeOf(world, await startWorld(options)));
  beforeEach(() => world.control('switches/reset', {}));
  afterAll(() => world.close());
  return world;
}
