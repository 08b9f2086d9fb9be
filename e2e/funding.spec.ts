import { naira } from '@money-transfer/core/money';
import { expect, test } from './support/fixtures';
import { button, openApp, unlock } from './support/screens';
import { balance } from './support/transfers';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the account number is copied and shared, and the balance stays hidden', async ({
  page,
  createUser,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await openApp(page, user);
  await button(page, 'Copy account number').click();
  await expect.poll(clipboard).toBe(user.accountNumber);

  await button(page, 'Hide balance').click();
  await page.reload();
  await unlock(page, user);
  await expect(balance(page)).not.toContainText('5,000');
  await button(page, 'Show balance').click();
  await expect(balance(page)).toHaveText('₦5,000.00');

  await button(page, 'Fund wallet').click();
  await button(page, 'Share account details').click();
  await expect.poll(clipboard).toMatch(new RegExp(`Okafor.*\n${user.accountNumber}\n.`, 'i'));
});
