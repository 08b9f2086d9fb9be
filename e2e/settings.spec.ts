import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { SandboxControls } from './support/sandbox';
import {
  backgroundAndReturn,
  button,
  enterPin,
  field,
  heading,
  openApp,
  signInInApp,
  unlock,
} from './support/screens';
import type { TestUser } from './support/users';

const NEW_PASSWORD = 'suya on a saturday';

async function openSetting(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

async function proveSim(page: Page, sandbox: SandboxControls, user: TestUser, forgotten: string) {
  await page.getByRole('radio', { name: forgotten }).click();
  await button(page, 'Send code').click();
  await field(page, 'SMS code').fill(await sandbox.smsCode(user.phone));
}

async function givePassword(page: Page, label: string, password: string) {
  await field(page, label).fill(password);
  await button(page, 'Continue').click();
}

test('the profile shows who is signed in, and the theme outlives a restart', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  await openApp(page, user);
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

test('a changed sign-in PIN opens the app, offline too', async ({ page, context, createUser }) => {
  const user = await createUser();
  await openApp(page, user);
  await openSetting(page, 'Change sign-in PIN');
  await enterPin(page, user.signInPin + user.transactionPin + user.transactionPin);
  await expect(page.getByText(/PIN must differ/)).toBeVisible();
  await enterPin(page, '4455' + '4455');
  await expect(heading(page, 'Settings')).toBeVisible();
  expect((await user.api.send('GET', '/wallet')).status).toBe(401);

  await context.setOffline(true);
  await backgroundAndReturn(page);
  await unlock(page, { signInPin: '4455' });
});

test('changing the transaction PIN needs the current one, and the lock forgets it', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  await openApp(page, user);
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

test('changing the password needs the current one', async ({ page, createUser, api }) => {
  const user = await createUser();
  await openApp(page, user);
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

test('a forgotten password is reset with the code and both PINs', async ({
  page,
  sandbox,
  createUser,
}) => {
  const user = await createUser();
  await page.goto('/app/');
  await button(page, 'Sign in').click();
  await field(page, 'Phone number').fill(user.phone);
  await button(page, 'Forgot your password or a PIN?').click();
  await proveSim(page, sandbox, user, 'Password');
  await givePassword(page, 'New password', NEW_PASSWORD);
  await enterPin(page, user.signInPin + user.transactionPin);
  await expect(heading(page, 'Your password is reset')).toBeVisible();
  await button(page, 'Done').click();
  await signInInApp(page, sandbox, { ...user, password: NEW_PASSWORD });
  await expect(heading(page, 'New phone')).toBeVisible();
});

test('a forgotten sign-in PIN is reset from the Lock screen', async ({
  page,
  sandbox,
  createUser,
}) => {
  const user = await createUser();
  await openApp(page, user);
  await backgroundAndReturn(page);
  await button(page, 'Forgot PIN?').click();
  await proveSim(page, sandbox, user, 'Sign-in PIN');
  await givePassword(page, 'Password', 'not my password');
  await enterPin(page, user.transactionPin + '4455' + '4455');
  await expect(page.getByText('Wrong password. 9 attempts left.')).toBeVisible();
  await givePassword(page, 'Password', user.password);
  await enterPin(page, user.transactionPin + '4455' + '4455');
  await button(page, 'Done').click();
  await unlock(page, { signInPin: '4455' });
  await expect(heading(page, 'Hello, Ada')).toBeVisible();
});

test('a reset of both PINs waits, and a locked phone can cancel it', async ({
  page,
  sandbox,
  createUser,
  api,
}) => {
  const user = await createUser();
  await openApp(page, user);
  await openSetting(page, 'Forgot a PIN or password');
  await proveSim(page, sandbox, user, 'Both PINs');
  await givePassword(page, 'Password', user.password);
  await enterPin(page, '4455' + '4455' + '6677' + '6677');
  await expect(heading(page, 'Your new PINs are waiting')).toBeVisible();

  await page.reload();
  await button(page, 'Cancel the reset').click();
  await expect(page.getByText(/Both PINs will be reset/)).toHaveCount(0);
  const { refreshToken } = user;
  expect(await api.post('/auth/recovery/pending', { refreshToken })).toEqual({ effectiveAt: null });
  await unlock(page, user);
});

test('an account closes only once it is empty', async ({ page, createUser }) => {
  const user = await createUser({ balanceKobo: 5_000 });
  await openApp(page, user);
  await openSetting(page, 'Close account');
  await expect(page.getByText('Send out or spend the ₦50.00 in your wallet.')).toBeVisible();
  await expect(button(page, 'Close my account')).toBeDisabled();
  await button(page, 'Back').click();

  await user.pay({ type: 'airtime', amountKobo: 5_000, phone: user.phone, network: 'mtn' });
  await expect.poll(() => user.api.get('/account/closing')).toEqual({ blockers: [] });
  await openSetting(page, 'Close account');
  await button(page, 'Close my account').click();
  await enterPin(page, user.transactionPin);
  await expect(page.getByText(/Your account is closed/)).toBeVisible();
  expect((await user.api.send('GET', '/wallet')).status).toBe(401);
});
