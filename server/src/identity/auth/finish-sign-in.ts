// What follows from the first right PIN of a session.
import type { Tx } from '../../platform/db/database';
import type { WalletHooks } from '../deps';
import type { DeviceRow } from '../tables';
import { recordSecurityEvent, type NewSecurityEvent } from './security-events';
import { devicesOf, endSessions } from './sign-out';
import { liftFreeze } from './standing';

function newsOf(isNew: boolean, wasFrozen: boolean): Pick<NewSecurityEvent, 'title' | 'alert'> {
  const advice = 'If this was not you, freeze it now with “I lost my phone”.';
  if (isNew) {
    const lifted = wasFrozen ? ', which lifted its freeze' : '';
    const alert = `Your wallet was opened on a new device${lifted}. ${advice}`;
    return { title: 'New device signed in', alert };
  }
  return wasFrozen
    ? { title: 'Freeze lifted', alert: `Your wallet was opened with both PINs. ${advice}` }
    : { title: 'Signed in' };
}

/** Leaves this the user's one device. Of two that finish together, the later finds itself out. */
export async function finishSignIn(
  wallets: WalletHooks,
  tx: Tx,
  now: Date,
  device: DeviceRow,
): Promise<void> {
  const { userId, id: deviceId } = device;
  const isNew = device.unlockCount === 0 && !device.signedUp;
  if (isNew) await wallets.startFirstDay(tx, now, userId);
  await endSessions(tx, 'other_device', devicesOf(userId, deviceId));
  // A freeze leaves no device known, so whoever comes this far has given both PINs.
  const wasFrozen = await liftFreeze(tx, userId);
  await recordSecurityEvent(tx, now, { userId, deviceId, ...newsOf(isNew, wasFrozen) });
}
