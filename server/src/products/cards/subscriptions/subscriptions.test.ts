import { after, DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { createCard } from '../../../../test/cards';
import { ok } from '../../../../test/harness';
import { TRANSACTION_PIN as pin } from '../../../../test/users';
import { alertsTitled, holder, world } from '../../../../test/worlds/cards';

const dollars = (amountMinor) => ({ original: { currency: 'USD', amountMinor } });
const renewal = (merchant, daysAgo = 0, more = {}) => ({
  merchant,
  recurring: true,
  occurredAt: after(world.clock.now(), -daysAgo * DAY_MS).toISOString(),
  ...more,
});
const all = (user) => ok(user.api.get('/subscriptions'));
const change = (user, { id }, body) => user.api.patch(`/subscriptions/${id}`, body);

it('keeps a dollar price through the rate, and warns with the latest rate and a margin', async () => {
  const { user, card } = await holder();
  await card.capture(naira(1_400), renewal('KLARO*A81KD02', 50, dollars(100)));
  await card.capture(naira(1_500), renewal('KLARO*Q77PL19', 20, dollars(100)));
  await card.capture(naira(800), { merchant: 'Etsy', ...dollars(50) });
  expect(await card.list('subscriptions')).toMatchObject([
    { merchantName: 'Klaro', roseFromKobo: null, expectedKobo: naira(1_680), ...dollars(100) },
  ]);
  const [{ nextDueAt }] = await card.list('subscriptions');
  await world.advance(Date.parse(nextDueAt) - world.clock.now() - DAY_MS);
  expect(await alertsTitled(user, 'A subscription costs more')).toEqual([]);
  expect(await alertsTitled(user, 'Your card will be short')).toMatchObject([
    { body: expect.stringContaining('$1.00 (allow ₦1,680'), link: { amountKobo: naira(380) } },
  ]);
});

it("marks and unmarks, and adds up every card's month", async () => {
  const { user, card } = await holder();
  const stranger = await holder();
  const second = await createCard(world, user, naira(2_000));
  await card.capture(naira(900), renewal('Showmax', 20));
  await second.capture(naira(1_200), { merchant: 'Nimbushost' });
  const [purchase] = (await ok(user.api.get('/transactions?type=card_spend'))).items;
  const mark = { transactionId: purchase.id, cadence: 'yearly' };
  expect((await stranger.user.api.post('/subscriptions', mark)).status).toBe(404);
  await ok(user.api.post('/subscriptions', mark));
  const { items, monthlyKobo } = await ok(user.api.post('/subscriptions', mark));
  expect(items).toMatchObject([{ cardId: card.id }, { cardId: second.id, cadence: 'yearly' }]);
  expect(monthlyKobo).toBe(naira(1_000));

  expect((await change(stranger.user, items[0], { unmark: true })).status).toBe(404);
  await ok(change(user, items[0], { unmark: true }));
  await world.advance(10 * DAY_MS);
  await card.capture(naira(950), renewal('Showmax'));
  expect(await all(user)).toMatchObject({ items: [{ id: items[1].id }], monthlyKobo: naira(100) });
  expect(await alertsTitled(user, 'A subscription costs more')).toEqual([]);
});

describe('a price guard', () => {
  const merchant = 'APPLE.COM/BILL';

  it('declines a rise until the holder allows it with the PIN, and nothing else', async () => {
    const { user, card } = await holder();
    await card.capture(naira(200), renewal(merchant, 30));
    await card.capture(naira(900), renewal(merchant, 15));
    const [plan] = (await all(user)).items;
    await ok(change(user, plan, { priceGuard: true }));
    const at = (amount, more = {}) => card.reasonFor(naira(amount), { merchant, ...more });
    const { securityCode } = card.secrets;
    expect([await at(200), await at(150), await at(900), await at(260, { securityCode })]).toEqual(
      Array(4).fill(null),
    );
    expect(await at(250)).toBe('price_rise');
    expect(await alertsTitled(user, 'Card declined')).toMatchObject([
      { link: { to: 'subscription', subscriptionId: plan.id } },
    ]);

    for (const body of [{ allowKobo: naira(250) }, { priceGuard: false }, { unmark: true }]) {
      expect((await change(user, plan, body)).body.code).toBe('pin_required');
    }
    expect((await change(user, plan, { allowKobo: naira(999), pin })).body.code).toBe(
      'price_changed',
    );
    await ok(change(user, plan, { allowKobo: naira(250), pin }));
    expect([await at(251), await at(250)]).toEqual(['price_rise', null]);
    await card.capture(naira(250), { merchant });
    expect((await all(user)).items[1]).toMatchObject({
      id: plan.id,
      amountKobo: naira(250),
      allowed: null,
      priceGuard: true,
    });
    expect([await at(300), await at(450)]).toEqual(['price_rise', null]);
  });

  it('cannot be got round by marking a dearer purchase without the PIN', async () => {
    const { user, card } = await holder();
    await card.capture(naira(200), renewal(merchant, 30));
    const dearer = await card.buy(naira(900), { merchant });
    await ok(change(user, (await all(user)).items[0], { priceGuard: true }));
    const mark = (more = {}) =>
      user.api.post('/subscriptions', { transactionId: dearer.id, cadence: 'monthly', ...more });

    expect((await mark()).body.code).toBe('pin_required');
    expect(await card.reasonFor(naira(900), { merchant })).toBe('price_rise');
    await ok(mark({ pin }));
    expect(await card.reasonFor(naira(900), { merchant })).toBeNull();
  });

  it("declines a raise of a renewal's hold, and not of another purchase's", async () => {
    const { user, card } = await holder();
    await card.capture(naira(200), renewal(merchant, 30));
    const [plan] = (await all(user)).items;
    await ok(change(user, plan, { priceGuard: true }));
    const raiser = async (amount) => {
      const { authorisationId } = await card.authorise(naira(amount), { merchant });
      return async () => (await card.raise(naira(260), { merchant, authorisationId })).reason;
    };
    const [raiseRenewal, raiseOther] = [await raiser(200), await raiser(120)];

    expect([await raiseRenewal(), await raiseOther()]).toEqual(['price_rise', null]);
    await ok(change(user, plan, { allowKobo: naira(260), pin }));
    expect(await raiseRenewal()).toBeNull();
  });

  it("knows a dollar plan's hold by its dollars, however the rate has moved", async () => {
    const { user, card } = await holder();
    await card.capture(naira(1_000), renewal(merchant, 30, dollars(99)));
    await ok(change(user, (await all(user)).items[0], { priceGuard: true }));
    async function raiseFrom(amount, cents) {
      const { authorisationId } = await card.authorise(naira(amount), {
        merchant,
        ...dollars(cents),
      });
      return (await card.raise(naira(1_800), { merchant, authorisationId, ...dollars(129) }))
        .reason;
    }
    expect([await raiseFrom(1_400, 99), await raiseFrom(1_000, 71)]).toEqual(['price_rise', null]);
  });

  it('goes by dollars, and outlasts a merchant that waits', async () => {
    const { user, card } = await holder();
    await card.capture(naira(1_000), renewal(merchant, 0, dollars(99)));
    await ok(change(user, (await all(user)).items[0], { priceGuard: true }));
    await world.advance(45 * DAY_MS);
    expect(await card.reasonFor(naira(990), { merchant, ...dollars(109) })).toBe('price_rise');
    expect(await card.reasonFor(naira(1_400), { merchant, ...dollars(99) })).toBeNull();
    expect(await all(user)).toMatchObject({
      items: [{ lapsed: true, asked: dollars(109) }],
      monthlyKobo: 0,
    });
  });
});

describe('a free-trial card', () => {
  const merchant = 'KLAROMUSIC.COM';

  it('passes checks, reminds once, and pays only after the holder agrees', async () => {
    const { user, card } = await holder({ trialDays: 7 });
    const agree = (body) => user.api.put(`/cards/${card.id}/trial`, { days: null, ...body });
    expect(await card.reasonFor(0, { merchant })).toBeNull();
    const { authorisationId, approved } = await card.authorise(naira(1_500), {
      merchant,
      ...dollars(100),
    });
    expect([approved, await card.reasonFor(naira(50), { merchant })]).toEqual([true, 'free_trial']);
    await card.void(undefined, { authorisationId });
    expect(await card.reasonFor(naira(101), { merchant })).toBe('free_trial');

    const reminders = () => alertsTitled(user, 'A free trial ends soon');
    await world.advance(5 * DAY_MS - 2 * MINUTE_MS);
    expect(await reminders()).toEqual([]);
    await world.advance(3 * MINUTE_MS);
    expect(await reminders()).toMatchObject([
      { body: expect.stringContaining('“Klaromusic” ends') },
    ]);
    await world.advance(2 * DAY_MS);
    expect(await reminders()).toHaveLength(1);
    expect(await card.reasonFor(naira(50), { merchant })).toBe('free_trial');
    expect(await card.money()).toEqual([naira(5_000), 0]);

    expect((await agree({})).body.code).toBe('pin_required');
    await ok(agree({ pin }));
    expect(await card.reasonFor(naira(2_000), { merchant })).toBeNull();
  });

  it('takes the PIN to pass small checks again once its trial has ended', async () => {
    const { user, card } = await holder({ trialDays: 3 });
    const restart = (more = {}) => user.api.put(`/cards/${card.id}/trial`, { days: 7, ...more });
    await world.advance(4 * DAY_MS);
    expect((await restart()).body.code).toBe('pin_required');
    expect(await card.reasonFor(naira(50), { merchant })).toBe('free_trial');
    await ok(restart({ pin }));
    expect(await card.reasonFor(naira(50), { merchant })).toBeNull();
  });

  it('passes no more small checks once one has been taken', async () => {
    const { user, card } = await holder();
    await ok(user.api.put(`/cards/${card.id}/trial`, { days: 30 }));
    const { authorisationId } = await card.authorise(naira(50), { merchant });
    await card.capture(undefined, { authorisationId });
    expect(await card.reasonFor(naira(50), { merchant })).toBe('free_trial');
  });
});
