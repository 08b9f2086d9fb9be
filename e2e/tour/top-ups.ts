import { enterPin, field, openApp, press } from '../support/screens';
import {
  buyAirtime,
  buyData,
  chooseMonthly2Gb,
  DAD,
  MUM,
  offerContact,
  readThrough,
  saveName,
} from '../support/top-ups';
import { LONG_NAME, TOURIST, type Chapter } from './walk';

export const topUps: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await saveName(user, MUM, 'Mama Chukwuemeka in Onitsha');
  for (let count = 0; count < 2; count += 1) await buyData(user, user.phone, 'mtn-1024mb-168h');
  await buyData(user, MUM);
  await buyAirtime(user, DAD, 50_000, 'glo');
  await openApp(page, user);

  await press(page, 'Data', /with one plan$/);
  await stop('data-cheaper-plan', 'One plan would cost less');
  await press(page, 'Close');
  await field(page, 'Phone number').fill(MUM);
  await chooseMonthly2Gb(page);
  await stop('data', '2 GB, 30 days');
  await press(page, 'Sort bundles');
  await stop('data-sorting', 'Most data');
  await press(page, 'Close');
  await field(page, 'Search bundles').fill('3000');
  await stop('data-budget', /^What ₦3,000 buys/);
  await press(page, 'Clear search', 'Continue');
  await stop('confirm-data', /^You bought/);
  await enterPin(page, user.transactionPin);
  await stop('result-data', 'Payment successful');

  await press(page, 'View receipt', "It didn't arrive");
  await stop('not-arrived', 'The network says that it was delivered');
  await press(page, 'Back', 'Back');

  await press(page, 'Done', 'Airtime', '₦500');
  await stop('airtime', 'Buy again');
  await offerContact(page, LONG_NAME, [MUM, DAD]);
  await press(page, 'Choose from contacts');
  await stop('contact-numbers', '0805 555 0202');
  await press(page, 'Close', 'People');
  await stop('people', 'Add a person');
  await press(page, /^Edit Mama/);
  await stop('person', 'Save');
  await press(page, 'Remove');
  await stop('person-removal', /^It leaves your people/);
  await press(page, 'Cancel', 'Close', 'Close', 'More');
  await stop('top-up-menu', 'Several people at once');
  await press(page, /Spending/);
  await stop('top-up-spending', /^Airtime ₦/);

  await press(page, 'Back', 'More', /Several people at once/);
  await stop('several-empty', 'Add airtime');
  await press(page, 'One amount for several');
  await stop('several-same-amount', 'Tick who gets it');
  await press(page, 'Close');
  for (const phone of [MUM, DAD]) {
    await press(page, 'Add airtime');
    await field(page, 'Phone number').fill(phone);
    await field(page, 'Amount').fill('25,000');
    await press(page, 'Add to list');
  }
  await press(page, 'Save this list');
  await field(page, 'List name').fill('Family in the village');
  await stop('several-saving', 'Save');
  await press(page, 'Save');
  await stop('several-people', /^Saved as/);
  await press(page, 'Clear');
  await stop('several-clearing', 'Clear these lines?');
  await press(page, 'Clear', /^Remove Family/);
  await stop('list-removal', 'Remove this list?');
  await press(page, 'Cancel', /^Family/, /^Continue with/);
  await stop('confirm-several', 'Confirm payment');
  await sandbox.setSwitches({ payment: 'hang' });
  await readThrough(page);
  await enterPin(page, user.transactionPin);
  await stop('result-several', 'Done');
  await press(page, 'Done', /^Buy again for Mama.*2 GB/);
  await enterPin(page, user.transactionPin);
  await stop('result-pending', 'Payment pending');
};
