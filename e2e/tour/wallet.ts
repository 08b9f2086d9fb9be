import { naira } from '@money-transfer/core/money/naira';
import { loseNextRequest } from '../support/connection';
import { enterPin, field, openApp, press } from '../support/screens';
import { buyAirtime, buyData, DAD, MUM, saveName } from '../support/top-ups';
import { confirmTransfer, enterAccount, tab } from '../support/transfers';
import { LONG_NAME, TOURIST, type Chapter } from './walk';

export const wallet: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await saveName(user, MUM, 'Mama Chukwuemeka in Onitsha');
  await buyData(user, MUM);
  await buyAirtime(user, DAD, 50_000, 'glo');
  await sandbox.credit(user.accountNumber, naira(51_500), { senderName: LONG_NAME });
  await openApp(page, user);
  await stop('home', 'Buy again');
  await press(page, 'Fund wallet');
  await stop('fund-wallet', 'Share account details');
  await press(page, 'Back');

  await tab(page, 'Send').click();
  await press(page, /^Bank: /);
  await stop('banks', /^Access/);
  await press(page, 'Close');
  await enterAccount(page, '0123456789');
  await press(page, 'Save as beneficiary');
  await field(page, 'Amount').fill('999,950');
  await field(page, 'Narration (optional)').fill('School fees for the second term, and books');
  await stop('send', 'Manage');
  await press(page, 'Manage');
  await stop('beneficiaries', 'Beneficiaries');
  await press(page, /^Remove /);
  await stop('beneficiary-removal', 'Remove');
  await press(page, 'Cancel', 'Close', 'Continue');
  await stop('confirm-transfer', 'Confirm payment');
  await sandbox.setSwitches({ payment: 'fail' });
  await enterPin(page, user.transactionPin);
  await stop('result-failed', 'Payment failed');
  await press(page, 'View receipt');
  await stop('receipt', 'View the refund');
  await press(page, 'Back', 'Done');

  await tab(page, 'History').click();
  await stop('history', 'Reversed');
  await press(page, /^Type: /);
  await stop('history-types', 'All types');
  await press(page, 'Close', /^Dates: /, 'Previous month');
  await stop('history-dates', /7 days/);
  await press(page, 'Close', 'Statement');
  await page.getByRole('radio', { name: 'Other days' }).click();
  await stop('statement', 'Save PDF');
  await press(page, 'Back');
  await tab(page, 'Home').click();
  await page.context().setOffline(true);
  await stop('home-offline', /^As of /);
};

export const paymentTrouble: Chapter = async ({ page, createUser, stop }) => {
  const user = await createUser({ ...TOURIST, balanceKobo: naira(900_000) });
  await openApp(page, user);
  await confirmTransfer(page, '999,950');
  await stop('confirm-short', /short of this payment/);
  await press(page, 'Close');
  await field(page, 'Amount').fill('899,950');
  await press(page, 'Continue');
  await enterPin(page, '0000');
  await stop('confirm-wrong-pin', /4 attempts left/);

  await loseNextRequest(page, '/payments');
  await enterPin(page, user.transactionPin);
  await stop('result-not-received', 'Try again');
  await loseNextRequest(page, '/payments');
  await page.route('**/transactions?*', (route) => route.abort());
  await press(page, 'Try again');
  await enterPin(page, user.transactionPin);
  await press(page, 'Done', 'Airtime', '₦500', 'Continue');
  await stop('confirm-after-no-answer', 'You may have paid already');
};
