import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money';
import { NETWORKS } from '@money-transfer/core/networks';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, watDay } from '@money-transfer/core/time';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ok, sharedWorld } from '../../test/harness';
import { TRANSACTION_PIN } from '../../test/users';

// No call times out, so a network that hangs keeps its whole lane for as long as the test runs.
const world = sharedWorld({ settings: { partnerTimeoutMs: 10 * MINUTE_MS } });
beforeEach(() => world.control('top-ups/reset', {}));

const MUM = '+2348035550101';
const DAD = '+2348055550202';
const MONTHLY_2GB = 'mtn-2048mb-720h';
const PATIENCE = { timeout: 60_000, interval: 50 };

const richUser = () => world.createUser({ balanceKobo: naira(50_000) });
const products = async (user, query) => (await ok(user.api.get(`/products?${query}`))).items;
const bundle = async (user, code = MONTHLY_2GB) =>
  (await products(user, 'category=data')).find((product) => product.code === code);
const data = (user, { id, priceKobo }, phone = MUM) =>
  user.payment({ type: 'data', productId: id, phone, expectedTotalKobo: priceKobo });
const airtimeLine = (phone, amount, network = 'mtn') => ({
  type: 'airtime',
  phone,
  network,
  amountKobo: naira(amount),
});
const batch = (lines, total) => ({
  pin: TRANSACTION_PIN,
  expectedTotalKobo: naira(total),
  lines: lines.map((line) => ({ ...line, reference: randomUUID() })),
});
const get = (user, path) => ok(user.api.get(`/top-ups/${path}`));
const statusOf = async (user, { id }) => (await user.transaction(id)).status;

async function paid(user, body) {
  const { id } = await ok(user.pay(body));
  await world.idle();
  return user.transaction(id);
}

describe('the catalogue', () => {
  it('has open-amount airtime and at least 25 sample bundles for each network', async () => {
    const user = await world.createUser();
    for (const network of NETWORKS) {
      expect(await products(user, `category=airtime&provider=${network}`)).toMatchObject([
        { priceKobo: null, minKobo: naira(50), maxKobo: naira(50_000) },
      ]);
      const bundles = await products(user, `category=data&provider=${network}`);
      expect(bundles.length).toBeGreaterThanOrEqual(25);
      expect(bundles.every((it) => it.sample && it.allowanceMb && it.validityHours)).toBe(true);
      expect(bundles.flatMap((it) => it.restrictions)).toEqual(
        expect.arrayContaining(['night', 'social']),
      );
    }
  });

  it('sells a bundle on its own network, whatever the prefix', async () => {
    const user = await richUser();
    const bought = await paid(user, data(user, await bundle(user), '0805 555 0202'));
    expect(bought).toMatchObject({
      status: 'successful',
      amountKobo: naira(1_500),
      detail: { productName: 'MTN 2 GB, 30 days', allowanceMb: 2048, validityHours: 720 },
    });
    expect(await world.orders(bought.id)).toMatchObject([
      { type: 'data', phone: DAD, network: 'mtn', productCode: MONTHLY_2GB },
    ]);
  });

  it('refuses a product that is unknown or is not a bundle', async () => {
    const user = await richUser();
    const [airtime] = await products(user, 'category=airtime');
    for (const id of [randomUUID(), airtime.id]) {
      expect(await user.pay(data(user, { id, priceKobo: naira(100) }))).toMatchObject({
        status: 422,
        body: { code: 'unknown_product', field: 'productId' },
      });
    }
    expect(await user.balanceKobo()).toBe(naira(50_000));
  });

  it('asks again when a price has moved, and still answers a resend from before', async () => {
    const user = await richUser();
    const shown = await bundle(user);
    const earlier = data(user, shown);
    const { id } = await paid(user, earlier);
    await world.control('bundles', { code: MONTHLY_2GB, price: '₦1,650' });

    expect(await user.pay(data(user, shown))).toMatchObject({
      status: 409,
      body: { code: 'price_changed', totalKobo: naira(1_650) },
    });
    expect(await ok(user.pay(earlier))).toMatchObject({ id });
    expect(await get(user, `again/${id}`)).toMatchObject({ phone: MUM, amountKobo: naira(1_650) });
    expect(await user.balanceKobo()).toBe(naira(48_500));
  });

  it('offers the nearest bundle in place of a withdrawn one', async () => {
    const user = await richUser();
    const shown = await bundle(user);
    const { id } = await paid(user, data(user, shown));
    await world.control('bundles', { code: MONTHLY_2GB, withdrawn: true });
    const nearest = await bundle(user, 'mtn-2765mb-720h');

    expect(await bundle(user)).toBeUndefined();
    expect(await user.pay(data(user, shown))).toMatchObject({
      status: 422,
      body: { code: 'product_withdrawn', replacementId: nearest.id },
    });
    expect(await get(user, `again/${id}`)).toMatchObject({
      bundle: { active: false },
      replacement: nearest,
    });
  });

  it('follows, unannounced, an update that changes 38 bundles and removes 23', async () => {
    const user = await richUser();
    const before = await products(user, 'category=data');
    for (const [index, { code, priceKobo }] of before.slice(0, 61).entries()) {
      const change = index < 38 ? { priceKobo: priceKobo + 100 } : { withdrawn: true };
      await world.control('bundles', { code, ...change, notify: false });
    }
    expect(await paid(user, data(user, before[0]))).toMatchObject({
      status: 'reversed',
      detail: { failureCode: 'product_unavailable' },
    });

    await world.advance(15 * MINUTE_MS);
    const after = await products(user, 'category=data');
    const formerKobo = new Map(before.map(({ id, priceKobo }) => [id, priceKobo]));
    expect(after).toHaveLength(before.length - 23);
    expect(after.filter((it) => it.priceKobo === formerKobo.get(it.id) + 100)).toHaveLength(38);
  });
});

