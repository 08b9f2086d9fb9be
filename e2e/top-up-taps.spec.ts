import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { dataLine, startDueRoutine, WEEKLY_1GB } from './support/people';
import { button, openApp, press, row } from './support/screens';
import {
  buyAgainCard,
  buyAirtime,
  buyData,
  chooseMonthly2Gb,
  confirmSheet,
  MONTHLY_2GB,
  DAD,
  FUNDED,
  MUM,
  payAndSee,
  radio,
  saveName,
  validityTab,
} from './support/top-ups';

const PIN_TAPS = 4;

async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    document.addEventListener('pointerdown', () => (taps.count += 1), true);
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

test.describe('taps from Home', () => {
  test('airtime for oneself takes three', async ({ page, openWallet, snap }) => {
    const user = await openWallet(FUNDED);
    const taps = await countTaps(page);
    await press(page, 'Airtime', '₦500');
    await snap('airtime');
    await button(page, 'Continue').click();
    await payAndSee(page, user);
    expect((await taps()) - PIN_TAPS).toBe(3);
    expect(await user.balanceKobo()).toBe(naira(19_500));
  });

  test('data under any tab takes four', async ({ page, openWallet, snap }) => {
    const user = await openWallet(FUNDED);
    const taps = await countTaps(page);
    await button(page, 'Data').click();
    await validityTab(page, 'Monthly').click();
    await radio(page, /^2 GB, 30 days, ₦1,500, ₦750\/GB/).click();
    await snap('data');
    await button(page, 'Continue').click();
    await payAndSee(page, user);
    expect((await taps()) - PIN_TAPS).toBe(4);
    expect(await user.balanceKobo()).toBe(naira(18_500));
  });

  test('a saved list takes two', async ({ page, createUser, snap }) => {
    const user = await createUser(FUNDED);
    const lines = ['01', '22', '33', '44'].map((end) => ({
      type: 'airtime',
      phone: `080355501${end}`,
      network: 'mtn',
      amountKobo: naira(500),
    }));
    await user.api.post('/top-ups/lists', { name: 'Family', lines });
    await openApp(page, user);
    const taps = await countTaps(page);
    await expect(button(page, 'Open the list Family')).toBeVisible();
    await snap('home-saved-list');
    await press(page, 'Open the list Family', 'Continue with ₦2,000');
    await payAndSee(page, user);
    expect((await taps()) - PIN_TAPS).toBe(2);
    expect(await user.balanceKobo()).toBe(naira(18_000));
  });

  test('a repeat takes one, or two from either screen', async ({ page, createUser, snap }) => {
    const user = await createUser(FUNDED);
    await saveName(user, MUM, 'Mum');
    await buyAirtime(user, DAD, 200, 'glo');
    await buyData(user, MUM);
    await openApp(page, user);
    await expect(buyAgainCard(page, 'Mum')).toBeVisible();
    await snap('home-buy-again');

    for (const [tile, card, expected] of [
      [undefined, 'Mum: MTN 2 GB', 1],
      ['Data', 'Mum: MTN 2 GB', 2],
      ['Airtime', '0805 555 0202: Glo ₦200 airtime', 2],
    ] as const) {
      const taps = await countTaps(page);
      if (tile) await button(page, tile).click();
      await buyAgainCard(page, card).click();
      await payAndSee(page, user);
      expect((await taps()) - PIN_TAPS).toBe(expected);
      await button(page, 'Done').click();
    }
    expect(await user.balanceKobo()).toBe(naira(20_000 - 3 * 1_500 - 2 * 200));
  });

  test('renewing whoever runs out next takes one, and so does a routine that is due', async ({
    page,
    createUser,
  }) => {
    const user = await createUser(FUNDED);
    await saveName(user, MUM, 'Mum');
    await buyData(user, MUM, WEEKLY_1GB);
    await buyData(user, user.phone);
    const four = ['08035551111', '08035552222', '08035553333', '08035554444'];
    await startDueRoutine(
      user,
      await Promise.all(four.map((phone) => dataLine(user, phone, MONTHLY_2GB))),
    );
    await openApp(page, user);

    for (const [name, recipient] of [
      [/^Mum's data should end/, 'Mum'],
      [/^Family is due/, '4 numbers'],
    ] as const) {
      const taps = await countTaps(page);
      await press(page, name);
      await expect(confirmSheet(page)).toContainText(recipient);
      await payAndSee(page, user);
      expect((await taps()) - PIN_TAPS).toBe(1);
      await button(page, 'Done').click();
    }
    await expect(row(page, /^Family is due/)).toBeHidden();
  });

  test('any bundle for a saved person takes four', async ({ page, createUser }) => {
    const user = await createUser(FUNDED);
    await saveName(user, MUM, 'Mum');
    await openApp(page, user);
    const taps = await countTaps(page);
    await press(page, 'People and routines', 'Buy data for Mum');
    await chooseMonthly2Gb(page);
    await expect(confirmSheet(page)).toContainText('Mum · 0803 555 0101');
    await payAndSee(page, user);
    expect((await taps()) - PIN_TAPS).toBe(4);
    expect(await user.balanceKobo()).toBe(naira(18_500));
  });
});
