import { naira } from '@money-transfer/core/money/naira';
import { expect, it } from 'vitest';
import { ok } from '../../../test/harness';
import { TRANSACTION_PIN } from '../../../test/users';
import { holder, world } from '../../../test/worlds/cards';

const pay = ({ secrets }, fields) =>
  world.control('shop/pay', {
    ...secrets,
    merchant: 'Lagos Books',
    amount: '1,500',
    plan: 'charge',
    ...fields,
  });

const newestPurchases = async () => (await world.control('shop/purchases')).items;

it('checks the card, waits for 3-D Secure and bills dollars under a new descriptor each time', async () => {
  const { user, card } = await holder();
  const { challengeId } = await pay(card, {
    merchant: 'Reelbox',
    amount: '$0.99',
    plan: 'subscribe',
  });
  expect(await world.control('shop/resume', { challengeId })).toMatchObject({ approved: false });
  const [{ id }] = (await ok(user.api.get('/card-approvals'))).items;
  await ok(user.api.post(`/card-approvals/${id}`, { approve: true, pin: TRANSACTION_PIN }));
  const { authorisationId } = await world.control('shop/resume', { challengeId });
  expect((await world.controls.post('shop/resume', { challengeId })).status).toBe(404);
  await world.control('shop/follow-up', { authorisationId, action: 'renew', amount: '' });

  const [second, first] = await newestPurchases();
  const inDollars = { country: 'US', original: { currency: 'USD', amountMinor: 99 } };
  expect([first, second]).toMatchObject([
    inDollars,
    { ...inDollars, merchantId: first.merchantId },
  ]);
  expect(second.merchant).not.toBe(first.merchant);
  expect((await card.list('activity')).map(({ kind }) => kind)).toEqual([
    'purchase',
    'purchase',
    'check',
    'funding',
  ]);
  expect(await card.money()).toEqual([naira(5_000) - first.amountKobo - second.amountKobo, 0]);
});

it('does only what its books allow, unless it is forced', async () => {
  const { card } = await holder();
  const { authorisationId } = await pay(card, { plan: 'ride', check: 'small', secure: 'none' });
  expect(await card.money()).toEqual([naira(3_200), naira(1_800)]);
  const refusalOf = async (action, amount = '', force = '') =>
    (await world.controls.post('shop/follow-up', { authorisationId, action, amount, force })).body
      .message;
  expect([
    await refusalOf('refund'),
    await refusalOf('raise', '1,000'),
    await refusalOf('capture', '2,000'),
    await refusalOf('capture'),
    await refusalOf('void'),
    await refusalOf('expire'),
    await refusalOf('refund', '9,000'),
  ]).toEqual([
    'Nothing is left to refund.',
    'Give a new total above ₦1,800.00.',
    'Only ₦1,800.00 is on hold.',
    undefined,
    'Nothing is on hold.',
    'Nothing is on hold.',
    'Only ₦1,800.00 is left to refund.',
  ]);
  expect(await card.money()).toEqual([naira(3_200), 0]);
  await refusalOf('refund', '9,000', 'yes');
  expect(await card.money()).toEqual([naira(12_200), 0]);

  expect((await pay(card, { expiry: '01/20' })).reason).toBe('wrong_expiry');
  expect((await card.read()).lastDecline.reason).toBe('wrong_expiry');
});
