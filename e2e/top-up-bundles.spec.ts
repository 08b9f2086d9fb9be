import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, heading, press, unlock } from './support/screens';
import {
  changeNetwork,
  chooseMonthly2Gb,
  confirmSheet,
  FUNDED,
  MONTHLY_2GB,
  payAndSee,
  radio,
  resetTopUps,
  tileNames,
  validityTab,
} from './support/top-ups';
import { shown } from './support/transfers';

test.afterEach(resetTopUps);

test.describe('bundles', () => {
  test('are searched, sorted, marked and starred', async ({ page, openWallet }) => {
    await openWallet(FUNDED);
    await press(page, 'Data', 'Continue');
    await expect(shown(page, 'Choose a bundle.')).toBeVisible();
    await field(page, 'Search bundles').fill('2gb');
    await expect.poll(tileNames(page)).toEqual(['2 GB, 2 days', '2 GB, 30 days']);
    await button(page, 'Clear search').click();

    await validityTab(page, 'Weekly').click();
    await press(page, 'Sort bundles', 'Most data');
    await expect.poll(async () => (await tileNames(page)())[0]).toBe('15 GB, 7 days');
    await radio(page, /^11 GB.*best value/).click();
    await page.getByRole('checkbox', { name: 'Favourite' }).click();
    await validityTab(page, 'Favourites').click();
    await expect.poll(tileNames(page)).toEqual(['11 GB, 7 days']);
    await expect(shown(page, /sample bundles/)).toBeVisible();
  });

  test('can be browsed offline, though Data was never opened', async ({
    page,
    context,
    openWallet,
  }) => {
    const user = await openWallet(FUNDED);
    await page.waitForFunction(() => localStorage.getItem('cache')?.includes('mtn-2048mb-720h'));
    await page.reload();
    await expect(heading(page, 'Welcome back')).toBeVisible();
    await context.setOffline(true);
    await unlock(page, user);
    await button(page, 'Data').click();
    await changeNetwork(page, 'Glo');
    await radio(page, /^1 GB \+ 1 GB at night, 2 days, ₦500/).click();
    await field(page, 'Search bundles').fill('400');
    await expect.poll(async () => (await tileNames(page)())[0]).toBe('1 GB, 1 day');
    await expect(button(page, 'Continue')).toBeDisabled();
  });

  test('are confirmed again when repriced, and replaced when withdrawn', async ({
    page,
    openWallet,
    sandbox,
    snap,
  }) => {
    const user = await openWallet(FUNDED);
    await button(page, 'Data').click();
    await chooseMonthly2Gb(page);
    await button(page, 'Continue').click();

    await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_650) });
    await enterPin(page, user.transactionPin);
    await expect(confirmSheet(page)).toContainText('It was ₦1,500.00 and is now ₦1,650.00');
    await button(page, 'Accept ₦1,650.00').click();
    await sandbox.post('/control/bundles', { code: MONTHLY_2GB, withdrawn: true });
    await enterPin(page, user.transactionPin);
    await expect(confirmSheet(page)).toContainText(
      'no longer on sale. The nearest is 2.7 GB, 30 days',
    );
    await snap('data-replacement');
    expect(await user.balanceKobo()).toBe(naira(20_000));
    await button(page, 'Accept ₦2,000.00').click();
    await payAndSee(page, user);
    expect(await user.balanceKobo()).toBe(naira(18_000));
  });
});

test("the sandbox's page reprices a bundle and breaks a network", async ({ page, sandbox }) => {
  await page.goto(sandbox.url);
  await page.getByLabel('Sample bundle').selectOption(MONTHLY_2GB);
  await page.getByLabel('New price', { exact: true }).fill('1,650');
  await button(page, 'Reprice').click();
  await expect(page.getByText('MTN 2 GB, 30 days is now ₦1,650.00.')).toBeVisible();
  await page.getByRole('combobox', { name: 'Glo', exact: true }).selectOption('failing');
  await expect
    .poll(() => sandbox.get('/control/top-ups'))
    .toMatchObject({ glo: 'failing', mtn: 'ok' });
});
