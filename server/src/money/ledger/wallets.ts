import { sql } from 'kysely';
import type { Db, Tx } from '../../platform/db/database';
import type { WalletRow } from './tables';

export async function openWallet(db: Db, userId: string, accountName: string): Promise<void> {
  await db.insertInto('wallets').values({ userId, accountName }).execute();
}

export async function openCardAccount(tx: Tx, userId: string, cardId: string): Promise<void> {
  await tx.insertInto('cardBalances').values({ cardId, userId }).execute();
}

/** Money that arrives afterwards goes to suspense. The database refuses unless it is empty. */
export async function closeWallet(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('wallets')
    .set({ closed: true, ledgerVersion: sql`ledger_version + 1` })
    .where('userId', '=', userId)
    .execute();
}

/** What the bank last said of the account. Once it has a number, that never changes. */
export async function setAccount(
  db: Db,
  userId: string,
  account: Pick<WalletRow, 'identityRequest'> &
    Partial<Pick<WalletRow, 'virtualAccountNumber' | 'virtualBankName' | 'accountName'>>,
): Promise<void> {
  await db
    .updateTable('wallets')
    .set(account)
    .where('userId', '=', userId)
    .where('virtualAccountNumber', 'is', null)
    .execute();
}
