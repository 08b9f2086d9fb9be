import { MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { createRelay } from '@money-transfer/sandbox/database/relay';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { findPgBouncer, startPgBouncer } from '../../../../scripts/pgbouncer';
import { openFeed } from '../../../test/alerts';
import { newDatabase, ok } from '../../../test/harness';
import {
  adminOf,
  errorsIn,
  healthOf,
  payOnceBack,
  relayedUrl,
  startRelayedWorld,
  worldAt,
} from '../../../test/outages';
import { audit } from '../../operator/audit/audit';
import { openDatabase } from './open';

async function open(location, role) {
  const database = await openDatabase(location, pino({ level: 'silent' }), { role });
  onTestFinished(database.close);
  return database;
}

const nameOf = ({ url }) => new URL(url).pathname.slice(1);

/** Through every kind of value that a server's settings could bend: names, ₦, days and times. */
async function expectToWork(world) {
  const user = await world.createUser({ balanceKobo: naira(1_000) });
  const feed = await openFeed(world.server, user);
  const payments = await Promise.all(
    Array.from({ length: 5 }, () => payOnceBack(user, user.airtime(naira(100)))),
  );
  await expect.poll(feed.alerts).toHaveLength(5);
  expect(feed.alerts()[0].body).toContain('₦');
  expect(await ok(user.api.get(`/transactions/${payments[0].id}`))).toMatchObject({
    status: 'successful',
    createdAt: world.clock.now().toISOString(),
  });
  expect(await world.db.selectFrom('wallets').selectAll().execute()).toMatchObject([
    { spentDay: '2027-03-10', spentKobo: naira(500) },
  ]);
  expect((await audit(world.db)).faults).toEqual([]);
}

test('a listening connection that dies silently is replaced, and feeds catch up', async () => {
  const world = await startRelayedWorld();
  onTestFinished(world.close);
  const user = await world.createUser();
  const feed = await openFeed(world.server, user);
  await world.control('database/cut', { connections: 'listening' });
  await user.credit(100);

  await expect.poll(feed.alerts).toHaveLength(1);
  expect(errorsIn(world)).toContainEqual(expect.objectContaining({ msg: 'database unavailable' }));
});

test('a node that vanishes does not keep a wallet locked', async () => {
  const relay = createRelay();
  onTestFinished(relay.close);
  const world = await worldAt(await newDatabase());
  const user = await world.createUser({ balanceKobo: naira(100) });
  const { db } = await open({ url: await relayedUrl(relay, world.settings.database.url) }, 'node');
  const tx = await db.startTransaction().execute();
  await tx.updateTable('wallets').set({ balanceKobo: 0 }).execute();
  relay.play('silent');

  await payOnceBack(user, user.airtime(naira(100)));
  relay.play('down');
});

test('a request’s statements have deadlines, and long work has longer ones', async () => {
  const { db, patientDb } = await open(await newDatabase(), 'node');
  const deadlines = sql`
    SELECT current_setting('statement_timeout') AS statement, current_setting('lock_timeout') AS lock`;
  expect((await deadlines.execute(db)).rows).toEqual([{ statement: '10s', lock: '8s' }]);
  expect((await deadlines.execute(patientDb)).rows).toEqual([{ statement: '1d', lock: '8s' }]);
});

test('a database that turns read-only gives 503, and can still be audited', async () => {
  const world = await worldAt(await newDatabase());
  const { database } = world.settings;
  const user = await world.createUser({ balanceKobo: naira(100) });
  const admin = await adminOf(database);
  await admin.query(`ALTER DATABASE ${nameOf(database)} SET default_transaction_read_only = on`);
  await admin.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);

  await expect.poll(healthOf(world)).toContain('read-only');
  const body = user.airtime(naira(100));
  expect((await user.raw.post('/payments', body)).status).toBe(503);
  await expect(open(database, 'command')).rejects.toThrow('read-only');
  expect((await audit((await open(database, 'reader')).db)).faults).toEqual([]);

  await admin.query(`ALTER DATABASE ${nameOf(database)} RESET default_transaction_read_only`);
  await payOnceBack(user, body);
});

test('a column that a migration adds costs a prepared statement one try', async () => {
  const world = await worldAt(await newDatabase());
  const user = await world.createUser({ balanceKobo: naira(1_000) });
  const feed = await openFeed(world.server, user);
  await (await adminOf(world.settings.database)).query('ALTER TABLE alerts ADD later int');
  await expect.poll(async () => (await user.raw.get('/alerts')).status).toBe(200);
  await world.control('credit', { accountNumber: user.accountNumber, amountKobo: 100 });
  await expect.poll(feed.alerts).toHaveLength(1);
});

