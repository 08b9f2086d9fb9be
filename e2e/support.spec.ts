import { loseNextAnswer } from './support/connection';
import { link, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { button, field } from './support/screens';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('a ticket about a transaction shows "answered" with the reply', async ({
  page,
  context,
  sandbox,
  openWallet,
  snap,
}) => {
  await openWallet({ balanceKobo: 500_000 });
  await button(page, 'Support').click();
  await expect(page.getByText('How can we help?')).toBeVisible();
  await snap('support-empty');
  await button(page, 'New ticket').click();
  await button(page, 'Send to support').click();
  await expect(page.getByText('Enter the subject.')).toBeVisible();

  await field(page, 'Subject').fill('Who sent this?');
  await field(page, 'Message').fill('I got ₦5,000 that I was not expecting.\nIs it mine to keep?');
  await button(page, 'Transaction (optional): None').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\+₦5,000\.00/ })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await snap('support-new-ticket');
  await button(page, 'Send to support').click();
  await expect(shown(page, 'Open')).toBeVisible();

  const desk = await openConsole(context, sandbox);
  await link(desk, 'Who sent this?').click();
  await expect(link(desk, '+₦5,000.00')).toBeVisible();
  await field(desk, 'Your reply').fill('It came by bank transfer. The receipt names the sender.');
  await button(desk, 'Send reply').click();

  await expect(
    shown(page, 'It came by bank transfer. The receipt names the sender.'),
  ).toBeVisible();
  await expect(shown(page, 'Answered')).toBeVisible();
  await snap('support-thread');

  await button(desk, 'Resolve').click();
  await expect(shown(page, 'Resolved')).toBeVisible();
  await field(page, 'Your message').fill('One more question.');
  await button(page, 'Send message').click();
  await expect(shown(page, 'Open')).toBeVisible();
  await expect(field(page, 'Your message')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Who sent this\?.*Open/ })).toBeVisible();
  await snap('support-list');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Support$/ }).click();
  await expect(button(page, 'New ticket')).toBeVisible();
});

test('words outlive their screen, and a lost answer doubles nothing', async ({
  page,
  context,
  openWallet,
  snap,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  const user = await openWallet({ balanceKobo: 500_000 });
  await page.getByRole('button', { name: /\+₦5,000\.00/ }).click();
  const getHelp = () => page.getByRole('button', { name: /Get help/ }).click();
  await getHelp();
  await field(page, 'Message').fill('Please send me proof of this payment.');
  await button(page, 'Back').click();
  await getHelp();
  await expect(field(page, 'Message')).toHaveValue('Please send me proof of this payment.');

  await loseNextAnswer(page, '/tickets');
  await snap('support-new-ticket-small-dark');
  await button(page, 'Send to support').click();

  await field(page, 'Your message').fill('x'.repeat(2_001));
  await button(page, 'Send message').click();
  await expect(shown(page, 'The message can be at most 2000 characters.')).toBeVisible();
  await field(page, 'Your message').fill('It is for my landlord.');
  await context.setOffline(true);
  await expect(button(page, 'Send message')).toBeDisabled();
  await context.setOffline(false);
  await loseNextAnswer(page, '/messages');
  await button(page, 'Send message').click();
  await expect(field(page, 'Your message')).toHaveValue('');
  await snap('support-thread-small-dark');

  const { items } = await user.api.get('/tickets');
  expect(items).toMatchObject([{ subject: 'Help with: Money received' }]);
  const { messages, transaction } = await user.api.get(`/tickets/${items[0].id}`);
  expect([messages.length, transaction.amountKobo]).toEqual([2, 500_000]);
});
