import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { cutOffServer, loseNextAnswer, loseNextRequest } from './support/connection';
import { expect, test } from './support/fixtures';
import { button, enterPin, heading, openApp, unlock } from './support/screens';
import { balance, confirmTransfer, shown } from './support/transfers';
import type { TestUser } from './support/users';

/** Sends ₦2,000. The server takes the payment, but its answer never reaches the page. */
async function payWithoutAnswer(page: Page, user: TestUser) {
  await openApp(page, user);
  await page.route('**/payments', (route) => void route.fetch());
  await confirmTransfer(page, '2000');
  await enterPin(page, user.transactionPin);
  await expect.poll(user.debits).toHaveLength(1);
  return (await user.debits())[0]!;
}

test('no answer for 30 seconds shows pending, and later resolves', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await sandbox.setSwitches({ payment: 'hang' });
  const transfer = await payWithoutAnswer(page, user);
  await expect(heading(page, 'Payment pending')).toBeVisible({ timeout: 90_000 });
  await expect(shown(page, 'Debited from your wallet')).toBeVisible();
  await expect(shown(page, 'Next check')).toBeVisible();

  await sandbox.decide(transfer.id, 'successful');
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await expect(shown(page, 'Delivered')).toBeVisible();
});

test('a page closed mid-payment recovers by reference, with one debit', async ({
  page,
  context,
  createUser,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  const transfer = await payWithoutAnswer(page, user);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain(transfer.reference);
  expect(stored).not.toContain(`"${user.transactionPin}\\"`);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/app/');
  await unlock(reopened, user);
  await expect(heading(reopened, 'Payment successful')).toBeVisible();
  await button(reopened, 'Done').click();
  await expect(balance(reopened)).toHaveText('₦2,990.00');
  expect(await user.debits()).toHaveLength(1);
  expect(await reopened.evaluate(() => Object.keys(localStorage).join())).not.toContain(
    transfer.reference,
  );
});

test('a payment that never arrived is sent again under the same reference', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await loseNextRequest(page, '/payments');
  await confirmTransfer(page, '2000');
  const lost = page.waitForRequest('**/payments');
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment pending')).toBeVisible();

  await button(page, 'Try again').click();
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment successful')).toBeVisible();
  expect(await user.debits()).toMatchObject([{ reference: (await lost).postDataJSON().reference }]);
});

test('a payment that fails says that the money is back', async ({ page, createUser, sandbox }) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await sandbox.setSwitches({ payment: 'fail' });
  await openApp(page, user);
  await confirmTransfer(page, '2000');
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment failed')).toBeVisible();
  await expect(shown(page, /₦2,010.00 is back in your wallet/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦5,000.00');
});

test('"no money has left" is withdrawn once a second try may have arrived', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await loseNextRequest(page, '/payments');
  await confirmTransfer(page, '2000');
  await enterPin(page, user.transactionPin);
  await expect(shown(page, /no money has left your wallet/)).toBeVisible();

  await page.route('**/payments', async (route) => {
    await cutOffServer(page);
    await route.fetch();
    await route.abort();
  });
  await page.route('**/transactions?*', () => {});
  await button(page, 'Try again').click();
  await enterPin(page, user.transactionPin);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await expect(shown(page, /Please do not pay again/)).toBeVisible();
  await button(page, 'Done').click();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(heading(page, 'Payment successful')).toBeVisible();
  expect(await user.debits()).toHaveLength(1);
});

test('filling the form in again after no answer warns that the first may have been paid', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await loseNextAnswer(page, '/payments');
  await page.route('**/transactions?*', (route) => route.abort());
  await confirmTransfer(page, '2000');
  await expect(page.getByText('You may have paid already')).toBeHidden();
  await enterPin(page, user.transactionPin);
  await expect(shown(page, /Please do not pay again/)).toBeVisible();
  await button(page, 'Done').click();

  const sheet = await confirmTransfer(page, '2000');
  await expect(sheet).toContainText('Your earlier payment of ₦2,010.00 got no answer');
  await page.unrouteAll();
  await button(page, 'Check that payment').click();
  await expect(heading(page, 'Payment successful')).toBeVisible();
  expect(await user.debits()).toHaveLength(1);
});
