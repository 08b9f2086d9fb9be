import { naira } from '@money-transfer/core/money/naira';
import { launchDemo } from '../scripts/demo-process';
import { expect, test as base } from './support/fixtures';
import { button, field, openApp, press } from './support/screens';
import { chooseMonthly2Gb, confirmSheet, FUNDED, payAndSee } from './support/top-ups';
import { confirmTransfer } from './support/transfers';

// The server obeys a Retry-After of minutes, so no other file may share it.
const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const demo = await launchDemo({ data: 'memory' });
      await provide(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

const oneCallIn = (minutes: number) => ({ limiter: 'bucket', callsPerSecond: 1 / (minutes * 60) });

test('Confirm says how long a busy biller will take, and the user may still pay', async ({
  page,
  sandbox,
  createUser,
  snap,
}) => {
  const [user, other] = [await createUser(FUNDED), await createUser(FUNDED)];
  await sandbox.post('/control/traffic', oneCallIn(8));
  for (const amount of [100, 200]) {
    await other.pay({
      type: 'airtime',
      phone: other.phone,
      network: 'glo',
      amountKobo: naira(amount),
    });
  }

  await openApp(page, user);
  await press(page, 'Data');
  await field(page, 'Phone number').fill('08035550102');
  await chooseMonthly2Gb(page);
  await press(page, 'Continue');
  await expect(
    confirmSheet(page).getByText(/for MTN is running behind. .* about \d minutes to arrive/),
  ).toBeInViewport();
  await snap('confirm-delay');
  await payAndSee(page, user, 'Payment pending');
});

test('Confirm takes no PIN for a bank that is too far behind', async ({
  page,
  sandbox,
  createUser,
  snap,
}) => {
  const [user, other] = [await createUser(FUNDED), await createUser(FUNDED)];
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, user);
  const sheet = await confirmTransfer(page, '2000');
  await expect(button(page, '7')).toBeVisible();

  await sandbox.post('/control/traffic', { partner: 'bank', ...oneCallIn(30) });
  const { lookupId } = await other.api.get<{ lookupId: string }>(
    '/lookups/bank?bankCode=000013&accountNumber=0123456789',
  );
  await other.pay({
    type: 'transfer',
    lookupId,
    amountKobo: naira(100),
    expectedTotalKobo: naira(110),
  });

  await expect(sheet.getByRole('alert')).toHaveText(/about \d\d minutes behind, so we cannot take/);
  await expect(button(page, '7')).toHaveCount(0);
  await snap('confirm-delay-refused');
  expect(await user.balanceKobo()).toBe(FUNDED.balanceKobo);
});
