import { once } from 'node:events';
import { get } from 'node:http';
import { describe, expect, test } from 'vitest';
import { inboxOf, openFeed, received, registerToken } from '../../test/alerts';
import { ok, sharedWorld } from '../../test/harness';
import { PASSWORD, SIGN_IN_PIN } from '../../test/users';
import { recordAlerts } from '../outbox/record';

const world = sharedWorld();
const patiently = { timeout: 20_000 };
const positions = (alerts) => alerts.map(({ position }) => position);
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const remind = (user, count, body = 'Soon') =>
  recordAlerts(
    world.db,
    world.clock.now(),
    upTo(count).map(() => ({ userId: user.id, category: 'reminder', title: 'Reminder', body })),
  );

test('an alert carries its transaction as fields, on the feed and in the inbox', async () => {
  const [user, other] = [await world.createUser(), await world.createUser()];
  const feed = await openFeed(world.server, user);
  await user.credit(250_000, { senderName: 'Studio 3600 Ltd.' });
  await remind(user, 1);
  await expect.poll(feed.alerts, patiently).toHaveLength(2);

  const [credit, reminder] = feed.alerts();
  expect(reminder.transaction).toBeNull();
  expect(credit.transaction).toEqual({
    type: 'credit',
    direction: 'in',
    status: 'successful',
    amountKobo: 250_000,
    feeKobo: 0,
    counterparty: { name: 'Studio 3600 Ltd.' },
    detail: {},
  });
  const path = `/alerts?transactionId=${credit.transactionId}`;
  expect((await ok(user.api.get(path))).items).toMatchObject([{ transaction: credit.transaction }]);
  expect((await ok(other.api.get(path))).items).toEqual([]);
});

describe('the feed', () => {
  test('resumes after a cut with each alert once, in order', async () => {
    const user = await world.createUser();
    const first = await openFeed(world.server, user);
    await user.credit(100);
    await expect.poll(first.alerts, patiently).toHaveLength(1);
    first.cut();
    await user.credit(200);
    await remind(user, 120);

    const second = await openFeed(world.server, user, first.events.at(-1).position);
    await user.credit(300);
    await expect
      .poll(() => positions([...first.alerts(), ...second.alerts()]), patiently)
      .toEqual(upTo(123));
    expect((await received(world, user)).sms).toHaveLength(3);
  });

  test('reaches both devices of a user, and nobody else', async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    const devices = [user, await user.addOlderDevice(), other];
    const [one, two, stranger] = await Promise.all(
      devices.map((device) => openFeed(world.server, device)),
    );
    await user.credit(100);
    await other.credit(200);

    for (const [feed, { id }] of [
      [one, user],
      [two, user],
      [stranger, other],
    ]) {
      await expect.poll(feed.alerts, patiently).toMatchObject([{ userId: id }]);
    }
  });

  test('has a credential that opens nothing else and dies at sign-out', async () => {
    const user = await world.createUser();
    const headers = { authorization: `Bearer ${user.feedToken}` };
    expect((await fetch(`${world.server.url}/alerts`, { headers })).status).toBe(401);
    expect((await openFeed(world.server, { feedToken: user.accessToken })).status).toBe(401);

    const feed = await openFeed(world.server, user);
    await ok(world.api.post('/auth/signout', { refreshToken: user.refreshToken }));
    await feed.ended;
    expect((await openFeed(world.server, user)).status).toBe(401);
  });

  test('drops a client that stops reading', async () => {
    const user = await world.createUser();
    const incoming = once(world.server.api.server, 'request');
    const client = get(`${world.server.url}/alerts/feed`, {
      headers: { authorization: `Bearer ${user.feedToken}` },
    });
    const [[, served], [unread]] = await Promise.all([incoming, once(client, 'response')]);
    unread.pause().on('error', () => undefined);

    // The operating system's own buffers have to fill first.
    for (let megabyte = 0; megabyte < 64 && !served.destroyed; megabyte += 1) {
      await remind(user, 10, 'x'.repeat(100_000));
      await world.idle();
    }
    expect(served.destroyed).toBe(true);
    client.destroy();
  });
});

