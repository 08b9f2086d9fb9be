// Saves the README's pictures, in docs/screenshots.
import { fileURLToPath } from 'node:url';
import { naira } from '@money-transfer/core/money/naira';
import { issueCard, openCard } from '../support/cards';
import { expect, test } from '../support/fixtures';
import { field, openApp, press, unlock } from '../support/screens';
import { buyAirtime, buyData, chooseMonthly2Gb, DAD, MUM, saveName } from '../support/top-ups';
import { shown } from '../support/transfers';
import { atRest } from './walk';

test.use({ deviceScaleFactor: 2 });

test('the README', async ({ page, sandbox, createUser }) => {
  async function save(name: string, ready: string): Promise<void> {
    await expect(shown(page, ready).first()).toBeVisible();
    await atRest(page);
    const file = new URL(`../../docs/screenshots/${name}.png`, import.meta.url);
    await page.screenshot({
      path: fileURLToPath(file),
      scale: name === 'sandbox' ? 'css' : 'device',
    });
  }

  const user = await createUser({ balanceKobo: naira(85_000) });
  await openApp(page, user);
  await press(page, 'Keep SMS', /^Alerts/, 'Mark all read');
  await page.goto('about:blank');

  await saveName(user, MUM, 'Mum');
  await saveName(user, DAD, 'Dad');
  const card = await issueCard(user, sandbox, naira(30_000), { name: 'Shopping' });
  await card.run('capture', naira(3_200), { merchant: 'Showmax' });
  await card.run('capture', naira(8_450), { merchant: 'Jumia' });
  await buyAirtime(user, DAD, 1_000, 'glo');
  await buyData(user, MUM);
  await sandbox.credit(user.accountNumber, naira(25_000), { senderName: 'Bola Adeyemi' });
  await page.goto('/app/');
  await unlock(page, user);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, /^Alerts, \d/);
  await save('alerts', 'Today');
  await press(page, 'Back');
  await save('home', 'Buy again');

  await press(page, 'Data');
  await field(page, 'Phone number').fill(MUM);
  await chooseMonthly2Gb(page);
  await save('data', '2 GB, 30 days');
  await press(page, 'Back');
  await openCard(page);
  await save('card', 'Jumia');

  await page.setViewportSize({ width: 1_280, height: 800 });
  await page.goto(sandbox.url);
  const app = page.frameLocator('iframe');
  for (const digit of user.signInPin)
    await app.getByRole('button', { name: digit, exact: true }).click();
  await expect(app.getByText('Buy again')).toBeVisible();
  await save('sandbox', 'Test shop');
});
