import { naira, readAmount } from '@money-transfer/core/money/naira';
import { issueCard } from './support/cards';
import { expect, test } from './support/fixtures';
import { enterPin, field, heading, openApp, press } from './support/screens';
import { shown, tab, transactionRows } from './support/transfers';

test('a refund passes for no payment, and History adds up to the balance', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(10_000) });
  const card = await issueCard(user, sandbox, naira(2_000));
  await card.run('capture', naira(300), { merchant: 'Konga' });
  await openApp(page, user);

  await sandbox.setSwitches({ payment: 'fail' });
  await tab(page, 'Send').click();
  await press(page, /^Bank: /);
  await field(page, 'Search banks').fill('GTCO');
  await press(page, /^Guaranty Trust Bank/);
  await field(page, 'Account number').fill('0123456789');
  await field(page, 'Amount').fill('6k');
  await press(page, 'Continue');
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment failed')).toBeVisible();
  await press(page, 'Done');
  await tab(page, 'Home').click();
  await press(page, 'Swap');
  await field(page, 'Airtime to swap').fill('1.5k');
  await press(page, 'Continue', 'I have sent', 'Done');

  await tab(page, 'History').click();
  const rows = transactionRows(page);
  await expect(rows).toHaveCount(6);
  const labels = await rows.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel ?? ''));
  const changesKobo = labels.map((label) => {
    const [, sign, figure = ''] = /, ([+−])(₦[\d,]+\.\d\d)/.exec(label) ?? [];
    const amount = readAmount(figure);
    return amount.ok ? (sign === '+' ? amount.value : -amount.value) : 0;
  });
  expect(changesKobo).toEqual([0, 6_025, -6_025, 0, -3_000, 10_000].map(naira));
  expect(changesKobo.reduce((sum, kobo) => sum + kobo)).toBe(await user.balanceKobo());
  await snap('history-refund');

  await transactionRows(page, /^Refund: /).click();
  await expect(shown(page, /^This is a refund, not a payment/)).toBeInViewport();
  await expect(shown(page, 'Fee refunded').locator('..')).toContainText('₦25.00');
  await expect(shown(page, /^(Successful|Recipient)$/)).toHaveCount(0);
  await snap('receipt-refund');

  await press(page, 'Back');
  await transactionRows(page, /^Airtime swap from .*₦1,200\.00, Pending/).click();
  await expect(shown(page, 'View the swap')).toBeVisible();
  const { items } = await user.api.get<{ items: { id: string }[] }>('/swaps');
  await sandbox.post('/control/swaps/reject', { swapId: items[0]?.id, reason: 'Line barred.' });
  await expect(shown(page, 'Line barred.')).toBeVisible();
  await expect(shown(page, 'Nothing was paid.')).toBeVisible();
});