test.each([
  [10, 'ahead of'],
  [-10, 'behind'],
])('a node whose clock is %i minutes off takes itself out, and says why', async (minutes, how) => {
  const world = await worldAt(await newDatabase());
  const user = await world.createUser({ balanceKobo: naira(100) });
  const body = user.airtime(naira(100));
  const realNow = Date.now;
  const wrong = vi.spyOn(Date, 'now').mockImplementation(() => realNow() + minutes * MINUTE_MS);
  onTestFinished(() => wrong.mockRestore());

  const cause = new RegExp(`clock is (59\\d|600) s ${how} the database's`);
  expect((await user.raw.post('/payments', body)).status).toBe(503);
  expect(await healthOf(world)()).toMatch(cause);
  await expect(open(world.settings.database, 'node')).rejects.toThrow(cause);

  wrong.mockRestore();
  await payOnceBack(user, body);
});

describe('a database', () => {
  test('with another DateStyle, time zone and isolation works', async () => {
    const database = await newDatabase();
    const admin = await adminOf(database);
    for (const setting of [
      `DateStyle = 'SQL, DMY'`,
      `TimeZone = 'Pacific/Honolulu'`,
      `client_encoding = 'LATIN1'`,
      `default_transaction_isolation = 'serializable'`,
    ]) {
      await admin.query(`ALTER DATABASE ${nameOf(database)} SET ${setting}`);
    }
    await expectToWork(await worldAt(database));
  });

  test('works for an owner who is no superuser, and whose password has a comma and an @', async () => {
    const direct = await newDatabase();
    const [admin, owner] = [await adminOf(direct), `${nameOf(direct)}_owner`];
    await admin.query(
      `CREATE ROLE ${owner} LOGIN; ALTER DATABASE ${nameOf(direct)} OWNER TO ${owner}`,
    );
    const relay = createRelay();
    onTestFinished(relay.close);
    const url = (await relayedUrl(relay, direct.url)).replace('postgres@', `${owner}:a,b@c@`);
    const world = await worldAt({ url });
    const sessions = async () =>
      (await admin.query(`SELECT pid FROM pg_stat_activity WHERE usename = '${owner}'`)).rows;
    const before = await sessions();

    relay.cut();
    await expect.poll(() => world.logs.join()).toContain('database available again');
    await expect.poll(sessions).not.toContainEqual(before[0]);
    await expectToWork(world);
  });

  test('in LATIN1 is refused', async () => {
    const database = await newDatabase(`TEMPLATE template0 ENCODING 'LATIN1'`);
    await expect(open(database, 'node')).rejects.toThrow('encoding is LATIN1');
  });

  test('is found among several hosts, also when the first stops being the primary', async () => {
    const { url } = await newDatabase();
    const relays = [createRelay(), createRelay(), createRelay()];
    const hosts = [];
    for (const relay of relays) {
      onTestFinished(relay.close);
      hosts.push(new URL(await relayedUrl(relay, url)).host);
    }
    const several = {
      url: `${url.replace(new URL(url).host, hosts)}?target_session_attrs=primary`,
    };
    const [dead, first, second] = relays;
    dead.play('down');
    first.play('read_only');
    second.play('read_only');
    await expect(open(several, 'node')).rejects.toThrow(`[${hosts[2]}] The database is read-only`);

    first.play('ok');
    const world = await worldAt(several);
    first.play('read_only');
    await expect.poll(healthOf(world)).toContain('read-only');
    expect(await healthOf(world)()).not.toContain('127.0.0.1');
    second.play('ok');
    await expect.poll(healthOf(world)).toBe('ok');
    await expectToWork(world);
  });

  test('whose hosts are listed in the query is refused', () =>
    expect(open({ url: 'postgres:///wallet?host=127.0.0.1,127.0.0.1' }, 'node')).rejects.toThrow(
      'must list several hosts as',
    ));
});

describe.skipIf(!findPgBouncer())('PgBouncer', () => {
  async function pooled(settings) {
    const pooler = await startPgBouncer((await newDatabase()).url, settings);
    onTestFinished(pooler.stop);
    return pooler;
  }

  test('in session mode works, also after a cut', async () => {
    const relay = createRelay();
    onTestFinished(relay.close);
    const { url } = await pooled({ pool_mode: 'session' });
    const world = await worldAt({ url: await relayedUrl(relay, url) });
    relay.cut();
    await expect.poll(() => world.logs.join()).toContain('database available again');
    await expectToWork(world);
  });

  test.each([
    { pool_mode: 'transaction' },
    { pool_mode: 'transaction', server_round_robin: 1, min_pool_size: 3 },
    { pool_mode: 'statement' },
  ])('is refused with %j', async (settings) => {
    await expect(open(await pooled(settings), 'node')).rejects.toThrow('Use session pooling');
  });
});
