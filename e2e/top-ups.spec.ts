import { naira } from '@money-transfer/core/money';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, heading, openApp, unlock } from './support/screens';
import {
  buyAgainCard,
  buyAirtime,
  buyData,
  confirmSheet,
  DAD,
  MONTHLY_2GB,
  MUM,
  payAndSee,
  radio,
  saveName,
  validityTab,
} from './support/top-ups';
import { balance, shown, tab } from './support/transfers';

test.afterEach(({ sandbox }) => sandbox.post('/control/top-ups/reset'));

const FUNDED = { balanceKobo: naira(20_000) };
const PIN_TAPS = 4;
const bundleTiles = (page: Page) =>
  page.getByTestId('bundles').getByRole('radio', { name: /\/GB/ });

/** The list recycles its tiles, so their order on screen is not their order in the document. */
const tileNames = (page: Page) => () =>
  bundleTiles(page).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ name: tile.ariaLabel!, box: tile.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ name }) => name.split(', ₦')[0]),
  );

async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    document.addEventListener('pointerdown', () => (taps.count += 1), true);
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

async function openSeveral(page: Page) {
  await button(page, 'Airtime').click();
  await button(page, 'More').click();
  await page.getByRole('button', { name: 'Several people at once' }).click();
}

test.describe('taps from Home', () => {
  test('airtime for oneself takes three', async ({ page, createUser, snap }) => {
    const user = await createUser(FUNDED);
    await openApp(page, user);
    const taps = await countTaps(page);
    await button(page, 'Airtime').click();
    await button(page, '₦500').click();
    await snap('airtime');
    await button(page, 'Continue').click();
    await payAndSee(page, user);
    expect((await taps()) - PIN_TAPS).toBe(3);
    expect(await user.balanceKobo()).toBe(naira(19_500));
  });

  test('data under any tab takes four', async ({ page, createUser, snap }) => {
    const user = await createUser(FUNDED);
    await openApp(page, user);
    const taps = await countTaps(page);
    await button(page, 'Data').click();
    await validityTab(page, 'Monthly').click();
    await radio(page, /^2 GB, 30 days, ₦1,500, ₦750\/GB/).click();
    await snap('data');
    await button(page, 'Continue').click();
    await payAndSee(page, user);
    expect((await taps()) - PIN_TAPS).toBe(4);
    expect(await user.balanceKobo()).toBe(naira(18_500));
  });

  test('a repeat takes one, or two from either screen', async ({ page, createUser, snap }) => {
    const user = await createUser(FUNDED);
    await saveName(user, MUM, 'Mum');
    await buyAirtime(user, DAD, 200, 'glo');
    await buyData(user, MUM);
    await openApp(page, user);
    await expect(buyAgainCard(page, 'Mum')).toBeVisible();
    await snap('home-buy-again');

    for (const [tile, card, expected] of [
      [undefined, 'Mum: MTN 2 GB', 1],
      ['Data', 'Mum: MTN 2 GB', 2],
      ['Airtime', '0805 555 0202: Glo ₦200 airtime', 2],
    ] as const) {
      const taps = await countTaps(page);
      if (tile) await button(page, tile).click();
      await buyAgainCard(page, card).click();
      await payAndSee(page, user);
      expect((await taps()) - PIN_TAPS).toBe(expected);
      await button(page, 'Done').click();
    }
    expect(await user.balanceKobo()).toBe(naira(20_000 - 3 * 1_500 - 2 * 200));
  });
});