describe('the inbox', () => {
  test('pages without a skip or repeat while alerts arrive', async () => {
    const user = await world.createUser();
    await remind(user, 45);
    const first = await ok(user.api.get('/alerts'));
    await remind(user, 3);
    const second = await ok(user.api.get(`/alerts?cursor=${first.nextCursor}`));

    expect(positions([...first.items, ...second.items])).toEqual(upTo(45).reverse());
    expect(second.nextCursor).toBeNull();
    expect((await user.api.get('/alerts?cursor=first')).status).toBe(400);
  });

  test('is searched by name and amount, a thousand alerts at a time, and only by its owner', async () => {
    const user = await world.createUser();
    await user.credit(500_000, { senderName: 'Ṣadé Ọlá' });
    await remind(user, 1_000);
    for (const senderName of ['Sade Ola', 'Bola', 'SADE OLA LTD'])
      await user.credit(500_000, { senderName });
    const search = (query, who = user) => ok(who.api.get(`/alerts?search=ola+sade+5k${query}`));

    const first = await search('&limit=1');
    const second = await search(`&cursor=${first.nextCursor}`);
    const third = await search(`&cursor=${second.nextCursor}`);
    expect([first, second, third].map(({ items }) => positions(items))).toEqual([
      [1_004],
      [1_002],
      [1],
    ]);
    expect(third.nextCursor).toBeNull();
    expect((await user.api.get('/alerts?search=ola%00')).status).toBe(400);
    expect((await search('', await world.createUser())).items).toEqual([]);
  });

  test('marks read only what the user saw, and only their own', async () => {
    const user = await world.createUser();
    await remind(user, 5);
    const [newest] = await inboxOf(user);
    const read = (path, body) =>
      ok(user.api.post(path, body)).then(({ unreadCount }) => unreadCount);

    expect((await (await world.createUser()).api.post(`/alerts/${newest.id}/read`)).status).toBe(
      404,
    );
    expect(await read(`/alerts/${newest.id}/read`)).toBe(4);
    expect(await read(`/alerts/${newest.id}/read`)).toBe(4);
    expect(await read('/alerts/read', { upToPosition: 3 })).toBe(1);
    expect(positions(await inboxOf(user, '?filter=unread'))).toEqual([4]);
    expect(await read('/alerts/read', { upToPosition: 99 })).toBe(0);
    await remind(user, 1);
    expect(positions(await inboxOf(user, '?filter=unread'))).toEqual([6]);
  });
});

test('each security event is pushed, and sent by SMS whatever becomes of the push', async () => {
  const user = await world.createUser({ balanceKobo: 100_000 });
  await registerToken(user);
  Object.assign(user, await user.addDevice());
  await registerToken(user);
  await ok(user.api.put('/account/pins/signInPin', { currentPin: SIGN_IN_PIN, newPin: '8052' }));
  await ok(
    user.api.put('/account/password', {
      currentPassword: PASSWORD,
      newPassword: 'a different phrase now',
    }),
  );
  for (let guess = 0; guess < 6; guess += 1) await user.pay(user.airtime(5_000, { pin: '9042' }));

  const events = [/Payments locked/, /password/, /PIN/, /New device/];
  const alerts = await inboxOf(user, '?filter=security');
  expect(alerts.map(({ title }) => title)).toEqual(
    events.map((title) => expect.stringMatching(title)),
  );
  const { sms, push } = await received(world, user, /./);
  for (const { id, title } of alerts) {
    expect(sms.filter((message) => message.id === id)).toHaveLength(1);
    // The sign-in left no device to push it to: the old one may be a thief's.
    expect(push.filter((message) => message.id === id)).toMatchObject(
      title.startsWith('New device') ? [] : [{ androidChannel: 'security' }],
    );
  }
});
