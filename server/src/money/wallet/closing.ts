import { formatNaira } from '@money-transfer/core/money/naira';
import { closeUser } from '../../identity/account/users';
import type { Session } from '../../identity/auth/session';
import { recordAlerts } from '../../outbox/record';
import { transact } from '../../platform/db/contention';
import type { Tx } from '../../platform/db/database';
import { refused } from '../../platform/http/refusal';
import type { MoneyDeps } from '../deps';
import { lockWallet } from '../ledger/lock';
import { closeWallet } from '../ledger/wallets';

/** Takes the wallet's lock, so the answer holds until the transaction ends. */
export async function listBlockers(
  { closingBlockers }: MoneyDeps,
  tx: Tx,
  { userId, status }: Session,
): Promise<string[]> {
  const { balanceKobo, debtKobo } = await lockWallet(tx, userId);
  const blockers: (string | false | undefined)[] = [
    status === 'locked' && 'Your account is locked. Contact support first.',
    balanceKobo > 0 && `Send out or spend the ${formatNaira(balanceKobo)} in your wallet.`,
    debtKobo > 0 && `You owe ${formatNaira(debtKobo)}. Fund your wallet to pay it.`,
  ];
  for (const blocker of closingBlockers) blockers.push(await blocker(tx, userId));
  return blockers.filter((blocker) => typeof blocker === 'string');
}

/** The books keep the account's history. */
export async function closeWithUser(tx: Tx, userId: string): Promise<void> {
  await closeWallet(tx, userId);
  await closeUser(tx, userId);
}

export function closeAccount(deps: MoneyDeps, session: Session): Promise<void> {
  const { userId } = session;
  return transact(deps.db, async (tx) => {
    const [blocker] = await listBlockers(deps, tx, session);
    if (blocker) throw refused('cannot_close', blocker);

    await closeWithUser(tx, userId);
    const body = 'Do not send money to its account number. If this was not you, contact support.';
    await recordAlerts(tx, deps.clock.now(), [
      { userId, category: 'security', title: 'Your wallet is closed', body },
    ]);
  });
}
