import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { buyTopUps, pass, pendingCount, recover } from '../../../test/backlogs';
import { ok, sharedWorld } from '../../../test/harness';
import { newPerson } from '../../../test/users';

const CAP = 375;
const METER = '/lookups/meter?provider=ikeja&meterType=prepaid&meterNumber=45012345678';

function setUp(settings = {}) {
  const world = sharedWorld({ settings: { partnerTimeoutMs: 100_000, ...settings } });
  afterEach(() => recover(world));
  return {
    world,
    payer: () => world.createUser({ balanceKobo: naira(100_000) }),
    shape: (change) => world.control('traffic', change),
    seen: (partner = 'biller') => world.control(`traffic?partner=${partner}`),
  };
}

describe('one node', () => {
  const { world, payer, shape, seen } = setUp({ maxOpenCalls: { biller: CAP } });

  it.each(['seconds', 'date'])(
    'calls no more until a Retry-After in %s is over',
    async (retryAfter) => {
      const user = await payer();
      await shape({ callsPerSecond: 0.1, spanMs: 30 * SECOND_MS, retryAfter });
      await buyTopUps(user, 4);
      await world.idle();
      await buyTopUps(user, 1, 'glo');
      await pass(world, 29 * SECOND_MS, SECOND_MS);
      expect(await seen()).toMatchObject({ taken: 3, refused: 1 });

      await pass(world, 30 * SECOND_MS, SECOND_MS);
      expect(await seen()).toMatchObject({ orders: 5, queries: 0, refused: 1 });
      expect(await pendingCount(world)).toBe(0);
    },
  );

  it('sends new orders before old queries, and takes the lanes in turn', async () => {
    const user = await payer();
    await world.control('switches', { payment: 'code:processing' });
    const stuck = await buyTopUps(user, 30);
    await world.idle();
    await world.control('switches', { payment: 'succeed' });
    await shape({ callsPerSecond: 5, limiter: 'bucket' });
    await buyTopUps(user, 100);
    await pass(world, 3 * SECOND_MS, 200);
    const [latecomer] = await buyTopUps(user, 1, 'glo');
    await pass(world, 3 * SECOND_MS, 200);
    expect((await user.transaction(latecomer.id)).status).toBe('successful');

    await pass(world, 8 * SECOND_MS, 200);
    const { orders, queries } = await seen();
    expect(orders).toBeGreaterThan(60);
    expect(queries).toBeGreaterThan(0);
    expect(queries).toBeLessThanOrEqual(Math.ceil(orders / 19));
    for (const { id } of stuck)
      await world.control('notice', { transactionId: id, outcome: 'failed' });
  });

  it('puts a lookup ahead of a backlog of orders', async () => {
    const user = await payer();
    await shape({ callsPerSecond: 1 });
    await buyTopUps(user, 20);
    await world.idle();
    await shape({ callsPerSecond: 1 });
    await world.advance(SECOND_MS);
    expect(await seen()).toMatchObject({ orders: 1, refused: 0 });

    const lookup = user.api.get(METER);
    await expect.poll(seen).toMatchObject({ refused: 1 });
    await expect
      .poll(
        () => world.server.services.partners.stallOf({ partner: 'biller', lane: 'mtn' }).pausedMs,
      )
      .toBe(SECOND_MS);
    await world.advance(SECOND_MS);
    expect((await lookup).status).toBe(200);
    expect(await seen()).toMatchObject({ taken: 2, orders: 1 });
  });

  it('puts a code ahead of a backlog of alerts', async () => {
    const user = await payer();
    await world.idle();
    await shape({ partner: 'sms', callsPerSecond: 2, limiter: 'bucket', spanMs: 5_000 });
    await buyTopUps(user, 60);
    await pass(world, 2 * SECOND_MS, SECOND_MS);
    await shape({ partner: 'sms' });
    await world.advance(SECOND_MS);

    const person = newPerson();
    await ok(world.api.post('/auth/signup', person));
    await world.idle();
    expect(await world.lastCode(person.phone)).toMatch(/^\d{6}$/);
    expect((await world.messages(user.phone)).length).toBeLessThan(30);
    await recover(world);
    const alerts = (await world.messages(user.phone)).filter(({ text }) => /airtime/i.test(text));
    expect(alerts).toHaveLength(60);
  });

  it('does not slow orders for a biller that only rations queries', async () => {
    const user = await payer();
    await world.control('top-ups', { queries: 'refused_early' });
    await world.control('switches', { payment: 'garble' });
    await buyTopUps(user, 5);
    await world.advance(2 * SECOND_MS);
    await world.control('switches', { payment: 'succeed' });
    await buyTopUps(user, 50);
    await world.idle();
    expect(await pendingCount(world)).toBe(5);
  });

  it('probes a dead partner, and catches up as soon as a probe is answered', async () => {
    const user = await payer();
    await shape({ down: true });
    await buyTopUps(user, 10);
    await world.idle();
    await buyTopUps(user, 190);
    await pass(world, 20 * SECOND_MS, SECOND_MS);
    // Ten orders and ten queries open their circuits, and then each is probed every two seconds.
    expect((await seen()).refused).toBeLessThanOrEqual(10 + 10 + 2 * 10);

    await shape({ down: false });
    await world.advance(2 * SECOND_MS);
    expect((await seen()).orders).toBeGreaterThanOrEqual(180);
    await world.advance(MINUTE_MS);
    expect(await seen()).toMatchObject({ orders: 200 });
    expect(await pendingCount(world)).toBe(0);
  });

  it('keeps the other lanes at full pace while one is dead', async () => {
    const user = await payer();
    await world.control('switches', { payment: 'down', network: 'mtn' });
    await buyTopUps(user, 30);
    await world.idle();
    await buyTopUps(user, 30, 'glo');
    await world.idle();
    expect(await pendingCount(world)).toBe(30);
  });

  it("opens more calls to a slow partner, up to a lane's share of the cap", async () => {
    await shape({ down: true });
    await buyTopUps(await payer(), 10);
    await world.idle();
    for (let count = 0; count < 3; count += 1) await buyTopUps(await payer(), 200);
    await shape({ down: false, delayMs: 3 * SECOND_MS });
    await world.advance(2 * SECOND_MS);

    const { orders, mostOpen } = await seen();
    expect(orders).toBe(610);
    expect(mostOpen).toBeGreaterThan(256);
    expect(mostOpen).toBeLessThanOrEqual(0.8 * CAP);
  });
});

describe('two nodes', () => {
  const { world, payer, shape, seen } = setUp();
  beforeAll(() => world.addNode());

  it.each([
    ['window', 'seconds'],
    ['bucket', 'none'],
  ])(
    'deliver nine tenths of the allowance of a %s (Retry-After: %s)',
    async (limiter, retryAfter) => {
      const user = await payer();
      await shape({ callsPerSecond: 16, limiter, retryAfter });
      for (const network of ['mtn', 'glo']) await buyTopUps(user, 260, network);
      await world.idle();
      const firstBurst = await seen();
      await pass(world, 30 * SECOND_MS, 125);

      const { orders, queries, refused } = await seen();
      expect(orders).toBeGreaterThanOrEqual(0.9 * 16 * 30);
      expect(await pendingCount(world)).toBe(520 - orders);
      expect(queries).toBe(0);
      expect(refused - firstBurst.refused).toBeLessThan(orders / 4);
    },
  );
});
