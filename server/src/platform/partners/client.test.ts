import { Done } from '@money-transfer/core/common/api';
import Fastify from 'fastify';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { createPartnerClient } from './client';

/** A bridge that gives every call one status and Retry-After, and a client of it. */
async function startBridge(status, retryAfter, settings = {}) {
  const app = Fastify({ forceCloseConnections: true });
  const rig = { nowMs: Date.now(), calls: 0, close: () => app.close() };
  app.get('/', (_request, reply) => {
    rig.calls += 1;
    return status ? reply.code(status).header('retry-after', retryAfter).send({}) : reply.hijack();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const client = createPartnerClient(
    { partners: { biller: { url, apiKey: 'key' } }, ...settings },
    { now: () => new Date(rig.nowMs) },
    pino({ level: 'silent' }),
  );
  onTestFinished(() => Promise.all([client.hangUp(), app.close()]));
  return Object.assign(rig, {
    call: async (lane = undefined) =>
      (await client.call({ partner: 'biller', path: '/', expect: Done, lane })).outcome,
    roomIn: (lane) => client.grant([{ partner: 'biller', lane, running: 0 }])[0],
  });
}

it('calls a refused connection unsent, and a cut one unknown', async () => {
  const bridge = await startBridge();
  const cut = bridge.call('mtn');
  await expect.poll(() => bridge.calls).toBe(1);
  await bridge.close();
  expect(await cut).toBe('unknown');
  expect(await bridge.call('mtn')).toBe('unsent');
});

it("holds every call during a 429's long wait, and keeps no user waiting for it", async () => {
  const bridge = await startBridge(429, '60');
  expect(await bridge.call()).toBe('throttled');
  expect([await bridge.call(), await bridge.call('glo')]).toEqual(['unsent', 'unsent']);
  expect(bridge.calls).toBe(1);
});

it("holds only its own lane during a 503's wait", async () => {
  const bridge = await startBridge(503, '60');
  expect(await bridge.call('mtn')).toBe('unknown');
  bridge.nowMs += 59_999;
  expect(['mtn', 'glo'].map(bridge.roomIn)).toEqual([0, 256]);
  bridge.nowMs += 1;
  expect(bridge.roomIn('mtn')).toBe(256);
});

it('leaves part of the cap to other lanes while some hang', async () => {
  const bridge = await startBridge(undefined, undefined, { maxOpenCalls: { biller: 50 } });
  const taken = ['mtn', 'glo', 'airtel'].map((lane) => {
    const room = bridge.roomIn(lane);
    for (let count = 0; count < room; count += 1) void bridge.call(lane);
    return room;
  });
  expect(taken).toEqual([40, 8, 1]);
  expect(bridge.roomIn('cable')).toBe(1);
});
