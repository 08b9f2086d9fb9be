// The operator's commands, as built, on the folder of a demo that has stopped.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { watDay } from '@money-transfer/core/common/time';
import { openDatabase } from '@money-transfer/server/platform/db/open';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { launchDemo } from '../../scripts/demo-process';
import { ok } from '../../server/test/client';
import { runCommand, visit } from './outsider';

const data = mkdtempSync(join(tmpdir(), 'money-transfer-operator-'));
const REASON = ['--reason', 'Checked with the partner.'];
const NEW_PHONE = '+2348099990000';
let user;
let creditReference;
let creditedAt;
let whileRunning;

const run = (...args) => runCommand(...args, '--data', data);
const saying = (exitCode, words) => ({ exitCode, output: expect.stringContaining(words) });

async function withDemo(work) {
  const demo = await launchDemo({ data });
  await work(visit(demo)).finally(() => demo.stop());
}

async function change(statement) {
  const { db, close } = await openDatabase({ directory: join(data, 'server') }, pino());
  await statement.execute(db).finally(close);
}

beforeAll(() =>
  withDemo(async ({ signUp, control }) => {
    user = await signUp(10_000);
    const { items } = await user.read('/transactions');
    [{ reference: creditReference, createdAt: creditedAt }] = items;
    await control('credit', { accountNumber: user.accountNumber, amountKobo: 700, notify: false });
    await control('credit', { accountNumber: '0000000001', amountKobo: 30 });
    await control('swaps/airtime', {
      senderPhone: user.phone,
      network: 'mtn',
      amountKobo: 200_000,
    });
    const { id } = await user.buy({
      type: 'airtime',
      amountKobo: 5_000,
      phone: user.phone,
      network: 'mtn',
    });
    await control('notice', { transactionId: id, outcome: 'failed', notify: false });
    whileRunning = await run('audit');
  }),
);
afterAll(() => rmSync(data, { recursive: true }));

it('starts nothing without its settings, its folder, or the folder to itself', async () => {
  expect(await runCommand('serve')).toEqual(saying(1, 'DATABASE_URL is not set'));
  expect(await runCommand('audit', '--data', join(data, 'typo'))).toEqual(
    saying(1, 'holds no demo'),
  );
  expect(await run('user', 'lock', user.phone)).toEqual(saying(1, '--reason'));
  expect(await run('user', 'lock', user.phone, '--reason', ' ')).toEqual(
    saying(1, 'Enter the reason'),
  );
  expect(await run('reconcile', '--day', '2999-01-01')).toEqual(saying(1, 'has not begun'));
  expect(whileRunning).toEqual(saying(1, 'Another process is using'));
});

it('reports the day in words and as JSON', async () => {
  const day = watDay(new Date(creditedAt));
  const { output } = await run('report', '--day', day, '--json');
  const { products, feesKobo, owedToCustomersKobo } = JSON.parse(output);
  expect(products).toContainEqual(expect.objectContaining({ product: 'credit', count: 1 }));
  expect([feesKobo, owedToCustomersKobo]).toEqual([0, 5_000]);
  expect((await run('report')).output).toMatch(/^Owed to customers +₦50\.00$/m);
  expect(await run('report', '--day', '31/01/2027')).toEqual(saying(1, 'like 2027-01-31'));
});

it(
  'reconciles, ends each flag and restores a user, who finds the money right',
  { timeout: 400_000 },
  async () => {
    expect(await run('reconcile', '--day', watDay(new Date()))).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/bank: 3 lines, 1 missed[^]*biller: 2 lines, 1 missed/),
    });
    const { output: listed } = await run('flag', 'list');
    const idOf = (kind) => new RegExp(`^(\\S+) .* ${kind}$`, 'm').exec(listed)[1];
    const end = (action, kind, ...more) => run('flag', action, idOf(kind), ...more, ...REASON);
    const { output: opened } = await run('flag', 'open', creditReference.toUpperCase(), ...REASON);
    expect(await run('flag', 'recover', opened.trim(), '--amount', '₦20', ...REASON)).toEqual(
      saying(0, '₦20.00 is taken back'),
    );
    expect(await end('dismiss', 'suspense')).toEqual(saying(1, 'must be assigned or refunded'));
    expect(await end('assign', 'suspense', user.phone)).toEqual(saying(0, '₦0.30 went to'));
    expect(await end('assign', 'unmatched_swap', user.phone, '--amount', '₦1,600')).toEqual(
      saying(0, '₦1,600.00 went to'),
    );

    expect(await run('user', 'lock', user.phone, ...REASON)).toEqual(saying(0, 'is locked'));
    expect(await run('user', 'unfreeze', user.phone, ...REASON)).toEqual(saying(1, 'not frozen'));
    expect(await run('user', 'freeze', user.phone, ...REASON)).toEqual(saying(0, 'is frozen'));
    expect(await run('user', 'unfreeze', user.phone, ...REASON)).toEqual(saying(0, 'no longer'));
    const restored = await run(
      'user',
      'restore',
      user.phone,
      '--new-phone',
      '0809 999 0000',
      '--reset-secrets',
      ...REASON,
    );
    const password = /shown only now: (\S+)/.exec(restored.output)[1];
    expect(await run('keys', '--reseal')).toEqual(saying(0, 'guards 2 passwords and PINs'));

    await withDemo(async ({ api, bearing, verify }) => {
      const challenge = await ok(api.post('/auth/signin', { phone: NEW_PHONE, password }));
      const { refreshToken } = await verify(NEW_PHONE, challenge);
      const { accessToken } = await ok(api.post('/auth/pins', { refreshToken, ...user.pins }));
      expect(await ok(bearing(accessToken).get('/overview'))).toMatchObject({
        user: { status: 'locked' },
        wallet: { balanceKobo: 10_000 - 2_000 + 700 + 30 + 160_000 },
      });
    });
  },
);

it('migrates only when it is told to', async () => {
  await change(sql`
    DELETE FROM kysely_migration WHERE name = '090-failures-by-type';
    DROP INDEX transactions_failed_by_type`);
  expect(await run('flag', 'list')).toEqual(saying(1, 'Run `money-transfer migrate` first'));
  expect(await run('audit')).toEqual(saying(1, 'Run `money-transfer migrate` first'));
  expect(await run('migrate')).toEqual(saying(0, '1 migration ran'));
});

it('passes the audit, until a balance is tampered with or the database is newer', async () => {
  expect(await run('audit')).toEqual(saying(0, 'The books are right'));
  await change(sql`UPDATE wallets SET balance_kobo = balance_kobo + 1`);
  expect(await run('audit')).toEqual(
    saying(1, 'Not true, in 1 case: Each wallet equals its entries'),
  );
  await change(sql`INSERT INTO kysely_migration VALUES ('999-later', '2030-01-01')`);
  expect(await run('audit')).toEqual(saying(1, 'newer than this release'));
});
