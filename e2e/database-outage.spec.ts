import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, enterPin, heading } from './support/screens';
import { confirmTransfer } from './support/transfers';

test.afterEach(async ({ sandbox, request }) => {
  await sandbox.post('/control/database', { state: 'ok' });
  await expect.poll(async () => (await request.get('/health')).status()).toBe(200);
});

test('a payment whose commit is never answered shows pending, and then ends by itself', async ({
  page,
  sandbox,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await confirmTransfer(page, '2000');
  await sandbox.setSwitches({ payment: 'hang' });
  await sandbox.post('/control/database/cut', { after: '"fingerprint":' });
  const reply = page.waitForResponse('**/payments');
  await enterPin(page, user.transactionPin);
  expect((await reply).status()).toBe(503);
  await expect(heading(page, 'Payment pending')).toBeVisible({ timeout: 90_000 });

  await expect.poll(sandbox.undecidedOrders).not.toEqual([]);
  const debits = await user.debits();
  expect(debits).toHaveLength(1);
  await sandbox.decide(debits[0]!.id, 'successful');
  await expect(heading(page, 'Payment successful')).toBeVisible();
});

test('the sandbox’s page breaks the database, and mends it', async ({
  page,
  sandbox,
  request,
  demo,
  snap,
}) => {
  const health = async () => (await (await request.get('/health')).json()) as object;
  await page.setViewportSize({ width: 1366, height: 800 });
  await page.goto(sandbox.url);
  const panel = page.getByRole('region', { name: 'The database' });

  await panel.getByRole('combobox').selectOption('Is read-only');
  await expect.poll(health).toMatchObject({ message: expect.stringContaining('read-only') });
  await panel.scrollIntoViewIfNeeded();
  await snap('sandbox-database');
  await panel.getByRole('combobox').selectOption('Works');
  await expect.poll(health).toEqual({ status: 'ok' });

  const printedBefore = demo.output().length;
  await button(page, 'Cut silently').click();
  await expect.poll(() => demo.output().slice(printedBefore)).toContain('gave no answer');
});
