import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { afterEach, expect, it } from 'vitest';
import { buyTopUps, pass, recover } from '../../../test/backlogs';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();
afterEach(() => recover(world));

const payer = () => world.createUser({ balanceKobo: naira(50_000) });
const delays = async (user) => (await ok(user.api.get('/payments/delays'))).items;

it('tells how long a slow lane will take, from the rate at which it moves', async () => {
  const user = await payer();
  await world.control('traffic', { callsPerSecond: 1 });
  await buyTopUps(user, 250);
  await pass(world, 25 * SECOND_MS, 500);
  expect(await delays(user)).toEqual([]);

  await pass(world, 20 * SECOND_MS, 500);
  expect(await delays(user)).toEqual([
    { type: 'airtime', network: 'mtn', minutes: 3, refused: false },
    { type: 'data', network: 'mtn', minutes: 3, refused: false },
  ]);
  expect((await user.pay(user.airtime(naira(100)))).status).toBe(200);
  await recover(world);
  expect(await delays(user)).toEqual([]);
});

it('refuses a lane that is ten minutes behind, debits nothing, and still answers a resend', async () => {
  const user = await payer();
  await world.control('traffic', { callsPerSecond: 0.2 });
  await buyTopUps(user, 200);
  const accepted = user.airtime(naira(100));
  const original = await ok(user.pay(accepted));
  await pass(world, MINUTE_MS, SECOND_MS);
  const balanceKobo = await user.balanceKobo();

  expect(await user.pay(user.airtime(naira(100)))).toMatchObject({
    status: 422,
    body: {
      code: 'partner_behind',
      message: expect.stringMatching(/MTN is about 1\d minutes behind/),
    },
  });
  const lines = ['glo', 'mtn'].map((network) => ({
    type: 'airtime',
    reference: randomUUID(),
    amountKobo: naira(50),
    phone: user.phone,
    network,
  }));
  const batch = user.payment({ lines, expectedTotalKobo: naira(100) });
  expect((await user.api.post('/payments/batch', batch)).body).toMatchObject({
    code: 'partner_behind',
    field: 'lines.1',
  });
  expect((await ok(user.pay(accepted))).id).toBe(original.id);
  expect(await user.balanceKobo()).toBe(balanceKobo);
  expect((await user.pay(user.airtime(naira(100), { network: 'glo' }))).status).toBe(200);
});

it('closes a quiet lane whose partner is dead, and opens it when the partner is back', async () => {
  const user = await payer();
  const transfers = await Promise.all([1, 2, 3, 4].map(() => user.transfer(naira(100))));
  await world.control('traffic', { partner: 'bank', down: true });
  for (const transfer of transfers.slice(0, 3)) await ok(user.pay(transfer));
  await world.advance(2 * MINUTE_MS);
  expect(await delays(user)).toEqual([
    { type: 'transfer', network: null, minutes: 2, refused: false },
  ]);

  await world.advance(8 * MINUTE_MS);
  expect((await user.pay(transfers[3])).body.code).toBe('partner_behind');
  await world.control('traffic', { partner: 'bank', down: false });
  await world.advance(10 * SECOND_MS);
  expect((await user.pay(transfers[3])).status).toBe(200);
});

it('does not add a failure to those of hours before', async () => {
  const user = await payer();
  await world.control('switches', { payment: 'garble' });
  const unanswered = await buyTopUps(user, 3);
  await world.idle();
  // They end by notice, so no answer tells the node that the lane is well again.
  for (const { id } of unanswered)
    await world.control('notice', { transactionId: id, outcome: 'failed' });
  await world.advance(6 * HOUR_MS);

  await world.control('switches', { payment: 'garble' });
  await buyTopUps(user, 1);
  await world.idle();
  expect(await delays(user)).toEqual([]);
});

it('warns of a long Retry-After at once, on every lane of that partner', async () => {
  const user = await payer();
  await world.control('traffic', { callsPerSecond: 1 / 300 });
  await buyTopUps(user, 2);
  await world.idle();
  const told = await delays(user);
  expect(told).toContainEqual({ type: 'electricity', network: null, minutes: 5, refused: false });
  expect(told.map(({ type }) => type)).not.toContain('transfer');
});

it('does not take orders that a partner holds as processing for a backlog', async () => {
  const user = await payer();
  await world.control('switches', { payment: 'code:processing' });
  await buyTopUps(user, 20);
  await world.advance(30 * MINUTE_MS);
  expect(await delays(user)).toEqual([]);
});
