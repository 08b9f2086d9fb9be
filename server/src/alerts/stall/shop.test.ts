import { MINUTE_MS, HOUR_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from 'vitest';
import { createCard } from '../../../test/cards';
import { takeBack } from '../../../test/credits';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();

async function openShop(user) {
  const { shopToken, position } = await ok(user.api.post('/shop'));
  const watch = (fields = {}) =>
    world.api.post('/shop/watch', { shopToken, after: position, ...fields });
  const lock = () => ok(world.api.post('/auth/lock', { refreshToken: user.refreshToken }));
  return { shopToken, watch, lock };
}

const amountsOf = (credits) => credits.map(({ amountKobo }) => amountKobo);

test('hours behind the lock, a waiting shop hears of a credit once, and of no balance', async () => {
  const user = await world.createUser({ balanceKobo: 7_654_321 });
  const shop = await openShop(user);
  await shop.lock();
  await world.advance(5 * HOUR_MS);
  const quiet = await ok(shop.watch({ after: 0 }));
  expect(quiet.view).toMatchObject({ arrivals: [], latest: [] });

  const waiting = ok(shop.watch({ seen: quiet.version }));
  await user.credit(naira(50), { senderName: '₦50,000 Bola' });
  const { view } = await waiting;
  expect(view.arrivals).toEqual([
    {
      id: expect.any(String),
      amountKobo: naira(50),
      senderName: 'Bola',
      senderBank: 'Sandbox Bank',
      createdAt: world.clock.now().toISOString(),
    },
  ]);
  expect(view.latest).toEqual(view.arrivals);
  expect(JSON.stringify(view)).not.toContain(String(7_654_321 + naira(50)));
  expect((await ok(shop.watch({ after: view.position }))).view.arrivals).toEqual([]);
});

test('only real credits arrive: no refund, card money, test alert or credit taken back', async () => {
  const user = await world.createUser({ balanceKobo: naira(9_000) });
  const shop = await openShop(user);
  await user.credit(100);
  await ok((await createCard(world, user, naira(2_000))).withdraw(naira(500)));
  await world.control('switches', { payment: 'fail' });
  await ok(user.pay(user.airtime(naira(100))));
  await ok(user.api.post('/alerts/test'));
  await world.advance(MINUTE_MS);
  await user.credit(200);
  await takeBack(world, (await user.history())[0]);
  await user.credit(300);

  expect(amountsOf((await ok(shop.watch())).view.arrivals)).toEqual([100, 300]);
});

test('the token opens nothing else, and ends at the next unlock or a freeze', async () => {
  const user = await world.createUser();
  const shop = await openShop(user);
  await shop.lock();
  for (const path of ['/wallet', '/credits', '/day', '/alerts/feed']) {
    const headers = { authorization: `Bearer ${shop.shopToken}` };
    expect((await fetch(world.server.url + path, { headers })).status, path).toBe(401);
  }
  expect((await shop.watch({ shopToken: user.feedToken })).status).toBe(401);
  await ok(shop.watch());

  await user.balanceKobo();
  expect((await shop.watch()).body.code).toBe('shop_ended');

  const next = await openShop(user);
  await ok(world.api.post('/auth/freeze', { phone: user.phone, password: user.password }));
  expect((await next.watch()).body.code).toBe('shop_ended');
});

test('no push or SMS states the balance until the phone is unlocked again', async () => {
  const user = await world.createUser({ balanceKobo: naira(70_000) });
  await ok(user.api.put('/devices/current/push-token', { token: `token-${user.id}` }));
  await ok(user.api.patch('/alerts/settings', { smsFromKobo: 1 }));
  async function textsOf(amount) {
    await user.credit(naira(amount));
    await world.idle();
    const messages = await world.messages(user.phone);
    return messages.map(({ text }) => text).filter((text) => text.includes(`${amount} from`));
  }

  await (await openShop(user)).lock();
  const discreet = await textsOf(123);
  expect(discreet).toHaveLength(2);
  expect(discreet.join()).not.toContain('70,123');

  await user.balanceKobo();
  expect(await textsOf(456)).toEqual(Array(2).fill(expect.stringContaining('70,579')));
});

test('the evening summary keeps the day’s takings off the counter', async () => {
  const user = await world.createUser();
  await ok(user.api.put('/devices/current/push-token', { token: `token-${user.id}` }));
  await ok(user.api.put('/day/summary', { hour: 18 }));
  await user.credit(naira(4_321));
  await (await openShop(user)).lock();
  await world.advance(10 * HOUR_MS);
  await world.idle();

  const texts = (await world.messages(user.phone)).map(({ text }) => text);
  const summaries = texts.filter((text) => text.includes('Not handed over'));
  expect(summaries).toEqual([expect.not.stringContaining('4,321')]);
});
