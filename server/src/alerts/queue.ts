import { after, SECOND_MS } from '@money-transfer/core/common/time';
import { statement } from '../platform/db/statement';
import type { Tables } from '../platform/db/tables';
import type { Queue } from '../platform/jobs/queue';

type Lane = Tables['alertDeliveries']['lane'];

interface LaneWork<Due> {
  lane: Lane;
  /** Selects what a job needs, from `claimed` and its `alert`. */
  select: string;
  run: Queue<Due & { lane: Lane }>['run'];
}

/** Push and SMS queue apart, so that one gateway's outage never holds up the other. */
export function deliveryQueue<Due>({
  lane,
  select,
  run,
}: LaneWork<Due>): Queue<Due & { lane: Lane }> {
  const claimDue = statement<Due & { lane: Lane }>(`
    WITH claimed AS (
      UPDATE alert_deliveries SET due_at = $3, attempts = attempts + 1
      WHERE ctid = ANY (ARRAY (
        SELECT ctid FROM alert_deliveries WHERE lane = '${lane}' AND due_at <= $2
        ORDER BY due_at LIMIT $1 FOR UPDATE SKIP LOCKED
      ))
      RETURNING *
    )
    SELECT lane, alert.id, alert.category, owner.phone, ${select}
    FROM claimed,
      LATERAL (SELECT * FROM alerts WHERE id = alert_id LIMIT 1) AS alert,
      LATERAL (SELECT phone, status FROM users WHERE id = alert.user_id LIMIT 1) AS owner`);

  return {
    name: `alert-${lane}`,
    lanes: () => [lane],
    laneCapacity: 256,
    claim({ db, clock, partners }, _lanes, [room]) {
      const now = clock.now();
      return claimDue(db, room, now, after(now, partners.timeoutMs + 5 * SECOND_MS));
    },
    run,
  };
}

/** Locks the alerts of `$1` in id order, since pushes, SMS and acknowledgements all write to them. */
export const LOCKED_ALERT_IDS = `ARRAY (
  SELECT id FROM alerts WHERE id = ANY ($1::uuid[]) ORDER BY id FOR NO KEY UPDATE
)`;
