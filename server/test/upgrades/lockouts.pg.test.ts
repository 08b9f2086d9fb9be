import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/platform/db/open';
import { consoleBrowser } from '../agents';
import { newDatabase, startWorld } from '../harness';
import { PASSWORD } from '../users';
import facts from './releases/1.1.0.json' with { type: 'json' };

test('wrong guesses that 1.1.0 counted still count', async () => {
  const database = await newDatabase();
  const { db, close } = await openDatabase(database, pino({ level: 'silent' }));
  await sql.raw(readFileSync(new URL('releases/1.1.0.sql', import.meta.url), 'utf8')).execute(db);
  await sql
    .raw(
      `UPDATE credentials SET failures = 9 WHERE kind = 'password';
      INSERT INTO agent_sign_in_tries VALUES
        ('locked@example.com', 7, '${facts.takenAt}'::timestamptz + '10 minutes'),
        ('nearly@example.com', 4, '${facts.takenAt}'::timestamptz + '10 minutes')`,
    )
    .execute(db);
  await close();

  const world = await startWorld({
    settings: { mode: 'production', database, secretKeys: [facts.throwawayKey] },
  });
  onTestFinished(world.close);
  await world.advance(Date.parse(facts.takenAt) - world.clock.now());

  const agentSees = async (email) => (await consoleBrowser(world).signIn(email, 'wrong')).html;
  expect(await agentSees('locked@example.com')).toContain('Try again in 10 minutes.');
  expect(await agentSees('nearly@example.com')).toContain('Try again in 15 minutes.');

  const signIn = (password) => world.api.post('/auth/signin', { phone: facts.phone, password });
  await signIn('the tenth wrong one');
  expect((await signIn(PASSWORD)).status).toBe(422);
  await world.advance(30 * MINUTE_MS);
  expect((await signIn(PASSWORD)).status).toBe(200);
});
