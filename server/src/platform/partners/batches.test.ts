import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { systemClock } from '@money-transfer/core/common/time';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { createPartnerClient } from './client';

/** A client that has learnt that its bridge takes batches, which `onBatch` answers. */
async function clientOf(onBatch, maxCalls = 100) {
  const paths = [];
  const server = createServer(async (request, response) => {
    paths.push(request.url);
    response.setHeader('batch-max-calls', maxCalls);
    if (request.url === '/batch') return onBatch(response, (await json(request)).calls);
    response.end(JSON.stringify({ name: 'alone' }));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const bank = {
    url: `http://127.0.0.1:${server.address().port}`,
    apiKey: 'key',
    noticeSecrets: [],
  };
  const client = createPartnerClient(
    { partners: { bank } },
    systemClock,
    pino({ level: 'silent' }),
  );
  onTestFinished(() => Promise.all([client.hangUp(), server.close().closeAllConnections()]));
  const call = (index) =>
    client.call({
      partner: 'bank',
      lane: 'bank',
      mayBatch: true,
      path: `/orders/${index}`,
      expect: z.object({ name: z.string() }),
    });
  await call('first');
  paths.length = 0;
  return {
    paths,
    client,
    calls: (count) => Array.from({ length: count }, (_, index) => call(index)),
  };
}

const line = (index, status, body) => `${JSON.stringify({ index, status, body })}\n`;
const outcomesOf = async (calls) =>
  (await Promise.all(calls)).map(({ outcome, body }) => body?.name ?? outcome);

it('gives each call the outcome of its own line, and one with none is unknown', async () => {
  const { calls, paths } = await clientOf((response) => {
    response.write(
      line(3, 409) +
        line(1, 404) +
        '<html>\n' +
        line(4, 200, { wrong: 1 }) +
        line(9, 200, { name: 'stray' }),
    );
    const split = Buffer.from(line(0, 200, { name: 'Ọlá' }) + line(0, 404));
    const middle = split.indexOf('Ọ') + 1;
    response.write(split.subarray(0, middle), () =>
      response.end(Buffer.concat([split.subarray(middle), Buffer.from(line(5, 503).trim())])),
    );
  });
  expect(await outcomesOf(calls(6))).toEqual([
    'Ọlá',
    'not_found',
    'unknown',
    'duplicate',
    'unknown',
    'unknown',
  ]);
  expect(paths).toEqual(['/batch']);
});

it('answers a quick call while a slow one is still open, and a cut leaves the slow one unknown', async () => {
  let open;
  const { calls } = await clientOf((response) =>
    (open = response).write(line(1, 200, { name: 'quick' })),
  );
  const [slow, quick] = calls(2);
  expect(await outcomesOf([quick])).toEqual(['quick']);
  open.destroy();
  expect(await outcomesOf([slow])).toEqual(['unknown']);
});

it.each([
  [502, 'unknown'],
  [409, 'unknown'],
  [429, 'throttled'],
  [404, 'alone'],
])('takes a %i for the whole batch as %s for each call', async (status, outcome) => {
  const { calls } = await clientOf((response) =>
    response.writeHead(status).end(line(0, 200, { name: 'no' })),
  );
  expect(await outcomesOf(calls(2))).toEqual([outcome, outcome]);
});

it('obeys the wait that a line asks for', async () => {
  const told = JSON.stringify({ index: 0, status: 429, retryAfterSeconds: 60 });
  const { calls, client } = await clientOf((response) => response.end(`${told}\n${line(1, 404)}`));
  expect(await outcomesOf(calls(2))).toEqual(['throttled', 'not_found']);
  expect(client.stallOf({ partner: 'bank', lane: 'bank' }).pausedMs).toBeGreaterThan(30_000);
});

it('keeps to the size that the bridge names', async () => {
  const sizes = [];
  const { calls, paths } = await clientOf(
    (response, asked) => (sizes.push(asked.length), response.end()),
    3,
  );
  await Promise.all(calls(7));
  expect([sizes, paths.toSorted()]).toEqual([
    [3, 3],
    ['/batch', '/batch', '/orders/6'],
  ]);
});
