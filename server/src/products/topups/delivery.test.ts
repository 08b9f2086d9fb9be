import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ok } from '../../../test/harness';
import {
  airtimeLine,
  batch,
  bundle,
  DAD,
  get,
  MONTHLY_2GB,
  MUM,
  paid,
  PATIENCE,
  richUser,
  statusOf,
  world,
} from '../../../test/worlds/top-ups';

describe('several lines', () => {
  it('are debited together, settle one by one, and are not bought twice', async () => {
    const user = await richUser();
    const productId = (await bundle(user)).id;
    const lines = [{ type: 'data', phone: MUM, productId }, airtimeLine(DAD, 500, 'glo')];
    await world.control('top-ups', { glo: 'failing' });
    const request = batch(lines, 2_000);
    const send = () => ok(user.api.post('/payments/batch', request));
    const [first, second] = await Promise.all([send(), send()]);
    await world.idle();

    expect(second.items.map(({ id }) => id)).toEqual(first.items.map(({ id }) => id));
    expect((await send()).items.map(({ status }) => status)).toEqual(['successful', 'reversed']);
    expect(await user.balanceKobo()).toBe(naira(48_500));
  });

  it.each([
    [
      'a bad amount',
      [airtimeLine(MUM, 100), airtimeLine(DAD, 49)],
      149,
      { field: 'lines.1.amountKobo' },
    ],
    [
      'a bad number',
      [airtimeLine(MUM, 100), airtimeLine('0805', 100)],
      200,
      { field: 'lines.1.phone' },
    ],
    ['eleven lines', Array(11).fill(airtimeLine(MUM, 100)), 1_100, { field: 'lines' }],
    [
      'too little money',
      [airtimeLine(MUM, 50_000), airtimeLine(DAD, 50)],
      50_050,
      { shortByKobo: naira(50) },
    ],
  ])('debit nothing with %s', async (_case, lines, total, problem) => {
    const user = await richUser();
    expect((await user.api.post('/payments/batch', batch(lines, total))).body).toMatchObject(
      problem,
    );
    expect(await user.history()).toHaveLength(1);
  });

  it("are saved as a list, and quoted again at today's prices", async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    const lines = [
      { type: 'data', phone: MUM, productId: (await bundle(user)).id },
      airtimeLine(DAD, 500),
    ];
    await ok(user.api.post('/top-ups/lists', { name: 'Family', lines: lines.slice(1) }));
    const { lists } = await ok(user.api.post('/top-ups/lists', { name: 'Family', lines }));
    expect(lists).toEqual([{ id: expect.any(String), name: 'Family', lines }]);

    await world.control('bundles', { code: MONTHLY_2GB, priceKobo: naira(1_800) });
    const { items } = await ok(user.api.post('/top-ups/quote', lists[0]));
    expect(items.map(({ amountKobo }) => amountKobo)).toEqual([naira(1_800), naira(500)]);
    expect((await other.api.delete(`/top-ups/lists/${lists[0].id}`)).status).toBe(404);
    expect((await ok(user.api.delete(`/top-ups/lists/${lists[0].id}`))).lists).toEqual([]);
  });

  it('are renamed and changed in their list, which no other list or user can take', async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    const lines = [airtimeLine(MUM, 100)];
    await ok(user.api.post('/top-ups/lists', { name: 'Work', lines }));
    const { lists } = await ok(user.api.post('/top-ups/lists', { name: 'Family', lines }));
    const change = (who, body) => who.api.put(`/top-ups/lists/${lists[0].id}`, body);

    const village = { name: 'Village', lines: [airtimeLine(DAD, 500), ...lines] };
    await ok(change(user, village));
    expect((await change(other, { name: 'Mine', lines })).status).toBe(404);
    expect((await change(user, { name: 'Work', lines })).body).toMatchObject({
      code: 'name_taken',
      field: 'name',
    });
    const tooLow = await change(user, { name: 'Low', lines: [airtimeLine(MUM, 20)] });
    expect(tooLow.body.field).toBe('lines.0.amountKobo');
    expect((await get(user, 'saved')).lists).toEqual([{ id: lists[0].id, ...village }, lists[1]]);
  });

  it('are not saved when one could never be paid, or beyond twenty lists', async () => {
    const user = await world.createUser();
    const save = (name, line) => user.api.post('/top-ups/lists', { name, lines: [line] });
    expect((await save('Low', airtimeLine(MUM, 20))).body.field).toBe('lines.0.amountKobo');
    const unknown = { type: 'data', phone: MUM, productId: randomUUID() };
    expect((await save('Odd', unknown)).body.field).toBe('lines.0.productId');

    await Promise.all(
      Array.from({ length: 22 }, (_, n) => save(`List ${n}`, airtimeLine(MUM, 50))),
    );
    expect((await get(user, 'saved')).lists).toHaveLength(20);
  });
});

