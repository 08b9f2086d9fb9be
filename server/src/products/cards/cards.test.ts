import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { cardOrder } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { TRANSACTION_PIN } from '../../../test/users';
import { alertsTitled, blockerOf, flagsOf, holder, world } from '../../../test/worlds/cards';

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
      message: 'This card has only ₦3,500.00 available. Enter that or less.',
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
      'This card is being terminated, so it cannot be unfrozen. Use another card.',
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
      body: expect.stringContaining('Wallet balance ₦9,000.'),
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
