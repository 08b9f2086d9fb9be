import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { issueCard, openCard, pressWithPin, renewal } from './support/cards';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, heading, openApp, press, row } from './support/screens';
import { shown, tab } from './support/transfers';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const dollars = (amountMinor: number) => ({ original: { currency: 'USD', amountMinor } });

test('a merchant has one clean name, and its holder can rename, join and separate it', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(6_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  const reasonAt = async (merchant: string) =>
    (await card.run('authorise', 100, { merchant })).reason;
  const descriptor = 'PAYSTACK*MAMA NKECHI FOODS 8K2L1 LAGOS NG';
  await card.run('capture', naira(700), { merchant: descriptor, category: '5812' });
  await card.run('capture', naira(400), { merchant: 'MNF KITCHEN 5512' });
  await card.run('capture', naira(900), { merchant: 'AMZN Mktp US*2K4LM81Q0' });
  await openApp(page, user);
  await tab(page, 'History').click();
  await expect(row(page, /^Paid Amazon, ₦900.00/)).toContainText('Shopping');
  await snap('merchants-history');

  await row(page, /^Paid Mama Nkechi Foods, ₦700.00/).click();
  await expect(shown(page, descriptor)).toBeVisible();
  await expect(shown(page, 'Food and drink')).toBeVisible();
  await snap('merchants-receipt');
  await press(page, 'Rename or correct merchant');
  await field(page, 'What you call it').fill('Lunch');
  await press(page, 'Rename');
  await expect(shown(page, 'Lunch')).toBeVisible();
  await press(page, 'Back', 'Back');
  await expect(row(page, /^Paid Lunch, ₦700.00/)).toBeVisible();

  await openCard(page);
  await press(page, 'Manage', /^Blocked merchants/, 'Block Lunch');
  await expect(button(page, 'Unblock Lunch')).toBeVisible();
  expect(await reasonAt('PAYSTACK*MAMA NKECHI FOODS 9Q7Z4')).toBe('merchant_blocked');
  expect(await reasonAt('PAYSTACK*PIGGYVEST 9Q7Z4')).toBeNull();
  await press(page, 'Back', 'Back', /^MNF Kitchen, −₦400.00/, 'Rename or correct merchant');
  await press(page, 'Same as another merchant');
  await page.getByRole('dialog').getByText('Lunch').click();
  await enterPin(page, user.transactionPin);
  await expect(button(page, 'Not them: MNF KITCHEN 5512')).toBeVisible();
  await snap('merchants-joined');
  expect(await reasonAt('MNF KITCHEN 7001')).toBe('merchant_blocked');

  await pressWithPin(page, 'Not them: MNF KITCHEN 5512', user.transactionPin);
  await expect(field(page, 'What you call it')).toHaveValue('MNF Kitchen');
  expect(await reasonAt('MNF KITCHEN 7002')).toBeNull();
});

test("every card's subscriptions are on one page, and can be marked and unmarked", async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  const user = await createUser({ balanceKobo: naira(40_000) });
  const fun = await issueCard(user, sandbox, naira(10_000), { name: 'Fun' });
  const work = await issueCard(user, sandbox, naira(20_000), { name: 'Work' });
  await fun.run('capture', naira(900), renewal('APPLE.COM/BILL 866-712-7753 CA', 20));
  await fun.run('capture', naira(1_300), renewal('APPLE.COM/BILL CORK IRL', 8));
  await fun.run('capture', naira(2_400), { merchant: 'APPLE.COM/BILL' });
  await work.run('capture', naira(7_000), { ...renewal('TALLYBOX*A81KD02', 32), ...dollars(500) });
  await work.run('capture', naira(7_800), { ...renewal('TALLYBOX*Q77PL19', 2), ...dollars(500) });
  await openApp(page, user);
  await tab(page, 'Cards').click();
  await press(page, 'All subscriptions');

  await expect(shown(page, '₦10,000 a month')).toBeVisible();
  await expect(row(page, /a month\sNext on/)).toHaveText([
    /Apple₦900.*Fun/s,
    /Apple₦1,300/,
    /Tallybox\$5.00 \(₦7,800\).*Work/s,
  ]);
  await expect(shown(page, 'The card may be ₦2,990 short, allowing for the rate.')).toBeVisible();
  await expect(shown(page, /^The price rose/)).toBeHidden();
  await snap('subscriptions-all');

  await press(page, /₦900 a month/, 'This is not a subscription');
  await expect(shown(page, '₦9,100 a month')).toBeVisible();
  await press(page, 'Back');
  await tab(page, 'History').click();
  await press(page, /^Paid Apple, ₦2,400.00/, 'Mark as a subscription');
  await page.getByRole('dialog').getByText('Every year').click();
  await expect(shown(page, '₦9,300 a month')).toBeVisible();
  await expect(row(page, /₦2,400 a year/)).toBeVisible();
});

