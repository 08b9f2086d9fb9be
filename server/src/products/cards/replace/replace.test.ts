import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { afterEach, expect, it } from 'vitest';
import { createCard } from '../../../../test/cards';
import { ok } from '../../../../test/harness';
import { alertsTitled, holder, world } from '../../../../test/worlds/cards';
import { audit } from '../../../operator/audit/audit';

afterEach(async () => expect((await audit(world.db)).faults).toEqual([]));

const order = (card, fields = {}) => card.act('replace', { reference: randomUUID(), ...fields });
const termsOf = (user, card) => ok(user.api.get(`/cards/${card.id}/replacement`));

async function wait(user, days) {
  await world.advance(days * DAY_MS);
  await ok(user.api.get('/wallet'));
}

it('gives a new number with the money, holds, name, controls and used limits', async () => {
  const { user, card } = await holder({ name: 'Books', colour: 'forest' });
  await ok(card.change({ dailyLimitKobo: naira(2_000), block: 'Bet Shop' }));
  await card.authorise(naira(1_500));
  const { controls } = await card.read();

  const next = await card.replace();
  await world.advance(MINUTE_MS);
  expect(next.secrets.number).not.toBe(card.secrets.number);
  expect(await next.read()).toMatchObject({
    name: 'Books',
    colour: 'forest',
    status: 'active',
    controls,
  });
  expect(await next.money()).toEqual([naira(3_500), naira(1_500)]);
  expect(await card.read()).toMatchObject({
    status: 'terminated',
    replacedBy: next.id,
    balance: 0,
    held: 0,
  });
  expect(await user.balanceKobo()).toBe(naira(4_000));
  expect(await card.reasonFor(100)).toBe('terminated');
  expect(await next.reasonFor(naira(600))).toBe('daily_limit');
  expect(await alertsTitled(user, 'Card replaced')).toHaveLength(1);
  expect(await alertsTitled(user, 'Card terminated')).toEqual([]);
});

it('sends late events on to the newest card, and to the wallet once that is terminated', async () => {
  const { user, card } = await holder();
  const [taken, voided] = [await card.authorise(naira(1_000)), await card.authorise(naira(500))];
  const newest = await (await card.replace()).replace();

  await card.capture(naira(1_200), { authorisationId: taken.authorisationId });
  await card.void(undefined, { authorisationId: voided.authorisationId });
  await card.refund(naira(300));
  expect([await card.money(), await newest.money()]).toEqual([
    [0, 0],
    [naira(4_100), 0],
  ]);

  await ok(newest.act('terminate'));
  await card.refund(naira(50));
  expect(await user.balanceKobo()).toBe(naira(8_150));
});

it('is one order however often it is asked for, and moves nothing until the issuer answers', async () => {
  const { user, card } = await holder();
  await world.control('switches', { payment: 'code:099' });
  const funding = await ok(card.fund(naira(700)));
  const reference = randomUUID();
  const [first, again] = await Promise.all([1, 2].map(() => ok(order(card, { reference }))));
  await world.idle();
  expect(again.id).toBe(first.id);
  expect((await order(card)).body.code).toBe('being_replaced');
  expect(await card.read()).toMatchObject({ status: 'frozen', balance: naira(5_000) });

  await card.capture(naira(5_400));
  await world.control('notice', { transactionId: first.id, outcome: 'successful' });
  await world.control('notice', { transactionId: funding.id, outcome: 'successful' });
  expect((await ok(user.api.get(`/cards/${first.detail.cardId}`))).balance).toBe(naira(300));
  expect(await card.money()).toEqual([0, 0]);
  expect(await world.orders(first.id)).toHaveLength(1);
});

it('keeps a single use spent when the rest of its hold is voided late', async () => {
  const { card } = await holder();
  await ok(card.change({ singleUse: true }));
  const { authorisationId } = await card.authorise(naira(1_000));
  await card.capture(naira(600), { authorisationId, final: true });
  const next = await card.replace();
  await card.void(naira(400), { authorisationId });
  expect(await next.reasonFor(naira(100))).toBe('single_use');
});

it("shows the old number's pending funding on the new card, and counts it against a debt", async () => {
  const { card } = await holder();
  await world.control('switches', { payment: 'code:099' });
  await ok(card.fund(naira(700)));
  await world.control('switches/reset', {});
  const next = await card.replace();
  await card.capture(naira(5_400));
  expect(await next.read()).toMatchObject({
    pendingFunding: [{ amountKobo: naira(700) }],
    debt: { cardId: next.id, owedKobo: naira(400), dueKobo: 0 },
  });
  expect((await card.read()).pendingFunding).toBeUndefined();
});

