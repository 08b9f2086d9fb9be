import { naira } from '@money-transfer/core/money/naira';
import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';
import { readVending } from './tokens';

const world = sharedWorld();

const TOKEN = /^\d{20}$/;
const START_KOBO = naira(50_000);

const newUser = () => world.createUser({ balanceKobo: START_KOBO });
const lookUp = (user, kind, query) =>
  user.api.get(`/lookups/${kind}?${new URLSearchParams(query)}`);
const smartcard = (user, smartcardNumber = '7012345678', provider = 'gotv') =>
  lookUp(user, 'cable', { provider, smartcardNumber });
const meter = (user, meterNumber = '04123456789', meterType = 'prepaid') =>
  lookUp(user, 'meter', { provider: 'ikeja', meterType, meterNumber });
const products = async (user, query) => (await ok(user.api.get(`/products?${query}`))).items;

const purchaseOf = (user, { id, category, priceKobo }, fields = {}) =>
  user.payment({ type: category, productId: id, expectedTotalKobo: priceKobo, ...fields });

async function power(user, lookup, amountKobo = naira(1_000)) {
  const { lookupId } = await ok(lookup);
  return user.payment({ type: 'electricity', amountKobo, lookupId });
}

async function settled(user, body) {
  const { id } = await ok(user.pay(body));
  await world.idle();
  return user.transaction(id);
}

describe.each([
  ['smartcard', smartcard, 'smartcardNumber'],
  ['meter', meter, 'meterNumber'],
])('a %s lookup', (_name, find, field) => {
  it('reads a pasted number like a clean one', async () => {
    const user = await world.createUser();
    const clean = await ok(find(user, '0412345678'));
    expect(clean.customerName).toMatch(/\w+ \w+/);
    expect(await ok(find(user, '\u200e0412 345-678 '))).toMatchObject({
      customerName: clean.customerName,
    });
    expect(await find(user, '04123abc')).toMatchObject({ status: 400, body: { field } });
  });

  it('tells an unknown or nameless customer from an outage', async () => {
    const user = await world.createUser();
    const notVerified = { status: 422, body: { code: 'customer_not_verified', field } };
    expect(await find(user, '7012340000')).toMatchObject(notVerified);
    expect(await find(user, '7012349901')).toMatchObject(notVerified);
    await world.control('switches', { lookup: 'fail' });
    expect(await find(user)).toMatchObject(notVerified);
    await world.control('switches', { lookup: 'down' });
    expect(await find(user)).toMatchObject({ status: 503, body: { code: 'partner_unavailable' } });
  });
});

describe('cable TV', () => {
  it('renews a bouquet at its price, with no fee', async () => {
    const user = await newUser();
    const { lookupId, customerName, bouquet } = await ok(smartcard(user));
    const offered = await products(user, 'category=cable&provider=gotv');
    expect(offered.map(({ name }) => name)).toContain(bouquet);
    const other = offered.find(({ name }) => name !== bouquet);

    const paid = await settled(user, purchaseOf(user, other, { lookupId }));
    expect(paid).toMatchObject({
      status: 'successful',
      amountKobo: other.priceKobo,
      feeKobo: 0,
      counterparty: { name: customerName, providerName: 'GOtv', smartcardNumber: '7012345678' },
      detail: { productName: other.name },
    });
    expect(await user.balanceKobo()).toBe(START_KOBO - other.priceKobo);
    expect(await ok(smartcard(user))).toMatchObject({ bouquet: other.name });
  });

  it("refuses another provider's bouquet, and a provider that is not for TV", async () => {
    const user = await newUser();
    const { lookupId } = await ok(smartcard(user));
    const [dstv] = await products(user, 'category=cable&provider=dstv');
    expect(await user.pay(purchaseOf(user, dstv, { lookupId }))).toMatchObject({
      status: 422,
      body: { code: 'wrong_provider', field: 'productId' },
    });
    expect((await smartcard(user, '7012345678', 'ikeja')).body.code).toBe('unknown_provider');
    expect(await user.balanceKobo()).toBe(START_KOBO);
  });
});

