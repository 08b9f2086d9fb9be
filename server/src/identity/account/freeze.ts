// A lost phone usually comes with its SIM, so freezing takes no SMS code, and ends the SIM's powers.
import { normalizeIP } from '@fastify/rate-limit';
import type { FreezeRequest } from '@money-transfer/core/people/api/security';
import type { Db, Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { Refusal, refused } from '../../platform/http/refusal';
import { countRequest } from '../../platform/rate-limits';
import { LOCKOUTS } from '../auth/credentials';
import { requirePassword, wrongCredentials } from '../auth/sign-in';
import type { IdentityDeps } from '../deps';
import { recordSecurityEvent } from '../auth/security-events';
import { revokeAccess, revokeSmsCodes } from './users';

interface Freezer {
  userId: string;
  deviceId?: string;
}

/** The password's lockout, for each address apart, so that a thief's guesses leave the owner theirs. */
const WRONG_FROM_ONE_ADDRESS = {
  name: 'freeze-tries',
  max: LOCKOUTS.password.attempts,
  windowMs: LOCKOUTS.password.lockMs,
};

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
export async function freezeInCommit(
  { clock, wallets }: Pick<IdentityDeps, 'clock' | 'wallets'>,
  tx: Tx,
  { userId, deviceId }: Freezer,
): Promise<void> {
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
}

export const freezeWallet = (deps: IdentityDeps, freezer: Freezer): Promise<void> =>
  transactInTurn(deps.db, freezer.userId, (tx) => freezeInCommit(deps, tx, freezer));

export async function freezeByPassword(
  deps: IdentityDeps,
  request: FreezeRequest,
  address: string,
): Promise<void> {
  const subject = `${request.phone} ${normalizeIP(address)}`;
  const attempt = await countRequest(deps, WRONG_FROM_ONE_ADDRESS, subject);
  if (attempt.left < 0) throw wrongCredentials();
  const { userId } = await requirePassword(deps, 'freeze', request).catch(async (error) => {
    const wasWrong = error instanceof Refusal && error.status === 422;
    if (!wasWrong) await attempt.undo();
    throw error;
  });
  await attempt.undo();
  await freezeWallet(deps, { userId });
}