test.describe('the number', () => {
  test('is read in any form, and its network is guessed or asked for', async ({
    page,
    createUser,
  }) => {
    const user = await createUser(FUNDED);
    await openApp(page, user);
    await button(page, 'Airtime').click();
    const number = field(page, 'Phone number');
    for (const typed of [
      '805-555-0202',
      '2348055550202',
      '+234 0805 555 0202',
      '\u202a0805 555 0202\u202c',
    ]) {
      await number.fill('');
      await number.fill(typed);
      await expect(number).toHaveValue('0805 555 0202');
      await expect(radio(page, 'Glo')).toBeChecked();
    }

    await button(page, '₦100').click();
    await number.fill('0805 555');
    await button(page, 'Continue').click();
    await expect(shown(page, /Enter an 11-digit mobile number/)).toBeVisible();
    await number.fill('0999 555 0202');
    await button(page, 'Continue').click();
    await expect(shown(page, 'Choose the network of this number.')).toBeVisible();
    await radio(page, 'Airtel').click();
    await button(page, 'Continue').click();
    await expect(confirmSheet(page)).toContainText('0999 555 0202ProductAirtel airtime');
  });

  test('keeps a corrected network, for that number alone', async ({ page, createUser }) => {
    const user = await createUser(FUNDED);
    await openApp(page, user);
    await button(page, 'Airtime').click();
    await field(page, 'Phone number').fill(MUM);
    await radio(page, '9mobile').click();
    await button(page, '₦100').click();
    await button(page, 'Continue').click();
    await expect
      .poll(() => user.api.get('/top-ups/saved'))
      .toMatchObject({ numbers: [{ phone: MUM }] });

    await page.reload();
    await unlock(page, user);
    await button(page, 'Data').click();
    await expect(radio(page, 'MTN')).toBeChecked();
    await field(page, 'Phone number').fill(MUM);
    await expect(radio(page, '9mobile')).toBeChecked();
  });

  test('comes from a contact, or is typed when there are none', async ({ page, createUser }) => {
    await openApp(page, await createUser());
    await button(page, 'Airtime').click();
    await button(page, 'Choose from contacts').click();
    await expect(shown(page, /Type the number instead/)).toBeVisible();

    const bola = { name: ['Bola'], tel: ['0803 555 0101', '+234 805 555 0202'] };
    await page.evaluate(
      (contact) => void Object.assign(navigator, { contacts: { select: async () => [contact] } }),
      bola,
    );
    await button(page, 'Choose from contacts').click();
    await button(page, '0805 555 0202').click();
    await expect(field(page, 'Phone number')).toHaveValue('0805 555 0202');
    await expect(shown(page, 'Bola')).toBeVisible();
  });
});

test('people are added, renamed, chosen and removed', async ({ page, createUser, snap }) => {
  const user = await createUser(FUNDED);
  await buyAirtime(user, DAD, 200, 'glo');
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await button(page, 'People').click();
  await button(page, 'Add a person').click();
  await field(page, 'Their number').fill('0803');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the name.')).toBeVisible();
  await field(page, 'Name').fill('Mum');
  await field(page, 'Their number').fill('803-555-0101');
  await button(page, 'Save').click();
  await button(page, 'Edit Mum').click();
  await field(page, 'Name').fill('Ìyá Ṣadé');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Ìyá Ṣadé')).toBeVisible();
  await snap('people');

  await button(page, 'Edit 0805 555 0202').click();
  await button(page, 'Remove').click();
  await page
    .getByRole('dialog', { name: 'Remove 0805 555 0202?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await field(page, 'Search people').fill('sade');
  await page.getByRole('button', { name: /^Ìyá Ṣadé/ }).click();
  await expect(field(page, 'Phone number')).toHaveValue('0803 555 0101');
  await expect(buyAgainCard(page, '0805')).toBeHidden();
  expect(await user.api.get('/top-ups/saved')).toMatchObject({
    numbers: [{ phone: MUM, name: 'Ìyá Ṣadé' }],
  });
});

test('a number is saved from its Result, and bought again from its receipt', async ({
  page,
  createUser,
}) => {
  const user = await createUser(FUNDED);
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').fill(MUM);
  await field(page, 'Amount').fill('N1,250');
  await button(page, 'Continue').click();
  await payAndSee(page, user);
  await button(page, 'Save this number').click();
  await field(page, 'Name').fill('Mum');
  await button(page, 'Save').click();
  await button(page, 'View receipt').click();
  await button(page, 'Buy again').click();
  await expect(confirmSheet(page)).toContainText('Mum · 0803 555 0101');
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(17_500));
});

test('airtime learns amounts, checks them, and says what is missing', async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser({ balanceKobo: naira(1_000) });
  for (const phone of [MUM, user.phone]) await buyAirtime(user, phone, 350);
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await expect(shown(page, 'Balance ₦300.00')).toBeVisible();
  for (const [typed, problem] of [
    ['49', /at least ₦50\./],
    ['50,001', /at most ₦50,000/],
    ['100.50', /whole naira/],
    ['100,50', /comma/],
  ] as const) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Continue').click();
    await expect(shown(page, problem)).toBeVisible();
  }
  await button(page, '₦350').click();
  await expect(shown(page, /₦50 short/)).toBeVisible();
  await snap('airtime-short');
  await button(page, 'Fund wallet').click();
  await expect(heading(page, 'Fund wallet')).toBeVisible();
});

