import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, openApp, restart } from './support/screens';
import { balance, shown, tab, transactionRows } from './support/transfers';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a credit shows by itself, and its repeated notice adds nothing', async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet();
  await expect(balance(page)).toHaveText('₦0.00');
  await expect(shown(page, 'Fund your wallet to get started')).toBeVisible();

  const sessionId = `session-${user.accountNumber}`;
  await sandbox.credit(user.accountNumber, naira(5_000), { sessionId });
  await expect(balance(page)).toHaveText('₦5,000.00');

  await sandbox.credit(user.accountNumber, naira(5_000), { sessionId });
  expect(await user.balanceKobo()).toBe(naira(5_000));
  await tab(page, 'History').click();
  await expect(transactionRows(page)).toHaveText([/\+₦5,000.00/]);
});

test('the account number is copied and shared, and the balance stays hidden', async ({
  page,
  createUser,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await openApp(page, user);
  await button(page, 'Copy account number').click();
  await expect.poll(clipboard).toBe(user.accountNumber);

  await button(page, 'Hide balance').click();
  await restart(page, user);
  await expect(balance(page)).not.toContainText('5,000');
  await button(page, 'Show balance').click();
  await expect(balance(page)).toHaveText('₦5,000.00');

  await button(page, 'Fund wallet').click();
  await button(page, 'Share account details').click();
  await expect.poll(clipboard).toMatch(new RegExp(`Okafor.*\n${user.accountNumber}\n.`, 'i'));
});
