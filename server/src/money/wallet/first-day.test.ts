import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { cardOrder, createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { PASSWORD, TRANSACTION_PIN } from '../../../test/users';
import { FRESH, freeze, recover, refusal, restore, world } from '../../../test/worlds/account';

const CAPPED = refusal(422, 'first_day_limit');

const richUser = () => world.createUser({ balanceKobo: naira(200_000) });
const moveToNewDevice = async (user) => Object.assign(user, await user.addDevice());
const firstDayOf = async (user) => (await ok(user.api.get('/account/limits'))).firstDay;
const spend = (user, amount) => user.pay(user.airtime(naira(amount)));

describe('a first day', () => {
  it('lets ₦20,000 out, fees included, across midnight, and says when it ends', async () => {
    const user = await richUser();
    await ok(spend(user, 30_000));
    await moveToNewDevice(user);
    const endsAt = new Date(world.clock.now().getTime() + DAY_MS);
    expect(await user.pay(user.transfer(naira(20_000)))).toMatchObject(CAPPED);
    await ok(user.pay(user.transfer(naira(19_875))));

    await world.advance(DAY_MS - MINUTE_MS);
    expect(await firstDayOf(user)).toEqual({ endsAt: endsAt.toISOString(), leftKobo: naira(100) });
    expect((await spend(user, 101)).body.message).toContain(
      `₦100 more, fees included, until ${formatMoment(endsAt)}`,
    );
    const last = user.airtime(naira(100));
    const { id } = await ok(user.pay(last));
    expect((await ok(user.pay(last))).id).toBe(id);

    await world.advance(MINUTE_MS);
    expect(await firstDayOf(user)).toBeNull();
    await ok(spend(user, 50_000));
  });

  it('holds under parallel payments of every kind', async () => {
    const user = await richUser();
    const card = await createCard(world, user, naira(100));
    await moveToNewDevice(user);
    const before = await user.balanceKobo();
    const payments = [];
    for (let round = 0; round < 6; round += 1) {
      payments.push(
        user.airtime(naira(3_000)),
        await user.transfer(naira(2_990)),
        user.payment({ type: 'card_fund', amountKobo: naira(3_000), cardId: card.id }),
        cardOrder(user, naira(2_000)),
      );
    }
    const replies = await Promise.all(payments.map(user.pay));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(6);
    expect(before - (await user.balanceKobo())).toBe(naira(18_000));
  });

  it('covers a gift card, and a list as a whole', async () => {
    const user = await moveToNewDevice(await richUser());
    await ok(spend(user, 19_900));
    const [gift] = (await ok(user.api.get('/products?category=giftcard'))).items;
    const purchase = { type: 'giftcard', productId: gift.id, expectedTotalKobo: gift.priceKobo };
    expect(await user.pay(user.payment(purchase))).toMatchObject(CAPPED);
    const lines = [60, 60].map((amount) => user.airtime(naira(amount)));
    const list = { pin: TRANSACTION_PIN, expectedTotalKobo: naira(120), lines };
    expect(await user.api.post('/payments/batch', list)).toMatchObject(CAPPED);
  });

  it('is given back a refund of its own payments, and of no earlier one', async () => {
    const user = await richUser();
    const reverse = async ({ id }) => {
      await world.idle();
      await world.control('notice', { transactionId: id, outcome: 'failed' });
    };
    await world.control('switches', { payment: 'code:undecided' });
    const earlier = await ok(spend(user, 9_000));
    await moveToNewDevice(user);
    const own = await ok(user.pay(user.transfer(naira(4_000))));
    await ok(spend(user, 15_000));

    await reverse(earlier);
    expect((await firstDayOf(user)).leftKobo).toBe(naira(990));
    await reverse(own);
    expect((await firstDayOf(user)).leftKobo).toBe(naira(5_000));
    expect(await user.balanceKobo()).toBe(naira(185_000));
  });

  it('ends later for each further device, which buys nothing more, and starts afresh after', async () => {
    const user = await moveToNewDevice(await richUser());
    await ok(spend(user, 20_000));
    await world.advance(23 * HOUR_MS);
    await moveToNewDevice(user);
    await world.advance(23 * HOUR_MS);
    expect(await spend(user, 50)).toMatchObject(CAPPED);
    await world.advance(HOUR_MS);
    await moveToNewDevice(user);
    expect((await firstDayOf(user)).leftKobo).toBe(naira(20_000));
  });

  it.each([
    [
      'a reset',
      async (user) => {
        const reset = await recover(user);
        await ok(reset('password', { password: FRESH.password, refreshToken: user.refreshToken }));
      },
    ],
    [
      'the wait for new PINs',
      async (user) => {
        await ok((await recover(user))('bothPins'));
        await world.advance(DAY_MS);
        await user.signInAgain();
      },
    ],
    [
      'a restore',
      async (user) => {
        await restore(user, { newPhone: '+2348099995552' });
        user.phone = '+2348099995552';
        await user.signInAgain();
      },
    ],
  ])('follows %s, on the device that signed up too', async (_cause, cause) => {
    const user = await richUser();
    await cause(user);
    expect(await spend(user, 20_001)).toMatchObject(CAPPED);
  });

  it('follows no sign-up, changed secret, or return of a device that was in before', async () => {
    const user = await richUser();
    await ok(
      user.api.put('/account/password', { currentPassword: PASSWORD, newPassword: FRESH.password }),
    );
    user.password = FRESH.password;
    await ok(freeze(user, FRESH.password));
    await user.signInAgain();
    await ok(spend(user, 50_000));
  });
});

describe('a card on a first day', () => {
  const WAITS = refusal(422, 'first_day', { message: expect.stringContaining('Try again after') });

  it('is not revealed, replaced, loosened or approved until the day is over', async () => {
    const user = await richUser();
    const card = await createCard(world, user, naira(50_000));
    await ok(card.change({ dailyLimitKobo: naira(1_000) }));
    await ok(user.api.put(`/cards/${card.id}/trial`, { days: 7 }));
    await card.challenge(naira(900));
    await moveToNewDevice(user);
    const [approval] = (await ok(user.api.get('/card-approvals'))).items;
    const pin = TRANSACTION_PIN;
    const answer = (approve) => user.api.post(`/card-approvals/${approval.id}`, { approve, pin });
    expect(await answer(true)).toMatchObject(WAITS);
    await ok(answer(false));
    await ok(card.act('freeze'));

    const attempts = [
      () => card.act('reveal'),
      () => card.change({ dailyLimitKobo: null }),
      () => user.api.put(`/cards/${card.id}/trial`, { days: null, pin }),
      () =>
        user.api.post('/merchants/pairs', { merchant: 'Films', other: 'Books', same: true, pin }),
      () => card.act('open-once'),
      () => card.act('unfreeze'),
      () => card.act('replace', { reference: randomUUID() }),
    ];
    for (const attempt of attempts) expect(await attempt()).toMatchObject(WAITS);
    expect(await card.change({ dailyLimitKobo: null, pin: undefined })).toMatchObject(WAITS);
    await world.advance(DAY_MS);
    for (const attempt of attempts) await ok(attempt());
  });

  it('still pays its merchants, is tightened, and empties only into the capped wallet', async () => {
    const user = await richUser();
    const card = await createCard(world, user, naira(50_000));
    await moveToNewDevice(user);
    expect(await card.reasonFor(naira(25_000))).toBeNull();
    await ok(card.change({ blockBetting: true, pin: undefined }));
    await ok(card.withdraw(naira(10_000)));
    await ok(card.act('terminate'));
    expect((await firstDayOf(user)).leftKobo).toBe(naira(20_000));
  });
});
