import { expect, test } from './support/fixtures';
import {
  backgroundAndReturn,
  beginSignInElsewhere,
  button,
  enterPin,
  field,
  heading,
  openSetting,
  unlock,
} from './support/screens';

const NEW_PASSWORD = 'suya on a saturday';

test('the profile shows who is signed in, and the theme outlives a restart', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet();
  await openSetting(page, 'Profile');
  await expect(page.getByText(user.email)).toBeVisible();
  await button(page, 'Back').click();

  const ink = () =>
    page
      .getByRole('heading')
      .first()
      .evaluate((element) => getComputedStyle(element).color);
  const lightInk = await ink();
  await openSetting(page, 'Theme');
  await button(page, 'Dark').click();
  await page.reload();
  await expect.poll(ink).not.toBe(lightInk);
});

test('a changed sign-in PIN opens the app, offline too', async ({
  api,
  sandbox,
  page,
  context,
  openWallet,
}) => {
  const user = await openWallet();
  const { refreshToken } = await beginSignInElsewhere(api, sandbox, user);
  const otherDevice = async () =>
    (await api.send('POST', '/auth/refresh', { refreshToken })).status;
  expect(await otherDevice()).toBe(403);
  await openSetting(page, 'Change sign-in PIN');
  await enterPin(page, user.signInPin + user.transactionPin + user.transactionPin);
  await expect(page.getByText(/PIN must differ/)).toBeVisible();
  await enterPin(page, '4455' + '4455');
  await expect(heading(page, 'Settings')).toBeVisible();
  expect(await otherDevice()).toBe(401);

  await context.setOffline(true);
  await backgroundAndReturn(page);
  await unlock(page, { signInPin: '4455' });
});

test('changing the transaction PIN needs the current one, and the lock forgets it', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet();
  await openSetting(page, 'Change transaction PIN');
  await enterPin(page, '0000' + '6677' + '6677');
  await expect(page.getByText('Wrong transaction PIN. 4 attempts left.')).toBeVisible();
  await enterPin(page, user.transactionPin);
  await backgroundAndReturn(page);
  await unlock(page, user);
  await expect(heading(page, 'Enter your current PIN')).toBeVisible();
  await enterPin(page, user.transactionPin + '6677' + '6677');
  // The security alert takes the place of the screen's own notice, whenever it arrives.
  await expect(page.getByText(/^Your transaction PIN (is|was) changed/).first()).toBeVisible();
});

test('changing the password needs the current one', async ({ page, openWallet, api }) => {
  const user = await openWallet();
  await openSetting(page, 'Change password');
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByText('Wrong password. 9 attempts left.')).toBeVisible();
  await field(page, 'Current password').fill(user.password);
  await button(page, 'Save password').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  const signIn = await api.send('POST', '/auth/signin', {
    phone: user.phone,
    password: NEW_PASSWORD,
  });
  expect(signIn.status).toBe(200);
});

test('an account that has been emptied closes with the PIN alone', async ({ page, openWallet }) => {
  const user = await openWallet({ balanceKobo: 5_000 });
  await openSetting(page, 'Close account');
  await expect(page.getByText(/^You have ₦50.00 left/)).toBeVisible();
  await expect(button(page, 'Close my account')).toHaveCount(0);
  await button(page, 'Back').click();

  await user.pay({ type: 'airtime', amountKobo: 5_000, phone: user.phone, network: 'mtn' });
  await expect.poll(() => user.api.get('/account/closing')).toEqual({ blockers: [] });
  await openSetting(page, 'Close account');
  await button(page, 'Close my account').click();
  await enterPin(page, user.transactionPin);
  await expect(page.getByText(/Your account is closed/)).toBeVisible();
  expect((await user.api.send('GET', '/wallet')).status).toBe(401);
});
