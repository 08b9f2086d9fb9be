// One user's row is held from another session, as a stray psql would hold it. A bystander must be
// served meanwhile, and no batch may queue for the lock, since everyone in it would wait too.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { acknowledge, inboxOf, registerToken } from './alerts';
import { ok, sharedWorld } from './harness';
import { PASSWORD, SIGN_IN_PIN } from './users';

const world = sharedWorld();

/** Several times the connections in the pool. */
const MANY = 40;

const many = (send) => Promise.all(Array.from({ length: MANY }, send));
const statusesOf = (replies) => [...new Set(replies.map(({ status }) => status))].sort();
const auth = (step, body) => world.api.post(`/auth/${step}`, body);
const twoUsers = async () => [
  await world.createUser({ balanceKobo: 1_000_000 }),
  await world.createUser(),
];

const ROWS_OF_USER = {
  credentials: 'user_id = $1',
  devices: 'user_id = $1',
  inboxes: 'user_id = $1',
  alerts: 'user_id = $1',
  alert_deliveries: 'alert_id IN (SELECT id FROM alerts WHERE user_id = $1)',
  rate_windows: "key = 'user:' || $1",
};

/** Commits that take turns wait briefly for a lock, on a small part of the pool. */
const IN_TURN = { mayQueue: 4 };

const COUNT_QUEUED = `
  WITH RECURSIVE queued (pid) AS (
    SELECT $1::int
    UNION SELECT session.pid FROM pg_stat_activity AS session, queued
    WHERE datname = current_database() AND queued.pid = ANY (pg_blocking_pids(session.pid))
  )
  SELECT count(*)::int - 1 AS count FROM queued`;

