import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { ROUTES } from '@money-transfer/core/routes';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createCard } from '../../test/cards';
import { jsonClient } from '../../test/client';
import { ok, sharedWorld } from '../../test/harness';
import { newPerson, PASSWORD, TRANSACTION_PIN } from '../../test/users';

const world = sharedWorld();

/** A client whose every request carries the same key. */
function keyed(user = undefined, key = randomUUID()) {
  const headers = () => ({
    'idempotency-key': key,
    ...(user && { authorization: `Bearer ${user.accessToken}` }),
  });
  const outcome = () => ok(world.api.post('/requests/outcome', { idempotencyKey: key }));
  return { ...jsonClient(() => world.server.url, headers), key, outcome };
}

const PIN_PATH = '/account/pins/transactionPin';
const PIN_CHANGE = { currentPin: TRANSACTION_PIN, newPin: '8246' };

const attemptsLeftAfterAMiss = async (user) =>
  (await user.api.put(PIN_PATH, { currentPin: '9053', newPin: '6172' })).body.attemptsLeft;

test('a repeated change of PIN or password succeeds again, costs no attempt and alerts once', async () => {
  const user = await world.createUser();
  const passwords = { currentPassword: PASSWORD, newPassword: 'suya on a saturday' };
  for (const [path, change] of [
    [PIN_PATH, PIN_CHANGE],
    ['/account/password', passwords],
  ]) {
    const client = keyed(user);
    await ok(client.put(path, change));
    await ok(client.put(path, change));
    expect(await client.outcome()).toEqual({ state: 'answered', status: 200, body: {} });
  }
  expect(await attemptsLeftAfterAMiss(user)).toBe(4);
  const { items } = await ok(user.api.get('/alerts'));
  expect(items.filter(({ title }) => title.endsWith('was changed'))).toHaveLength(2);
});

test('a repeated wrong PIN is counted once', async () => {
  const user = await world.createUser();
  const client = keyed(user);
  const miss = () => client.put(PIN_PATH, { ...PIN_CHANGE, currentPin: '9053' });
  const first = await miss();
  expect(first).toMatchObject({ status: 422, body: { attemptsLeft: 4 } });
  expect(await miss()).toEqual(first);
  expect(await client.outcome()).toEqual({ state: 'answered', ...first });
  expect(await attemptsLeftAfterAMiss(user)).toBe(3);
});

test('a used key tells a right PIN from a wrong one in no way', async () => {
  const user = await world.createUser();
  for (const currentPin of ['9053', TRANSACTION_PIN]) {
    const client = keyed(user);
    const first = await client.put(PIN_PATH, { ...PIN_CHANGE, currentPin });
    for (const guess of [TRANSACTION_PIN, PIN_CHANGE.newPin, '4817']) {
      expect(await client.put(PIN_PATH, { currentPin: guess, newPin: '6172' })).toEqual(first);
    }
  }
});

test('copies that race move money once', async () => {
  const user = await world.createUser({ balanceKobo: naira(6_000) });
  const card = await createCard(world, user, naira(5_000));
  const client = keyed(user);
  const withdraw = () =>
    client.post(`/cards/${card.id}/withdraw`, {
      reference: randomUUID(),
      pin: TRANSACTION_PIN,
      amountKobo: naira(1_000),
    });
  const replies = await Promise.all(Array.from({ length: 5 }, withdraw));
  for (const { status } of replies) expect(status).toBeOneOf([200, 503]);
  expect(await user.balanceKobo()).toBe(naira(1_000));
  expect(await client.outcome()).toMatchObject({ status: 200, body: { amountKobo: naira(1_000) } });
});

test('a request that was asked about before it arrived is never carried out', async () => {
  const user = await world.createUser();
  const client = keyed(user);
  expect(await client.outcome()).toEqual({ state: 'not_received' });
  expect(await client.put('/top-ups/reminders', { on: false })).toMatchObject({
    status: 409,
    body: { code: 'request_cancelled' },
  });
  expect(await client.outcome()).toEqual({ state: 'not_received' });
  expect(await ok(user.api.get('/top-ups/saved'))).toMatchObject({ remindersOn: true });
});

test('a closed account can still learn that it closed', async () => {
  const user = await world.createUser();
  const client = keyed(user);
  await ok(client.post('/account/close', { pin: TRANSACTION_PIN }));
  expect(await client.outcome()).toMatchObject({ state: 'answered', status: 200 });
});

test('a used SMS code gives its session again to its own key only, and the database hides both', async () => {
  const person = newPerson();
  const { challengeId } = await ok(world.api.post('/auth/signup', person));
  const answer = { challengeId, code: await world.lastCode(person.phone) };
  const client = keyed();
  const verified = await ok(client.post('/auth/verify', answer));
  expect(await ok(client.post('/auth/verify', answer))).toEqual(verified);
  expect((await keyed().post('/auth/verify', answer)).body.code).toBe('code_expired');

  const stored = JSON.stringify((await sql`SELECT * FROM idempotency_keys`.execute(world.db)).rows);
  expect(stored).not.toContain(client.key);
  expect(stored).not.toContain(verified.refreshToken);
});

test('a key must be random, serves one route, and survives a refusal of the caller or the input', async () => {
  const user = await world.createUser();
  const off = (client, body = { on: false }) => client.put('/top-ups/reminders', body);
  for (const key of ['1', '00000000-0000-0000-0000-000000000000', 'k'.repeat(2_000)]) {
    expect((await off(keyed(user, key))).status).toBe(400);
  }
  const client = keyed(user, randomUUID().toUpperCase());
  expect((await off(keyed(undefined, client.key))).status).toBe(401);
  expect((await off(client, {})).status).toBe(400);
  await ok(off(client));
  expect(await client.outcome()).toMatchObject({ body: { remindersOn: false } });
  expect((await client.post('/alerts/test')).body.code).toBe('reference_reused');
});

test('a request that died before its reply was stored is in progress, and then unknown', async () => {
  const client = keyed(await world.createUser());
  await ok(client.post('/alerts/test'));
  await sql`UPDATE idempotency_keys SET sealed_reply = NULL`.execute(world.db);
  expect(await client.outcome()).toEqual({ state: 'in_progress' });
  await world.advance(MINUTE_MS);
  expect(await client.outcome()).toEqual({ state: 'unknown' });
  expect((await client.post('/alerts/test')).status).toBe(503);
});

test('a reply is kept for a day', async () => {
  const client = keyed(await world.createUser());
  await ok(client.post('/alerts/test'));
  await world.advance(DAY_MS);
  expect(await client.outcome()).toMatchObject({ state: 'answered' });
  await world.advance(HOUR_MS);
  expect((await sql`SELECT 1 FROM idempotency_keys`.execute(world.db)).rows).toEqual([]);
});

test('no route that gives out card details stores its reply', () => {
  const givingSecrets = Object.entries(ROUTES).filter(
    ([name, { reply }]) =>
      !name.startsWith('GET ') && JSON.stringify(z.toJSONSchema(reply)).includes('securityCode'),
  );
  expect(givingSecrets).not.toEqual([]);
  expect(givingSecrets.filter(([, { keyless }]) => !keyless)).toEqual([]);
});