test.describe('bundles', () => {
  test('are searched, sorted, marked and starred', async ({ page, createUser }) => {
    await openApp(page, await createUser(FUNDED));
    await button(page, 'Data').click();
    await button(page, 'Continue').click();
    await expect(shown(page, 'Choose a bundle.')).toBeVisible();
    await field(page, 'Search bundles').fill('2gb');
    await expect.poll(tileNames(page)).toEqual(['2 GB, 2 days', '2 GB, 30 days']);
    await field(page, 'Search bundles').fill('1500');
    await expect.poll(tileNames(page)).toEqual(['3.5 GB, 7 days', '2 GB, 30 days']);
    await button(page, 'Clear search').click();

    await validityTab(page, 'Weekly').click();
    await button(page, 'Sort bundles').click();
    await button(page, 'Most data').click();
    await expect.poll(async () => (await tileNames(page)())[0]).toBe('11 GB, 7 days');
    await radio(page, /^11 GB.*best value/).click();
    await page.getByRole('checkbox', { name: 'Favourite' }).click();
    await validityTab(page, 'Favourites').click();
    await expect.poll(tileNames(page)).toEqual(['11 GB, 7 days']);
    await expect(shown(page, /sample bundles/)).toBeVisible();
  });

  test('can be browsed offline, though Data was never opened', async ({
    page,
    context,
    createUser,
  }) => {
    const user = await createUser(FUNDED);
    await openApp(page, user);
    await page.waitForFunction(() => localStorage.getItem('cache')?.includes('mtn-2048mb-720h'));
    await page.reload();
    await expect(heading(page, 'Welcome back')).toBeVisible();
    await context.setOffline(true);
    await unlock(page, user);
    await button(page, 'Data').click();
    await radio(page, 'Glo').click();
    await radio(page, /^1 GB, 1 day, ₦350/).click();
    await expect(button(page, 'Continue')).toBeDisabled();
  });

  test('are confirmed again when repriced, and replaced when withdrawn', async ({
    page,
    createUser,
    sandbox,
    snap,
  }) => {
    const user = await createUser(FUNDED);
    await openApp(page, user);
    await button(page, 'Data').click();
    await validityTab(page, 'Monthly').click();
    await radio(page, /^2 GB, 30 days/).click();
    await button(page, 'Continue').click();

    await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_650) });
    await enterPin(page, user.transactionPin);
    await expect(confirmSheet(page)).toContainText('It was ₦1,500.00 and is now ₦1,650.00');
    await sandbox.post('/control/bundles', { code: MONTHLY_2GB, withdrawn: true });
    await enterPin(page, user.transactionPin);
    await expect(confirmSheet(page)).toContainText(
      'no longer on sale. The nearest is 2.7 GB, 30 days',
    );
    await snap('data-replacement');
    expect(await user.balanceKobo()).toBe(naira(20_000));
    await payAndSee(page, user);
    expect(await user.balanceKobo()).toBe(naira(18_000));
  });
});

test("several people are paid with one PIN, and their list is bought again at today's prices", async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await openApp(page, user);
  await openSeveral(page);
  await button(page, 'Add data').click();
  await field(page, 'Phone number').fill(MUM);
  await validityTab(page, 'Monthly').click();
  await radio(page, /^2 GB, 30 days/).click();
  await button(page, 'Add to list').click();
  await button(page, 'Add airtime').click();
  await field(page, 'Phone number').fill(DAD);
  await button(page, '₦500').click();
  await button(page, 'Add to list').click();
  await button(page, 'Save this list').click();
  await field(page, 'List name').fill('Family');
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved as Family')).toBeVisible();
  await snap('several-people');

  await sandbox.post('/control/top-ups', { glo: 'failing' });
  await button(page, 'Continue with ₦2,000').click();
  await snap('several-people-confirm');
  await payAndSee(page, user, '1 of 2 delivered');
  expect(await user.balanceKobo()).toBe(naira(18_500));

  await sandbox.post('/control/top-ups', { glo: 'ok' });
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_700) });
  await button(page, 'Done').click();
  await openSeveral(page);
  await page.getByRole('button', { name: /^Family/ }).click();
  await button(page, 'Continue with ₦2,200').click();
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, withdrawn: true });
  await enterPin(page, user.transactionPin);
  await button(page, 'Use 2.7 GB, 30 days for ₦2,000').click();
  await button(page, 'Continue with ₦2,500').click();
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(16_000));
});

