import { naira } from '@money-transfer/core/money/naira';
import { expect } from '@playwright/test';
import { enterPin, field, heading, openSetting, press, signInInApp } from '../support/screens';
import { shown } from '../support/transfers';
import { goHome, textsWith, type Cases, type Scene } from './case';

const expectOneText = (scene: Scene, words: string) =>
  expect.poll(() => textsWith(scene, scene.user.phone, words)).toHaveLength(1);

/** They end on Home, with the user's limits as they were. */
export const SECURITY_CASES: Cases = {
  async 'PATCH /account/limits'(scene) {
    const { page, user } = scene;
    await goHome(scene);
    await openSetting(page, 'Limits');
    await press(page, /My daily limit/);
    await field(page, 'Amount').fill('90000');
    await press(page, 'Save');
    await expect(shown(page, '₦90,000 a day')).toBeVisible();
    expect(await user.api.get('/account/limits')).toMatchObject({ ownDailyMaxKobo: naira(90_000) });
  },

  async 'POST /account/limits/loosening'(scene) {
    const { page, user } = scene;
    await press(page, /My daily limit/, 'Turn off');
    await enterPin(page, user.transactionPin);
    await expect(heading(page, 'Enter the code')).toBeVisible();
    await expectOneText(scene, 'higher limits code');
  },

  async 'POST /account/limits/loosening/confirm'(scene) {
    const { page, user, sandbox } = scene;
    await field(page, 'SMS code').fill(await sandbox.smsCode(user.phone));
    await expect(shown(page, 'Off')).toBeVisible();
    await expectOneText(scene, 'Own daily limit removed');
    await press(page, 'Back');
  },

  async 'POST /account/freeze'(scene) {
    await press(scene.page, /Freeze my wallet/, 'Freeze');
    await expect(shown(scene.page, /^Your wallet is frozen/)).toBeVisible();
    await expectOneText(scene, 'Wallet frozen');
  },

  async 'POST /auth/freeze'(scene) {
    const { page, user, sandbox } = scene;
    await press(page, 'I lost my phone');
    await field(page, 'Phone number').fill(user.phone);
    await field(page, 'Password').fill(user.password);
    await press(page, 'Freeze my wallet');
    await expect(heading(page, 'Your wallet is frozen')).toBeVisible();
    await expectOneText(scene, 'Wallet frozen');
    await press(page, 'Done');
    await signInInApp(page, sandbox, user);
    await enterPin(page, user.signInPin + user.transactionPin);
    await expect(heading(page, 'Hello, Ada')).toBeVisible();
  },
};
