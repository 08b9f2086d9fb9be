import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/harness';
import { PASSWORD, SIGN_IN_PIN, TRANSACTION_PIN } from '../../../test/users';
import {
  alertTitles,
  changePin,
  FRESH,
  payWith,
  refusal,
  SIGNED_OUT,
  signIn,
  unlock,
  world,
} from '../../../test/worlds/account';
import { restoreAccess } from '../../operator/users';
import { requireTransactionPin } from '../auth/transaction-pin';

/** Reads the session as a request does on arrival, and gives the PIN check that its body will meet. */
async function beginRequest(user) {
  const session = await world.db
    .selectFrom('credentials')
    .select(['userId', 'hash as pinHash'])
    .where('userId', '=', user.id)
    .where('kind', '=', 'transaction_pin')
    .executeTakeFirstOrThrow();
  return (pin) => requireTransactionPin(world.server.services, session, pin);
}

describe('changing a secret', () => {
  it('ends a sign-in that was begun with the old password', async () => {
    const user = await world.createUser();
    const challenge = await ok(signIn(user, PASSWORD));
    const code = await world.lastCode(user.phone);
    await ok(
      user.api.put('/account/password', { currentPassword: PASSWORD, newPassword: FRESH.password }),
    );
    expect(await world.api.post('/auth/verify', { ...challenge, code })).toMatchObject(
      refusal(422, 'code_expired'),
    );
  });

  it('replaces the sign-in PIN, signs other devices out and alerts', async () => {
    const user = await world.createUser();
    const other = await user.addOlderDevice();
    await ok(changePin(user, 'signInPin', SIGN_IN_PIN, FRESH.signInPin));
    expect(await unlock(user, SIGN_IN_PIN)).toMatchObject(refusal(422, 'wrong_pin'));
    await ok(unlock(user, FRESH.signInPin));
    expect(await other.raw.get('/wallet')).toMatchObject(SIGNED_OUT);
    expect(await alertTitles(user)).toContain('Your sign-in PIN was changed');
  });

  it('replaces the transaction PIN', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    await ok(changePin(user, 'transactionPin', TRANSACTION_PIN, FRESH.transactionPin));
    expect(await payWith(user, TRANSACTION_PIN)).toMatchObject(refusal(422, 'wrong_pin'));
    await ok(payWith(user, FRESH.transactionPin));
  });

  it('holds a request that began before the change to the new transaction PIN', async () => {
    const user = await world.createUser();
    const check = await beginRequest(user);
    await ok(changePin(user, 'transactionPin', TRANSACTION_PIN, FRESH.transactionPin));
    await expect(check(TRANSACTION_PIN)).rejects.toThrow('4 attempts left');
    await expect(check(FRESH.transactionPin)).resolves.toBeUndefined();
  });

  it('refuses a request that began before the operator erased the transaction PIN', async () => {
    const user = await world.createUser();
    const check = await beginRequest(user);
    const note = { actor: 'operator:ada', reason: 'The phone was stolen.' };
    await restoreAccess(world.server.services, user.phone, { resetSecrets: true }, note);
    await expect(check(TRANSACTION_PIN)).rejects.toThrow('Wrong transaction PIN');
  });

  it('replaces the password only for someone who knows it', async () => {
    const user = await world.createUser();
    const change = (currentPassword) =>
      user.api.put('/account/password', { currentPassword, newPassword: FRESH.password });
    expect(await change('a guess')).toMatchObject(
      refusal(422, 'wrong_password', { field: 'currentPassword', attemptsLeft: 9 }),
    );
    await ok(change(PASSWORD));
    expect((await signIn(user, PASSWORD)).status).toBe(422);
    await ok(signIn(user, FRESH.password));
  });

  it('keeps the two PINs different, and limits what that refusal gives away', async () => {
    const user = await world.createUser();
    const codes = [];
    for (let count = 0; count < 6; count += 1) {
      codes.push((await changePin(user, 'signInPin', SIGN_IN_PIN, TRANSACTION_PIN)).body.code);
    }
    expect(codes).toEqual([...Array(5).fill('same_pins'), 'too_fast']);
  });

  it('counts a wrong transaction PIN on the counter that payments use', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    await changePin(user, 'transactionPin', '0000', '8052');
    expect((await payWith(user, '0000')).body.attemptsLeft).toBe(3);
  });

  it('evaluates five of twenty parallel wrong sign-in PINs, then signs the device out', async () => {
    const user = await world.createUser();
    await Promise.all(
      Array.from({ length: 20 }, () => changePin(user, 'signInPin', '0000', '8052')),
    );
    const { failures } = await world.db
      .selectFrom('credentials')
      .select('failures')
      .where('userId', '=', user.id)
      .where('kind', '=', 'sign_in_pin')
      .executeTakeFirst();
    expect(failures).toBe(5);
    expect(await user.raw.get('/wallet')).toMatchObject(SIGNED_OUT);
  });
});

