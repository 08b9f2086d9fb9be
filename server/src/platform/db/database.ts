import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Driver } from './driver';
import { openInDirectory, openInMemory } from './embedded';
import { connectToPostgres } from './postgres';
import { preparedNameOf } from './statement';
import type { Tables } from './tables';

export type DatabaseLocation = { url: string } | { directory: string } | 'memory';

export type Db = Kysely<Tables>;

/** Inside one, query only through it: the embedded database has no second connection. */
export type Tx = Transaction<Tables>;

export interface Database extends Omit<Driver, 'pool'> {
  db: Db;
}

async function reachPostgres(url: string, log: Logger): Promise<Driver> {
  const driver = connectToPostgres(url, log);
  await driver.pool.query('SELECT').catch(async ({ message, code }: NodeJS.ErrnoException) => {
    await driver.close();
    // A name with several addresses fails with a code and no message.
    throw new Error(`DATABASE_URL leads to no database that we can use: ${message || code}`);
  });
  return driver;
}

async function openDriver(location: DatabaseLocation, log: Logger): Promise<Driver> {
  if (location === 'memory') return openInMemory();
  if ('url' in location) return reachPostgres(location.url, log);
  return openInDirectory(location.directory);
}

/** Kysely has no named statements of its own, so they are named on the way to `pg`. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: preparedNameOf(text), text, values });
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export async function openDatabase(location: DatabaseLocation, log: Logger): Promise<Database> {
  const { pool, listen, close } = await openDriver(location, log);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, listen, close };
}
