import { randomUUID } from 'node:crypto';
import type { Page as List } from '@money-transfer/core/common/api';
import type { Swap } from '@money-transfer/core/swaps/api';
import { naira } from '@money-transfer/core/money/naira';
import { allowNotifications, bell, inboxRows, tapBanner } from './support/alerts';
import { issueCard, openCard, pressWithPin } from './support/cards';
import { link, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import {
  answerPermissionPrompt,
  notificationBodies,
  tapNewestNotification,
} from './support/notifications';
import {
  button,
  field,
  heading,
  openApp,
  press,
  restart,
  row,
  setVisibility,
  unlock,
} from './support/screens';
import { payAndSee } from './support/top-ups';
import { balance, shown } from './support/transfers';

test("a card's alerts lead to the card, and to adding what it lacked", async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(5_000) });
  const card = await issueCard(user, sandbox, naira(2_000), { name: 'Rides' });
  await card.run('authorise', naira(900), { merchant: 'Bolt' });
  await card.run('authorise', naira(1_800), { merchant: 'Jumia' });
  await openApp(page, user);
  await bell(page).click();

  await inboxRows(page, /^Unread. Card purchase approved/).click();
  await expect(shown(page, 'Available · ₦900.00 on hold')).toBeVisible();
  await expect(row(page, /^Bolt, ₦900.00, On hold/)).toBeVisible();
  await button(page, 'Back').click();

  await inboxRows(page, /^Unread. Card declined/).click();
  await expect(field(page, 'Amount')).toHaveValue('700');
  await button(page, 'Continue').click();
  await payAndSee(page, user);
  await button(page, 'Done').click();
  await expect(inboxRows(page, /Card funded. ₦700/)).toBeVisible();
  await expect(inboxRows(page, /^Card declined/)).toBeVisible();
});

test("an alert about one card opens it over another card's page", async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(8_000) });
  const rides = await issueCard(user, sandbox, naira(2_000), { name: 'Rides' });
  const books = await issueCard(user, sandbox, naira(3_000), { name: 'Books' });
  await openApp(page, user);
  await openCard(page, books.last4);
  await pressWithPin(page, 'Reveal', user.transactionPin);

  await rides.run('authorise', naira(900), { merchant: 'Bolt' });
  await tapBanner(page, 'Bolt');
  await expect(row(page, /^Bolt, ₦900.00, On hold/)).toBeVisible();
  await expect(button(page, 'Reveal')).toBeVisible();
  await expect(shown(page, 'Security code')).toBeHidden();

  await rides.run('authorise', naira(1_500), { merchant: 'Jumia' });
  await tapBanner(page, 'Jumia');
  await expect(field(page, 'Amount')).toHaveValue('400');
  await books.run('authorise', naira(3_250), { merchant: 'Konga' });
  await tapBanner(page, 'Konga');
  await expect(shown(page, `Books •••• ${books.last4}`)).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('250');
});

test("a rejected swap's alert opens the swap, with its reason", async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet();
  await button(page, 'Swap').click();
  await field(page, 'Airtime to swap').fill('1000');
  await press(page, 'Continue', 'I have sent');
  await expect(shown(page, 'Verifying')).toBeVisible();
  await restart(page, user);

  const [swap] = (await user.api.get<List<Swap>>('/swaps')).items;
  await sandbox.post('/control/swaps/reject', { swapId: swap!.id, reason: 'The line is barred.' });
  await tapBanner(page, 'Airtime swap rejected');
  await expect(heading(page, 'Your swap')).toBeVisible();
  await expect(shown(page, 'Rejected')).toBeVisible();
  await expect(shown(page, 'The line is barred.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦0.00');
});

test("support's notification opens its own ticket, and leaves another's words behind", async ({
  page,
  context,
  openWallet,
  sandbox,
}) => {
  await answerPermissionPrompt(page, 'granted');
  const user = await openWallet();
  await allowNotifications(page);
  for (const subject of ['Where is my token?', 'Change my email'])
    await user.api.post('/tickets', { reference: randomUUID(), subject, message: 'Please help.' });
  await press(page, 'Support', /Change my email/);
  await field(page, 'Your message').fill('It has a typo.');

  await setVisibility(page, 'hidden');
  const desk = await openConsole(context, sandbox);
  await link(desk, 'Where is my token?').click();
  await field(desk, 'Your reply').fill('It is on your receipt.');
  await button(desk, 'Send reply').click();
  await expect
    .poll(() => notificationBodies(page))
    .toContain('Open your ticket to read the reply.');
  await setVisibility(page, 'visible');
  await tapNewestNotification(page);
  await unlock(page, user);

  await expect(shown(page, 'It is on your receipt.')).toBeVisible();
  await expect(shown(page, 'Answered')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue('');
});
