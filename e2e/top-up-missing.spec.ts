import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, copied, field, openApp, press } from './support/screens';
import { buyAirtime, buyData, FUNDED, MUM } from './support/top-ups';
import { shown } from './support/transfers';
import type { TestUser } from './support/users';

async function openLatest(page: Page, user: TestUser): Promise<string> {
  const { items } = await user.api.get<{ items: { id: string }[] }>('/transactions');
  await openApp(page, user);
  await press(page, /^(?!Buy again).*0803 555 0101/);
  return items[0]!.id;
}

test('a missing bundle is asked about, becomes a ticket, and is refunded on its reversal', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await buyData(user, MUM);
  const transactionId = await openLatest(page, user);
  await button(page, "It didn't arrive").click();
  await expect(shown(page, 'The network says that it was delivered')).toBeVisible();
  expect(await copied(page, 'balance code')).toBe('*323#');
  await snap('not-arrived');

  await button(page, 'Still missing? Tell support').click();
  await expect(field(page, 'Subject')).toHaveValue('Data for 0803 555 0101 did not arrive');
  await expect(field(page, 'Message')).toHaveValue(
    new RegExp(`Network's reference: SBX-${transactionId}`),
  );
  await button(page, 'Send to support').click();
  await expect(shown(page, /^We have your message/)).toBeVisible();
  expect(await user.api.get('/tickets')).toMatchObject({ items: [{ transactionId }] });

  await sandbox.post('/control/notice', { transactionId, outcome: 'failed' });
  await expect(shown(page, /reversed, and ₦1,500.00 went back to the wallet/)).toBeVisible();
  await snap('not-arrived-ticket');
  expect(await user.balanceKobo()).toBe(naira(20_000));
});

test('asking finds a reversal that we had not heard of', async ({ page, createUser, sandbox }) => {
  const user = await createUser(FUNDED);
  await buyAirtime(user, MUM, 500);
  const transactionId = await openLatest(page, user);
  await sandbox.post('/control/notice', { transactionId, outcome: 'failed', notify: false });
  await button(page, "It didn't arrive").click();
  await expect(shown(page, /reversed, and ₦500.00 went back to the wallet/)).toBeVisible();
  expect(await user.balanceKobo()).toBe(naira(20_000));
});
