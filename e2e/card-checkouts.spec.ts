import { naira } from '@money-transfer/core/money/naira';
import type { Page } from '@playwright/test';
import { bell, inboxRows } from './support/alerts';
import { issueCard, openCard, openShop, pressWithPin } from './support/cards';
import { expect, test } from './support/fixtures';
import {
  backgroundAndReturn,
  button,
  copied,
  enterPin,
  field,
  heading,
  openApp,
  press,
  row,
  unlock,
} from './support/screens';
import { shown, tab } from './support/transfers';

const WAITING = 'Waiting for you in the app.';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

test('a single-use card passes a check and 3-D Secure, through the lock, and its hold is raised', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(6_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  await openApp(page, user);
  await openCard(page);
  await press(page, 'Manage');
  await toggle(page, 'Single use').click();
  await expect(toggle(page, 'Single use')).toBeChecked();
  await press(page, 'Back', 'Back');
  await tab(page, 'Home').click();
  const { shop, shopSays, shopDoes } = await openShop(page, sandbox, card.secrets);
  await shop.getByLabel('Card check').selectOption('small');
  await shop.getByLabel('The shop will').selectOption('ride');
  await shopDoes('Pay', WAITING);

  await bell(page).click();
  await inboxRows(page, /Is this you/)
    .first()
    .click();
  await expect(shown(page, 'Time left').locator('..')).toContainText(/\d+:\d\d/);
  await backgroundAndReturn(page);
  await unlock(page, user);
  await expect(shown(page, 'Lagos Books')).toBeVisible();
  await expect(shown(page, '₦1,500.00')).toBeVisible();
  await shopSays(WAITING);
  await pressWithPin(page, 'Approve', user.transactionPin);
  await expect(shown(page, 'Go back to the checkout to finish.')).toBeVisible();
  await shopSays('Approved.');

  await press(page, 'Done', 'Back');
  await openCard(page);
  await expect(row(page, /^Lagos Books, ₦1,800.00, On hold/)).toBeVisible();
  await shopDoes('Capture', 'Captured.');
  await expect(shown(page, '₦3,200.00')).toBeVisible();
  await shopDoes('Void', 'Nothing is on hold.');
  await shopDoes('Pay', 'Declined: single use.');
});

test('a code is shown after the PIN, and "Not me" denies and freezes', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(6_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  await openApp(page, user);
  await openCard(page);
  const { shop, shopSays, shopDoes } = await openShop(page, sandbox, card.secrets);
  await shop.getByLabel('3-D Secure').selectOption('code');
  await shopDoes('Pay', WAITING);
  await press(page, 'Review it');
  await expect(button(page, 'Approve')).toBeVisible();
  await expect(button(page, 'Copy code')).toBeHidden();
  await pressWithPin(page, 'Approve', user.transactionPin);
  await shop.getByRole('textbox', { name: 'Code from the app' }).fill(await copied(page, 'code'));
  await shopDoes('Confirm', 'Approved.');
  await press(page, 'Done');
  await expect(row(page, /^Lagos Books, ₦0.00, Card check/)).toBeVisible();

  await shop.getByLabel('3-D Secure').selectOption('approval');
  await shopDoes('Pay', WAITING);
  await press(page, 'Back');
  await tab(page, 'Home').click();
  await press(page, 'Review it', 'Not me');
  await shopSays('Declined: not approved.');
  await press(page, 'Freeze card');
  await expect(shown(page, /^This card is frozen/)).toBeVisible();
  expect((await card.run('authorise', 100)).reason).toBe('frozen');
});

test('betting and foreign merchants switch off with a tap, and loosening takes the PIN', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(6_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  const reasons = async () => [
    (await card.run('authorise', 100, { category: '7995' })).reason,
    (await card.run('authorise', 100, { country: 'US' })).reason,
  ];
  await openApp(page, user);
  await openCard(page);
  await press(page, 'Manage');
  for (const name of ['Block betting', 'Block foreign merchants']) {
    await toggle(page, name).click();
    await expect(toggle(page, name)).toBeChecked();
  }
  await toggle(page, 'Block betting').click();
  await expect(heading(page, 'Loosen this control')).toBeVisible();
  await press(page, 'Close');
  expect(await reasons()).toEqual(['betting_blocked', 'foreign_blocked']);
  await toggle(page, 'Block foreign merchants').click();
  await enterPin(page, user.transactionPin);
  await expect(toggle(page, 'Block foreign merchants')).not.toBeChecked();
  expect(await reasons()).toEqual(['betting_blocked', null]);

  await press(page, /^Spending limits/);
  await field(page, 'For a day').fill('1000');
  await press(page, 'Save', /^Spending limits.*₦1,000 a day/);
  await field(page, 'For a day').fill('');
  await pressWithPin(page, 'Save', user.transactionPin);
  await expect(row(page, /^Spending limits/)).toContainText('None');
});

test('one PIN is enough to copy three details to a browser on the same phone', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(3_000) });
  const { secrets } = await issueCard(user, sandbox, naira(2_000));
  await page.clock.install();
  await openApp(page, user);
  await openCard(page);
  await pressWithPin(page, 'Reveal', user.transactionPin);
  const details = {
    number: secrets.number,
    expiry: secrets.expiry,
    'security code': secrets.securityCode,
  };
  for (const [label, value] of Object.entries(details)) {
    expect(await copied(page, label)).toBe(value);
    await backgroundAndReturn(page);
    await expect(page.getByText(secrets.expiry)).toHaveCount(0);
    if (label === 'security code') await page.clock.fastForward('03:00');
    await unlock(page, user);
  }
  await expect(button(page, 'Reveal')).toBeVisible();
  await expect(page.getByText(secrets.expiry)).toHaveCount(0);
});

test('a debt is paid off once, from whichever card or alert, even while the issuer hangs', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(10_000) });
  const owing = await issueCard(user, sandbox, naira(1_000));
  const other = await issueCard(user, sandbox, naira(500));
  await owing.run('capture', naira(3_000));
  await other.run('authorise', 100);
  await openApp(page, user);
  await openCard(page, other.last4);
  await sandbox.setSwitches({ payment: 'hang' });
  await press(page, 'Pay it off');
  await expect(field(page, 'Amount')).toHaveValue('2,000');
  await pressWithPin(page, 'Continue', user.transactionPin);
  await press(page, 'Done');
  await expect(shown(page, 'Your cards cannot spend until your payment arrives.')).toBeVisible();
  await press(page, /Declined: A card owes/);
  await expect(heading(page, 'Declined purchase')).toBeVisible();
  await expect(button(page, 'Pay it off')).toHaveCount(0);

  await press(page, 'Close', 'Back');
  await openCard(page, owing.last4);
  for (const words of ['Cannot spend', 'Owes ₦2,000.00', 'To pay off · ₦2,000.00 on its way']) {
    await expect(shown(page, words)).toBeVisible();
  }
  await expect(row(page, /^From your wallet, ₦2,000.00, Pending/)).toBeVisible();
  await expect(button(page, 'Pay it off')).toHaveCount(0);
  await snap('card-owing');

  await press(page, 'Back');
  await tab(page, 'Home').click();
  await bell(page).click();
  await press(page, /Card owes money/);
  await expect(shown(page, 'There is nothing more to add for this.')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('');
  expect(await user.balanceKobo()).toBe(naira(4_500));
});
