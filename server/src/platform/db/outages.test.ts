import { naira } from '@money-transfer/core/money/naira';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openFeed } from '../../../test/alerts';
import { ok } from '../../../test/harness';
import { errorsIn, healthOf, payOnceBack, startRelayedWorld } from '../../../test/outages';
import { audit } from '../../operator/audit/audit';

let world;
beforeAll(async () => void (world = await startRelayedWorld()));
afterAll(() => world.close());

async function payer() {
  world.logs.length = 0;
  const user = await world.createUser({ balanceKobo: naira(1_000) });
  await world.idle();
  return { user, feed: await openFeed(world.server, user) };
}

const alertedOf = (feed) => () => feed.alerts().map(({ transactionId }) => transactionId);

describe('a node comes back by itself, with its feeds open, after', () => {
  test('a silent cut', async () => {
    const { user, feed } = await payer();
    const body = user.airtime(naira(100));
    await world.control('database/cut', {});

    const { id } = await payOnceBack(user, body);
    await expect.poll(alertedOf(feed)).toContain(id);
    expect(await healthOf(world)()).toBe('ok');
    expect(errorsIn(world)).toMatchObject([
      { msg: 'database unavailable', cause: 'The database gave no answer in 3 s.' },
    ]);
  });

  test('a commit whose reply is lost, and the payment is made once', async () => {
    const { user } = await payer();
    const body = user.airtime(naira(100));
    await world.control('database/cut', { after: '"fingerprint":' });
    expect((await user.raw.post('/payments', body)).status).toBe(503);

    const byReference = () => user.raw.get(`/transactions?reference=${body.reference}`);
    await expect.poll(async () => (await byReference()).body.items).toHaveLength(1);
    const { id } = await payOnceBack(user, body);
    // The order was written leased to this node, which never learnt of it, so it waits as after a crash.
    await world.advance(world.settings.partnerTimeoutMs + 5_000);
    expect((await ok(world.controls.get(`orders?transactionId=${id}`))).items).toHaveLength(1);
    expect(await user.balanceKobo()).toBe(naira(900));
  });

  test('a cut that leaves a transaction open, with the wallet locked', async () => {
    const { user } = await payer();
    const tx = await world.db.startTransaction().execute();
    await tx.updateTable('wallets').set({ balanceKobo: 0 }).where('userId', '=', user.id).execute();
    await world.control('database/cut', {});
    await expect(tx.commit().execute()).rejects.toThrow('gave no answer');

    await payOnceBack(user, user.airtime(naira(100)));
    expect(await user.balanceKobo()).toBe(naira(900));
    expect((await audit(world.db)).faults).toEqual([]);
  });

  test.each([
    ['read_only', 'read-only'],
    ['silent', 'gave no answer'],
    ['down', 'cannot be reached'],
  ])('a database that is %s for a while', async (state, cause) => {
    const { user, feed } = await payer();
    const body = user.airtime(naira(100));
    await world.control('database', { state });
    expect((await user.raw.post('/payments', body)).status).toBe(503);
    await expect.poll(healthOf(world)).toContain(cause);

    await world.control('database', { state: 'ok' });
    const { id } = await payOnceBack(user, body);
    await expect.poll(alertedOf(feed)).toContain(id);
    expect(errorsIn(world).filter(({ msg }) => msg !== 'database unavailable')).toEqual([]);
  });
});
