import type { Page } from '@playwright/test';
import type { Api } from './support/api';
import { cutOffServer } from './support/connection';
import { expect, test } from './support/fixtures';
import {
  backgroundAndReturn,
  button,
  enterPin,
  heading,
  lockScreen,
  unlock,
} from './support/screens';
import { balance, confirmTransfer, tab } from './support/transfers';

/** 403 once the server has locked the browser's device. */
async function refreshStatus(page: Page, api: Api) {
  const { refreshToken } = await page.evaluate(() =>
    JSON.parse(localStorage['device.secret.session']),
  );
  return (await api.send('POST', '/auth/refresh', { refreshToken })).status;
}

test('five wrong transaction PINs lock payments for 30 minutes', async ({ page, openWallet }) => {
  const user = await openWallet({ balanceKobo: 500_000 });
  await confirmTransfer(page, '2000');
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(page, '0000');
    await expect(page.getByText(`${left} left`)).toBeVisible();
  }
  await enterPin(page, '0000');
  await expect(
    page
      .getByRole('dialog')
      .getByText(/Payments are locked for 30 minutes/)
      .first(),
  ).toBeVisible();

  const reply = page.waitForResponse('**/payments');
  await enterPin(page, user.transactionPin);
  expect((await reply).status()).toBe(423);
  expect(await user.balanceKobo()).toBe(500_000);
});

test('five wrong sign-in PINs sign the device out', async ({ page, openWallet }) => {
  await openWallet();
  await page.reload();
  await expect(page.getByText('5 attempts left')).toBeVisible();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(page, '0000');
    await expect(page.getByText(`Wrong PIN. ${left} left`)).toBeVisible();
  }
  await enterPin(page, '0000');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(page.getByText(/Too many wrong PINs/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/session|pinCheck/);
});

test('leaving the app locks it, on the screen and on the server', async ({
  page,
  openWallet,
  api,
}) => {
  await openWallet();
  await expect(balance(page)).toBeVisible();
  await backgroundAndReturn(page);
  await expect(balance(page)).toBeHidden();
  await expect.poll(() => refreshStatus(page, api)).toBe(403);
});

test('the lock keeps the place and the form, and forgets a half-typed PIN', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: 500_000 });
  await confirmTransfer(page, '2000');
  await enterPin(page, '00');
  await backgroundAndReturn(page);
  await expect(page.getByText('Confirm payment')).toBeHidden();
  await unlock(page, user);
  await enterPin(page, user.transactionPin);
  await expect.poll(() => user.balanceKobo()).toBe(299_000);
});

test('after an unlock Home shows what it had, then one reply makes it fresh', async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet({ balanceKobo: 100_000 });
  await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain(user.accountNumber);
  await page.goto('about:blank');
  await sandbox.credit(user.accountNumber, 50_000);

  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/auth/unlock', (route) => released.then(() => route.continue()));
  await page.route('**/overview', () => {});
  await page.goto('/app/');
  await enterPin(page, user.signInPin);
  await expect(balance(page)).toBeVisible();
  await expect(balance(page)).toHaveText('₦1,000.00');
  release();
  await expect(balance(page)).toHaveText('₦1,500.00');
});

test('offline, the PIN opens the cached screens until the server is back', async ({
  page,
  openWallet,
  api,
}) => {
  const user = await openWallet({ balanceKobo: 100_000 });
  await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain(user.accountNumber);
  await cutOffServer(page);
  await page.reload();
  await enterPin(page, '0000');
  await expect(page.getByText('Wrong PIN. 4 attempts left.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('4 attempts left')).toBeVisible();

  await unlock(page, user);
  await expect(balance(page)).toHaveText('₦1,000.00');
  await expect(page.getByText(/^As of /).first()).toBeVisible();
  await expect(page.getByText(/You are offline/)).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('You are back online. Unlock to continue.')).toBeVisible();
  expect(await refreshStatus(page, api)).toBe(403);
  await unlock(page, user);
  await expect(page.getByText(/^As of /)).toBeHidden();
});

test('a lock made in airplane mode reaches the server afterwards', async ({
  page,
  context,
  openWallet,
  api,
}) => {
  await openWallet();
  await context.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await backgroundAndReturn(page);
  await context.setOffline(false);
  await expect.poll(() => refreshStatus(page, api)).toBe(403);
  await expect(lockScreen(page)).toBeVisible();
});

test('an unlock refreshes what belongs to the user, and spends no data on catalogues', async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet();
  await tab(page, 'Send').click();
  await tab(page, 'Home').click();
  await expect
    .poll(() => page.evaluate(() => localStorage.cache))
    .toMatch(/^(?=.*"banks")(?=.*"bundles")/);
  await backgroundAndReturn(page);
  await sandbox.credit(user.accountNumber, 50_000);

  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await unlock(page, user);
  await expect(balance(page)).toHaveText('₦500.00');
  expect(asked.filter((path) => ['/banks', '/products'].includes(path))).toEqual([]);
});

test('two tabs take turns without signing anyone out, and sign out together', async ({
  page,
  context,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: 100_000 });
  const other = await context.newPage();
  await other.goto('/app/');
  // Each unlock renews the refresh token, and the server accepts only the last two.
  for (const current of [other, other, other, page, page, page, other]) {
    await current.bringToFront();
    await backgroundAndReturn(current);
    await unlock(current, user);
    await expect(balance(current)).toHaveText('₦1,000.00');
  }

  await backgroundAndReturn(other);
  await button(other, 'Not you?').click();
  await other.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(balance(page)).toHaveCount(0);
});
