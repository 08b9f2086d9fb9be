import { HOUR_MS } from '@money-transfer/core/common/time';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { received } from '../../test/alerts';
import { jsonClient } from '../../test/client';
import { ok, startWorld } from '../../test/harness';
import { newPerson, verifyByPhone } from '../../test/users';

async function worldWithBudget(signUpSmsPerHour) {
  const world = await startWorld({ settings: { signUpSmsPerHour } });
  onTestFinished(world.close);
  return world;
}

const openFlags = ({ db }) =>
  db.selectFrom('flags').select('kind').where('resolvedAt', 'is', null).execute();

test('all nodes share the hour’s SMS for sign-ups, and customers never wait for them', async () => {
  const world = await worldWithBudget(6);
  const customer = await world.createUser();
  expect(await openFlags(world)).toEqual([]);
  const nodes = [world.server, await world.addNode()];
  const people = Array.from({ length: 12 }, newPerson);
  const replies = await Promise.all(
    people.map((person, index) =>
      jsonClient(() => nodes[index % 2].url).post('/auth/signup', person),
    ),
  );
  const refused = people.filter((_, index) => replies[index].status === 429);
  expect(refused).toHaveLength(7);
  expect((await Promise.all(people.map(({ phone }) => world.messages(phone)))).flat()).toHaveLength(
    5,
  );

  expect(await openFlags(world)).toEqual([{ kind: 'sms_budget_exhausted' }]);

  // A number with a wallet is refused in the same words.
  const refusal = await world.api.post('/auth/signup', refused[0]);
  expect(refusal.body).toMatchObject({ retryAfterSeconds: 3_600 });
  const { phone, password } = customer;
  expect(await world.api.post('/auth/signup', { ...newPerson(), phone })).toEqual(refusal);

  await verifyByPhone(world, phone, await ok(world.api.post('/auth/signin', { phone, password })));
  await ok(world.api.post('/auth/recovery', { phone }));
  await customer.credit(10_000);
  expect((await received(world, customer, /reset code|NGN100/)).sms).toHaveLength(2);

  await world.advance(HOUR_MS);
  await ok(world.api.post('/auth/signup', refused[0]));
});

test('only what was sent is counted, in the budget and in its metric', async () => {
  const world = await worldWithBudget(2);
  const port = await getPort();
  await world.restart({ metrics: { host: '127.0.0.1', port } });
  const signUp = async () => (await world.api.post('/auth/signup', newPerson())).status;
  const metric = async () =>
    (await (await fetch(`http://127.0.0.1:${port}/metrics`)).text()).match(
      /(?<=^money_transfer_sign_up_sms).*/gm,
    );

  await world.control('switches', { sms: 'fail' });
  expect([await signUp(), await signUp(), await signUp()]).toEqual([503, 503, 503]);
  await world.control('switches', { sms: 'ok' });
  expect([await signUp(), await signUp(), await signUp()]).toEqual([200, 200, 429]);
  expect(await metric()).toEqual(['{figure="sent"} 2', '{figure="budget"} 2']);

  await world.advance(HOUR_MS);
  expect(await metric()).toContain('{figure="sent"} 0');
});