describe('a biller', () => {
  const decide = ({ id }, outcome, more = {}) =>
    world.control('notice', { transactionId: id, outcome, ...more });

  it.each(['initiated', 'pending', '099', 'completed'])('leaves "%s" pending', async (code) => {
    const user = await richUser();
    await world.control('switches', { payment: `code:${code}` });
    const bought = await paid(user, user.airtime(naira(500)));
    expect(bought).toMatchObject({ status: 'pending', nextCheckAt: expect.any(String) });
    expect(await user.balanceKobo()).toBe(naira(49_500));
    await decide(bought, 'successful');
    expect(await statusOf(user, bought)).toBe('successful');
  });

  it.each([
    ['silent', 'cancelled'],
    ['reversing', 'reversed'],
  ])('whose network is %s ends in one refund', async (mtn, failureCode) => {
    const user = await richUser();
    await world.control('top-ups', { mtn, delayMs: 100 });
    const bought = await paid(user, user.airtime(naira(500)));
    await vi.waitFor(async () => expect(await statusOf(user, bought)).toBe('reversed'), PATIENCE);
    await decide(bought, 'failed');
    expect(await user.history('?type=reversal')).toMatchObject([{ detail: { failureCode } }]);
    expect(await user.balanceKobo()).toBe(naira(50_000));
  });

  it('that finds no order, then calls its id a duplicate, is asked again', async () => {
    const user = await richUser();
    await world.control('switches', { payment: 'drop', query: 'not_found' });
    const bought = await paid(user, user.airtime(naira(500)));
    await world.advance(MINUTE_MS);
    expect(await statusOf(user, bought)).toBe('pending');
    await world.control('switches', { query: 'ok' });
    await world.advance(MINUTE_MS);
    expect(await statusOf(user, bought)).toBe('successful');
  });

  it('that refuses requeries for two minutes has not failed the purchase', async () => {
    const user = await richUser();
    await world.control('top-ups', { queries: 'refused_early' });
    await world.control('switches', { payment: 'garble' });
    const bought = await paid(user, user.airtime(naira(500)));
    await world.advance(119 * SECOND_MS);
    expect(await statusOf(user, bought)).toBe('pending');
    await world.advance(10 * SECOND_MS);
    expect(await statusOf(user, bought)).toBe('successful');
  });

  it('that caps requeries and sends no notice is polled until it answers', async () => {
    const user = await richUser();
    await world.control('top-ups', { queries: 'capped', mtn: 'stuck' });
    const bought = await paid(user, user.airtime(naira(500)));
    for (const seconds of [2, 4]) await world.advance(seconds * SECOND_MS);
    await decide(bought, 'successful', { notify: false });
    await world.advance(8 * SECOND_MS);
    expect(await statusOf(user, bought)).toBe('pending');
    await world.advance(MINUTE_MS);
    expect(await statusOf(user, bought)).toBe('successful');
  });

  it('that refuses a repeat within 30 seconds has only the repeat refunded', async () => {
    const user = await richUser();
    await world.control('top-ups', { repeats: 'refused' });
    const first = await paid(user, user.airtime(naira(500)));
    const repeat = await paid(user, user.airtime(naira(500)));
    await world.advance(30 * SECOND_MS);
    const third = await paid(user, user.airtime(naira(500)));
    expect([first, repeat, third]).toMatchObject([
      { status: 'successful' },
      { status: 'reversed', detail: { failureCode: 'repeated_too_soon' } },
      { status: 'successful' },
    ]);
    expect(await user.balanceKobo()).toBe(naira(49_000));
  });

  it('whose float has run out brings a refund and a flag, and no blame on the user', async () => {
    const user = await richUser();
    await world.control('top-ups', { mtn: 'no_float' });
    expect(await paid(user, user.airtime(naira(500)))).toMatchObject({
      status: 'reversed',
      detail: { failureReason: expect.stringContaining('The fault is ours') },
    });
    const flags = world.db.selectFrom('flags').select('id').where('kind', '=', 'float_exhausted');
    expect(await flags.execute()).toHaveLength(1);
  });
});

