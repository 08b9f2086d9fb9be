import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';

export type Mode = 'demo' | 'production';

interface Feature {
  migrations?: Record<string, string>;
}

const stampWith = (mode: Mode): string => `
  CREATE TABLE installation (mode text NOT NULL CHECK (mode IN ('demo', 'production')));
  INSERT INTO installation VALUES ('${mode}');`;

const STAMP_MIGRATION = '000-installation';

/** What this database was made for. An empty one has no stamp. */
export async function stampOf(db: Db): Promise<string | undefined> {
  const { rows } = await sql`SELECT FROM pg_tables WHERE tablename = 'installation'`.execute(db);
  if (rows.length === 0) return undefined;
  return (await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow()).mode;
}

export async function refuseNewerDatabase(db: Db, features: Feature[]): Promise<void> {
  const known = [STAMP_MIGRATION, ...features.flatMap((f) => Object.keys(f.migrations ?? {}))];
  const applied = await sql<{ name: string }>`SELECT name FROM kysely_migration`.execute(db);
  const unknown = applied.rows.find(({ name }) => !known.includes(name));
  if (unknown) {
    throw new Error(`This database is newer than this release (${unknown.name}). Upgrade first.`);
  }
}

async function refuseStrangers(db: Db, mode: Mode, features: Feature[]): Promise<void> {
  const stamp = await stampOf(db);
  if (!stamp) return;
  if (stamp !== mode) {
    throw new Error(`This is a ${stamp} database, so it cannot be opened for ${mode}.`);
  }
  await refuseNewerDatabase(db, features);
}

/** Runs what is missing in one transaction, under a lock, so nodes may start together. */
export async function migrate(db: Db, mode: Mode, features: Feature[]): Promise<void> {
  const scripts = [{ [STAMP_MIGRATION]: stampWith(mode) }, ...features.map((f) => f.migrations)];
  const migrations = Object.fromEntries(
    scripts
      .flatMap((byName) => Object.entries(byName ?? {}))
      .map(([name, text]): [string, Migration] => [
        name,
        { up: async (tx) => void (await sql.raw(text).execute(tx)) },
      ]),
  );

  await refuseStrangers(db, mode, features);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  // A node of the other mode may have stamped it while this one waited for the lock.
  await refuseStrangers(db, mode, features);
}
