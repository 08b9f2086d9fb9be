// When each device was last used, which is what the idle lock goes by.
import type { IncomingHttpHeaders } from 'node:http';
import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { IDLE_HEADER } from '@money-transfer/core/people/idle';
import { batched } from '../../platform/batched';
import { BUSY } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { Job, Queue } from '../../platform/jobs/queue';
import type { Deps } from '../../platform/platform';

/** Activity is written down this often at most, which spares most requests a write. */
const STEP_MS = 30 * SECOND_MS;
/** Up to here a request does not wait for the write. A crash can only make the lock that early. */
const MAY_LAG_MS = 3 * MINUTE_MS;
const LANE = 'activities';

type Activity = [deviceId: string, at: Date];

const updateLastSeen = statement<{ skippedId: string }>(`
  WITH written AS (
    UPDATE devices SET last_seen = greatest(last_seen, at)
    FROM unnest($1::uuid[], $2::timestamptz[]) AS seen (id, at)
    WHERE devices.id = seen.id AND devices.id = ANY (ARRAY (
      SELECT id FROM devices WHERE id = ANY ($1::uuid[]) FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING devices.id
  )
  SELECT id AS skipped_id FROM devices
  WHERE id = ANY (ARRAY (SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM written))`);

const writeNow = batched<Activity, void, Deps<'db'>>(async ({ db }, activities) => {
  const rows = await updateLastSeen(
    db,
    activities.map(([deviceId]) => deviceId),
    activities.map(([, at]) => at),
  );
  const skipped = new Set(rows.map(({ skippedId }) => skippedId));
  return activities.map(([deviceId]) => (skipped.has(deviceId) ? BUSY : undefined));
});

async function write(db: Db, activities: Activity[]): Promise<void> {
  await Promise.all(activities.map((activity) => writeNow({ db }, activity)));
}

const unwritten = new WeakMap<Db, Map<string, Date>>();

/** When a request's user last touched their device. A client that does not say is being used. */
export function touchedAt(headers: IncomingHttpHeaders, now: Date): Date {
  const idleSeconds = /^\d{1,9}$/.exec(String(headers[IDLE_HEADER]))?.[0] ?? 0;
  return after(now, -Number(idleSeconds) * SECOND_MS);
}

export async function noteActivity(
  deps: Deps<'db'>,
  { deviceId, lastSeen }: { deviceId: string; lastSeen: Date },
  at: Date,
): Promise<void> {
  const lagMs = at.getTime() - lastSeen.getTime();
  if (lagMs > MAY_LAG_MS) return writeNow(deps, [deviceId, at]);
  if (lagMs > STEP_MS) {
    const { db } = deps;
    unwritten.set(db, (unwritten.get(db) ?? new Map<string, Date>()).set(deviceId, at));
  }
}

function takeUnwritten(db: Db): Activity[] {
  const activities = [...(unwritten.get(db) ?? [])];
  unwritten.delete(db);
  return activities;
}

/** Each poll writes all that has gathered. */
export const activityQueue: Queue<Job & { activities: Activity[] }> = {
  name: 'activity',
  lanes: () => [LANE],
  laneCapacity: 2,
  leaseMs: () => 0,
  claim: async (db, _now, [lease]) =>
    lease?.room && unwritten.has(db) ? [{ lane: LANE, activities: takeUnwritten(db) }] : [],
  run: ({ db }, { activities }) => write(db, activities),
  async flush({ db }) {
    if (unwritten.has(db)) await write(db, takeUnwritten(db));
  },
};
