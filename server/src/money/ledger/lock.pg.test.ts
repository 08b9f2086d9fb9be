// One wallet's trouble is nobody else's.
import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { postNotice } from '../../../test/notices';
import { airtimeWith, world } from '../../../test/worlds/operations';

async function customer() {
  const user = await world.createUser({ balanceKobo: naira(10_000) });
  const card = await createCard(world, user, naira(5_000));
  const pending = await airtimeWith('code:099', user);
  await world.control('switches/reset', {});
  const onCard = { cardId: card.id, merchant: 'Shop', amountKobo: naira(1) };
  const notice = (partner, event) => postNotice(world, partner, event);

  /** One of everything that needs the wallet. */
  const everything = () => [
    user.pay(user.airtime(naira(50))),
    card.withdraw(naira(1)),
    notice('bank', {
      type: 'credit',
      accountNumber: user.accountNumber,
      amountKobo: naira(7),
      partnerRef: randomUUID(),
    }),
    notice('biller', {
      type: 'order',
      report: { id: pending.id, code: 'declined', amountKobo: pending.amountKobo },
    }),
    notice('issuer', {
      ...onCard,
      type: 'card_authorisation',
      authorisationId: randomUUID(),
      codeCheck: 'right',
    }),
    notice('issuer', {
      ...onCard,
      type: 'card_clearing',
      id: randomUUID(),
      kind: 'refund',
      occurredAt: world.clock.now(),
    }),
  ];
  return { user, card, everything };
}

async function hold(table, userId) {
  const client = new pg.Client(world.settings.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(`SELECT FROM ${table} WHERE user_id = $1 FOR UPDATE`, [userId]);
  return () => client.query('ROLLBACK');
}

const statusesOf = async (replies) => (await Promise.all(replies)).map(({ status }) => status);

it('has only a locked wallet wait, to a deadline, and then moves nothing of it', async () => {
  const [stuck, free] = [await customer(), await customer()];
  const before = [await stuck.user.balanceKobo(), await stuck.card.money()];
  const release = await hold('wallets', stuck.user.id);
  // More than there are connections, were each to keep one while it waits.
  const waiting = Array.from({ length: 15 }, stuck.everything).flat();
  let answered = 0;
  for (const reply of waiting) void reply.then(() => (answered += 1));

  expect(await statusesOf(free.everything())).toEqual(Array(6).fill(200));
  expect(answered).toBe(0);
  await expect.poll(() => free.user.history('?status=pending')).toEqual([]);

  expect(await statusesOf(waiting)).toEqual(Array(waiting.length).fill(503));
  expect([await stuck.user.balanceKobo(), await stuck.card.money()]).toEqual(before);
  await release();
  expect(await statusesOf(stuck.everything())).toEqual(Array(6).fill(200));
});

it.each(['wallets', 'inboxes'])(
  'finishes what waited for a row of %s once it is free',
  async (table) => {
    const [stuck, free] = [await customer(), await customer()];
    const release = await hold(table, stuck.user.id);
    const waiting = stuck.everything();
    expect(await statusesOf(free.everything())).toEqual(Array(6).fill(200));
    await release();
    expect(await statusesOf(waiting)).toEqual(Array(6).fill(200));
    expect(await stuck.user.balanceKobo()).toBe(await free.user.balanceKobo());
  },
);

it('accepts every payment of a wallet that is being credited without a pause, on two nodes', async () => {
  const nodes = [world.server, await world.addNode()];
  const user = await world.createUser({ balanceKobo: naira(2_000) });
  let [credits, paying] = [0, true];
  async function keepCrediting(node) {
    while (paying) {
      const credit = {
        type: 'credit',
        accountNumber: user.accountNumber,
        amountKobo: 1,
        partnerRef: randomUUID(),
      };
      await ok(postNotice(world, 'bank', credit, { node }));
      credits += 1;
    }
  }
  const crediting = Promise.all([...nodes, ...nodes, ...nodes].map(keepCrediting));
  await expect.poll(() => credits).toBeGreaterThan(10);

  const payments = Array.from({ length: 40 }, (_, index) =>
    user.via(nodes[index % 2]).post('/payments', user.airtime(naira(50))),
  );
  const statuses = await statusesOf(payments).finally(() => (paying = false));
  await crediting;
  expect(statuses).toEqual(Array(40).fill(200));
  expect(await user.balanceKobo()).toBe(credits);
});
