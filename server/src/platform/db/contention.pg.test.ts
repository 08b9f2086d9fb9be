import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { newDatabase } from '../../../test/harness';
import { adminOf } from '../../../test/outages';
import { transactUnlessLocked } from './contention';
import { openDatabase } from './open';

async function withHeldRow() {
  const location = await newDatabase();
  const { db, close } = await openDatabase(location, pino({ level: 'silent' }));
  onTestFinished(close);
  const holder = await adminOf(location);
  await holder.query('CREATE TABLE books (id int); INSERT INTO books VALUES (1)');
  await holder.query('BEGIN; SELECT FROM books FOR UPDATE');
  return { db, holder };
}

const takeRow = async (tx) => (await sql`SELECT id FROM books FOR UPDATE NOWAIT`.execute(tx)).rows;

test('a job outwaits a lock that passes', async () => {
  const { db, holder } = await withHeldRow();
  const taken = transactUnlessLocked(db, (tx) =>
    takeRow(tx).catch(async (error) => {
      await holder.query('COMMIT');
      throw error;
    }),
  );
  expect(await taken).toEqual([{ id: 1 }]);
});

test('a job leaves a row that stays locked for its next round', async () => {
  const { db } = await withHeldRow();
  expect(await transactUnlessLocked(db, takeRow)).toBeUndefined();
});
