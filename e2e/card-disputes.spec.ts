import { naira } from '@money-transfer/core/money/naira';
import { bell, inboxRows } from './support/alerts';
import { issueCard, openCard, pressWithPin, renewal } from './support/cards';
import { link, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { button, field, heading, openApp, press, row } from './support/screens';
import { shown, tab } from './support/transfers';

test('an unrecognised purchase is explained, frozen, disputed and won, and returns once', async ({
  page,
  context,
  createUser,
  sandbox,
  snap,
}) => {
  test.slow();
  const user = await createUser({ balanceKobo: naira(6_000) });
  const card = await issueCard(user, sandbox, naira(5_000));
  const merchant = 'Kemi Gadgets';
  await card.run('capture', naira(200), { merchant });
  const { authorisationId } = await card.run('authorise', naira(1_735), {
    merchant: `${merchant}*7B1XC03R2`,
  });
  await card.run('capture', undefined, { authorisationId });
  await card.run('authorise', naira(300), { merchant: 'Zentro' });
  await openApp(page, user);
  await openCard(page);

  await press(page, /^Zentro, /, 'I don’t recognise this');
  await expect(shown(page, /^We found no earlier purchase/)).toBeVisible();
  await expect(shown(page, /^No money has been taken/)).toBeVisible();
  await press(page, 'Back');

  await press(page, /^Kemi Gadgets, −₦1,735.00/, /I don’t recognise this/);
  await expect(shown(page, /^You have paid this merchant once before, ₦200.00/)).toBeVisible();
  await snap('unrecognised');
  await press(page, /Freeze the card/);
  await expect(shown(page, 'The card is frozen')).toBeVisible();
  expect((await card.run('authorise', 100)).reason).toBe('frozen');

  await press(page, /Dispute this purchase/, 'Send dispute');
  await expect(shown(page, 'Choose what went wrong.')).toBeVisible();
  await press(page, /^What went wrong/);
  await page.getByRole('dialog').getByText('I did not make this purchase').click();
  await field(page, 'Explanation (optional)').fill('My phone was off all day.');
  await press(page, 'Send dispute');
  await expect(shown(page, /^The card's issuer is taking it up/)).toBeVisible();

  const desk = await openConsole(context, sandbox);
  await link(desk, 'Disputes').click();
  await snap('console-disputes', desk);
  await link(desk, merchant).click();
  await expect(desk.getByText('My phone was off all day.')).toBeVisible();
  await snap('console-dispute', desk);

  // The sandbox's page frames the app, and a second copy would share this one's sign-in.
  await desk.route('**/app/', (route) => route.fulfill({ body: '' }));
  await desk.goto(sandbox.url);
  await desk
    .getByRole('region', { name: 'Card disputes' })
    .getByRole('listitem')
    .filter({ hasText: '₦1,735.00' })
    .getByRole('button', { name: 'Cardholder wins' })
    .click();
  await expect(shown(page, /^The issuer decided for you, and ₦1,735.00 was/)).toBeVisible();

  await card.run('refund', undefined, { authorisationId });
  await expect(shown(page, 'The merchant refunded')).toBeVisible();
  await snap('dispute-won');
  await press(page, 'Back', 'Back', 'Back');
  await expect(shown(page, '₦4,500.00')).toBeVisible();
  await press(page, 'Back');
  await expect(row(page, /^Kemi Gadgets/)).toContainText('Won');
});

test('a card near its expiry is renewed, and each subscription is ticked off', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  const user = await createUser({ balanceKobo: naira(11_000) });
  const pin = user.transactionPin;
  const old = await issueCard(user, sandbox, naira(10_000), { name: 'Shows' });
  for (const merchant of ['Netflix', 'Spotify']) {
    await old.run('capture', naira(1_000), renewal(merchant, 28));
  }
  await user.api.send('PATCH', `/cards/${old.id}`, { dailyLimitKobo: naira(9_000) });
  await old.run('age');
  await user.api.post(`/cards/${old.id}/reveal`, { pin });
  await openApp(page, user);

  await bell(page).click();
  await inboxRows(page, /^Unread. Renew your card/).click();
  await expect(shown(page, /^Renewing a card that is near its expiry/)).toBeVisible();
  await snap('card-renewal');
  await pressWithPin(page, 'Renew card', pin);
  await expect(heading(page, 'Card replaced')).toBeVisible();
  await snap('card-replaced');
  await press(page, 'View new card');
  await expect(shown(page, '₦8,000.00')).toBeVisible();
  await expect(shown(page, 'Has not charged this card yet')).toHaveCount(2);

  const { replacedBy } = await user.api.get<{ replacedBy: string }>(`/cards/${old.id}`);
  const { number } = await user.api.post<{ number: string }>(`/cards/${replacedBy}/reveal`, {
    pin,
  });
  expect((await old.run('authorise', naira(1_000))).reason).toBe('terminated');
  await old.run('capture', naira(1_000), { number, merchant: 'NETFLIX.COM 866-579-7172' });
  await expect(shown(page, /^Charged this card on/)).toHaveCount(1);
  await old.run('capture', naira(1_000), { number, merchant: 'Spotify' });
  await expect(shown(page, 'Give these the new number')).toBeHidden();

  await old.run('refund', naira(250));
  await expect(shown(page, '₦6,250.00')).toBeVisible();
  await press(page, 'Manage');
  await expect(row(page, 'Spending limits')).toContainText('₦9,000 a day');
  await press(page, 'Back', 'Back');
  await expect(tab(page, 'Cards')).toBeVisible();
  await row(page, new RegExp(`^Shows •••• ${old.last4}`)).click();
  await expect(button(page, 'View new card')).toBeVisible();
  expect(await user.balanceKobo()).toBe(0);
});
