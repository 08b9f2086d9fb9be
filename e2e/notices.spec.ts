import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { issueCard, openCard } from './support/cards';
import { expect, test } from './support/fixtures';
import { enterPin, field, openApp, press } from './support/screens';

/** Watches from within the page, since a notice leaves too soon for a busy machine to poll it. */
const seenWithNoSheet = (page: Page, words: string) =>
  page.waitForFunction(
    (text) =>
      !document.querySelector('[role=dialog]') &&
      [...document.querySelectorAll('[role=alert]')].filter(({ textContent }) =>
        textContent.includes(text),
      ).length === 1,
    words,
  );

test('a refusal outlives the dialog that raised it', async ({ page, openWallet }) => {
  await openWallet();
  await press(page, 'Swap');
  await field(page, 'Airtime to swap').fill('1k');
  await press(page, 'Continue', 'Cancel swap');
  await page.route('**/swaps/*/cancel', (route) =>
    route.fulfill({ status: 422, json: { code: 'swap_verifying', message: 'It stays open.' } }),
  );
  await Promise.all([seenWithNoSheet(page, 'It stays open.'), press(page, 'Yes, cancel it')]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a banner and a confirmation outlive their sheets', async ({ page, createUser, sandbox }) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await issueCard(user, sandbox, naira(2_000));
  await openApp(page, user);
  await openCard(page);
  await press(page, 'Manage', 'Withdraw to wallet');
  await field(page, 'Amount').fill('1k');
  await press(page, 'Continue');

  const closedUnderBanner = page.waitForFunction(() => {
    const isUp = document.querySelector('[role=dialog] [role=alert]')?.textContent.includes('₦700');
    if (isUp) document.querySelector<HTMLElement>('[role=dialog] [aria-label=Close]')?.click();
    return isUp;
  });
  await Promise.all([
    closedUnderBanner,
    seenWithNoSheet(page, '₦700'),
    sandbox.credit(user.accountNumber, naira(700)),
  ]);

  // The withdrawal's own alert arrives at the same moment, and must not take its place.
  await press(page, 'Continue');
  await Promise.all([
    seenWithNoSheet(page, '₦1,000.00 is in your wallet'),
    enterPin(page, user.transactionPin),
  ]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
