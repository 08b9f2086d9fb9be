// Each event is booked once, whichever road brings it first.
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { FAILURE_REASONS } from '@money-transfer/core/partners/orders';
import { describe, expect, it } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { openFlags, postNotice } from '../../../test/notices';
import {
  airtimeFrom,
  airtimeWith,
  end,
  faults,
  flagOn,
  reconcileToday,
  startSwap,
  world,
} from '../../../test/worlds/operations';

const bookedCount = async () =>
  (await reconcileToday()).reduce((sum, { booked }) => sum + booked, 0);

const tell = (partner, { id, amountKobo }, code) =>
  ok(postNotice(world, partner, { type: 'order', report: { id, amountKobo, code } }));

async function holder() {
  const user = await world.createUser({ balanceKobo: naira(6_000) });
  return { user, card: await createCard(world, user, naira(5_000)) };
}

describe('a statement line whose notice was lost is booked once', () => {
  /** `happen` is run without its notice, and after the statement with it. */
  async function expectBookedOnce(happen, read, expected) {
    const before = await read();
    await happen({ notify: false });
    expect(await read()).toEqual(before);
    expect(await bookedCount()).toBe(1);
    expect(await read()).toEqual(expected);

    await happen({ notify: true });
    expect(await bookedCount()).toBe(0);
    expect(await read()).toEqual(expected);
    expect(await openFlags(world, 'statement_difference')).toEqual([]);
  }

  it('a capture, so that its hold never comes back to be withdrawn', async () => {
    const { card } = await holder();
    const { authorisationId } = await card.authorise(naira(2_000));
    const capture = { authorisationId, clearingId: randomUUID() };
    await expectBookedOnce(
      (road) => card.capture(naira(2_000), { ...capture, ...road }),
      card.money,
      [naira(3_000), 0],
    );
    await world.advance(31 * DAY_MS);
    expect((await card.withdraw(naira(3_001))).body.code).toBe('insufficient_card_funds');
  });

  it.each(['void', 'expire'])('a hold that the issuer lets %s', async (action) => {
    const { card } = await holder();
    const { authorisationId } = await card.authorise(naira(2_000));
    const release = { authorisationId, clearingId: randomUUID() };
    await expectBookedOnce(
      (road) => card[action](naira(500), { ...release, ...road }),
      card.money,
      [naira(3_500), naira(1_500)],
    );
  });

  it("a merchant's refund", async () => {
    const { card } = await holder();
    const clearingId = randomUUID();
    await expectBookedOnce((road) => card.refund(naira(70), { clearingId, ...road }), card.money, [
      naira(5_070),
      0,
    ]);
  });

  it('a closure', async () => {
    const { user, card } = await holder();
    await expectBookedOnce(
      (road) => card.closeByIssuer(undefined, road),
      user.balanceKobo,
      naira(5_000),
    );
  });

  it('a reversal, even a week after its payment', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { id: transactionId } = await airtimeWith('succeed', user);
    await world.advance(7 * DAY_MS);
    const reverse = (road) =>
      world.control('notice', { transactionId, outcome: 'failed', ...road });
    await expectBookedOnce(reverse, user.balanceKobo, naira(100));
  });

  it("a swap's airtime", async () => {
    const user = await world.createUser();
    await startSwap(user);
    const receiptId = randomUUID();
    await expectBookedOnce(
      (road) => airtimeFrom(user, naira(1_000), { receiptId, ...road }),
      user.balanceKobo,
      naira(800),
    );
  });

  it('a capture before the closure that followed it', async () => {
    const { user, card } = await holder();
    await card.capture(naira(1_000), { notify: false });
    await card.closeByIssuer(undefined, { notify: false });
    await reconcileToday();
    expect([await user.balanceKobo(), await card.money()]).toEqual([naira(4_000), [0, 0]]);
  });

  it('and a flag on an event that no statement listed ends once one does', async () => {
    const user = await world.createUser();
    const credit = {
      accountNumber: user.accountNumber,
      amountKobo: 900,
      partnerRef: 'listed-late',
    };
    await ok(postNotice(world, 'bank', { type: 'credit', ...credit }));
    await reconcileToday();
    const [transaction] = await user.history();
    expect(await flagOn('statement_difference', 'listed-late')).toMatchObject({
      userId: user.id,
      transactionId: transaction.id,
    });
    await world.control('credit', { ...credit, notify: false });
    await reconcileToday();
    expect(await flagOn('statement_difference', 'listed-late')).toBeUndefined();
    expect(await user.balanceKobo()).toBe(900);
  });
});

