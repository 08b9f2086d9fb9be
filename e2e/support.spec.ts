import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { button, field, heading, openApp } from './support/screens';

const link = (page, name) => page.getByRole('link', { name });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

/** Signs in with what the sandbox's page shows. */
async function openConsole(context, sandbox) {
  const { agent } = await sandbox.get('/control/demo');
  const desk = await context.newPage();
  await desk.setViewportSize({ width: 1280, height: 800 });
  await desk.goto('/console');
  await field(desk, 'Email address').fill(agent.email);
  await field(desk, 'Password').fill(agent.password);
  await button(desk, 'Sign in').click();
  await expect(heading(desk, 'Tickets')).toBeVisible();
  return desk;
}

test('check 12: a ticket about a transaction shows "answered" with the reply', async ({
  page,
  context,
  sandbox,
  createUser,
  snap,
}) => {
  await openApp(page, await createUser({ balanceKobo: 500_000 }));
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
  createUser,
  snap,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  const user = await createUser({ balanceKobo: 500_000 });
  await openApp(page, user);
  await page.getByRole('button', { name: /\+₦5,000\.00/ }).click();
  const getHelp = () => page.getByRole('button', { name: /Get help/ }).click();
  await getHelp();
  await field(page, 'Message').fill('Please send me proof of this payment.');
  await button(page, 'Back').click();
  await getHelp();
  await expect(field(page, 'Message')).toHaveValue('Please send me proof of this payment.');

  const loseNextAnswer = (path) =>
    page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const unreached = shown(page, /We could not reach the server/);
  await loseNextAnswer('**/tickets');
  await button(page, 'Send to support').click();
  await expect(unreached).toBeVisible();
  await snap('support-new-ticket-small-dark');
  await button(page, 'Send to support').click();

  await field(page, 'Your message').fill('x'.repeat(2_001));
  await button(page, 'Send message').click();
  await expect(shown(page, 'The message can be at most 2000 characters.')).toBeVisible();
  await field(page, 'Your message').fill('It is for my landlord.');
  await context.setOffline(true);
  await expect(button(page, 'Send message')).toBeDisabled();
  await context.setOffline(false);
  await loseNextAnswer('**/messages');
  await button(page, 'Send message').click();
  await expect(unreached).toBeVisible();
  await button(page, 'Send message').click();
  await expect(field(page, 'Your message')).toHaveValue('');
  await snap('support-thread-small-dark');

  const { items } = await user.api.get('/tickets');
  expect(items).toMatchObject([{ subject: 'Help with: Money received' }]);
  const { messages, transaction } = await user.api.get(`/tickets/${items[0].id}`);
  expect([messages.length, transaction.amountKobo]).toEqual([2, 500_000]);
});

test('every console page is accessible, in both themes and on a phone', async ({
  context,
  sandbox,
  createUser,
  snap,
}) => {
  const user = await createUser({
    firstName: 'Olúwaṣeun',
    lastName: 'Adéyẹmí',
    balanceKobo: 900_000,
  });
  await sandbox.setSwitches({ payment: 'fail' });
  const airtime = { type: 'airtime', amountKobo: 50_000, phone: user.phone, network: 'mtn' };
  const { id: transactionId, reference } = await user.pay(airtime);
  await sandbox.credit('0000000001', 250_000);
  const words = { subject: 'My airtime never came', message: 'I paid ₦500 and got nothing.' };
  await user.api.post('/tickets', { reference, transactionId, ...words });

  const desk = await openConsole(context, sandbox);
  async function check(name, title) {
    await expect(desk.getByRole('heading', { level: 1 })).toHaveText(title);
    for (const [colorScheme, width] of [
      ['dark', 320],
      ['light', 1280],
    ]) {
      await desk.emulateMedia({ colorScheme });
      await desk.setViewportSize({ width, height: 800 });
      await expectAccessible(desk);
      expect(await desk.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
      await snap(`console-${name}-${colorScheme}`, desk);
    }
  }
  async function lookUp(text) {
    await link(desk, 'Lookup').click();
    await field(desk, 'Phone number or reference').fill(text);
    await button(desk, 'Look up').click();
  }

  await check('queue', 'Tickets');
  await link(desk, words.subject).click();
  await field(desk, 'Your reply').fill('The network refused it, so your ₦500 is back.');
  await button(desk, 'Send reply').click();
  await button(desk, 'Send reply').click();
  await expect(field(desk, 'Your reply')).toHaveAccessibleDescription('Enter the message.');
  await check('ticket', words.subject);
  await lookUp(user.phone.replace('+234', '0'));
  await check('customer', 'Olúwaṣeun Adéyẹmí');
  await lookUp(reference);
  await check('lookup', 'Lookup');
  await link(desk, '−₦500.00').click();
  await check('transaction', /^Airtime for/);
  await link(desk, 'Flags').click();
  await expect(desk.getByRole('listitem').filter({ hasText: '₦2,500.00' })).toBeVisible();
  await check('flags', 'Flags');
  await desk.goto('/console/nowhere');
  await check('problem', 'That did not work');
  await link(desk, 'Back to the tickets').click();
  await button(desk, 'Sign out').click();
  await field(desk, 'Email address').fill('nobody@example.com');
  await field(desk, 'Password').fill('not the password');
  await button(desk, 'Sign in').click();
  await expect(desk.getByRole('alert')).toHaveText(/do not match/);
  await check('sign-in', 'Sign in');
});
