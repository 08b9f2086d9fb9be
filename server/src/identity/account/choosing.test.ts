import { MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';
import {
  newPerson,
  PASSWORD,
  SIGN_IN_PIN,
  TRANSACTION_PIN,
  verifyByPhone,
} from '../../../test/users';
import { restoreAccess, setUserStatus } from '../../operator/users';
import { storeCredential } from '../auth/credentials';
import { hashSecret } from '../auth/hashing';

const world = sharedWorld();
const NOTE = { actor: 'ops', reason: 'A test' };
const refusal = (code, field = undefined) => ({
  status: 422,
  body: { code, ...(field && { field }) },
});

async function leaveBeforePins() {
  const person = newPerson();
  const challenge = await ok(world.api.post('/auth/signup', person));
  return { ...person, ...(await verifyByPhone(world, person.phone, challenge)) };
}

async function proveSim({ phone }) {
  const { challengeId } = await ok(world.api.post('/auth/recovery', { phone }));
  await world.idle();
  return world.api.post('/auth/recovery/verify', {
    challengeId,
    code: await world.lastCode(phone),
  });
}

describe('a weak secret', () => {
  it.each(['password', 'PassWord123', 'iloveyou ', '00000000', '87654321', '0803 123 4567'])(
    'such as "%s" is refused at sign-up, before any SMS',
    async (password) => {
      const person = { ...newPerson(), password };
      expect(await world.api.post('/auth/signup', person)).toMatchObject(
        refusal('weak_password', 'password'),
      );
      expect(await world.messages(person.phone)).toEqual([]);
    },
  );

  it('is refused as either first PIN, and a sound pair then goes through', async () => {
    const { refreshToken } = await leaveBeforePins();
    const choose = (signInPin, transactionPin) =>
      world.api.post('/auth/pins', { refreshToken, signInPin, transactionPin });
    for (const weak of ['0000', '7777', '0123', '1234', '7890', '4321', '0987']) {
      expect(await choose(weak, '1379')).toMatchObject(refusal('weak_pin', 'signInPin'));
      expect(await choose('2580', weak)).toMatchObject(refusal('weak_pin', 'transactionPin'));
    }
    await ok(choose('2580', '1379'));
  });

  it('is refused in a change or a reset', async () => {
    const user = await world.createUser();
    const change = { currentPassword: PASSWORD, newPassword: 'qwertyuiop' };
    expect(await user.api.put('/account/password', change)).toMatchObject(
      refusal('weak_password', 'newPassword'),
    );
    expect(
      await user.api.put('/account/pins/signInPin', { currentPin: SIGN_IN_PIN, newPin: '2222' }),
    ).toMatchObject(refusal('weak_pin', 'newPin'));

    const { recoveryToken } = await ok(proveSim(user));
    const right = { password: PASSWORD, signInPin: SIGN_IN_PIN, transactionPin: TRANSACTION_PIN };
    for (const [forgotten, field, secret, code] of [
      ['password', 'password', '12345678', 'weak_password'],
      ['signInPin', 'signInPin', '3456', 'weak_pin'],
      ['transactionPin', 'transactionPin', '9999', 'weak_pin'],
      ['bothPins', 'signInPin', '3456', 'weak_pin'],
      ['bothPins', 'transactionPin', '9999', 'weak_pin'],
    ]) {
      const request = { recoveryToken, forgotten, ...right, [field]: secret };
      expect(await world.api.post('/auth/recovery/reset', request)).toMatchObject(
        refusal(code, field),
      );
    }
  });

  it('that was set earlier still signs in, and proves a reset', async () => {
    const { id: userId, phone } = await world.createUser();
    const old = { password: 'password', signInPin: '1234', transactionPin: '0000' };
    for (const [kind, secret] of [
      ['password', old.password],
      ['sign_in_pin', old.signInPin],
      ['transaction_pin', old.transactionPin],
    ]) {
      const hash = await hashSecret(world.server.services.keys, userId, kind, secret);
      await storeCredential(world.db, { userId, kind, hash });
    }
    const challenge = await ok(world.api.post('/auth/signin', { phone, ...old }));
    const { refreshToken } = await verifyByPhone(world, phone, challenge);
    await ok(world.api.post('/auth/pins', { refreshToken, ...old }));

    const { recoveryToken } = await ok(proveSim({ phone }));
    const reset = { ...old, recoveryToken, forgotten: 'signInPin', signInPin: '8052' };
    expect(await ok(world.api.post('/auth/recovery/reset', reset))).toEqual({ effectiveAt: null });
  });
});

describe('a sign-up that stopped before its PINs', () => {
  const walletOf = ({ phone }) =>
    world.db
      .selectFrom('wallets')
      .innerJoin('users', 'users.id', 'wallets.userId')
      .selectAll('wallets')
      .where('phone', '=', phone)
      .orderBy('closed')
      .executeTakeFirst();
  const creditTo = async (person) =>
    world.control('credit', {
      accountNumber: (await walletOf(person)).virtualAccountNumber,
      amountKobo: 5_000,
    });
  async function signUpAgain({ phone }) {
    await world.advance(MINUTE_MS);
    return ok(world.api.post('/auth/signup', { ...newPerson(), phone }));
  }
  async function expectNumberKept(person) {
    await signUpAgain(person);
    expect((await world.messages(person.phone))[0].text).toContain('already has');
    expect(await proveSim(person)).toMatchObject(refusal('no_pins'));
  }

  it('is told to start again, and can, which ends the first try', async () => {
    const first = await leaveBeforePins();
    expect(await proveSim(first)).toMatchObject(refusal('sign_up_unfinished'));

    await world.advance(MINUTE_MS);
    const password = 'a different phrase now';
    const user = await world.createUser({ phone: first.phone, firstName: 'Ngozi', password });
    expect((await ok(user.api.get('/wallet'))).accountName).toMatch(/ngozi/i);
    const pins = { refreshToken: first.refreshToken, signInPin: '8052', transactionPin: '4817' };
    expect((await world.api.post('/auth/pins', pins)).status).toBe(401);
    expect((await world.api.post('/auth/signin', first)).status).toBe(422);
  });

  it('keeps its number once money has reached it', async () => {
    const person = await leaveBeforePins();
    await creditTo(person);
    await expectNumberKept(person);
  });

  it('keeps its number while the operator has it locked', async () => {
    const person = await leaveBeforePins();
    await setUserStatus(world.server.services, person.phone, 'locked', NOTE);
    await expectNumberKept(person);
  });

  it('is not mistaken for an account whose PINs the operator reset', async () => {
    const user = await world.createUser();
    await restoreAccess(world.server.services, user.phone, { resetSecrets: true }, NOTE);
    await expectNumberKept(user);
  });

  it.each([
    ['money', creditTo],
    [
      'PINs',
      ({ refreshToken }) =>
        ok(
          world.api.post('/auth/pins', { refreshToken, signInPin: '8052', transactionPin: '4817' }),
        ),
    ],
  ])('stays if it gets %s while the second code is on its way', async (_name, arrive) => {
    const person = await leaveBeforePins();
    const { challengeId } = await signUpAgain(person);
    const code = await world.lastCode(person.phone);
    await arrive(person);

    expect(await world.api.post('/auth/verify', { challengeId, code })).toMatchObject(
      refusal('already_registered'),
    );
    expect((await walletOf(person)).closed).toBe(false);
  });
});
