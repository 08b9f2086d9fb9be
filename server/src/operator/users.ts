import { randomBytes } from 'node:crypto';
import { freezeInCommit } from '../identity/account/freeze';
import {
  resetCredentials,
  revokeAccess,
  revokeSmsCodes,
  updateUser,
} from '../identity/account/users';
import { hashPassword } from '../identity/auth/hashing';
import { findUserByPhone } from '../identity/auth/sign-in';
import { recordSecurityEvent } from '../identity/auth/security-events';
import { liftFreeze } from '../identity/auth/standing';
import type { UserRow } from '../identity/tables';
import type { MoneyDeps } from '../money/deps';
import { startFirstDay } from '../money/ledger/spending-limits';
import { cancelUnsentOrders } from '../money/payments/cancel';
import { walletHooks } from '../money/wallet/hooks';
import { recordAlertTo, type NewAlert } from '../outbox/record';
import { transact } from '../platform/db/contention';
import type { Db } from '../platform/db/database';
import type { Deps } from '../platform/platform';
import { recordAudit } from './audit/log';
import type { AuditNote } from './audit/note';

export async function requireUser(db: Db, phone: string): Promise<UserRow> {
  const user = await findUserByPhone(db, phone);
  if (!user) throw new Error(`No open account has the number ${phone}.`);
  return user;
}

const LOCK_ALERTS = {
  locked: {
    title: 'Account locked',
    alert: 'Your wallet can receive money but cannot spend it. Contact support.',
  },
  active: { title: 'Account unlocked', alert: 'Your wallet can make payments again.' },
};

/** Gives how many unsent orders were refunded. */
export const setUserStatus = (
  deps: MoneyDeps,
  phone: string,
  status: 'active' | 'locked',
  { actor, reason }: AuditNote,
): Promise<number> =>
  transact(deps.db, async (tx) => {
    const now = deps.clock.now();
    const user = await requireUser(tx, phone);
    if (user.status === status) {
      const hint =
        status === 'active' && user.frozenAt ? ' Its user froze it: see `user unfreeze`.' : '';
      throw new Error(`That account is ${status} already.${hint}`);
    }
    await updateUser(tx, user.id, { status });
    const refunded =
      status === 'locked' ? await cancelUnsentOrders({ deps, tx, now }, user.id, status) : 0;
    const action = status === 'locked' ? 'user.lock' : 'user.unlock';
    await recordAudit(tx, now, { actor, action, subject: user.id, detail: { reason } });
    await recordSecurityEvent(tx, now, { userId: user.id, ...LOCK_ALERTS[status] });
    return refunded;
  });

/** For an owner who has lost the phone and forgotten the password. A lock would leave the thief reading. */
export const freezeUser = (
  deps: MoneyDeps,
  phone: string,
  { actor, reason }: AuditNote,
): Promise<void> =>
  transact(deps.db, async (tx) => {
    const { clock } = deps;
    const { id: userId } = await requireUser(tx, phone);
    await freezeInCommit({ clock, wallets: walletHooks(deps) }, tx, { userId });
    await recordAudit(tx, clock.now(), {
      actor,
      action: 'user.freeze',
      subject: userId,
      detail: { reason },
    });
  });

/** Lifts a user's own freeze. The operator's lock, if there is one, stays. */
export const unfreezeUser = (
  { db, clock }: Deps<'db' | 'clock'>,
  phone: string,
  { actor, reason }: AuditNote,
): Promise<void> =>
  transact(db, async (tx) => {
    const now = clock.now();
    const { id: userId } = await requireUser(tx, phone);
    if (!(await liftFreeze(tx, userId))) throw new Error('That wallet is not frozen.');
    await recordAudit(tx, now, {
      actor,
      action: 'user.unfreeze',
      subject: userId,
      detail: { reason },
    });
    const alert =
      'Support lifted the freeze on your wallet. If you did not ask for this, contact us now.';
    await recordSecurityEvent(tx, now, { userId, title: 'Freeze lifted', alert });
  });

/** Whoever talked support into the move has the new number, so the old one must hear of it. */
const movedAlert = (userId: string, oldPhone: string): NewAlert => ({
  userId,
  category: 'security',
  title: 'Wallet moved to another number',
  body: `Support moved it from the number ending ${oldPhone.slice(-4)}. If you did not ask for this, contact us now.`,
});

export interface Restoration {
  newPhone?: string;
  /** Replaces the password with a generated one, and has both PINs set again at sign-in. */
  resetSecrets?: boolean;
}

/** For a lost SIM or forgotten secrets. Signs every device out, and gives any new password. */
export async function restoreAccess(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  phone: string,
  { newPhone, resetSecrets }: Restoration,
  { actor, reason }: AuditNote,
): Promise<string | undefined> {
  if (!newPhone && !resetSecrets) throw new Error('Give --new-phone, --reset-secrets or both.');
  const password = resetSecrets ? randomBytes(9).toString('base64url') : undefined;
  const hash = password && (await hashPassword(keys, password));

  await transact(db, async (tx) => {
    const { id: userId } = await requireUser(tx, phone);
    await startFirstDay(tx, clock.now(), userId);
    await revokeAccess(tx, userId, 'restored');
    await liftFreeze(tx, userId);
    await revokeSmsCodes(tx, phone);
    if (newPhone) {
      if (await findUserByPhone(tx, newPhone))
        throw new Error(`${newPhone} has an account already.`);
      await updateUser(tx, userId, { phone: newPhone });
    }
    if (hash) await resetCredentials(tx, userId, hash);

    const detail = { reason, oldPhone: phone, newPhone, resetSecrets };
    await recordAudit(tx, clock.now(), { actor, action: 'user.restore', subject: userId, detail });
    const alert =
      'Support restored your access and signed out every device. If you did not ask for this, contact us now.';
    await recordSecurityEvent(tx, clock.now(), { userId, title: 'Access restored', alert });
    if (newPhone) await recordAlertTo(tx, clock.now(), phone, movedAlert(userId, phone));
  });
  return password;
}
