import { expect, test } from './support/fixtures';
import {
  button,
  enterPin,
  field,
  heading,
  lockScreen,
  openApp,
  signInInApp,
  signUpInApp,
  unlock,
} from './support/screens';
import { newPerson } from './support/users';

test('signing up ends on Home, with ₦0.00, an account number and the prompt to fund', async ({
  page,
  sandbox,
}) => {
  await signUpInApp(page, sandbox, newPerson());
  await expect(page.getByTestId('balance')).toHaveText('₦0.00');
  await expect(page.getByTestId('account-number')).toHaveText(/^\d{10}$/);
  await expect(page.getByText('Fund your wallet to get started')).toBeVisible();
});

test('each slip in signing up is named where it was made, and costs nothing typed', async ({
  page,
  sandbox,
}) => {
  const person = newPerson();
  await page.clock.install();
  await page.goto('/app/');
  await button(page, 'Create account').click();
  await field(page, 'Phone number').fill('0803 123');
  await field(page, 'First name').fill('Ṣadé');
  await field(page, 'Last name').fill("O'Neil-Bello");
  await field(page, 'Email').fill('sade@');
  await field(page, 'Password').fill('short');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([/11-digit/, /email address/, /8 characters/]);

  await field(page, 'Phone number').fill(person.phone.replace('+234', '+234 0'));
  await field(page, 'Email').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Continue').click();
  const code = await sandbox.smsCode(person.phone);
  await expect(heading(page, 'Enter the code')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await page.clock.fastForward('01:01');
  await expect(button(page, 'Send a new code')).toBeEnabled();
  await field(page, 'SMS code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right. 4 attempts left.')).toBeVisible();
  await field(page, 'SMS code').fill(code);

  await enterPin(page, '2580' + '2581');
  await expect(page.getByText('The two entries did not match.')).toBeVisible();
  await page.reload();
  await enterPin(page, '2580' + '2580' + '2580');
  await expect(page.getByText('Your two PINs must be different.')).toBeVisible();
  await enterPin(page, '7391' + '7391');
  await expect(heading(page, 'Hello, Ṣadé')).toBeVisible();
});

test('a new device asks for both existing PINs', async ({ page, sandbox, createUser }) => {
  const user = await createUser();
  await page.goto('/app/');
  await button(page, 'Sign in').click();
  await field(page, 'Phone number').fill(user.phone);
  await field(page, 'Password').fill('not my password');
  await button(page, 'Continue').click();
  await expect(page.getByText(/phone number or password is not right/)).toBeVisible();

  await signInInApp(page, sandbox, user);
  await enterPin(page, user.signInPin + '0000');
  await expect(page.getByText('Wrong transaction PIN. 4 attempts left.')).toBeVisible();
  await enterPin(page, user.transactionPin);
  await expect(heading(page, 'Hello, Ada')).toBeVisible();
});

test('signing out wipes the phone, which then returns as a known device', async ({
  page,
  sandbox,
  openWallet,
  api,
}) => {
  const user = await openWallet({ balanceKobo: 123_400 });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(user.accountNumber);
  const { refreshToken } = await page.evaluate(() =>
    JSON.parse(localStorage['device.secret.session']),
  );

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`${user.accountNumber}|refreshToken|pinCheck`));
  await expect
    .poll(async () => (await api.send('POST', '/auth/refresh', { refreshToken })).status)
    .toBe(401);

  await signInInApp(page, sandbox, user);
  await expect(lockScreen(page)).toBeVisible();
  await unlock(page, user);
  await expect(page.getByTestId('balance')).toHaveText('₦1,234.00');
});

test("a phone's next user sees nothing of the last one", async ({ page, sandbox, createUser }) => {
  const first = await createUser({ balanceKobo: 123_400 });
  const next = await createUser({ firstName: 'Musa' });
  await openApp(page, first);
  await expect(page.getByTestId('balance')).toHaveText('₦1,234.00');
  await page.reload();
  await button(page, 'Not you?').click();
  await button(page, 'Sign out').click();

  await page.route('**/overview', (route) => route.abort());
  await signInInApp(page, sandbox, next);
  await enterPin(page, next.signInPin + next.transactionPin);
  await expect(page.getByTestId('balance')).toHaveText('—');
  await page.unroute('**/overview');
  await page.reload();
  await unlock(page, next);
  await expect(heading(page, 'Hello, Musa')).toBeVisible();
});
