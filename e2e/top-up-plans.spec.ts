import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, field, openApp, press } from './support/screens';
import {
  bundleTiles,
  buyAgainCard,
  buyData,
  changeNetwork,
  confirmSheet,
  DAD,
  FUNDED,
  MUM,
  payAndSee,
  radio,
  resetTopUps,
  saveName,
  tileNames,
  validityTab,
} from './support/top-ups';
import { shown } from './support/transfers';

test.afterEach(resetTopUps);

const WEEKLY_1GB = 'mtn-1024mb-168h';

test('real plans show their parts, and a router plan warns before it is paid for', async ({
  page,
  openWallet,
  sandbox,
  snap,
}) => {
  const user = await openWallet({ balanceKobo: naira(30_000) });
  await button(page, 'Data').click();
  await validityTab(page, 'Monthly').click();
  await expect(radio(page, /^5 GB \+ 2 GB at night, 30 days, ₦3,000, ₦600\/GB/)).toContainText(
    '+2 GB night',
  );

  await press(page, 'Sort bundles', 'Lowest price per GB');
  await expect.poll(async () => (await tileNames(page)())[0]).toBe('75 GB, 30 days');
  await expect(radio(page, /^75 GB, 30 days, ₦18,000, ₦240\/GB, best value/)).toBeVisible();

  await field(page, 'Search bundles').fill('router');
  await expect(radio(page, /^Unlimited at 25 Mbps, 30 days, router only/)).toBeVisible();
  await radio(page, /^120 GB, 30 days, router only, ₦24,000, ₦200\/GB$/).click();
  await snap('data-routers');
  await button(page, 'Continue').click();
  await expect(confirmSheet(page)).toContainText('for routers only, and will not work in a phone');
  await payAndSee(page, user);

  await sandbox.post('/control/bundles', { code: 'mtn-122880mb-720h-router', withdrawn: true });
  await press(page, 'View receipt', 'Buy again');
  await expect(confirmSheet(page)).toContainText('The nearest is 75 GB, 30 days.');
});

test('an amount finds the most data for the time wanted', async ({ page, openWallet, snap }) => {
  const user = await openWallet(FUNDED);
  const firstTwo = async () => (await tileNames(page)()).slice(0, 2);
  await button(page, 'Data').click();
  await field(page, 'Search bundles').fill('500mb');
  await expect
    .poll(tileNames(page))
    .toEqual(['500 MB, 6 hours, night only', '500 MB, 1 day', '500 MB + 1 GB for video, 7 days']);
  await field(page, 'Search bundles').fill('500');
  await expect.poll(firstTwo).toEqual(['1 GB, 1 day', '500 MB, 1 day']);

  await field(page, 'Search bundles').fill('3000');
  await expect.poll(firstTwo).toEqual(['7 GB, 2 days', '6 GB, 7 days']);
  await validityTab(page, 'Longer').click();
  await expect(shown(page, 'Nothing like that for ₦3,000')).toBeVisible();
  await validityTab(page, 'A month+').click();
  await expect.poll(async () => (await firstTwo())[0]).toBe('5 GB + 2 GB at night, 30 days');
  await radio(page, /^5 GB/).click();
  await snap('data-budget');
  await button(page, 'Continue').click();
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(17_000));
});

test('a changed price is marked, and one cheaper plan is offered with the sum', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  for (let count = 0; count < 2; count += 1) await buyData(user, MUM, WEEKLY_1GB);
  await sandbox.post('/control/bundles', { code: WEEKLY_1GB, priceKobo: naira(900) });
  await openApp(page, user);
  await buyAgainCard(page, 'Mum').click();
  await expect(confirmSheet(page)).toContainText('is now ₦900. You last paid ₦800.');
  await press(page, 'Close', 'Data');
  await expect(radio(page, /^1 GB, 7 days, ₦900, was ₦800/)).toContainText('was ₦800');

  const offer = button(page, 'Save ₦100 with one plan');
  await field(page, 'Phone number').fill(MUM);
  await expect(offer).toBeVisible();
  await snap('data-advice');
  await field(page, 'Phone number').fill(user.phone);
  await expect(offer).toBeHidden();
  await field(page, 'Phone number').fill(MUM);
  await offer.click();
  await expect(page.getByRole('dialog')).toContainText(
    'The last 2 bundles for Mum came to 2 GB for ₦1,600. One plan of 2 GB, 30 days covers that for ₦1,500, which is ₦100 less.',
  );
  await button(page, 'Buy 2 GB for ₦1,500').click();
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(20_000 - 1_600 - 1_500));
});

const wholeTiles = (page: Page) => async () => {
  const list = (await page.getByTestId('bundles').boundingBox())!;
  return bundleTiles(page).evaluateAll(
    (tiles, { y, height }) =>
      tiles
        .map((tile) => tile.getBoundingClientRect())
        .filter(({ top, bottom }) => top >= y && bottom <= y + height).length,
    list,
  );
};

for (const [width, height, least] of [
  [390, 844, 9],
  [320, 568, 6],
] as const) {
  test(`${least} bundles show whole at ${width}×${height}`, async ({ page, createUser, snap }) => {
    const user = await createUser(FUNDED);
    await buyData(user, MUM);
    await page.setViewportSize({ width, height });
    // Failures in other tests on this demo would add a warning about the network.
    const allWell = { mtn: 'ok', airtel: 'ok', glo: 'ok', '9mobile': 'ok' };
    await page.route('**/top-ups/health', (route) => route.fulfill({ json: allWell }));
    await openApp(page, user);
    await button(page, 'Data').click();
    await expect(buyAgainCard(page, '0803 555 0101')).toBeVisible();

    const expectRoom = async () => {
      for (const tab of ['Daily', 'Monthly']) {
        await validityTab(page, tab).click();
        await expect(bundleTiles(page).first()).toContainText(
          tab === 'Daily' ? /hours|[12] day/ : '30 days',
        );
        await expect.poll(wholeTiles(page)).toBeGreaterThanOrEqual(least);
      }
    };
    await expectRoom();
    await snap(`data-room-${width}`);
    await changeNetwork(page, '9mobile');
    await expectRoom();
    // A new number, whose monthly plans each take a line more for their night data.
    await field(page, 'Phone number').fill(DAD);
    await expectRoom();
    await radio(page, /^1\.1 GB \+ 1\.5 GB at night/).click();
    await snap(`data-room-chosen-${width}`);
    await expect.poll(wholeTiles(page)).toBeGreaterThanOrEqual(least);
  });
}
