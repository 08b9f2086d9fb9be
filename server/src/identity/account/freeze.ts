// A lost phone usually comes with its SIM, so freezing takes no SMS code, and ends the SIM's powers.
import type { FreezeRequest } from '@money-transfer/core/people/api/security';
import type { Db } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { refused } from '../../platform/http/refusal';
import { requirePassword } from '../auth/sign-in';
import type { IdentityDeps } from '../deps';
import { recordSecurityEvent } from '../auth/security-events';
import { revokeAccess, revokeSmsCodes } from './users';

export const RECOVERY_IS_OFF =
  'Your wallet is frozen, so nothing can be reset by SMS. Sign in with your password and both PINs, or contact support.';

/** In a commit, it also keeps a freeze waiting until the end, which then undoes a waiting reset. */
export async function requireNotFrozen(db: Db, userId: string): Promise<void> {
  const { frozenAt } = await db
    .selectFrom('users')
    .select('frozenAt')
    .where('id', '=', userId)
    .$if(db.isTransaction, (user) => user.forShare())
    .executeTakeFirstOrThrow();
  if (frozenAt) throw refused('wallet_frozen', RECOVERY_IS_OFF);
}

/** Freezing again ends whatever was begun since, and tells nobody twice. */
export const freezeWallet = (
  { db, clock, wallets }: IdentityDeps,
  { userId, deviceId }: { userId: string; deviceId?: string },
): Promise<void> =>
  transactInTurn(db, userId, async (tx) => {
    const now = clock.now();
    await wallets.freeze(tx, userId);
    const { phone, frozenAt } = await tx
      .selectFrom('users')
      .select(['phone', 'frozenAt'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await revokeAccess(tx, userId, 'frozen');
    await revokeSmsCodes(tx, phone);
    if (frozenAt) return;

    await tx.updateTable('users').set({ frozenAt: now }).where('id', '=', userId).execute();
    const alert =
      'Nothing can be spent. To lift it, sign in and enter both PINs. If you did not freeze it, change your password next.';
    await recordSecurityEvent(tx, now, { userId, deviceId, title: 'Wallet frozen', alert });
  });

export const freezeByPassword = async (deps: IdentityDeps, request: FreezeRequest): Promise<void> =>
  freezeWallet(deps, await requirePassword(deps, 'freeze', request));
