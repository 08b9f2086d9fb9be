import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, openApp, press } from './support/screens';
import {
  chooseMonthly2Gb,
  DAD,
  FUNDED,
  MONTHLY_2GB,
  MUM,
  payAndSee,
  resetTopUps,
  saveName,
} from './support/top-ups';
import { shown } from './support/transfers';

test.afterEach(resetTopUps);

async function openSeveral(page: Page) {
  await press(page, 'Airtime', 'More');
  await page.getByRole('button', { name: 'Several people at once' }).click();
}

test("several people are paid with one PIN, and their list is bought again at today's prices", async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await openApp(page, user);
  await openSeveral(page);
  await button(page, 'Add data').click();
  await field(page, 'Phone number').fill(MUM);
  await chooseMonthly2Gb(page);
  await press(page, 'Add to list', 'Add airtime');
  await field(page, 'Phone number').fill(DAD);
  await press(page, '₦500', 'Add to list', 'Save this list');
  await field(page, 'List name').fill('Family');
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved as Family')).toBeVisible();
  await snap('several-people');

  await sandbox.post('/control/top-ups', { glo: 'failing' });
  await button(page, 'Continue with ₦2,000').click();
  await snap('several-people-confirm');
  await payAndSee(page, user, '1 of 2 delivered');
  expect(await user.balanceKobo()).toBe(naira(18_500));

  await sandbox.post('/control/top-ups', { glo: 'ok' });
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_700) });
  await button(page, 'Done').click();
  await openSeveral(page);
  await page.getByRole('button', { name: /^Family/ }).click();
  await button(page, 'Continue with ₦2,200').click();
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, withdrawn: true });
  await enterPin(page, user.transactionPin);
  await press(page, 'Use 2.7 GB, 30 days for ₦2,000', 'Continue with ₦2,500');
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(16_000));
});
