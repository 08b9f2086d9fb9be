import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/harness';
import { alertsTitled, flagsOf, holder, world } from '../../../test/worlds/cards';

const [netflix, spotify] = [{ merchant: 'Netflix' }, { merchant: 'Spotify' }];

describe('a card check', () => {
  it('holds nothing, passes on an empty card, and obeys freezes and blocks', async () => {
    const { user, card } = await holder();
    await ok(card.withdraw(naira(5_000)));
    await ok(card.change({ block: 'Spotify' }));
    const { approved, authorisationId } = await card.authorise(0, netflix);
    await card.void(0, { authorisationId });
    expect([approved, await card.reasonFor(0, netflix)]).toEqual([true, null]);
    expect([await card.money(), await card.list('holds')]).toEqual([[0, 0], []]);
    expect((await card.list('activity'))[0]).toMatchObject({ kind: 'check', attempts: 2 });
    expect(await alertsTitled(user, 'Card checked')).toHaveLength(1);

    expect(await card.reasonFor(0, spotify)).toBe('merchant_blocked');
    await ok(card.act('freeze'));
    expect(await card.reasonFor(0, netflix)).toBe('frozen');
  });

  describe.each([
    ['single_use', (card) => ok(card.change({ singleUse: true }))],
    ['frozen', (card) => ok(card.act('freeze')).then(() => ok(card.act('open-once')))],
  ])('on a card that takes one payment and then says %s', (reason, allowOne) => {
    it.each([0, naira(50)])('of %i kobo leaves it to that merchant alone', async (checkKobo) => {
      const { card } = await holder();
      await allowOne(card);
      const { authorisationId } = await card.authorise(checkKobo, netflix);
      if (checkKobo) await card.void(undefined, { authorisationId });
      expect([
        await card.reasonFor(100, spotify),
        await card.reasonFor(0, spotify),
        await card.reasonFor(naira(900), netflix),
        await card.reasonFor(naira(900), netflix),
      ]).toEqual([reason, reason, null, reason]);
      await allowOne(card);
      expect(await card.reasonFor(100, spotify)).toBeNull();
    });

    it.each([
      ['partly voided', [['void', 99]]],
      ['left to expire', [['expire', 100]]],
      [
        'partly captured',
        [
          ['capture', 1],
          ['void', 99],
        ],
      ],
      [
        'captured after its void',
        [
          ['void', 100],
          ['capture', 100],
        ],
      ],
    ])('uses it up when %s', async (_, steps) => {
      const { card } = await holder();
      await allowOne(card);
      const { authorisationId } = await card.authorise(100);
      for (const [action, kobo] of steps) await card[action](kobo, { authorisationId });
      expect(await card.reasonFor(100)).toBe(reason);
    });

    it('lets that payment be raised', async () => {
      const { card } = await holder();
      await allowOne(card);
      const { authorisationId } = await card.authorise(100);
      expect((await card.raise(300, { authorisationId })).approved).toBe(true);
      expect(await card.reasonFor(100)).toBe(reason);
    });
  });

  it.each([
    ['the holder has frozen it since', (card) => ok(card.act('freeze'))],
    ['its time is up', () => world.advance(15 * MINUTE_MS)],
  ])('does not reopen a card by its void when %s', async (_, shut) => {
    const { card } = await holder();
    await ok(card.act('freeze'));
    await ok(card.act('open-once'));
    const { authorisationId } = await card.authorise(100);
    await shut(card);
    expect((await card.raise(200, { authorisationId })).reason).toBe('frozen');
    await card.void(undefined, { authorisationId });
    expect(await card.reasonFor(100)).toBe('frozen');
  });
});

