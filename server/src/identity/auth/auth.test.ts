import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { jsonClient } from '../../../test/client';
import { ok, sharedWorld } from '../../../test/harness';
import { newPerson, SIGN_IN_PIN, TRANSACTION_PIN, verifyByPhone } from '../../../test/users';

const world = sharedWorld();
const auth = (step, body) => world.api.post(`/auth/${step}`, body);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const signIn = async ({ phone, password }, deviceToken = undefined) =>
  verifyByPhone(world, phone, await ok(auth('signin', { phone, password, deviceToken })));

describe('signing up', () => {
  it('gives an empty wallet with an account number, and stores only hashes', async () => {
    const user = await world.createUser();
    expect(await ok(user.api.get('/overview'))).toMatchObject({
      user: { phone: user.phone, firstName: 'Adaọma' },
      wallet: { balanceKobo: 0, virtualAccountNumber: expect.stringMatching(/^\d{10}$/) },
      recent: [],
    });
    const rows = await world.db
      .selectFrom('credentials')
      .select('hash')
      .where('userId', '=', user.id)
      .orderBy('kind')
      .execute();
    expect(rows.map(({ hash }) => hash.slice(8))).toEqual([
      expect.stringMatching(/^\$argon2id\$v=19\$m=19456,/),
      expect.stringMatching(`^\\$hmac\\$${user.id}/sign_in_pin\\$[\\w-]{43}$`),
      expect.stringMatching(`^\\$hmac\\$${user.id}/transaction_pin\\$[\\w-]{43}$`),
    ]);
  });

  it('goes on while the bank prepares the account', async () => {
    await world.control('switches', { account: 'fail' });
    const user = await world.createUser();
    expect(user.accountNumber).toBeNull();
    await world.control('switches', { account: 'ok' });
    await world.advance(5 * SECOND_MS);
    expect((await ok(user.api.get('/wallet'))).virtualAccountNumber).toMatch(/^\d{10}$/);
  });

  it('names the field at fault', async () => {
    expect(await auth('signup', { ...newPerson(), email: 'ada' })).toEqual({
      status: 400,
      body: {
        code: 'malformed',
        field: 'email',
        message: 'Enter an email address like ada@example.com.',
      },
    });
  });

  it('does not show who is registered, and an unverified one reserves nothing', async () => {
    const squatter = { ...newPerson(), password: 'the squatter' };
    const first = await ok(auth('signup', squatter));
    await world.advance(MINUTE_MS);
    const user = await world.createUser({ phone: squatter.phone });
    expect(
      (await auth('verify', { ...first, code: await world.lastCode(user.phone) })).status,
    ).toBe(422);

    expect(Object.keys(await ok(auth('signup', squatter)))).toEqual(['challengeId']);
    expect((await world.messages(user.phone))[0].text).toContain('already has');
    expect(await auth('signin', squatter)).toEqual(await auth('signin', newPerson()));
  });

  it('needs two different PINs before anything opens', async () => {
    const person = newPerson();
    const { refreshToken, next } = await verifyByPhone(
      world,
      person.phone,
      await ok(auth('signup', person)),
    );
    expect(next).toBe('set_pins');
    expect((await auth('refresh', { refreshToken })).status).toBe(403);
    expect(
      (await auth('pins', { refreshToken, signInPin: '1111', transactionPin: '1111' })).body.code,
    ).toBe('same_pins');
  });
});

