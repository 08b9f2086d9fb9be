import { naira } from '@money-transfer/core/money/naira';
import type { SavedTopUps } from '@money-transfer/core/top-ups/api';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, openApp, press } from './support/screens';
import {
  chooseMonthly2Gb,
  DAD,
  FUNDED,
  MONTHLY_2GB,
  MUM,
  payAndSee,
  radio,
  resetTopUps,
  saveName,
} from './support/top-ups';
import { shown } from './support/transfers';

test.afterEach(resetTopUps);

async function openSeveral(page: Page) {
  await press(page, 'Airtime', 'More');
  await page.getByRole('button', { name: 'Several people at once' }).click();
}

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
  await chooseMonthly2Gb(page);
  await press(page, 'Add to list', 'Add airtime');
  await field(page, 'Phone number').fill(DAD);
  await press(page, '₦500', 'Add to list', 'Save this list');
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
  await press(page, 'Use 2.7 GB, 30 days for ₦2,000', 'Continue with ₦2,500');
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(16_000));
});

test('a list takes several people at one amount, is changed and renamed, and retries what failed', async ({
  page,
  createUser,
  sandbox,
  snap,
}) => {
  const user = await createUser(FUNDED);
  const people = { Mum: MUM, Dad: DAD, Ada: '+2348025550303', Obi: '+2348075550404' };
  for (const [name, phone] of Object.entries(people)) await saveName(user, phone, name);
  const lists = async () => (await user.api.get<SavedTopUps>('/top-ups/saved')).lists;
  await openApp(page, user);
  await openSeveral(page);
  await press(page, 'One amount for several');
  for (const name of Object.keys(people)) await page.getByRole('checkbox', { name }).click();
  await field(page, 'Airtime for each').fill('500');
  await snap('same-amount');
  await press(page, 'Add 4 lines', 'Save this list');
  await field(page, 'List name').fill('Family');
  await press(page, 'Save');
  await expect(shown(page, 'Saved as Family')).toBeVisible();
  await press(page, 'Back', 'Back', 'Open the list Family', 'Rename');
  await field(page, 'List name').fill('Village');
  await press(page, 'Save');
  await expect(shown(page, 'Saved as Village')).toBeVisible();

  await press(page, 'Remove Ada', /^Dad/);
  await expect(field(page, 'Amount')).toHaveValue('500');
  await press(page, '₦1,000', 'Change line', 'Add data');
  await field(page, 'Phone number').fill(MUM);
  await chooseMonthly2Gb(page);
  await press(page, 'Add to list', /^Mum.*2 GB/);
  await radio(page, /^2\.7 GB/).click();
  await press(page, 'Change line');
  await snap('list-changed');
  await press(page, 'Back', 'Open the list Village', 'Keep them', 'Save changes', 'Save');
  await expect(shown(page, 'Saved as Village')).toBeVisible();
  expect(await lists()).toMatchObject([
    {
      name: 'Village',
      lines: [
        { phone: MUM, amountKobo: naira(500) },
        { phone: DAD, amountKobo: naira(1_000), network: 'glo' },
        { phone: people.Obi, network: 'glo' },
        { phone: MUM, type: 'data' },
      ],
    },
  ]);

  await sandbox.post('/control/top-ups', { glo: 'failing' });
  await press(page, 'Continue with ₦4,000');
  await payAndSee(page, user, '2 of 4 delivered');
  await snap('list-failed');
  await sandbox.post('/control/top-ups', { glo: 'ok' });
  await press(page, 'Retry the 2 that failed', 'Continue with ₦1,500');
  await payAndSee(page, user);
  expect(await user.balanceKobo()).toBe(naira(16_000));
  expect((await lists())[0]?.lines).toHaveLength(4);
});
