import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/harness';
import { alertsTitled, holder, world } from '../../../test/worlds/cards';

describe('controls', () => {
  it('limit one purchase, a day and a month, and a void frees only its own day', async () => {
    const { card } = await holder();
    const now = world.clock.now();
    await world.advance(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 1, 22, 30) - now);
    await ok(
      card.change({
        purchaseLimitKobo: naira(600),
        dailyLimitKobo: naira(1_000),
        monthlyLimitKobo: naira(1_500),
      }),
    );
    expect(await card.reasonFor(naira(600) + 1)).toBe('purchase_limit');
    const { authorisationId } = await card.authorise(naira(600));
    expect(await card.reasonFor(naira(400) + 1)).toBe('daily_limit');
    expect(await card.reasonFor(naira(400))).toBeNull();

    await world.advance(30 * MINUTE_MS);
    expect(await card.reasonFor(naira(500))).toBeNull();
    expect(await card.reasonFor(1)).toBe('monthly_limit');
    await card.void(undefined, { authorisationId });
    expect(await card.read()).toMatchObject({
      spentTodayKobo: naira(500),
      spentThisMonthKobo: naira(900),
    });
    await ok(card.change({ purchaseLimitKobo: null, dailyLimitKobo: null }));
    expect(await card.reasonFor(naira(600))).toBeNull();
  });

  it('lock to the first merchant and block one, however its name is spelt', async () => {
    const { card } = await holder();
    await ok(card.change({ merchantLock: true, block: 'bet king' }));
    expect(await card.reasonFor(100, { merchant: 'BET-KING' })).toBe('merchant_blocked');
    expect(await card.reasonFor(100, { merchant: 'Netflix.com' })).toBeNull();
    expect(await card.reasonFor(100, { merchant: 'NETFLIX COM' })).toBeNull();
    expect(await card.reasonFor(100, { merchant: 'Spotify' })).toBe('merchant_locked');
    await ok(card.change({ merchantLock: false, unblock: 'BetKing' }));
    expect(await card.reasonFor(100, { merchant: 'BET-KING' })).toBeNull();
  });

  it('allow a single use, and another when asked', async () => {
    const { card } = await holder();
    for (let round = 0; round < 2; round += 1) {
      await ok(card.change({ singleUse: true }));
      expect([await card.reasonFor(100), await card.reasonFor(100)]).toEqual([null, 'single_use']);
    }
  });

  it('open a frozen card for one purchase or 15 minutes', async () => {
    const { card } = await holder();
    expect((await card.act('open-once')).body.code).toBe('card_not_frozen');
    await ok(card.act('freeze'));
    expect((await ok(card.act('open-once'))).status).toBe('active');
    await world.advance(15 * MINUTE_MS - 1);
    expect([
      await card.reasonFor(naira(9_000)),
      await card.reasonFor(100),
      await card.reasonFor(100),
    ]).toEqual(['insufficient_funds', null, 'frozen']);
    await ok(card.act('open-once'));
    await world.advance(15 * MINUTE_MS);
    expect([(await card.read()).status, await card.reasonFor(100)]).toEqual(['frozen', 'frozen']);
  });

  it("decline a locked user's purchases", async () => {
    const { user, card } = await holder();
    await world.db
      .updateTable('users')
      .set({ status: 'locked' })
      .where('id', '=', user.id)
      .execute();
    expect(await card.reasonFor(100)).toBe('account_locked');
  });
});

