import { readFileSync } from 'node:fs';
import { watDay } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { expect, test } from './support/fixtures';
import { button, openApp, press } from './support/screens';
import { tab } from './support/transfers';

const senderName = 'Ṣadé <b>Ọláwálé</b>';

async function saveCsv(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save CSV')]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('a statement is saved as CSV and as PDF, for the wallet or one card', async ({
  page,
  sandbox,
  createUser,
  snap,
}) => {
  const user = await createUser();
  await sandbox.credit(user.accountNumber, 923_450, { senderName, narration: '=1+1' });
  const card = { type: 'card_create', amountKobo: 200_000, name: 'Books' };
  const { createdAt } = await user.pay({ ...card, expectedTotalKobo: 300_000 });
  await expect.poll(async () => (await user.api.get('/cards')).items).toHaveLength(1);
  await openApp(page, user);
  await tab(page, 'History').click();
  await press(page, 'Statement');
  await page.getByRole('radio', { name: '6 months' }).click();
  await snap('statement');

  const { name, text } = await saveCsv(page);
  expect(name).toMatch(/^Statement \S+ to \S+\.csv$/);
  expect(text).toMatch(/^\ufeffDate,.*\r\n.*Opening balance,+0\.00\r\n.*,9234\.50,/);
  expect(text).toContain(`From ${senderName}`);
  expect(text).toMatch(/Closing balance,+6234\.50\r\n$/);

  await press(page, 'Save PDF');
  const printed = page.frameLocator('#print-frame').locator('body');
  await expect(printed).toContainText(senderName);
  await expect(printed.getByRole('definition', { includeHidden: true })).toHaveText([
    '₦0.00',
    '₦9,234.50',
    '₦3,000.00',
    '₦6,234.50',
  ]);
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 660, height: 500 });
  await paper.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await snap('statement-printed', paper);
  await paper.close();

  await press(page, 'Account: Wallet');
  await page.getByText(/^Books ••••/).click();
  await page.getByRole('radio', { name: 'Other days' }).click();
  await expect(button(page, 'Save CSV')).toBeDisabled();
  await press(page, formatDay(createdAt));
  const day = watDay(new Date(createdAt));
  expect(await saveCsv(page)).toEqual({
    name: `Card statement ${day} to ${day}.csv`,
    text: expect.stringMatching(/Funded from the wallet.*\r\n.*Closing balance,+2000\.00\r\n$/),
  });
});

test('a refusal stays until the days change, and a web page is never saved as a CSV', async ({
  page,
  openWallet,
  snap,
}) => {
  await openWallet();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await tab(page, 'History').click();
  await press(page, 'Statement');
  const message =
    'Those days have more than 1,000 transactions, which is too many for a PDF. Choose fewer days, or save a CSV.';
  await page.route('**/statement/printable?*', (route) =>
    route.fulfill({ status: 422, json: { code: 'too_long', message } }),
  );
  await press(page, 'Save PDF');
  await expect(page.getByRole('alert')).toContainText(message);
  await snap('statement-too-long');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByText(message)).toBeHidden();

  await page.route('**/statement?*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Buy more data</p>' }),
  );
  await press(page, 'Save CSV');
  await expect(page.getByRole('alert')).toContainText('We could not reach the server.');
});
