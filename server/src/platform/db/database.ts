import { sql, type Kysely, type Transaction } from 'kysely';
import { readOnly } from './outage';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** Inside one, query only through it: the embedded database has no second connection. */
export type Tx = Transaction<Tables>;

/** Throws why a payment could not be written now, if it could not. */
export async function requireWritable(db: Db): Promise<void> {
  const check = sql`SELECT WHERE current_setting('transaction_read_only')::boolean`;
  if ((await check.execute(db)).rows.length > 0) throw readOnly();
}