describe('a raised hold', () => {
  it('holds the difference once, however it is repeated or reordered', async () => {
    const { user, card } = await holder();
    const { authorisationId } = await card.authorise(naira(1_000));
    for (const [total, raiseId] of [
      [1_800, 'b'],
      [1_800, 'b'],
      [1_500, 'a'],
    ]) {
      expect((await card.raise(naira(total), { authorisationId, raiseId })).approved).toBe(true);
    }
    expect(await card.reasonFor(naira(1_000), { authorisationId })).toBeNull();
    expect(await card.list('holds')).toMatchObject([
      { amountKobo: naira(1_800), heldKobo: naira(1_800) },
    ]);
    expect(await alertsTitled(user, 'Hold raised')).toHaveLength(1);

    await card.capture(naira(1_700), { authorisationId, final: true });
    expect((await card.raise(naira(2_000), { authorisationId })).reason).toBe('too_late');
    expect((await card.raise(100, { authorisationId: 'unheard-of' })).reason).toBe('too_late');
    expect([await card.money(), await flagsOf(user)]).toEqual([[naira(3_300), 0], []]);
  });

  it.each([
    ['purchase_limit', { purchaseLimitKobo: naira(2_000) }, naira(2_000)],
    ['daily_limit', { dailyLimitKobo: naira(2_000) }, naira(1_500)],
    ['monthly_limit', { monthlyLimitKobo: naira(2_000) }, naira(1_500)],
    ['insufficient_funds', {}, naira(4_500)],
  ])('stops at %s, and leaves the hold as it was', async (reason, limits, mostKobo) => {
    const { card } = await holder();
    await ok(card.change(limits));
    await card.authorise(naira(500));
    const { authorisationId } = await card.authorise(naira(1_000));
    expect((await card.raise(mostKobo + 1, { authorisationId })).reason).toBe(reason);
    expect(await card.read()).toMatchObject({ held: naira(1_500), lastDecline: { gapKobo: 1 } });
    expect((await card.raise(mostKobo, { authorisationId })).approved).toBe(true);
  });

  it('counts on the day of the raise, which its release frees', async () => {
    const { card } = await holder();
    const { authorisationId } = await card.authorise(naira(1_000));
    await world.advance(DAY_MS);
    await card.authorise(naira(50));
    await card.raise(naira(1_400), { authorisationId });
    expect((await card.read()).spentTodayKobo).toBe(naira(450));
    await card.void(undefined, { authorisationId });
    expect(await card.read()).toMatchObject({ spentTodayKobo: naira(50), held: naira(50) });
  });
});

describe('attempts', () => {
  it('are merged only when identical', async () => {
    const { user, card } = await holder();
    for (const amount of [6_000, 50_000, 5_500, 6_000]) await card.authorise(naira(amount));
    expect((await card.list('activity')).slice(0, 3)).toMatchObject([
      { amountKobo: naira(5_500), attempts: 1, decline: { gapKobo: naira(500) } },
      { amountKobo: naira(50_000), attempts: 1, decline: { gapKobo: naira(45_000) } },
      { amountKobo: naira(6_000), attempts: 2, decline: { gapKobo: naira(1_000) } },
    ]);
    expect(await alertsTitled(user, 'Card declined')).toHaveLength(3);
  });

  it('in a flood each reach the inbox, but cost three SMS', async () => {
    const { user, card } = await holder();
    const texts = async () => {
      await world.advance(MINUTE_MS);
      return (await world.messages(user.phone)).filter(({ text }) =>
        /^Card (declined|checked)/.test(text),
      );
    };
    await Promise.all([...Array(12).keys()].map((more) => card.authorise(naira(6_000) + more)));
    await card.authorise(0);
    expect(await alertsTitled(user, 'Card declined')).toHaveLength(12);
    expect(await texts()).toHaveLength(3);
    await ok(card.fund(naira(100)));
    await card.authorise(naira(6_000));
    expect(await texts()).toHaveLength(4);
  });

  it('that the issuer declines by itself reach the card', async () => {
    const { card } = await holder();
    expect(await card.reasonFor(100, { expiry: '01/20' })).toBe('wrong_expiry');
    world.sandbox.connect([]);
    await card.authorise(200);
    world.sandbox.connect(world.server.url);
    await world.sandbox.noticesDrained();
    await card.closeByIssuer(undefined, { notify: false });
    expect(await card.reasonFor(300)).toBe('terminated');
    const reasons = (await card.list('activity')).flatMap(({ decline }) => decline?.reason ?? []);
    expect(reasons).toEqual(['terminated', 'no_answer', 'wrong_expiry']);
    expect(await card.money()).toEqual([naira(5_000), 0]);
  });
});
