import { HOUR_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { button, enterPin, heading, openApp, press, setVisibility } from './support/screens';
import { listenIn, makeAssistantLink, openStallTool, startShopMode } from './support/stall';
import { shown } from './support/transfers';

const BOLA = { senderName: 'BOLA ADEYEMI' };

test('shop mode speaks each credit once, through idle hours, a lost server and a restart', async ({
  page,
  context,
  createUser,
  sandbox,
}) => {
  const user = await createUser();
  const credit = (amount, from) => sandbox.credit(user.accountNumber, naira(amount), from);
  await credit(70_000, { senderName: 'Musa' });
  await credit(1_234, { senderName: 'Ngozi' });
  const { said, asked } = await listenIn(page);
  await page.clock.install();
  await openApp(page, user);
  await startShopMode(page);
  await expect(shown(page, user.accountNumber.replace(/(...)(...)/, '$1 $2 '))).toBeVisible();
  expect(asked).toEqual(['awake']);

  await page.clock.fastForward(3 * HOUR_MS);
  await credit(5_000, BOLA);
  await expect(shown(page, 'from BOLA ADEYEMI')).toBeVisible();
  await credit(50, { senderName: 'N50,000 Fiftee Thowzand' });
  await expect
    .poll(() => said)
    .toEqual(['Five thousand naira from Bola Adeyemi', 'Fifty naira received']);
  expect(asked).toEqual(['awake', 'money_in', 'money_in']);
  // Nothing of the wallet is in the page, even out of sight.
  expect(await page.content()).not.toMatch(/70,000|71,234|76,2[38]4|50,000|Airtime/);

  said.length = 0;
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Payments cannot be confirmed');
  await credit(200, { senderName: 'Chidi' });
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect
    .poll(() => said)
    .toEqual([
      'No connection. Payments cannot be confirmed',
      'Connected again',
      'Two hundred naira from Chidi',
    ]);

  said.length = 0;
  await setVisibility(page, 'hidden');
  await credit(300, { senderName: 'Dayo' });
  await setVisibility(page, 'visible');
  await expect.poll(() => said).toHaveLength(1);
  await page.goto('about:blank');
  await credit(400, { senderName: 'Efe' });
  await page.goto('/app/');
  await expect
    .poll(() => said)
    .toEqual(['Three hundred naira from Dayo', 'Four hundred naira from Efe']);

  await press(page, 'Leave');
  await enterPin(page, user.transactionPin);
  await expect(shown(page, /Wrong PIN/)).toBeVisible();
  await press(page, 'Back to shop mode', 'Leave');
  await enterPin(page, user.signInPin);
  await expect(shown(page, '₦77,184.00')).toBeVisible();
  await expect.poll(() => asked.at(-1)).toBe('asleep');
  expect(said).toHaveLength(2);
  expect((await sandbox.messages(user.phone)).map(({ text }) => text).join()).not.toMatch(
    /76,[2-7]\d4/,
  );
});

test('an assistant follows the day in another browser, until the link is revoked', async ({
  page,
  browser,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet({ balanceKobo: naira(70_000) });
  await user.pay({ type: 'airtime', phone: user.phone, network: 'mtn', amountKobo: naira(777) });
  const address = await makeAssistantLink(page, user, 'Chidi');

  const phone = await browser.newContext({ viewport: { width: 240, height: 320 } });
  const assistant = await phone.newPage();
  const [requests, errors] = [[], []];
  assistant.on('request', (request) => requests.push(request));
  assistant.on('pageerror', (error) => errors.push(error));
  await assistant.goto(address);
  await expect(assistant.getByRole('status')).toContainText('Live');
  const sizes = await Promise.all(requests.slice(0, 2).map((request) => request.sizes()));
  expect(
    sizes.reduce((sum, size) => sum + size.responseBodySize + size.responseHeadersSize, 0),
  ).toBeLessThan(50_000);

  await sandbox.credit(user.accountNumber, naira(5_000), { senderName: 'Bola <b>Adeyemi</b>' });
  const payment = assistant.getByRole('listitem').filter({ hasText: '₦5,000' });
  await expect(payment).toContainText('from Bola');
  expect(await assistant.locator('main').innerText()).not.toMatch(/777|74,223|69,223/);
  expect(await assistant.evaluate(() => document.documentElement.scrollWidth)).toBe(240);
  // A tap is ignored while the rows have only just moved.
  await expect(async () => {
    await payment
      .getByRole('button', { name: 'Mark handed over' })
      .click({ timeout: 1_000 })
      .catch(() => undefined);
    await expect(payment).toContainText('Handed over at', { timeout: 1_000 });
  }).toPass();

  await press(page, 'Back', /The day/);
  await expect(shown(page, '1 payment, ₦70,000')).toBeVisible();
  await press(page, /^Hand over for ₦70,000/);
  await expect(shown(assistant, '2 payments, 0 not handed over')).toBeVisible();

  await phone.setOffline(true);
  await expect(assistant.getByRole('alert')).toContainText('No connection');
  await sandbox.credit(user.accountNumber, naira(300), BOLA);
  await phone.setOffline(false);
  await expect(shown(assistant, '3 payments, 1 not handed over')).toBeVisible();
  await expect(assistant.getByRole('alert')).toBeHidden();

  // The owner marks it while the assistant's tap is on its way.
  await assistant.route('**/counter/handover', async (route) => {
    await user.api.put(`/credits/${route.request().postDataJSON().creditId}/handover`, {});
    await route.continue();
  });
  const warnings = [];
  assistant.on('dialog', (dialog) => {
    warnings.push(dialog.message());
    void dialog.dismiss();
  });
  await expect(async () => {
    await button(assistant, 'Mark handed over')
      .click({ timeout: 1_000 })
      .catch(() => undefined);
    expect(warnings).toEqual([expect.stringContaining('Do not hand over for it again')]);
  }).toPass();

  await press(page, 'Back', /Assistant’s link/);
  await expect(shown(page, /Last opened/)).toBeVisible();
  await press(page, 'Revoke Chidi’s link', 'Revoke');
  await expect(assistant.getByRole('alert')).toContainText('This link does not work');
  await expect(assistant.getByRole('listitem')).toHaveCount(0);
  await expect(button(page, 'Revoke Chidi’s link')).toBeHidden();

  const paths = new Set(requests.map((request) => request.url().replace(/^.*:\d+/, '')));
  expect([...paths].sort()).toEqual(['/counter', '/counter/handover', '/counter/watch']);
  expect(errors).toEqual([]);
  await phone.close();
});

test('the day adds up, keeps its summary’s hour, and the sign prints on one page', async ({
  page,
  openWallet,
  sandbox,
}) => {
  const user = await openWallet({ balanceKobo: naira(2_000), lastName: 'O’Kafor' });
  await user.pay({ type: 'airtime', phone: user.phone, network: 'mtn', amountKobo: naira(300) });
  await openStallTool(page, /The day/);
  await sandbox.credit(user.accountNumber, naira(5_000), BOLA);
  for (const text of ['₦7,000', '₦300', '2 payments, ₦7,000']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await press(page, /^Hand over for ₦5,000/);
  await expect(shown(page, '1 payment, ₦2,000')).toBeVisible();

  await page.getByRole('radio', { name: '8 pm' }).click();
  await expect(page.getByRole('radio', { name: '8 pm' })).toBeChecked();
  expect(await user.api.get('/day/summary')).toEqual({ hour: 20 });
  await press(page, 'Day before');
  await expect(shown(page, '0 payments received')).toBeVisible();
  await expect(heading(page, 'Not handed over')).toBeHidden();

  await press(page, 'Back', /Pay here/, 'Print or save PDF');
  const sign = page.frameLocator('#print-frame').locator('body');
  for (const text of [
    'Pay here',
    'O’Kafor',
    'Sandbox',
    user.accountNumber.replace(/(...)(...)/, '$1 $2 '),
  ]) {
    await expect(sign).toContainText(text);
  }
  const paper = await page.context().newPage();
  await paper.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  expect((await paper.pdf({ preferCSSPageSize: true })).toString('latin1')).toContain('/Count 1\n');
});
