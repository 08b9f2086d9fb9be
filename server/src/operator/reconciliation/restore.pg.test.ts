// A backup is restored, and forgets the payments made since.
import { naira } from '@money-transfer/core/money/naira';
import { expect, it } from 'vitest';
import { cardOrder, createCard } from '../../../test/cards';
import { statementOf } from '../../../test/controls';
import { ok } from '../../../test/harness';
import { openFlags } from '../../../test/notices';
import { airtimeWith, end, flagOn, reconcileToday, world } from '../../../test/worlds/operations';

async function forgetting(work) {
  const restore = await world.backUp();
  const made = await work();
  await world.idle();
  await restore();
  return made;
}

async function deliveriesBy(partner) {
  let count = 0;
  for await (const { report } of statementOf(world.sandbox.partners[partner]))
    count += Number(report?.code === 'delivered');
  return count;
}

const recover = async ({ id }, more = {}) =>
  end(await flagOn('forgotten_payment', id), { action: 'recover', ...more });

it('delivers a resend once, takes its debit and ends its flag', async () => {
  const user = await world.createUser({ balanceKobo: naira(2_000) });
  const [transfer, card] = [await user.transfer(naira(500)), cardOrder(user, naira(100))];
  const first = await forgetting(async () => [
    await ok(user.pay(transfer)),
    await ok(user.pay(card)),
  ]);
  expect(await user.balanceKobo()).toBe(naira(2_000));
  await reconcileToday();
  expect(await openFlags(world, 'forgotten_payment')).toHaveLength(2);

  const again = [await ok(user.pay(transfer)), await ok(user.pay(card))];
  await world.advance(5_000);
  expect(again.map(({ id }) => id)).toEqual(first.map(({ id }) => id));
  expect([await deliveriesBy('bank'), await deliveriesBy('issuer')]).toEqual([1, 1]);
  expect(await user.history('?status=successful&limit=2')).toMatchObject([
    { type: 'card_create' },
    { type: 'transfer' },
  ]);
  expect(await user.balanceKobo()).toBe(naira(390));
  expect(await openFlags(world, 'forgotten_payment')).toEqual([]);
  await ok(user.api.post(`/cards/${again[1].detail.cardId}/reveal`, { pin: card.pin }));
});

it('flags each forgotten payment with its user and amount, to be recovered once', async () => {
  const [ada, bola] = [
    await world.createUser({ balanceKobo: naira(300) }),
    await world.createUser({ balanceKobo: naira(900) }),
  ];
  const request = ada.airtime(naira(200));
  const [hers, his, failed] = await forgetting(async () => {
    const delivered = [await ok(ada.pay(request)), await ok(bola.pay(bola.airtime(naira(700))))];
    await world.idle();
    await world.control('switches', { payment: 'fail' });
    return [...delivered, await ok(bola.pay(bola.airtime(naira(50))))];
  });
  await world.control('switches/reset', {});
  await ok(bola.pay(bola.airtime(naira(500))));
  await reconcileToday();
  expect(await flagOn('forgotten_payment', hers.id)).toMatchObject({
    userId: ada.id,
    amountKobo: naira(200),
    summary: expect.stringContaining(ada.phone),
  });
  expect(await flagOn('forgotten_payment', his.id)).toMatchObject({
    userId: bola.id,
    amountKobo: naira(700),
  });
  expect(await flagOn('forgotten_payment', failed.id)).toBeUndefined();

  await recover(hers);
  await recover(his);
  expect(await ok(bola.api.get('/wallet'))).toMatchObject({ balanceKobo: 0, debtKobo: naira(300) });
  expect((await reconcileToday()).flatMap(({ differences }) => differences)).toEqual([]);

  expect(await ok(ada.pay(request))).toMatchObject({ id: hers.id, status: 'successful' });
  expect(await ada.history(`?reference=${request.reference}`)).toMatchObject([{ id: hers.id }]);
  expect(await ada.balanceKobo()).toBe(naira(100));
  await world.control('notice', { transactionId: his.id, outcome: 'failed' });
  expect(await ok(bola.api.get('/wallet'))).toMatchObject({ balanceKobo: naira(400), debtKobo: 0 });
});

it('brings back a forgotten card, its funding and then its purchases', async () => {
  const user = await world.createUser({ balanceKobo: naira(5_000) });
  const { card, funding } = await forgetting(async () => {
    const card = await createCard(world, user, naira(1_000));
    const funding = await ok(card.fund(naira(2_000)));
    await card.capture(naira(2_500));
    return { card, funding };
  });
  await reconcileToday();
  expect(await openFlags(world, 'unknown_card')).toHaveLength(1);

  await expect(recover(funding)).rejects.toThrow('has no card');
  await recover(card.creation);
  await world.control('switches', { query: 'down' });
  await expect(recover(funding)).rejects.toThrow('--delivery');
  await recover(funding, { delivery: { cardId: card.id } });
  await world.control('switches/reset', {});
  await reconcileToday();
  expect([await user.balanceKobo(), await card.money()]).toEqual([naira(2_000), [naira(500), 0]]);
  expect(await openFlags(world, 'unknown_card')).toEqual([]);
});

it('takes a forgotten debit only once the partner says what it delivered', async () => {
  const user = await world.createUser({ balanceKobo: naira(1_100) });
  const { lookupId } = await ok(
    user.api.get('/lookups/meter?provider=ikeja&meterType=prepaid&meterNumber=45012345678'),
  );
  const [power, undecided] = await forgetting(async () => {
    const request = user.payment({ type: 'electricity', amountKobo: naira(1_000), lookupId });
    const delivered = await ok(user.pay(request));
    await world.idle();
    return [delivered, await airtimeWith('code:099', user)];
  });
  await reconcileToday();

  await expect(recover(undecided)).rejects.toThrow('has not confirmed');
  await world.control('switches', { query: 'down' });
  await expect(recover(power)).rejects.toThrow('--delivery');
  expect(await user.balanceKobo()).toBe(naira(1_100));

  await recover(undecided, { delivery: {} });
  await world.control('switches/reset', {});
  await recover(power);
  expect((await user.transaction(power.id)).detail.token).toMatch(/^\d{20}$/);
  expect(await user.balanceKobo()).toBe(0);
});

it('refuses another purchase under the reference of a forgotten one, which stays owed', async () => {
  const user = await world.createUser({ balanceKobo: naira(9_000) });
  const request = user.airtime(naira(5_000));
  const forgotten = await forgetting(() => ok(user.pay(request)));
  await reconcileToday();

  const { reference } = request;
  for (const other of [user.airtime(naira(50)), await user.transfer(naira(5_000))]) {
    expect((await user.pay({ ...other, reference })).body.code).toBe('reference_reused');
  }
  await recover(forgotten);
  expect(await user.balanceKobo()).toBe(naira(4_000));
});
