import { Migrator, sql, type Migration } from 'kysely';
import type { Feature } from '../feature';
import type { Mode } from '../settings';
import type { Db } from './database';

const stampWith = (mode: Mode): string => `
  CREATE TABLE installation (mode text NOT NULL CHECK (mode IN ('demo', 'production')));
  INSERT INTO installation VALUES ('${mode}');`;

async function refuseStrangers(db: Db, mode: Mode, knownNames: string[]): Promise<void> {
  const { rows } = await sql`SELECT FROM pg_tables WHERE tablename = 'installation'`.execute(db);
  if (rows.length === 0) return;

  const stamp = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (stamp.mode !== mode) {
    throw new Error(`This is a ${stamp.mode} database, so it cannot be opened for ${mode}.`);
  }
  const applied = await sql<{ name: string }>`SELECT name FROM kysely_migration`.execute(db);
  const unknown = applied.rows.find(({ name }) => !knownNames.includes(name));
  if (unknown) {
    throw new Error(`This database is newer than this release (${unknown.name}). Upgrade first.`);
  }
}

/** Runs what is missing in one transaction, under a lock, so nodes may start together. */
export async function migrate(db: Db, mode: Mode, features: Feature[]): Promise<void> {
  const scripts = [{ '000-installation': stampWith(mode) }, ...features.map((f) => f.migrations)];
  const migrations = Object.fromEntries(
    scripts
      .flatMap((byName) => Object.entries(byName ?? {}))
      .map(([name, text]): [string, Migration] => [
        name,
        { up: async (tx) => void (await sql.raw(text).execute(tx)) },
      ]),
  );

  await refuseStrangers(db, mode, Object.keys(migrations));
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  // A node of the other mode may have stamped it while this one waited for the lock.
  await refuseStrangers(db, mode, Object.keys(migrations));
}
