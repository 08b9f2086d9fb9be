import { naira } from '@money-transfer/core/money';
import { after, DAY_MS } from '@money-transfer/core/time';
import type { Page } from '@playwright/test';
import { issueCard, openCard } from './support/cards';
import { expect, test } from './support/fixtures';
import {
  backgroundAndReturn,
  button,
  enterPin,
  field,
  heading,
  openApp,
  unlock,
} from './support/screens';
import { balance, shown, tab } from './support/transfers';

const row = (page: Page, label: RegExp) => page.getByRole('button', { name: label });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const CARD_NUMBER = /^4000 00\d\d \d{4} \d{4}$/;

async function pressWithPin(page: Page, name: string, pin: string) {
  await button(page, name).first().click();
  await enterPin(page, pin);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a card is created, spent in the shop, frozen, refunded and terminated, to the kobo', async ({
  page,
  context,
  createUser,
  sandbox,
}) => {
  test.slow();
  const user = await createUser({ balanceKobo: naira(10_000) });
  const pin = user.transactionPin;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, user);

  await button(page, 'Cards').click();
  await expect(heading(page, 'Create your first card')).toBeVisible();
  await button(page, 'Create card').click();
  await field(page, 'Card name (optional)').fill('Books');
  await page.getByRole('radio', { name: 'Forest' }).click();
  await button(page, '₦5,000').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog')).toContainText('Some foreign merchants refuse naira cards');
  await expect(page.getByRole('dialog')).toContainText('Fee₦1,000.00Total₦6,000.00');
  await enterPin(page, pin);
  await button(page, 'View card').click();

  await pressWithPin(page, 'Reveal', pin);
  const copied: string[] = [];
  for (const label of ['Number', 'Expiry', 'Security code']) {
    await button(page, `Copy ${label.toLowerCase()}`).click();
    await expect(shown(page, `${label} copied`)).toBeVisible();
    copied.push(await page.evaluate(() => navigator.clipboard.readText()));
  }
  const [number = '', expiry = '', securityCode = ''] = copied;
  await button(page, 'Hide').click();

  const sandboxPage = await context.newPage();
  // The page frames the app, and a second copy would share this one's sign-in.
  await sandboxPage.route('**/app/', (route) => route.fulfill({ body: '' }));
  await sandboxPage.goto(sandbox.url);
  const shop = sandboxPage.getByRole('region', { name: 'Test shop' });
  const shopDoes = async (name: string, answer: string) => {
    await shop.getByRole('button', { name, exact: true }).click();
    await expect(shop.getByText(answer, { exact: true })).toBeVisible();
  };
  await shop.getByLabel('Card number').fill(number);
  await shop.getByLabel('Expiry').fill(expiry);
  await shop.getByLabel('Security code').fill(securityCode);
  await shop.getByLabel('Price', { exact: true }).fill('1,250.75');
  await shopDoes('Pay', 'Approved.');
  await expect(shown(page, 'Available · ₦1,250.75 on hold')).toBeVisible();
  await shopDoes('Capture', 'Captured.');
  await expect(row(page, /^Lagos Books, −₦1,250.75, Purchase/)).toBeVisible();

  await button(page, 'Freeze').click();
  await expect(shown(page, 'Frozen')).toBeVisible();
  await shopDoes('Pay', 'Declined: frozen.');
  await expect(row(page, /^Lagos Books, ₦1,250.75, Declined: Frozen/)).toBeVisible();
  await pressWithPin(page, 'Unfreeze', pin);
  await expect(shown(page, 'Active')).toBeVisible();

  await shop.getByRole('combobox', { name: 'Purchase' }).selectOption({ index: 1 });
  await shop.getByLabel('Part or new price').fill('250.50');
  await shopDoes('Refund', 'Refunded.');
  await expect(row(page, /^Lagos Books, \+₦250.50, Refund/)).toBeVisible();

  await button(page, 'Manage').click();
  await button(page, 'Terminate card').click();
  await expect(shown(page, 'Returns now').locator('..')).toContainText('₦3,999.75');
  await pressWithPin(page, 'Terminate card', pin);
  await expect(shown(page, /^You terminated this card/)).toBeVisible();
  await expect(row(page, /^Lagos Books, −₦1,250.75, Purchase/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await expect(heading(page, 'Terminated cards')).toBeVisible();
  await tab(page, 'Home').click();
  await expect(balance(page)).toHaveText('₦7,999.75');
  expect(await user.balanceKobo()).toBe(799_975);

  const stored = JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(stored).toContain(number.slice(-4));
  expect(stored).not.toContain(number.slice(0, 12));
});

