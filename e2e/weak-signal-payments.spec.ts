import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { issueCard, openCard } from './support/cards';
import { spinners, weakenSignal } from './support/connection';
import { expect, test } from './support/fixtures';
import { button, field, openApp, press } from './support/screens';
import { chooseMonthly2Gb, FUNDED, MUM, payAndSee } from './support/top-ups';
import { balance, enterAccount, shown } from './support/transfers';
import type { TestUser } from './support/users';

/** The first send is lost on its way. The second arrives, and its answer is lost. */
async function payOnSecondTry(page: Page, user: TestUser) {
  await payAndSee(page, user, 'Payment pending');
  await expect(shown(page, /no money has left your wallet/)).toBeVisible();
  await button(page, 'Try again').click();
  await payAndSee(page, user);
  await expect(spinners(page)).toHaveCount(0);
  await button(page, 'Done').click();
}

test.describe('with two calls in three lost, the wallet is debited once', () => {
  test('for airtime', async ({ page, openWallet }) => {
    const user = await openWallet(FUNDED);
    await weakenSignal(page);
    await press(page, 'Airtime', '₦500', 'Continue');
    await payOnSecondTry(page, user);
    await expect(balance(page)).toHaveText('₦19,500.00');
    expect(await user.debits()).toMatchObject([{ type: 'airtime', amountKobo: naira(500) }]);
  });

  test('for data', async ({ page, openWallet }) => {
    const user = await openWallet(FUNDED);
    await weakenSignal(page);
    await button(page, 'Data').click();
    await chooseMonthly2Gb(page);
    await button(page, 'Continue').click();
    await payOnSecondTry(page, user);
    expect(await user.debits()).toMatchObject([{ type: 'data', amountKobo: naira(1_500) }]);
  });

  test('for each of several people', async ({ page, openWallet }) => {
    const user = await openWallet(FUNDED);
    await weakenSignal(page);
    await press(page, 'Airtime', 'More', /Several people at once/);
    for (const amount of ['₦100', '₦200', '₦500']) {
      await button(page, 'Add airtime').click();
      await field(page, 'Phone number').fill(MUM);
      await press(page, amount, 'Add to list');
    }
    await button(page, 'Continue with ₦800').click();
    await payOnSecondTry(page, user);
    expect(await user.debits()).toHaveLength(3);
    expect(await user.balanceKobo()).toBe(naira(19_200));
  });

  test('for a transfer, whose form outlives its failed lookups', async ({ page, openWallet }) => {
    const user = await openWallet(FUNDED);
    await weakenSignal(page);
    await enterAccount(page, '0123456789');
    await field(page, 'Amount').fill('2000');
    await field(page, 'Narration (optional)').fill('School fees');
    await expect(async () => {
      await button(page, 'Try again')
        .click({ timeout: 1_000 })
        .catch(() => undefined);
      await expect(button(page, 'Continue')).toBeEnabled({ timeout: 1_000 });
    }).toPass({ intervals: [0] });
    await button(page, 'Continue').click();
    await payOnSecondTry(page, user);
    expect(await user.debits()).toMatchObject([
      { type: 'transfer', amountKobo: naira(2_000), detail: { narration: 'School fees' } },
    ]);
  });

  test('for a card top-up', async ({ page, createUser, sandbox }) => {
    const user = await createUser(FUNDED);
    await issueCard(user, sandbox, naira(1_000));
    await openApp(page, user);
    await weakenSignal(page);
    await openCard(page);
    await button(page, 'Fund').click();
    await field(page, 'Amount').fill('700');
    await button(page, 'Continue').click();
    await payOnSecondTry(page, user);
    await expect(shown(page, '₦1,700.00')).toBeVisible();
    expect(await user.debits()).toMatchObject([
      { type: 'card_fund', amountKobo: naira(700) },
      { type: 'card_create' },
    ]);
  });
});
