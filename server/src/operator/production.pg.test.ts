import { naira } from '@money-transfer/core/money/naira';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import getPort from 'get-port';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { inboxOf, received, registerToken } from '../../test/alerts';
import { newDatabase, newSecret, ok, startWorld } from '../../test/harness';
import { PASSWORD } from '../../test/users';
import { readProductionSettings } from '../app/production-settings';
import { startServer } from '../app/server';
import { countKeyUse } from './keys/usage';
import { reseal } from './keys/reseal';

async function production(settings = {}) {
  const world = await startWorld({ settings: { mode: 'production', ...settings } });
  onTestFinished(() => world.close());
  return world;
}

it('names every setting that is wrong, and shows no value', () => {
  const env = {
    DATABASE_URL: 'mysql://root:hunter2@db',
    SECRET_KEYS: 'hunter2',
    BANK_URL: 'http://bank.example',
    PORT: 'eighty',
    BILLER_URL: 'https://biller.example/?key=hunter2',
    BILLER_API_KEY: 'hunter2\nhunter2',
    TRUSTED_PROXIES: 'loopback, 10.0.0.0/33',
    RETIRED_KEYS: 'hunter2',
    BANK_MAX_OPEN_CALLS: '0',
  };
  for (const fault of [
    'DATABASE_URL must start',
    'SECRET_KEYS must be base64',
    'BANK_URL must be an https',
    'PORT must be a port',
    'SMS_URL is not set',
    'BILLER_URL must have no ?',
    'BILLER_API_KEY must be plain',
    'TRUSTED_PROXIES must be addresses',
    'RETIRED_KEYS must be base64',
    'BANK_MAX_OPEN_CALLS must be at least 1',
  ]) {
    expect(() => readProductionSettings(env)).toThrow(fault);
  }
  expect(() => readProductionSettings(env)).not.toThrow('hunter2');
  expect(() =>
    readProductionSettings({ DATABASE_URL: 'postgres://me:hunter#2@db/wallet' }),
  ).toThrow('DATABASE_URL cannot be read');
  expect(() => readProductionSettings({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' })).not.toThrow(
    'TRUSTED',
  );
});

it('starts with no push gateway, and then alerts by the feed and by SMS', async () => {
  const world = await production();
  const env = { DATABASE_URL: world.settings.database.url, SECRET_KEYS: newSecret() };
  for (const name of ['bank', 'biller', 'issuer', 'sms']) {
    const { url, apiKey, noticeSecrets } = world.settings.partners[name];
    env[`${name.toUpperCase()}_URL`] = url;
    env[`${name.toUpperCase()}_API_KEY`] = apiKey;
    env[`${name.toUpperCase()}_NOTICE_SECRETS`] = noticeSecrets[0];
  }
  expect(() => readProductionSettings({ ...env, PUSH_API_KEY: 'key' })).toThrow(
    'PUSH_URL is not set',
  );
  await world.restart({ partners: readProductionSettings(env).partners });

  const user = await world.createUser();
  await registerToken(user, { kind: 'fcm' });
  await user.credit(naira(500));
  await world.advance(MINUTE_MS);
  expect(await received(world, user)).toMatchObject({ sms: [{}], push: [] });
  expect((await inboxOf(user))[0].delivery.push.outcome).toBe('feed');
});

it('migrates once when nodes start together, and refuses the other mode and a newer database', async () => {
  const world = await production();
  const settings = { ...world.settings, logLevel: 'silent', database: await newDatabase() };
  const nodes = await Promise.all([1, 2, 3].map(() => startServer(settings)));
  const { db } = nodes[0].services;
  expect(await db.selectFrom('installation').selectAll().execute()).toEqual([
    { mode: 'production' },
  ]);
  await expect(startServer({ ...settings, mode: 'demo' })).rejects.toThrow(
    'This is a production database',
  );

  await sql`INSERT INTO kysely_migration VALUES ('999-later', '2030-01-01')`.execute(db);
  await expect(startServer(settings)).rejects.toThrow('newer than this release');
  await Promise.all(nodes.map((node) => node.close()));
});

it('rotates its secret key with nobody locked out', async () => {
  const world = await production();
  const [oldKey, newKey] = [world.settings.secretKeys[0], newSecret()];
  const user = await world.createUser({ balanceKobo: naira(500) });
  const start = (secretKeys) => startServer({ ...world.settings, logLevel: 'silent', secretKeys });

  await expect(start([newKey])).rejects.toThrow('still guards 3 passwords and PINs');
  await world.restart({ secretKeys: [newKey, oldKey] });
  await ok(user.raw.post('/payments', user.airtime(naira(100))));
  const phone = await user.addDevice();
  const { keys } = world.server.services;
  expect(await reseal(world.db, keys)).toBe(1);
  expect(await countKeyUse(world.db)).toEqual([{ id: keys.currentId, credentials: 3, sealed: 1 }]);

  await world.restart({ secretKeys: [newKey] });
  await ok(phone.raw.post('/payments', user.airtime(naira(100))));
});

it('retires a key that dormant users need: their secrets work, and its tokens do not', async () => {
  const world = await production();
  const [oldKey, newKey] = [world.settings.secretKeys[0], newSecret()];
  const user = await world.createUser({ balanceKobo: naira(500) });
  const retired = { secretKeys: [newKey], retiredKeys: [oldKey] };
  const start = (keys) => startServer({ ...world.settings, logLevel: 'silent', ...keys });

  await expect(start(retired)).rejects.toThrow('run `money-transfer keys --reseal`');
  await world.restart({ secretKeys: [newKey, oldKey] });
  await reseal(world.db, world.server.services.keys);
  await ok(user.raw.get('/wallet'));
  await world.restart(retired);
  await expect(start({ secretKeys: [newKey], retiredKeys: [] })).rejects.toThrow(
    'Put it in RETIRED_KEYS',
  );
  expect((await user.raw.get('/wallet')).status).toBe(401);

  const phone = await user.addDevice();
  await world.restart({ secretKeys: [newKey], retiredKeys: [] });
  await ok(phone.raw.post('/payments', user.airtime(naira(100))));
});

it('keeps metrics off the public port, and secrets out of its log', async () => {
  const port = await getPort();
  const world = await production({ metrics: { host: '127.0.0.1', port } });
  const user = await world.createUser();
  await world.control('switches', { payment: 'down', sms: 'fail' });
  await user.credit(naira(500));
  await ok(user.pay(user.transfer(naira(100))));
  await world.advance(MINUTE_MS);

  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain('money_transfer_oldest_pending_seconds{lane="bank"} 60');
  expect(metrics).toContain('money_transfer_oldest_undelivered_alert_seconds{lane="sms"} 60');
  expect(metrics).toContain('money_transfer_lane_wait_seconds{lane="mtn"} 0');
  expect(metrics).toContain('money_transfer_partner_errors_total{partner="bank"} 2');
  expect((await world.api.get('/metrics')).status).toBe(404);
  expect((await world.api.get('/app')).status).toBe(404);

  expect(world.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/payments', statusCode: 200 }),
  );
  const { apiKey } = world.sandbox.partners.bank;
  for (const secret of [
    PASSWORD,
    user.accessToken,
    user.refreshToken,
    user.phone.slice(4),
    '0123456789',
    apiKey,
    '"pin"',
  ]) {
    expect(world.logs.join()).not.toContain(secret);
  }
});
