// Taking back a false credit or a wrong refund, and the debt that it can leave.
import { DAY_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { openFlags } from '../../../test/notices';
import { TRANSACTION_PIN } from '../../../test/users';
import {
  airtimeWith,
  end,
  flagOn,
  note,
  reconcileToday,
  world,
} from '../../../test/worlds/operations';
import { openFlag } from './open';

const flag = async (idOrReference) => ({
  id: await openFlag(world.server.services, idOrReference, note),
});
const recover = async (id, more = {}) => end(await flag(id), { action: 'recover', ...more });
const walletOf = (user) => ok(user.api.get('/wallet'));
const newestAlert = async (user) => (await ok(user.api.get('/alerts'))).items[0];

/** Pays, is refunded, and then hears that it was delivered after all. */
async function wronglyRefunded(user, body) {
  await world.control('switches', { payment: 'fail' });
  const payment = await ok(user.pay(body));
  await world.idle();
  await world.control('switches/reset', {});
  await world.control('notice', { transactionId: payment.id, outcome: 'successful' });
  return { payment, flagged: await flagOn('success_after_refund', payment.id) };
}

describe('a false credit', () => {
  it('is taken back, and later credits pay off what the wallet lacked', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    const [credit] = await user.history();
    await airtimeWith('succeed', user);
    expect(await recover(credit.reference)).toBe(
      '₦500.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes.',
    );
    expect(await walletOf(user)).toMatchObject({ balanceKobo: 0, debtKobo: naira(100) });
    expect(await newestAlert(user)).toMatchObject({
      title: 'Money taken back',
      body: expect.stringMatching(/^₦500 from .* was taken back\..* You owe ₦100\.$/),
    });
    expect((await user.pay(user.airtime(naira(50)))).body).toMatchObject({
      code: 'insufficient_funds',
      shortByKobo: naira(150),
    });
    expect(
      (await user.api.post('/account/close', { pin: TRANSACTION_PIN })).body.message,
    ).toContain('You owe ₦100.00');

    await Promise.all([user.credit(naira(30)), user.credit(naira(30))]);
    expect(await walletOf(user)).toMatchObject({ balanceKobo: 0, debtKobo: naira(40) });
    await user.credit(naira(1_000));
    expect(await walletOf(user)).toMatchObject({ balanceKobo: naira(960), debtKobo: 0 });
    expect((await newestAlert(user)).body).toContain('₦40 of it paid what you owed. Balance ₦960.');

    const signed = (await user.history()).map(({ direction, amountKobo }) =>
      direction === 'in' ? amountKobo : -amountKobo,
    );
    expect(signed).toEqual([1_000, 30, 30, -500, -100, 500].map((amount) => amount * 100));
  });

  it('is taken back once, in part if need be, and no longer passes for a payment', async () => {
    const user = await world.createUser({ balanceKobo: naira(5_000) });
    const [credit] = await user.history();
    const flagged = await flag(credit.id);
    await expect(flag(credit.id)).rejects.toThrow('flagged that transaction already');
    await expect(end(flagged, { action: 'recover', amountKobo: naira(5_001) })).rejects.toThrow(
      'At most ₦5,000.00',
    );
    await Promise.allSettled(
      [1, 2, 3].map(() => end(flagged, { action: 'recover', amountKobo: naira(4_500) })),
    );
    await expect(recover(credit.id)).rejects.toThrow('taken back already');
    expect(await user.balanceKobo()).toBe(naira(500));
    expect(await ok(user.api.post('/alerts/check', { text: credit.reference }))).toMatchObject({
      verdict: 'not_received',
    });
  });

  it('is given back if the operator was wrong', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    await recover((await user.history())[0].id);
    await end(await flag((await user.history())[0].id), { action: 'refund' });
    expect(await user.balanceKobo()).toBe(naira(500));
  });

  it('goes back to suspense if it was assigned to the wrong wallet', async () => {
    const [wrong, right] = [await world.createUser(), await world.createUser()];
    const assignTo = async ({ phone }) =>
      end((await openFlags(world, 'suspense'))[0], { action: 'assign', phone });
    await wrong.credit(300, { accountNumber: '0000000001' });
    await assignTo(wrong);
    await recover((await wrong.history())[0].id);
    await assignTo(right);
    expect([await wrong.balanceKobo(), await right.balanceKobo()]).toEqual([0, 300]);
  });

  it("is not a payment, nor the user's own money from a card", async () => {
    const user = await world.createUser({ balanceKobo: naira(1_200) });
    const card = await createCard(world, user, naira(100));
    await expect(recover((await ok(card.withdraw(naira(50)))).id)).rejects.toThrow(
      'no credit from outside',
    );
    await expect(recover((await airtimeWith('succeed', user)).id)).rejects.toThrow(
      'Only a credit or a refund',
    );
    expect(await user.balanceKobo()).toBe(naira(50));
  });
});

