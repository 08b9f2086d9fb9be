import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { expect, test, vi } from 'vitest';
import { startKit } from '../../test/harness';
import { airtimeOrder, apiKey } from '../../test/partner';
import { NotTaken } from '../vendor';

async function startBiller(calls = {}) {
  const vendor = {
    placeOrder: vi.fn(async () => ({ code: 'delivered', partnerRef: 'V1' })),
    findOrder: vi.fn(async () => ({ code: 'processing' })),
    catalogue: async () => ({ offers: [] }),
    ...calls,
  };
  return Object.assign(await startKit('biller', vendor), { vendor });
}

const answering = (outcome) => vi.fn(async () => outcome);
const failing = () => vi.fn().mockRejectedValue(new Error('socket hang up'));

test('of many orders under one id, at once or after a restart, the vendor gets one', async () => {
  const { call, vendor, restart, statement, told } = await startBiller();
  const order = airtimeOrder();
  const replies = await Promise.all(Array.from({ length: 20 }, () => call('/orders', order)));
  await restart();

  const report = { id: order.id, code: 'delivered', amountKobo: 50_000, partnerRef: 'V1' };
  expect(replies.filter(({ status }) => status !== 409)).toEqual([{ status: 200, body: report }]);
  expect((await call('/orders', { ...order, id: order.id.toUpperCase() })).status).toBe(409);
  expect(vendor.placeOrder).toHaveBeenCalledTimes(1);
  expect((await call(`/orders/${order.id}`)).body).toEqual(report);
  expect(await statement()).toEqual([{ type: 'order', report }]);
  expect(told()).toEqual([]);
});

test('in a batch, each order has its own outcome, and a repeat reaches no vendor', async () => {
  const [order, refused] = [airtimeOrder(), airtimeOrder()];
  const placeOrder = vi.fn(async ({ id }) => ({
    code: id === order.id ? 'delivered' : 'declined',
  }));
  const kit = await startBiller({ placeOrder });
  const calls = [order, refused, order, { id: 'bad' }].map((body) => ({ path: '/orders', body }));
  const reply = await fetch(`${kit.bridge.url}/batch`, {
    method: 'POST',
    headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      calls: [...calls, { path: `/orders/${randomUUID()}` }, { path: '/catalogue' }],
    }),
  });
  const lines = (await reply.text())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(reply.headers.get('batch-max-calls')).toBe('100');
  expect(
    lines.sort((a, b) => a.index - b.index).map(({ status, body }) => [status, body.code]),
  ).toEqual([
    [200, 'delivered'],
    [200, 'declined'],
    [409, 'duplicate_id'],
    [400, 'malformed'],
    [404, 'not_found'],
    [400, 'malformed'],
  ]);
  expect(placeOrder).toHaveBeenCalledTimes(2);
});

test("a wrong key, a bad order and another partner's order reach no vendor", async () => {
  const { call, vendor } = await startBiller();
  const transfer = {
    type: 'transfer',
    bankCode: '1',
    accountNumber: '1',
    lookupRef: '',
    narration: '',
  };
  expect(
    (await call('/orders', airtimeOrder(), { headers: { authorization: 'Bearer no' } })).status,
  ).toBe(401);
  for (const fields of [{ amountKobo: 0 }, { amountKobo: 1.5 }, { id: 'one' }, transfer]) {
    expect((await call('/orders', airtimeOrder(fields))).status).toBe(400);
  }
  expect((await call(`/orders/${randomUUID()}`)).status).toBe(404);
  expect((await call('/balance')).status).toBe(404);
  expect(vendor.placeOrder).not.toHaveBeenCalled();
});

test.each([
  ['throws', failing()],
  ["gives the vendor's own code", answering({ code: 'failed' })],
])(
  'an order whose call %s is pending, and its end comes as a notice',
  async (_name, placeOrder) => {
    const { call, told } = await startBiller({
      placeOrder,
      findOrder: answering({ code: 'declined' }),
    });
    const order = airtimeOrder();

    expect((await call('/orders', order)).body.code).toBe('processing');
    await expect
      .poll(told)
      .toMatchObject([{ type: 'order', report: { id: order.id, code: 'declined' } }]);
    expect(placeOrder).toHaveBeenCalledTimes(1);
  },
);

test('an order that the vendor turned away is forgotten, so the wallet can send it again', async () => {
  const { call, vendor, statement, settings } = await startBiller();
  const order = airtimeOrder();
  vendor.placeOrder
    .mockRejectedValueOnce(new NotTaken('down'))
    .mockRejectedValueOnce(new NotTaken('busy', { retryAfterSeconds: 7 }));

  expect((await call('/orders', order)).status).toBe(503);
  const busy = await fetch(`${settings.url}/orders`, {
    method: 'POST',
    headers: { authorization: `Bearer ${settings.apiKey}`, 'content-type': 'application/json' },
    body: JSON.stringify(order),
  });
  expect([busy.status, busy.headers.get('retry-after')]).toEqual([429, '7']);
  expect((await call(`/orders/${order.id}`)).status).toBe(404);
  expect(await statement()).toEqual([]);
  expect((await call('/orders', order)).body.code).toBe('delivered');
});

