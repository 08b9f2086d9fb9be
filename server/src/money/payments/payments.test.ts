import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();

const flagsOn = async (transactionId) =>
  (
    await world.db
      .selectFrom('flags')
      .select('kind')
      .where('transactionId', '=', transactionId)
      .execute()
  ).map(({ kind }) => kind);

async function paid(body, user) {
  const { id } = await ok(user.pay(body));
  await world.idle();
  return user.transaction(id);
}

describe('a debit', () => {
  it('takes the amount and fee at once, and settles by itself', async () => {
    const user = await world.createUser({ balanceKobo: naira(5_000) });
    const sent = await ok(user.pay(user.transfer(naira(2_000), { narration: '  Rent\n' })));
    expect(sent).toMatchObject({
      status: 'pending',
      feeKobo: naira(10),
      balanceAfterKobo: naira(2_990),
      detail: { narration: 'Rent' },
      counterparty: { bankName: 'Guaranty Trust Bank', accountNumber: '0123456789' },
    });
    await world.idle();
    expect(await user.transaction(sent.id)).toMatchObject({
      status: 'successful',
      sentAt: sent.createdAt,
    });
    expect(await ok(user.api.get('/wallet'))).toMatchObject({
      balanceKobo: naira(2_990),
      ledgerVersion: 2,
    });
  });

  it.each([
    [{ amountKobo: naira(49) }, 422, 'amount_not_allowed', 'amountKobo'],
    [{ amountKobo: naira(50_001) }, 422, 'amount_not_allowed', 'amountKobo'],
    [{ amountKobo: 10.5 }, 400, 'malformed', 'amountKobo'],
    [{ amountKobo: -naira(100) }, 400, 'malformed', 'amountKobo'],
    [{ phone: '0803' }, 400, 'malformed', 'phone'],
    [{ network: 'safaricom' }, 400, 'malformed', 'network'],
    [{ reference: 'first' }, 400, 'malformed', 'reference'],
    [{ type: 'reversal' }, 400, 'malformed', 'type'],
  ])('refuses %j and moves nothing', async (change, status, code, field) => {
    const user = await world.createUser({ balanceKobo: naira(60_000) });
    expect(await user.pay(user.airtime(naira(100), change))).toMatchObject({
      status,
      body: { code, field },
    });
    expect(await user.balanceKobo()).toBe(naira(60_000));
  });

  it('says how much is missing, counting the fee', async () => {
    const user = await world.createUser({ balanceKobo: naira(2_000) });
    expect(await user.pay(user.transfer(naira(2_000)))).toMatchObject({
      status: 422,
      body: { code: 'insufficient_funds', shortByKobo: naira(10) },
    });
  });

  it('asks again when the total is not the one shown', async () => {
    const user = await world.createUser({ balanceKobo: naira(9_000) });
    const stale = user.transfer(naira(5_000) + 1, { expectedTotalKobo: naira(5_010) + 1 });
    expect(await user.pay(stale)).toMatchObject({
      status: 409,
      body: { code: 'price_changed', totalKobo: naira(5_025) + 1 },
    });
  });

  it('is refused for a locked user, who is still credited', async () => {
    const user = await world.createUser();
    await world.db
      .updateTable('users')
      .set({ status: 'locked' })
      .where('id', '=', user.id)
      .execute();
    await user.credit(naira(500));
    expect((await user.pay(user.airtime(naira(100)))).body.code).toBe('account_locked');
    expect(await user.balanceKobo()).toBe(naira(500));
  });
});

describe('a reference', () => {
  it('returns the original, even once the wallet is empty', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const body = user.airtime(naira(100));
    const first = await paid(body, user);
    const again = {
      ...body,
      phone: user.phone.replace('+234', '0'),
      reference: body.reference.toUpperCase(),
    };
    expect(await ok(user.pay(again))).toEqual(first);
    expect(await world.orders(first.id)).toHaveLength(1);
  });

  it('cannot be used for another request, and belongs to one user', async () => {
    const [user, other] = [
      await world.createUser({ balanceKobo: naira(900) }),
      await world.createUser({ balanceKobo: naira(900) }),
    ];
    const { reference, id } = await ok(user.pay(user.airtime(naira(100))));
    expect((await user.pay(user.airtime(naira(200), { reference }))).status).toBe(409);
    expect((await ok(other.pay(other.airtime(naira(100), { reference })))).id).not.toBe(id);
  });
});

