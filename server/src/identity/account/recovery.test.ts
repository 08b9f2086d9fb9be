import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/harness';
import { PASSWORD, SIGN_IN_PIN, TRANSACTION_PIN, verifyByPhone } from '../../../test/users';
import {
  alertTitles,
  FRESH,
  KNOWN,
  payWith,
  recover,
  refusal,
  restore,
  SIGNED_OUT,
  signIn,
  unlock,
  world,
} from '../../../test/worlds/account';

describe('a forgotten secret', () => {
  it.each([
    ['password', (user, secret) => signIn(user, secret)],
    ['signInPin', unlock],
    ['transactionPin', payWith],
  ])('the code and the other two reset the %s', async (name, use) => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const other = await user.addOlderDevice();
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
    const other = await user.addOlderDevice();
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
