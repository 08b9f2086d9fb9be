import { expect, test } from './support/fixtures';
import {
  answerPermissionPrompt,
  notificationBodies,
  tapNewestNotification,
} from './support/notifications';
import {
  button,
  field,
  heading,
  lockScreen,
  openApp,
  setVisibility,
  unlock,
} from './support/screens';
import { balance, shown, tab } from './support/transfers';
import type { Page } from '@playwright/test';
import type { SandboxControls } from './support/sandbox';
import type { TestUser } from './support/users';

const bell = (page: Page) => page.getByRole('button', { name: /^Alerts/ });
const banner = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
const alerts = (page: Page, name: RegExp) =>
  page.getByTestId('inbox-list').getByRole('button', { name });
const row = (page: Page, name: string) => page.getByRole('button', { name });
const filter = (page: Page, name: string) => page.getByRole('radio', { name });

const channelsAbout = (sandbox: SandboxControls, user: TestUser, text: string) => async () =>
  (await sandbox.messages(user.phone))
    .filter((message) => message.text.includes(text))
    .map(({ channel }) => channel);

async function allowNotifications(page: Page) {
  const registered = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await button(page, 'Allow notifications').click();
  await registered;
}

async function openPreferences(page: Page) {
  await tab(page, 'Settings').click();
  await row(page, 'Notifications').click();
}

test('a credit shows at once, by push, and by SMS when the push is refused', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser();
  await answerPermissionPrompt(page, 'granted');
  await openApp(page, user);
  await expect(heading(page, 'Know the moment money moves')).toBeVisible();
  await snap('alerts-explainer');
  await allowNotifications(page);

  await sandbox.credit(user.accountNumber, 500_000, { senderName: 'Bola Adé' });
  await expect(
    banner(page, '₦5,000 from “Bola Adé” is in your wallet. Balance ₦5,000.'),
  ).toBeVisible();
  await expect(balance(page)).toContainText('₦5,000.00');
  await expect(bell(page)).toHaveAccessibleName('Alerts, 2 unread');
  await snap('alerts-banner');
  await expect.poll(channelsAbout(sandbox, user, 'Bola')).toEqual(['push']);

  await sandbox.setSwitches({ push: 'fail' });
  await sandbox.credit(user.accountNumber, 100_000, { senderName: 'Chidi' });
  await banner(page, 'Chidi').click();
  await expect(heading(page, 'Receipt')).toBeVisible();
  await expect.poll(channelsAbout(sandbox, user, 'Chidi')).toEqual(['sms']);
});

test('the inbox groups, filters, marks read, shows delivery and works offline', async ({
  page,
  context,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: 299_000 });
  await sandbox.setSwitches({ payment: 'fail' });
  await user.pay({ type: 'airtime', amountKobo: 50_000, phone: '08031234567', network: 'mtn' });
  await openApp(page, user);
  await bell(page).click();

  await expect(heading(page, 'Today')).toBeVisible();
  await expect(alerts(page, /^Unread/)).toHaveCount(3);
  await snap('alerts-inbox');
  await alerts(
    page,
    /₦500 MTN airtime to 0803 123 4567 failed\. ₦500 is back in your wallet/,
  ).click();
  await expect(heading(page, 'Receipt')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '2 unread')).toBeVisible();

  await button(page, 'Delivery of Airtime failed').click();
  await expect(page.getByRole('list', { name: 'Delivery' }).getByRole('listitem')).toHaveText([
    /^.?Made/,
    /Not pushed/,
    /Sent by SMS/,
  ]);
  await snap('alerts-trail');
  await button(page, 'Back').click();

  await filter(page, 'Security').click();
  await expect(alerts(page, /^Unread/)).toHaveText([/New device signed in/]);
  await filter(page, 'Unread').click();
  await expect(alerts(page, /^Unread/)).toHaveCount(2);
  await button(page, 'Mark all read').click();
  await expect(shown(page, 'You have read everything')).toBeVisible();
  await button(page, 'Back').click();
  await expect(bell(page)).toHaveAccessibleName('Alerts');

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cache')))
    .toContain('Airtime failed');
  await context.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await unlock(page, user);
  await bell(page).click();
  await expect(shown(page, /^As of /)).toBeVisible();
  await filter(page, 'Money in').click();
  await expect(alerts(page, /₦/)).toHaveText([/₦2,990 from/]);
});

test('time away ends in one summary, and the inbox pages to the oldest alert', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  await openApp(page, user);
  await expect(bell(page)).toHaveAccessibleName('Alerts, 1 unread');
  await page.route('**/alerts/feed*', (route) => route.abort());
  await page.reload();
  await unlock(page, user);
  for (let count = 1; count <= 60; count += 1)
    await sandbox.credit(user.accountNumber, count * 100);
  await page.unroute('**/alerts/feed*');

  await expect(banner(page, '60 new alerts')).toContainText('60 payments in.');
  await banner(page, '60 new alerts').click();
  await expect(shown(page, '61 unread')).toBeVisible();
  await page.getByTestId('inbox-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(alerts(page, /^Unread. New device/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a tapped notification waits for the PIN, then opens the receipt', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  await answerPermissionPrompt(page, 'granted');
  await openApp(page, user);
  await allowNotifications(page);
  await openPreferences(page);
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Hide amounts on the lock screen' }).click();
  await saved;

  await setVisibility(page, 'hidden');
  await sandbox.credit(user.accountNumber, 750_000, { senderName: 'Bola' });
  await expect
    .poll(() => notificationBodies(page))
    .toEqual(['₦••• from “Bola” is in your wallet. Balance ₦•••.']);
  await setVisibility(page, 'visible');
  await tapNewestNotification(page);
  await expect(lockScreen(page)).toBeVisible();
  await expect(heading(page, 'Receipt')).toBeHidden();

  await unlock(page, user);
  await expect(heading(page, 'Receipt')).toBeVisible();
  await expect(shown(page, 'Bola')).toBeVisible();
});

