import { naira } from '@money-transfer/core/money/naira';
import { questionBox } from '../support/check';
import { openApp, press } from '../support/screens';
import { LONG_NAME, TOURIST, type Chapter } from './walk';

export const hasItLanded: Chapter = async ({ page, sandbox, createUser, stop }) => {
  const user = await createUser(TOURIST);
  const sessionId = String(Date.now()).padStart(30, '1');
  await sandbox.credit(user.accountNumber, naira(3_000), { senderName: 'Chidi Eze' });
  await sandbox.credit(user.accountNumber, naira(125_000), { senderName: LONG_NAME, sessionId });
  await openApp(page, user);
  await press(page, 'Has it landed?');
  await stop('check', 'Latest money in');

  const ask = async (text: string, name: string, ready: string | RegExp): Promise<void> => {
    await questionBox(page).fill(text);
    await stop(name, ready);
  };
  await ask('8000 Musa', 'check-waiting', 'Not yet');
  await ask('5000 Chidi', 'check-short', 'Short by ₦2,000');
  await ask(
    `Sent N925,000.00\nFee N50\nSession ID ${sessionId}`,
    'check-altered',
    'Amount altered',
  );
  await ask('125k', 'check-landed', 'Landed');
  await press(page, 'Hand over with a note');
  await stop('handover', 'Note (optional)');
  await press(page, 'Mark handed over');
  await stop('check-handed-over', /^Handed over for/);
  await ask('125k', 'check-again', /^You handed over for this/);
};