describe('people', () => {
  it('are added, renamed and removed, under any form of their number', async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    await ok(user.api.put('/top-ups/numbers/0803-555-0101', { network: 'glo' }));
    await ok(user.api.put('/top-ups/numbers/2348035550101', { name: 'Mum' }));
    const renamed = await ok(user.api.put(`/top-ups/numbers/${MUM}`, { name: ' Ìyá  Ṣadé ' }));
    expect(renamed.numbers).toEqual([{ phone: MUM, name: 'Ìyá Ṣadé', network: 'glo' }]);
    expect((await get(other, 'saved')).numbers).toEqual([]);
    expect((await ok(user.api.delete('/top-ups/numbers/08035550101'))).numbers).toEqual([]);
  });

  it.each([
    ['0803', { name: 'Mum' }, 'phone'],
    [MUM, { name: '  ' }, 'name'],
    [MUM, { name: 'a'.repeat(41) }, 'name'],
    [MUM, { network: 'safaricom' }, 'network'],
    [MUM, {}, undefined],
  ])('refuses %s with %j', async (phone, change, field) => {
    const user = await world.createUser();
    const { status, body } = await user.api.put(`/top-ups/numbers/${phone}`, change);
    expect([status, body.field]).toEqual([400, field]);
  });

  it('lists each recent purchase once, without failures or removed numbers', async () => {
    const user = await richUser();
    for (const amount of [350, 700, 350])
      await paid(user, user.airtime(naira(amount), { phone: MUM }));
    await paid(user, data(user, await bundle(user), DAD));
    await world.control('switches', { payment: 'fail' });
    for (const amount of [900, 900]) await paid(user, user.airtime(naira(amount)));
    await ok(user.api.delete(`/top-ups/numbers/${DAD}`));

    expect(await get(user, 'habits')).toMatchObject({
      recent: [
        { phone: DAD, bundle: { code: MONTHLY_2GB }, removed: true },
        { phone: MUM, amountKobo: naira(350), removed: false, pending: false },
        { phone: MUM, amountKobo: naira(700) },
      ],
      usualAmountsKobo: [100, 200, 350, 500, 1_000, 2_000].map(naira),
    });

    await world.control('switches', { payment: 'succeed' });
    await world.advance(SECOND_MS);
    await paid(user, user.airtime(naira(100), { phone: DAD }));
    expect((await get(user, 'habits')).recent[0]).toMatchObject({ phone: DAD, removed: false });
  });

  it("never shows one user's purchase to another", async () => {
    const [user, other] = [await richUser(), await world.createUser()];
    const { id } = await paid(user, user.airtime(naira(100)));
    expect((await other.api.get(`/top-ups/again/${id}`)).status).toBe(404);
    expect((await get(other, 'habits')).recent).toEqual([]);
  });

  it('keeps favourite bundles', async () => {
    const user = await world.createUser();
    const path = `/top-ups/favourites/${(await bundle(user)).id}`;
    await ok(user.api.put(path, {}));
    expect((await ok(user.api.put(path, {}))).favouriteIds).toHaveLength(1);
    expect((await ok(user.api.delete(path))).favouriteIds).toEqual([]);
    expect((await user.api.put(`/top-ups/favourites/${randomUUID()}`, {})).status).toBe(422);
  });
});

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