describe('the daily limit', () => {
  it('counts by the West Africa Time day, and a refund frees only its own day', async () => {
    const million = naira(1_000_000);
    const user = await world.createUser({ balanceKobo: 9 * million });
    expect((await user.pay(user.transfer(million + 1))).body.code).toBe('amount_not_allowed');
    const [first, second] = [
      await paid(user.transfer(million), user),
      await paid(user.transfer(million), user),
    ];
    expect((await user.pay(user.airtime(naira(50)))).body.code).toBe('daily_limit');

    await world.control('notice', { transactionId: first.id, outcome: 'failed' });
    await paid(user.transfer(million), user);

    const sinceMidnightMs = (world.clock.now().getTime() + HOUR_MS) % DAY_MS;
    await world.advance(DAY_MS - sinceMidnightMs - 1);
    expect((await user.pay(user.airtime(naira(50)))).body.code).toBe('daily_limit');
    await world.advance(1);
    await paid(user.transfer(million), user);
    await paid(user.transfer(million), user);
    await world.control('notice', { transactionId: second.id, outcome: 'failed' });
    expect((await user.pay(user.airtime(naira(50)))).body.code).toBe('daily_limit');
  });

  it('counts a payment that is posted as midnight passes on the day that it is dated', async () => {
    const million = naira(1_000_000);
    const user = await world.createUser({ balanceKobo: 9 * million });
    const sinceMidnightMs = (world.clock.now().getTime() + HOUR_MS) % DAY_MS;
    await world.advance(DAY_MS - sinceMidnightMs - 1);
    // As a node whose clock is a millisecond ahead leaves it.
    await world.db
      .updateTable('wallets')
      .set({ nextTransactionAt: new Date(world.clock.now().getTime() + 1) })
      .where('userId', '=', user.id)
      .execute();

    await world.control('switches', { payment: 'fail' });
    expect(await paid(user.transfer(million), user)).toMatchObject({ status: 'reversed' });
    expect(await user.balanceKobo()).toBe(9 * million);

    await world.control('switches/reset', {});
    await paid(user.transfer(million), user);
    await world.advance(1);
    await paid(user.transfer(million), user);
    expect((await user.pay(user.airtime(naira(50)))).body.code).toBe('daily_limit');
  });
});

describe('a failure', () => {
  it('is refunded with its fee in one reversal, under one alert', async () => {
    const user = await world.createUser({ balanceKobo: naira(5_000) });
    await world.control('switches', { payment: 'fail' });
    const failed = await paid(user.transfer(naira(2_000)), user);
    await world.control('notice', { transactionId: failed.id, outcome: 'failed' });

    const reversals = await user.history('?type=reversal');
    expect(reversals).toMatchObject([
      { parentId: failed.id, amountKobo: naira(2_010), status: 'successful', direction: 'in' },
    ]);
    expect(failed).toMatchObject({ status: 'reversed', detail: { reversalId: reversals[0].id } });
    expect(await user.history('?status=failed')).toMatchObject([{ id: failed.id }]);
    expect(await user.balanceKobo()).toBe(naira(5_000));
    const alerts = world.db
      .selectFrom('alerts')
      .select('status')
      .where('transactionId', 'in', [failed.id, reversals[0].id]);
    expect(await alerts.execute()).toEqual([{ status: 'reversed' }]);
  });

  it('after a success refunds once, and a success after that is only flagged', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    const { id } = await paid(user.airtime(naira(500)), user);
    const notice = (outcome) => world.control('notice', { transactionId: id, outcome });
    await Promise.all([notice('failed'), notice('failed'), notice('failed')]);
    await notice('successful');
    expect((await user.transaction(id)).status).toBe('reversed');
    expect(await user.balanceKobo()).toBe(naira(500));
    expect(await flagsOn(id)).toEqual(['success_after_refund']);
  });
});

