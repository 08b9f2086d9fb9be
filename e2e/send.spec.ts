import type { Page as List } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import {
  backgroundAndReturn,
  button,
  copied,
  enterPin,
  field,
  heading,
  restart,
  unlock,
} from './support/screens';
import { balance, confirmTransfer, enterAccount, shown, tab } from './support/transfers';

test('a transfer costs its fee, and its receipt lists the name and reference', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  const sheet = await confirmTransfer(page, '₦2,000', 'Rent');
  await expect(sheet).toContainText('Fee₦10.00Total₦2,010.00');
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment successful')).toBeVisible();

  const { items } = await user.api.get<List<Transaction>>('/transactions?type=transfer');
  expect(items).toHaveLength(1);
  await button(page, 'View receipt').click();
  await expect(shown(page, items[0]!.counterparty.name)).toBeVisible();
  const { reference } = items[0]!;
  await expect(shown(page, `${reference.slice(0, 8)}…${reference.slice(-6)}`)).toBeVisible();
  expect(await copied(page, 'reference')).toBe(reference);

  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦2,990.00');
  await tab(page, 'Send').click();
  await expect(field(page, 'Amount')).toHaveValue('');
});

test('an account that cannot be verified blocks paying, and an outage reads differently', async ({
  page,
  openWallet,
  sandbox,
}) => {
  await openWallet({ balanceKobo: naira(5_000) });
  await enterAccount(page, '0123450000');
  await field(page, 'Amount').fill('2000');
  await expect(shown(page, /Account could not be verified/)).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();

  await sandbox.setSwitches({ lookup: 'down' });
  await field(page, 'Account number').fill('012 345 6789');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(shown(page, /Account could not be verified/)).toBeHidden();
  await expect(button(page, 'Continue')).toBeDisabled();

  await sandbox.setSwitches({ lookup: 'ok' });
  await button(page, 'Try again').click();
  await expect(button(page, 'Continue')).toBeEnabled();
});

test('a bad amount is explained at its field, and a shortfall leads to Fund wallet', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(1_000) });
  await enterAccount(page, '0123456789');
  for (const [typed, message] of [
    ['100,50', /The comma in 100,50 is unclear/],
    ['99', /A transfer must be at least ₦100/],
  ] as const) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Continue').click();
    await expect(shown(page, message)).toBeVisible();
  }

  await field(page, 'Amount').fill('1,500');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Your wallet is ₦510 short of this payment.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Fund wallet' }).click();
  await expect(heading(page, 'Fund wallet')).toBeVisible();
  await expect(shown(page, user.accountNumber)).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Amount')).toHaveValue('1,500');
});

test('the lock hides Confirm and forgets its digits; wrong PINs count down', async ({
  page,
  openWallet,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  const sheet = await confirmTransfer(page, '2000');
  await enterPin(page, '73');
  await backgroundAndReturn(page);
  await expect(sheet).toBeHidden();
  await unlock(page, user);
  await expect(sheet.getByLabel('0 of 4 digits entered')).toBeVisible();

  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(page, '0000');
    await expect(sheet).toContainText(`Wrong PIN. ${left} left.`);
  }
  await enterPin(page, '0000');
  await expect(sheet).toContainText('Payments are locked for 30 minutes.');
  const refused = page.waitForResponse('**/payments');
  await enterPin(page, user.transactionPin);
  expect((await refused).status()).toBe(423);
  expect(await user.balanceKobo()).toBe(naira(5_000));
});

test('a beneficiary is saved, fills the form, and is removed', async ({ page, openWallet }) => {
  const user = await openWallet();
  await enterAccount(page, '0123456789');
  await expect(shown(page, /add your first beneficiary/)).toBeVisible();
  await button(page, 'Save as beneficiary').click();
  const saved = page.getByRole('button', { name: /^(?!Bank:).*, Zenith/ });
  await expect(saved).toBeVisible();

  await restart(page, user);
  await tab(page, 'Send').click();
  await saved.click();
  await expect(field(page, 'Account number')).toHaveValue('0123456789');
  await expect(button(page, 'Continue')).toBeEnabled();
  await expect(button(page, 'Save as beneficiary')).toBeHidden();

  await button(page, 'Manage').click();
  await page.getByRole('button', { name: /^Remove / }).click();
  await button(page, 'Remove').click();
  await expect(shown(page, /add your first beneficiary/)).toBeVisible();
});
