import AxeBuilder from '@axe-core/playwright';
import { naira } from '@money-transfer/core/money/naira';
import { issueCard, openCard } from './support/cards';
import { expect, test } from './support/fixtures';
import {
  button,
  enterPin,
  field,
  heading,
  openApp,
  openSetting,
  press,
  restart,
  signInElsewhere,
  signInInApp,
} from './support/screens';
import { confirmTransfer, shown } from './support/transfers';

const UNTIL = String.raw`\d+ \w{3} \d{4}, \d+:\d\d [ap]m`;

test('the owner of a lost phone freezes the wallet, and pays again on a new phone', async ({
  page,
  browser,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(80_000) });
  await issueCard(user, sandbox, naira(5_000));
  const lostPhone = await browser.newPage();
  await openApp(lostPhone, user);

  await page.goto('/app/');
  await press(page, 'Sign in', 'I lost my phone');
  await field(page, 'Phone number').fill(user.phone.replace('+234', '0'));
  await field(page, 'Password').fill('not my password');
  await press(page, 'Freeze my wallet');
  await expect(shown(page, /phone number or password is not right/)).toBeVisible();
  await field(page, 'Password').fill(user.password);
  await press(page, 'Freeze my wallet');
  await expect(heading(page, 'Your wallet is frozen')).toBeVisible();
  await expect(shown(lostPhone, /^Your wallet is frozen/)).toBeVisible();
  await expect
    .poll(() => lostPhone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.accountNumber);
  await lostPhone.close();

  await press(page, 'Done');
  await signInInApp(page, sandbox, user);
  await enterPin(page, user.signInPin + user.transactionPin);
  await expect(shown(page, 'A careful first day')).toBeVisible();
  await snap('first-day-home');

  const sheet = page.getByRole('dialog');
  await confirmTransfer(page, '20000');
  await expect(sheet.getByRole('alert')).toContainText(new RegExp(`₦20,000 more.*until ${UNTIL}`));
  await expect(button(page, '1')).toBeHidden();
  await snap('first-day-too-much');
  await press(page, 'Close');
  await field(page, 'Amount').fill('5000');
  await press(page, 'Continue');
  await expect(sheet).toContainText(new RegExp(`until ${UNTIL}`));
  await snap('first-day-confirm');
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment successful')).toBeVisible();
  expect(await user.balanceKobo()).toBe(naira(68_990));

  await restart(page, user);
  await expect(shown(page, /You can pay ₦14,990 more/)).toBeVisible();
  await openCard(page);
  await press(page, 'Reveal');
  await expect(sheet).toContainText(
    new RegExp(`cannot see a card's details. Try again after ${UNTIL}`),
  );
  await expect(button(page, '1')).toBeHidden();
  await snap('first-day-card');

  await restart(page, user);
  await openSetting(page, 'Security activity');
  for (const title of ['New device signed in', 'Wallet frozen', /Another phone$/]) {
    await expect(shown(page, title)).toBeVisible();
  }
  await snap('security-activity');
});

test('the web page freezes a wallet with no app, and no script', async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser();
  await page.goto('/lost-phone');
  await field(page, 'Phone number').fill(user.phone);
  await field(page, 'Password').fill('not my password');
  await press(page, 'Freeze my wallet');
  await expect(page.getByRole('alert')).toContainText('is not right');
  await expect(page.locator('script')).toHaveCount(0);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await snap('lost-phone-page');

  await field(page, 'Password').fill(user.password);
  await press(page, 'Freeze my wallet');
  await expect(heading(page, 'Your wallet is frozen')).toBeVisible();
  await snap('lost-phone-page-frozen');
  expect((await user.api.send('GET', '/wallet')).status).toBe(401);
});

test('the old phone says why it was signed out', async ({ page, api, sandbox, openWallet }) => {
  await signInElsewhere(api, sandbox, await openWallet());
  await expect(shown(page, /^Your wallet was signed in on another device/)).toBeVisible();
  await expect(button(page, 'I lost my phone')).toBeVisible();
});

test('transfers that are off are explained before the PIN, with the way to switch them on', async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await user.api.send('PATCH', '/account/limits', { transfersOff: true });
  await confirmTransfer(page, '1000');
  await expect(page.getByRole('dialog')).toContainText('You switched transfers off');
  await press(page, 'Open Limits');
  const transfers = page.getByRole('switch', { name: 'Bank transfers' });
  await transfers.click();
  await enterPin(page, user.transactionPin);
  await field(page, 'SMS code').fill(await sandbox.smsCode(user.phone));
  await expect(transfers).toBeChecked();

  await press(page, 'Back', 'Continue');
  await enterPin(page, user.transactionPin);
  await expect.poll(() => user.balanceKobo()).toBe(naira(3_990));
});
