import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { signedInAgent } from '../../../test/agents';
import { ok } from '../../../test/harness';
import { bundle, data, paid, richUser, world } from '../../../test/worlds/top-ups';

describe('asking again about a delivered top-up', () => {
  let user, topUp;
  const recheck = (who = user) => who.api.post(`/top-ups/recheck/${topUp.id}`);
  const balance = async () => (await ok(user.api.get('/wallet'))).balanceKobo;
  const quietly = (code) =>
    world.control('notice', { transactionId: topUp.id, outcome: 'failed', code, notify: false });

  beforeEach(async () => {
    user = await richUser();
    topUp = await paid(user, data(user, await bundle(user)));
  });
  afterEach(() => world.control('switches', { query: 'ok' }));

  it("gives the biller's word and reference to its owner, ten times in ten minutes", async () => {
    expect((await recheck(await world.createUser())).status).toBe(404);
    const replies = await Promise.all(Array.from({ length: 11 }, () => recheck()));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429]);
    expect(replies.find(({ status }) => status === 200).body).toMatchObject({
      answer: 'delivered',
      partnerRef: `SBX-${topUp.id}`,
      transaction: { status: 'successful' },
    });
  });

  it('refunds once a reversal that we had not heard of', async () => {
    await quietly('reversed');
    const replies = await Promise.all([ok(recheck()), ok(recheck()), ok(recheck())]);
    for (const reply of [...replies, await ok(recheck())]) {
      expect(reply).toMatchObject({ answer: 'reversed', transaction: { status: 'reversed' } });
    }
    expect(await balance()).toBe(naira(50_000));
  });

  it("has its refund told on the agent's page of its ticket", async () => {
    const ticket = { reference: randomUUID(), subject: 'Missing', message: 'It did not arrive.' };
    const { id } = await ok(user.api.post('/tickets', { ...ticket, transactionId: topUp.id }));
    const agent = await signedInAgent(world);
    const page = async () => (await agent.open(`/console/tickets/${id}`)).html;
    expect(await page()).not.toContain('went back to the wallet');
    await quietly('reversed');
    await ok(recheck());
    expect(await page()).toContain('₦1,500.00 went back to the wallet');
  });

  it.each([
    ['names another failure', () => quietly('declined'), 'doubtful'],
    ['does not know it', () => world.control('switches', { query: 'not_found' }), 'doubtful'],
    ['is down', () => world.control('switches', { query: 'down' }), 'unanswered'],
  ])('moves nothing when the biller %s', async (_how, arrange, answer) => {
    await arrange();
    expect(await ok(recheck())).toMatchObject({ answer, transaction: { status: 'successful' } });
    expect(await balance()).toBe(naira(48_500));
  });

  it('leaves a pending one to the dispatcher', async () => {
    await world.control('top-ups', { mtn: 'stuck' });
    topUp = await paid(user, data(user, await bundle(user)));
    expect((await recheck()).body.code).toBe('still_pending');
  });
});
