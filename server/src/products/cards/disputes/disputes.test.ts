import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { signedInAgent } from '../../../../test/agents';
import { createCard, dispute } from '../../../../test/cards';
import { ok } from '../../../../test/harness';
import { openFlags } from '../../../../test/notices';
import { end, flagOn, reconcileToday, world } from '../../../../test/worlds/operations';
import { closingBlocker } from '../guards';

/** A ₦5,000 card that has paid ₦1,500. */
async function buyer() {
  const user = await world.createUser({ balanceKobo: naira(6_000) });
  const card = await createCard(world, user, naira(5_000));
  const purchase = await card.buy(naira(1_500), { merchant: 'Lagos Books' });
  const { authorisationId, partnerRef: clearingId } = purchase;
  return {
    user,
    card,
    purchase,
    open: (reason = undefined) => ok(dispute(user, purchase, reason)),
    decide: (status, more = {}) =>
      world.control('disputes/decide', { clearingId, status, ...more }),
    refund: (amountKobo) => card.refund(amountKobo, { authorisationId }),
    review: () => ok(user.api.get(`/card-purchases/${purchase.id}`)),
    balance: async () => (await card.read()).balance,
    flags: async (kind) =>
      (await openFlags(world, kind)).filter(({ userId }) => userId === user.id),
    async wait(durationMs) {
      await world.advance(durationMs);
      await ok(user.api.get('/wallet'));
    },
  };
}

it('returns money only when the issuer says that it is won, and once', async () => {
  const { user, open, decide, balance, review } = await buyer();
  const opened = await open();
  expect(opened).toMatchObject({ status: 'submitted', reason: 'fraudulent', returnedKobo: 0 });
  expect((await open('duplicate')).id).toBe(opened.id);
  await decide('lost');
  expect([await balance(), (await review()).dispute.status]).toEqual([naira(3_500), 'lost']);

  await decide('won');
  await decide('won');
  await reconcileToday();
  expect(await balance()).toBe(naira(5_000));
  expect((await review()).dispute).toMatchObject({ status: 'won', returnedKobo: naira(1_500) });
  const { items } = await ok(user.api.get('/alerts'));
  expect(items.map(({ title }) => title).filter((title) => title.startsWith('Dispute'))).toEqual([
    'Dispute won',
    'Dispute lost',
    'Dispute with the issuer',
  ]);
});

it("uses the holder's name for the merchant in its alerts", async () => {
  const { user, open } = await buyer();
  await ok(user.api.post('/merchants/names', { merchant: 'Lagos Books', name: 'School shop' }));
  await open();
  const [{ body }] = (await ok(user.api.get('/alerts'))).items;
  expect(body).toContain('₦1,500.00 at “School shop”');
});

describe.each([
  ['in whole', naira(1_500), true],
  ['in part', naira(400), true],
  ['without naming the purchase', naira(1_500), false],
])('a merchant that refunds %s', (_how, refundKobo, isNamed) => {
  it.each(['before', 'after'])('%s the win does not pay twice', async (when) => {
    const { card, open, decide, refund, balance, flags } = await buyer();
    await open();
    if (when === 'after') await decide('won');
    await (isNamed ? refund(refundKobo) : card.refund(refundKobo, { merchant: 'LAGOS BOOKS' }));
    if (when === 'before') await decide('won');

    expect(await balance()).toBe(naira(5_000));
    const [surplus, another] = await flags('suspense');
    expect([surplus.amountKobo, another]).toEqual([refundKobo, undefined]);
    expect(await end(surplus, { action: 'refund' })).toContain('through the issuer');
  });
});

it('still credits the refunds of other purchases', async () => {
  const { card, open, decide, balance, flags } = await buyer();
  const named = await card.buy(naira(1_500), { merchant: 'Lagos Books' });
  await card.buy(naira(700), { merchant: 'Lagos Books' });
  await card.buy(naira(900), { merchant: 'Bolt' });
  await open();
  await decide('won');
  await card.refund(undefined, { authorisationId: named.authorisationId });
  await card.refund(naira(700), { merchant: 'Lagos Books' });
  await card.refund(naira(900), { merchant: 'Bolt' });
  expect([await balance(), await flags('suspense')]).toEqual([naira(5_000), []]);
});

