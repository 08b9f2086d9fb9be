import { naira } from '@money-transfer/core/money/naira';
import { field, openApp, press, restart } from '../support/screens';
import { buyAirtime, MUM } from '../support/top-ups';
import { tab } from '../support/transfers';
import { LONG_NAME, TOURIST, type Chapter } from './walk';

export const alerts: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await buyAirtime(user, MUM, 50_000);
  await sandbox.credit(user.accountNumber, naira(50_000), { senderName: LONG_NAME });
  await openApp(page, user);
  await press(page, /^Alerts/);
  await stop('inbox', 'Today');
  await page.getByRole('radio', { name: 'Cards' }).click();
  await stop('inbox-empty', 'No alerts of this kind');
  await page.getByRole('radio', { name: 'All' }).click();
  await press(page, 'Search alerts');
  await field(page, 'Search alerts').fill('50k');
  await stop('inbox-search', '+₦50,000');
  await press(page, 'Cancel', /Money in\. ₦50,000/);
  await stop('receipt-credit', 'Share image');
  await press(page, /Alert delivery/);
  await stop('alert-delivery', 'Made');
  await restart(page, user);
  await tab(page, 'Settings').click();
  await press(page, /Notifications/);
  await stop('alert-settings', 'Low-balance warning');
  await press(page, /Low-balance warning/);
  await stop('alert-threshold', 'Save');
  await press(page, 'Close', /Alert check-up/);
  await press(page, 'Send a test alert');
  await stop('alert-check-up', /^A closed app/);
};

export const moneyIn: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser({ ...TOURIST, balanceKobo: naira(500) });
  // A banner leaves after seconds, unless the timer that ends it is never set.
  await page.addInitScript(() => {
    const setTimer = window.setTimeout;
    const longestMs = 2_000;
    Object.assign(window, {
      setTimeout: (run: () => void, delayMs = 0, ...rest: unknown[]) =>
        delayMs > longestMs ? 0 : setTimer(run, delayMs, ...rest),
    });
  });
  await openApp(page, user);
  await press(page, 'Keep SMS');
  await sandbox.credit(user.accountNumber, naira(999_950), { senderName: LONG_NAME });
  await stop('money-in', '+₦999,950');
};

export const support: Chapter = async ({ page, createUser, stop }) => {
  await openApp(page, await createUser(TOURIST));
  await press(page, 'Support');
  await stop('support-empty', 'How can we help?');
  await press(page, 'New ticket', /^Transaction \(optional\)/);
  await stop('ticket-transaction', /\+₦999/);
  await press(page, /\+₦999/);
  await field(page, 'Subject').fill('Who sent this money to my wallet last night?');
  await field(page, 'Message').fill('I was not expecting it.\nIs it mine to keep?');
  await stop('ticket-new', 'Send to support');
  await press(page, 'Send to support');
  await stop('ticket', 'Open');
  await press(page, 'Back');
  await stop('support', 'New ticket');
};
