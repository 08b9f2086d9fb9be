import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();
const BVN = '22287654321';

/** Tries are counted in windows that start on the hour and on the day. */
const startOfDay = () => world.advance(DAY_MS - (world.clock.now().getTime() % DAY_MS));

async function askedUser(account = 'identity') {
  await world.control('switches', { account });
  const user = await world.createUser();
  const give = (number, kind = 'bvn') => user.api.post('/wallet/identity', { kind, number });
  return { user, give, wallet: () => ok(user.api.get('/wallet')) };
}

it('passes on the number that the bank asks for, and keeps no copy', async () => {
  const { user, wallet } = await askedUser();
  expect(await wallet()).toMatchObject({
    virtualAccountNumber: null,
    identityRequest: { kinds: ['bvn', 'nin'] },
  });

  const reply = await fetch(`${world.server.url}/wallet/identity`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    },
    body: JSON.stringify({ kind: 'nin', number: '222 8765 4321' }),
  });
  const text = await reply.text();
  expect(JSON.parse(text)).toMatchObject({
    virtualAccountNumber: expect.stringMatching(/^\d{10}$/),
    identityRequest: null,
  });

  const kept = [text, ...world.logs];
  for (const { name } of await world.db.introspection.getTables()) {
    kept.push(JSON.stringify((await sql`SELECT * FROM ${sql.table(name)}`.execute(world.db)).rows));
  }
  expect(kept.join()).toContain(user.email);
  expect(kept.join()).not.toMatch(/222 ?8765 ?4321/);
});

it('gives the bank’s reason, and allows five tries a day', async () => {
  const { give } = await askedUser();
  expect(await give('2228765432')).toMatchObject({
    body: { field: 'number', message: 'The number must be 11 digits.' },
  });
  const refusals = [];
  for (const ending of ['0000', '1111', '2222', '3333', '9999']) {
    refusals.push((await ok(give(`2228765${ending}`))).identityRequest.refusal);
  }
  expect(refusals).toEqual([
    'not_found',
    'name_mismatch',
    'phone_mismatch',
    'already_used',
    'other',
  ]);
  expect(await give(BVN)).toMatchObject({ status: 422, body: { code: 'too_many_tries' } });
  await world.advance(DAY_MS);
  expect((await ok(give(BVN))).identityRequest).toBeNull();
});

it('learns the end of a slow check without the number', async () => {
  const { give, wallet } = await askedUser('slow_identity');
  expect(await ok(give('22287651111'))).toMatchObject({
    virtualAccountNumber: null,
    identityRequest: null,
  });
  await world.advance(15 * SECOND_MS);
  expect((await wallet()).identityRequest.refusal).toBe('name_mismatch');
  await ok(give(BVN));
  await world.advance(15 * SECOND_MS);
  expect((await wallet()).virtualAccountNumber).toMatch(/^\d{10}$/);
});

it('asks again when the bank turns out not to have had the number', async () => {
  const { give, wallet } = await askedUser();
  await world.control('switches', { account: 'fail' });
  expect((await ok(give(BVN))).identityRequest).toBeNull();
  await world.control('switches', { account: 'identity' });
  await world.advance(60 * SECOND_MS);
  expect((await wallet()).identityRequest).toEqual({ kinds: ['bvn', 'nin'] });
});

async function giveInOutage(give, number = BVN) {
  await world.control('switches', { account: 'fail' });
  expect((await ok(give(number))).identityRequest).toBeNull();
  await world.control('switches', { account: 'identity' });
  await world.advance(10 * SECOND_MS);
}

it('gives back the tries that an outage took, and allows ten of them an hour', async () => {
  await startOfDay();
  const { give } = await askedUser();
  for (let tries = 0; tries < 10; tries += 1) await giveInOutage(give);
  expect(await give(BVN)).toMatchObject({ status: 429, body: { code: 'too_fast' } });
  await world.advance(HOUR_MS);
  for (let tries = 0; tries < 5; tries += 1) await ok(give('22287650000'));
  expect((await give(BVN)).body.code).toBe('too_many_tries');
});

it('counts an unanswered try that ends in a refusal', async () => {
  await startOfDay();
  const { give } = await askedUser();
  for (let tries = 0; tries < 4; tries += 1) await ok(give('22287650000'));
  await giveInOutage(give);
  expect((await give(BVN)).body.code).toBe('too_many_tries');
});

it('keeps the form and the try when the bank is too busy', async () => {
  await startOfDay();
  const { give, wallet } = await askedUser();
  for (let tries = 0; tries < 3; tries += 1) await ok(give('22287650000'));
  await world.control('traffic', { partner: 'bank', callsPerSecond: 1 / 60, limiter: 'bucket' });
  await ok(give('22287650000'));
  expect(await give(BVN)).toMatchObject({
    status: 503,
    body: { message: 'The bank is busy, and did not check your number. Try again in a moment.' },
  });
  expect((await wallet()).identityRequest.kinds).toEqual(['bvn', 'nin']);

  await world.control('traffic', { partner: 'bank', callsPerSecond: 0 });
  await world.advance(2 * MINUTE_MS);
  expect((await ok(give(BVN))).virtualAccountNumber).toMatch(/^\d{10}$/);
});

it('tells the bank who sends a transfer, and the issuer who holds a card', async () => {
  const user = await world.createUser({ balanceKobo: naira(5_000) });
  const { id: customerId, firstName, lastName, phone, email, accountNumber } = user;
  const details = { customerId, firstName, lastName, phone, email, accountNumber };
  const transfer = await ok(user.pay(user.transfer(naira(100))));
  const card = await createCard(world, user, naira(1_000));
  expect(await world.orders(transfer.id)).toMatchObject([{ sender: details }]);
  expect(await world.orders(card.id)).toMatchObject([{ holder: details }]);
});
