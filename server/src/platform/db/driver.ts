import pg from 'pg';

/** Calls back with each payload, and with null whenever some may have been missed. */
export type Listen = (
  channel: string,
  onPayload: (payload: string | null) => void,
) => Promise<void>;

export interface Driver {
  pool: pg.Pool;
  listen: Listen;
  close(): Promise<void>;
}

const types = new pg.TypeOverrides();
// Kobo and counts stay far below 2^53, and sums of them arrive as numeric.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A day is a label here. As a Date it would shift with the machine's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export const POOL_OPTIONS: pg.PoolConfig = { types, connectionTimeoutMillis: 10_000 };