test('Confirm warns of a repeat and of a slipped digit, and lets the user go on', async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyAirtime(user, MUM, 500);
  await page.clock.setSystemTime(new Date('2031-05-05'));
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await button(page, '₦500').click();
  await field(page, 'Phone number').fill(MUM);
  await button(page, 'Continue').click();
  await expect(confirmSheet(page)).toContainText('You bought ₦500 airtime for 0803 555 0101');
  await button(page, 'Close').click();

  await field(page, 'Phone number').fill('0803 555 0107');
  await button(page, 'Continue').click();
  await expect(confirmSheet(page)).toContainText('one digit away from Mum, 0803 555 0101');
  await expect(confirmSheet(page)).not.toContainText('You bought');
  await snap('mistake-guard');
  await payAndSee(page, user);
});

test('a failing network is named before payment, and the others still deliver', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  await sandbox.post('/control/top-ups', { '9mobile': 'failing' });
  for (const amount of [50, 60, 70]) await buyAirtime(user, MUM, amount, '9mobile');
  await expect.poll(() => user.api.get('/top-ups/health')).toMatchObject({ '9mobile': 'failing' });

  await openApp(page, user);
  await button(page, 'Airtime').click();
  await radio(page, '9mobile').click();
  await expect(shown(page, '9mobile is failing right now')).toBeVisible();
  await snap('network-failing');
  await radio(page, 'MTN').click();
  await expect(shown(page, '9mobile is failing right now')).toBeHidden();
  await button(page, '₦100').click();
  await button(page, 'Continue').click();
  await payAndSee(page, user);
});

test('a pending top-up shows its timeline, and finishes by itself', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser(FUNDED);
  await sandbox.post('/control/top-ups', { mtn: 'stuck' });
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await button(page, '₦500').click();
  await button(page, 'Continue').click();
  await payAndSee(page, user, 'Payment pending');
  const timeline = page.getByRole('list', { name: 'Progress' });
  await expect(timeline).toContainText(/Debited.*Sent to MTN.*Waiting for MTN.*Next check/);

  const order = (await sandbox.undecidedOrders()).find(
    (it) => 'phone' in it && it.phone === user.phone,
  );
  await sandbox.decide(order!.transactionId, 'successful');
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await expect(timeline).toContainText('Delivered');
});

test('failed airtime is reversed, and the balance comes back', async ({
  page,
  createUser,
  sandbox,
}) => {
  const user = await createUser({ balanceKobo: naira(2_990) });
  await sandbox.setSwitches({ payment: 'fail' });
  await openApp(page, user);
  await button(page, 'Airtime').click();
  await button(page, '₦500').click();
  await button(page, 'Continue').click();
  await payAndSee(page, user, 'Payment failed');
  await expect(shown(page, 'Refunded to your wallet')).toBeVisible();
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('₦2,990.00');

  await tab(page, 'History').click();
  await expect(
    page.getByRole('button', { name: /^Airtime.*₦500\.00.*Reversed/ }).last(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Refund.*₦500\.00.*Successful/ }).last(),
  ).toBeVisible();
});

test('spending is charted by month and by person', async ({ page, createUser, snap }) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyData(user, MUM);
  await buyAirtime(user, MUM, 300);
  await buyAirtime(user, user.phone, 200);
  await openApp(page, user);
  await button(page, 'Data').click();
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Spending/ }).click();
  await expect(shown(page, 'Airtime ₦500 · Data ₦1,500')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([/\d{4}₦/, 'Mum₦1,800', 'My number₦200']);
  await snap('top-up-spending');
});

test("the sandbox's page reprices a bundle and breaks a network", async ({ page, sandbox }) => {
  await page.goto(sandbox.url);
  await page.getByLabel('Sample bundle').selectOption(MONTHLY_2GB);
  await page.getByLabel('New price', { exact: true }).fill('1,650');
  await button(page, 'Reprice').click();
  await expect(page.getByText('MTN 2 GB, 30 days is now ₦1,650.00.')).toBeVisible();
  await page.getByRole('combobox', { name: 'Glo', exact: true }).selectOption('failing');
  await expect
    .poll(() => sandbox.get('/control/top-ups'))
    .toMatchObject({ glo: 'failing', mtn: 'ok' });
});
