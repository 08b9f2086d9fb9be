import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, watDay } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';
import { openFlags, postNotice } from '../../../test/notices';
import { closeWallet } from '../ledger/wallets';

const world = sharedWorld();

describe('a credit notice', () => {
  const notify = (user, fields) =>
    ok(
      postNotice(world, 'bank', {
        type: 'credit',
        accountNumber: user.accountNumber,
        amountKobo: 500,
        ...fields,
      }),
    );

  it('is told apart by its session id as text, or else by its reference', async () => {
    const user = await world.createUser();
    const sessionId = '000013270310090000123456789012';
    await notify(user, { sessionId, partnerRef: 'a' });
    await notify(user, { sessionId, partnerRef: 'b' });
    await notify(user, { sessionId: null, partnerRef: 'a' });
    expect(await user.balanceKobo()).toBe(500);
    await notify(user, { sessionId: sessionId.replace(/2$/, '3'), partnerRef: 'c' });
    await notify(user, { sessionId: '', partnerRef: 'd' });
    await notify(user, { sessionId: '', partnerRef: 'e' });
    expect(await user.balanceKobo()).toBe(2_000);
  });

  it('moves nothing and is flagged when a repeat names another amount', async () => {
    const user = await world.createUser();
    await notify(user, { partnerRef: 'f' });
    await notify(user, { partnerRef: 'f', amountKobo: 900 });
    expect(await user.balanceKobo()).toBe(500);
    expect(await openFlags(world, 'amount_mismatch')).toMatchObject([{ subject: 'credit:f' }]);
  });

  it('goes to suspense for an unknown or closed account', async () => {
    const user = await world.createUser();
    await world.db.transaction().execute((tx) => closeWallet(tx, user.id));
    await user.credit(300);
    await user.credit(400, { accountNumber: '0000000001' });
    expect(await openFlags(world, 'suspense')).toMatchObject([
      { amountKobo: 300, userId: user.id },
      { amountKobo: 400, userId: null },
    ]);
    expect(await user.balanceKobo()).toBe(0);
  });

  it('is stored encrypted, and credited whatever bytes its names hold', async () => {
    const user = await world.createUser();
    await notify(user, { partnerRef: 'g', senderName: 'MUSA\u0000\n\ud800BELLO' });
    expect(await user.history()).toMatchObject([
      { counterparty: { name: 'MUSA BELLO' }, balanceAfterKobo: 500 },
    ]);
    const stored = await world.db.selectFrom('notices').selectAll().execute();
    const opened = stored.map(({ sealedBody }) =>
      world.server.services.keys.open('notice', sealedBody),
    );
    expect(opened).toContainEqual(expect.objectContaining({ senderName: 'MUSA BELLO' }));
    expect(JSON.stringify(stored)).not.toContain('MUSA BELLO');
  });
});

it("flags an order notice whose amount or partner is not the payment's", async () => {
  const user = await world.createUser({ balanceKobo: naira(100) });
  await world.control('switches', { payment: 'code:099' });
  const { id } = await ok(user.pay(user.airtime(naira(100))));
  const report = { id, code: 'declined', amountKobo: naira(100) };
  await ok(postNotice(world, 'biller', { type: 'order', report: { ...report, amountKobo: 1 } }));
  await ok(postNotice(world, 'bank', { type: 'order', report }));
  expect((await user.transaction(id)).status).toBe('pending');
  const flags = await world.db
    .selectFrom('flags')
    .select('kind')
    .where('subject', '=', id)
    .orderBy('kind')
    .execute();
  expect(flags).toEqual([{ kind: 'amount_mismatch' }, { kind: 'unknown_order' }]);
});

describe('history', () => {
  it('neither skips nor repeats while new rows arrive', async () => {
    const user = await world.createUser();
    for (const kobo of [1, 2, 3, 4, 5]) await user.credit(kobo);
    const amounts = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(user.api.get(`/transactions?limit=2${cursor && `&cursor=${cursor}`}`));
      amounts.push(...page.items.map(({ amountKobo }) => amountKobo));
      cursor = page.nextCursor;
      await user.credit(99);
    }
    expect(amounts).toEqual([5, 4, 3, 2, 1]);
  });

  it('takes dates as whole West Africa Time days', async () => {
    const user = await world.createUser();
    await world.advance(DAY_MS - ((world.clock.now().getTime() + HOUR_MS) % DAY_MS) - 1);
    const eve = watDay(world.clock.now());
    await user.credit(1);
    await world.advance(1);
    const day = watDay(world.clock.now());
    await user.credit(2);
    expect(await user.history(`?from=${eve}&to=${eve}`)).toMatchObject([{ amountKobo: 1 }]);
    expect(await user.history(`?from=${day}`)).toMatchObject([{ amountKobo: 2 }]);
    expect((await user.api.get(`/transactions?from=${day}&to=${eve}`)).body.field).toBe('from');
  });
});

describe('a bank lookup', () => {
  const lookUp = (user, accountNumber) =>
    user.api.get(`/lookups/bank?bankCode=000013&accountNumber=${accountNumber}`);

  it('tells a wrong account from an outage', async () => {
    const user = await world.createUser();
    expect(await lookUp(user, '0123450000')).toMatchObject({
      status: 422,
      body: { message: 'Account could not be verified' },
    });
    await world.control('switches', { lookup: 'down' });
    expect(await lookUp(user, '0123456789')).toMatchObject({
      status: 503,
      body: { code: 'partner_unavailable' },
    });
  });

  it('pays only for its own user, and only for an hour', async () => {
    const [user, other] = [
      await world.createUser({ balanceKobo: naira(500) }),
      await world.createUser(),
    ];
    for (const body of [
      await other.transfer(naira(100)),
      await user.transfer(naira(100), { lookupId: randomUUID() }),
    ]) {
      expect((await user.pay(body)).body.code).toBe('lookup_expired');
    }
    const own = await user.transfer(naira(100));
    await world.advance(HOUR_MS);
    expect((await user.pay(own)).body.code).toBe('lookup_expired');
  });

  it('can be saved once as a beneficiary, and removed', async () => {
    const user = await world.createUser();
    const { lookupId, accountName } = await ok(lookUp(user, '012%20345%206789'));
    await ok(user.api.post('/beneficiaries', { lookupId }));
    const { id } = await ok(user.api.post('/beneficiaries', { lookupId }));
    expect((await ok(user.api.get('/beneficiaries'))).items).toMatchObject([
      { accountName, accountNumber: '0123456789' },
    ]);
    await ok(user.api.delete(`/beneficiaries/${id}`));
    expect((await ok(user.api.get('/beneficiaries'))).items).toEqual([]);
  });
});

it.each([
  ['a negative wallet', 'UPDATE wallets SET balance_kobo = -1', 'check constraint'],
  ['a changed entry', 'UPDATE entries SET amount_kobo = 1', 'append-only'],
  ['a deleted entry', 'DELETE FROM entries', 'append-only'],
  [
    'a lone entry',
    "INSERT INTO entries VALUES (gen_random_uuid(), 1, now(), null, 'fees')",
    'sum to zero',
  ],
  ['a repeated reference', "UPDATE transactions SET reference = 'same'", 'duplicate key'],
  ['a second reversal', 'UPDATE transactions SET parent_id = user_id', 'transactions_one_reversal'],
])('the database itself refuses %s', async (_what, statement, reason) => {
  const user = await world.createUser({ balanceKobo: 1 });
  await user.credit(1);
  await expect(sql.raw(statement).execute(world.db)).rejects.toThrow(reason);
});
