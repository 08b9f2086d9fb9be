import { SECOND_MS } from '@money-transfer/core/common/time';
import { leaseDeliveries } from '../outbox/deliveries';
import type { Tables } from '../platform/db/tables';
import type { Queue } from '../platform/jobs/queue';

type Lane = Tables['alertDeliveries']['lane'];

interface LaneWork<Due> {
  lane: Lane;
  laneCapacity: Queue['laneCapacity'];
  /** Selects what a job needs, from `leased` and its `alert`. */
  select: string;
  run: Queue<Due & { lane: Lane }>['run'];
}

/** Push and SMS queue apart, so that one gateway's outage never holds up the other. */
export function deliveryQueue<Due>({
  lane,
  laneCapacity,
  select,
  run,
}: LaneWork<Due>): Queue<Due & { lane: Lane }> {
  return {
    name: `alert-${lane}`,
    lanes: () => [lane],
    laneCapacity,
    leaseMs: ({ partners }) => partners.timeoutMs + 5 * SECOND_MS,
    claim: leaseDeliveries(`
      SELECT lane, alert.id, alert.category, coalesce(leased.phone, owner.phone) AS phone, ${select}
      FROM leased,
        LATERAL (SELECT * FROM alerts WHERE id = alert_id LIMIT 1) AS alert,
        LATERAL (SELECT phone, status, frozen_at FROM users WHERE id = alert.user_id LIMIT 1) AS owner`),
    run,
  };
}
