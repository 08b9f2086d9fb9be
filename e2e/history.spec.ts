import { readFile } from 'node:fs/promises';
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { backgroundAndReturn, button, openApp, unlock } from './support/screens';
import { shown, tab, transactionRows } from './support/transfers';

async function filterBy(page: Page, filter: string, choice: string) {
  await page.getByRole('button', { name: `${filter}: ` }).click();
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}

test('History filters by type, status and day, and a refund links to its payment', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await sandbox.setSwitches({ payment: 'fail' });
  await user.pay({ type: 'airtime', amountKobo: naira(500), phone: user.phone, network: 'mtn' });
  await expect.poll(user.balanceKobo).toBe(naira(5_000));
  await openApp(page, user);
  await tab(page, 'History').click();
  await expect(transactionRows(page)).toHaveCount(3);

  await filterBy(page, 'Type', 'Money received');
  await expect(transactionRows(page)).toHaveText([/\+₦5,000.00/]);
  await filterBy(page, 'Status', 'Failed');
  await button(page, 'Clear filters').click();
  await expect(transactionRows(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Dates: ' }).click();
  await button(page, 'Previous month').click();
  const days = page.getByRole('dialog').getByRole('button', { name: /^\d+ \w{3} \d{4}$/ });
  await days.nth(9).click();
  await days.nth(2).click();
  await page.getByRole('button', { name: /^Show 3 .* – 10 / }).click();
  await expect(shown(page, 'Nothing matches these filters')).toBeVisible();
  await filterBy(page, 'Dates', '7 days');
  await expect(
    page.getByRole('button', { name: `Dates: ${formatDay(Date.now() - 6 * DAY_MS)}` }),
  ).toBeVisible();
  await expect(transactionRows(page)).toHaveCount(3);

  await filterBy(page, 'Status', 'Failed');
  await expect(transactionRows(page)).toHaveText([/Reversed/]);
  await transactionRows(page).click();
  await button(page, 'View the refund').click();
  await expect(shown(page, 'Refund of')).toBeVisible();
  await button(page, 'View the original payment').click();
  await expect(button(page, 'View the refund')).toBeVisible();
});

test('History neither skips nor repeats while new rows arrive, and stores one page', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  const count = 150;
  for (let amount = 1; amount <= count; amount += 1)
    await sandbox.credit(user.accountNumber, naira(amount));
  await openApp(page, user);
  await tab(page, 'History').click();
  const list = page.getByTestId('history-list');
  await list.hover();

  const amountsInView = () =>
    list.getByRole('button').evaluateAll((rows) =>
      rows
        .map((row) => ({ top: row.getBoundingClientRect().top, label: row.ariaLabel ?? '' }))
        .filter(({ top }) => top > 0 && top < innerHeight)
        .sort((a, b) => a.top - b.top)
        .map(({ label }) => Number(/₦(\d+)/.exec(label)?.[1])),
    );
  const seen = new Set<number>();
  async function scrollTo(lastAmount: number) {
    while (!seen.has(lastAmount)) {
      await expect(async () => {
        const amounts = await amountsInView();
        expect(amounts.length).toBeGreaterThan(1);
        expect(amounts).toEqual(amounts.map((_, index) => amounts[0]! - index));
        for (const amount of amounts) seen.add(amount);
      }).toPass();
      await page.mouse.wheel(0, 300);
    }
  }

  await scrollTo(100);
  await sandbox.credit(user.accountNumber, naira(count + 1));
  await backgroundAndReturn(page);
  await unlock(page, user);
  await list.hover();
  await scrollTo(1);

  const stored = () => page.evaluate(() => localStorage.getItem('cache'));
  await expect.poll(stored).toContain(`"amountKobo":${naira(count - 20)},`);
  expect(await stored()).not.toContain(`"amountKobo":${naira(count - 40)},`);
});

test('a receipt is shared as an image, and printed with its text as text', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  const senderName = 'Ṣadé Ọláwálé';
  const narration = '<b>Rent</b> & "dues"';
  await sandbox.credit(user.accountNumber, naira(5_000), { senderName, narration });
  await openApp(page, user);
  await transactionRows(page).click();
  await expect(shown(page, narration)).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Receipt .+\.png$/);
  const png = await readFile(await download.path());
  expect(png.readUInt32BE(16), 'width').toBeGreaterThan(300);
  expect(png.readUInt32BE(20), 'height').toBeGreaterThan(400);

  await button(page, 'Save PDF').click();
  const printed = page.frameLocator('#print-frame').locator('body');
  for (const text of ['₦5,000.00', senderName, narration])
    await expect(printed).toContainText(text);
});
