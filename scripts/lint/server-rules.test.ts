// Breaks planted in real files, and linted by the project's own configuration.
import { readFileSync } from 'node:fs';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  // These rules need no types, which are slow to load.
  overrideConfig: typescript.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('server/'),
});

async function breaksIn(file, planted) {
  const filePath = `server/src/${file}`;
  const text = `${readFileSync(filePath, 'utf8')}\n${planted}`;
  const [{ messages }] = await eslint.lintText(text, { filePath });
  return messages.map(({ message }) => message);
}

test.each([
  ["import { alerts } from '../../alerts/feature';", 'identity/auth/feature.ts', 'alerts'],
  ["import type { X } from '../identity/tables';", 'outbox/tables.ts', 'identity/tables'],
  ["export * from '../account/feature';", 'identity/auth/feature.ts', 'identity/account'],
  ["await import('../cards/feature');", 'products/bills/feature.ts', 'products/cards'],
])('an import that does not point down is caught: %s', async (planted, file, other) => {
  expect(await breaksIn(file, planted)).toEqual([
    expect.stringContaining(`may not import ${other},`),
  ]);
});

test.each([
  ["db.updateTable('devices')", 'devices'],
  ["db.insertInto('smsChallenges')", 'sms_challenges'],
  ["db.deleteFrom('devices as device')", 'devices'],
  ["statement('DELETE FROM devices WHERE id = $1')", 'devices'],
  [
    'statement(`WITH a AS (${x}), b AS (\n  UPDATE users AS u\n  SET status = $1) SELECT`)',
    'users',
  ],
  ['sql`insert into "credentials" values (${x})`', 'credentials'],
  ["sql.raw('TRUNCATE TABLE public.users')", 'users'],
  ["leaseFrom({ table: 'devices' })", 'devices'],
])('a write to another folder’s table is caught: %s', async (planted, table) => {
  expect(await breaksIn('alerts/feature.ts', planted)).toEqual([
    `Only identity writes ${table}. Call a function there.`,
  ]);
  expect(await breaksIn('identity/auth/feature.ts', planted)).toEqual([]);
});

test('a write cannot hide its table in a variable', async () => {
  expect(await breaksIn('alerts/feature.ts', 'db.deleteFrom(table)')).toHaveLength(1);
});

test('anyone may read and lock, and words are not SQL', async () => {
  const planted = `db.selectFrom('devices'); sql\`SELECT FROM users FOR UPDATE\`; 'Update devices now';`;
  expect(await breaksIn('alerts/feature.ts', planted)).toEqual([]);
});
