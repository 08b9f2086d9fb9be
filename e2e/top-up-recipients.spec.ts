import { naira } from '@money-transfer/core/money/naira';
import type { SavedTopUps } from '@money-transfer/core/top-ups/api';
import { expect, test } from './support/fixtures';
import { button, field, openApp, press, restart } from './support/screens';
import {
  buyAgainCard,
  buyAirtime,
  confirmSheet,
  DAD,
  FUNDED,
  MUM,
  offerContact,
  payAndSee,
  radio,
  saveName,
} from './support/top-ups';
import { shown } from './support/transfers';

test.describe('the number', () => {
  test('is read in any form, and its network is guessed or asked for', async ({
    page,
    openWallet,
  }) => {
    await openWallet(FUNDED);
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

  test('keeps a chosen network through a retyped digit, and for good once it delivers', async ({
    page,
    openWallet,
  }) => {
    const user = await openWallet(FUNDED);
    const number = field(page, 'Phone number');
    const saved = async () => (await user.api.get<SavedTopUps>('/top-ups/saved')).numbers;
    await button(page, 'Airtime').click();
    await number.fill('0803 555 0107');
    await radio(page, '9mobile').click();
    await number.fill('0803 555 010');
    await number.fill('0803 555 0101');
    await expect(radio(page, '9mobile')).toBeChecked();
    await press(page, '₦100', 'Continue', 'Close');
    expect(await saved()).toEqual([]);
    await press(page, 'Continue');
    await payAndSee(page, user);
    expect(await saved()).toEqual([{ phone: MUM, name: null, network: '9mobile' }]);

    await restart(page, user);
    await button(page, 'Airtime').click();
    await expect(radio(page, 'MTN')).toBeChecked();
    await number.fill('0803 555');
    await radio(page, 'Glo').click();
    await number.fill(MUM);
    await expect(radio(page, '9mobile')).toBeChecked();
    await radio(page, 'Glo').click();
    await press(page, '₦200', 'Continue');
    await expect(confirmSheet(page)).toContainText('is saved on 9mobile, and this goes to Glo.');
  });

  test('comes from a contact, or is typed when there are none', async ({ page, openWallet }) => {
    await openWallet();
    await press(page, 'Airtime', 'Choose from contacts');
    await expect(shown(page, /Type the number instead/)).toBeVisible();

    await offerContact(page, 'Bola', ['0803 555 0101', '+234 805 555 0202']);
    await press(page, 'Choose from contacts', '0805 555 0202');
    await expect(field(page, 'Phone number')).toHaveValue('0805 555 0202');
    await expect(shown(page, 'Bola')).toBeVisible();
  });
});

test('people are added, renamed, chosen and removed', async ({ page, createUser, snap }) => {
  const user = await createUser(FUNDED);
  await buyAirtime(user, DAD, 200, 'glo');
  await openApp(page, user);
  await press(page, 'Airtime', 'People', 'Add a person');
  await field(page, 'Their number').fill('0803');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the name.')).toBeVisible();
  await field(page, 'Name').fill('Mum');
  await field(page, 'Their number').fill('803-555-0101');
  await press(page, 'Save', 'Edit Mum');
  await field(page, 'Name').fill('Ìyá Ṣadé');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Ìyá Ṣadé')).toBeVisible();
  await snap('people');

  await press(page, 'Edit 0805 555 0202', 'Remove');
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
  openWallet,
}) => {
  const user = await openWallet(FUNDED);
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').fill(MUM);
  await field(page, 'Amount').fill('N1,250');
  await button(page, 'Continue').click();
  await payAndSee(page, user);
  await button(page, 'Save this number').click();
  await field(page, 'Name').fill('Mum');
  await press(page, 'Save', 'View receipt', 'Buy again');
  await expect(confirmSheet(page)).toContainText('Mum · 0803 555 0101');
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(17_500));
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
  await press(page, 'Airtime', '₦500');
  await field(page, 'Phone number').fill(MUM);
  await button(page, 'Continue').click();
  await expect(confirmSheet(page)).toContainText('You bought ₦500 airtime for Mum');
  await button(page, 'Close').click();

  await field(page, 'Phone number').fill('0803 555 0107');
  await button(page, 'Continue').click();
  await expect(confirmSheet(page)).toContainText('one digit away from Mum, 0803 555 0101');
  await expect(confirmSheet(page)).not.toContainText('You bought');
  await snap('mistake-guard');
  await payAndSee(page, user);
});
