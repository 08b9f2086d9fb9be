import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  button,
  enterPin,
  field,
  fillSignUp,
  heading,
  openSetting,
  press,
  startSignUp,
} from './support/screens';
import { balance, chooseAccount, shown } from './support/transfers';
import { newPerson } from './support/users';

test('a weak password or PIN is refused where it was typed, with the reason', async ({
  page,
  sandbox,
  snap,
}) => {
  const person = newPerson();
  await startSignUp(page, { ...person, password: 'Password123' });
  await expect(page.getByRole('alert')).toHaveText(/one of the first that thieves try/);
  await snap('weak-password');
  await field(page, 'Password').fill(person.password);
  await press(page, 'Continue');
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));

  await enterPin(page, '1234');
  await expect(shown(page, /^Digits in a row/)).toBeVisible();
  await snap('weak-pin');
  await enterPin(page, person.signInPin.repeat(2) + '0000');
  await expect(shown(page, /^One digit repeated/)).toBeVisible();
  await enterPin(page, person.transactionPin.repeat(2));
  await expect(balance(page)).toHaveText('₦0.00');
});

test('someone who left before the PINs and forgot the password starts again', async ({
  page,
  api,
  sandbox,
  snap,
}) => {
  const person = newPerson();
  const { challengeId } = await api.post<{ challengeId: string }>('/auth/signup', person);
  await api.post('/auth/verify', { challengeId, code: await sandbox.smsCode(person.phone) });

  await page.goto('/app/');
  await press(page, 'Sign in');
  await field(page, 'Phone number').fill(person.phone);
  await press(page, 'Forgot your password or a PIN?', 'Send code');
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));
  await expect(heading(page, 'Start again')).toBeVisible();
  await snap('start-again');

  await press(page, 'Sign up again');
  await fillSignUp(page, { ...person, password: 'suya on a saturday' });
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));
  await enterPin(page, person.signInPin.repeat(2) + person.transactionPin.repeat(2));
  await expect(balance(page)).toHaveText('₦0.00');
});

async function confirmLastTransfer(page: Page): Promise<void> {
  await press(page, 'Send what is left and close');
  await chooseAccount(page, '0123456789');
  await press(page, 'Continue');
  await expect(page.getByRole('dialog', { name: 'Confirm payment' })).toContainText('Total₦33.00');
}

test('an account with ₦33 closes once the bank has it, and stays open if that fails', async ({
  page,
  openWallet,
  sandbox,
  snap,
}) => {
  const user = await openWallet({ balanceKobo: 3_300 });
  await sandbox.setSwitches({ payment: 'fail' });
  await openSetting(page, 'Close account');
  await expect(shown(page, /^You have ₦33.00 left/)).toBeVisible();
  await snap('closing-remainder');
  await confirmLastTransfer(page);
  await snap('closing-confirm');
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Payment failed')).toBeVisible();
  await expect(page.getByText('Your account is still open')).toBeVisible();
  await snap('closing-failed');
  await press(page, 'Done');
  await expect(balance(page)).toHaveText('₦33.00');

  await sandbox.setSwitches({ payment: 'succeed' });
  await openSetting(page, 'Close account');
  await confirmLastTransfer(page);
  await enterPin(page, user.transactionPin);
  await expect(page.getByText(/Your account is closed/)).toBeVisible();
  await expect(button(page, 'Continue')).toBeVisible();
  await snap('closing-done');
  await expect
    .poll(async () => (await sandbox.messages(user.phone)).map(({ text }) => text))
    .toContainEqual(expect.stringContaining('closed: NGN33 went to your bank'));
});
