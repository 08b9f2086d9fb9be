// What a database was made for, and how its schema stands against this release's.
import { sql } from 'kysely';
import type { Db } from './database';

export type Mode = 'demo' | 'production';

export interface Migrating {
  migrations?: Record<string, string>;
}

const stampWith = (mode: Mode): string => `
  CREATE TABLE installation (mode text NOT NULL CHECK (mode IN ('demo', 'production')));
  INSERT INTO installation VALUES ('${mode}');`;

/** Every migration's name and SQL, in the order that they run. */
export const scriptsOf = (features: Migrating[], mode: Mode): [string, string][] =>
  [{ migrations: { '000-installation': stampWith(mode) } }, ...features]
    .flatMap(({ migrations = {} }: Migrating) => Object.entries(migrations))
    .sort(([first], [second]) => (first < second ? -1 : 1));

export async function readHistory(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`SELECT name FROM kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

/** What this database was made for. An empty one has no stamp. */
export async function stampOf(db: Db): Promise<Mode | undefined> {
  const { rows } = await sql`SELECT WHERE to_regclass('installation') IS NOT NULL`.execute(db);
  if (rows.length === 0) return undefined;
  return (await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow()).mode;
}

/** Refuses a database of another mode or a later release. Gives how many migrations it lacks. */
export async function refuseStrangers(db: Db, features: Migrating[], mode: Mode): Promise<number> {
  const stamp = await stampOf(db);
  if (stamp && stamp !== mode) {
    throw new Error(`This is a ${stamp} database, so it cannot be opened for ${mode}.`);
  }
  const known = scriptsOf(features, mode).map(([name]) => name);
  const done = stamp ? await readHistory(db) : [];
  const unknown = done.find((name) => !known.includes(name));
  if (unknown) {
    throw new Error(`This database is newer than this release (${unknown}). Upgrade first.`);
  }
  return known.length - done.length;
}

/** For whatever uses a database without migrating it. */
export async function requireMigrated(db: Db, features: Migrating[], mode: Mode): Promise<void> {
  if ((await refuseStrangers(db, features, mode)) === 0) return;
  const state = (await stampOf(db)) ? 'is older than this release' : 'holds no books of ours';
  throw new Error(`This database ${state}. Run \`money-transfer migrate\` first.`);
}