describe('after a delivery', () => {
  const otherCodes = Object.keys(FAILURE_REASONS).filter((code) => code !== 'reversed');

  it.each(otherCodes)(
    '%s moves nothing and is flagged, and a reversal still refunds once',
    async (code) => {
      const user = await world.createUser({ balanceKobo: naira(1_010) });
      const payment = await ok(user.pay(user.transfer(naira(1_000))));
      await world.idle();
      await tell('bank', payment, code);
      expect(await user.balanceKobo()).toBe(0);
      expect(await user.transaction(payment.id)).toMatchObject({ status: 'successful' });
      expect(await flagOn('failure_after_success', payment.id)).toMatchObject({
        userId: user.id,
        summary: expect.stringContaining(code),
      });

      await world.control('notice', { transactionId: payment.id, outcome: 'failed' });
      await tell('bank', payment, 'reversed');
      expect(await user.balanceKobo()).toBe(naira(1_010));
    },
  );

  it('the operator can take such a failure for a reversal', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const payment = await airtimeWith('succeed', user);
    await world.control('notice', {
      transactionId: payment.id,
      outcome: 'failed',
      code: 'declined',
    });
    await end(await flagOn('failure_after_success', payment.id), { action: 'refund' });
    expect(await user.balanceKobo()).toBe(naira(100));
  });

  it('a stale success that follows the reversal is flagged only until the statement', async () => {
    const payment = await airtimeWith(
      'succeed',
      await world.createUser({ balanceKobo: naira(100) }),
    );
    await world.control('notice', { transactionId: payment.id, outcome: 'failed' });
    await tell('biller', payment, 'delivered');
    expect(await flagOn('success_after_refund', payment.id)).toBeDefined();
    await reconcileToday();
    expect(await flagOn('success_after_refund', payment.id)).toBeUndefined();
  });
});

describe('a problem that comes back is flagged again', () => {
  const paid = async () =>
    airtimeWith('succeed', await world.createUser({ balanceKobo: naira(100) }));
  const notice = (partner, event) => () => ok(postNotice(world, partner, event));

  const PROBLEMS = {
    async float_exhausted() {
      const user = await world.createUser({ balanceKobo: naira(100) });
      return () => airtimeWith('code:float_exhausted', user);
    },
    async amount_mismatch() {
      const payment = await paid();
      return () => tell('biller', { ...payment, amountKobo: 1 }, 'delivered');
    },
    async failure_after_success() {
      const payment = await paid();
      return () => tell('biller', payment, 'provider_down');
    },
    unknown_order: () =>
      notice('bank', {
        type: 'order',
        report: { id: randomUUID(), code: 'delivered', amountKobo: 1 },
      }),
    unknown_card: () => notice('issuer', { type: 'card_closure', cardId: randomUUID() }),
    async card_shortfall() {
      const { card } = await holder();
      return () => card.capture(naira(6_000));
    },
  };

  it.each(Object.keys(PROBLEMS))('%s', async (kind) => {
    for (const flag of await openFlags(world, kind)) await end(flag, { action: 'dismiss' });
    const happen = await PROBLEMS[kind]();
    for (let time = 0; time < 2; time += 1) {
      await happen();
      const flags = await openFlags(world, kind);
      expect(flags).toHaveLength(1);
      await end(flags[0], { action: 'dismiss' });
    }
  });

  it('but not a dismissed difference that is only read again', async () => {
    const { id: transactionId } = await paid();
    await world.control('notice', { transactionId, outcome: 'failed', code: 'declined' });
    await end(await flagOn('failure_after_success', transactionId), { action: 'dismiss' });
    await reconcileToday();
    expect(await flagOn('failure_after_success', transactionId)).toBeUndefined();
  });

  it('nor a loss that has been written off', async () => {
    const payment = await airtimeWith('fail', await world.createUser({ balanceKobo: naira(100) }));
    await world.control('notice', { transactionId: payment.id, outcome: 'successful' });
    await end(await flagOn('success_after_refund', payment.id), { action: 'dismiss' });
    await tell('biller', payment, 'delivered');
    expect(await flagOn('success_after_refund', payment.id)).toBeUndefined();
  });
});

it('ends the flags of an overdue swap and closure once the partners answer', async () => {
  const { user, card } = await holder();
  const swap = await startSwap(user);
  await world.control('switches', { query: 'down', payment: 'down' });
  await ok(card.act('terminate'));
  await world.advance(DAY_MS + 2 * MINUTE_MS);
  const flags = () =>
    Promise.all([flagOn('swap_overdue', swap.id), flagOn('closure_overdue', card.id)]);
  expect(await flags()).toMatchObject([{ userId: user.id }, { userId: user.id }]);

  faults.losesNotices = true;
  await world.control('switches/reset', {});
  await world.advance(30 * MINUTE_MS).finally(() => (faults.losesNotices = false));
  expect(await flags()).toEqual([undefined, undefined]);
});
