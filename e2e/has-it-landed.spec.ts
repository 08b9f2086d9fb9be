import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { answer, answerPanel, creditRows, questionBox } from './support/check';
import { expect, test } from './support/fixtures';
import { button, field, openApp, press, restart } from './support/screens';
import { shown } from './support/transfers';

const BOLA = { senderName: 'Bọ́lá Adéyẹmí' };
const CHIDI = { senderName: 'CHIDI EZE' };

async function ask(page: Page, text: string, title: string | RegExp): Promise<void> {
  await questionBox(page).fill(text);
  await questionBox(page).press('Enter');
  await expect(answer(page)).toHaveText(title);
}

test('one box finds a payment by anything that the trader knows, and only live', async ({
  page,
  context,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  const sessionId = String(Date.now()).padStart(30, '2');
  await sandbox.credit(user.accountNumber, naira(5_000), { ...BOLA, sessionId });
  await sandbox.credit(user.accountNumber, naira(700), CHIDI);
  await openApp(page, user);
  await press(page, 'Has it landed?');
  await expect(creditRows(page)).toContainText(['₦700from CHIDI EZE', '₦5,000from Bọ́lá']);

  const receipt = `N5,000\nFee N10\nTotal N5,010\nSession ID ${sessionId}`;
  for (const text of ['5000', 'adeyemi bola', '5k yemi', sessionId, 'You got N5,000', receipt]) {
    await ask(page, text, 'Landed');
    await expect(answerPanel(page)).toContainText(
      /₦5,000from Bọ́lá AdéyẹmíSandbox Bank · (just now|\d+ minutes? ago)/,
    );
  }
  await ask(page, `Sent 50000 Session ID ${sessionId}`, 'Amount altered');
  await expect(answerPanel(page)).toContainText('says ₦50,000, but you received ₦5,000');
  await ask(page, `Bal N50,000 Session ID ${sessionId}`, 'Check the amount');
  await expect(answerPanel(page)).toContainText('What really came is ₦5,000');
  await ask(page, 'Credit NGN5,000 from MUSA BELLO. Ref 0a1b2c3d', 'Not yet');
  await questionBox(page).fill('100,50');
  await expect(shown(page, /The comma in 100,50 is unclear/)).toBeVisible();

  await ask(page, '700', 'Landed');
  await context.setOffline(true);
  await expect(answer(page)).toHaveText('Cannot tell');
  await press(page, 'Clear');
  await expect(answer(page)).toHaveText('Cannot tell');
  await expect(creditRows(page)).toHaveCount(0);
  await context.setOffline(false);
  await expect(creditRows(page)).toHaveCount(2);
});

test('"Not yet" waits, calls out a short payment, and lands with a sound', async ({
  page,
  openWallet,
  sandbox,
}) => {
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = async function (this: HTMLMediaElement) {
      document.documentElement.dataset.played = this.src;
    };
  });
  const user = await openWallet();
  const { accountNumber } = user;
  await press(page, 'Has it landed?');
  await ask(page, '5000 bola', 'Not yet');

  await sandbox.credit(accountNumber, naira(5_000), CHIDI);
  await expect(creditRows(page)).toContainText(['CHIDI EZE']);
  await expect(answer(page)).toHaveText('Not yet');
  await sandbox.credit(accountNumber, naira(3_000), BOLA);
  await expect(answer(page)).toHaveText('Short by ₦2,000');
  await sandbox.credit(accountNumber, naira(2_000), BOLA);
  await expect(answer(page)).toHaveText('Landed in 2 parts');

  // With the feed cut there is no banner, so both the answer and the sound are the screen's own.
  await page.route('**/alerts/feed*', (route) => route.abort());
  await restart(page, user);
  await press(page, 'Has it landed?');
  await ask(page, '8000 bola', 'Short by ₦3,000');
  await expect(page.locator('html')).not.toHaveAttribute('data-played');
  await sandbox.credit(accountNumber, naira(8_000), BOLA);
  await expect(answer(page)).toHaveText('Landed');
  await expect(page.locator('html')).toHaveAttribute('data-played', /money_in/);

  await ask(page, '13000 bola', 'Landed in 3 parts');
  await press(page, 'Mark handed over');
  await expect(questionBox(page)).toHaveValue('');
  await ask(page, '2000', /^You handed over/);
});

test('two who pay the same are told apart, and a payment is handed over for once', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  await sandbox.credit(user.accountNumber, naira(5_000), BOLA);
  await sandbox.credit(user.accountNumber, naira(5_000), CHIDI);
  await openApp(page, user);
  await press(page, 'Has it landed?');
  await ask(page, '5000', '2 payments fit');
  await press(page, 'Hand over for ₦5,000 from CHIDI EZE');
  await expect(questionBox(page)).toHaveValue('');

  await press(page, 'Add a note, or undo');
  await field(page, 'Note (optional)').fill('Two bags');
  await press(page, 'Save note');
  await expect(creditRows(page).first()).toContainText(/Two bags.*Handed over/);

  await ask(page, 'Chidi 5000', /^You handed over for this at \d\d?:\d\d [ap]m$/);
  await expect(answerPanel(page)).toContainText('Note: Two bags');
  await expect(button(page, 'Hand over anyway')).toHaveCount(0);

  await ask(page, '5000', 'Landed');
  await expect(answerPanel(page)).toContainText(/Check the name.*from Bọ́lá/);
  await press(page, 'Mark handed over');
  await expect(questionBox(page)).toHaveValue('');
  await ask(page, '5000', /^You handed over/);

  await press(page, 'Change or undo', 'Undo “Handed over”');
  await expect(answer(page)).toHaveText('Landed');
  await expect(answerPanel(page)).toContainText('from CHIDI EZE');
});
