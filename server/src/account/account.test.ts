import { naira } from '@money-transfer/core/money';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/time';
import { describe, expect, it } from 'vitest';
import { ok, sharedWorld } from '../../test/harness';
import { PASSWORD, SIGN_IN_PIN, TRANSACTION_PIN, verifyByPhone } from '../../test/users';
import { restoreAccess } from '../operations/users';

const world = sharedWorld();

const KNOWN = { password: PASSWORD, signInPin: SIGN_IN_PIN, transactionPin: TRANSACTION_PIN };
const FRESH = { password: 'suya on a saturday', signInPin: '4455', transactionPin: '6677' };

const alertTitles = async ({ id }) =>
  (
    await world.db
      .selectFrom('alerts')
      .select('title')
      .where('userId', '=', id)
      .orderBy('position')
      .execute()
  ).map(({ title }) => title);
const unlock = ({ refreshToken }, pin) => world.api.post('/auth/unlock', { refreshToken, pin });
const signIn = ({ phone }, password) => world.api.post('/auth/signin', { phone, password });
const payWith = (user, pin) => user.pay(user.airtime(naira(50), { pin }));
const changePin = (user, name, currentPin, newPin) =>
  user.api.put(`/account/pins/${name}`, { currentPin, newPin });
const refusal = (status, code, more = {}) => ({ status, body: { code, ...more } });
const SIGNED_OUT = refusal(401, 'signed_out');

/** Gives a function that tries a reset, with every secret right unless it is told otherwise. */
async function recover({ phone }) {
  const { challengeId } = await ok(world.api.post('/auth/recovery', { phone }));
  const code = await world.lastCode(phone);
  const pass = await ok(world.api.post('/auth/recovery/verify', { challengeId, code }));
  return (forgotten, fields) =>
    world.api.post('/auth/recovery/reset', { ...pass, ...KNOWN, forgotten, ...fields });
}

