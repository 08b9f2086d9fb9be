import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from './support/fixtures';
import { BOLA, WEEKLY_1GB } from './support/people';
import { field, heading, openApp, press, row } from './support/screens';
import {
  buyAgainCard,
  buyAirtime,
  buyData,
  confirmSheet,
  DAD,
  FUNDED,
  MUM,
  payAndSee,
  radio,
  resetTopUps,
  saveName,
} from './support/top-ups';
import { shown } from './support/transfers';

test.afterEach(resetTopUps);

test("a person's page has their numbers, usual purchase, costs and receipts", async ({
  page,
  createUser,
  snap,
}) => {
  const user = await createUser(FUNDED);
  for (const [phone, name] of [
    [MUM, 'Mum'],
    [DAD, 'Dad'],
    ['08035550404', 'Zik'],
  ] as const)
    await saveName(user, phone, name);
  await buyData(user, MUM);
  await buyAirtime(user, MUM, 300);
  await buyData(user, '08035550404', 'mtn-1024mb-24h');
  await openApp(page, user);
  await expect(row(page, /^Zik's data should end tomorrow/)).toBeVisible();
  await expect(row(page, /^Airtime for Mum/)).toBeVisible();
  await snap('home-people');

  await press(page, 'People and routines');
  await expect(row(page, /^(Mum|Dad|Zik)\b/)).toHaveText([
    /Zik.*tomorrow/,
    /Mum.*should end on/,
    /Dad.*Nothing bought yet/,
  ]);
  await snap('people-list');
  await press(page, /^Mum/, 'Add another number');
  await field(page, 'Their number').fill(BOLA);
  await press(page, 'Save', 'Edit 0802 555 0303');
  await field(page, 'Name').fill('Mama');
  await press(page, 'Save');
  await expect(heading(page, 'Mama')).toBeVisible();
  await expect(row(page, /^Edit 080/)).toHaveCount(2);
  await expect(row(page, /^(Data|Airtime) for Mama/)).toHaveCount(2);
  await expect(shown(page, '₦1,800')).toBeVisible();
  await snap('person-page');

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, /^Usual data/);
  await payAndSee(page, user);
  await press(page, 'Tell Mama');
  await expect(shown(page, 'Message copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^I have sent MTN data \(.*2 ?GB.*\) to 0803 555 0101\. It is valid until \d+ \w+ 20\d\d\.$/,
  );
  await press(page, 'View receipt', "See Mama's page");
  await expect(shown(page, '₦3,300')).toBeVisible();
});

test('a corrected network is followed from Home, from a receipt and from a list', async ({
  page,
  createUser,
}) => {
  const user = await createUser(FUNDED);
  await saveName(user, MUM, 'Mum');
  await buyData(user, MUM, WEEKLY_1GB);
  await buyAirtime(user, MUM, 200);
  const lines = [{ type: 'airtime', phone: MUM, network: 'mtn', amountKobo: naira(400) }];
  await user.api.post('/top-ups/lists', { name: 'Weekend', lines });
  await openApp(page, user);
  await press(page, 'People and routines', /^Mum/, 'Edit 0803 555 0101');
  await radio(page, 'Airtel').click();
  await press(page, 'Save');
  await expect(row(page, /^Usual data Airtel/)).toBeVisible();

  await press(page, /^Data for Mum/, 'Buy again');
  await expect(confirmSheet(page)).toContainText(
    'now on Airtel, not MTN. The nearest plan there is',
  );
  await press(page, /^Accept/);
  await payAndSee(page, user);
  await press(page, 'Done');
  await buyAgainCard(page, 'Mum: Airtel ₦200 airtime').click();
  await press(page, /^Accept/);
  await payAndSee(page, user);
  await press(page, 'Done', 'Airtime', 'More', /Several people at once/, /^Weekend/);
  await expect(shown(page, 'This number is now on Airtel, not MTN.')).toBeVisible();
  await press(page, 'Continue with ₦400');
  await payAndSee(page, user);

  const { items } = await user.api.get<{ items: { counterparty: { network: string } }[] }>(
    '/transactions?limit=4',
  );
  expect(items.map(({ counterparty }) => counterparty.network)).toEqual([
    'airtel',
    'airtel',
    'airtel',
    'mtn',
  ]);
});
