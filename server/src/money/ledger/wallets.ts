import { sql } from 'kysely';
import type { Db, Tx } from '../../platform/db/database';
import { only, statement } from '../../platform/db/statement';
import type { WalletRow } from './tables';

export type WalletState = Pick<
  WalletRow,
  'userId' | 'balanceKobo' | 'ledgerVersion' | 'spentDay' | 'spentKobo' | 'closed'
>;

export const WALLET_STATE = 'user_id, balance_kobo, ledger_version, spent_day, spent_kobo, closed';

export const spentOn = (wallet: WalletState, day: string): number =>
  wallet.spentDay === day ? wallet.spentKobo : 0;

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

const selectForUpdate = statement<WalletState>(`
  SELECT ${WALLET_STATE} FROM wallets WHERE user_id = ANY ($1::uuid[])
  ORDER BY user_id FOR NO KEY UPDATE`);

/**
 * The wallet's row is the one lock on all of a user's money, cards included. Take it first, and
 * read whatever it guards afterwards.
 */
export async function lockWallets(tx: Tx, userIds: string[]): Promise<Map<string, WalletState>> {
  return new Map((await selectForUpdate(tx, userIds)).map((wallet) => [wallet.userId, wallet]));
}

export const lockWallet = async (tx: Tx, userId: string): Promise<WalletState> =>
  only(await selectForUpdate(tx, [userId]));
