// Changes to a user that the layers above decide on, each in its caller's commit.
import type { Tx } from '../../platform/db/database';
import { storeCredential } from '../auth/credentials';
import { signOutDevices } from '../auth/sign-out';
import type { SignOutReason, UserRow } from '../tables';

/** A closed account never changes again. */
export async function updateUser(
  tx: Tx,
  userId: string,
  change: Partial<Pick<UserRow, 'status' | 'phone'>>,
): Promise<void> {
  await tx
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .where('status', '<>', 'closed')
    .execute();
}

/** Ends every way in that is open or under way. The password and PINs stay. */
export async function revokeAccess(tx: Tx, userId: string, reason: SignOutReason): Promise<void> {
  // A reset that a thief left waiting would otherwise replace the owner's new PINs.
  await tx.deleteFrom('pinResets').where('userId', '=', userId).execute();
  await signOutDevices(tx, userId, reason);
}

/** Whoever holds a lost SIM may have a code that is still good. */
export async function revokeSmsCodes(tx: Tx, phone: string): Promise<void> {
  await tx.deleteFrom('smsChallenges').where('phone', '=', phone).execute();
}

async function eraseCredentials(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('credentials').where('userId', '=', userId).execute();
}

/** Leaves only this password, so that the next sign-in sets both PINs again. */
export async function resetCredentials(
  tx: Tx,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await eraseCredentials(tx, userId);
  await storeCredential(tx, { userId, kind: 'password', hash: passwordHash });
}

/** The user's secrets go, and their number can sign up afresh. */
export async function closeUser(tx: Tx, userId: string): Promise<void> {
  await updateUser(tx, userId, { status: 'closed' });
  await revokeAccess(tx, userId, 'closed');
  await eraseCredentials(tx, userId);
}
