import { AccountReply } from '@money-transfer/core/partners/bank';
import type { UserRow } from '../../identity/tables';
import type { Deps, Platform } from '../../platform/platform';
import { setAccountNumber } from '../ledger/wallets';

const RETRIED_AT_ONCE = 50;

/** Asks the bank for the user's account. If it is not ready, the wallet shows "preparing". */
export async function requestAccountNumber(
  { db, partners }: Deps<'db' | 'partners'>,
  user: UserRow,
): Promise<void> {
  const reply = await partners.call({
    partner: 'bank',
    path: '/accounts',
    body: { customerId: user.id, name: `${user.firstName} ${user.lastName}`, phone: user.phone },
    expect: AccountReply,
    // Sign-up is waiting, and can go on without it.
    timeoutMs: 3_000,
  });
  const account = reply.outcome === 'answered' && reply.body.account;
  if (!account) return;
  await setAccountNumber(db, user.id, {
    virtualAccountNumber: account.accountNumber,
    virtualBankName: account.bankName,
    accountName: account.accountName,
  });
}

export async function requestMissingAccountNumbers(deps: Platform): Promise<void> {
  const waiting = await deps.db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'wallets.userId')
    .selectAll('users')
    .where('virtualAccountNumber', 'is', null)
    .where('closed', '=', false)
    // At random, so that a few accounts which always fail cannot starve the rest.
    .orderBy(({ fn }) => fn('random'))
    .limit(RETRIED_AT_ONCE)
    .execute();
  await Promise.all(waiting.map((user) => requestAccountNumber(deps, user)));
}
