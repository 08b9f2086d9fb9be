// A pending payment's order: the work of getting its outcome from the partner.
import { STANDING, type Standing } from '../../identity/auth/standing';
import type { Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { leaseFrom } from '../../platform/jobs/lease';
import type { TransactionRow } from './tables';

/** Orders that a partner may already have queue apart from the new ones, under the lane and this. */
export const QUERY_SUFFIX = ':query';

/** SQL for where an order queues. The index `orders_in_line` is on this very expression. */
export const QUEUE_LANE = `(lane || CASE WHEN attempts > 0 THEN '${QUERY_SUFFIX}' ELSE '' END)`;

export interface DueOrder extends TransactionRow {
  /** Where it queued. */
  lane: string;
  attempts: number;
  /** Until this lease, the partner surely had not had it. */
  isFirstSend: boolean;
  /** The wallet's when it was leased, less any debt. */
  balanceKobo: number;
  payerStatus: Standing;
}

// It counts as sent from here, since a node can die between its call and any later write.
export const leaseOrders = leaseFrom<DueOrder>({
  table: 'orders',
  lane: QUEUE_LANE,
  alsoSet: 'attempts = attempts + 1, sent_at = coalesce(sent_at, $4)',
  select: `
    SELECT payment.*, attempts, leased.sent_at = $4 AS is_first_send,
      lane || CASE WHEN attempts > 1 THEN '${QUERY_SUFFIX}' ELSE '' END AS lane,
      (SELECT ${STANDING} FROM users WHERE id = payment.user_id) AS payer_status,
      (SELECT balance_kobo - debt_kobo FROM wallets WHERE user_id = payment.user_id) AS balance_kobo
    FROM leased, LATERAL (SELECT * FROM transactions WHERE id = transaction_id LIMIT 1) AS payment`,
});

export interface Postponement extends Pick<DueOrder, 'id' | 'attempts'> {
  dueAt: Date;
  stillUnsent: boolean;
  /** The partner did not take it, so it queues as a new order again. */
  isNew: boolean;
}

// Another attempt count means that another node has leased it since, and may have sent it.
const updateOrders = statement(`
  UPDATE orders SET due_at = "dueAt", sent_at = CASE WHEN NOT "stillUnsent" THEN sent_at END,
    attempts = CASE WHEN "isNew" THEN 0 ELSE orders.attempts END
  FROM json_to_recordset($2) AS new (
    id uuid, attempts int, "dueAt" timestamptz, "stillUnsent" boolean, "isNew" boolean
  )
  WHERE transaction_id = id AND orders.attempts = new.attempts AND transaction_id = ANY (ARRAY (
    SELECT transaction_id FROM orders WHERE transaction_id = ANY ($1::uuid[]) FOR UPDATE SKIP LOCKED
  ))`);

export async function postponeOrders(db: Db, orders: Postponement[]): Promise<void> {
  await updateOrders(
    db,
    orders.map(({ id }) => id),
    JSON.stringify(orders),
  );
}

/** Locking them keeps the dispatcher off them until the commit. */
export const lockUnsentOrders: (db: Db, userId: string) => Promise<TransactionRow[]> = statement(`
  SELECT transactions.* FROM transactions JOIN orders ON transaction_id = id
  WHERE user_id = $1 AND status = 'pending' AND orders.sent_at IS NULL
  ORDER BY transactions.created_at FOR UPDATE OF orders`);

export interface NewOrders {
  lane: string;
  oldestAt: Date;
  count: number;
  /** How many of them were there at `countedAt`. One that was sent to the back has not left. */
  remaining: number;
}

/** The new orders of each lane that has one from before `slowAt`. The others cost one index probe. */
export const countNewOrders: (
  db: Db,
  lanes: string[],
  slowAt: Date,
  countedAt: Date,
) => Promise<NewOrders[]> = statement(`
  SELECT lane_name AS lane, oldest_at, tally.* FROM unnest($1::text[]) AS lane_name, LATERAL (
    SELECT due_at AS oldest_at FROM orders WHERE ${QUEUE_LANE} = lane_name AND due_at <= $2
    ORDER BY due_at LIMIT 1
  ) AS oldest, LATERAL (
    SELECT count(*)::int AS count, count(*) FILTER (WHERE created_at <= $3)::int AS remaining
    FROM orders WHERE ${QUEUE_LANE} = lane_name AND due_at >= oldest_at
  ) AS tally`);
