import { Report } from '@money-transfer/core/partners/orders';
import { expect, test } from 'vitest';
import { airtimeOrder, startBench } from '../../test/harness';

test('an order is delivered at once, with no notice, and its id cannot be used again', async () => {
  const { call, sandbox, receiver } = await startBench();
  const order = airtimeOrder();

  const { body } = await call('/biller/orders', order);
  expect(Report.parse(body)).toMatchObject({ id: order.id, code: 'delivered', amountKobo: 50_000 });
  expect((await call('/biller/orders', order)).status).toBe(409);
  expect((await call(`/biller/orders/${order.id}`)).body).toEqual(body);
  expect((await call(`/bank/orders/${order.id}`)).status).toBe(404);
  expect((await call(`/control/orders?transactionId=${order.id}`)).body.items).toMatchObject([
    { phone: '+2348031234567', network: 'mtn' },
  ]);
  await sandbox.noticesDrained();
  expect(receiver.notices).toEqual([]);
});

test.each([
  ['fail', { status: 200, body: { code: 'declined' } }, { body: { code: 'declined' } }],
  ['code:099', { status: 200, body: { code: '099' } }, { body: { code: '099' } }],
  [
    'garble',
    { status: 502, body: expect.stringContaining('<html>') },
    { body: { code: 'delivered' } },
  ],
  ['drop', { error: 'TypeError' }, { body: { code: 'delivered' } }],
  ['down', { status: 503 }, { status: 404 }],
])('the payment switch at %s', async (payment, answer, queried) => {
  const { call, sandbox, receiver } = await startBench();
  const order = airtimeOrder();
  await call('/control/switches', { payment });

  const reply = await call('/biller/orders', order).catch((error) => ({ error: error.name }));
  expect(reply).toMatchObject(answer);
  expect(await call(`/biller/orders/${order.id}`)).toMatchObject(queried);
  await sandbox.noticesDrained();
  expect(receiver.notices).toEqual([]);
});

test('a hung order stays processing, and unanswered, until a control decides it', async () => {
  const { call, receiver } = await startBench();
  const order = airtimeOrder();
  await call('/control/switches', { payment: 'hang' });
  let answered = false;
  call('/biller/orders', order).then(
    () => (answered = true),
    () => undefined,
  );

  const undecided = async () => (await call('/control/orders/undecided')).body.items;
  await expect.poll(undecided).toMatchObject([{ id: order.id, code: 'processing' }]);
  await call('/control/notice', { transactionId: order.id, outcome: 'successful' });

  expect(receiver.notices).toMatchObject([
    { partner: 'biller', body: { type: 'order', report: { id: order.id, code: 'delivered' } } },
  ]);
  expect(await undecided()).toEqual([]);
  expect(answered).toBe(false);
});

test('a control that comes before its order waits for it, and can reverse a success', async () => {
  const { call, receiver } = await startBench();
  const order = airtimeOrder();
  const decision = call('/control/notice', { transactionId: order.id, outcome: 'failed' });
  await call('/control/switches');
  await call('/biller/orders', order);

  expect((await decision).status).toBe(200);
  await call('/control/notice', { transactionId: order.id, outcome: 'failed' });
  expect(receiver.notices.map(({ body }) => body.report.code)).toEqual(['reversed', 'reversed']);
});

test('a slow order is delivered by notice, unless it was decided first', async () => {
  const { call, receiver } = await startBench();
  const [overtaken, slow] = [airtimeOrder(), airtimeOrder()];
  await call('/control/switches', { payment: 'slow' });
  await call('/biller/orders', overtaken);
  await call('/control/notice', { transactionId: overtaken.id, outcome: 'failed', notify: false });

  expect((await call('/biller/orders', slow)).body.code).toBe('processing');
  await expect
    .poll(() => receiver.notices)
    .toMatchObject([{ body: { report: { id: slow.id, code: 'delivered' } } }]);
});

test('an aimed switch touches only its orders, and an unaimed one clears it', async () => {
  const { call } = await startBench();
  const codeOf = async (fields) => (await call('/biller/orders', airtimeOrder(fields))).body.code;
  await call('/control/switches', { payment: 'code:provider_down', network: 'glo' });
  await call('/control/switches', { payment: 'fail', phone: '0805 000 1111', type: 'airtime' });

  expect(await codeOf({ network: 'mtn' })).toBe('delivered');
  expect(await codeOf({ network: 'glo' })).toBe('provider_down');
  expect(await codeOf({ network: 'glo', phone: '+2348050001111' })).toBe('declined');
  await call('/control/switches', { payment: 'succeed' });
  expect(await codeOf({ network: 'glo' })).toBe('delivered');
});

test('a caller in the same process can choose each order’s fate', async () => {
  const chooseBehaviour = (order) => (order.amountKobo === 1 ? 'fail' : undefined);
  const { call } = await startBench({ chooseBehaviour });

  expect((await call('/biller/orders', airtimeOrder({ amountKobo: 1 }))).body.code).toBe(
    'declined',
  );
  expect((await call('/biller/orders', airtimeOrder())).body.code).toBe('delivered');
});

test.each([
  ['down', 503],
  ['not_found', 404],
])('the query switch at %s hides a delivered order', async (query, status) => {
  const { call } = await startBench();
  const order = airtimeOrder();
  await call('/biller/orders', order);
  await call('/control/switches', { query });

  expect((await call(`/biller/orders/${order.id}`)).status).toBe(status);
});
