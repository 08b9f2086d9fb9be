import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, field, heading, openApp, press } from './support/screens';
import { buyAirtime, buyData, FUNDED, MUM, saveName } from './support/top-ups';
import { shown } from './support/transfers';

test('airtime learns amounts, checks them, and says what is missing', async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(1_000) });
  for (const phone of [MUM, user.phone]) await buyAirtime(user, phone, 350);
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await expect(shown(page, 'Balance ₦300.00')).toBeVisible();
  for (const [typed, problem] of [
    ['49', /at least ₦50\./],
    ['50,001', /at most ₦50,000/],
    ['100.50', /whole naira/],
    ['100,50', /comma/],
  ] as const) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Continue').click();
    await expect(shown(page, problem)).toBeVisible();
  }
  await button(page, '₦350').click();
  await expect(shown(page, /₦50 short/)).toBeVisible();
  await snap('airtime-short');
  await button(page, 'Fund wallet').click();
  await expect(heading(page, 'Fund wallet')).toBeVisible();
});

test('spending is charted by month and by person', async ({ page, createUser, snap }) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyData(user, MUM);
  await buyAirtime(user, MUM, 300);
  await buyAirtime(user, user.phone, 200);
  await openApp(page, user);
  await press(page, 'Data', 'More');
  await page.getByRole('button', { name: /^Spending/ }).click();
  await expect(shown(page, 'Airtime ₦500 · Data ₦1,500')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([/\d{4}₦/, 'Mum₦1,800', 'My number₦200']);
  await snap('top-up-spending');
});
