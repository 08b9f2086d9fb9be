// A node that runs on an operator's own terms.
import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { DAY_MS, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { receiptRows } from '@money-transfer/core/money/receipt';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCard } from '../../test/cards';
import { ok, sharedWorld, startWorld } from '../../test/harness';
import { PASSWORD, TRANSACTION_PIN } from '../../test/users';
import { audit } from '../operator/audit/audit';
import { reconcile } from '../operator/reconciliation/reconcile';
import { startServer } from './server';

const business = {
  name: 'Ọjà Pay',
  support: { phone: '0700 123 4567', email: 'help@example.com' },
  onSale: ['transfer', 'airtime', 'cards'],
  fees: {
    transfer: [{ upToKobo: null, feeKobo: naira(15) }],
    cardCreationKobo: 0,
    stampDuty: { fromKobo: naira(10_000), amountKobo: naira(50) },
  },
  limits: {
    ...DEFAULT_BUSINESS.limits,
    dailyMaxKobo: naira(25_000),
    airtime: { minKobo: naira(100), maxKobo: naira(5_000) },
  },
};

describe('an operator’s own terms', () => {
  const world = sharedWorld({ settings: { business } });
  const heldIn = async (account) =>
    (
      await sql`SELECT coalesce(sum(amount_kobo), 0)::bigint AS kobo FROM entries WHERE account = ${account}`.execute(
        world.db,
      )
    ).rows[0].kobo;
  const send = (user, amount, charges) =>
    user.pay(user.transfer(naira(amount), { expectedTotalKobo: naira(amount + charges) }));
  const figuresOf = (transaction) =>
    receiptRows(transaction).flatMap(({ label, value }) =>
      value.startsWith('₦') ? `${label} ${value}` : [],
    );

  it('are told to anyone, and name the business in SMS codes', async () => {
    expect(await ok(world.api.get('/business'))).toEqual(business);
    const user = await world.createUser();
    const texts = (await world.messages(user.phone)).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringContaining('is your Oja Pay sign-up code'));
  });

  it('name the business in a frozen wallet’s SMS', async () => {
    const user = await world.createUser();
    await ok(world.api.post('/auth/freeze', { phone: user.phone, password: PASSWORD }));
    await world.control('credit', { accountNumber: user.accountNumber, amountKobo: naira(100) });
    await world.advance(MINUTE_MS);
    const texts = (await world.messages(user.phone)).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringMatching(/^Oja Pay: your frozen wallet/));
  });

  it('charge stamp duty from its threshold, hold it apart, and refund it with a failure', async () => {
    const user = await world.createUser({ balanceKobo: naira(40_000) });
    expect(await send(user, 10_000, 15)).toMatchObject({
      status: 409,
      body: { totalKobo: naira(10_065), feeKobo: naira(65), stampDutyKobo: naira(50) },
    });
    const below = await ok(send(user, 9_999, 15));
    expect(figuresOf(below)).toEqual(['Amount ₦9,999.00', 'Fee ₦15.00', 'Total ₦10,014.00']);
    await world.idle();

    await world.control('switches', { payment: 'code:099' });
    const paid = await ok(send(user, 10_000, 65));
    expect(figuresOf(paid)).toEqual([
      'Amount ₦10,000.00',
      'Fee ₦15.00',
      'Stamp duty ₦50.00',
      'Total ₦10,065.00',
    ]);
    expect([await heldIn('fees'), await heldIn('stamp_duty')]).toEqual([naira(30), naira(50)]);

    await world.idle();
    await world.control('notice', { transactionId: paid.id, outcome: 'failed' });
    const [refund] = await user.history('?type=reversal');
    expect(figuresOf(refund)).toEqual([
      'Amount refunded ₦10,000.00',
      'Fee refunded ₦15.00',
      'Stamp duty refunded ₦50.00',
      'Total refunded ₦10,065.00',
    ]);
    expect([await heldIn('fees'), await heldIn('stamp_duty')]).toEqual([naira(15), 0]);
    expect(await user.balanceKobo()).toBe(naira(40_000 - 10_014));
    expect((await audit(world.db)).faults).toEqual([]);
  });

  it('take stamp duty, and no fee, out of a closing account’s last transfer', async () => {
    const balanceKobo = naira(12_000);
    const user = await world.createUser({ balanceKobo });
    const duty = naira(50);
    expect((await ok(user.api.get('/account/closing'))).charges).toEqual({
      feeKobo: duty,
      stampDutyKobo: duty,
    });
    const last = user.transfer(balanceKobo, {
      closesAccount: true,
      expectedTotalKobo: balanceKobo,
    });
    expect(figuresOf(await ok(user.pay(last)))).toEqual([
      'Amount ₦11,950.00',
      'Fee ₦0.00',
      'Stamp duty ₦50.00',
      'Total ₦12,000.00',
    ]);
    await world.idle();
    expect((await user.raw.get('/wallet')).status).toBe(401);
  });

  it('set the limits and the card’s fee', async () => {
    const user = await world.createUser({ balanceKobo: naira(40_000) });
    expect((await user.pay(user.airtime(naira(50)))).body.message).toBe(
      'Airtime must be at least ₦100.',
    );
    const [offer] = (await ok(user.api.get('/products?category=airtime'))).items;
    expect(offer).toMatchObject(business.limits.airtime);

    const card = await ok(
      user.pay(user.payment({ type: 'card_create', amountKobo: naira(1_000) })),
    );
    expect(card.feeKobo).toBe(0);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => user.pay(user.airtime(naira(5_000)))),
    );
    const refusals = replies.flatMap(({ body }) => body.message ?? []);
    expect(refusals).toEqual(Array(4).fill(expect.stringContaining('₦25,000')));
  });

  it('sell nothing that is off', async () => {
    const user = await world.createUser({ balanceKobo: naira(5_000) });
    const { items } = await ok(user.api.get('/products'));
    expect([...new Set(items.map(({ category }) => category))]).toEqual(['airtime']);
    const plan = await world.db
      .selectFrom('products')
      .selectAll()
      .where('category', '=', 'data')
      .executeTakeFirstOrThrow();
    const data = {
      type: 'data',
      productId: plan.id,
      phone: user.phone,
      expectedTotalKobo: plan.priceKobo,
    };
    const swap = {
      reference: randomUUID(),
      network: 'mtn',
      airtimeKobo: naira(1_000),
      expectedPayoutKobo: naira(800),
    };
    for (const reply of [await user.pay(user.payment(data)), await user.api.post('/swaps', swap)]) {
      expect(reply).toMatchObject({ status: 422, body: { code: 'not_offered' } });
    }
    expect(await user.balanceKobo()).toBe(naira(5_000));
  });
});

