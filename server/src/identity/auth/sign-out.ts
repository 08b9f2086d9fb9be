// Ending sessions, and telling a device why its own has ended.
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { UNUSED_DEVICE_DAYS } from '@money-transfer/core/people/devices';
import { FROZEN_NOTICE } from '@money-transfer/core/people/freezing';
import { sql, type ExpressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { Refusal } from '../../platform/http/refusal';
import type { ScheduledJob } from '../../platform/jobs/scheduled';
import type { SignOutReason } from '../tables';

const SIGNED_OUT_AT_ONCE = 2_000;

/** A device's columns once it is signed out. It stays known, so it returns to the Lock screen. */
export const SIGNED_OUT = {
  sessionId: null,
  unlocked: false,
  pinFailures: 0,
  biometricHash: null,
  pushToken: null,
  pushKind: null,
};

const REASONS: Record<SignOutReason, string> = {
  other_device:
    'Your wallet was signed in on another device. If that was not you, choose “I lost my phone” to freeze it.',
  frozen: FROZEN_NOTICE,
  secret_replaced:
    'Your password or a PIN was changed. Sign in with the new one. If that was not you, contact support.',
  restored: 'Support restored this account. Sign in again. If you did not ask, contact support.',
  closed: 'Your account is closed. You can sign up afresh.',
  unused: `This device was not used for ${UNUSED_DEVICE_DAYS} days. Sign in again.`,
};

export const signedOut = (message = 'You are signed out. Sign in again.'): Refusal =>
  new Refusal(401, 'signed_out', message);

/** The refusal for a token of ours whose session no device has. */
export async function sessionEnded(db: Db, sessionId: string): Promise<Refusal> {
  const device = await db
    .selectFrom('devices')
    .select('endedReason')
    .where('endedSessionId', '=', sessionId)
    .executeTakeFirst();
  return signedOut(device?.endedReason ? REASONS[device.endedReason] : undefined);
}

type DeviceFilter = (devices: ExpressionBuilder<Tables, 'devices'>) => Expression<SqlBool>;

/** Gives how many it ended. */
export async function endSessions(
  db: Db,
  reason: SignOutReason,
  which: DeviceFilter,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('devices')
    .set({ ...SIGNED_OUT, endedSessionId: sql`session_id`, endedReason: reason })
    .where('sessionId', 'is not', null)
    .where(which)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

export const devicesOf =
  (userId: string, exceptId?: string): DeviceFilter =>
  (device) =>
    device('userId', '=', userId).and('id', 'is distinct from', exceptId ?? null);

/** Signs out all of a user's devices but the one named, and has them confirm both PINs again. */
export async function signOutDevices(
  db: Db,
  userId: string,
  reason: SignOutReason,
  exceptId?: string,
): Promise<void> {
  const others = devicesOf(userId, exceptId);
  await db.updateTable('devices').set({ known: false }).where(others).execute();
  await endSessions(db, reason, others);
}

/** A device that was last used by this time must sign in again. */
export const unusedSince = (now: Date): Date => after(now, -UNUSED_DEVICE_DAYS * DAY_MS);

/** Stops the alerts of a phone in a drawer. It reads every device, to spare `last_seen` an index. */
export const unusedDevices: ScheduledJob = {
  name: 'unused-devices',
  everyMs: DAY_MS,
  async run({ patientDb, clock }) {
    const some = patientDb
      .selectFrom('devices')
      .select('id')
      .where('sessionId', 'is not', null)
      .where('lastSeen', '<=', unusedSince(clock.now()))
      .limit(SIGNED_OUT_AT_ONCE)
      .forUpdate()
      .skipLocked();
    for (let ended = SIGNED_OUT_AT_ONCE; ended === SIGNED_OUT_AT_ONCE;) {
      ended = await endSessions(patientDb, 'unused', (device) => device('id', 'in', some));
    }
  },
};
