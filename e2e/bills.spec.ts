import type { Page as Listing } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, enterPin, field } from './support/screens';
import { confirmSheet, radio } from './support/top-ups';
import { balance, shown, transactionRows } from './support/transfers';
import type { TestUser } from './support/users';

const TOKEN = /^\d{4}( \d{4}){4}$/;

async function lastPayment({ api }: TestUser) {
  const { items } = await api.get<Listing<Transaction>>('/transactions');
  return api.get<Transaction>(`/transactions/${items[0]?.id}`);
}

async function verifyMeter(page: Page, meterNumber: string) {
  await button(page, 'Electricity').click();
  await page.getByRole('button', { name: /^Distribution company: / }).click();
  await page.getByRole('button', { name: /^Ikeja/ }).click();
  await field(page, 'Meter number').fill(meterNumber);
  await button(page, 'Verify').click();
}

async function payWith(page: Page, user: TestUser, shownOnConfirm: string) {
  await expect(confirmSheet(page)).toContainText(shownOnConfirm);
  await enterPin(page, user.transactionPin);
}

test('prepaid electricity shows its token to copy, and the receipt holds it', async ({
  page,
  context,
  openWallet,
  snap,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await openWallet({ balanceKobo: naira(2_990) });
  await verifyMeter(page, '0412 3456 789');
  await expect(shown(page, 'You get a token for this meter.')).toBeVisible();

  await field(page, 'Amount').fill('999');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Electricity must be at least ₦1,000.')).toBeVisible();
  await button(page, '₦1,000').click();
  await snap('electricity');
  await button(page, 'Continue').click();
  await payWith(page, user, '04123456789');

  await expect(shown(page, TOKEN)).toBeVisible();
  await snap('electricity-result');
  const grouped = await shown(page, TOKEN).innerText();
  await button(page, 'Copy token').click();
  const { token } = (await lastPayment(user)).detail;
  expect(grouped.replaceAll(' ', '')).toBe(token);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(token);

  await button(page, 'View receipt').click();
  await expect(button(page, 'Save PDF')).toBeVisible();
  await expect(shown(page, grouped)).toBeVisible();
  await expect(shown(page, '16.6 kWh')).toBeVisible();
  expect(await user.balanceKobo()).toBe(naira(1_990));
});

test('key change tokens come before the credit token', async ({ page, openWallet }) => {
  const user = await openWallet({ balanceKobo: naira(1_000) });
  await verifyMeter(page, '04123459902');
  await button(page, '₦1,000').click();
  await button(page, 'Continue').click();
  await payWith(page, user, 'prepaid');
  await expect(shown(page, /^(Key change token \d|Token|Bonus token)$/)).toHaveText([
    'Key change token 1',
    'Key change token 2',
    'Token',
    'Bonus token',
  ]);
});

test('a failed or outdated meter lookup blocks paying and says why', async ({
  page,
  openWallet,
  sandbox,
}) => {
  await openWallet({ balanceKobo: naira(5_000) });
  await verifyMeter(page, '04123450000');
  await expect(shown(page, 'Meter could not be verified')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();

  await sandbox.setSwitches({ lookup: 'down' });
  await field(page, 'Meter number').fill('04123456789');
  await button(page, 'Verify').click();
  await expect(shown(page, /^We cannot reach Ikeja Electric/)).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();

  await sandbox.setSwitches({ lookup: 'ok' });
  await button(page, 'Try again').click();
  await expect(button(page, 'Continue')).toBeEnabled();
  await radio(page, 'Postpaid').click();
  await expect(button(page, 'Continue')).toBeDisabled();
});

test('a TV bouquet is renewed once the customer has shown', async ({ page, openWallet, snap }) => {
  const user = await openWallet({ balanceKobo: naira(10_000) });
  await button(page, 'TV').click();
  await button(page, 'Verify').click();
  await expect(shown(page, 'Choose your provider.')).toBeVisible();
  await expect(shown(page, 'The smartcard number must be 8 to 14 digits.')).toBeVisible();

  await radio(page, 'GOtv').click();
  await field(page, 'Smartcard or IUC number').fill('7012345678');
  await button(page, 'Verify').click();
  await expect(shown(page, /^Current bouquet: GOtv \w+$/)).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('button', { name: /^Bouquet: / }).click();
  await page.getByRole('button', { name: /^GOtv Jolli/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await snap('cable-tv');
  await button(page, 'Continue').click();
  await payWith(page, user, '₦5,800.00');

  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦4,200.00');
  await expect(transactionRows(page, /^TV for .*Successful/)).toBeVisible();
});

test('a gift card shows its code and PIN, then again from its receipt', async ({
  page,
  openWallet,
  snap,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await button(page, 'Gift cards').click();
  await expect(button(page, 'Jumia')).toBeVisible();
  await snap('gift-brands');
  await button(page, 'Jumia').click();
  await snap('gift-denominations');
  await page.getByRole('button', { name: /Jumia ₦2,000 gift card/ }).click();
  await payWith(page, user, '₦2,000.00');

  await expect(button(page, 'Copy gift code')).toBeVisible();
  const { giftCode = 'missing', giftPin = 'missing' } = (await lastPayment(user)).detail;
  await expect(shown(page, giftCode)).toBeVisible();
  await expect(shown(page, giftPin)).toBeVisible();

  await button(page, 'Done').click();
  await transactionRows(page, /^Gift card: Jumia/).click();
  await expect(shown(page, giftCode)).toBeVisible();
  await expect(shown(page, giftPin)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(giftCode);
});