describe('an unknown outcome', () => {
  it.each(['drop', 'garble'])(
    'stays pending on %s, until a query finds it delivered',
    async (payment) => {
      const user = await world.createUser({ balanceKobo: naira(500) });
      await world.control('switches', { payment });
      const { id, status, nextCheckAt } = await paid(user.airtime(naira(500)), user);
      expect(status).toBe('pending');
      expect(Date.parse(nextCheckAt) - world.clock.now()).toBe(2 * SECOND_MS);
      await world.advance(2 * SECOND_MS);
      expect((await user.transaction(id)).status).toBe('successful');
      expect(await world.orders(id)).toHaveLength(1);
    },
  );

  it('is sent again under the same id when the partner never took it', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    await world.control('switches', { payment: 'down' });
    const { id } = await paid(user.airtime(naira(500)), user);
    expect(await world.orders(id)).toEqual([]);
    await world.control('switches', { payment: 'succeed' });
    await world.advance(2 * SECOND_MS);
    expect((await user.transaction(id)).status).toBe('successful');
    expect(await world.orders(id)).toHaveLength(1);
  });

  it('is never refunded for "not found" and "duplicate id"', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    await world.control('switches', { payment: 'garble', query: 'not_found' });
    const { id } = await paid(user.airtime(naira(500)), user);
    await world.advance(MINUTE_MS);
    expect((await user.transaction(id)).status).toBe('pending');
    expect(await world.orders(id)).toHaveLength(1);
  });

  it('is queried at ten minutes, flagged at 24 hours, and can still settle', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    await world.control('switches', { payment: 'hang' });
    const { id, createdAt } = await paid(user.airtime(naira(500)), user);

    const checksMs = [];
    while (checksMs.length < 10) {
      const dueMs = Date.parse((await user.transaction(id)).nextCheckAt);
      checksMs.push(dueMs - Date.parse(createdAt));
      await world.advance(dueMs - world.clock.now());
    }
    expect(checksMs.map((ms) => ms / 1000)).toEqual([2, 6, 14, 30, 62, 126, 254, 510, 600, 1200]);
    expect(await flagsOn(id)).toEqual([]);

    await world.advance(DAY_MS - 20 * MINUTE_MS);
    expect(await flagsOn(id)).toEqual(['pending_too_long']);
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    expect((await user.transaction(id)).status).toBe('successful');
  });
});

describe('several lines', () => {
  const line = (amountKobo) => ({
    type: 'airtime',
    reference: randomUUID(),
    amountKobo,
    phone: '08031234567',
    network: 'mtn',
  });
  const payAll = (user, lines) =>
    user.api.post(
      '/payments/batch',
      user.payment({ lines, expectedTotalKobo: lines.reduce((sum, l) => sum + l.amountKobo, 0) }),
    );

  it('are all debited or none, and a resend buys nothing twice', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    expect((await payAll(user, [line(naira(300)), line(naira(300))])).body.code).toBe(
      'insufficient_funds',
    );
    expect((await payAll(user, [line(naira(300)), line(naira(3))])).body.field).toBe(
      'lines.1.amountKobo',
    );
    expect(await user.balanceKobo()).toBe(naira(500));

    const lines = [line(naira(100)), line(naira(150))];
    const { items } = await ok(payAll(user, lines));
    expect(items.map((item) => item.balanceAfterKobo)).toEqual([naira(400), naira(250)]);
    expect((await ok(payAll(user, lines))).items.map(({ id }) => id)).toEqual(
      items.map(({ id }) => id),
    );
    expect((await payAll(user, [lines[0], line(naira(100))])).status).toBe(409);
    expect(await user.balanceKobo()).toBe(naira(250));
  });
});
