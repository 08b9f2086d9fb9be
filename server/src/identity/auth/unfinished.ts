// A sign-up that stopped before its PINs has no secret to prove a reset with, and nothing to steal.
import type { Db, Tx } from '../../platform/db/database';
import { refused, type Refusal } from '../../platform/http/refusal';
import type { WalletHooks } from '../deps';
import { hasPins } from './devices';

/** The operator's restore leaves no PINs either, but that account has been opened before. */
export async function mayStartAgain(
  db: Db,
  wallets: WalletHooks,
  userId: string,
): Promise<boolean> {
  const neverOpened = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .where(({ not, exists }) =>
      not(
        exists(
          db
            .selectFrom('devices')
            .select('id')
            .where('userId', '=', userId)
            .where('unlockCount', '>', 0),
        ),
      ),
    )
    .executeTakeFirst();
  return !!neverOpened && !(await hasPins(db, userId)) && !(await wallets.hasHistory(db, userId));
}

/** Frees the number if its account may start again. The old account number then leads nowhere. */
export async function discardUnfinished(
  tx: Tx,
  wallets: WalletHooks,
  userId: string,
): Promise<void> {
  // With these held, neither money nor PINs can arrive between the check and the closing.
  await wallets.lock(tx, userId);
  await tx.selectFrom('devices').select('id').where('userId', '=', userId).forUpdate().execute();
  if (!(await mayStartAgain(tx, wallets, userId))) return;
  await wallets.closeWithUser(tx, userId);
}

/** For someone who has proved that they hold the SIM, and wants to reset an account without PINs. */
export const noPinsRefusal = async (
  db: Db,
  wallets: WalletHooks,
  userId: string,
): Promise<Refusal> =>
  (await mayStartAgain(db, wallets, userId))
    ? refused(
        'sign_up_unfinished',
        'You never finished signing up, so there is nothing to reset. Sign up again with this number.',
      )
    : refused(
        'no_pins',
        'This account has no PINs yet. Sign in with your password to choose them. If you have forgotten it, contact support.',
      );
