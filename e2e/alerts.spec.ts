import { allowNotifications, banner, bell, channelsAbout, tapBanner } from './support/alerts';
import { expect, test } from './support/fixtures';
import {
  answerPermissionPrompt,
  notificationBodies,
  tapNewestNotification,
} from './support/notifications';
import {
  heading,
  lockScreen,
  openApp,
  openSetting,
  setVisibility,
  unlock,
} from './support/screens';
import { balance, shown } from './support/transfers';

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
  await expect(banner(page, '+₦5,000From Bola Adé')).toBeVisible();
  await expect(balance(page)).toContainText('₦5,000.00');
  await expect(bell(page)).toHaveAccessibleName('Alerts, 1 unread');
  await snap('alerts-banner');
  await expect.poll(channelsAbout(sandbox, user, 'Bola')).toEqual(['push']);

  await sandbox.setSwitches({ push: 'fail' });
  await sandbox.credit(user.accountNumber, 100_000, { senderName: 'Chidi' });
  await tapBanner(page, 'Chidi');
  await expect(heading(page, 'Receipt')).toBeVisible();
  await expect.poll(channelsAbout(sandbox, user, 'Chidi')).toEqual(['sms']);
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
  await openSetting(page, 'Notifications');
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

test("in the sandbox's frame, an alert shows both in the app and beside it", async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet();
  await page.goto(sandbox.url);
  const app = page.frameLocator('iframe');
  for (const digit of user.signInPin)
    await app.getByRole('button', { name: digit, exact: true }).click();
  const registered = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await app.getByRole('button', { name: 'Allow notifications' }).click();
  await registered;

  await sandbox.credit(user.accountNumber, 500_000, { senderName: 'Ngozi' });
  await expect(app.getByRole('alert').filter({ hasText: '+₦5,000From Ngozi' })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: '“Ngozi”' })).toContainText('Push');
});
