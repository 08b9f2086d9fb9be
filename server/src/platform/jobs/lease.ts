import type { Db } from '../db/database';
import { statement } from '../db/statement';

/** What a worker asks of one lane: at most `room` due rows, to be its own `until` then. */
export interface LaneLease {
  lane: string;
  room: number;
  until: Date;
}

interface WorkTable {
  /** It has a `due_at`, and an index that leads with its lane. */
  table: string;
  /** SQL for a row's lane. */
  lane: string;
  /** Further assignments, in which `$4` is now. */
  alsoSet?: string;
  /** Reads what each job needs from `leased`, the rows as they now stand. */
  select: string;
}

/**
 * Work is rows with a due time. Leasing takes due rows and moves their time ahead, so a dead node's
 * work falls due again and any number of nodes can run.
 */
export function leaseFrom<Row>({
  table,
  lane,
  alsoSet,
  select,
}: WorkTable): (db: Db, now: Date, leases: LaneLease[]) => Promise<Row[]> {
  const lease = statement<Row>(`
    WITH leased AS (
      UPDATE ${table} SET due_at = ($3::timestamptz[])[array_position($1::text[], ${lane})]
        ${alsoSet ? `, ${alsoSet}` : ''}
      WHERE ctid = ANY (ARRAY (
        SELECT due.ctid FROM unnest($1::text[], $2::int[]) AS wanted (lane_name, room), LATERAL (
          SELECT ctid FROM ${table} WHERE ${lane} = lane_name AND due_at <= $4::timestamptz
          ORDER BY due_at LIMIT room FOR NO KEY UPDATE SKIP LOCKED
        ) AS due
      ))
      RETURNING *
    )
    ${select}`);

  return (db, now, leases) =>
    lease(
      db,
      leases.map(({ lane }) => lane),
      leases.map(({ room }) => room),
      leases.map(({ until }) => until),
      now,
    );
}
