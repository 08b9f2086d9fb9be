// Which installation an operator's command opens: production, or the folder of a stopped demo.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { FEATURES } from '@money-transfer/server/app/features';
import { readProductionSettings } from '@money-transfer/server/app/production-settings';
import { openServices, type Services } from '@money-transfer/server/app/services';
import type { Settings } from '@money-transfer/server/app/settings';
import type { Db } from '@money-transfer/server/platform/db/database';
import type { Role } from '@money-transfer/server/platform/db/link';
import { openDatabase, type DatabaseLocation } from '@money-transfer/server/platform/db/open';
import { requireMigrated, stampOf } from '@money-transfer/server/platform/db/schema';
import { Command } from 'commander';
import { pino } from 'pino';
import { DEFAULT_DATA_FOLDER, openDemoData } from './demo/data-folder';
import { withDemo } from './demo/with-demo';

export interface OperatorOptions {
  data?: string;
}

export const operatorCommand = (name: string): Command =>
  new Command(name).option(
    '--data <folder>',
    `a stopped demo's folder (default: production if SECRET_KEYS is set, else ${DEFAULT_DATA_FOLDER})`,
  );

/** A mistyped folder must not become a new, empty demo. */
function existingDemoFolder(data = DEFAULT_DATA_FOLDER): string {
  if (existsSync(join(data, 'secrets.json'))) return data;
  throw new Error(`${resolve(data)} holds no demo. Name its folder with --data.`);
}

async function using<Result>(
  settings: Settings,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await openServices('command', { ...settings, logLevel: 'error' }, FEATURES, {
    logTo: process.stderr,
  });
  return work(services).finally(() => services.close());
}

export async function withServices<Result>(
  { data }: OperatorOptions,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  if (!data && process.env.SECRET_KEYS) return using(readProductionSettings(process.env), work);
  return withDemo(existingDemoFolder(data), 0, ({ settings }) =>
    using({ ...settings, host: '127.0.0.1', port: 0 }, work),
  );
}

/** For a command that uses no key and no partner, a live PostgreSQL needs only its address. */
export async function withDatabase<Result>(
  { data }: OperatorOptions,
  role: Role,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  async function workAt(location: DatabaseLocation): Promise<Result> {
    const { db, close } = await openDatabase(location, pino(process.stderr), { role });
    return work(db).finally(close);
  }
  const url = process.env.DATABASE_URL;
  if (url) return workAt({ url });
  const { database, release } = await openDemoData(existingDemoFolder(data));
  return workAt(database).finally(release);
}

/** Reads this release's books, which may be on a standby. */
export const withBooks = <Result>(
  options: OperatorOptions,
  read: (db: Db) => Promise<Result>,
): Promise<Result> =>
  withDatabase(options, 'reader', async (db) => {
    const mode = await stampOf(db);
    if (!mode) throw new Error('That database holds no books of ours.');
    await requireMigrated(db, FEATURES, mode);
    return read(db);
  });
