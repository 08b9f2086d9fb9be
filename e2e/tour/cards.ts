import { naira } from '@money-transfer/core/money';
import { after, DAY_MS } from '@money-transfer/core/time';
import { issueCard, openCard } from '../support/cards';
import { enterPin, openApp, unlock } from '../support/screens';
import { tab } from '../support/transfers';
import { press, TOURIST, type Chapter } from './walk';

const SHOP = 'Ebeano Supermarket Lekki Phase One';

export const cards: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await openApp(page, user);
  await tab(page, 'Cards').click();
  await stop('cards-empty', 'Create your first card');
  await press(page, 'Create card', '₦5,000');
  await page.getByRole('radio', { name: 'Forest' }).click();
  await stop('card-new', 'Continue');
  await press(page, 'Continue');
  await stop('confirm-card', 'Confirm payment');
  await enterPin(page, user.transactionPin);
  await stop('result-card', 'View card');
  await press(page, 'Done');

  const card = await issueCard(user, sandbox, naira(990_000), { name: 'Household and school' });
  const renewal = (daysAgo: number) => ({
    merchant: 'Showmax Premier League',
    recurring: true,
    occurredAt: after(new Date(), -daysAgo * DAY_MS).toISOString(),
  });
  await card.run('capture', naira(3_200), renewal(30));
  await card.run('capture', naira(3_600), renewal(0));
  await card.run('capture', 24_875_050, { merchant: SHOP });
  await card.run('authorise', naira(12_900), { merchant: 'Bolt' });
  await card.run('authorise', naira(900_000), { merchant: 'Air Peace' });
  await page.reload();
  await unlock(page, user);
  await tab(page, 'Cards').click();
  await stop('cards', 'Household and school');
  await openCard(page, card.last4);
  await stop('card', 'Bolt');
  await press(page, /^Bolt, /);
  await stop('card-event', 'Bolt');
  await press(page, 'Close');
  await tab(page, 'Subscriptions').click();
  await stop('card-subscriptions', /^The price rose/);
  await tab(page, 'Spending').click();
  await stop('card-spending', /^Spent in/);
  await press(page, 'Reveal');
  await stop('card-reveal', 'Reveal card details');
  await enterPin(page, user.transactionPin);
  await stop('card-details', 'Security code');
  await press(page, 'Freeze', 'Unfreeze');
  await stop('card-unfreeze', 'Open for one payment');
  await press(page, 'Close', 'Fund');
  await stop('card-fund', 'Continue');

  await press(page, 'Back', 'Manage');
  await stop('card-manage', 'Single use');
  await press(page, /Spending limits/);
  await stop('card-limits', 'For one purchase');
  await press(page, 'Back', /Blocked merchants/);
  await stop('card-merchants', 'Merchant to block');
  await press(page, 'Back', 'Name and colour');
  await stop('card-look', 'Card name');
  await press(page, 'Back', 'Withdraw to wallet');
  await stop('card-withdrawal', 'Continue');
  await press(page, 'Back', 'Terminate card');
  await stop('card-termination', 'Returns now');
};
