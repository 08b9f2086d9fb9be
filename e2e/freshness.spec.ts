import { naira } from '@money-transfer/core/money/naira';
import { issueCard, openCard } from './support/cards';
import { expect, test } from './support/fixtures';
import { openApp, row } from './support/screens';
import { shown, tab } from './support/transfers';

test('an open card follows the server, from its first load on', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  const card = await issueCard(user, sandbox, naira(2_000));
  await openApp(page, user);

  // The first reply is read before the capture, and arrives after the app has heard of it.
  await page.route(
    '**/activity*',
    async (route) => {
      const response = await route.fetch();
      await card.run('capture', naira(300), { merchant: 'Konga' });
      await expect(shown(page, '₦1,700.00').first()).toBeVisible();
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await openCard(page);
  await expect(row(page, /^Konga, −₦300.00/)).toBeVisible();

  await card.run('authorise', naira(2_700));
  await expect(row(page, /Declined: ₦1,000 short/)).toBeVisible();
  await card.run('authorise', naira(2_700));
  await expect(row(page, /Declined 2 times/)).toBeVisible();

  await user.api.post(`/cards/${card.id}/freeze`);
  await expect(shown(page, 'Frozen')).toBeVisible();
  await expect(shown(page, 'Active')).toHaveCount(0);
});

test('a pending payment far down History shows its outcome', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  await sandbox.setSwitches({ payment: 'hang' });
  const airtime = { type: 'airtime', phone: user.phone, network: 'mtn', amountKobo: naira(100) };
  const { id } = await user.pay(airtime);
  for (let count = 0; count < 32; count += 1) await sandbox.credit(user.accountNumber, naira(1));
  await openApp(page, user);
  await tab(page, 'History').click();
  await page.getByTestId('history-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    expect(await row(page, /^Airtime for .*Pending/).count()).toBe(1);
  }).toPass();

  await sandbox.decide(id, 'successful');
  await expect(row(page, /^Airtime for .*Successful/)).toBeVisible();
});
