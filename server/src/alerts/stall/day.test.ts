import { DAY_MS, HOUR_MS, watDay } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from 'vitest';
import { createCard } from '../../../test/cards';
import { creditsOf } from '../../../test/credits';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();

test('a day’s totals account for the change in the balance, and leave out what was refunded', async () => {
  const user = await world.createUser({ balanceKobo: naira(20_000) });
  const yesterday = watDay(world.clock.now());
  await world.advance(DAY_MS);
  for (const amount of [5_000, 1_200, 300]) await user.credit(naira(amount));
  const fiveThousand = (await creditsOf(user)).find(
    ({ amountKobo }) => amountKobo === naira(5_000),
  );
  await ok(user.api.put(`/credits/${fiveThousand.id}/handover`, {}));
  await ok(user.pay(user.transfer(naira(1_000))));
  await ok((await createCard(world, user, naira(2_000))).withdraw(naira(500)));
  await world.idle();
  await world.control('switches', { payment: 'fail' });
  await ok(user.pay(user.airtime(naira(100))));
  await world.idle();
  await world.control('switches', { payment: 'garble', query: 'down' });
  await ok(user.pay(user.airtime(naira(70))));

  const today = await ok(user.api.get('/day'));
  expect(today).toEqual({
    day: watDay(world.clock.now()),
    credits: { count: 3, totalKobo: naira(6_500) },
    open: { count: 2, totalKobo: naira(1_500) },
    inKobo: naira(7_000),
    outKobo: naira(4_010),
    pendingOutKobo: naira(70),
  });
  expect(await user.balanceKobo()).toBe(
    naira(20_000) + today.inKobo - today.outKobo - today.pendingOutKobo,
  );
  expect(await ok(user.api.get(`/day?day=${yesterday}`))).toMatchObject({
    inKobo: naira(20_000),
    outKobo: 0,
  });
});

test('the evening summary comes once, at its hour, only if asked for and only if money moved', async () => {
  const [trader, other] = [await world.createUser(), await world.createUser()];
  const summariesOf = async (user) =>
    (await ok(user.api.get('/alerts'))).items.filter(({ link }) => link?.to === 'day');
  await ok(trader.api.put('/day/summary', { hour: 20 }));
  expect(await ok(trader.api.get('/day/summary'))).toEqual({ hour: 20 });
  await Promise.all([trader.credit(naira(5_000)), other.credit(100)]);
  await ok(trader.pay(trader.airtime(naira(100))));
  const day = watDay(world.clock.now());

  await world.advance(10 * HOUR_MS);
  expect(await summariesOf(trader)).toEqual([]);
  await world.advance(HOUR_MS);
  const [summary] = await summariesOf(trader);
  expect(summary).toMatchObject({
    body: '₦5,000 in and ₦100 out. Not handed over: 1 of 1 payment, ₦5,000.',
    link: { day },
    delivery: { sms: null },
  });

  await world.advance(HOUR_MS);
  await world.advance(DAY_MS);
  await ok(trader.api.put('/day/summary', { hour: null }));
  await world.advance(12 * HOUR_MS);
  await trader.credit(100);
  await world.advance(12 * HOUR_MS);
  expect(await summariesOf(trader)).toHaveLength(1);
  expect(await summariesOf(other)).toEqual([]);
});
