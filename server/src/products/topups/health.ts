import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { FailureCode } from '@money-transfer/core/partners/orders';
import type { NetworkCondition, NetworkHealth } from '@money-transfer/core/top-ups/api';
import { NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import { QUERY_SUFFIX, QUEUE_LANE } from '../../money/ledger/orders';
import { statement } from '../../platform/db/statement';
import type { Deps, Platform } from '../../platform/platform';

const WINDOW_MS = 15 * MINUTE_MS;
const SLOW_AFTER_MS = 10 * SECOND_MS;
const CACHE_MS = 2 * SECOND_MS;
const ALERTS_READ = 2_000;
const OUTCOMES_JUDGED = 10;
const MIN_OUTCOMES = 3;

/** A wrong number, a repeat or our own empty float says nothing about the network. */
const NETWORK_FAULTS: FailureCode[] = ['declined', 'provider_down', 'cancelled'];

// Alerts' ids rise with time, so their primary key finds the newest outcomes without an index of our
// own. On a busy server those span only seconds, and the ones still waiting come from their orders.
const selectOutcomes = statement<{ network: Network; outcome: NetworkCondition }>(`
  SELECT network, outcome FROM (
    SELECT paid_at, alert_id, counterparty->>'network' AS network, CASE
      WHEN status <> 'successful' THEN 'failing'
      WHEN updated_at - paid_at >= $3::int * interval '1 millisecond' THEN 'slow'
      ELSE 'ok'
    END AS outcome
    FROM (
      SELECT id AS alert_id, transaction_id, status AS told FROM alerts ORDER BY id DESC LIMIT $4
    ) AS newest, LATERAL (
      SELECT *, date_trunc('milliseconds', created_at) AS paid_at FROM transactions
      WHERE id = transaction_id AND status = told LIMIT 1
    ) AS payment
    WHERE type IN ('airtime', 'data') AND paid_at > $1
      AND (status = 'successful' OR detail->>'failureCode' = ANY ($5::text[]))
    UNION ALL
    SELECT created_at, NULL, lane, 'slow' FROM unnest($6::text[]) AS lane_name, LATERAL (
      SELECT * FROM orders WHERE ${QUEUE_LANE} = lane_name ORDER BY due_at LIMIT $4
    ) AS waiting
    WHERE created_at > $1 AND created_at <= $2
  ) AS outcomes
  ORDER BY paid_at DESC, alert_id DESC`);

/** Three bad outcomes in a row, or half of the last ten, mark a network. Three good ones clear it. */
function conditionOf(newestFirst: NetworkCondition[]): NetworkCondition {
  const judged = newestFirst.slice(0, OUTCOMES_JUDGED);
  const latest = judged.slice(0, MIN_OUTCOMES);
  if (latest.length < MIN_OUTCOMES || latest.every((outcome) => outcome === 'ok')) return 'ok';

  const troubled = judged.filter((outcome) => outcome !== 'ok');
  if (latest.includes('ok') && troubled.length * 2 < judged.length) return 'ok';
  const failures = troubled.filter((outcome) => outcome === 'failing');
  return failures.length * 2 >= troubled.length ? 'failing' : 'slow';
}

async function measure({ db }: Deps<'db'>, now: Date): Promise<NetworkHealth> {
  const rows = await selectOutcomes(
    db,
    after(now, -WINDOW_MS),
    after(now, -SLOW_AFTER_MS),
    SLOW_AFTER_MS,
    ALERTS_READ,
    NETWORK_FAULTS,
    NETWORKS.flatMap((network) => [network, network + QUERY_SUFFIX]),
  );
  const conditions = NETWORKS.map((network) => [
    network,
    conditionOf(rows.filter((row) => row.network === network).map(({ outcome }) => outcome)),
  ]);
  return Object.fromEntries(conditions) as NetworkHealth;
}

/** The answer is the same for everyone, so a node works it out at most once in two seconds. */
export function healthReader(deps: Platform): () => Promise<NetworkHealth> {
  let latest: { until: Date; health: Promise<NetworkHealth> } | undefined;
  return () => {
    const now = deps.clock.now();
    if (!latest || latest.until <= now) {
      latest = { until: after(now, CACHE_MS), health: measure(deps, now) };
    }
    return latest.health;
  };
}
