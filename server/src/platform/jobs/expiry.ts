import { after, HOUR_MS } from '@money-transfer/core/common/time';
import { statement } from '../db/statement';
import type { ScheduledJob } from './scheduled';

const DELETED_AT_ONCE = 2_000;
/** A backlog takes several hours' runs, so that none keeps a node from stopping. */
const COMMITS_A_RUN = 250;

interface Retention {
  table: string;
  /** The column that a row's age is counted from. */
  since: string;
  keepMs: number;
}

/** Deletes a table's working data when it is old, in short commits that wait for no row. */
export function expiry({ table, since, keepMs }: Retention): ScheduledJob {
  const deleteSome = statement(`
    DELETE FROM ${table} WHERE ctid = ANY (ARRAY (
      SELECT ctid FROM ${table} WHERE ${since} < $1 LIMIT ${DELETED_AT_ONCE} FOR UPDATE SKIP LOCKED
    ))
    RETURNING 1`);

  return {
    name: table.replaceAll('_', '-'),
    everyMs: HOUR_MS,
    async run({ patientDb, clock }) {
      const cutOff = after(clock.now(), -keepMs);
      for (let commits = 0; commits < COMMITS_A_RUN; commits += 1) {
        if ((await deleteSome(patientDb, cutOff)).length < DELETED_AT_ONCE) return;
      }
    },
  };
}
