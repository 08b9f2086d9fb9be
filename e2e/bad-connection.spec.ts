import type { Page as List } from '@money-transfer/core/api/common';
import type { Transaction } from '@money-transfer/core/api/transactions';
import { naira } from '@money-transfer/core/money';
import { isApiCall } from './support/bad-connection';
import { expect, test } from './support/fixtures';
import { button, enterPin, heading, openApp } from './support/screens';
import { confirmTransfer, shown } from './support/transfers';
import type { TestUser } from './support/users';

const debitsOf = async (user: TestUser) =>
  (await user.api.get<List<Transaction>>('/transactions')).items.filter(
    ({ direction }) => direction === 'out',
  );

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
