import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';
import type { Db } from './database';
import type { Driver, Pace } from './driver';
import { openInDirectory, openInMemory } from './embedded';
import type { Detour } from './embedded-driver';
import type { Role } from './link';
import { connectToPostgres } from './postgres';
import type { Tables } from './tables';

export type DatabaseLocation = { url: string } | { directory: string } | 'memory';

export interface Database extends Omit<Driver, 'connect'> {
  /** A node's gives each statement seconds. A command's is the patient one. */
  db: Db;
  patientDb: Db;
}

export interface DatabaseUse {
  role?: Role;
  detour?: Detour;
  connections?: number;
}

function openDriver(
  location: DatabaseLocation,
  log: Logger,
  { role = 'command', detour, connections }: DatabaseUse,
): Promise<Driver> {
  if (location === 'memory') return openInMemory({ log, detour });
  if ('url' in location) return connectToPostgres(location.url, role, log, connections);
  return openInDirectory(location.directory, { log, detour });
}

export async function openDatabase(
  location: DatabaseLocation,
  log: Logger,
  use: DatabaseUse = {},
): Promise<Database> {
  const { connect, ...driver } = await openDriver(location, log, use);
  const at = (pace: Pace): Db =>
    new Kysely<Tables>({
      dialect: new PostgresDialect({
        pool: { connect: () => connect(pace), end: driver.close } as unknown as PostgresPool,
      }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
  const patientDb = at('patient');
  return { db: use.role === 'node' ? at('prompt') : patientDb, patientDb, ...driver };
}
