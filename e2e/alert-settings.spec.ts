import { allowNotifications, channelsAbout, tapBanner } from './support/alerts';
import { expect, test } from './support/fixtures';
import { answerPermissionPrompt } from './support/notifications';
import { button, field, heading, openApp, openSetting, row } from './support/screens';
import { radio } from './support/top-ups';
import { shown, tab } from './support/transfers';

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
  await radio(page, /^Tecno/).click();
  await expect(page.getByRole('list', { name: 'Steps' })).toContainText('Phone Master');
  await button(page, 'Send a test alert').click();
  await expect(shown(page, 'A closed app is reached by SMS only')).toBeVisible();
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
  await openSetting(page, 'Notifications');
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
  await tapBanner(page, 'You have ₦500 left');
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
  await expect(shown(page, 'A closed app is reached by push')).toBeVisible();
  await snap('alerts-check-up');
});
