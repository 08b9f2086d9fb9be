import AxeBuilder from '@axe-core/playwright';
import { giveCodeUntilTaken, givePassword } from './support/console';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1366, height: 800 } });

const panel = (page, name) => page.getByRole('region', { name });

test('the page frames the app, and sends money to the newest wallet', async ({
  page,
  sandbox,
  createUser,
}) => {
  await page.goto(sandbox.url);
  await expect(page.getByText('The money here is not real.')).toBeVisible();
  await expect(page.frameLocator('#app').getByRole('button').first()).toBeVisible();

  const user = await createUser();
  const form = panel(page, 'Send money to this wallet');
  await expect(form.getByLabel('Account number')).toHaveValue(user.accountNumber);
  await form.getByLabel('Amount').fill('100,50');
  await form.getByRole('button', { name: 'Send money' }).click();
  await expect(form.getByLabel('Amount')).toHaveAccessibleDescription(/comma in 100,50 is unclear/);

  await form.getByLabel('Amount').fill('N1,500.50');
  await form.getByRole('button', { name: 'Send money' }).click();
  await expect(form.getByRole('status')).toHaveText(`Sent ₦1,500.50 to ${user.accountNumber}.`);
  await expect(form.getByRole('alert')).toHaveCount(0);
  expect(await user.balanceKobo()).toBe(150_050);
  await expect(panel(page, 'Messages to the phone')).toContainText(/\d{6} is your/);
});

test('a payment set to hang is listed, and failing it refunds', async ({
  page,
  sandbox,
  createUser,
}) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await page.goto(sandbox.url);
  const payments = panel(page, 'Make things go wrong').getByLabel('Payments');
  await payments.selectOption('hang');
  await expect(payments).toHaveClass('changed');
  await user.pay({ type: 'airtime', amountKobo: 43_200, phone: user.phone, network: 'mtn' });

  const order = panel(page, 'Stuck orders').getByRole('listitem').filter({ hasText: '₦432.00' });
  await order.getByRole('button', { name: 'Fail' }).click();
  await expect(order).toHaveCount(0);
  await expect.poll(user.balanceKobo).toBe(500_000);

  await page.getByRole('button', { name: 'Reset switches' }).click();
  await expect(payments).toHaveValue('succeed');
});

test('markup in a message stays text', async ({ page, sandbox }) => {
  const text = '<img src=x> <b>Ada</b>';
  const message = { channel: 'sms', phone: '+2348031234567', receivedAt: new Date(), text };
  await page.route('**/control/messages', (route) => route.fulfill({ json: { items: [message] } }));
  await page.goto(sandbox.url);

  await expect(panel(page, 'Messages to the phone').getByText(text)).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} page is accessible, and fits a narrow window`, async ({
    page,
    sandbox,
    createUser,
    snap,
  }) => {
    const user = await createUser({ firstName: 'Olúwadámilọ́lá'.repeat(4), balanceKobo: 500_000 });
    await page.emulateMedia({ colorScheme });
    await page.goto(sandbox.url);
    await expect(page.getByRole('button', { name: user.accountNumber })).toBeVisible();
    await expect(page.frameLocator('#app').getByRole('button').first()).toBeVisible();
    await snap(`sandbox-${colorScheme}`);

    const { violations } = await new AxeBuilder({ page }).exclude('#app').analyze();
    expect(violations).toEqual([]);
    await page.setViewportSize({ width: 320, height: 568 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
}

test('the agent that the page shows can sign in to the console', async ({ page, sandbox }) => {
  await page.goto(sandbox.url);
  const agent = panel(page, 'Answer as a support agent');
  await expect(agent).toBeVisible();
  const [email, password] = await agent.getByRole('definition').allTextContents();

  const desk = await page.context().newPage();
  await desk.goto(await agent.getByRole('link', { name: 'console' }).getAttribute('href'));
  await givePassword(desk, { email, password });
  await giveCodeUntilTaken(desk, () => agent.getByRole('definition').last().innerText());
  await expect(desk.getByRole('heading', { name: 'Tickets' })).toBeVisible();
});

test('the page rations a partner, and untidies its catalogue', async ({
  page,
  sandbox,
  createUser,
}) => {
  const user = await createUser();
  await page.goto(sandbox.url);
  const traffic = panel(page, 'Busy, slow and dead partners');
  await traffic.getByRole('combobox', { name: 'Partner' }).selectOption('bank');
  await traffic.getByLabel('Allowance').selectOption('50');
  await expect(traffic.getByLabel('Allowance')).toHaveClass('changed');
  await user.api.get('/lookups/bank?bankCode=000013&accountNumber=0123456789');
  await expect(traffic).toContainText('1 taken, 0 refused');
  await traffic.getByRole('button', { name: 'Restore every partner' }).click();
  await expect(traffic.getByLabel('Allowance')).toHaveValue('0');

  const products = async () => JSON.stringify(await user.api.get('/products?category=data'));
  const catalogue = panel(page, 'Untidy lists').getByLabel('Catalogue');
  await catalogue.selectOption('odd');
  await expect.poll(products).toContain('priced in text');
  await catalogue.selectOption('clean');
  await expect.poll(products).not.toContain('priced in text');
});
