import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money';
import { DAY_MS, HOUR_MS, MINUTE_MS, watDay } from '@money-transfer/core/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { cardOrder, createCard } from '../../test/cards';
import { ok, sharedWorld } from '../../test/harness';
import { postNotice } from '../../test/notices';
import { TRANSACTION_PIN } from '../../test/users';
import { reconcile } from '../operations/reconcile';
import { closingBlocker } from './closing';

const world = sharedWorld();

/** A ₦5,000 card, with ₦4,000 left in the wallet. */
async function holder(fields = {}) {
  const user = await world.createUser({ balanceKobo: naira(10_000) });
  return { user, card: await createCard(world, user, naira(5_000), fields) };
}

const alertsTitled = (user, title) =>
  world.db
    .selectFrom('alerts')
    .select(['body', 'link'])
    .where('userId', '=', user.id)
    .where('title', '=', title)
    .orderBy('position')
    .execute();

const flagsOf = async (user) =>
  (await world.db.selectFrom('flags').select('kind').where('userId', '=', user.id).execute()).map(
    ({ kind }) => kind,
  );

const blockerOf = (user) => world.db.transaction().execute((tx) => closingBlocker(tx, user.id));

describe('the life of a card', () => {
  it('is made by one debit of fee and funding, with a number that passes the Luhn check', async () => {
    const { user, card } = await holder({ name: '  Films  ', colour: 'plum' });
    expect(await user.balanceKobo()).toBe(naira(4_000));
    expect(await ok(user.api.get('/cards'))).toMatchObject({
      pending: [],
      items: [
        {
          name: 'Films',
          colour: 'plum',
          status: 'active',
          currency: 'NGN',
          balance: naira(5_000),
          held: 0,
          last4: card.secrets.number.slice(-4),
        },
      ],
    });
    const doubled = [0, 2, 4, 6, 8, 1, 3, 5, 7, 9];
    const sum = [...card.secrets.number].reduce(
      (total, digit, place) => total + (place % 2 ? Number(digit) : doubled[digit]),
      0,
    );
    expect([card.secrets.number.slice(0, 6), card.secrets.number.length, sum % 10]).toEqual([
      '400000',
      16,
      0,
    ]);
  });

  it('refunds fee and funding when the issuer refuses', async () => {
    const user = await world.createUser({ balanceKobo: naira(3_000) });
    await world.control('switches', { payment: 'fail' });
    await ok(user.pay(cardOrder(user, naira(2_000))));
    await world.idle();
    expect(await user.balanceKobo()).toBe(naira(3_000));
    expect(await ok(user.api.get('/cards'))).toMatchObject({ items: [], pending: [] });
  });

  it('shows as being made while the outcome is unknown, and becomes one card', async () => {
    const user = await world.createUser({ balanceKobo: naira(3_000) });
    await world.control('switches', { payment: 'drop' });
    const { id } = await ok(user.pay(cardOrder(user, naira(2_000), { name: 'Slow' })));
    await world.idle();
    expect(await ok(user.api.get('/cards'))).toMatchObject({
      items: [],
      pending: [{ transactionId: id, name: 'Slow' }],
    });
    await world.advance(MINUTE_MS);
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    expect(await ok(user.api.get('/cards'))).toMatchObject({
      items: [{ balance: naira(2_000) }],
      pending: [],
    });
  });

  it('stops at ten open cards, however many are asked for at once', async () => {
    const user = await world.createUser({ balanceKobo: naira(50_000) });
    const replies = await Promise.all(
      Array.from({ length: 13 }, () => user.pay(cardOrder(user, 100))),
    );
    await world.idle();
    expect(replies.filter(({ body }) => body.code === 'too_many_cards')).toHaveLength(3);
    expect((await ok(user.api.get('/cards'))).items).toHaveLength(10);
  });

  it('is funded, and withdrawn from once for each reference without touching the daily total', async () => {
    const { user, card } = await holder();
    await ok(card.fund(naira(1_000)));
    const spentToday = () =>
      world.db.selectFrom('wallets').select('spentKobo').where('userId', '=', user.id).execute();
    const before = await spentToday();
    const reference = randomUUID();
    const first = await ok(card.withdraw(naira(2_500), reference));
    expect(first).toMatchObject({
      type: 'credit',
      feeKobo: 0,
      status: 'successful',
      detail: { cardId: card.id },
    });
    expect((await ok(card.withdraw(naira(2_500), reference))).id).toBe(first.id);
    expect((await card.withdraw(naira(1), reference)).status).toBe(409);
    expect((await card.withdraw(naira(3_501))).body).toMatchObject({
      field: 'amountKobo',
      message: 'This card has only ₦3,500.00 available.',
    });
    expect([await user.balanceKobo(), await card.money()]).toEqual([
      naira(5_500),
      [naira(3_500), 0],
    ]);
    expect(await spentToday()).toEqual(before);
  });

  it('returns available money on termination, and released holds and refunds follow it', async () => {
    const { user, card } = await holder();
    const { authorisationId } = await card.authorise(naira(2_000));
    expect(await blockerOf(user)).toMatch(/Terminate/);
    expect(await ok(card.act('terminate'))).toMatchObject({
      status: 'terminated',
      terminatedBy: 'user',
      balance: 0,
      held: naira(2_000),
    });
    expect([await user.balanceKobo(), await blockerOf(user)]).toEqual([
      naira(7_000),
      expect.stringMatching(/on hold/),
    ]);
    await card.capture(naira(1_200), { authorisationId, final: true });
    await card.refund(naira(200));
    expect([await user.balanceKobo(), await card.money(), await blockerOf(user)]).toEqual([
      naira(8_000),
      [0, 0],
      undefined,
    ]);
    expect((await card.list('activity')).map(({ kind }) => kind)).toEqual([
      'return',
      'refund',
      'return',
      'release',
      'purchase',
      'return',
      'funding',
    ]);
  });

  it('freezes and starts closing while the issuer is down, and pays out only when it confirms', async () => {
    const { user, card } = await holder();
    await world.control('switches', { payment: 'down' });
    expect((await card.act('reveal')).status).toBe(503);
    expect((await ok(card.act('freeze'))).status).toBe('frozen');
    expect(await ok(card.act('terminate'))).toMatchObject({ status: 'frozen', closing: true });
    expect(await card.reasonFor(100)).toBe('terminated');
    expect((await card.act('unfreeze')).body.message).toBe(
      'This card is being terminated, so it cannot be unfrozen.',
    );
    expect(await user.balanceKobo()).toBe(naira(4_000));
    await world.control('switches', { payment: 'succeed' });
    await world.advance(MINUTE_MS);
    expect([(await card.read()).status, await user.balanceKobo()]).toEqual([
      'terminated',
      naira(9_000),
    ]);
  });

  it('can be closed by its issuer, and funding that was on its way goes to the wallet', async () => {
    const { user, card } = await holder();
    await world.control('switches', { payment: 'code:waiting' });
    const funding = await ok(card.fund(naira(1_000)));
    await card.closeByIssuer();
    await card.closeByIssuer();
    await world.control('notice', { transactionId: funding.id, outcome: 'successful' });
    expect(await card.read()).toMatchObject({
      status: 'terminated',
      terminatedBy: 'issuer',
      balance: 0,
    });
    expect(await user.balanceKobo()).toBe(naira(9_000));
    expect(await alertsTitled(user, 'Card terminated')).toHaveLength(1);
  });

  it('gives back funding, or the whole card, that the issuer reverses', async () => {
    const { user, card } = await holder();
    const funding = await ok(card.fund(naira(1_000)));
    await world.control('notice', { transactionId: funding.id, outcome: 'failed' });
    expect([await user.balanceKobo(), await card.money()]).toEqual([
      naira(4_000),
      [naira(5_000), 0],
    ]);
    await card.capture(naira(300));
    await world.control('notice', { transactionId: card.creation.id, outcome: 'failed' });
    expect(await card.read()).toMatchObject({ status: 'terminated', balance: -naira(300) });
    expect([await user.balanceKobo(), await flagsOf(user)]).toEqual([
      naira(10_000),
      ['card_shortfall'],
    ]);
  });

  it('tells the true balance when funding lands on a card that has since closed', async () => {
    const { user, card } = await holder();
    await world.control('switches', { payment: 'code:099' });
    const { id } = await ok(card.fund(naira(1_000)));
    await card.closeByIssuer();
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    const [latest] = (await ok(user.api.get('/alerts'))).items;
    expect(latest).toMatchObject({
      transactionId: id,
      body: expect.stringContaining('Balance ₦9,000.'),
    });
  });

  it('says why a terminated card can do nothing more', async () => {
    const { user, card } = await holder();
    await ok(card.act('terminate'));
    const replies = await Promise.all([
      ...['reveal', 'freeze', 'unfreeze', 'open-once', 'terminate'].map((action) =>
        card.act(action),
      ),
      card.withdraw(100),
      card.fund(100),
      card.change({ singleUse: true }),
    ]);
    for (const { status, body } of replies) {
      expect([status, body.message]).toEqual([
        422,
        expect.stringMatching(/^This card is terminated, so/),
      ]);
    }
    expect(await user.balanceKobo()).toBe(naira(9_000));
  });

  it('is not found by another user on any route', async () => {
    const { card } = await holder();
    const other = await world.createUser({ balanceKobo: naira(1_000) });
    const path = `/cards/${card.id}`;
    const body = { pin: TRANSACTION_PIN, reference: randomUUID(), amountKobo: 100 };
    const replies = await Promise.all([
      ...['', '/activity', '/holds', '/subscriptions', '/spending'].map((end) =>
        other.api.get(path + end),
      ),
      ...['reveal', 'freeze', 'unfreeze', 'open-once', 'terminate', 'withdraw'].map((end) =>
        other.api.post(`${path}/${end}`, body),
      ),
      other.api.patch(path, { singleUse: true }),
      other.pay(other.payment({ type: 'card_fund', amountKobo: 100, cardId: card.id })),
    ]);
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
    expect(await card.read()).toMatchObject({ status: 'active', balance: naira(5_000) });
  });

  it.each(['reveal', 'unfreeze', 'open-once', 'terminate', 'withdraw'])(
    'needs the transaction PIN to %s',
    async (action) => {
      const { card } = await holder();
      const { body } = await card.act(action, {
        pin: '0001',
        reference: randomUUID(),
        amountKobo: 100,
      });
      expect(body).toMatchObject({ code: 'wrong_pin', attemptsLeft: 4 });
    },
  );

  it('leaves its number in no table, sealed notice, log line or message', async () => {
    const { user, card } = await holder();
    const { number, securityCode } = card.secrets;
    const { authorisationId } = await card.authorise(naira(100), { securityCode });
    await card.capture(naira(100), { authorisationId });
    await world.advance(MINUTE_MS);

    const { rows: tables } =
      await sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`.execute(world.db);
    const dumps = await Promise.all(
      tables.map(({ tablename }) => sql`SELECT * FROM ${sql.table(tablename)}`.execute(world.db)),
    );
    const notices = await world.db.selectFrom('notices').select('sealedBody').execute();
    const opened = notices.map(({ sealedBody }) =>
      world.server.services.keys.open('notice', sealedBody),
    );
    const everything = JSON.stringify([
      dumps,
      opened,
      world.logs,
      await world.messages(user.phone),
    ]);
    expect(everything).toContain(authorisationId);
    expect(everything).not.toContain(number.slice(0, 12));
    expect(everything).not.toContain('securityCode');
  });
});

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
    const subjects = [`authorisation:${authorisationId}`, `clearing:${clearingId}`];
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

  it("agrees with the issuer's statement, which shows up a notice that was lost", async () => {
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
      { lines: 4, differences: [expect.stringContaining('lost-refund')] },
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
        link: { to: 'fund_card', cardId: card.id, amountKobo: naira(700) },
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
    const [{ body }] = await alertsTitled(user, 'Card declined');
    expect(body).toContain('₦5,700.00 at “Shop received see pay example” on');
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
