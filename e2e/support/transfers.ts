import { expect, type Locator, type Page } from '@playwright/test';
import { button, field } from './screens';

export const tab = (page: Page, name: string): Locator =>
  page.getByRole('tab', { name, exact: true });

export const balance = (page: Page): Locator => page.getByTestId('balance');

/** Skips the tabs and screens that are not in front. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

/** The rows of Home or History whose spoken label matches. */
export const transactionRows = (page: Page, label: RegExp = /₦/): Locator =>
  page
    .getByRole('button', { name: label })
    .and(page.getByRole('button', { name: /, \d+:\d\d [ap]m$/ }));

export async function enterAccount(page: Page, accountNumber: string): Promise<void> {
  await tab(page, 'Send').click();
  await chooseAccount(page, accountNumber);
}

export async function chooseAccount(page: Page, accountNumber: string): Promise<void> {
  await page.getByRole('button', { name: /^Bank: / }).click();
  await field(page, 'Search banks').fill('zenith');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Zenith/ })
    .click();
  await field(page, 'Account number').fill(accountNumber);
}

/** From any tab to the Confirm sheet of a transfer. */
export async function confirmTransfer(
  page: Page,
  amount: string,
  narration = '',
): Promise<Locator> {
  await enterAccount(page, '0123456789');
  await field(page, 'Amount').fill(amount);
  await field(page, 'Narration (optional)').fill(narration);
  await button(page, 'Continue').click();
  const sheet = page.getByRole('dialog', { name: 'Confirm payment' });
  await expect(sheet).toBeVisible();
  return sheet;
}
