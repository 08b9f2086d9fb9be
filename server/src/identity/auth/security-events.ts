// The sign-ins and changes that a user can look back on.
import type { AlertLink } from '@money-transfer/core/alerts/api/links';
import { DAY_MS } from '@money-transfer/core/common/time';
import type { SecurityActivity } from '@money-transfer/core/people/api/security';
import { recordAlerts } from '../../outbox/record';
import type { Db, Tx } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { expiry } from '../../platform/jobs/expiry';

const LISTED_EVENTS = 50;

export interface NewSecurityEvent {
  userId: string;
  /** The signed-in device that did it, if one did. */
  deviceId?: string;
  title: string;
  /** The body of its security alert. Without one, it is only listed. */
  alert?: string;
  link?: AlertLink;
}

/** Like `recordAlerts`, it comes last in its commit. */
export async function recordSecurityEvent(
  tx: Tx,
  now: Date,
  { userId, deviceId, title, alert, link }: NewSecurityEvent,
): Promise<void> {
  await tx
    .insertInto('securityEvents')
    .values({ id: newId(), userId, deviceId, title, createdAt: now })
    .execute();
  if (alert) {
    await recordAlerts(tx, now, [{ userId, category: 'security', title, body: alert, link }]);
  }
}

export async function readSecurityActivity(
  db: Db,
  { userId, deviceId }: { userId: string; deviceId: string },
): Promise<SecurityActivity> {
  const { name, createdAt } = await db
    .selectFrom('devices')
    .select(['name', 'createdAt'])
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  const events = await db
    .selectFrom('securityEvents as event')
    .leftJoin('devices', 'devices.id', 'event.deviceId')
    .select(['event.id', 'title', 'deviceId', 'name as deviceName', 'event.createdAt'])
    .where('event.userId', '=', userId)
    .orderBy('event.createdAt', 'desc')
    .orderBy('event.id', 'desc')
    .limit(LISTED_EVENTS)
    .execute();
  return {
    device: { name, firstSeenAt: createdAt.toISOString() },
    events: events.map(({ deviceId: by, ...event }) => ({
      ...event,
      where: by === deviceId ? 'this_device' : by ? 'another_device' : 'no_device',
      createdAt: event.createdAt.toISOString(),
    })),
  };
}

export const securityEventExpiry = expiry({
  table: 'security_events',
  since: 'created_at',
  keepMs: 365 * DAY_MS,
});
