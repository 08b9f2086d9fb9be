import { request } from 'undici';
import { expect, test } from 'vitest';
import { airtimeOrder, startBench, temporaryDirectory } from '../test/harness';

test.each([
  [{ host: 'shop.example' }, 403],
  [{ origin: 'https://shop.example' }, 403],
  [{ origin: 'null' }, 403],
  [{}, 200],
])('a request with the headers %o is answered %i', async (headers, status) => {
  const { sandbox } = await startBench();
  const reply = await request(`${sandbox.url}/control/switches`, { headers });
  await reply.body.dump();

  expect(reply.statusCode).toBe(status);
});

test('a partner’s routes need the API key', async () => {
  const { call } = await startBench();
  const headers = { authorization: 'Bearer wrong' };

  expect((await call('/bank/banks', undefined, { headers })).status).toBe(401);
});

test.each([[{ payment: 'explode' }], [{ paymnet: 'fail' }], [{ network: 'glo', sms: 'fail' }]])(
  'the switch change %o is refused and changes nothing',
  async (change) => {
    const { call } = await startBench();
    const before = await call('/control/switches');

    expect((await call('/control/switches', change)).status).toBe(400);
    expect(await call('/control/switches')).toEqual(before);
  },
);

test('orders and switches outlive a restart, and a slow order is still delivered', async () => {
  const stateDirectory = temporaryDirectory();
  const order = airtimeOrder();
  const before = await startBench({ stateDirectory });
  before.sandbox.connect([]);
  await before.call('/control/switches', { payment: 'slow' });
  await before.call('/biller/orders', order);
  await before.sandbox.close();

  const { call, receiver } = await startBench({ stateDirectory });
  expect((await call('/biller/orders', order)).status).toBe(409);
  expect((await call('/control/switches')).body.payment).toBe('slow');
  await expect
    .poll(() => receiver.notices)
    .toMatchObject([{ body: { report: { id: order.id, code: 'delivered' } } }]);
});

test('a statement pages through one partner’s period, with each order’s latest state', async () => {
  let now = new Date('2027-03-01T23:59:59Z');
  const { call } = await startBench({ clock: { now: () => now } });
  const orders = Array.from({ length: 1005 }, () => airtimeOrder());
  await call('/biller/orders', airtimeOrder());
  now = new Date('2027-03-02T00:00:00Z');
  await call('/bank/orders', airtimeOrder());
  for (const order of orders) await call('/biller/orders', order);
  now = new Date('2027-03-03T00:00:00Z');
  await call('/biller/orders', airtimeOrder());
  await call('/control/notice', { transactionId: orders[0].id, outcome: 'failed' });

  const path = '/biller/statement?from=2027-03-02T00:00:00Z&to=2027-03-03T00:00:00Z';
  const first = (await call(path)).body;
  const second = (await call(`${path}&cursor=${first.nextCursor}`)).body;

  expect([first.items.length, second.nextCursor]).toEqual([1000, null]);
  expect([...first.items, ...second.items].map(({ report }) => report.id)).toEqual(
    orders.map(({ id }) => id),
  );
  expect(first.items[0].report.code).toBe('reversed');
});