it("marks the old number's purchase as a subscription of the new card", async () => {
  const { user, card } = await holder();
  const purchase = await card.buy(naira(900), { merchant: 'Nimbushost' });
  const next = await card.replace();
  await ok(user.api.post('/subscriptions', { transactionId: purchase.id, cadence: 'monthly' }));
  expect(await next.list('subscriptions')).toMatchObject([{ merchantName: 'Nimbushost' }]);
});

it('replaces an empty card of an empty wallet', async () => {
  const user = await world.createUser({ balanceKobo: naira(1_500) });
  const card = await createCard(world, user, naira(500));
  await card.capture(naira(500));
  expect(await (await card.replace()).money()).toEqual([0, 0]);
  expect(await user.balanceKobo()).toBe(0);
});

it('is free three times a year, and a failure costs neither a free one nor the fee', async () => {
  const { user, card: first } = await holder();
  let card = first;
  async function fail() {
    await world.control('switches', { payment: 'fail' });
    await ok(order(card));
    await world.idle();
    await world.control('switches/reset', {});
    expect(await card.read()).toMatchObject({ status: 'frozen', balance: naira(5_000) });
    expect(await user.balanceKobo()).toBe(naira(4_000));
  }
  await fail();
  expect((await alertsTitled(user, 'Card replacement failed'))[0].body).toContain(
    'keeps its money',
  );
  for (const freeLeft of [3, 2, 1]) {
    expect(await termsOf(user, card)).toMatchObject({ feeKobo: 0, freeLeft });
    card = await card.replace();
  }
  await fail();
  expect((await order(card, { expectedFeeKobo: 0 })).status).toBe(409);
  card = await card.replace();
  expect([await user.balanceKobo(), await card.money()]).toEqual([naira(3_000), [naira(5_000), 0]]);

  await ok(card.fund(naira(2_500)));
  await ok(card.act('unfreeze'));
  expect((await order(card)).body.code).toBe('insufficient_funds');
  expect((await card.read()).status).toBe('active');
  await wait(user, 366);
  expect(await termsOf(user, card)).toMatchObject({ feeKobo: 0, freeLeft: 3 });
});

it('refuses a wrong PIN, a card that owes and one that is terminated', async () => {
  const { card } = await holder();
  expect((await order(card, { pin: '9081' })).body.code).toBe('wrong_pin');
  await card.capture(naira(5_001));
  expect((await order(card)).body.code).toBe('card_owing');
  await card.closeByIssuer();
  expect((await order(card)).body.code).toBe('card_terminated');
});

it('ticks a subscription off when it charges the new number, and not the old', async () => {
  const { user, card } = await holder();
  for (const merchant of ['Netflix', 'Spotify', 'Showmax']) {
    await card.capture(naira(100), { merchant, recurring: true });
  }
  await card.capture(naira(100), { merchant: 'Lagos Books' });
  await ok(card.change({ block: 'Showmax' }));
  const guarded = (await card.list('subscriptions')).find(({ merchant }) => merchant === 'Netflix');
  await ok(user.api.patch(`/subscriptions/${guarded.id}`, { priceGuard: true }));
  const next = await card.replace();
  expect(await next.list('subscriptions')).toContainEqual(
    expect.objectContaining({ id: guarded.id, priceGuard: true }),
  );
  await card.capture(naira(100), { merchant: 'Spotify' });
  await next.capture(naira(100), { merchant: 'NETFLIX.COM 866-579-7172 CA' });
  expect(await next.list('handovers')).toEqual([
    { merchant: 'Netflix', chargedAt: world.clock.now().toISOString() },
    { merchant: 'Spotify', chargedAt: null },
  ]);
});

it('warns twice before a card expires, never states the date, and renews it free', async () => {
  const { user, card } = await holder();
  // As for a card from before expiry months were kept.
  await world.db.updateTable('cards').set({ expiresAt: null }).where('id', '=', card.id).execute();
  await world.advance(MINUTE_MS);
  const [month, year] = card.secrets.expiry.split('/').map(Number);
  const daysLeft = () => (Date.UTC(2000 + year, month) - world.clock.now().getTime()) / DAY_MS;
  const counts = [];
  for (const days of [46, 44, 20, 6, 2]) {
    await wait(user, daysLeft() - days);
    counts.push((await alertsTitled(user, 'Renew your card')).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2]);
  const shown = await card.read();
  expect(shown.expiresSoon).toBe(true);
  expect(JSON.stringify(shown)).not.toContain(`20${year}-`);

  const next = await card.replace();
  expect(await termsOf(user, next)).toMatchObject({ isRenewal: false, freeLeft: 3 });
});
