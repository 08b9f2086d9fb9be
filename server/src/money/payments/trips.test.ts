import { naira } from '@money-transfer/core/money/naira';
import { hash } from '@node-rs/argon2';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';
import { TRANSACTION_PIN } from '../../../test/users';
import { storeCredential } from '../../identity/auth/credentials';

const world = sharedWorld();

/** The statements that `work` and all that follows from it sent about this user. */
async function statementsAbout(user, work) {
  await world.idle();
  const sent = vi.spyOn(world.db, 'executeQuery');
  const begun = vi.spyOn(world.db, 'transaction');
  onTestFinished(() => vi.restoreAllMocks());
  await work();
  await world.idle();
  expect(begun).not.toHaveBeenCalled();
  return sent.mock.calls.flatMap(([{ sql, parameters }]) =>
    JSON.stringify(parameters).includes(user.id)
      ? (/INSERT INTO (transactions|alerts) /.exec(sql)?.[1] ?? sql)
      : [],
  );
}

const lastText = async (user) => (await world.messages(user.phone))[0].text;

it('accepts a top-up in one statement, and settles it in one', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  const statements = await statementsAbout(user, () => ok(user.pay(user.airtime(naira(100)))));
  expect(statements).toEqual(['transactions', 'alerts']);
  expect(await user.history('?type=airtime')).toMatchObject([
    { status: 'successful', sentAt: expect.any(String) },
  ]);
  expect(await lastText(user)).toContain('Bal NGN400');
});

it('words an alert again when the balance has moved since the order was sent', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  await world.idle();
  const { partners } = world.server.services;
  const call = partners.call;
  onTestFinished(() => vi.restoreAllMocks());
  vi.spyOn(partners, 'call').mockImplementation(async (request) => {
    if (request.path === '/orders') await user.credit(naira(30));
    return call(request);
  });
  await ok(user.pay(user.airtime(naira(100))));
  await world.idle();
  const texts = (await world.messages(user.phone)).map(({ text }) => text);
  expect(texts.find((text) => text.includes('airtime'))).toContain('Bal NGN430');
});

it('takes a PIN that an earlier release hashed, and hashes it anew', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  const { keys } = world.server.services;
  const cost = { memoryCost: 64, timeCost: 1, secret: keys.pepper(keys.currentId) };
  const old = keys.currentId + (await hash(TRANSACTION_PIN, cost));
  await storeCredential(world.db, { userId: user.id, kind: 'transaction_pin', hash: old });

  expect((await user.pay(user.airtime(naira(100), { pin: '9753' }))).body.attemptsLeft).toBe(4);
  await ok(user.pay(user.airtime(naira(100))));
  expect(await statementsAbout(user, () => ok(user.pay(user.airtime(naira(50)))))).toEqual([
    'transactions',
    'alerts',
  ]);
});

it('tells nothing of a price or a balance to a wrong PIN, and counts it', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  const refusals = [];
  for (const fields of [
    { expectedTotalKobo: 1 },
    { amountKobo: naira(900), expectedTotalKobo: naira(900) },
    {},
  ]) {
    const { body } = await user.pay(user.airtime(naira(100), { ...fields, pin: '9753' }));
    refusals.push([body.code, body.attemptsLeft]);
  }
  expect(refusals).toEqual([
    ['wrong_pin', 4],
    ['wrong_pin', 3],
    ['wrong_pin', 2],
  ]);
  expect(await user.balanceKobo()).toBe(naira(500));
});

it('counts each payment once toward its user’s rate, and pays none past it', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  await world.db
    .updateTable('rateWindows')
    .set({ used: 1_198 })
    .where('key', '=', `user:${user.id}`)
    .execute();
  const statuses = [];
  for (const amount of [50, 60, 70])
    statuses.push((await user.pay(user.airtime(naira(amount)))).status);
  expect(statuses).toEqual([200, 200, 429]);
  await world.advance(60_000);
  expect(await user.balanceKobo()).toBe(naira(390));
});
