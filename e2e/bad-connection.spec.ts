import { naira } from '@money-transfer/core/money/naira';
import { isApiCall, spinners } from './support/connection';
import { expect, test } from './support/fixtures';
import { button, field } from './support/screens';
import { confirmSheet, FUNDED } from './support/top-ups';
import { balance, confirmTransfer, enterAccount, shown, tab } from './support/transfers';

test('a line that stalls ends its spinner, and the screen loads once it clears', async ({
  page,
  openWallet,
}) => {
  await openWallet();
  await page.route(isApiCall, () => {});
  await button(page, 'Gift cards').click();
  await expect(spinners(page)).toHaveCount(1);
  await expect(shown(page, 'No connection')).toBeVisible({ timeout: 90_000 });
  await expect(spinners(page)).toHaveCount(0);

  await page.unrouteAll();
  await expect(shown(page, 'Jumia')).toBeVisible();
});

test('a balance that could not be refreshed says so, and catches up by itself', async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet();
  await expect(balance(page)).toHaveText('₦0.00');
  await page.route('**/overview*', (route) => route.abort());
  await sandbox.credit(user.accountNumber, naira(5_000));
  await expect(shown(page, /^As of /)).toBeVisible();

  await page.unrouteAll();
  await expect(balance(page)).toHaveText('₦5,000.00');
});

test('a name that was found is not lost to a break in the connection', async ({
  page,
  context,
  openWallet,
}) => {
  await openWallet(FUNDED);
  await enterAccount(page, '0123456789');
  await field(page, 'Amount').fill('2000');
  await expect(button(page, 'Continue')).toBeEnabled();
  await page.route('**/lookups/*', (route) => route.abort());
  await context.setOffline(true);
  await expect(button(page, 'Continue')).toBeDisabled();

  const reconnected = page.waitForResponse('**/alerts/feed*');
  await context.setOffline(false);
  await reconnected;
  await button(page, 'Continue').click();
  await expect(confirmSheet(page)).toContainText('₦2,010.00');
});

test('offline, nothing can be paid and cached figures carry their time', async ({
  page,
  context,
  openWallet,
}) => {
  await openWallet({ balanceKobo: naira(5_000) });
  await tab(page, 'History').click();
  await expect(shown(page, '+₦5,000.00')).toBeVisible();
  const sheet = await confirmTransfer(page, '2000');

  await context.setOffline(true);
  await expect(button(page, '7')).toBeDisabled();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(shown(page, /^You are offline/)).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await expect(shown(page, 'Balance ₦5,000.00')).toBeVisible();
  for (const name of ['Home', 'History', 'Send']) {
    await tab(page, name).click();
    await expect(shown(page, /^As of \d+ \w+ \d{4}, \d+:\d\d [ap]m$/)).toBeVisible();
  }

  await context.setOffline(false);
  await expect(button(page, 'Continue')).toBeEnabled();
  await expect(field(page, 'Amount')).toHaveValue('2000');
});
