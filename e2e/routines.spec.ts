import { naira } from '@money-transfer/core/money/naira';
import type { Routine } from '@money-transfer/core/top-ups/routines/api';
import { expect, test } from './support/fixtures';
import { dataLine, routinesOf, startDueRoutine, WEEKLY_1GB } from './support/people';
import { button, field, openApp, press, restart, row } from './support/screens';
import {
  buyAirtime,
  buyData,
  confirmSheet,
  DAD,
  FUNDED,
  MONTHLY_2GB,
  MUM,
  payAndSee,
  radio,
  readThrough,
  resetTopUps,
  saveName,
} from './support/top-ups';
import { shown } from './support/transfers';

const [ZIK, TOLU] = ['+2348035550404', '+2348035550505'];

test.afterEach(resetTopUps);

test('a routine is written, changed, skipped ahead, paused and removed', async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser(FUNDED);
  // Never today, when it would fall due at once.
  const day = new Date(Date.now() + 3 * 86_400_000).toLocaleDateString('en', { weekday: 'long' });
  await saveName(user, MUM, 'Mum');
  await buyData(user, MUM);
  await openApp(page, user);
  await press(page, 'People and routines', /^New routine/, 'Save routine');
  await expect(shown(page, 'Add at least one person.')).toBeVisible();

  await press(page, 'Choose people');
  await page.getByRole('switch', { name: /^Mum: MTN 2 GB/ }).click();
  await press(page, 'Done', 'Add airtime');
  await field(page, 'Phone number').fill(DAD);
  await press(page, '₦500', 'Add to routine');
  await radio(page, 'When it runs out').click();
  await press(page, 'Save routine');
  await expect(shown(page, /is for data bundles of two days or more/)).toBeVisible();
  await radio(page, 'Weekly').click();
  await press(page, /^Day of the week/);
  await page.getByRole('dialog').getByText(day).click();
  await snap('routine-form');
  await press(page, 'Save routine');
  await expect(shown(page, `Every ${day}`)).toBeVisible();

  const [first] = await routinesOf(user);
  await press(page, /^Skip \d/);
  await expect
    .poll(async () => Date.parse((await routinesOf(user))[0]!.nextAt!) - Date.parse(first!.nextAt!))
    .toBe(7 * 86_400_000);
  await page.getByRole('switch', { name: 'Paused' }).click();
  await expect(shown(page, /^Paused\. Nothing is paid/)).toBeVisible();
  await press(page, 'Change the routine', 'Remove Mum');
  await field(page, 'Routine name').fill('Dad');
  await press(page, 'Save routine', 'Remove the routine');
  expect(await routinesOf(user)).toMatchObject([
    { name: 'Dad', paused: true, lines: [{ phone: DAD }] },
  ]);
  await press(page, 'Remove');
  await expect(row(page, /^New routine On the 25th/)).toBeVisible();
  expect([await routinesOf(user), await user.balanceKobo()]).toEqual([[], naira(18_500)]);
});

test("a due routine's alert opens Confirm at today's prices, and one PIN pays it once", async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  for (const [phone, name] of [
    [MUM, 'Mum'],
    [ZIK, 'Zik'],
    [TOLU, 'Tolu'],
  ] as const)
    await saveName(user, phone, name);
  const phones = [MUM, ZIK, TOLU, user.phone];
  await startDueRoutine(
    user,
    await Promise.all(
      phones.map((phone) => dataLine(user, phone, phone === MUM ? MONTHLY_2GB : WEEKLY_1GB)),
    ),
  );
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_800) });
  await buyData(user, ZIK);
  await openApp(page, user);
  await snap('home-routine');

  await press(page, /^Alerts/, /“Family” is due\./);
  await expect(confirmSheet(page)).toContainText('Mum: It was ₦1,500 and is now ₦1,800.');
  await expect(confirmSheet(page)).toContainText('Left out: Zik (topped up on');
  await snap('routine-confirm');
  await press(page, 'Close', 'Skip Tolu this time');
  await expect(button(page, 'Include Tolu')).toBeVisible();
  await snap('routine-due');
  const [{ totalKobo }] = (await routinesOf(user)) as [Routine];
  await press(page, /^Continue with/);
  await expect(confirmSheet(page)).toContainText('Recipients2 numbers');
  await readThrough(page);
  await payAndSee(page, user);
  await expect(row(page, /^Tell/)).toHaveText([/Tell Mum/]);

  await press(page, 'Done', /^Alerts/, /“Family” is due\./);
  await expect(shown(page, /^Next on/)).toBeVisible();
  await expect(confirmSheet(page)).toBeHidden();
  expect(await user.balanceKobo()).toBe(naira(18_200) - totalKobo);
});

test('people, their pages and routines can be read offline', async ({ page, createUser }) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyData(user, MUM);
  await buyAirtime(user, MUM, 300);
  await startDueRoutine(user, [await dataLine(user, ZIK, WEEKLY_1GB)]);
  await openApp(page, user);
  await press(page, 'People and routines', /^Mum/);
  await expect(shown(page, '₦1,800')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain('receipts');

  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await restart(page, user);
  await press(page, 'People and routines', /^Mum Data should end on/);
  await expect(row(page, /^Usual data MTN 2 GB/)).toBeVisible();
  await expect(shown(page, '₦1,800')).toBeVisible();
  await press(page, 'Back', /^Family is due/);
  await expect(shown(page, 'When it runs out')).toBeVisible();
});