const restore = ({ phone }, restoration) =>
  restoreAccess(world.server.services, phone, restoration, {
    actor: 'operator:test',
    reason: 'Lost SIM.',
  });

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
    const other = await user.addDevice();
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
    await changePin(user, 'transactionPin', '0000', '1111');
    expect((await payWith(user, '0000')).body.attemptsLeft).toBe(3);
  });

  it('evaluates five of twenty parallel wrong sign-in PINs, then signs the device out', async () => {
    const user = await world.createUser();
    await Promise.all(
      Array.from({ length: 20 }, () => changePin(user, 'signInPin', '0000', '1111')),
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

describe('a forgotten secret', () => {
  it.each([
    ['password', (user, secret) => signIn(user, secret)],
    ['signInPin', unlock],
    ['transactionPin', payWith],
  ])('the code and the other two reset the %s', async (name, use) => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const other = await user.addDevice();
    const reset = await recover(user);
    const request = { [name]: FRESH[name], refreshToken: user.refreshToken };
    expect(await ok(reset(name, request))).toEqual({ effectiveAt: null });

    expect((await use(user, KNOWN[name])).status).toBe(422);
    await ok(use(user, FRESH[name]));
    expect(await other.raw.get('/wallet')).toMatchObject(SIGNED_OUT);
    expect(await alertTitles(user)).toContainEqual(expect.stringMatching(/was reset$/));
    expect(await reset(name, request)).toMatchObject(refusal(422, 'recovery_expired'));
  });

  it.each([
    ['password', 'signInPin'],
    ['password', 'transactionPin'],
    ['signInPin', 'password'],
    ['signInPin', 'transactionPin'],
    ['transactionPin', 'password'],
    ['transactionPin', 'signInPin'],
    ['bothPins', 'password'],
  ])('resetting %s is refused with a wrong %s', async (forgotten, wrong) => {
    const user = await world.createUser();
    const reset = await recover(user);
    expect(await reset(forgotten, { [wrong]: FRESH[wrong] })).toMatchObject({
      status: 422,
      body: { field: wrong },
    });
    expect(await alertTitles(user)).toEqual([]);
    await ok(reset(forgotten));
  });

  it('counts every guess toward the lockouts', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const reset = await recover(user);
    for (let count = 0; count < 5; count += 1) await reset('signInPin', { transactionPin: '0000' });
    expect(await reset('signInPin')).toMatchObject(refusal(423, 'payments_locked'));
    expect((await payWith(user, TRANSACTION_PIN)).status).toBe(423);

    for (let count = 0; count < 15; count += 1) await reset('password', { signInPin: '0000' });
    expect(await reset('password')).toMatchObject(refusal(423, 'sign_in_locked'));
    expect((await unlock(user, SIGN_IN_PIN)).status).toBe(423);
  });

  it('answers an unknown number in the same way, and sends it no code', async () => {
    const phone = '+2349090001111';
    expect(await ok(world.api.post('/auth/recovery', { phone }))).toEqual({
      challengeId: expect.any(String),
    });
    expect(await world.lastCode(phone)).toBeUndefined();
  });

  it('takes no sign-in code, and no pass that is forged or old', async () => {
    const user = await world.createUser();
    const { challengeId } = await ok(signIn(user, PASSWORD));
    const answer = { challengeId, code: await world.lastCode(user.phone) };
    expect((await world.api.post('/auth/recovery/verify', answer)).status).toBe(422);

    const reset = await recover(user);
    const expired = refusal(422, 'recovery_expired');
    expect(await reset('password', { recoveryToken: 'forged' })).toMatchObject(expired);
    await world.advance(10 * MINUTE_MS);
    expect(await reset('password')).toMatchObject(expired);
  });
});

describe('resetting both PINs', () => {
  const NEW_PINS = { signInPin: FRESH.signInPin, transactionPin: FRESH.transactionPin };
  const pending = ({ refreshToken }) =>
    ok(world.api.post('/auth/recovery/pending', { refreshToken }));

  it('waits 24 hours, then signs the other devices out', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const other = await user.addDevice();
    const reset = await recover(user);
    const { effectiveAt } = await ok(
      reset('bothPins', { ...NEW_PINS, refreshToken: user.refreshToken }),
    );
    expect(Date.parse(effectiveAt) - world.clock.now().getTime()).toBe(DAY_MS);
    expect(await pending(other)).toEqual({ effectiveAt });

    await world.advance(DAY_MS - MINUTE_MS);
    expect((await unlock(user, FRESH.signInPin)).status).toBe(422);
    await world.advance(MINUTE_MS);
    Object.assign(user, await ok(unlock(user, FRESH.signInPin)));
    await ok(payWith(user, FRESH.transactionPin));
    expect(await unlock(other, FRESH.signInPin)).toMatchObject(SIGNED_OUT);
    expect(await alertTitles(user)).toEqual(
      expect.arrayContaining(['PIN reset requested', 'Your PINs were reset']),
    );
  });

  it.each([
    [
      'a locked device cancels',
      async ({ refreshToken }) => {
        await ok(world.api.post('/auth/lock', { refreshToken }));
        await ok(world.api.post('/auth/recovery/cancel', { refreshToken }));
      },
    ],
    [
      'the password is changed',
      ({ api }) =>
        ok(
          api.put('/account/password', { currentPassword: PASSWORD, newPassword: FRESH.password }),
        ),
    ],
  ])('never happens if %s', async (_cause, stop) => {
    const user = await world.createUser();
    await ok((await recover(user))('bothPins', NEW_PINS));
    await stop(user);
    expect(await pending(user)).toEqual({ effectiveAt: null });
    await world.advance(2 * DAY_MS);
    await ok(unlock(user, SIGN_IN_PIN));
  });

  it('is taken from whoever has the lost SIM when support restores the account', async () => {
    const user = await world.createUser();
    const reset = await recover(user);
    await ok(reset('bothPins', NEW_PINS));
    const phone = '+2348099990001';
    await restore(user, { newPhone: phone });
    expect(await reset('bothPins', NEW_PINS)).toMatchObject(refusal(422, 'recovery_expired'));

    await world.advance(2 * DAY_MS);
    const { refreshToken } = await verifyByPhone(
      world,
      phone,
      await ok(signIn({ phone }, PASSWORD)),
    );
    const confirm = (pins) => world.api.post('/auth/pins', { refreshToken, ...pins });
    expect(await confirm(NEW_PINS)).toMatchObject(refusal(422, 'wrong_pin'));
    await ok(confirm(KNOWN));
  });

  it('cannot be seen or cancelled by another user', async () => {
    const [user, stranger] = [await world.createUser(), await world.createUser()];
    const { effectiveAt } = await ok((await recover(user))('bothPins', NEW_PINS));
    expect(await pending(stranger)).toEqual({ effectiveAt: null });
    await ok(world.api.post('/auth/recovery/cancel', { refreshToken: stranger.refreshToken }));
    expect(await pending(user)).toEqual({ effectiveAt });
  });
});

describe('closing the account', () => {
  const close = (user, pin = TRANSACTION_PIN) => user.raw.post('/account/close', { pin });
  const blockers = async (user) => (await ok(user.api.get('/account/closing'))).blockers;

  it('needs the PIN, signs every device out and frees the number', async () => {
    const user = await world.createUser();
    const other = await user.addDevice();
    expect(await close(user, '0000')).toMatchObject(refusal(422, 'wrong_pin'));
    await ok(close(user));
    expect(await other.raw.get('/wallet')).toMatchObject(SIGNED_OUT);
    expect((await signIn(user, PASSWORD)).status).toBe(422);
    const reborn = await world.createUser({ phone: user.phone });
    expect(reborn.accountNumber).not.toBe(user.accountNumber);
  });

  it('is refused while there is money, or a payment that may yet be refunded', async () => {
    const user = await world.createUser({ balanceKobo: naira(50) });
    expect(await blockers(user)).toEqual(['Send out or spend the ₦50.00 in your wallet.']);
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
    const { features } = world.server.services;
    features.push({ closingBlocker: async () => 'Return the library book.' });
    const reply = await close(user).finally(() => features.pop());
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
