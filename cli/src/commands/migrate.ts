import { countOf } from '@money-transfer/core/common/words';
import { FEATURES } from '@money-transfer/server/app/features';
import { migrate as runMigrations } from '@money-transfer/server/platform/db/migrate';
import { stampOf } from '@money-transfer/server/platform/db/schema';
import { operatorCommand, withDatabase, type OperatorOptions } from '../installation';

const tell = ({ migration }: { migration: string }, news: string): void =>
  console.error(`[${process.uptime().toFixed(1)} s] ${migration}: ${news}`);

export const migrate = operatorCommand('migrate')
  .description('bring DATABASE_URL, or a stopped demo, up to this release; payments go on')
  .action(async (options: OperatorOptions) => {
    const isDemo = options.data !== undefined || !process.env.DATABASE_URL;
    const ran = await withDatabase(options, 'command', async (db) => {
      const mode = (await stampOf(db)) ?? (isDemo ? 'demo' : 'production');
      return runMigrations(db, mode, FEATURES, { info: tell, warn: tell });
    });
    console.log(`The database is up to date: ${countOf(ran.length, 'migration')} ran.`);
  });
