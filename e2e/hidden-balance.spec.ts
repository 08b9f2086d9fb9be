import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { banner, bell, inboxRows } from './support/alerts';
import { issueCard, openCard } from './support/cards';
import { expect, test } from './support/fixtures';
import { field, heading, openApp, press, row } from './support/screens';
import { confirmTransfer, shown, transactionRows } from './support/transfers';

/** Every balance here ends in 77 kobo, and nothing that the screens below show as moved does. */
async function expectNoBalance(page: Page, where: string) {
  expect(await page.locator('body').innerHTML(), where).not.toMatch(/₦[\d,]+\.77/);
}

test('a hidden balance is on no screen, and in no spoken label', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(9_000) + 54 });
  await sandbox.credit(user.accountNumber, naira(100) + 27);
  const card = await issueCard(user, sandbox, naira(2_000) + 4);
  await card.run('authorise', naira(500) + 27);
  await openApp(page, user);
  await expect(shown(page, '₦6,100.77')).toBeVisible();
  await press(page, 'Hide balance');

  await sandbox.credit(user.accountNumber, naira(50));
  await expect(banner(page, '₦50')).toBeVisible();
  await expectNoBalance(page, 'the banner of money in');
  await card.run('capture', naira(10), { merchant: 'Bolt' });
  await expect(banner(page, 'Bolt')).toBeVisible();
  await expectNoBalance(page, 'any other banner');

  await transactionRows(page, /\+₦50\.00/).click();
  await expect(shown(page, 'Balance after')).toBeVisible();
  await expectNoBalance(page, 'a receipt');
  await press(page, 'Back');

  await bell(page).click();
  await expect(inboxRows(page, /is on hold/)).toBeVisible();
  await expectNoBalance(page, 'the inbox');
  await press(page, 'Back');

  await openCard(page);
  await expect(row(page, /On hold/)).toBeVisible();
  await expectNoBalance(page, 'the card');
  await press(page, 'Fund');
  await expect(field(page, 'Amount')).toBeVisible();
  await expectNoBalance(page, 'Fund');
  await press(page, 'Back', 'Manage', 'Withdraw to wallet');
  await field(page, 'Amount').fill('5k');
  await press(page, 'Continue');
  await expect(shown(page, /^This card has only/)).toBeVisible();
  await expectNoBalance(page, 'Manage and Withdraw');
  for (const [name, title] of [
    [/^Name and colour/, 'Name and colour'],
    [/^Terminate/, 'Terminate card'],
  ] as const) {
    await press(page, 'Back', name);
    await expect(heading(page, title)).toBeVisible();
    await expectNoBalance(page, title);
  }

  await press(page, 'Back', 'Back', 'Back');
  const sheet = await confirmTransfer(page, '9k');
  await expect(sheet).toContainText('Your wallet is ₦••• short');
});