test('revealed details hide after 30 seconds, on leaving and on lock', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(3_000) });
  await issueCard(user, sandbox, naira(2_000));
  await page.clock.install();
  await openApp(page, user);
  await openCard(page);

  const ways = [
    () => page.clock.fastForward(30_000),
    () =>
      button(page, 'Manage')
        .click()
        .then(() => button(page, 'Back').click()),
    () => backgroundAndReturn(page).then(() => unlock(page, user)),
  ];
  for (const lookAway of ways) {
    await pressWithPin(page, 'Reveal', user.transactionPin);
    await expect(page.getByText(CARD_NUMBER)).toBeVisible();
    await expect(button(page, 'Copy billing address')).toBeVisible();
    await lookAway();
    await expect(button(page, 'Reveal')).toBeVisible();
    await expect(page.getByText(CARD_NUMBER)).toHaveCount(0);
  }
});

test('a slow issuer shows a card being made and being terminated, and can close one itself', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(6_000) });
  const closed = await issueCard(user, sandbox, naira(500));
  await sandbox.setSwitches({ payment: 'hang' });
  const order = await user.pay({
    type: 'card_create',
    name: 'Slow',
    amountKobo: naira(2_000),
    expectedTotalKobo: naira(3_000),
  });
  await openApp(page, user);
  await tab(page, 'Cards').click();
  await expect(button(page, 'Slow, being made')).toBeVisible();

  await closed.run('close');
  await sandbox.decide(order.id, 'successful');
  await expect(heading(page, 'Terminated cards')).toBeVisible();
  await row(page, /^Slow ending/).click();
  await button(page, 'Manage').click();
  await button(page, 'Terminate card').click();
  await pressWithPin(page, 'Terminate card', user.transactionPin);
  await expect(shown(page, 'Waiting for the issuer')).toBeVisible();
  expect(await user.balanceKobo()).toBe(naira(2_000));

  await sandbox.setSwitches({ payment: 'succeed' });
  await expect(shown(page, /^You terminated this card/)).toBeVisible({ timeout: 60_000 });
  expect(await user.balanceKobo()).toBe(naira(4_000));
});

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
  await expect(shown(page, 'This card has only ₦500.00 available.')).toBeVisible();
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
  await expect(button(page, 'Unblock bet king')).toBeVisible();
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

test('a subscription shows its next date, price rise and shortfall, and is blocked from the list', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(7_000) });
  const card = await issueCard(user, sandbox, naira(6_000));
  const renewal = (daysAgo: number) => ({
    merchant: 'Showmax',
    recurring: true,
    occurredAt: after(new Date(), -daysAgo * DAY_MS).toISOString(),
  });
  await card.run('capture', naira(2_000), renewal(30));
  await card.run('capture', naira(2_500), renewal(0));
  await openApp(page, user);
  await openCard(page);

  await tab(page, 'Subscriptions').click();
  await expect(shown(page, /^₦2,500 a month · Next on \d+ \w+ \d{4}$/)).toBeVisible();
  await expect(shown(page, 'The price rose from ₦2,000.')).toBeVisible();
  await button(page, 'Add ₦1,000').click();
  await expect(field(page, 'Amount')).toHaveValue('1,000');
  await button(page, 'Back').click();

  await button(page, 'Block Showmax').click();
  await expect(shown(page, '₦2,500 a month · Blocked')).toBeVisible();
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
    row(page, new RegExp(`^Paid Jumia, −₦3,000.00, Successful, Shopping •••• ${card.last4}`)),
  ).toBeVisible();
  await openCard(page);

  await row(page, /^Bolt, ₦900.00, On hold/).click();
  await expect(page.getByRole('dialog')).toContainText(`${authorisationId}`);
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
