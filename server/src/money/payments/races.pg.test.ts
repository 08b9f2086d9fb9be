import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sharedWorld } from '../../../test/harness';
import { postNotice } from '../../../test/notices';
import { audit } from '../../operator/audit/audit';

const world = sharedWorld();
let nodes;

beforeAll(async () => {
  nodes = [world.server, await world.addNode()];
});

afterAll(async () => {
  await world.idle();
  expect((await audit(world.db)).faults).toEqual([]);
});

/** Forty at once, shared between two nodes. */
const race = (send) =>
  Promise.all(Array.from({ length: 40 }, (_, index) => send(nodes[index % 2], index)));

const racePayments = (user, bodyOf) => race((node) => user.via(node).post('/payments', bodyOf()));

const tally = (replies) =>
  replies.reduce(
    (counts, { body }) => ({
      ...counts,
      [body.code ?? 'ok']: (counts[body.code ?? 'ok'] ?? 0) + 1,
    }),
    {},
  );

it('never overdraws', async () => {
  const user = await world.createUser({ balanceKobo: naira(1_750) });
  const replies = await racePayments(user, () => user.airtime(naira(100)));
  expect(tally(replies)).toEqual({ ok: 17, insufficient_funds: 23 });
  expect(await user.balanceKobo()).toBe(naira(50));
});

it('never passes the daily limit', async () => {
  const user = await world.createUser({ balanceKobo: naira(50_000_000) });
  const transfer = await user.transfer(naira(1_000_000));
  const replies = await racePayments(user, () => ({ ...transfer, reference: randomUUID() }));
  expect(tally(replies)).toEqual({ ok: 2, daily_limit: 38 });
});

it('debits one reference once', async () => {
  const user = await world.createUser({ balanceKobo: naira(100) });
  const body = user.airtime(naira(100));
  const ids = new Set((await racePayments(user, () => body)).map((reply) => reply.body.id));
  expect([...ids]).toEqual([expect.any(String)]);
  await world.idle();
  expect(await world.orders([...ids][0])).toHaveLength(1);
  expect(await user.balanceKobo()).toBe(0);
});

it('credits one notice once', async () => {
  const user = await world.createUser();
  const notice = {
    type: 'credit',
    accountNumber: user.accountNumber,
    amountKobo: naira(5_000),
    sessionId: '0'.repeat(30),
  };
  const replies = await race((node, index) =>
    postNotice(world, 'bank', { ...notice, partnerRef: `r${index % 3}` }, { node }),
  );
  expect(tally(replies)).toEqual({ ok: 40 });
  expect(await user.balanceKobo()).toBe(naira(5_000));
});

it('evaluates five of forty wrong PINs', async () => {
  const user = await world.createUser({ balanceKobo: naira(100) });
  const replies = await racePayments(user, () => user.airtime(naira(100), { pin: '0000' }));
  expect(replies.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
  expect(tally(replies)).toEqual({ wrong_pin: 4, payments_locked: 36 });
});

it('keeps every kobo while debits, credits and refunds cross', async () => {
  const user = await world.createUser({ balanceKobo: naira(10_000) });
  await world.control('switches', { payment: 'fail', network: 'glo' });
  const replies = await race((node, index) =>
    index % 4 === 0
      ? user.credit(naira(7)).then((body) => ({ body }))
      : user
          .via(node)
          .post(
            '/payments',
            user.airtime(naira(100), { network: index % 4 === 1 ? 'glo' : 'mtn' }),
          ),
  );
  await world.idle();
  expect(tally(replies)).toEqual({ ok: 40 });
  expect(await user.balanceKobo()).toBe(naira(10_000 + 10 * 7 - 20 * 100));
});
