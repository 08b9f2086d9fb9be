// A wallet's row is the one lock on all of a user's money, cards included. Take it first, and read
// whatever it guards afterwards. Nobody queues for it: work that finds it taken tries again.
import { BUSY, RowLocked, type Busy } from '../../platform/db/contention';
import type { Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { WalletRow } from './tables';

export type WalletState = Pick<
  WalletRow,
  | 'userId'
  | 'balanceKobo'
  | 'debtKobo'
  | 'spentDay'
  | 'spentKobo'
  | 'closed'
  | 'ownDailyMaxKobo'
  | 'transfersOff'
  | 'firstDayEndsAt'
  | 'firstDaySpentKobo'
>;

export const WALLET_STATE = `user_id, balance_kobo, debt_kobo, spent_day, spent_kobo, closed,
  own_daily_max_kobo, transfers_off, first_day_ends_at, first_day_spent_kobo`;

/** Locks those of the users' wallets that are free. */
export const freeWalletsSql = (userIdsSql: string): string => `
  SELECT ${WALLET_STATE}, first_day_began_at, next_transaction_at
  FROM wallets WHERE user_id = ANY (${userIdsSql}) FOR NO KEY UPDATE SKIP LOCKED`;

/** A column for a statement that holds wallets, which must not then wait long for any other row. */
export const SHORT_WAITS = `(SELECT set_config('lock_timeout', '250ms', true))`;

/** Gives each key's wallet, in order: `BUSY` if it is locked, and undefined if there is none. */
export type WalletLock = (tx: Tx, keys: string[]) => Promise<(WalletState | Busy | undefined)[]>;

/** `ownerSql` selects the id of the user that `key` leads to, such as the holder of a card. */
export function walletLock(ownerSql: string): WalletLock {
  const lock = statement<(WalletState | { userId: null }) & { hasOwner: boolean }>(`
    WITH asked AS MATERIALIZED (
      SELECT place, (${ownerSql}) AS owner_id FROM unnest($1::text[]) WITH ORDINALITY AS keys (key, place)
    ), held AS (${freeWalletsSql('ARRAY (SELECT owner_id FROM asked)')})
    SELECT held.*, owner_id IS NOT NULL AS has_owner, ${SHORT_WAITS}
    FROM asked LEFT JOIN held ON user_id = owner_id ORDER BY place`);

  return async (tx, keys) =>
    (await lock(tx, keys)).map((row) =>
      row.userId !== null ? row : row.hasOwner ? BUSY : undefined,
    );
}

/** For work on one wallet, inside `transact`. */
export async function lockOne(
  tx: Tx,
  lock: WalletLock,
  key: string,
): Promise<WalletState | undefined> {
  const [wallet] = await lock(tx, [key]);
  if (wallet === BUSY) throw new RowLocked();
  return wallet;
}

const byUserId = walletLock('SELECT user_id FROM wallets WHERE user_id = key::uuid');

export async function lockWallet(tx: Tx, userId: string): Promise<WalletState> {
  const wallet = await lockOne(tx, byUserId, userId);
  if (!wallet) throw new Error(`User ${userId} has no wallet.`);
  return wallet;
}
