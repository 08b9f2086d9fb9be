import pg from 'pg';
import type { Lifeline } from './lifeline';
import { asUnavailable, readOnly } from './outage';
import { preparedNameOf } from './statement';

/** Calls back with each payload, and with null whenever some may have been missed. */
export type Listen = (
  channel: string,
  onPayload: (payload: string | null) => void,
) => Promise<void>;

/** A request's work, or work that reads whole tables: an audit, a migration, a reconciliation. */
export type Pace = 'prompt' | 'patient';

export interface Connection {
  query(text: string, values: unknown[]): Promise<pg.QueryResult>;
  release(discard?: boolean): void;
}

export interface Driver {
  connect(pace: Pace): Promise<Connection>;
  listen: Listen;
  processName: string;
  close(): Promise<void>;
}

export const types = new pg.TypeOverrides();
// Kobo and counts stay far below 2^53, and sums of them arrive as numeric.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A day is a label here. As a Date it would shift with the machine's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

const READ_ONLY = '25006';

/** A migration has changed the columns that a prepared statement returns, so it can run no more. */
const isStalePlan = ({ routine }: pg.DatabaseError): boolean => routine === 'RevalidateCachedQuery';

/** Takes a connection from a pool, with a deadline on each answer. */
export async function borrow(pool: pg.Pool, line: Lifeline, answerMs: number): Promise<Connection> {
  const client = await line.guard(pool.connect()).catch((error: unknown) => {
    throw asUnavailable(error);
  });
  let spoilt = false;

  function explain(error: unknown): never {
    // This is a value that `pg` could not send.
    if (error instanceof TypeError) throw error;
    if (!(error instanceof pg.DatabaseError)) throw asUnavailable(error);
    if (error.code === READ_ONLY) {
      line.cut(readOnly());
      throw readOnly();
    }
    spoilt ||= isStalePlan(error) || error.severity === 'FATAL';
    throw isStalePlan(error) ? asUnavailable(error) : error;
  }

  return {
    // Kysely has no named statements of its own, so they are named on the way to `pg`.
    query: (text, values) =>
      line
        .guard(client.query({ name: preparedNameOf(text), text, values }), answerMs)
        .catch(explain),
    release: (discard) => client.release(discard || spoilt),
  };
}
