import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';
import { newPerson, verifyByPhone } from '../../../test/users';
import { recordAlerts } from '../../outbox/record';

const world = sharedWorld();
const auth = (step, body) => world.api.post(`/auth/${step}`, body);
const gateway = (sms) => world.control('switches', { sms });

beforeEach(() => world.advance(HOUR_MS - (world.clock.now().getTime() % HOUR_MS)));

/** Lets the gateway take each such SMS, but keeps its answer back until the result is called. */
function holdAnswers(about) {
  const { partners } = world.server.services;
  const { call } = partners;
  let answer;
  const released = new Promise((resolve) => (answer = resolve));
  partners.call = async (request) => {
    const reply = await call(request);
    if (about.test(request.body?.text)) await released;
    return reply;
  };
  const release = () => {
    partners.call = call;
    answer();
  };
  onTestFinished(release);
  return release;
}

describe('while the gateway is down', () => {
  test.each([
    ['signup', async () => newPerson()],
    ['signin', () => world.createUser()],
  ])('any number of tries at %s cost nothing', async (step, makePerson) => {
    const { phone, password, firstName, lastName, email } = await makePerson();
    const ask = () => auth(step, { phone, password, firstName, lastName, email });
    await gateway('fail');
    // One more than either the codes of an hour or the attempts of 15 minutes.
    for (let tries = 0; tries < 31; tries += 1) expect((await ask()).status).toBe(503);
    await gateway('ok');
    expect(await verifyByPhone(world, phone, await ok(ask()))).toHaveProperty('refreshToken');
  });

  test('a failed resend leaves the earlier code working, and buys no more guesses', async () => {
    const person = newPerson();
    const challenge = await ok(auth('signup', person));
    const code = await world.lastCode(person.phone);
    const wrong = { ...challenge, code: code === '000000' ? '000001' : '000000' };
    await world.advance(MINUTE_MS);
    await gateway('fail');
    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect((await auth('resend', challenge)).status).toBe(503);
      expect((await auth('verify', wrong)).body.attemptsLeft).toBe(attemptsLeft);
    }
    await ok(auth('verify', { ...challenge, code }));
  });

  test('a recovery code waits for it, however often it was asked for', async () => {
    const { phone } = await world.createUser();
    await gateway('fail');
    let challenge;
    for (let tries = 0; tries < 11; tries += 1) {
      await world.advance(MINUTE_MS);
      challenge = await ok(auth('recovery', { phone }));
    }
    await world.idle();
    await gateway('ok');
    await world.advance(2 * SECOND_MS);
    const codes = (await world.messages(phone)).filter(({ text }) => text.includes('reset code'));
    expect(codes).toHaveLength(1);
    await ok(auth('recovery/verify', { ...challenge, code: await world.lastCode(phone) }));
  });
});

describe('recovery for a number with no wallet', () => {
  /** All that someone without the phone can see, over `minutes` of asking and guessing. */
  async function repliesFor(phones, minutes) {
    const seen = phones.map(() => []);
    for (let minute = 0; minute < minutes; minute += 1) {
      await Promise.all(
        phones.map(async (phone, index) => {
          const { status, body } = await auth('recovery', { phone });
          await world.idle();
          const code = (await world.lastCode(phone)) === '000000' ? '000001' : '000000';
          seen[index].push(
            [status, Object.keys(body)],
            await auth('resend', body),
            await auth('recovery/verify', { ...body, code }),
          );
        }),
      );
      await world.advance(MINUTE_MS);
    }
    return seen;
  }

  test('sends nothing, and answers as for a wallet, also past the hour’s ten codes', async () => {
    const [user, stranger] = [await world.createUser(), newPerson()];
    const [usersReplies, strangersReplies] = await repliesFor([user.phone, stranger.phone], 11);
    expect(strangersReplies).toEqual(usersReplies);
    expect(await world.messages(stranger.phone)).toEqual([]);

    const codes = (await world.messages(user.phone)).filter(({ text }) => text.includes('reset'));
    expect(codes).toHaveLength(10);
    expect(codes.map(({ text }) => text.includes('the last'))).toEqual([
      true,
      ...Array(9).fill(false),
    ]);
    expect(codes[0].text.length).toBeLessThanOrEqual(160);
  });

  test('answers as for a wallet while the gateway is down', async () => {
    const phones = [(await world.createUser()).phone, newPerson().phone];
    await gateway('fail');
    const [usersReplies, strangersReplies] = await repliesFor(phones, 2);
    expect(usersReplies[0]).toEqual([200, ['challengeId']]);
    expect(strangersReplies).toEqual(usersReplies);
  });

  test('sends nothing when resent either', async () => {
    const { phone } = newPerson();
    const challenge = await ok(auth('recovery', { phone }));
    await world.advance(MINUTE_MS);
    expect(await ok(auth('resend', challenge))).toEqual(challenge);
    await world.idle();
    expect(await world.messages(phone)).toEqual([]);
  });
});

test('recovery answers without waiting for the gateway, whose word makes the code work', async () => {
  const { phone } = await world.createUser();
  const release = holdAnswers(/reset code/);
  const challenge = await ok(auth('recovery', { phone }));
  await expect.poll(async () => (await world.messages(phone))[0].text).toContain('reset code');
  const answer = { ...challenge, code: await world.lastCode(phone) };
  expect((await auth('recovery/verify', answer)).body.code).toBe('wrong_code');
  release();
  await world.idle();
  await ok(auth('recovery/verify', answer));
});

test('every kind of code goes ahead of a backlog of alerts', async () => {
  const [user, busy, newcomer] = [await world.createUser(), await world.createUser(), newPerson()];
  const release = holdAnswers(/^Backlog/);
  const alert = { userId: busy.id, category: 'security', title: 'Backlog', body: 'Waiting.' };
  await recordAlerts(world.db, world.clock.now(), Array(600).fill(alert));
  const alertsSent = async () =>
    (await world.messages(busy.phone)).filter(({ text }) => text.startsWith('Backlog')).length;
  await expect.poll(alertsSent).toBeGreaterThan(0);

  const { phone, password } = user;
  await verifyByPhone(world, phone, await ok(auth('signin', { phone, password })));
  await verifyByPhone(world, newcomer.phone, await ok(auth('signup', newcomer)));
  await ok(auth('recovery', { phone }));
  await expect.poll(async () => (await world.messages(phone))[0].text).toContain('reset code');

  const unsent = await world.db
    .selectFrom('alertDeliveries')
    .select('alertId')
    .where('attempts', '=', 0)
    .execute();
  expect(unsent.length).toBeGreaterThan(0);
  release();
  await world.idle();
});
