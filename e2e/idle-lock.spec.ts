import { MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { heading, lockScreen, openApp } from './support/screens';
import { confirmTransfer } from './support/transfers';

test('a touch keeps the app open, and polling does not', async ({ page, createUser, sandbox }) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  // Home polls while a payment is pending.
  await sandbox.setSwitches({ payment: 'hang' });
  await user.pay({ type: 'airtime', phone: user.phone, network: 'mtn', amountKobo: naira(100) });
  await page.clock.install();
  await openApp(page, user);
  await confirmTransfer(page, '500');

  async function idleSecondsAfter(minutes: number) {
    const poll = page.waitForRequest(
      (request) =>
        request.url().endsWith('/overview') && Number(request.headers()['idle-seconds']) > 60,
    );
    await page.clock.fastForward(minutes * MINUTE_MS);
    return Number((await poll).headers()['idle-seconds']);
  }

  expect(await idleSecondsAfter(10)).toBeGreaterThanOrEqual(600);
  // Not a button, and within a sheet, which is a window of its own.
  await heading(page, 'Confirm payment').click();
  expect(await idleSecondsAfter(10)).toBeLessThan(900);
  await expect(lockScreen(page)).toBeHidden();

  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(lockScreen(page)).toBeVisible();
});