test('the check tells a real alert from an altered one and a fake', async ({
  page,
  context,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser();
  await sandbox.credit(user.accountNumber, 500_000, { senderName: 'Bola Adé' });
  await openApp(page, user);
  await expect.poll(channelsAbout(sandbox, user, 'Bola')).toEqual(['sms']);
  const sms =
    (await sandbox.messages(user.phone)).find(({ text }) => text.includes('Bola'))?.text ?? '';
  await bell(page).click();
  await button(page, 'Check an alert').click();

  async function check(text: string, answer: string, picture: string) {
    await field(page, 'Message or reference').fill(text);
    await button(page, 'Check').click();
    await expect(page.getByRole('status')).toContainText(answer);
    await snap(picture);
    await button(page, 'Check again').click();
    await expect(field(page, 'Message or reference')).toHaveValue(text);
  }

  await button(page, 'Check').click();
  await expect(shown(page, 'Paste the message, or type its reference.')).toBeVisible();
  await check(sms, 'You received ₦5,000', 'alerts-check-genuine');
  await check(
    sms.replace('5,000', '50,000'),
    'the message says ₦50,000 and you received ₦5,000',
    'alerts-check-altered',
  );
  await check(
    'Credit NGN80,000 from MUSA. Ref 0a1b2c3d',
    'No such payment reached your wallet',
    'alerts-check-fake',
  );

  await snap('alerts-check');
  await context.setOffline(true);
  await expect(button(page, 'Check')).toBeDisabled();
  await expect(shown(page, /never answered from a saved copy/)).toBeVisible();
});

test('with permission denied, Settings says so and the test goes by SMS', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser();
  await answerPermissionPrompt(page, 'denied');
  await openApp(page, user);
  await button(page, 'Allow notifications').click();
  await expect(heading(page, 'Know the moment money moves')).toBeHidden();
  await tab(page, 'Settings').click();
  await expect(row(page, 'Notifications')).toContainText('SMS alerts still go out');
  await row(page, 'Notifications').click();
  await expect(shown(page, 'Notifications are blocked')).toBeVisible();
  await snap('alerts-settings-denied');

  await row(page, 'Alert check-up').click();
  await expect(page.getByRole('list', { name: 'Steps' })).toBeVisible();
  await filter(page, 'Tecno').click();
  await expect(page.getByRole('list', { name: 'Steps' })).toContainText('Phone Master');
  await button(page, 'Send a test alert').click();
  await expect(shown(page, 'It went by SMS')).toBeVisible();
  expect(await channelsAbout(sandbox, user, 'Test alert')()).toEqual(['sms']);
});

test('settings add an SMS for large amounts and a low-balance warning', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: 200_000 });
  await answerPermissionPrompt(page, 'granted');
  await openApp(page, user);
  await button(page, 'Keep SMS').click();
  await expect(heading(page, 'Know the moment money moves')).toBeHidden();
  await openPreferences(page);
  await allowNotifications(page);

  await row(page, 'Always send an SMS too').click();
  await field(page, 'Amount').fill('100,50');
  await button(page, 'Save').click();
  await expect(page.getByText(/The comma in 100,50 is unclear/)).toBeVisible();
  await field(page, 'Amount').fill('N1,500');
  await snap('alerts-threshold');
  await button(page, 'Save').click();
  await expect(row(page, 'Always send an SMS too')).toContainText('For ₦1,500 or more');
  await row(page, 'Low-balance warning').click();
  await field(page, 'Amount').fill('1000');
  await button(page, 'Save').click();
  await expect(row(page, 'Low-balance warning')).toContainText('Below ₦1,000');
  await snap('alerts-settings');

  await user.pay({ type: 'airtime', amountKobo: 150_000, phone: user.phone, network: 'mtn' });
  await banner(page, 'You have ₦500 left').click();
  await expect(heading(page, 'Fund wallet')).toBeVisible();
  await expect
    .poll(async () => (await channelsAbout(sandbox, user, 'airtime')()).sort())
    .toEqual(['push', 'sms']);
  await button(page, 'Back').click();

  await row(page, 'Low-balance warning').click();
  await button(page, 'Turn off').click();
  await expect(row(page, 'Low-balance warning')).toContainText('Off');
  await row(page, 'Alert check-up').click();
  await button(page, 'Send a test alert').click();
  await expect(shown(page, 'It arrived as a notification')).toBeVisible();
  await snap('alerts-check-up');
});

test("in the sandbox's frame, an alert shows both in the app and beside it", async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  await openApp(page, user);
  await page.goto(sandbox.url);
  const app = page.frameLocator('iframe');
  for (const digit of user.signInPin)
    await app.getByRole('button', { name: digit, exact: true }).click();
  const registered = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await app.getByRole('button', { name: 'Allow notifications' }).click();
  await registered;

  await sandbox.credit(user.accountNumber, 500_000, { senderName: 'Ngozi' });
  await expect(app.getByRole('alert').filter({ hasText: '“Ngozi”' })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: '“Ngozi”' })).toContainText('Push');
});