test('a price guard declines a rise, and its alert allows the new price', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(16_000) });
  const card = await issueCard(user, sandbox, naira(15_000));
  const renew = () => card.run('authorise', naira(5_500), { merchant: 'Netflix.com LOS GATOS US' });
  await card.run('capture', naira(4_400), renewal('NETFLIX.COM 866-579-7172', 27));
  await openApp(page, user);
  await tab(page, 'Cards').click();
  await press(page, 'All subscriptions', /₦4,400 a month/);
  await toggle(page, 'Price guard').click();
  await expect(toggle(page, 'Price guard')).toBeChecked();
  await press(page, 'Back', 'Back');
  expect((await renew()).reason).toBe('price_rise');

  await tab(page, 'Home').click();
  await press(page, /^Alerts/);
  await row(page, /Costs more than last time/)
    .last()
    .click();
  await expect(shown(page, /^They asked for ₦5,500/)).toBeVisible();
  await snap('subscription-guarded');
  await pressWithPin(page, 'Allow the new price', user.transactionPin);
  await expect(shown(page, /^You allowed ₦5,500/)).toBeVisible();
  const { approved, authorisationId } = await renew();
  expect(approved).toBe(true);
  await card.run('capture', undefined, { authorisationId });
  await expect(shown(page, '₦5,500 a month')).toBeVisible();
  await expect(toggle(page, 'Price guard')).toBeChecked();
});

test('a free-trial card passes the check, and pays only once its holder agrees', async ({
  page,
  openWallet,
  sandbox,
  snap,
}) => {
  const user = await openWallet({ balanceKobo: naira(5_000) });
  await tab(page, 'Cards').click();
  await press(page, 'Create card');
  await field(page, 'Amount to put on it').fill('2000');
  await toggle(page, 'Free-trial card').click();
  await page.getByRole('radio', { name: '14 days' }).click();
  await snap('trial-new-card');
  await pressWithPin(page, 'Continue', user.transactionPin);
  await expect(heading(page, /successful|ready|created/i)).toBeVisible();
  await press(page, 'View card');

  const { items } = await user.api.get<{ items: { id: string }[] }>('/cards');
  const { number } = await user.api.post<{ number: string }>(`/cards/${items[0]?.id}/reveal`, {
    pin: user.transactionPin,
  });
  const ask = (amountKobo: number) =>
    sandbox.post('/control/card', {
      number,
      action: 'authorise',
      amountKobo,
      merchant: 'Spotify P1A2B3C4D5',
    });
  expect(await ask(0)).toMatchObject({ approved: true });
  await expect(shown(page, /^Your trial of Spotify ends on/)).toBeVisible();
  expect(await ask(naira(1_300))).toMatchObject({ reason: 'free_trial' });
  await expect(row(page, /Declined: Free-trial card/)).toBeVisible();
  await snap('trial-declined');

  await pressWithPin(page, 'Agree to pay', user.transactionPin);
  await expect(shown(page, /^Your trial of/)).toBeHidden();
  expect(await ask(naira(1_300))).toMatchObject({ approved: true });
});
