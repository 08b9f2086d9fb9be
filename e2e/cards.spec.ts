import { naira } from '@money-transfer/core/money/naira';
import { issueCard, openCard, openShop, pressWithPin } from './support/cards';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, heading, openApp, row } from './support/screens';
import { balance, shown, tab } from './support/transfers';

const CARD_NUMBER = /^4000 00\d\d \d{4} \d{4}$/;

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

  const { shop, shopDoes } = await openShop(page, sandbox, { number, expiry, securityCode });
  await shop.getByLabel('Price', { exact: true }).fill('1,250.75');
  await shop.getByLabel('3-D Secure').selectOption('none');
  await shopDoes('Pay', 'Approved.');
  await expect(shown(page, 'Available · ₦1,250.75 on hold')).toBeVisible();
  await shopDoes('Capture', 'Captured.');
  await expect(row(page, /^Lagos Books, −₦1,250.75, Purchase/)).toBeVisible();

  await button(page, 'Freeze').click();
  await expect(shown(page, 'Frozen')).toBeVisible();
  await shopDoes('Pay', 'Declined: frozen.');
  await expect(row(page, /^Lagos Books, ₦0.00, Declined: Frozen/)).toBeVisible();
  await pressWithPin(page, 'Unfreeze', pin);
  await expect(shown(page, 'Active')).toBeVisible();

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

test('revealed details hide after 30 seconds, and on leaving', async ({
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
