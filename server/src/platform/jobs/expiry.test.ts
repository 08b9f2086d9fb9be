import { DAY_MS, HOUR_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sharedWorld } from '../../../test/harness';
import { audit } from '../../operator/audit/audit';

const world = sharedWorld();

const countIn = async (table) =>
  (await sql`SELECT count(*) FROM ${sql.table(table)}`.execute(world.db)).rows[0].count;

test('working data goes when its time is up, and the books keep everything', async () => {
  const user = await world.createUser();
  const credit = { sessionId: 'kept-for-ever' };
  await user.credit(5_000, credit);
  await world.api.post('/auth/signin', user);
  await sql`
    INSERT INTO notices SELECT partner, id || copy, type, sealed_body, received_at
    FROM notices, generate_series(1, 4500) AS copy`.execute(world.db);
  expect(await countIn('sms_challenges')).toBe(1);

  await world.advance(180 * DAY_MS - HOUR_MS);
  expect(await countIn('notices')).toBe(4_501);
  for (const table of ['sms_challenges', 'rate_windows', 'alert_deliveries', 'orders']) {
    expect(await countIn(table), table).toBe(0);
  }

  await world.advance(2 * HOUR_MS);
  expect(await countIn('notices')).toBe(0);
  await user.credit(5_000, credit);
  expect(await user.balanceKobo()).toBe(5_000);
  expect((await audit(world.db)).faults).toEqual([]);
});
