// The server behind bridges other than the sandbox.
import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { setUserStatus } from '../src/operator/users';
import { oldBridge } from './bridge-1.1.0';
import { cardOrder, dispute } from './cards';
import { ok } from './harness';
import { openFlags, postNotice } from './notices';
import { TRANSACTION_PIN } from './users';
import { end, flagOn, note, reconcileToday, world } from './worlds/operations';

const bridges = {};

beforeAll(async () => {
  const partners = { ...world.sandbox.partners };
  for (const name of ORDER_PARTNERS) {
    bridges[name] = oldBridge(partners[name]);
    partners[name] = await bridges[name].start();
  }
  await world.restart({ partners });
});
afterAll(() => Promise.all(Object.values(bridges).map((bridge) => bridge.stop())));

const paid = async (user, body) => ok(user.pay(body)).finally(world.idle);
const setStatus = (user, status) => setUserStatus(world.server.services, user.phone, status, note);

it('pays through bridges that were written for 1.1.0', async () => {
  const user = await world.createUser({ balanceKobo: naira(2_000) });
  await paid(user, user.airtime(naira(100)));
  await paid(user, user.transfer(naira(200)));
  const { cardId } = (await paid(user, cardOrder(user, naira(300)))).detail;
  await paid(user, user.payment({ type: 'card_fund', cardId, amountKobo: naira(50) }));

  expect((await user.history()).map(({ status }) => status)).toEqual(Array(5).fill('successful'));
  expect(await user.balanceKobo()).toBe(naira(340));
  expect(await ok(user.api.get(`/cards/${cardId}`))).toMatchObject({
    balance: naira(350),
    brand: 'Verve',
  });
});

it('replaces a card, and ends disputes by hand, behind a bridge written for 1.1.0', async () => {
  const user = await world.createUser({ balanceKobo: naira(1_500) });
  const { cardId } = (await paid(user, cardOrder(user, naira(500)))).detail;
  for (const amountKobo of [naira(300), naira(200)]) {
    const capture = {
      type: 'card_clearing',
      kind: 'capture',
      id: randomUUID(),
      cardId,
      amountKobo,
    };
    const notice = { ...capture, merchant: 'Shop', occurredAt: world.clock.now().toISOString() };
    await ok(postNotice(world, 'issuer', notice));
  }
  const disputes = [];
  for (const purchase of await user.history('?type=card_spend')) {
    disputes.push(await ok(dispute(user, purchase)));
  }
  expect(disputes.map(({ status }) => status)).toEqual(['with_support', 'with_support']);

  const request = { reference: randomUUID(), pin: TRANSACTION_PIN };
  const { detail } = await ok(user.api.post(`/cards/${cardId}/replace`, request));
  await world.idle();

  const [won, lost] = await Promise.all(disputes.map(({ id }) => flagOn('dispute_waiting', id)));
  await expect(end(won, { action: 'dismiss' })).rejects.toThrow('Once the issuer has decided');
  await end(won, { action: 'refund' });
  await end(lost, { action: 'settle' });
  expect((await ok(user.api.get('/disputes'))).items).toMatchObject([
    { status: 'lost', returnedKobo: 0 },
    { status: 'won', returnedKobo: naira(200) },
  ]);
  expect(await ok(user.api.get(`/cards/${detail.cardId}`))).toMatchObject({
    status: 'active',
    balance: naira(200),
  });
  expect(await openFlags(world, 'dispute_waiting')).toEqual([]);
});

it('flags the lines of a statement that it cannot read, and books the rest', async () => {
  const user = await world.createUser();
  const credit = (amountKobo) => ({
    type: 'credit',
    accountNumber: user.accountNumber,
    partnerRef: randomUUID(),
    amountKobo,
  });
  const skipped = bridges.bank.reports.size;
  bridges.bank.extraLines = [
    credit(100),
    credit('2,000.00'),
    null,
    { type: 'levy', secret: '4111' },
    {},
    credit(20),
  ];
  await reconcileToday();
  expect(await user.balanceKobo()).toBe(120);
  const unreadable = async () =>
    (await openFlags(world, 'statement_difference')).filter(({ subject }) =>
      subject.endsWith('unreadable'),
    );
  const { summary } = (await unreadable()).at(-1);
  expect(summary).toContain(
    `4 lines that we cannot read: line ${skipped + 2} has a bad amountKobo;`,
  );
  expect(summary).not.toContain('4111');

  bridges.bank.extraLines = [];
  await reconcileToday();
  expect(await unreadable()).toEqual([]);
});

describe('locking a user', () => {
  async function whileBillerIsAway(work) {
    await bridges.biller.stop();
    return work().finally(bridges.biller.start);
  }

  it('refunds their orders that no partner has had', async () => {
    const user = await world.createUser({ balanceKobo: naira(300) });
    const sent = await paid(user, user.airtime(naira(100)));
    const unsent = await whileBillerIsAway(async () => {
      const payments = [
        await paid(user, user.airtime(naira(100))),
        await paid(user, user.airtime(naira(50))),
      ];
      await world.advance(MINUTE_MS);
      expect(await setStatus(user, 'locked')).toBe(2);
      return payments;
    });
    expect(await user.balanceKobo()).toBe(naira(200));
    await setStatus(user, 'active');
    await world.advance(HOUR_MS);
    expect([sent, ...unsent].map(({ id }) => bridges.biller.reports.has(id))).toEqual([
      true,
      false,
      false,
    ]);
    expect(await user.transaction(unsent[0].id)).toMatchObject({
      status: 'reversed',
      sentAt: null,
      detail: { failureReason: 'Your account was locked before it was sent.' },
    });
  });

  it('refunds one that was debited as the lock committed', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { id } = await whileBillerIsAway(() => paid(user, user.airtime(naira(100))));
    await world.db
      .updateTable('users')
      .set({ status: 'locked' })
      .where('id', '=', user.id)
      .execute();
    await world.advance(HOUR_MS);
    expect(bridges.biller.reports.has(id)).toBe(false);
    expect(await user.balanceKobo()).toBe(naira(100));
  });

  it('neither refunds nor resends one that the partner may have had, until the unlock', async () => {
    await world.restart();
    const user = await world.createUser({ balanceKobo: naira(100) });
    await world.control('switches', { payment: 'down' });
    const { id } = await paid(user, user.airtime(naira(100)));
    expect(await setStatus(user, 'locked')).toBe(0);
    await world.control('switches/reset', {});
    await world.advance(HOUR_MS);
    expect([await world.orders(id), (await user.transaction(id)).status]).toEqual([[], 'pending']);

    await setStatus(user, 'active');
    await world.advance(HOUR_MS);
    expect((await user.transaction(id)).status).toBe('successful');
  });
});
