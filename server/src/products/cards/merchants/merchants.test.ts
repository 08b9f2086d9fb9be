import { naira } from '@money-transfer/core/money/naira';
import { expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import { TRANSACTION_PIN } from '../../../../test/users';
import { alertsTitled, holder } from '../../../../test/worlds/cards';

const pair = (user, merchant, other, same, pin = TRANSACTION_PIN) =>
  user.api.post('/merchants/pairs', { merchant, other, same, pin });

it("blocks and locks through order codes, and keeps a processor's customers apart", async () => {
  const { card } = await holder();
  const at = (merchant) => card.reasonFor(100, { merchant, merchantId: merchant.slice(0, 4) });
  await ok(card.change({ block: 'AMZN Mktp US*2K4LM81Q0', merchantLock: true }));
  expect(await at('AMZN Mktp US*7B1XC03R2')).toBe('merchant_blocked');
  expect(await at('PAYSTACK*ORIKI SPA 8812 LAGOS NG')).toBeNull();
  expect(await at('PAYSTACK*ORIKI SPA 9903')).toBeNull();
  expect(await at('PAYSTACK*OVENFRESH 9903')).toBe('merchant_locked');
});

it('knows a blocked merchant by its id under a new name, until the holder says otherwise', async () => {
  const { user, card } = await holder();
  const at = (merchant) => card.reasonFor(100, { merchant, merchantId: '4471' });
  expect(await at('ZENTRO FITNESS')).toBeNull();
  await ok(card.change({ block: 'Zentro Fitness' }));
  expect(await at('ZF ONLINE 5512')).toBe('merchant_blocked');

  expect((await pair(user, 'ZF ONLINE 5512', 'ZENTRO FITNESS', false, '0000')).body.code).toBe(
    'wrong_pin',
  );
  await ok(pair(user, 'ZF ONLINE 5512', 'ZENTRO FITNESS', false));
  expect([await at('ZF ONLINE 9910 LAGOS'), await at('ZENTRO FITNESS')]).toEqual([
    null,
    'merchant_blocked',
  ]);
  expect((await pair(user, 'ZF ONLINE 111', 'ZF ONLINE 222', false)).body.code).toBe(
    'same_spelling',
  );
});

it("shows one clean name in History, alerts and the chart, and then the holder's own", async () => {
  const { user, card } = await holder();
  const stranger = await holder();
  const merchant = 'FLW*KOBO BOOKS 7731 LAGOS NG';
  await card.capture(naira(300), { merchant, category: '5942' });
  await card.capture(naira(200), { merchant: 'FLW*KOBO BOOKS 9902' });
  await card.capture(naira(100), { merchant: 'KB DIGITAL' });
  const purchases = async () => (await ok(user.api.get('/transactions?type=card_spend'))).items;
  const chart = async () => (await card.list('spending')).at(-1).merchants;

  expect((await purchases()).at(-1)).toMatchObject({
    counterparty: { name: merchant },
    detail: { merchantName: 'Kobo Books', category: 'shopping' },
  });
  expect((await alertsTitled(user, 'Card charged'))[0].body).toContain('at “Kobo Books”');
  expect(await chart()).toMatchObject([{ name: 'Kobo Books', spentKobo: naira(500) }, {}]);

  await ok(user.api.post('/merchants/names', { merchant, name: 'School books' }));
  const { items } = await ok(pair(user, 'KB DIGITAL', merchant, true));
  expect(items).toMatchObject([{ name: 'School books', category: 'shopping' }]);
  expect(await chart()).toEqual([{ name: 'School books', spentKobo: naira(600) }]);
  expect((await purchases()).map(({ detail }) => detail.merchantName)).toEqual(
    Array(3).fill('School books'),
  );
  expect((await ok(user.api.get('/alerts'))).items[0].transaction.counterparty.name).toBe(
    'School books',
  );

  for (const one of [card, stranger.card]) await one.authorise(100, { merchant });
  const bodyOf = async (who) => (await alertsTitled(who, 'Card purchase approved'))[0].body;
  expect(await bodyOf(user)).toContain('“School books”');
  expect(await bodyOf(stranger.user)).toContain('“Kobo Books”');
});

it('books a charge whose details cannot be read', async () => {
  const { card } = await holder();
  await card.capture(100, { merchant: 'ﷺ'.repeat(200), category: '\u0000', merchantId: ' ' });
  expect(await card.money()).toEqual([naira(5_000) - 100, 0]);
});