test.each([
  ['that may deliver an id twice', false, 0],
  ['once a person may have refunded it', true, DAY_MS],
])(
  'an order that the vendor denies is not placed again with a vendor %s',
  async (_name, refusesReusedIds, aheadMs) => {
    const kit = await startBiller({
      refusesReusedIds,
      placeOrder: failing(),
      findOrder: failing(),
    });
    const order = airtimeOrder();
    await kit.call('/orders', order);
    kit.clock.aheadMs = aheadMs;
    kit.vendor.findOrder = answering({ code: 'not_found' });
    await kit.restart();

    await expect.poll(() => kit.vendor.findOrder).toHaveBeenCalled();
    expect(await kit.codeOf(order)).toBe('processing');
    expect(kit.vendor.placeOrder).toHaveBeenCalledTimes(1);
  },
);

test('a refusal of a resend refunds only once the vendor has had time to find the first', async () => {
  const placeOrder = answering({ code: 'repeated_too_soon' }).mockRejectedValueOnce(
    new Error('cut'),
  );
  const { call, codeOf, clock, restart } = await startBiller({
    refusesReusedIds: true,
    placeOrder,
    findOrder: answering({ code: 'not_found' }),
  });
  const order = airtimeOrder();
  await call('/orders', order);

  await expect.poll(() => placeOrder.mock.calls.length).toBeGreaterThan(2);
  expect(await codeOf(order)).toBe('processing');
  clock.aheadMs = 6 * MINUTE_MS;
  await restart();
  await expect.poll(() => codeOf(order)).toBe('repeated_too_soon');
  expect(new Set(placeOrder.mock.calls.map(([, { takenAt }]) => takenAt.getTime())).size).toBe(1);
});

test('a call that is open when the bridge closes has its outcome kept', async () => {
  const answer = [];
  const placeOrder = vi.fn(() => new Promise((resolve) => answer.push(resolve)));
  const { call, restart, codeOf } = await startBiller({ placeOrder });
  const order = airtimeOrder();
  const cut = call('/orders', order).catch(() => answer[0]({ code: 'delivered' }));
  await expect.poll(() => placeOrder).toHaveBeenCalled();

  await Promise.all([restart(), cut]);
  expect(await codeOf(order)).toBe('delivered');
});

test('a prepaid order is followed until its token comes', async () => {
  const token = 'Token : 1234-5678-9012-3456-7890';
  const { call, told } = await startBiller({
    placeOrder: answering({
      code: 'delivered',
      partnerRef: 'V1',
      delivery: { token: 'N/A', units: 16.6 },
    }),
    findOrder: vi.fn(async (_order, { partnerRef }) => ({
      code: 'delivered',
      delivery: { token: partnerRef === 'V1' && token },
    })),
  });
  const meter = { provider: 'ikeja', meterType: 'prepaid', meterNumber: '04123456789' };
  await call('/orders', { id: randomUUID(), type: 'electricity', amountKobo: 100_000, ...meter });
  await expect
    .poll(told)
    .toMatchObject([{ report: { partnerRef: 'V1', delivery: { token, units: 16.6 } } }]);
});

test('a failure after a delivery changes nothing, while a token is owed or after', async () => {
  const token = '1234-5678-9012-3456-7890';
  const { call, bridge, vendor, codeOf, statement, told } = await startBiller({
    findOrder: answering({ code: 'provider_down', partnerRef: 'V2' }),
  });
  const meter = { provider: 'ikeja', meterType: 'prepaid', meterNumber: '04123456789' };
  const order = { id: randomUUID(), type: 'electricity', amountKobo: 100_000, ...meter };
  await call('/orders', order);
  await bridge.recheck(order.id);
  expect(await codeOf(order)).toBe('delivered');

  vendor.findOrder.mockResolvedValue({ code: 'delivered', delivery: { token } });
  const line = { report: { code: 'delivered', partnerRef: 'V1', delivery: { token } } };
  await expect.poll(told).toMatchObject([line]);
  await bridge.report(order.id, { code: 'declined' });
  expect(await statement()).toMatchObject([line]);

  await bridge.report(order.id, { code: 'reversed' });
  await expect.poll(told).toMatchObject([line, { report: { code: 'reversed' } }]);
});

test('late words undo nothing, and a reversal is listed on its own day too', async () => {
  const { call, bridge, vendor, codeOf, clock, statement, told } = await startBiller();
  const order = airtimeOrder();
  await call('/orders', order);
  await bridge.recheck(order.id);
  expect(await codeOf(order)).toBe('delivered');

  clock.aheadMs = 5 * DAY_MS;
  vendor.findOrder.mockResolvedValue({ code: 'reversed' });
  await bridge.recheck(order.id);
  await bridge.report(order.id, { code: 'delivered' });

  const line = { type: 'order', report: { code: 'reversed' } };
  const day = (days) =>
    statement(
      ...[days - 1, days + 1].map((at) => new Date(Date.now() + at * DAY_MS).toISOString()),
    );
  expect([await day(0), await day(3), await day(5), await statement()]).toMatchObject([
    [line],
    [],
    [line],
    [line],
  ]);
  await expect.poll(told).toMatchObject([line]);
});
