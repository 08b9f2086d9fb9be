import type { Page as List } from '@money-transfer/core/api/common';
import type { Transaction } from '@money-transfer/core/api/transactions';
import { naira } from '@money-transfer/core/money';
import type { Locator, Page } from '@playwright/test';
import { isApiCall, spoilConnection } from './support/bad-connection';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, heading, openApp } from './support/screens';
import {
  balance,
  confirmTransfer,
  enterAccount,
  shown,
  tab,
  transactionRows,
} from './support/transfers';
import type { TestUser } from './support/users';

const debitsOf = async (user: TestUser) =>
  (await user.api.get<List<Transaction>>('/transactions')).items.filter(
    ({ direction }) => direction === 'out',
  );

/** Does what a person would until `goal` shows: presses "Try again", and gives the PIN if asked. */
async function persevere(page: Page, user: TestUser, goal: Locator) {
  const quickly = { timeout: 1_000 };
  const sheet = page.getByRole('dialog', { name: 'Confirm payment' });
  await expect(async () => {
    if (await button(page, 'Try again').isVisible()) await button(page, 'Try again').click(quickly);
    if (await sheet.getByText('Enter your transaction PIN').isVisible()) {
      await enterPin(page, user.transactionPin);
    }
    await expect(goal).toBeVisible(quickly);
  }).toPass({ timeout: 120_000, intervals: [100] });
}

test('with two calls in three lost, forms survive, spinners end and each payment is made once', async ({
  page,
  createUser,
}) => {
  test.slow();
  const user = await createUser({ balanceKobo: naira(5_000) });
  await openApp(page, user);
  const lostCount = await spoilConnection(page, ['request lost', 'reply lost', 'delivered']);
  const paid = heading(page, 'Payment successful');

  await enterAccount(page, '0123456789');
  await field(page, 'Amount').fill('2000');
  await field(page, 'Narration (optional)').fill('School fees');
  await persevere(page, user, button(page, 'Save as beneficiary'));
  await expect(field(page, 'Amount')).toHaveValue(/^2,?000/);
  await button(page, 'Continue').click();
  await persevere(page, user, paid);
  await button(page, 'Done').click();

  for (const label of ['Airtime', '₦100', 'Continue']) await button(page, label).click();
  await persevere(page, user, paid);
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦2,890.00');

  await tab(page, 'History').click();
  await persevere(page, user, transactionRows(page).nth(2));
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  expect(await debitsOf(user)).toMatchObject([
    { type: 'airtime', amountKobo: naira(100) },
    { type: 'transfer', amountKobo: naira(2_000), detail: { narration: 'School fees' } },
  ]);
  expect(lostCount()).toBeGreaterThan(10);
});

test('"no money has left" is withdrawn once a second try may have arrived', async ({
  page,
  createUser,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await openApp(page, user);
  await page.route('**/payments', (route) => route.abort(), { times: 1 });
  await confirmTransfer(page, '2000');
  await enterPin(page, user.transactionPin);
  await expect(shown(page, /no money has left your wallet/)).toBeVisible();

  await page.route('**/payments', async (route) => {
    await page.route(isApiCall, (later) => later.abort());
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
  expect(await debitsOf(user)).toHaveLength(1);
});

test('filling the form in again after no answer warns that the first may have been paid', async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await openApp(page, user);
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()));
  await page.route('**/transactions?*', (route) => route.abort());
  await confirmTransfer(page, '2000');
  await expect(page.getByText('You may have paid already')).toBeHidden();
  await enterPin(page, user.transactionPin);
  await expect(shown(page, /Please do not pay again/)).toBeVisible();
  await button(page, 'Done').click();

  const sheet = await confirmTransfer(page, '2000');
  await expect(sheet).toContainText('Your earlier payment of ₦2,010.00 got no answer');
  await snap('confirm-after-no-answer');
  await page.unrouteAll();
  await button(page, 'Check that payment').click();
  await expect(heading(page, 'Payment successful')).toBeVisible();
  expect(await debitsOf(user)).toHaveLength(1);
});