async function connect() {
  const client = new pg.Client(world.settings.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Gives the release, which checks how many connections ever queued behind the lock at once. */
async function hold(table, user, { mayQueue = 0 } = {}) {
  const [holder, watcher] = [await connect(), await connect()];
  await holder.query('BEGIN');
  const select = `SELECT pg_backend_pid() AS pid FROM ${table} WHERE ${ROWS_OF_USER[table]} FOR UPDATE`;
  const [{ pid }] = (await holder.query(select, [user.id])).rows;

  let [isHeld, mostQueued] = [true, 0];
  const watching = (async () => {
    for (; isHeld; await sleep(20)) {
      mostQueued = Math.max(mostQueued, (await watcher.query(COUNT_QUEUED, [pid])).rows[0].count);
    }
  })();
  const stopWatching = () => ((isHeld = false), watching);
  onTestFinished(stopWatching);

  return async () => {
    await stopWatching();
    await holder.query('ROLLBACK');
    expect(mostQueued).toBeLessThanOrEqual(mayQueue);
  };
}

/** Goes through each batch: rate windows, PINs, alerts, their outcomes and acknowledgements. */
async function expectServed(user) {
  await ok(auth('unlock', { refreshToken: user.refreshToken, pin: SIGN_IN_PIN }));
  await registerToken(user);
  await ok(user.api.patch('/alerts/settings', { smsFromKobo: 5_000 }));
  await user.credit(5_000);
  const [alert] = await inboxOf(user);
  await ok(acknowledge(world.server, user, [alert]));
  await ok(user.api.post(`/alerts/${alert.id}/read`));
  await ok(user.pay(user.airtime(5_000)));
  await expect
    .poll(async () => (await ok(user.api.get(`/alerts/${alert.id}`))).delivery)
    .toMatchObject({
      push: { outcome: expect.any(String) },
      sms: { outcome: 'sent' },
      acknowledgedAt: expect.any(String),
    });
}

/**
 * Gives the replies to requests that had to wait. On a slow machine some meet their deadline
 * before the bystander is done, and are sent again as a client would.
 */
async function whileHeld(table, user, bystander, requests, options = undefined) {
  const release = await hold(table, user, options);
  let isHeld = true;
  const early = [];
  const waiting = requests.map((send) =>
    many(async () => {
      let reply = await send();
      while (reply.status === 503) reply = await send();
      if (isHeld) early.push(reply);
      return reply;
    }),
  );
  await expectServed(bystander);
  expect(early).toEqual([]);
  isHeld = false;
  await release();
  return Promise.all(waiting);
}

test('held credentials delay only their user, and every guess still counts once', async () => {
  const [user, bystander] = await twoUsers();
  const [payments, unlocks] = await whileHeld('credentials', user, bystander, [
    () => user.pay(user.airtime(5_000, { pin: '0000' })),
    () => auth('unlock', { refreshToken: user.refreshToken, pin: SIGN_IN_PIN }),
  ]);
  expect(payments.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
  expect(statusesOf(unlocks)).toEqual([200]);
});

test('a held device delays only its user, whose activity is not lost', async () => {
  const [user, bystander] = await twoUsers();
  await world.advance(4 * MINUTE_MS);
  const [reads] = await whileHeld('devices', user, bystander, [() => user.raw.get('/wallet')]);
  expect(statusesOf(reads)).toEqual([200]);
  await world.advance(14 * MINUTE_MS);
  expect((await user.raw.get('/wallet')).body.code).toBe('token_expired');
});

test('requests that change a held device do not use up the pool', async () => {
  const [user, bystander] = await twoUsers();
  const replies = await whileHeld(
    'devices',
    user,
    bystander,
    [
      () => auth('refresh', { refreshToken: user.refreshToken }),
      () => user.raw.put('/devices/current/biometrics'),
      () => user.raw.delete('/devices/current/push-token'),
    ],
    IN_TURN,
  );
  expect(statusesOf(replies.flat())).toEqual([200]);
});

test('a held inbox delays only its user, even when a credit shares its batch', async () => {
  const [user, bystander] = await twoUsers();
  const replies = await whileHeld(
    'inboxes',
    user,
    bystander,
    [
      () => user.raw.post('/alerts/read', { upToPosition: 1 }),
      () => user.raw.patch('/alerts/settings', { hideAmounts: true }),
    ],
    IN_TURN,
  );
  expect(statusesOf(replies.flat())).toEqual([200]);

  const release = await hold('inboxes', user);
  const credit = user.credit(7_000);
  await expectServed(bystander);
  await release();
  await credit;
  expect(await user.balanceKobo()).toBe(1_007_000);
});

test('held alerts delay only their own acknowledgements', async () => {
  const [user, bystander] = await twoUsers();
  const alerts = await inboxOf(user);
  const [replies] = await whileHeld('alerts', user, bystander, [
    () => acknowledge(world.server, user, alerts),
  ]);
  expect(statusesOf(replies)).toEqual([200]);
  expect((await inboxOf(user))[0].delivered).toBe(true);
});

test.each(['alerts', 'alert_deliveries'])(
  'a push and an SMS that end while their %s rows are held delay no other outcome',
  async (table) => {
    const [user, bystander] = await twoUsers();
    await registerToken(user);
    await ok(user.api.patch('/alerts/settings', { smsFromKobo: 5_000 }));
    await world.idle();

    // The gateways' answers are kept back until the rows are held.
    const { partners } = world.server.services;
    const { call } = partners;
    onTestFinished(() => void (partners.call = call));
    const answers = [];
    partners.call = async (request) => {
      const reply = await call(request);
      if (request.body?.phone === user.phone) await new Promise((go) => answers.push(go));
      return reply;
    };
    await user.credit(7_000);
    await expect.poll(() => answers.length).toBe(2);
    const release = await hold(table, user);
    partners.call = call;
    for (const answer of answers) answer();

    await expectServed(bystander);
    expect((await inboxOf(user))[0].delivery).toMatchObject({ push: null, sms: null });
    await release();
    // Past the lease, in case the outcomes gave up waiting.
    await world.advance(MINUTE_MS);
    expect((await inboxOf(user))[0].delivery).toMatchObject({
      push: { outcome: expect.any(String) },
      sms: { outcome: 'sent' },
    });
    expect(await world.db.selectFrom('alertDeliveries').selectAll().execute()).toEqual([]);
  },
);

test('a held rate window delays only its user', async () => {
  const [user, bystander] = await twoUsers();
  const [reads] = await whileHeld('rate_windows', user, bystander, [() => user.raw.get('/wallet')]);
  expect(statusesOf(reads)).toEqual([200]);
});

test('a held user’s PIN reset holds up nobody else’s', async () => {
  const users = await twoUsers();
  for (const { phone } of users) {
    const challenge = await ok(auth('recovery', { phone }));
    await world.idle();
    const code = await world.lastCode(phone);
    const pass = await ok(auth('recovery/verify', { ...challenge, code }));
    const secrets = { password: PASSWORD, signInPin: '4826', transactionPin: '7391' };
    await ok(auth('recovery/reset', { ...pass, ...secrets, forgotten: 'bothPins' }));
    await world.advance(1);
  }
  const release = await hold('devices', users[0], IN_TURN);
  const advancing = world.advance(DAY_MS);
  await expect
    .poll(() => world.db.selectFrom('pinResets').select('userId').execute())
    .toEqual([{ userId: users[0].id }]);
  await release();
  await advancing;
});

test('a held inbox holds up nobody else’s bundle reminder, and gets its own later', async () => {
  const users = [
    await world.createUser({ balanceKobo: 5_000_000 }),
    await world.createUser({ balanceKobo: 5_000_000 }),
  ];
  const { items } = await ok(users[0].api.get('/products?category=data&provider=mtn'));
  const { id: productId, priceKobo } = items.find(({ validityHours }) => validityHours === 720);
  for (const user of users) {
    const purchase = { type: 'data', productId, phone: user.phone, expectedTotalKobo: priceKobo };
    await ok(user.pay(user.payment(purchase)));
  }
  await world.idle();
  const reminded = async () =>
    (
      await world.db
        .selectFrom('alerts')
        .select('userId')
        .where('title', 'like', '% should end %')
        .orderBy('createdAt')
        .execute()
    ).map(({ userId }) => userId);

  const release = await hold('inboxes', users[0]);
  await world.advance(30 * DAY_MS - 2 * HOUR_MS);
  expect(await reminded()).toEqual([users[1].id]);
  await release();
  await world.advance(HOUR_MS);
  expect(await reminded()).toEqual([users[1].id, users[0].id]);
});

test('a wait ends at its deadline with 503, and counts no guess', async () => {
  const [user, other] = await twoUsers();
  const releases = [
    await hold('credentials', user),
    await hold('inboxes', user),
    await hold('alerts', user),
    await hold('rate_windows', other),
  ];
  const replies = await Promise.all([
    user.pay(user.airtime(5_000, { pin: '0000' })),
    auth('unlock', { refreshToken: user.refreshToken, pin: '0000' }),
    user.raw.post('/alerts/test'),
    acknowledge(world.server, user, await inboxOf(user)),
    other.raw.get('/wallet'),
  ]);
  expect(statusesOf(replies)).toEqual([503]);
  for (const release of releases) await release();
  expect((await user.pay(user.airtime(5_000, { pin: '0000' }))).body.attemptsLeft).toBe(4);
});
