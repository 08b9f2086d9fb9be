import type { Tx } from '../../platform/db/database';
import { signOutDevices } from '../auth/devices';

/** The user's secrets go, and their number can sign up afresh. */
export async function closeUser(tx: Tx, userId: string): Promise<void> {
  await tx.updateTable('users').set({ status: 'closed' }).where('id', '=', userId).execute();
  await tx.deleteFrom('pinResets').where('userId', '=', userId).execute();
  await signOutDevices(tx, userId);
  await tx.deleteFrom('credentials').where('userId', '=', userId).execute();
}