describe('expiry reminders', () => {
  const remindersOf = (user) =>
    world.db
      .selectFrom('alerts')
      .select(['title', 'link'])
      .where('userId', '=', user.id)
      .where('category', '=', 'reminder')
      .orderBy('title')
      .execute();
  const advanceTo = (days, time) => {
    const day = watDay(new Date(world.clock.now().getTime() + days * DAY_MS));
    return world.advance(Date.parse(`${day}T${time}+01:00`) - world.clock.now().getTime());
  };

  it('come once, on the morning before the bundle ends, and pay nothing', async () => {
    const user = await richUser();
    await ok(user.api.put(`/top-ups/numbers/${MUM}`, { name: 'Mum' }));
    const monthly = await bundle(user);
    const { id } = await paid(user, data(user, monthly));
    for (const phone of [DAD, user.phone]) await paid(user, data(user, monthly, phone));

    await advanceTo(29, '08:50');
    expect(await remindersOf(user)).toEqual([]);
    await advanceTo(0, '09:00');
    const sent = await remindersOf(user);
    expect(sent).toMatchObject([
      { title: "Mum's 2 GB should end tomorrow", link: { to: 'buy_again', transactionId: id } },
      { title: 'The 2 GB on 0805 555 0202 should end tomorrow' },
      { title: 'Your 2 GB should end tomorrow' },
    ]);
    await world.advance(HOUR_MS);
    expect(await remindersOf(user)).toEqual(sent);
    expect(await user.balanceKobo()).toBe(naira(45_500));
  });

  it('skip what was refunded, renewed, bought for a day or switched off', async () => {
    const [user, quiet] = [await richUser(), await richUser()];
    const weekly = await bundle(user, 'mtn-1024mb-168h');
    const refunded = await paid(user, data(user, weekly, DAD));
    await paid(user, data(user, weekly, MUM));
    await paid(user, data(user, await bundle(user, 'mtn-1024mb-24h'), user.phone));
    await paid(quiet, data(quiet, weekly));

    await world.advance(2 * HOUR_MS);
    await world.control('notice', { transactionId: refunded.id, outcome: 'failed' });
    await paid(user, data(user, await bundle(user), MUM));
    expect((await ok(quiet.api.put('/top-ups/reminders', { on: false }))).remindersOn).toBe(false);
    await advanceTo(6, '10:00');
    expect([await remindersOf(user), await remindersOf(quiet)]).toEqual([[], []]);
  });

  it('count from the delivery when that came days after the payment', async () => {
    const user = await richUser();
    await world.control('top-ups', { mtn: 'stuck' });
    const { id } = await paid(user, data(user, await bundle(user, 'mtn-1024mb-168h')));
    await advanceTo(2, '12:00');
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    await advanceTo(5, '12:00');
    expect(await remindersOf(user)).toEqual([]);
    await advanceTo(1, '12:00');
    expect(await remindersOf(user)).toHaveLength(1);
  });
});

describe('spending', () => {
  it('adds up deliveries by West Africa Time month and by person', async () => {
    const user = await richUser();
    await world.advance(Date.parse('2027-12-31T23:30:00+01:00') - world.clock.now().getTime());
    await paid(user, user.airtime(naira(200), { phone: DAD }));
    await world.advance(HOUR_MS);
    await paid(user, user.airtime(naira(300), { phone: MUM }));
    await paid(user, data(user, await bundle(user)));
    await world.control('switches', { payment: 'fail' });
    await paid(user, user.airtime(naira(900)));

    const { months, people, complete } = await get(user, 'spending');
    expect(months.slice(0, 2)).toEqual([
      { month: '2028-01', airtimeKobo: naira(300), dataKobo: naira(1_500) },
      { month: '2027-12', airtimeKobo: naira(200), dataKobo: 0 },
    ]);
    expect([months.at(-1).month, complete]).toEqual(['2027-08', true]);
    expect(people).toEqual([
      { phone: MUM, totalKobo: naira(1_800) },
      { phone: DAD, totalKobo: naira(200) },
    ]);
  });
});

// Last, because it leaves calls hanging until the sandbox closes.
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
