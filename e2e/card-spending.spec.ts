import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { issueCard, openCard, pressWithPin, renewal } from './support/cards';
import { expect, test } from './support/fixtures';
import { button, copied, enterPin, field, heading, openApp, row } from './support/screens';
import { shown, tab } from './support/transfers';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

test('a short card is topped up from its decline, and held money cannot be withdrawn', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  const card = await issueCard(user, sandbox, naira(2_000));
  for (let attempt = 0; attempt < 3; attempt += 1) await card.run('authorise', naira(2_700));
  await openApp(page, user);
  await openCard(page);
  await expect(row(page, /Declined 3 times: ₦700 short/)).toBeVisible();

  await button(page, 'Add it').click();
  await expect(field(page, 'Amount')).toHaveValue('700');
  await pressWithPin(page, 'Continue', user.transactionPin);
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Declined: ₦700 short')).toBeHidden();
  expect(await card.run('authorise', naira(2_200))).toMatchObject({ approved: true });
  await expect(row(page, /₦2,200.00, On hold/)).toBeVisible();

  await button(page, 'Manage').click();
  await button(page, 'Withdraw to wallet').click();
  await field(page, 'Amount').fill('500.01');
  await button(page, 'Continue').click();
  await expect(
    shown(page, 'This card has only ₦500.00 available. Enter that or less.'),
  ).toBeVisible();
  await button(page, 'Withdraw all').click();
  await pressWithPin(page, 'Continue', user.transactionPin);
  await expect(row(page, /^To your wallet, −₦500.00/)).toBeVisible();
  expect(await user.balanceKobo()).toBe(naira(1_800));
});

test('controls set in the app decide purchases', async ({ page, createUser, sandbox }) => {
  const user = await createUser({ balanceKobo: naira(6_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  const reasonAt = async (merchant: string, amountKobo = 100) =>
    (await card.run('authorise', amountKobo, { merchant })).reason;
  await openApp(page, user);
  await openCard(page);
  await button(page, 'Manage').click();

  await row(page, /^Spending limits/).click();
  await field(page, 'For one purchase').fill('100,50');
  await button(page, 'Save').click();
  await expect(shown(page, /The comma in 100,50 is unclear/)).toBeVisible();
  await field(page, 'For one purchase').fill('N1500');
  await button(page, 'Save').click();
  await expect(shown(page, '₦1,500 a purchase')).toBeVisible();
  expect(await reasonAt('Jumia', naira(1_501))).toBe('purchase_limit');

  await row(page, /^Blocked merchants/).click();
  await field(page, 'Merchant to block').fill('bet king');
  await button(page, 'Block').click();
  await expect(button(page, 'Unblock BetKing')).toBeVisible();
  expect(await reasonAt('BetKing')).toBe('merchant_blocked');
  await button(page, 'Back').click();

  for (const name of ['Lock to one merchant', 'Single use']) {
    await toggle(page, name).click();
    await expect(toggle(page, name)).toBeChecked();
  }
  expect([await reasonAt('Jumia'), await reasonAt('Konga'), await reasonAt('Jumia')]).toEqual([
    null,
    'merchant_locked',
    'single_use',
  ]);
  await expect(shown(page, 'Locked to Jumia.')).toBeVisible();
  await toggle(page, 'Single use').click();
  await enterPin(page, user.transactionPin);
  await expect(toggle(page, 'Single use')).not.toBeChecked();

  await button(page, 'Name and colour').click();
  await field(page, 'Card name').fill('Ọjà');
  await button(page, 'Save').click();
  await expect(shown(page, `Ọjà •••• ${card.last4}`)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Freeze').click();
  await button(page, 'Unfreeze').click();
  await toggle(page, 'Open for one payment').click();
  await enterPin(page, user.transactionPin);
  await expect(shown(page, /^It freezes again after one purchase, or at/)).toBeVisible();
  expect([await reasonAt('Jumia'), await reasonAt('Jumia')]).toEqual([null, 'frozen']);
  await expect(shown(page, 'Frozen')).toBeVisible();
});

test('a subscription shows its next date, price rise and shortfall, and is blocked from its page', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(7_000) });
  const card = await issueCard(user, sandbox, naira(6_000));
  await card.run('capture', naira(2_000), renewal('Showmax', 30));
  await card.run('capture', naira(2_500), renewal('Showmax', 0));
  await openApp(page, user);
  await openCard(page);

  await tab(page, 'Subscriptions').click();
  await expect(shown(page, /^₦2,500 a month\sNext on \d+ \w+ \d{4}$/)).toBeVisible();
  await expect(shown(page, 'The price rose from ₦2,000.')).toBeVisible();
  await button(page, 'Add ₦1,000').click();
  await expect(field(page, 'Amount')).toHaveValue('1,000');
  await button(page, 'Back').click();

  await row(page, /₦2,500 a month/).click();
  await toggle(page, 'Block merchant').click();
  await expect(toggle(page, 'Block merchant')).toBeChecked();
  await button(page, 'Back').click();
  await expect(shown(page, '₦2,500 a month Blocked')).toBeVisible();
  expect((await card.run('authorise', 100, { merchant: 'Showmax' })).reason).toBe(
    'merchant_blocked',
  );
  await button(page, 'Manage').click();
  await button(page, 'Terminate card').click();
  await expect(shown(page, '₦2,500 a month')).toBeVisible();
});

test('activity has receipts and a chart, reaches History, and the card stays readable offline', async ({
  page,
  context,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(11_000) });
  const card = await issueCard(user, sandbox, naira(10_000), { name: 'Shopping' });
  await card.run('capture', naira(3_000), { merchant: 'Jumia' });
  await card.run('capture', naira(1_200), { merchant: 'Konga' });
  await card.run('refund', naira(200), { merchant: 'Konga' });
  const { authorisationId } = await card.run('authorise', naira(900), { merchant: 'Bolt' });
  await openApp(page, user);
  await tab(page, 'History').click();
  await expect(
    row(page, new RegExp(`^Paid Jumia, ₦3,000.00, Successful, Shopping •••• ${card.last4}`)),
  ).toBeVisible();
  await openCard(page);

  await row(page, /^Bolt, ₦900.00, On hold/).click();
  expect(await copied(page, 'reference')).toBe(authorisationId);
  await button(page, 'Close').click();
  await row(page, /^Konga, \+₦200.00, Refund/).click();
  await expect(shown(page, 'Card refund')).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Spending').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/₦4,200.00$/);
  await expect(page.getByRole('listitem')).toHaveText(['Jumia₦3,000', 'Konga₦1,200']);

  await context.setOffline(true);
  await expect(button(page, 'Reveal')).toBeDisabled();
  await expect(shown(page, '₦5,100.00')).toBeVisible();
  await expect(shown(page, /^As of /)).toBeVisible();
});