describe('closing the account', () => {
  const close = (user, pin = TRANSACTION_PIN) => user.raw.post('/account/close', { pin });
  const blockers = async (user) => (await ok(user.api.get('/account/closing'))).blockers;

  it('needs the PIN, signs every device out and frees the number', async () => {
    const user = await world.createUser();
    const other = await user.addOlderDevice();
    expect(await close(user, '0000')).toMatchObject(refusal(422, 'wrong_pin'));
    await ok(close(user));
    expect(await other.raw.get('/wallet')).toMatchObject(SIGNED_OUT);
    expect((await signIn(user, PASSWORD)).status).toBe(422);
    const reborn = await world.createUser({ phone: user.phone });
    expect(reborn.accountNumber).not.toBe(user.accountNumber);
  });

  it('is refused while there is money, or a payment that may yet be refunded', async () => {
    const user = await world.createUser({ balanceKobo: naira(50) });
    expect(await blockers(user)).toEqual([
      'Send out or spend the ₦50.00 in your wallet. Closing can send it to your bank, free.',
    ]);
    expect(await close(user)).toMatchObject(refusal(422, 'cannot_close'));

    await world.control('switches', { payment: 'hang' });
    const { id } = await ok(payWith(user, TRANSACTION_PIN));
    expect(await blockers(user)).toEqual([expect.stringContaining('pending')]);
    expect(await close(user)).toMatchObject(refusal(422, 'cannot_close'));

    await world.idle();
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    await ok(close(user));
  });

  it("honours another feature's reason", async () => {
    const user = await world.createUser();
    const { closingBlockers } = world.server.services;
    closingBlockers.push(async () => 'Return the library book.');
    const reply = await close(user).finally(() => closingBlockers.pop());
    expect(reply).toMatchObject(
      refusal(422, 'cannot_close', { message: 'Return the library book.' }),
    );
  });

  it('loses no credit that races it: it stays open with the money, or the money is flagged', async () => {
    for (let round = 0; round < 6; round += 1) {
      const user = await world.createUser();
      const closing = new Promise((resolve) => setTimeout(resolve, round * 4)).then(() =>
        close(user),
      );
      const [{ status }] = await Promise.all([closing, user.credit(naira(700))]);
      await world.idle();
      const wallet = await world.db
        .selectFrom('wallets')
        .select(['closed', 'balanceKobo'])
        .where('userId', '=', user.id)
        .executeTakeFirst();
      const flags = await world.db
        .selectFrom('flags')
        .select('amountKobo')
        .where('userId', '=', user.id)
        .execute();
      expect({ ...wallet, flags }).toEqual(
        status === 200
          ? { closed: true, balanceKobo: 0, flags: [{ amountKobo: naira(700) }] }
          : { closed: false, balanceKobo: naira(700), flags: [] },
      );
    }
  });
});
