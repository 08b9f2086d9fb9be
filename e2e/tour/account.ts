import {
  backgroundAndReturn,
  enterPin,
  field,
  openApp,
  openSetting,
  press,
  signInInApp,
} from '../support/screens';
import { chooseAccount, tab } from '../support/transfers';
import { newPerson } from '../support/users';
import { TOURIST, type Chapter } from './walk';

export const signingIn: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const person = newPerson(TOURIST);
  await page.goto('/app/');
  await stop('welcome', 'Create account');
  await press(page, 'Create account', 'Continue');
  await stop('sign-up', /11-digit|Enter/);
  await field(page, 'Phone number').fill(person.phone);
  await field(page, 'First name').fill(person.firstName);
  await field(page, 'Last name').fill(person.lastName);
  await field(page, 'Email').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await press(page, 'Continue');
  await stop('sms-code', /^Send a new code/);
  await field(page, 'SMS code').fill(await sandbox.smsCode(person.phone));
  await stop('set-pins', 'Set your PINs');
  await enterPin(page, person.signInPin.repeat(2) + person.transactionPin.repeat(2));
  await stop('home-empty', 'Fund your wallet to get started');
  await openSetting(page, 'Close account');
  await press(page, 'Close my account');
  await stop('close-account-pin', 'Close your account?');
  await backgroundAndReturn(page);
  await enterPin(page, '0000');
  await stop('lock', /4 attempts left/);
  await press(page, 'Not you?');
  await stop('sign-out', 'Cancel');
  await press(page, 'Sign out');
  await stop('sign-in', 'Forgot your password or a PIN?');
  const owner = await createUser(TOURIST);
  await press(page, 'I lost my phone');
  await field(page, 'Phone number').fill(owner.phone);
  await field(page, 'Password').fill(owner.password);
  await stop('lost-phone', 'Freeze my wallet');
  await press(page, 'Freeze my wallet');
  await stop('frozen', 'Your wallet is frozen');
  await press(page, 'Done');
  await signInInApp(page, sandbox, owner);
  await stop('new-phone', 'New phone');
  await enterPin(page, owner.signInPin + owner.transactionPin);
  await stop('first-day', 'A careful first day');
  await openSetting(page, 'Security activity');
  await stop('security-activity', 'Wallet frozen');
  await press(page, /Freeze my wallet/);
  await stop('freeze', 'Freeze your wallet?');
  await press(page, 'Cancel', 'Back', /Limits/);
  await stop('limits', 'Left today');
};

export const settings: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await openApp(page, user);
  await tab(page, 'Settings').click();
  await stop('settings', 'Security');
  await press(page, /Profile/);
  await stop('profile', user.email);
  await press(page, 'Back', /Theme/);
  await stop('theme', 'Dark');
  await press(page, 'Close', /Change transaction PIN/);
  await stop('change-pin', 'Enter your current PIN');
  await press(page, 'Back', /Change password/);
  await stop('change-password', 'Save password');
  await press(page, 'Back', /Close account/);
  await stop('close-account', /^Send out or spend/);
  await press(page, 'Back', /Forgot a PIN/);
  await page.getByRole('radio', { name: 'Both PINs' }).click();
  await stop('recovery', 'Send code');
  await press(page, 'Send code');
  await field(page, 'SMS code').fill(await sandbox.smsCode(user.phone));
  await field(page, 'Password').fill(user.password);
  await stop('recovery-password', 'Continue');
  await press(page, 'Continue');
  await enterPin(page, '4455'.repeat(2) + '6677'.repeat(2));
  await stop('recovery-outcome', 'Your new PINs are waiting');
  await page.reload();
  await stop('lock-with-reset', 'Cancel the reset');
};

export const closing: Chapter = async ({ page, createUser, stop }) => {
  await openApp(page, await createUser({ ...TOURIST, balanceKobo: 3_300 }));
  await openSetting(page, 'Close account');
  await stop('close-with-remainder', 'Send what is left and close');
  await press(page, 'Send what is left and close');
  await chooseAccount(page, '0123456789');
  await stop('last-transfer', 'Your bank account');
};