it('counts a refund of either charge against a double charge', async () => {
  const { card, open, decide, balance } = await buyer();
  const { authorisationId } = await card.buy(naira(1_500), { merchant: 'Lagos Books' });
  await open('duplicate');
  await card.refund(undefined, { authorisationId });
  await decide('won');
  expect(await balance()).toBe(naira(3_500));
});

it('disputes only what is not refunded, for 110 days', async () => {
  const [part, whole, old] = [await buyer(), await buyer(), await buyer()];
  await part.refund(naira(400));
  await part.open();
  expect((await part.decide('won')).amountKobo).toBe(naira(1_100));
  expect([await part.balance(), await part.flags('suspense')]).toEqual([naira(5_000), []]);

  await whole.refund();
  expect((await dispute(whole.user, whole.purchase)).body.message).toContain('has refunded');
  await old.wait(111 * DAY_MS);
  expect((await dispute(old.user, old.purchase)).body.message).toContain('110 days');
});

it('pays a card’s replacement, or the wallet, and keeps the account open meanwhile', async () => {
  const [replaced, ended] = [await buyer(), await buyer()];
  await Promise.all([replaced.open(), ended.open()]);
  const next = await replaced.card.replace();
  await replaced.decide('won');
  await replaced.refund();
  expect(await next.money()).toEqual([naira(5_000), 0]);

  await ok(ended.card.act('terminate'));
  const blocker = () => world.db.transaction().execute((tx) => closingBlocker(tx, ended.user.id));
  expect(await blocker()).toContain('dispute');
  await ended.decide('won');
  expect([await ended.user.balanceKobo(), await blocker()]).toEqual([naira(5_000), undefined]);
});

it('learns a lost decision from the statement, even of a dispute that it has forgotten', async () => {
  const { user, open, decide, refund, review, balance } = await buyer();
  await open('not_received');
  await refund(naira(500));
  await decide('won', { notify: false });
  await world.db.deleteFrom('cardDisputes').where('userId', '=', user.id).execute();
  await reconcileToday();
  expect(await balance()).toBe(naira(5_000));
  expect((await review()).dispute).toMatchObject({ status: 'won', reason: 'not_received' });
});

it('keeps sending through an outage, and goes to a person when the issuer is silent', async () => {
  const { open, review, wait, decide } = await buyer();
  await world.control('switches', { payment: 'down' });
  const { id, status } = await open();
  await wait(DAY_MS + MINUTE_MS);
  expect([status, (await review()).dispute.status]).toEqual(['opened', 'with_support']);
  expect((await flagOn('dispute_waiting', id)).summary).toContain('has not answered');

  await world.control('switches/reset', {});
  await wait(DAY_MS);
  expect((await review()).dispute.status).toBe('submitted');
  expect(await flagOn('dispute_waiting', id)).toBeUndefined();
  await wait(90 * DAY_MS);
  expect((await flagOn('dispute_waiting', id)).summary).toContain('has not decided');
  await decide('lost');
  expect(await flagOn('dispute_waiting', id)).toBeUndefined();
});

it('tells what was paid there before, shows agents the dispute, and is 404 to others', async () => {
  const { user, card, purchase } = await buyer();
  await world.advance(MINUTE_MS);
  const later = await card.buy(naira(200), { merchant: 'LAGOS BOOKS*7B1XC03R2' });
  const query = new URLSearchParams({ merchant: later.counterparty.name, before: later.createdAt });
  expect(await ok(user.api.get(`/merchants/history?${query}`))).toMatchObject({
    count: 1,
    totalKobo: naira(1_500),
  });

  const body = { reason: 'cancelled', note: '<b>I cancelled</b>' };
  const { id } = await ok(user.api.post(`/card-purchases/${purchase.id}/dispute`, body));
  const agent = await signedInAgent(world);
  expect((await agent.open('/console/disputes?status=submitted')).html).toContain(purchase.id);
  expect((await agent.open(`/console/transactions/${purchase.id}`)).html).toContain(
    '&lt;b&gt;I cancelled',
  );

  const stranger = await world.createUser();
  expect((await stranger.api.get(`/disputes/${id}`)).status).toBe(404);
  expect((await dispute(stranger, later)).status).toBe(404);
  expect((await dispute(user, card.creation)).status).toBe(404);
});
