import { bell, inboxRows, tapBanner } from './support/alerts';
import { cutOffServer } from './support/connection';
import { expect, test } from './support/fixtures';
import { button, heading, openApp, press, restart, row, signInElsewhere } from './support/screens';
import { radio } from './support/top-ups';
import { shown } from './support/transfers';

test('the inbox groups, filters, marks read, shows delivery and works offline', async ({
  page,
  api,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: 299_000 });
  await sandbox.setSwitches({ payment: 'fail' });
  await user.pay({ type: 'airtime', amountKobo: 50_000, phone: '08031234567', network: 'mtn' });
  await openApp(page, await signInElsewhere(api, sandbox, user));
  await bell(page).click();

  await expect(heading(page, 'Today')).toBeVisible();
  await expect(inboxRows(page, /^Unread/)).toHaveCount(3);
  await expect(shown(page, '₦2,990 in')).toBeVisible();
  await expect(shown(page, /^₦.* out$/)).toHaveCount(0);
  await snap('alerts-inbox');
  await inboxRows(
    page,
    /₦500 MTN airtime to 0803 123 4567 failed\. ₦500 is back in your wallet/,
  ).click();
  await expect(heading(page, 'Receipt')).toBeVisible();
  await row(page, /Alert delivery/).click();
  await expect(page.getByRole('list', { name: 'Delivery' }).getByRole('listitem')).toHaveText([
    /^.?Made/,
    /Not pushed/,
    /Sent by SMS/,
  ]);
  await snap('alerts-trail');
  await press(page, 'Back', 'Back');
  await expect(shown(page, '2 unread')).toBeVisible();

  await radio(page, 'Security').click();
  await expect(inboxRows(page, /^Unread/)).toHaveText([/New device signed in/]);
  await radio(page, 'Unread').click();
  await expect(inboxRows(page, /^Unread/)).toHaveCount(2);
  await button(page, 'Mark all read').click();
  await expect(shown(page, 'You have read everything')).toBeVisible();
  await button(page, 'Back').click();
  await expect(bell(page)).toHaveAccessibleName('Alerts');

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cache')))
    .toContain('Airtime failed');
  await cutOffServer(page);
  await restart(page, user);
  await bell(page).click();
  await expect(shown(page, /^As of /)).toBeVisible();
  await radio(page, 'Money in').click();
  await expect(inboxRows(page, /₦/)).toHaveText([/\+₦2,990\w.*Money in/]);
});

test('time away ends in one summary, and the inbox pages to the oldest alert', async ({
  page,
  api,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  await openApp(page, await signInElsewhere(api, sandbox, user));
  await expect(bell(page)).toHaveAccessibleName('Alerts, 1 unread');
  await page.route('**/alerts/feed*', (route) => route.abort());
  await restart(page, user);
  for (let count = 1; count <= 60; count += 1)
    await sandbox.credit(user.accountNumber, count * 100);
  await page.unroute('**/alerts/feed*');

  await tapBanner(page, '60 new alerts60 payments in.');
  await expect(shown(page, '61 unread')).toBeVisible();
  await expect(shown(page, /^₦.* in$/), 'the sum of half a day').toHaveCount(0);
  await page.getByTestId('inbox-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(inboxRows(page, /^Unread. New device/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