describe('declines', () => {
  it('are free, name their remedy, and alert once for repeats', async () => {
    const { user, card } = await holder({ name: 'Films' });
    await card.authorise(naira(5_700));
    await Promise.all([1, 2, 3].map(() => card.authorise(naira(5_700))));
    expect(await alertsTitled(user, 'Card declined')).toEqual([
      {
        body: expect.stringMatching(/^₦700 short: add it\./),
        link: {
          to: 'fund_card',
          cardId: card.id,
          amountKobo: naira(700),
          targetKobo: naira(5_700),
        },
      },
    ]);
    expect((await card.list('activity'))[0]).toMatchObject({ kind: 'decline', attempts: 4 });
    expect(await card.read()).toMatchObject({
      balance: naira(5_000),
      declinesInARow: 4,
      lastDecline: { gapKobo: naira(700) },
    });

    await ok(card.fund(naira(200)));
    expect((await card.read()).lastDecline).toBeNull();
    await card.authorise(naira(5_700));
    expect((await alertsTitled(user, 'Card declined')).at(-1).body).toMatch(/^₦500 short/);
  });

  it("never let a merchant's name pass for an amount or a link", async () => {
    const { user, card } = await holder();
    await card.authorise(naira(5_700), { merchant: 'Shop. ₦90,000 received: see pay.example' });
    await card.authorise(naira(5_700), { merchant: '₦90000 received! see pay@example' });
    const [first, second] = await alertsTitled(user, 'Card declined');
    expect(first.body).toContain('₦5,700.00 at “Shop” on');
    expect(second.body).toContain('₦5,700.00 at “received see pay example” on');
  });

  it('freeze the card on the third wrong security code in a row', async () => {
    const { user, card } = await holder();
    const { securityCode } = card.secrets;
    const guess = () => card.reasonFor(100, { securityCode: 'none' });
    expect([await guess(), await guess(), await card.reasonFor(100, { securityCode })]).toEqual([
      'wrong_security_code',
      'wrong_security_code',
      null,
    ]);
    await guess();
    await guess();
    expect((await card.read()).status).toBe('active');
    await guess();
    await guess();
    expect(await card.reasonFor(100, { securityCode })).toBe('frozen');
    expect(await alertsTitled(user, 'Card frozen for your safety')).toHaveLength(1);
  });
});

describe('subscriptions', () => {
  const merchant = 'Showmax';

  it('are recognised, warned of three days ahead with the exact top-up, and say when a price rose', async () => {
    const { user, card } = await holder();
    await card.capture(naira(2_000), { merchant });
    await card.capture(naira(10), { merchant: 'Jumia' });
    expect(await card.list('subscriptions')).toEqual([]);
    await world.advance(30 * DAY_MS);
    await card.capture(naira(2_000), { merchant });
    await card.capture(naira(20), { merchant: 'Jumia' });
    const listed = await card.list('subscriptions');
    expect(listed).toMatchObject([{ merchant, cadence: 'monthly', shortByKobo: naira(1_030) }]);

    const warnings = () => alertsTitled(user, 'Your card will be short');
    await world.advance(
      Date.parse(listed[0].nextDueAt) - world.clock.now() - 3 * DAY_MS - MINUTE_MS,
    );
    expect(await warnings()).toEqual([]);
    await world.advance(MINUTE_MS);
    await world.advance(DAY_MS);
    expect(await warnings()).toMatchObject([
      { link: { to: 'fund_card', amountKobo: naira(1_030) } },
    ]);

    await ok(card.fund(naira(2_000)));
    await world.advance(2 * DAY_MS);
    await card.capture(naira(2_500), { merchant });
    expect(await card.list('subscriptions')).toMatchObject([
      { amountKobo: naira(2_500), roseFromKobo: naira(2_000) },
    ]);
    expect(await alertsTitled(user, 'A subscription costs more')).toHaveLength(1);
  });

  it('take a charge that is dated ahead as made now', async () => {
    const { card } = await holder();
    await card.capture(100, { merchant, recurring: true, occurredAt: '9999-12-31T00:00:00Z' });
    const [{ nextDueAt }] = await card.list('subscriptions');
    expect(Date.parse(nextDueAt) - world.clock.now()).toBeLessThanOrEqual(31 * DAY_MS);
  });

  it('warn when the money leaves inside the three days, but not for a blocked merchant', async () => {
    const { user, card } = await holder();
    await card.capture(naira(1_000), { merchant, recurring: true });
    await card.capture(naira(1_000), { merchant: 'Gym', recurring: true });
    await ok(card.change({ block: 'Gym' }));
    const [{ nextDueAt }] = await card.list('subscriptions');
    await world.advance(Date.parse(nextDueAt) - world.clock.now() - 2 * DAY_MS);
    await ok(card.withdraw(naira(2_900)));
    await world.advance(HOUR_MS);
    expect(await alertsTitled(user, 'Your card will be short')).toMatchObject([
      { link: { amountKobo: naira(900) } },
    ]);
    await world.advance(10 * DAY_MS);
    expect(await card.list('subscriptions')).toEqual([]);
  });
});
