import { DAY_MS, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from 'vitest';
import { openFeed } from '../../../test/alerts';
import { createCard } from '../../../test/cards';
import { ok, sharedWorld } from '../../../test/harness';
import { creditsOf, takeBack } from '../../../test/credits';

const world = sharedWorld();

test('only money that someone sent, and that is still there, is a credit', async () => {
  const user = await world.createUser();
  await user.credit(naira(9_000), { senderName: 'Bọ́lá Adéyẹmí' });
  await user.credit(naira(700));
  await takeBack(world, (await user.history())[0]);
  await ok((await createCard(world, user, naira(2_000))).withdraw(naira(500)));
  await world.control('switches', { payment: 'fail' });
  await ok(user.pay(user.airtime(naira(100))));
  await world.idle();
  await world.control('switches/reset', {});

  const moneyIn = (await user.history()).filter(({ direction }) => direction === 'in');
  expect(moneyIn).toHaveLength(4);
  expect(await creditsOf(user)).toMatchObject([
    {
      amountKobo: naira(9_000),
      senderName: 'Bọ́lá Adéyẹmí',
      senderBank: 'Sandbox Bank',
      handover: null,
    },
  ]);
  for (const { id } of moneyIn.slice(0, 3)) {
    expect((await user.api.put(`/credits/${id}/handover`, {})).status).toBe(404);
  }
});

test('a handover keeps its first time, takes a note, reaches open screens and can be undone', async () => {
  const user = await world.createUser({ balanceKobo: naira(5_000) });
  const [{ id }] = await creditsOf(user);
  const feed = await openFeed(world.server, user);
  const mark = async (body) => (await ok(user.api.put(`/credits/${id}/handover`, body))).handover;

  const [first, twin] = await Promise.all([mark({}), mark({})]);
  expect(first).toMatchObject({ by: 'owner', note: null });
  expect(twin).toEqual(first);
  await expect.poll(() => feed.events.at(-1)?.changed, { timeout: 20_000 }).toBe(true);

  await world.advance(MINUTE_MS);
  expect(await mark({ note: ' Two  bags ' })).toEqual({ ...first, note: 'Two bags' });
  expect(await mark({})).toEqual({ ...first, note: 'Two bags' });
  expect(await mark({ note: '' })).toEqual(first);

  await ok(user.api.delete(`/credits/${id}/handover`));
  expect(await creditsOf(user)).toMatchObject([{ handover: null }]);
});

test('credits are listed by day, by whether they are handed over, and in pages', async () => {
  const user = await world.createUser({ balanceKobo: 100 });
  await world.advance(DAY_MS);
  for (const amountKobo of [200, 300, 400]) await user.credit(amountKobo);
  const amounts = async (query) => (await creditsOf(user, query)).map((one) => one.amountKobo);
  await ok(user.api.put(`/credits/${(await creditsOf(user))[1].id}/handover`, {}));

  expect(await amounts(`?day=${watDay(world.clock.now())}&status=open`)).toEqual([400, 200]);
  expect(await amounts('?status=handed_over')).toEqual([300]);
  expect(await amounts('?status=open')).toEqual([400, 200]);
  const { nextCursor } = await ok(user.api.get('/credits?limit=2'));
  expect(await amounts(`?cursor=${nextCursor}`)).toEqual([200, 100]);
});
