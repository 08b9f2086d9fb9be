import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import {
  batch,
  bundle,
  DAD,
  data,
  get,
  MONTHLY_2GB,
  MUM,
  paid,
  products,
  richUser,
  world,
} from '../../../../test/worlds/top-ups';

describe('the catalogue', () => {
  it('has open-amount airtime and at least 25 sample bundles for each network', async () => {
    const user = await world.createUser();
    for (const network of NETWORKS) {
      expect(await products(user, `category=airtime&provider=${network}`)).toMatchObject([
        { priceKobo: null, minKobo: naira(50), maxKobo: naira(50_000) },
      ]);
      const bundles = await products(user, `category=data&provider=${network}`);
      expect(bundles.length).toBeGreaterThanOrEqual(25);
      expect(bundles.every((it) => it.sample && it.validityHours)).toBe(true);
      expect(bundles.every((it) => it.allowanceMb || it.unlimited)).toBe(true);
      expect(bundles.some((it) => it.bonuses.length > 0)).toBe(true);
      expect(bundles.flatMap((it) => it.restrictions)).toEqual(
        expect.arrayContaining(['night', 'social', 'router']),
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

  it('refuses a list whose changes of price cancel out', async () => {
    const user = await richUser();
    const shown = [await bundle(user), await bundle(user, 'mtn-2765mb-720h')];
    await world.control('bundles', { code: shown[0].code, priceKobo: naira(1_600) });
    await world.control('bundles', { code: shown[1].code, priceKobo: naira(1_900) });
    const pay = (bundles) => {
      const lines = bundles.map((it) => ({
        type: 'data',
        phone: MUM,
        productId: it.id,
        expectedBundle: it,
      }));
      return user.api.post('/payments/batch', batch(lines, 3_500));
    };

    expect(await pay(shown)).toMatchObject({
      status: 409,
      body: { code: 'bundle_changed', field: 'lines.0.productId' },
    });
    expect(await user.balanceKobo()).toBe(naira(50_000));
    await ok(pay([await bundle(user), await bundle(user, shown[1].code)]));
  });

  it.each([
    { allowanceMb: 4096 },
    { validityHours: 1440 },
    { restrictions: ['night'] },
    { bonuses: [{ use: 'night', allowanceMb: 1 }] },
    { unlimited: true },
    { speedMbps: 20 },
  ])('refuses a bundle that was shown with %j, unless it is a resend', async (former) => {
    const user = await richUser();
    const today = await bundle(user);
    const body = data(user, today);
    const stale = { ...body, expectedBundle: { ...today, ...former } };
    expect(await user.pay(stale)).toMatchObject({
      status: 409,
      body: { code: 'bundle_changed', field: 'productId' },
    });

    const { id } = await paid(user, { ...body, expectedBundle: today });
    for (const resend of [stale, body]) expect(await ok(user.pay(resend))).toMatchObject({ id });
    expect(await user.balanceKobo()).toBe(naira(48_500));
  });

  it('sells a bundle with bonuses on the terms that it lists', async () => {
    const user = await richUser();
    const split = (await products(user, 'category=data')).find(({ bonuses }) => bonuses.length > 1);
    expect((await user.pay({ ...data(user, split), expectedBundle: split })).status).toBe(200);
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

  it('keeps favourite bundles', async () => {
    const user = await world.createUser();
    const path = `/top-ups/favourites/${(await bundle(user)).id}`;
    await ok(user.api.put(path, {}));
    expect((await ok(user.api.put(path, {}))).favouriteIds).toHaveLength(1);
    expect((await ok(user.api.delete(path))).favouriteIds).toEqual([]);
    expect((await user.api.put(`/top-ups/favourites/${randomUUID()}`, {})).status).toBe(422);
  });
});

describe('advice', () => {
  it('sums what was delivered to each number in the last 30 days, and marks what it cost', async () => {
    const user = await richUser();
    const weekly = await bundle(user, 'mtn-1024mb-168h');
    await paid(user, data(user, weekly));
    await paid(user, data(user, weekly, DAD));
    await paid(user, data(user, await bundle(user, 'mtn-470mb-168h-social')));
    await world.control('top-ups', { mtn: 'failing' });
    await paid(user, data(user, weekly));
    await world.control('top-ups', { mtn: 'ok' });
    expect((await get(user, 'savings')).items).toEqual([]);

    await world.advance(7 * DAY_MS);
    await paid(user, data(user, weekly));
    await world.control('bundles', { code: weekly.code, priceKobo: naira(900) });
    expect((await get(user, 'savings')).items).toMatchObject([
      {
        phone: MUM,
        bundle: { code: MONTHLY_2GB },
        count: 2,
        paidKobo: naira(1_600),
        savedKobo: naira(100),
      },
    ]);
    expect((await get(user, 'habits')).recent[0]).toMatchObject({
      amountKobo: naira(900),
      paidKobo: naira(800),
    });

    await world.advance(24 * DAY_MS);
    expect((await get(user, 'savings')).items).toEqual([]);
  });
});
