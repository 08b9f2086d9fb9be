import { enterPin, field, openApp, press } from '../support/screens';
import { radio } from '../support/top-ups';
import { TOURIST, type Chapter } from './walk';

export const bills: Chapter = async ({ page, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await openApp(page, user);
  await press(page, 'Electricity', /^Distribution company: /, /^Ikeja/);
  await field(page, 'Meter number').fill('04123456789');
  await press(page, 'Verify');
  await field(page, 'Amount').fill('250,000');
  await stop('electricity', 'You get a token for this meter.');
  await press(page, 'Continue');
  await enterPin(page, user.transactionPin);
  await stop('result-token', 'Token');
  await press(page, 'View receipt');
  await stop('receipt-token', 'Save PDF');

  await press(page, 'Back', 'Done', 'TV');
  await radio(page, 'GOtv').click();
  await field(page, 'Smartcard or IUC number').fill('7012345678');
  await press(page, 'Verify', /^Bouquet: /);
  await stop('tv-bouquets', /^GOtv Jolli/);
  await press(page, /^GOtv Jolli/);
  await stop('tv', /^Current bouquet/);

  await press(page, 'Back', 'Gift cards');
  await stop('gift-brands', 'Jumia');
  await press(page, 'Jumia');
  await stop('gift-amounts', /₦2,000/);
  await press(page, /Jumia ₦2,000 gift card/);
  await enterPin(page, user.transactionPin);
  await stop('result-gift', 'Gift code');

  await press(page, 'Done', 'Swap');
  await field(page, 'Airtime to swap').fill('20,000');
  await stop('swap', '80%');
  await press(page, 'Continue');
  await stop('swap-instructions', 'Submitted');
  await press(page, 'Cancel swap');
  await stop('swap-cancelling', 'Yes, cancel it');
  await press(page, 'Yes, cancel it');
  await stop('swap-rejected', 'You cancelled it.');
};
