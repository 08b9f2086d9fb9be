import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, heading, openApp, press } from './support/screens';
import { buyAirtime, FUNDED, MUM, payAndSee, radio, resetTopUps } from './support/top-ups';
import { balance, shown, tab } from './support/transfers';

test.afterEach(resetTopUps);

test('a failing network is named before payment, and the others still deliver', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await sandbox.post('/control/top-ups', { '9mobile': 'failing' });
  for (const amount of [50, 60, 70]) await buyAirtime(user, MUM, amount, '9mobile');
  await expect.poll(() => user.api.get('/top-ups/health')).toMatchObject({ '9mobile': 'failing' });

  await openApp(page, user);
  await button(page, 'Airtime').click();
  await radio(page, '9mobile').click();
  await expect(shown(page, '9mobile is failing right now')).toBeVisible();
  await snap('network-failing');
  await radio(page, 'MTN').click();
  await expect(shown(page, '9mobile is failing right now')).toBeHidden();
  await press(page, '₦100', 'Continue');
  await payAndSee(page, user);
});

test('a pending top-up shows its timeline, and finishes by itself', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser(FUNDED);
  await sandbox.post('/control/top-ups', { mtn: 'stuck' });
  await openApp(page, user);
  await press(page, 'Airtime', '₦500', 'Continue');
  await payAndSee(page, user, 'Payment pending');
  const timeline = page.getByRole('list', { name: 'Progress' });
  await expect(timeline).toContainText(/Debited.*Sent to MTN.*Waiting for MTN.*Next check/);

  const order = (await sandbox.undecidedOrders()).find(
    (it) => 'phone' in it && it.phone === user.phone,
  );
  await sandbox.decide(order!.transactionId, 'successful');
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await expect(timeline).toContainText('Delivered');
});

test('failed airtime is reversed, and the balance comes back', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(2_990) });
  await sandbox.setSwitches({ payment: 'fail' });
  await openApp(page, user);
  await press(page, 'Airtime', '₦500', 'Continue');
  await payAndSee(page, user, 'Payment failed');
  await expect(shown(page, 'Refunded to your wallet')).toBeVisible();
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦2,990.00');

  await tab(page, 'History').click();
  await expect(
    page.getByRole('button', { name: /^Airtime.*₦500\.00.*Reversed/ }).last(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Refund.*₦500\.00.*Refunded/ }).last(),
  ).toBeVisible();
});
