import { fileURLToPath } from 'node:url';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { launchDemo } from '../scripts/demo-process';
import { cutOffServer } from './support/connection';
import { expect, test as base } from './support/fixtures';
import { backgroundAndReturn, button, enterPin, field, heading, press } from './support/screens';
import { confirmTransfer, shown, tab } from './support/transfers';

const BUSINESS_FILE = fileURLToPath(new URL('support/business.yaml', import.meta.url));

const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const demo = await launchDemo({ data: 'memory', env: { BUSINESS_FILE } });
      await provide(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

async function expectContacts(page: Page): Promise<void> {
  for (const name of ['Call support: 0201 234 5678', 'Email support: help@oja.example']) {
    await expect(page.getByRole('link', { name }).filter({ visible: true })).toHaveCount(1);
  }
}

test('the app sells what the operator sells, at their fees and limits', async ({
  page,
  openWallet,
  snap,
}) => {
  const user = await openWallet({ balanceKobo: naira(15_000) });
  await expect(page.getByRole('img', { name: 'Ọjà Pay' })).toBeVisible();
  await expect(button(page, 'Gift cards')).toBeVisible();
  for (const gone of [button(page, 'Swap'), button(page, 'Cards'), tab(page, 'Cards')]) {
    await expect(gone).toHaveCount(0);
  }
  await snap('business-home');

  await press(page, 'Airtime');
  await field(page, 'Amount').fill('100');
  await field(page, 'Amount').blur();
  await expect(shown(page, 'Airtime must be at least ₦200.')).toBeVisible();
  await press(page, 'Back');

  const sheet = await confirmTransfer(page, '10,000');
  await expect(sheet).toContainText(/Fee₦15\.00Stamp duty₦50\.00Total₦10,065\.00/);
  await snap('business-confirm');
  await enterPin(page, user.transactionPin);
  await press(page, 'View receipt');
  await expect(shown(page, 'Stamp duty')).toBeVisible();
  expect(await user.balanceKobo()).toBe(naira(4_935));
});

test('a payment at an old fee shows the new charges, and waits to be accepted', async ({
  page,
  openWallet,
}) => {
  await page.route('**/business', (route) => route.fulfill({ json: DEFAULT_BUSINESS }));
  const user = await openWallet({ balanceKobo: naira(15_000) });
  const sheet = await confirmTransfer(page, '10,000');
  await page.unroute('**/business');
  await enterPin(page, user.transactionPin);
  await expect(sheet).toContainText('It was ₦10,025.00 and is now ₦10,065.00.');
  await expect(sheet).toContainText(/Amount₦10,000\.00Fee₦15\.00Stamp duty₦50\.00/);
  await expect(tab(page, 'Cards').or(page.locator('[aria-label="Cards"]'))).toHaveCount(0);
  expect(await user.debits()).toEqual([]);
});

test('someone who is locked out or signed out can reach support, also offline', async ({
  page,
  openWallet,
  snap,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWallet();
  await backgroundAndReturn(page);
  await expectContacts(page);
  await snap('contacts-lock');

  await cutOffServer(page);
  await press(page, 'Not you?', 'Sign out');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expectContacts(page);
  await snap('contacts-sign-in');
  await press(page, 'Forgot your password or a PIN?');
  await expect(heading(page, 'What did you forget?')).toBeVisible();
  await expectContacts(page);
  await press(page, 'Back', 'Back');
  await expect(button(page, 'Create account')).toBeVisible();
  await expectContacts(page);
  await snap('contacts-welcome');
});
