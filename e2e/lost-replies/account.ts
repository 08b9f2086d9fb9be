import { SMS_RESEND_SECONDS } from '@money-transfer/core/money/limits';
import { expect, type Page } from '@playwright/test';
import {
  backgroundAndReturn,
  button,
  enterPin,
  field,
  heading,
  lockScreen,
  openSetting,
  press,
  startSignUp,
  unlock,
} from '../support/screens';
import { refreshTokenIn } from '../support/session';
import { textsWith, type Cases, type Scene } from './case';

const NEW_PASSWORD = 'suya on a saturday';

async function ask(page: Page, path: string, refreshToken: string): Promise<unknown> {
  return (await page.request.post(path, { data: { refreshToken } })).json();
}

const waitingReset = async (page: Page) =>
  ask(page, '/auth/recovery/pending', await refreshTokenIn(page));

const expectOneText = (scene: Scene, phone: string, words: string) =>
  expect.poll(() => textsWith(scene, phone, words)).toHaveLength(1);

/** First of all, so that the minute before a new code passes while the other cases run. */
export const FIRST_CASES: Cases = {
  async 'POST /auth/signup'(scene) {
    const { newPage: page, newcomer, sandbox } = scene;
    await startSignUp(page, newcomer);
    await expect(heading(page, 'Enter the code')).toBeVisible();
    await sandbox.smsCode(newcomer.phone);
    await expectOneText(scene, newcomer.phone, 'sign-up code');
  },
};

/** Last of all, since they change the user's secrets. */
export const ACCOUNT_CASES: Cases = {
  async 'POST /auth/recovery'(scene) {
    const { page, user } = scene;
    await openSetting(page, 'Forgot a PIN or password');
    await page.getByRole('radio', { name: 'Both PINs' }).click();
    await press(page, 'Send code');
    await expect(heading(page, 'Enter the code')).toBeVisible();
    await expectOneText(scene, user.phone, 'reset code');
  },

  async 'POST /auth/recovery/verify'({ page, user, sandbox }) {
    await field(page, 'SMS code').fill(await sandbox.smsCode(user.phone));
    await expect(field(page, 'Password')).toBeVisible();
  },

  async 'POST /auth/recovery/reset'(scene) {
    const { page, user } = scene;
    await field(page, 'Password').fill(user.password);
    await press(page, 'Continue');
    await enterPin(page, '4817' + '4817' + '6172' + '6172');
    await expect(heading(page, 'Your new PINs are waiting')).toBeVisible();
    expect(await waitingReset(page)).toEqual({ effectiveAt: expect.any(String) });
    await expectOneText(scene, user.phone, 'PIN reset requested');
  },

  async 'POST /auth/recovery/cancel'({ page, user }) {
    await page.reload();
    await press(page, 'Cancel the reset');
    await expect(page.getByText(/Both PINs will be reset/)).toHaveCount(0);
    expect(await waitingReset(page)).toEqual({ effectiveAt: null });
    await unlock(page, user);
  },

  async 'PUT /account/password'(scene) {
    const { page, user } = scene;
    await openSetting(page, 'Change password');
    await field(page, 'Current password').fill(user.password);
    await field(page, 'New password').fill(NEW_PASSWORD);
    await press(page, 'Save password');
    await expect(heading(page, 'Settings')).toBeVisible();
    await expectOneText(scene, user.phone, 'password was changed');
  },

  async 'PUT /account/pins/:name'(scene) {
    const { page, user } = scene;
    await openSetting(page, 'Change transaction PIN');
    // A wrong PIN costs one attempt, however often it was sent.
    await enterPin(page, '9053' + '6172' + '6172');
    await expect(page.getByText('Wrong transaction PIN. 4 attempts left.')).toBeVisible();
    await enterPin(page, user.transactionPin + '6172' + '6172');
    await expect(heading(page, 'Settings')).toBeVisible();
    await expectOneText(scene, user.phone, 'transaction PIN was changed');

    await openSetting(page, 'Change sign-in PIN');
    await enterPin(page, user.signInPin + '4817' + '4817');
    await expect(heading(page, 'Settings')).toBeVisible();
    await page.context().setOffline(true);
    await backgroundAndReturn(page);
    await enterPin(page, user.signInPin);
    await expect(page.getByText(/Wrong PIN/)).toBeVisible();
    await unlock(page, { signInPin: '4817' });
  },

  async 'POST /auth/resend'(scene) {
    const { newPage: page, newcomer } = scene;
    await button(page, 'Send a new code').click({ timeout: 2_000 * SMS_RESEND_SECONDS });
    await expect(page.getByRole('button', { name: /^Send a new code in/ })).toBeVisible();
    expect(await textsWith(scene, newcomer.phone, 'sign-up code')).toHaveLength(2);
  },

  async 'POST /auth/verify'({ newPage: page, newcomer, sandbox }) {
    await field(page, 'SMS code').fill(await sandbox.smsCode(newcomer.phone));
    await expect(heading(page, 'Set your PINs')).toBeVisible();
  },

  async 'POST /auth/pins'({ newPage: page, newcomer: { signInPin, transactionPin } }) {
    await enterPin(page, signInPin + signInPin + transactionPin + transactionPin);
    await expect(heading(page, 'Hello, Ada')).toBeVisible();
  },

  async 'POST /auth/lock'({ newPage: page, newcomer }) {
    await backgroundAndReturn(page);
    const refresh = async () => ask(page, '/auth/refresh', await refreshTokenIn(page));
    await expect.poll(refresh).toMatchObject({ code: 'device_locked' });
    await unlock(page, newcomer);
  },

  async 'POST /auth/signout'({ newPage: page }) {
    const refreshToken = await refreshTokenIn(page);
    await openSetting(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(heading(page, 'Sign in')).toBeVisible();
    await expect
      .poll(() => ask(page, '/auth/refresh', refreshToken))
      .toMatchObject({ code: 'signed_out' });
  },

  async 'POST /auth/signin'(scene) {
    const { newPage: page, newcomer, sandbox } = scene;
    await field(page, 'Phone number').fill(newcomer.phone);
    await field(page, 'Password').fill(newcomer.password);
    await press(page, 'Continue');
    await field(page, 'SMS code').fill(await sandbox.smsCode(newcomer.phone));
    await expect(lockScreen(page)).toBeVisible();
    await expectOneText(scene, newcomer.phone, 'sign-in code');
    await unlock(page, newcomer);
  },

  async 'POST /account/close'(scene) {
    const { newPage: page, newcomer } = scene;
    await openSetting(page, 'Close account');
    await press(page, 'Close my account');
    await enterPin(page, newcomer.transactionPin);
    await expect(page.getByText(/Your account is closed/)).toBeVisible();
    await expectOneText(scene, newcomer.phone, 'wallet is closed');
  },
};
