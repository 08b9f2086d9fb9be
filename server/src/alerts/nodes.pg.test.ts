import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { acknowledge, inboxOf, openFeed, received, registerToken } from '../../test/alerts';
import { ok, startWorld } from '../../test/harness';
import { FEATURES } from '../app/features';
import { openServices } from '../app/services';
import { recordAlerts } from '../outbox/record';
import { sendSms } from '../platform/partners/sms';
import { smsQueue } from './sms';

const patiently = { timeout: 20_000 };

async function newWorld() {
  const world = await startWorld();
  onTestFinished(() => world.close());
  return world;
}

const alertFor = (user, title) => [{ userId: user.id, category: 'money_in', title, body: '₦100' }];

test('a feed on one node gets every alert made on either, and each has one SMS', async () => {
  const world = await newWorld();
  const other = await world.addNode();
  world.sandbox.connect([world.server.url, other.url]);
  const user = await world.createUser();
  await registerToken(user, { kind: 'local' });
  const feed = await openFeed(other, user);

  await Promise.all(Array.from({ length: 40 }, () => user.credit(100)));
  await expect
    .poll(() => feed.alerts().map(({ position }) => position), patiently)
    .toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  await ok(acknowledge(world.server, user, feed.alerts().slice(10)));
  await world.advance(MINUTE_MS);
  expect((await received(world, user)).sms).toHaveLength(10);

  await ok(world.api.post('/auth/signout', { refreshToken: user.refreshToken }));
  await feed.ended;
});

test('a later alert cannot overtake one whose commit is slow', async () => {
  const world = await newWorld();
  const user = await world.createUser();
  const feed = await openFeed(world.server, user);
  const waiters = async () =>
    (
      await sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(
        world.db,
      )
    ).rows;

  const slow = await world.db.startTransaction().execute();
  await recordAlerts(slow, world.clock.now(), alertFor(user, 'Slow'));
  const quick = recordAlerts(world.db, world.clock.now(), alertFor(user, 'Quick'));
  await expect.poll(waiters, patiently).toHaveLength(1);
  await slow.commit().execute();
  await quick;

  await expect.poll(feed.alerts, patiently).toMatchObject([{ title: 'Slow' }, { title: 'Quick' }]);
});

test.each(['committing', 'claiming', 'sending'])(
  'a node that dies after %s leaves one alert and one SMS',
  async (lastStep) => {
    const world = await newWorld();
    const user = await world.createUser();
    await openFeed(world.server, user);
    await world.server.close();

    // A node with no workers, taken by hand as far as the step at which it dies.
    const dying = await openServices(
      'command',
      { ...world.settings, logLevel: 'silent' },
      FEATURES,
      {
        clock: world.clock,
      },
    );
    await recordAlerts(dying.db, world.clock.now(), alertFor(user, 'Money in'));
    const now = world.clock.now();
    const lease = { lane: 'sms', room: 1, until: after(now, smsQueue.leaseMs(dying, 'sms')) };
    const [due] = lastStep === 'committing' ? [] : await smsQueue.claim(dying.db, now, [lease]);
    if (lastStep === 'sending')
      await sendSms(dying.partners, { id: due.id, phone: due.phone, text: due.text });
    world.server.close = dying.close;

    await world.restart();
    await world.advance(MINUTE_MS);
    expect((await received(world, user)).sms).toHaveLength(1);
    expect(await inboxOf(user)).toMatchObject([{ delivery: { sms: { outcome: 'sent' } } }]);
  },
);