describe('a wrong refund', () => {
  it('is taken back with its fee, and given again if the bank then reverses', async () => {
    const user = await world.createUser({ balanceKobo: naira(1_010) });
    const { payment, flagged } = await wronglyRefunded(user, user.transfer(naira(1_000)));
    expect(await end(flagged, { action: 'recover' })).toBe('₦1,010.00 is taken back.');
    await expect(recover(payment.id)).rejects.toThrow('taken back already');
    expect((await reconcileToday()).flatMap(({ differences }) => differences)).toEqual([]);
    expect(await user.balanceKobo()).toBe(0);

    await world.advance(DAY_MS);
    for (const time of [1, 2]) {
      await world.control('notice', { transactionId: payment.id, outcome: 'failed' });
      expect(await user.balanceKobo(), `after reversal ${time}`).toBe(naira(1_010));
    }
  });

  it('hands over the token that the user now pays for', async () => {
    const user = await world.createUser({ balanceKobo: naira(1_000) });
    const { lookupId } = await ok(
      user.api.get('/lookups/meter?provider=ikeja&meterType=prepaid&meterNumber=45012345678'),
    );
    const { flagged } = await wronglyRefunded(
      user,
      user.payment({ type: 'electricity', amountKobo: naira(1_000), lookupId }),
    );
    await world.control('switches', { query: 'down' });
    await expect(end(flagged, { action: 'recover' })).rejects.toThrow('--delivery');
    await world.control('switches/reset', {});
    await end(flagged, { action: 'recover' });

    const [recovery] = await user.history();
    expect(recovery.detail.token).toBeUndefined();
    expect((await user.transaction(recovery.id)).detail.token).toMatch(/^\d{20}$/);
  });

  it("puts a card's funding on the card", async () => {
    const user = await world.createUser({ balanceKobo: naira(1_500) });
    const card = await createCard(world, user, naira(100));
    const { flagged } = await wronglyRefunded(
      user,
      user.payment({ type: 'card_fund', cardId: card.id, amountKobo: naira(400) }),
    );
    await end(flagged, { action: 'recover' });
    expect([await user.balanceKobo(), await card.money()]).toEqual([0, [naira(500), 0]]);
  });

  it('that was written off is recovered for us, not paid to the partner again', async () => {
    const heldBy = async (account) =>
      (
        await world.db
          .selectFrom('entries')
          .select(({ fn }) => fn.sum('amountKobo').as('kobo'))
          .where('account', '=', account)
          .executeTakeFirst()
      ).kobo ?? 0;
    const [biller, fees] = [await heldBy('biller'), await heldBy('fees')];
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { flagged } = await wronglyRefunded(user, user.airtime(naira(100)));
    await end(flagged, { action: 'dismiss' });
    const [refund] = await user.history();
    await recover(refund.id);
    expect([await heldBy('biller'), await heldBy('fees')]).toEqual([biller + naira(100), fees]);
  });
});
