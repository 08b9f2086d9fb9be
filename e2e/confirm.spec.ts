import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, openApp, press } from './support/screens';
import {
  buyData,
  chooseMonthly2Gb,
  confirmSheet,
  FUNDED,
  MONTHLY_2GB,
  MUM,
  payAndSee,
  readThrough,
  resetTopUps,
  saveName,
} from './support/top-ups';

const WHOLE = { ratio: 0.99 };

test.use({ viewport: { width: 320, height: 568 } });
test.afterEach(resetTopUps);

test('on the smallest phone, no PIN is taken for what has not been seen', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyData(user, '08035550102');
  await openApp(page, user);
  await press(page, 'Data');
  await field(page, 'Phone number').fill('08035550102');
  await chooseMonthly2Gb(page);
  await press(page, 'Continue');

  const sheet = confirmSheet(page);
  const pad = button(page, '7');
  async function expectInView(...texts: (string | RegExp)[]) {
    for (const text of ['0803 555 0102', ...texts])
      await expect(sheet.getByText(text, { exact: true }).first()).toBeInViewport(WHOLE);
  }

  await expect(button(page, 'I understand')).toBeVisible();
  await expectInView('₦1,500.00', /one digit away from Mum/, /^You bought/);
  await expect(pad).toHaveCount(0);
  await snap('confirm-small-warnings');
  await press(page, 'I understand');

  await sheet.getByText('Total').scrollIntoViewIfNeeded();
  await expectInView('₦1,500.00', 'Total');
  await snap('confirm-small-pad');
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_650) });
  await enterPin(page, user.transactionPin);
  await expectInView('₦1,650.00', 'The price has changed', /^It was ₦1,500.00/);
  await expect(pad).toHaveCount(0);
  await snap('confirm-small-repriced');

  await press(page, 'Accept ₦1,650.00');
  await expectInView('₦1,650.00');
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(20_000 - 1_500 - 1_650));
});

test('warnings that fill the sheet are paged through before the pad', async ({
  page,
  createUser,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyData(user, '08035550102');
  await openApp(page, user);
  await press(page, 'Data');
  await field(page, 'Phone number').fill('08035550102');
  await chooseMonthly2Gb(page);
  await page.setViewportSize({ width: 320, height: 360 });
  await press(page, 'Continue');

  const last = confirmSheet(page).getByText(/^You bought/);
  await expect(button(page, 'Read on')).toBeVisible();
  await expect(last).not.toBeInViewport(WHOLE);
  while (await button(page, 'Read on').isVisible()) await press(page, 'Read on');
  await expect(button(page, 'I understand')).toBeVisible();
  await expect(last).toBeInViewport(WHOLE);
});

test('every number on a list is seen before the pad', async ({ page, createUser, snap }) => {
  const user = await createUser(FUNDED);
  await openApp(page, user);
  await press(page, 'Airtime', 'More', /Several people at once/);
  for (const phone of ['08035550111', '08035550222', '08035550333']) {
    await press(page, 'Add airtime');
    await field(page, 'Phone number').fill(phone);
    await press(page, '₦500', 'Add to list');
  }
  await press(page, 'Continue with ₦1,500');

  await expect(button(page, 'I understand')).toBeVisible();
  for (const phone of ['0803 555 0111', '0803 555 0333'])
    await expect(confirmSheet(page).getByText(phone)).toBeInViewport(WHOLE);
  await expect(button(page, '7')).toHaveCount(0);
  await snap('confirm-small-list');
  await readThrough(page);
  await payAndSee(page, user);
});