describe('network health', () => {
  beforeEach(() => world.advance(16 * MINUTE_MS));

  async function healthAfter(user, network, count, waitMs = 2 * SECOND_MS) {
    for (let n = 0; n < count; n += 1) await paid(user, user.airtime(naira(50), { network }));
    await world.advance(waitMs);
    return get(user, 'health');
  }

  it('marks a network after three failures, and clears it after three deliveries', async () => {
    const user = await richUser();
    await healthAfter(user, 'glo', 7);
    await world.control('top-ups', { glo: 'failing' });
    expect((await healthAfter(user, 'glo', 2)).glo).toBe('ok');
    expect(await healthAfter(user, 'glo', 1)).toEqual({
      mtn: 'ok',
      airtel: 'ok',
      glo: 'failing',
      '9mobile': 'ok',
    });
    await healthAfter(user, 'glo', 2);
    await world.control('top-ups', { glo: 'ok' });
    expect((await healthAfter(user, 'glo', 2)).glo).toBe('failing');
    expect((await healthAfter(user, 'glo', 1)).glo).toBe('ok');
  });

  it('calls a network slow once orders have waited ten seconds, and forgets in time', async () => {
    const user = await richUser();
    await world.control('top-ups', { airtel: 'stuck' });
    expect((await healthAfter(user, 'airtel', 3)).airtel).toBe('ok');
    expect((await healthAfter(user, 'airtel', 0, 8 * SECOND_MS)).airtel).toBe('slow');
    expect((await healthAfter(user, 'airtel', 0, 15 * MINUTE_MS)).airtel).toBe('ok');
  });

  it('does not blame a network for wrong numbers', async () => {
    await world.control('switches', { payment: 'code:invalid_recipient' });
    expect((await healthAfter(await richUser(), 'mtn', 4)).mtn).toBe('ok');
  });
});

it('delivers other payments while one network hangs with its lane full', async () => {
  const user = await richUser();
  await world.control('switches', { payment: 'hang', network: 'mtn' });
  const request = () => batch(Array(10).fill(airtimeLine(MUM, 50)), 500);
  for (let n = 0; n < 26; n += 1) await ok(user.api.post('/payments/batch', request()));

  const others = [
    await ok(user.pay(user.airtime(naira(100), { network: 'glo' }))),
    await ok(user.pay(user.transfer(naira(1_000)))),
  ];
  for (const other of others) {
    await vi.waitFor(async () => expect(await statusOf(user, other)).toBe('successful'), PATIENCE);
  }
  const unsent = world.db.selectFrom('orders').select('lane').where('sentAt', 'is', null);
  expect(await unsent.execute()).toEqual(Array(4).fill({ lane: 'mtn' }));
});
