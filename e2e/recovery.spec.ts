import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { SandboxControls } from './support/sandbox';
import {
  backgroundAndReturn,
  button,
  enterPin,
  field,
  heading,
  openSetting,
  signInInApp,
  unlock,
} from './support/screens';
import { refreshTokenIn } from './support/session';
import type { TestUser } from './support/users';

const NEW_PASSWORD = 'suya on a saturday';

async function proveSim(page: Page, sandbox: SandboxControls, user: TestUser, forgotten: string) {
  await page.getByRole('radio', { name: forgotten }).click();
  await button(page, 'Send code').click();
  await field(page, 'SMS code').fill(await sandbox.smsCode(user.phone));
}

async function givePassword(page: Page, label: string, password: string) {
  await field(page, label).fill(password);
  await button(page, 'Continue').click();
}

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
  openWallet,
}) => {
  const user = await openWallet();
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
  openWallet,
  api,
}) => {
  const user = await openWallet();
  await openSetting(page, 'Forgot a PIN or password');
  await proveSim(page, sandbox, user, 'Both PINs');
  await givePassword(page, 'Password', user.password);
  await enterPin(page, '4455' + '4455' + '6677' + '6677');
  await expect(heading(page, 'Your new PINs are waiting')).toBeVisible();

  await page.reload();
  await button(page, 'Cancel the reset').click();
  await expect(page.getByText(/Both PINs will be reset/)).toHaveCount(0);
  const refreshToken = await refreshTokenIn(page);
  expect(await api.post('/auth/recovery/pending', { refreshToken })).toEqual({ effectiveAt: null });
  await unlock(page, user);
});
