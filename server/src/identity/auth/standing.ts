// Whether a user may spend. The operator's lock and the user's own freeze each stop it.
import type { Tx } from '../../platform/db/database';
import { refused } from '../../platform/http/refusal';
import type { UserRow } from '../tables';

export type Standing = UserRow['status'] | 'frozen';

/** SQL for the standing of a row of `users`. */
export const STANDING = `CASE WHEN users.status = 'active' AND users.frozen_at IS NOT NULL
  THEN 'frozen' ELSE users.status END`;

/** A locked user still signs in, reads and is credited, but cannot spend. */
export function requireCanSpend({ status }: { status: Standing }): void {
  if (status === 'frozen') {
    throw refused('wallet_frozen', 'Your wallet is frozen. Sign in again to lift the freeze.');
  }
  if (status !== 'active') {
    throw refused('account_locked', 'Your account is locked, so it cannot pay. Contact support.');
  }
}

/** Says whether the wallet was frozen. */
export async function liftFreeze(tx: Tx, userId: string): Promise<boolean> {
  const user = await tx
    .updateTable('users')
    .set({ frozenAt: null })
    .where('id', '=', userId)
    .where('frozenAt', 'is not', null)
    .returning('phone')
    .executeTakeFirst();
  // Sent again, a reset's SMS would still say that the wallet is frozen.
  if (user) await tx.deleteFrom('smsChallenges').where('phone', '=', user.phone).execute();
  return user !== undefined;
}
