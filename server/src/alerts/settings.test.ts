import { MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, test } from 'vitest';
import { acknowledge, inboxOf, received, userWithToken } from '../../test/alerts';
import { ok, sharedWorld } from '../../test/harness';

const world = sharedWorld();

describe('settings', () => {
  const change = (user, settings) => user.api.patch('/alerts/settings', settings);

  test('hidden amounts stay out of the push, and in the inbox', async () => {
    const user = await userWithToken(world);
    await ok(change(user, { hideAmounts: true }));
    await user.credit(512_345, { senderName: 'Bola' });

    expect((await received(world, user)).push[0].body).toBe(
      '₦••• from “Bola” is in your wallet. Balance ₦•••.',
    );
    expect((await inboxOf(user))[0].body).toContain('₦5,123.45');
  });

  test('from the chosen amount, an SMS goes as well as the push', async () => {
    const user = await userWithToken(world);
    await ok(change(user, { smsFromKobo: 1_000_000 }));
    await user.credit(999_999);
    await user.credit(1_000_000);
    await world.advance(MINUTE_MS);

    expect(await received(world, user)).toMatchObject({
      sms: [{ text: expect.stringMatching(/^NGN10,000 /) }],
      push: [{}, {}],
    });
  });

  test('the low-balance warning comes once for each fall', async () => {
    const user = await world.createUser({ balanceKobo: 200_000 });
    await ok(change(user, { lowBalanceKobo: 100_000 }));
    const spend = (amountKobo) => ok(user.pay(user.airtime(amountKobo))).then(world.idle);
    const warnings = async () => (await inboxOf(user, '?filter=reminder')).map(({ body }) => body);

    await spend(100_000);
    expect(await warnings()).toEqual([]);
    await spend(10_000);
    await spend(20_000);
    expect(await warnings()).toEqual(['You have ₦900 left, which is below the ₦1,000 you set.']);
    await user.credit(100_000);
    await spend(150_000);
    expect(await warnings()).toHaveLength(2);
  });

  test('the low-balance warning comes at the debit, and never from a credit or refund', async () => {
    const user = await world.createUser({ balanceKobo: 200_000 });
    await ok(change(user, { lowBalanceKobo: 100_000 }));
    const warnings = async () => (await inboxOf(user, '?filter=reminder')).map(({ body }) => body);
    const warning = 'You have ₦500 left, which is below the ₦1,000 you set.';
    await world.control('switches', { payment: 'drop', query: 'down' });

    await ok(user.pay(user.airtime(150_000)));
    expect(await warnings()).toEqual([warning]);
    const small = await ok(user.pay(user.airtime(10_000)));
    await user.credit(10_000);
    await world.control('notice', { transactionId: small.id, outcome: 'failed' });
    expect(await user.balanceKobo()).toBe(60_000);
    expect(await warnings()).toEqual([warning]);
  });

  test('payments made at once raise one low-balance warning', async () => {
    const user = await world.createUser({ balanceKobo: 200_000 });
    await ok(change(user, { lowBalanceKobo: 100_000 }));
    await Promise.all([1, 2, 3, 4].map(() => ok(user.pay(user.airtime(40_000)))));

    expect(await inboxOf(user, '?filter=reminder')).toMatchObject([
      { body: 'You have ₦800 left, which is below the ₦1,000 you set.' },
    ]);
  });

  test('each setting changes alone, and none switches alerts off', async () => {
    const user = await world.createUser();
    await ok(change(user, { smsFromKobo: 500 }));
    await ok(change(user, { hideAmounts: true }));

    expect((await change(user, { enabled: false })).status).toBe(400);
    expect((await change(user, { lowBalanceKobo: -1 })).body.field).toBe('lowBalanceKobo');
    expect(await ok(user.api.get('/alerts/settings'))).toEqual({
      hideAmounts: true,
      smsFromKobo: 500,
      lowBalanceKobo: null,
    });
  });

  test('a test alert tries the SMS too, though the open app has shown it', async () => {
    const user = await userWithToken(world, { kind: 'local' });
    await world.control('switches', { sms: 'fail' });
    const { id } = await ok(user.api.post('/alerts/test'));
    await ok(acknowledge(world.server, user, [{ id }]));
    await world.idle();
    await world.control('switches', { sms: 'ok' });
    await world.advance(MINUTE_MS);

    expect((await ok(user.api.get(`/alerts/${id}`))).delivery.sms).toMatchObject({
      outcome: 'sent',
      reason: 'test',
    });
  });

  test('a test alert goes the way a real one would, five times an hour', async () => {
    const user = await world.createUser();
    const replies = [];
    for (let count = 0; count < 6; count += 1) replies.push(await user.api.post('/alerts/test'));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429]);
    expect((await received(world, user, /Test alert/)).sms).toHaveLength(5);
    expect((await ok(user.api.get(`/alerts/${replies[0].body.id}`))).channel).toBe('sms');
  });
});
