import { formatNaira } from '@money-transfer/core/money/naira';
import { recordAlerts } from '../../outbox/record';
import { signOutDevices } from '../../identity/auth/devices';
import type { Session } from '../../identity/auth/session';
import type { Tx } from '../../platform/db/database';
import { refused } from '../../platform/http/refusal';
import { closeWallet, lockWallet } from '../ledger/wallets';
import type { Services } from '../../app/services';

/** Takes the wallet's lock, so the answer holds until the transaction ends. */
export async function closingBlockers(
  { features }: Services,
  tx: Tx,
  { userId, status }: Session,
): Promise<string[]> {
  const { balanceKobo } = await lockWallet(tx, userId);
  const blockers: (string | false | undefined)[] = [
    status === 'locked' && 'Your account is locked. Contact support first.',
    balanceKobo > 0 && `Send out or spend the ${formatNaira(balanceKobo)} in your wallet.`,
  ];
  for (const feature of features) blockers.push(await feature.closingBlocker?.(tx, userId));
  return blockers.filter((blocker) => typeof blocker === 'string');
}

/** The books keep the account's history. Its secrets go, and its number can sign up afresh. */
export function closeAccount(services: Services, session: Session): Promise<void> {
  const { userId } = session;
  return services.db.transaction().execute(async (tx) => {
    const [blocker] = await closingBlockers(services, tx, session);
    if (blocker) throw refused('cannot_close', blocker);

    await closeWallet(tx, userId);
    await tx.updateTable('users').set({ status: 'closed' }).where('id', '=', userId).execute();
    await tx.deleteFrom('pinResets').where('userId', '=', userId).execute();
    await signOutDevices(tx, userId);
    await tx.deleteFrom('credentials').where('userId', '=', userId).execute();
    const body = 'Do not send money to its account number. If this was not you, contact support.';
    await recordAlerts(tx, services.clock.now(), [
      { userId, category: 'security', title: 'Your wallet is closed', body },
    ]);
  });
}
