import { naira } from '@money-transfer/core/money/naira';
import { enterPin, field, openApp, press } from '../support/screens';
import { openStallTool } from '../support/stall';
import { LONG_NAME, TOURIST, type Chapter } from './walk';

export const stall: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await sandbox.credit(user.accountNumber, naira(999_950), { senderName: LONG_NAME });
  await openApp(page, user);
  await openStallTool(page, /The day/);
  await stop('stall-day', 'Evening summary');
  await press(page, 'Back', /Pay here/);
  await stop('stall-sign', 'Print or save PDF');
  await press(page, 'Back', /Assistant’s link/);
  await field(page, 'Assistant’s name').fill('Chukwuemeka');
  await stop('stall-new-link', 'Make link');
  await press(page, 'Make link');
  await enterPin(page, user.transactionPin);
  await stop('stall-link', 'Links that work now');
  const address = await page.getByText(/\/counter#/).innerText();

  await press(page, 'Back', /Shop mode/);
  await stop('shop-start', 'Start shop mode?');
  await press(page, 'Start shop mode');
  await stop('shop-mode', 'Listening for payments');
  await page.context().setOffline(true);
  await stop('shop-mode-lost', 'Not connected');
  await page.context().setOffline(false);
  await press(page, 'Leave');
  await stop('shop-leave', 'Leave shop mode');

  await page.goto(address);
  await stop('assistant-page', /^Live/);
};
