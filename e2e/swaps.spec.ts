import { naira } from '@money-transfer/core/money/naira';
import { formatPhone } from '@money-transfer/core/people/phone';
import type { Browser, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { backgroundAndReturn, button, field, heading, restart, unlock } from './support/screens';
import { balance, shown, transactionRows } from './support/transfers';

/** In a profile of its own: the page frames the app, which would lock the user's device. */
async function openSandboxPage(browser: Browser, url: string) {
  const page = await browser.newPage();
  await page.goto(url);
  return page;
}

async function startSwap(page: Page, amount: string) {
  await button(page, 'Swap').click();
  await field(page, 'Airtime to swap').fill(amount);
  await button(page, 'Continue').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
}

test('a swap survives the dialler and a restart, and pays when its parts add up', async ({
  page,
  browser,
  openWallet,
  sandbox,
  snap,
}) => {
  const user = await openWallet();
  await button(page, 'Swap').click();
  await field(page, 'Airtime to swap').fill('20,001');
  await button(page, 'Continue').click();
  await expect(shown(page, 'A swap can be at most ₦20,000.')).toBeVisible();
  await field(page, 'Airtime to swap').fill('N8000');
  await expect(shown(page, '80%')).toBeVisible();
  await expect(shown(page, '₦6,400.00')).toBeVisible();
  await snap('swap');
  await button(page, 'Continue').click();

  const dialStep = shown(page, new RegExp(`^Dial \\*321# from ${formatPhone(user.phone)}`));
  await expect(dialStep).toBeVisible();
  await expect(shown(page, /^MTN moves at most ₦5,000 at a time/)).toBeVisible();
  await snap('swap-instructions');
  await backgroundAndReturn(page);
  await unlock(page, user);
  await expect(dialStep).toBeVisible();
  await restart(page, user);
  await button(page, 'Swap').click();
  await button(page, 'Open your swap').click();
  await expect(shown(page, '0803 000 0000')).toBeVisible();

  const part = { senderPhone: user.phone, network: 'mtn', amountKobo: naira(5_000) };
  await sandbox.post('/control/swaps/airtime', part);
  await expect(heading(page, 'Send ₦3,000 airtime')).toBeVisible();
  await button(page, 'I have sent').click();
  await expect(shown(page, 'Verifying')).toBeVisible();
  expect(await user.balanceKobo()).toBe(0);

  const partner = await openSandboxPage(browser, sandbox.url);
  const row = partner.locator('#swap-list li', { hasText: user.phone });
  await expect(row).toContainText('₦3,000.00 to come');
  await row.getByRole('button', { name: 'Confirm' }).click();
  await expect(heading(page, '₦6,400 is in your wallet')).toBeVisible();
  await partner.close();
  await snap('swap-paid');
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦6,400.00');
  await expect(transactionRows(page, /^Airtime swap from/)).toHaveCount(1);
});

test('a rejected swap shows its reason and pays nothing', async ({
  page,
  browser,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet();
  await startSwap(page, '1000');
  await button(page, 'I have sent').click();

  const partner = await openSandboxPage(browser, sandbox.url);
  await partner.getByLabel('Reason to reject').fill('The line is <b>barred</b>.');
  const row = partner.locator('#swap-list li', { hasText: user.phone });
  await row.getByRole('button', { name: 'Reject' }).click();

  await expect(shown(page, 'Rejected')).toBeVisible();
  await partner.close();
  await expect(shown(page, 'The line is <b>barred</b>.')).toBeVisible();
  expect(await user.balanceKobo()).toBe(0);
});

test('a cancelled swap makes room for another, and none starts offline', async ({
  page,
  context,
  openWallet,
}) => {
  await openWallet();
  await startSwap(page, '1000');
  await button(page, 'Cancel swap').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'You cancelled it.')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Swap').click();
  await expect(page.getByRole('button', { name: /^₦1,000 MTN airtime.*Rejected/ })).toBeVisible();
  await expect(button(page, 'Continue')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Continue')).toBeDisabled();
});
