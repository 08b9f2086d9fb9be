import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, watDay } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { cardOrder, createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { postNotice } from '../../../test/notices';
import { alertsTitled, blockerOf, flagsOf, holder, world } from '../../../test/worlds/cards';
import { reconcile } from '../../operator/reconciliation/reconcile';

describe('spending', () => {
  it('holds, captures in parts and voids the rest, leaving the wallet alone', async () => {
    const { user, card } = await holder({ name: 'Books' });
    const { approved, authorisationId } = await card.authorise(naira(3_000), {
      merchant: 'Lagos Books',
    });
    expect([approved, await card.money()]).toEqual([true, [naira(2_000), naira(3_000)]]);
    await card.capture(naira(1_000), { authorisationId });
    await card.capture(naira(500), { authorisationId });
    await card.void(naira(400), { authorisationId });
    expect(await card.list('holds')).toMatchObject([
      { merchant: 'Lagos Books', amountKobo: naira(3_000), heldKobo: naira(1_100) },
    ]);
    await card.expire(undefined, { authorisationId });
    await card.refund(naira(250), { merchant: 'LAGOS BOOKS' });

    expect(await card.read()).toMatchObject({
      balance: naira(3_750),
      held: 0,
      spentTodayKobo: naira(1_500),
    });
    expect(await user.balanceKobo()).toBe(naira(4_000));
    const marked = {
      balanceAfterKobo: null,
      status: 'successful',
      detail: { cardName: 'Books', cardLast4: card.secrets.number.slice(-4) },
    };
    expect((await user.history()).slice(0, 3)).toMatchObject([
      { ...marked, type: 'card_refund', amountKobo: naira(250) },
      { ...marked, type: 'card_spend', amountKobo: naira(500) },
      { ...marked, type: 'card_spend', amountKobo: naira(1_000) },
    ]);
    const months = await card.list('spending');
    expect(months.map(({ spentKobo }) => spentKobo)).toEqual([0, 0, 0, 0, 0, naira(1_500)]);
    expect(months.at(-1)).toMatchObject({
      refundedKobo: naira(250),
      merchants: [{ name: 'Lagos Books', spentKobo: naira(1_500) }],
    });
    expect(await alertsTitled(user, 'Card purchase approved')).toHaveLength(1);
    expect(await alertsTitled(user, 'Hold released')).toHaveLength(2);
  });

  it('books a repeat once, and flags one whose amount changed', async () => {
    const { card } = await holder();
    const [authorisationId, clearingId] = [randomUUID(), randomUUID()];
    for (const amountKobo of [naira(900), naira(900), naira(901)]) {
      const { approved } = await card.authorise(amountKobo, { authorisationId });
      expect(approved).toBe(amountKobo === naira(900));
      await card.capture(amountKobo / 2, { authorisationId, clearingId });
    }
    expect(await card.money()).toEqual([naira(4_100), naira(450)]);
    const subjects = [`authorisation:${authorisationId}`, `card_clearing:${clearingId}`];
    expect(
      await world.db.selectFrom('flags').select('kind').where('subject', 'in', subjects).execute(),
    ).toHaveLength(2);
  });

  it('holds nothing for a request that its own void overtook', async () => {
    const { card } = await holder();
    const authorisationId = randomUUID();
    await card.void(naira(900), { authorisationId });
    expect(await card.reasonFor(naira(900), { authorisationId })).toBe('too_late');
    expect(await card.money()).toEqual([naira(5_000), 0]);
  });

  it('does not approve a request again once its hold is void', async () => {
    const { card } = await holder();
    const { authorisationId } = await card.authorise(naira(900));
    await card.void(naira(900), { authorisationId });
    expect(await card.reasonFor(naira(900), { authorisationId })).toBe('too_late');
    expect(await card.money()).toEqual([naira(5_000), 0]);
  });

  it('frees a forgotten hold after 30 days, and still books its late capture on a frozen card', async () => {
    const { card } = await holder();
    const { authorisationId } = await card.authorise(naira(900));
    await ok(card.act('freeze'));
    await world.advance(30 * DAY_MS - HOUR_MS);
    expect(await card.money()).toEqual([naira(4_100), naira(900)]);
    await world.advance(HOUR_MS);
    expect(await card.money()).toEqual([naira(5_000), 0]);
    await card.capture(naira(900), { authorisationId });
    expect(await card.money()).toEqual([naira(4_100), 0]);
  });

  it('lets a card owe, which stops every card until a refund or funding pays it off', async () => {
    const { user, card } = await holder();
    const second = await createCard(world, user, naira(500));
    const { authorisationId } = await card.authorise(naira(5_000));
    await card.capture(naira(5_700), { authorisationId });
    expect([await card.money(), await user.balanceKobo(), await flagsOf(user)]).toEqual([
      [-naira(700), 0],
      naira(2_500),
      ['card_shortfall'],
    ]);
    expect(await second.reasonFor(100)).toBe('card_owing');
    expect((await second.withdraw(100)).body.code).toBe('card_owing');
    expect((await user.pay(cardOrder(user, 100))).body.code).toBe('card_owing');
    expect(await blockerOf(user)).toBe('A card owes ₦700.00. Fund it first.');

    await ok(card.act('terminate'));
    await card.refund(naira(200));
    expect([await card.money(), await user.balanceKobo()]).toEqual([
      [-naira(500), 0],
      naira(2_500),
    ]);
    await ok(card.fund(naira(600)));
    expect([await card.money(), await user.balanceKobo()]).toEqual([[0, 0], naira(2_000)]);
    expect(await second.reasonFor(100)).toBeNull();
  });

  it('keeps a refund for an unknown card in suspense', async () => {
    const cardId = randomUUID();
    const notice = {
      type: 'card_clearing',
      id: randomUUID(),
      kind: 'refund',
      cardId,
      amountKobo: 4321,
      merchant: 'Shop',
      occurredAt: world.clock.now().toISOString(),
    };
    await ok(postNotice(world, 'issuer', notice));
    await ok(postNotice(world, 'issuer', notice));
    expect(
      await world.db
        .selectFrom('flags')
        .select(['kind', 'amountKobo'])
        .where('summary', 'like', `%${cardId}%`)
        .execute(),
    ).toEqual([{ kind: 'suspense', amountKobo: 4321 }]);
  });

  it('is declined and voided by the issuer when we do not answer', async () => {
    const { card } = await holder();
    world.sandbox.connect([]);
    const { reason, authorisationId } = await card.authorise(naira(900));
    world.sandbox.connect(world.server.url);
    await world.sandbox.noticesDrained();
    expect(reason).toBe('no_answer');
    expect(await card.reasonFor(naira(900), { authorisationId })).toBe('too_late');
  });

  it("agrees with the issuer's statement, which books a notice that was lost", async () => {
    await world.advance(DAY_MS);
    const { card } = await holder();
    const { authorisationId } = await card.authorise(naira(900));
    await card.capture(naira(600), { authorisationId, final: true });
    await card.refund(naira(100), { clearingId: 'lost-refund', notify: false });
    await ok(card.act('terminate'));
    await world.sandbox.noticesDrained();
    const today = watDay(world.clock.now());
    const results = await reconcile(world.server.services, today);
    expect(results.find(({ partner, day }) => partner === 'issuer' && day === today)).toMatchObject(
      { lines: 4, booked: 1, differences: [] },
    );
  });

  it('pages through activity without a skip or a repeat', async () => {
    const { user, card } = await holder();
    for (let kobo = 1; kobo <= 32; kobo += 1) await card.refund(kobo);
    const first = await ok(user.api.get(`/cards/${card.id}/activity`));
    const rest = await card.list(`activity?cursor=${first.nextCursor}`);
    expect([first.items.at(-1), ...rest].map(({ amountKobo }) => amountKobo)).toEqual([
      3,
      2,
      1,
      naira(5_000),
    ]);
  });
});
