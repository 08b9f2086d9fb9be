import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { build } from 'esbuild';
import Fastify from 'fastify';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { NODE_BUNDLE } from '../../scripts/bundle';
import { ROOT } from '../../scripts/shell';
import { bridgeEnv, startProgram } from './harness';
import { airtimeOrder, callerOf, startReceiver } from './partner';

const KILLS = Number(process.env.BRIDGE_KILLS ?? 4);

const KILLABLE = join(ROOT, 'node_modules/.cache/killable-bridge.mjs');

// A bundle starts several times faster than the sources.
beforeAll(() =>
  build({
    ...NODE_BUNDLE,
    entryPoints: [join(import.meta.dirname, 'killable.ts')],
    outfile: KILLABLE,
  }).then(() => undefined),
);

/** A vendor that counts. Unless it refuses reused ids, it delivers every time that it is asked. */
async function setUp(refusesReusedIds) {
  const deliveries = new Map();
  const vendor = Fastify({ forceCloseConnections: true });
  vendor.get('/pay/:id', ({ params: { id } }) => {
    if (refusesReusedIds && deliveries.has(id)) return { code: 'processing' };
    deliveries.set(id, (deliveries.get(id) ?? 0) + 1);
    return { code: 'delivered' };
  });
  vendor.get('/find/:id', ({ params: { id } }) => ({
    code: deliveries.has(id) ? 'delivered' : 'not_found',
  }));
  onTestFinished(() => vendor.close());
  const receiver = await startReceiver();
  const env = {
    ...(await bridgeEnv('biller', receiver.url)),
    VENDOR_URL: await vendor.listen({ host: '127.0.0.1', port: 0 }),
    VENDOR_REFUSES_REUSED_IDS: String(refusesReusedIds),
  };
  const call = (...request) =>
    callerOf(env.BILLER_URL)(...request).catch(() => ({ status: 0, body: {} }));
  return {
    env,
    deliveries,
    receiver,
    call,
    start: (KILL_AT) => startProgram([process.execPath, KILLABLE], { env: { ...env, KILL_AT } }),
    codeOf: async ({ id }) => (await call(`/orders/${id}`)).body.code,
  };
}

test('killed on each side of the call to the vendor, it delivers once and tells the wallet', async () => {
  const { start, call, deliveries, receiver } = await setUp(true);
  const order = airtimeOrder();
  const first = await start('before the vendor');
  await call('/orders', order);
  await first.ended;
  expect(deliveries.size).toBe(0);

  // Each start takes the order up by itself, so it may die before it listens.
  for (const point of ['after the vendor', 'after a query']) {
    await start(point).then(
      ({ ended }) => ended,
      () => undefined,
    );
    expect([...deliveries]).toEqual([[order.id, 1]]);
  }
  receiver.status = 503;
  const untold = await start();
  await expect.poll(() => receiver.attempts).toBeGreaterThan(0);
  await untold.kill();

  receiver.status = 200;
  await start();
  await expect
    .poll(() => receiver.notices)
    .toMatchObject([{ body: { report: { id: order.id, code: 'delivered' } } }]);
  expect((await call('/orders', order)).status).toBe(409);
  expect([...deliveries]).toEqual([[order.id, 1]]);
});

test.each([true, false])(
  'killed under load, it delivers nothing twice (reused ids refused: %s)',
  async (refusesReusedIds) => {
    const { start, call, codeOf, deliveries } = await setUp(refusesReusedIds);
    const orders = [];
    const unanswered = [];
    let isLoading = true;
    // Harder than a node, which asks first: it sends an order until it is answered.
    async function load() {
      while (isLoading || unanswered.length > 0) {
        const order = unanswered.pop() ?? orders[orders.push(airtimeOrder()) - 1];
        if ([200, 409].includes((await call('/orders', order)).status)) continue;
        unanswered.push(order);
        await sleep(50);
      }
    }
    let bridge = await start();
    const loads = Array.from({ length: 16 }, load);
    for (let kills = 0; kills < KILLS; kills++) {
      const goal = deliveries.size + 20 + Math.random() * 40;
      await expect.poll(() => deliveries.size, { interval: 1 }).toBeGreaterThan(goal);
      await bridge.kill();
      bridge = await start();
    }
    isLoading = false;
    await Promise.all(loads);

    for (const order of orders) {
      // One that was stored and never sent can only be sent to a vendor that would refuse it twice.
      const isOwed = refusesReusedIds || deliveries.has(order.id);
      await expect.poll(() => codeOf(order)).toBe(isOwed ? 'delivered' : 'processing');
    }
    expect(new Set(deliveries.values())).toEqual(new Set([1]));
  },
  600_000,
);

test.runIf(process.platform === 'linux')(
  'on a full disk, the vendor gets no order that is not stored',
  async () => {
    const { start, call, codeOf, deliveries, env } = await setUp(false);
    const full = await start();
    // The kernel refuses a write past this size, as it does on a full disk.
    const { size } = statSync(join(env.BRIDGE_DATA, 'biller/data.mdb'));
    execFileSync('prlimit', [`--pid=${full.pid}`, `--fsize=${size + 64 * 1024}:`]);
    let order = airtimeOrder();
    while ((await call('/orders', order)).status === 200) order = airtimeOrder();
    await full.kill();

    await start();
    await call('/orders', order);
    for (const id of [...deliveries.keys(), order.id])
      await expect.poll(() => codeOf({ id })).toBe('delivered');
    expect(new Set(deliveries.values())).toEqual(new Set([1]));
  },
);
