import { lookUp, link, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { heading } from './support/screens';

const results = (desk, name) => desk.getByRole('region', { name });

test('whatever a customer quotes leads an agent to their record', async ({
  context,
  sandbox,
  createUser,
  snap,
}) => {
  const user = await createUser({ firstName: 'Ìfẹ́olúwa', lastName: 'Ọ̀jọ̀gbọ́n' });
  const sessionId = `000013${Date.now()}12345678901`;
  const credit = { accountNumber: user.accountNumber, amountKobo: 900_000, sessionId };
  await sandbox.post('/control/credit', credit);
  const { lookupId } = await user.api.get('/lookups/bank?bankCode=000013&accountNumber=0770011223');
  const transfer = await user.pay({
    type: 'transfer',
    amountKobo: 200_000,
    expectedTotalKobo: 201_000,
    lookupId,
  });
  await user.pay({ type: 'airtime', amountKobo: 30_000, phone: '08057700112', network: 'glo' });
  const { partnerRef } = await user.api.get(`/transactions/${transfer.id}`);
  const desk = await openConsole(context, sandbox);

  for (const [quote, how, amount] of [
    [sessionId, 'Session ID or partner reference', '+₦9,000.00'],
    [partnerRef, 'Session ID or partner reference', '−₦2,010.00'],
    [transfer.id, 'Transaction id', '−₦2,010.00'],
    [`Ref ${transfer.reference.slice(0, 13)}`, 'Reference', '−₦2,010.00'],
    ['077 001 1223', 'Payments to this number', '−₦2,010.00'],
    ['0805 770 0112', 'Payments to this number', '−₦300.00'],
  ]) {
    await lookUp(desk, quote);
    await link(results(desk, how), amount).click();
    await expect(link(desk, 'Ìfẹ́olúwa Ọ̀jọ̀gbọ́n')).toBeVisible();
  }

  await lookUp(desk, 'ojogbon ifeoluwa');
  await snap('console-lookup-name', desk);
  await results(desk, 'Name').getByRole('link').click();
  await expect(heading(desk, 'Ìfẹ́olúwa Ọ̀jọ̀gbọ́n')).toBeVisible();
  await lookUp(desk, await desk.getByText('@').innerText());
  await expect(heading(desk, 'Ìfẹ́olúwa Ọ̀jọ̀gbọ́n')).toBeVisible();
});

test('a wallet account that is another customer’s phone number offers both', async ({
  context,
  sandbox,
  createUser,
  snap,
}) => {
  const holder = await createUser({ firstName: 'Halima', lastName: 'Bello' });
  await createUser({ firstName: 'Emeka', lastName: 'Nwosu', phone: `+234${holder.accountNumber}` });
  const desk = await openConsole(context, sandbox);

  await lookUp(desk, holder.accountNumber);
  await expect(results(desk, "Customer's phone number")).toContainText('Emeka Nwosu');
  await snap('console-lookup-both', desk);
  await link(results(desk, 'Wallet account number'), 'Halima Bello').click();
  await expect(heading(desk, 'Halima Bello')).toBeVisible();
});
