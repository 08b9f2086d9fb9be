import { loseReplies } from './support/connection';
import { expect, test } from './support/fixtures';
import { field, press, signUpInApp } from './support/screens';
import { shown } from './support/transfers';
import { newPerson } from './support/users';

test('the bank asks for a BVN or NIN, refuses one, and takes the next', async ({
  page,
  sandbox,
  snap,
}) => {
  await sandbox.setSwitches({ account: 'identity' });
  await signUpInApp(page, sandbox, newPerson());
  await expect(shown(page, 'Tap Fund wallet to give the bank your BVN or NIN.')).toBeVisible();
  await snap('identity-home');
  await press(page, 'Give your BVN or NIN');

  await field(page, 'Your BVN').fill('2228765');
  await press(page, 'Send to the bank');
  await expect(shown(page, 'The number must be 11 digits.')).toBeVisible();
  await field(page, 'Your BVN').fill('222 8765 1111');
  await press(page, 'Send to the bank');
  await expect(
    shown(page, /^The name on that number is not the name on your wallet/),
  ).toBeVisible();
  await snap('identity-refused');

  const lostCount = await loseReplies(page, 'POST /wallet/identity');
  await page.getByRole('radio', { name: 'NIN' }).click();
  await field(page, 'Your NIN').fill('70123456789');
  await press(page, 'Send to the bank');
  await expect(shown(page, 'Account name')).toBeVisible();
  expect(lostCount()).toBeGreaterThan(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /70123456789|2228765/,
  );
});
