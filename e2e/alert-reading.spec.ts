import type { Page } from '@playwright/test';
import { allowNotifications, banner, bell, inboxRows } from './support/alerts';
import { cutOffServer } from './support/connection';
import { expect, test } from './support/fixtures';
import { answerPermissionPrompt } from './support/notifications';
import { field, openApp, openSetting, press, restart } from './support/screens';
import { radio } from './support/top-ups';
import { shown } from './support/transfers';

const LONG_NAME = 'Oluwadamilolaoluwa Chukwuemekalum Abdulrahmanullah';

async function listenForSounds(page: Page): Promise<string[]> {
  const sounds: string[] = [];
  await page.exposeFunction('heard', (source: string) => sounds.push(source));
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = function () {
      return (window as unknown as { heard(source: string): Promise<void> }).heard(this.src);
    };
  });
  return sounds;
}

async function scrollTo(page: Page, text: string): Promise<void> {
  await page.getByTestId('inbox-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(shown(page, text)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

const storedCopy = (page: Page) => () => page.evaluate(() => localStorage.getItem('cache'));

test('money in has its banner and sound, and the inbox shows seven, whole, and is searched', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser();
  const sounds = await listenForSounds(page);
  await sandbox.credit(user.accountNumber, 750_000, { senderName: 'Ṣadé Ọlá' });
  for (let count = 1; count <= 35; count += 1)
    await sandbox.credit(user.accountNumber, count * 10_000, { senderName: 'Musa Bello' });
  await sandbox.credit(user.accountNumber, 100, { senderName: LONG_NAME });
  await sandbox.credit(user.accountNumber, 200, { senderName: '247' });
  await openApp(page, user);
  await expect(bell(page)).toHaveAccessibleName(/unread/);

  await sandbox.credit(user.accountNumber, 500_000, { senderName: 'Studio 360 Ltd' });
  await expect(banner(page, '+₦5,000From Studio 360 Ltd')).toBeVisible();
  await expect.poll(() => sounds).toEqual([expect.stringContaining('money_in')]);

  await bell(page).click();
  await expect(inboxRows(page, /Studio/)).toContainText('+₦5,000from Studio 360 Ltd');
  await expect(inboxRows(page, /247/)).toContainText('+₦2from 247');
  await expect(shown(page, LONG_NAME)).toBeVisible();
  await expect(inboxRows(page, /./).nth(6)).toBeInViewport({ ratio: 1 });
  await snap('alerts-seven');

  // She is beyond the first page, so only the server can find her.
  await press(page, 'Search alerts');
  await field(page, 'Search alerts').fill('ola sade');
  await expect(inboxRows(page, /./)).toHaveText([/\+₦7,500Ṣadé Ọlá/]);
  await snap('alerts-search');
  await field(page, 'Search alerts').fill('musa 1.5k');
  await expect(inboxRows(page, /./)).toHaveText([/\+₦1,500Musa Bello/]);
  await field(page, 'Search alerts').fill('nobody');
  await expect(shown(page, 'No alert matches')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'Search alerts').fill('studio');
  await expect(inboxRows(page, /./)).toHaveText([/Studio 360 Ltd/]);
  await expect(shown(page, 'Older alerts need a connection.')).toBeVisible();
});

test('offline, the unread count and the rows agree', async ({ page, openWallet, sandbox }) => {
  const user = await openWallet({ balanceKobo: 10_000 });
  await expect(bell(page)).toHaveAccessibleName(/unread/);
  await user.api.post('/alerts/read', { upToPosition: 99 });
  await expect(bell(page)).toHaveAccessibleName('Alerts');
  for (let count = 1; count <= 60; count += 1)
    await sandbox.credit(user.accountNumber, count * 100);
  await expect(bell(page)).toHaveAccessibleName('Alerts, 60 unread');
  await expect.poll(storedCopy(page)).toContain('₦60 from');

  await cutOffServer(page);
  await restart(page, user);
  await bell(page).click();
  await expect(shown(page, '60 unread')).toBeVisible();
  await scrollTo(page, 'Older alerts need a connection.');

  // The newest fifty are read through the API, so the app hears only a new count.
  await page.unrouteAll();
  await restart(page, user);
  const { items } = await user.api.get<{ items: { id: string }[] }>('/alerts?limit=50');
  for (const { id } of items) await user.api.post(`/alerts/${id}/read`);
  await expect(bell(page)).toHaveAccessibleName('Alerts, 10 unread');
  await expect.poll(storedCopy(page)).not.toContain('"read":false');

  await cutOffServer(page);
  await restart(page, user);
  await bell(page).click();
  await radio(page, 'Unread').click();
  await expect(shown(page, '10 unread')).toBeVisible();
  await expect(shown(page, 'Older alerts need a connection.')).toBeVisible();
  await expect(inboxRows(page, /^Unread/)).toHaveCount(0);
  await expect(shown(page, 'You have read everything')).toHaveCount(0);
});

test('the check-up follows a lost push and a delayed SMS to their ends', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser();
  await answerPermissionPrompt(page, 'granted');
  await openApp(page, user);
  await allowNotifications(page);
  await openSetting(page, 'Notifications');
  await sandbox.setSwitches({ push: 'silent', sms: 'fail' });
  await press(page, /Alert check-up/, 'Send a test alert');

  const ways = page.getByRole('list', { name: 'Ways' }).getByRole('listitem');
  await expect(shown(page, 'A closed app is not being reached')).toBeVisible();
  await expect(ways).toHaveText([/It was shown/, /has not reached this phone/, /Delayed/]);
  await sandbox.setSwitches({ sms: 'ok' });
  await expect(shown(page, 'A closed app is reached by SMS only')).toBeVisible({ timeout: 70_000 });
  await expect(ways.last()).toContainText('Sent');
  await snap('alerts-check-up-sms');
});