describe('electricity', () => {
  it('lists twelve companies, each from ₦1,000', async () => {
    const companies = await products(await world.createUser(), 'category=electricity');
    expect(companies).toHaveLength(12);
    for (const company of companies) {
      expect(company).toMatchObject({ priceKobo: null, minKobo: naira(1_000), sample: true });
    }
  });

  it('gives a clean token that only the single transaction shows', async () => {
    const user = await newUser();
    const { detail, counterparty } = await settled(user, power(user, meter(user)));
    expect(detail).toEqual({ token: expect.stringMatching(TOKEN), units: '16.6 kWh' });
    expect(counterparty).toMatchObject({ meterNumber: '04123456789', meterType: 'prepaid' });

    const elsewhere = JSON.stringify([
      await user.history(),
      await world.db.selectFrom('transactions').selectAll().execute(),
      await world.db.selectFrom('alerts').selectAll().execute(),
      world.logs,
    ]);
    expect(elsewhere).not.toMatch(new RegExp(detail.token.match(/\d{4}/g).join('[ -]?')));
  });

  it('keeps key change and bonus tokens', async () => {
    const user = await newUser();
    const { detail } = await settled(user, power(user, meter(user, '04123459902')));
    const tokens = [...detail.keyChangeTokens, detail.token, detail.bonusToken];
    expect(new Set(tokens.filter((token) => TOKEN.test(token))).size).toBe(4);
    expect(detail.units).toBe('16.6 kWh');
  });

  it('stays pending until a late token arrives, and buys only once', async () => {
    const user = await newUser();
    const { id, status } = await settled(user, power(user, meter(user, '04123459903')));
    expect(status).toBe('pending');
    expect(await world.orders(id)).toMatchObject([{ code: 'delivered' }]);

    await world.control('notice', { transactionId: id, outcome: 'successful', notify: false });
    await world.advance(10 * MINUTE_MS);
    expect(await user.transaction(id)).toMatchObject({
      status: 'successful',
      detail: { token: expect.stringMatching(TOKEN) },
    });
    expect(await user.balanceKobo()).toBe(START_KOBO - naira(1_000));
  });

  it('settles a postpaid bill without a token', async () => {
    const user = await newUser();
    const paid = await settled(user, power(user, meter(user, '04123456789', 'postpaid')));
    expect(paid.status).toBe('successful');
    expect(paid.detail).toEqual({});
  });

  it("refuses too little, and a lookup that is old, another user's or for TV", async () => {
    const [user, stranger] = [await newUser(), await world.createUser()];
    const codeOf = async (body) => (await user.pay(body)).body.code;
    expect(await codeOf(power(user, meter(user), naira(1_000) - 1))).toBe('amount_not_allowed');
    expect(await codeOf(power(user, meter(stranger)))).toBe('lookup_expired');
    expect(await codeOf(power(user, smartcard(user)))).toBe('lookup_expired');
    const stale = await power(user, meter(user));
    await world.advance(2 * HOUR_MS);
    expect(await codeOf(stale)).toBe('lookup_expired');
    expect(await user.balanceKobo()).toBe(START_KOBO);
  });

  it.each([
    ['01234567890123456789', '01234567890123456789'],
    ['Token : 0123-4567-8901-2345-6789', '01234567890123456789'],
    ['Token 1: 0123 4567 8901 2345 6789 (16.6 kWh)', '01234567890123456789'],
    ['N/A', undefined],
    ['Token : ', undefined],
    ['Error 500', undefined],
  ])('reads the token in "%s"', (token, digits) => {
    expect(readVending({ token })?.voucher.token).toBe(digits);
  });
});

describe('a gift card', () => {
  it('gives its code and PIN, and hides them after a reversal', async () => {
    const user = await newUser();
    const [card] = await products(user, 'category=giftcard&provider=jumia');
    const { id, detail, counterparty } = await settled(user, purchaseOf(user, card));
    expect(counterparty.name).toBe('Jumia');
    expect(detail.giftCode).toMatch(/^SAMPLE-/);
    expect(detail.giftPin).toMatch(/^\d{8}$/);
    expect(JSON.stringify(await user.history())).not.toContain(detail.giftCode);

    await world.control('notice', { transactionId: id, outcome: 'failed' });
    expect((await user.transaction(id)).detail).not.toHaveProperty('giftCode');
    expect(await user.balanceKobo()).toBe(START_KOBO);
  });

  it('cannot be bought with the id of a bouquet', async () => {
    const user = await newUser();
    const [bouquet] = await products(user, 'category=cable');
    const reply = await user.pay(purchaseOf(user, bouquet, { type: 'giftcard' }));
    expect(reply).toMatchObject({ status: 422, body: { code: 'unknown_product' } });
  });
});