it('with transfers off, still sends what is left in an account that closes', async () => {
  const world = await startWorld({ settings: { business: { ...business, onSale: ['airtime'] } } });
  onTestFinished(() => world.close());
  const user = await world.createUser({ balanceKobo: naira(530) });
  const send = (amountKobo, fields) => user.pay(user.transfer(amountKobo, fields));
  expect(await send(naira(100))).toMatchObject({ body: { code: 'not_offered' } });
  const closing = (amountKobo) =>
    send(amountKobo, { closesAccount: true, expectedTotalKobo: amountKobo });
  expect(await closing(naira(100))).toMatchObject({ body: { code: 'balance_changed' } });
  await ok(closing(naira(530)));
  await world.idle();
  expect((await user.raw.get('/wallet')).status).toBe(401);
});

it('runs without a partner whose products are off, once it has no user’s money', async () => {
  const world = await startWorld();
  onTestFinished(() => world.close());
  const user = await world.createUser({ balanceKobo: naira(5_000) });
  const card = await createCard(world, user, naira(1_000));
  const { bank, sms } = world.sandbox.partners;
  const bankOnly = {
    business: { ...DEFAULT_BUSINESS, onSale: ['transfer'] },
    partners: { bank, sms },
  };
  await expect(
    startServer({ ...world.settings, ...bankOnly, logLevel: 'silent' }, { clock: world.clock }),
  ).rejects.toThrow('ISSUER_URL is not set, but the issuer still has 1 open card.');

  await ok(user.api.post(`/cards/${card.id}/terminate`, { pin: TRANSACTION_PIN }));
  await world.idle();
  await world.restart(bankOnly);
  world.logs.length = 0;
  const { id } = await ok(user.pay(user.transfer(naira(100))));
  await world.advance(DAY_MS);
  expect((await user.transaction(id)).status).toBe('successful');
  const days = await reconcile(world.server.services, watDay(world.clock.now()));
  expect([...new Set(days.map(({ partner }) => partner))]).toEqual(['bank']);
  expect(world.logs.filter((line) => JSON.parse(line).level >= 40)).toEqual([]);
});