describe('an SMS code', () => {
  async function challenge() {
    const person = newPerson();
    const { challengeId } = await ok(auth('signup', person));
    return { challengeId, code: await world.lastCode(person.phone), phone: person.phone };
  }

  it('works once', async () => {
    const sent = await challenge();
    const replies = await Promise.all([
      auth('verify', sent),
      auth('verify', sent),
      auth('verify', sent),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('allows five tries, even in parallel', async () => {
    const sent = await challenge();
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => auth('verify', { ...sent, code: otherThan(sent.code) })),
    );
    expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
    expect((await auth('verify', sent)).body.code).toBe('code_expired');
  });

  it('lasts five minutes, and can be resent after one', async () => {
    const sent = await challenge();
    await world.advance(59 * SECOND_MS);
    expect(await auth('resend', sent)).toMatchObject({
      status: 429,
      body: { retryAfterSeconds: 1 },
    });
    await world.advance(4 * MINUTE_MS + SECOND_MS);
    expect((await auth('verify', sent)).body.code).toBe('code_expired');
    expect((await verifyByPhone(world, sent.phone, await ok(auth('resend', sent)))).next).toBe(
      'set_pins',
    );
  });

  it('is capped for each number', async () => {
    await world.advance(HOUR_MS - (world.clock.now().getTime() % HOUR_MS));
    const sent = await challenge();
    const statuses = [];
    for (let resend = 0; resend < 10; resend += 1) {
      await world.advance(MINUTE_MS);
      statuses.push((await auth('resend', sent)).status);
    }
    expect(statuses).toEqual([...Array(9).fill(200), 429]);
  });

  it('can be asked for again at once when the gateway was down', async () => {
    const person = newPerson();
    await world.control('switches', { sms: 'fail' });
    expect((await auth('signup', person)).status).toBe(503);
    await world.control('switches', { sms: 'ok' });
    expect((await auth('signup', person)).status).toBe(200);
  });
});

describe('signing in', () => {
  it('takes a known device to the lock', async () => {
    const user = await world.createUser();
    const { next, refreshToken } = await signIn(user, user.deviceToken);
    expect(next).toBe('unlock');
    expect((await auth('unlock', { refreshToken, pin: SIGN_IN_PIN })).status).toBe(200);
  });

  it("has a new device confirm both PINs, whatever another user's device token says", async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    const { next, refreshToken } = await signIn(user, other.deviceToken);
    const confirm = (signInPin, transactionPin) =>
      auth('pins', { refreshToken, signInPin, transactionPin });

    expect(next).toBe('confirm_pins');
    expect((await auth('unlock', { refreshToken, pin: SIGN_IN_PIN })).status).toBe(403);
    expect((await confirm('1111', TRANSACTION_PIN)).body).toMatchObject({
      field: 'signInPin',
      attemptsLeft: 4,
    });
    expect((await confirm(SIGN_IN_PIN, '2222')).body).toMatchObject({
      field: 'transactionPin',
      attemptsLeft: 4,
    });
    expect((await auth('refresh', { refreshToken })).status).toBe(403);
    expect((await confirm(SIGN_IN_PIN, TRANSACTION_PIN)).status).toBe(200);
  });

  it('waits out ten wrong passwords', async () => {
    const user = await world.createUser();
    for (let tries = 0; tries < 10; tries += 1)
      await auth('signin', { phone: user.phone, password: 'not it at all' });
    const right = { phone: user.phone, password: user.password };
    expect((await auth('signin', right)).body.code).toBe('wrong_credentials');
    await world.advance(30 * MINUTE_MS);
    expect((await auth('signin', right)).status).toBe(200);
  });
});

describe('the lock', () => {
  it('closes both tokens until the PIN, and the old access token for good', async () => {
    const user = await world.createUser();
    const { refreshToken } = user;
    await ok(auth('lock', { refreshToken }));
    expect((await user.raw.get('/wallet')).status).toBe(403);
    expect((await auth('refresh', { refreshToken })).status).toBe(403);
    await ok(auth('unlock', { refreshToken, pin: SIGN_IN_PIN }));
    expect((await user.raw.get('/wallet')).body.code).toBe('token_expired');
  });

  it('sends the overview with the tokens, but only when asked and for the right PIN', async () => {
    const user = await world.createUser();
    const overview = await ok(user.api.get('/overview'));
    const unlock = (more) =>
      auth('unlock', { refreshToken: user.refreshToken, pin: SIGN_IN_PIN, ...more });

    expect(await ok(unlock({}))).not.toHaveProperty('overview');
    expect((await ok(unlock({ withOverview: true }))).overview).toEqual(overview);
    const refusal = await unlock({ withOverview: true, pin: '0000' });
    expect(refusal.status).toBe(422);
    expect(refusal.body).not.toHaveProperty('overview');
  });

  it('falls after 15 idle minutes, and not while the user is busy', async () => {
    const user = await world.createUser();
    await world.advance(9 * MINUTE_MS);
    await ok(user.raw.get('/wallet'));
    await world.advance(14 * MINUTE_MS);
    expect((await user.raw.get('/wallet')).body.code).toBe('token_expired');
    const { refreshToken } = await ok(auth('refresh', user));
    await world.advance(15 * MINUTE_MS);
    expect((await auth('refresh', { refreshToken })).status).toBe(403);
  });

  it('counts the idle minutes from a request that came soon after the one before', async () => {
    const user = await world.createUser();
    await world.advance(2 * MINUTE_MS);
    await ok(user.raw.get('/wallet'));
    await world.advance(14 * MINUTE_MS);
    expect((await user.raw.get('/wallet')).body.code).toBe('token_expired');
    await world.advance(MINUTE_MS);
    expect((await user.raw.get('/wallet')).body.code).toBe('device_locked');
  });

  it('goes by the last touch, however much the app polls and refreshes after it', async () => {
    let { accessToken, refreshToken } = await world.createUser();
    const idleFor = (minutes) =>
      jsonClient(
        () => world.server.url,
        () => ({ authorization: `Bearer ${accessToken}`, 'idle-seconds': String(minutes * 60) }),
      );
    await world.advance(6 * MINUTE_MS);
    await ok(idleFor(1).get('/wallet'));
    for (const minutes of [5, 9, 13]) {
      await world.advance(4 * MINUTE_MS);
      ({ accessToken, refreshToken } = await ok(
        idleFor(minutes).post('/auth/refresh', { refreshToken }),
      ));
      await ok(idleFor(minutes).get('/wallet'));
    }
    await world.advance(2 * MINUTE_MS);
    expect((await idleFor(15).get('/wallet')).body.code).toBe('device_locked');
    expect((await idleFor(0).post('/auth/refresh', { refreshToken })).status).toBe(403);
  });

  it('signs the device out on the fifth wrong PIN in a row', async () => {
    const user = await world.createUser();
    const unlock = (pin) => auth('unlock', { refreshToken: user.refreshToken, pin });
    await unlock('0000');
    await ok(unlock(SIGN_IN_PIN));
    const replies = await Promise.all(Array.from({ length: 40 }, () => unlock('0000')));
    expect(replies.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect((await unlock(SIGN_IN_PIN)).status).toBe(401);
    expect((await user.raw.get('/wallet')).body.code).toBe('signed_out');
  });

  it('gives no endless guesses to someone who signs in again', async () => {
    const user = await world.createUser();
    const unlockAfresh = async (pins) => {
      const { refreshToken } = await signIn(user, user.deviceToken);
      let reply;
      for (const pin of pins) reply = await auth('unlock', { refreshToken, pin });
      return reply.status;
    };
    for (let round = 0; round < 3; round += 1)
      expect(await unlockAfresh(Array(5).fill('0000'))).toBe(401);
    expect(await unlockAfresh([SIGN_IN_PIN])).toBe(423);
    await world.advance(DAY_MS);
    expect(await unlockAfresh([SIGN_IN_PIN])).toBe(200);
  });

  it('opens to the biometric secret, which pays for nothing and can be revoked', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { biometricSecret } = await ok(user.api.put('/devices/current/biometrics'));
    const unlock = (secret) =>
      auth('unlock/biometric', { refreshToken: user.refreshToken, biometricSecret: secret });
    await ok(auth('lock', user));
    expect((await unlock('true')).status).toBe(422);
    Object.assign(user, await ok(unlock(biometricSecret)));
    expect((await user.pay(user.airtime(naira(100), { pin: biometricSecret }))).status).toBe(400);
    await ok(user.raw.delete('/devices/current/biometrics'));
    expect((await unlock(biometricSecret)).body.code).toBe('biometrics_revoked');
  });
});

describe('tokens', () => {
  it('survive a refresh whose reply was lost, and retire once the next is used', async () => {
    const user = await world.createUser();
    const [lost, retried] = await Promise.all([
      ok(auth('refresh', user)),
      ok(auth('refresh', user)),
    ]);
    expect(retried.refreshToken).toBe(lost.refreshToken);
    await ok(auth('refresh', retried));
    expect((await auth('refresh', user)).status).toBe(401);
  });

  it('each open one thing, and all end at sign-out', async () => {
    const user = await world.createUser();
    const { accessToken } = user;
    for (const token of [user.refreshToken, user.feedToken, user.deviceToken, `${accessToken}x`]) {
      user.accessToken = token;
      expect((await user.raw.get('/wallet')).status).toBe(401);
    }
    user.accessToken = accessToken;
    await ok(auth('signout', user));
    expect((await user.raw.get('/wallet')).status).toBe(401);
  });
});

it('locks payments for 30 minutes on the fifth wrong transaction PIN in a row', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  const payWith = (pin) => user.pay(user.airtime(naira(100), { pin }));
  await payWith('0000');
  await ok(payWith(TRANSACTION_PIN));
  for (const attemptsLeft of [4, 3, 2, 1]) {
    expect(await payWith(SIGN_IN_PIN)).toMatchObject({ status: 422, body: { attemptsLeft } });
  }
  expect(await payWith('0000')).toMatchObject({ status: 423, body: { minutesLeft: 30 } });
  await world.advance(29 * MINUTE_MS);
  expect((await payWith(TRANSACTION_PIN)).body.message).toBe(
    'Too many wrong PINs. Payments are locked for 1 minute. Wait, or reset the PIN.',
  );
  await world.advance(MINUTE_MS);
  expect((await payWith('0000')).body.attemptsLeft).toBe(4);
  expect((await payWith(TRANSACTION_PIN)).status).toBe(200);
});
