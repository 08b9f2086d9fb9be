import { DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { describe, expect, test } from 'vitest';
import {
  acknowledge,
  inboxOf,
  openFeed,
  received,
  registerToken,
  userWithToken,
} from '../../test/alerts';
import { ok, sharedWorld } from '../../test/harness';
import { recordAlerts } from '../outbox/record';
import { alertTrails } from './trail';

const world = sharedWorld();
const patiently = { timeout: 20_000 };

/** Checks that, long afterwards, one credit has made one alert and just these messages. */
async function expectOneAlert(user, counts) {
  await world.advance(2 * MINUTE_MS);
  const { sms, push } = await received(world, user);
  expect({ sms: sms.length, push: push.length }).toEqual(counts);
  const alerts = await inboxOf(user, '?filter=money_in');
  expect(alerts).toHaveLength(1);
  return alerts[0];
}

describe('push and SMS', () => {
  test('with no token, an SMS goes at once', async () => {
    const user = await world.createUser();
    await user.credit(500_000, { senderName: 'Ṣadé Ọlá' });
    const [{ id, reference }] = await user.history();

    expect((await received(world, user)).sms).toMatchObject([
      { text: `NGN5,000 from "Sade Ola" is in your wallet. Bal NGN5,000. Ref ${reference}` },
    ]);
    expect(await expectOneAlert(user, { sms: 1, push: 0 })).toMatchObject({
      transactionId: id,
      body: '₦5,000 from “Ṣadé Ọlá” is in your wallet. Balance ₦5,000.',
      channel: 'sms',
    });
  });

  test('with permission denied, the feed still fills and the SMS goes at once', async () => {
    const user = await userWithToken(world, { kind: 'local' });
    await ok(user.api.delete('/devices/current/push-token'));
    const feed = await openFeed(world.server, user);
    await user.credit(500_000);

    await expect.poll(feed.alerts, patiently).toHaveLength(1);
    expect((await received(world, user)).sms).toHaveLength(1);
    await expectOneAlert(user, { sms: 1, push: 0 });
  });

  test('a push that the gateway confirms needs no SMS', async () => {
    const user = await userWithToken(world);
    await user.credit(500_000);

    const alert = await expectOneAlert(user, { sms: 0, push: 1 });
    expect(alert).toMatchObject({ channel: 'push', delivered: true });
    expect((await received(world, user)).push[0]).toMatchObject({
      text: `${alert.title}\n${alert.body}`,
      androidChannel: 'money-in',
      data: { alertId: alert.id },
    });
  });

  test('the gateway is handed both platforms’ payloads, with the alert where the app reads it', async () => {
    const user = await userWithToken(world);
    await user.credit(500_000, { senderName: 'Studio 360 Ltd' });
    const [{ apns, fcm }] = (await received(world, user)).push;
    const [{ id: alertId }] = await inboxOf(user);
    const body = '₦5,000 from “Studio 360 Ltd” is in your wallet. Balance ₦5,000.';
    const words = { title: 'Money in', body };

    expect(apns.payload).toMatchObject({ aps: { alert: words }, body: { alertId } });
    expect(fcm.message).toMatchObject({
      token: user.token,
      notification: words,
      data: {
        title: 'Money in',
        message: body,
        channelId: 'money-in',
        body: `{"alertId":"${alertId}"}`,
      },
      android: { priority: 'HIGH', notification: { channel_id: 'money-in' } },
    });
  });

  test('a refused push is followed by an SMS at once, and agents see why', async () => {
    const user = await userWithToken(world);
    await world.control('switches', { push: 'fail' });
    await user.credit(500_000);

    expect((await received(world, user)).sms).toHaveLength(1);
    const { transactionId } = await expectOneAlert(user, { sms: 1, push: 0 });
    const [{ trail }] = await alertTrails(world.db, transactionId);
    expect(trail.map(({ label }) => label)).toEqual(['Made', 'Push refused', 'Sent by SMS']);
  });

  test.each([
    ['a silent push', 'fcm'],
    ['a closed app on the local channel', 'local'],
  ])('after %s, the SMS goes at 30 seconds and no sooner', async (_name, kind) => {
    const user = await userWithToken(world, { kind });
    await world.control('switches', { push: 'silent' });
    await user.credit(500_000);

    await world.advance(29 * SECOND_MS);
    expect((await received(world, user)).sms).toHaveLength(0);
    await world.advance(SECOND_MS);
    expect((await received(world, user)).sms).toHaveLength(1);
    expect((await expectOneAlert(user, { sms: 1, push: 0 })).delivery.sms.reason).toBe('silence');
  });

  test('a locked phone acknowledges an alert, which spares the SMS', async () => {
    const user = await userWithToken(world, { kind: 'local' });
    await ok(world.api.post('/auth/lock', { refreshToken: user.refreshToken }));
    const feed = await openFeed(world.server, user);
    await user.credit(500_000);
    await expect.poll(feed.alerts, patiently).toHaveLength(1);
    await ok(acknowledge(world.server, user, feed.alerts()));

    expect((await expectOneAlert(user, { sms: 0, push: 0 })).delivered).toBe(true);
  });

  test("another user's acknowledgement counts for nothing", async () => {
    const user = await userWithToken(world, { kind: 'local' });
    await user.credit(500_000);
    await ok(acknowledge(world.server, await world.createUser(), await inboxOf(user)));

    expect((await expectOneAlert(user, { sms: 1, push: 0 })).delivered).toBe(false);
  });

  test('an SMS is retried while its gateway is down, and arrives once', async () => {
    const user = await world.createUser();
    await world.control('switches', { sms: 'fail' });
    await user.credit(500_000);
    for (let minute = 0; minute < 3; minute += 1) await world.advance(MINUTE_MS);
    expect((await inboxOf(user))[0].delivery.sms.outcome).toBe('retrying');

    await world.control('switches', { sms: 'ok' });
    const alert = await expectOneAlert(user, { sms: 1, push: 0 });
    expect((await received(world, user)).sms[0].id).toBe(alert.id);
    expect(alert.delivery.sms.outcome).toBe('sent');
  });

  test('an SMS is given up after three days, and the trail says so', async () => {
    const user = await world.createUser();
    await world.control('switches', { sms: 'fail' });
    await user.credit(500_000);
    await world.advance(3 * DAY_MS);
    await world.control('switches', { sms: 'ok' });

    expect((await expectOneAlert(user, { sms: 0, push: 0 })).delivery.sms.outcome).toBe(
      'abandoned',
    );
  });

  test.each([
    ['ok', { sms: 0, push: 2 }],
    ['fail', { sms: 1, push: 0 }],
    ['silent', { sms: 1, push: 0 }],
  ])('two devices with push at %s share at most one SMS', async (push, counts) => {
    const user = await userWithToken(world);
    await registerToken(await user.addOlderDevice());
    await world.control('switches', { push });
    await user.credit(500_000);

    await expectOneAlert(user, counts);
  });

  test('a dead token is dropped', async () => {
    const user = await userWithToken(world);
    await world.control('switches', { push: 'dead' });
    await user.credit(500_000);
    await expectOneAlert(user, { sms: 1, push: 0 });

    await world.control('switches', { push: 'ok' });
    await user.credit(100);
    expect(await received(world, user)).toMatchObject({ sms: [{}, {}], push: [] });
  });

  test("a phone's next user never gets the last one's alerts", async () => {
    const last = await userWithToken(world);
    const next = await userWithToken(world, { token: last.token });
    await last.credit(500_000);
    await next.credit(700_000);

    await expectOneAlert(last, { sms: 1, push: 0 });
    await expectOneAlert(next, { sms: 0, push: 1 });
  });

  test('a failed payment and its refund are one alert', async () => {
    const user = await world.createUser({ balanceKobo: 299_000 });
    await world.control('switches', { payment: 'fail' });
    const { id } = await ok(user.pay(user.airtime(50_000, { phone: '0803 123 4567' })));

    expect((await received(world, user, /failed/)).sms).toHaveLength(1);
    const [refund, ...earlier] = await inboxOf(user);
    expect(earlier).toHaveLength(1);
    expect(refund.transactionId).toBe(id);
    expect(refund.body).toMatch(
      /^₦500 MTN airtime to 0803 123 4567 failed\. ₦500 is back in your wallet\. .* Balance ₦2,990\.$/,
    );
  });

  test('reminders and support replies cost no SMS, and card events do', async () => {
    const user = await world.createUser();
    const alerts = ['reminder', 'support', 'card'].map((category) => ({
      userId: user.id,
      category,
      title: 'News',
      body: category,
    }));
    await recordAlerts(world.db, world.clock.now(), alerts);
    await world.advance(MINUTE_MS);

    expect((await received(world, user, /News/)).sms).toMatchObject([{ text: 'News: card' }]);
  });
});
