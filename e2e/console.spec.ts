import AxeBuilder from '@axe-core/playwright';
import { link, lookUp, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { button, field } from './support/screens';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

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

  await check('queue', 'Tickets');
  await link(desk, words.subject).click();
  await field(desk, 'Your reply').fill('The network refused it, so your ₦500 is back.');
  await button(desk, 'Send reply').click();
  await button(desk, 'Send reply').click();
  await expect(field(desk, 'Your reply')).toHaveAccessibleDescription('Enter the message.');
  await check('ticket', words.subject);
  await lookUp(desk, user.phone.replace('+234', '0'));
  await check('customer', 'Olúwaṣeun Adéyẹmí');
  await lookUp(desk, reference);
  await check('lookup', 'Lookup');
  await link(desk, '−₦500.00').click();
  await check('transaction', /^Airtime for/);
  await link(desk, 'Flags').click();
  await expect(desk.getByRole('listitem').filter({ hasText: '₦2,500.00' })).toBeVisible();
  await check('flags', 'Flags');
  await link(desk, 'Report').click();
  await expect(desk.getByRole('img', { name: 'Payments by the hour' })).toBeVisible();
  await expect(desk.getByRole('row', { name: /^In suspense/ })).not.toContainText('₦0.00');
  await check('report', 'Report');
  await desk.getByLabel('Day', { exact: true }).fill('2020-01-02');
  await button(desk, 'Show').click();
  await button(desk, 'Day before').click();
  await expect(desk.getByText('1 Jan 2020, West Africa Time')).toBeVisible();
  await expect(desk.getByText('No transactions on this day.')).toBeVisible();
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
