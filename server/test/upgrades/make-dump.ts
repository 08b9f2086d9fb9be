// Keeps a dump of this release's data in releases/. Run it once for each release:
//   npx tsx server/test/upgrades/make-dump.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../../package.json' with { type: 'json' };
import { startPostgres } from '../../../scripts/postgres';
import { startWorld } from '../harness';
import { makeRecords } from './records';

/** Comments, psql's own commands, and settings that belong to one version of PostgreSQL. */
const NOT_PORTABLE = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm;

const keep = (extension, text) =>
  writeFileSync(new URL(`releases/${manifest.version}.${extension}`, import.meta.url), text);

const postgres = await startPostgres();
const world = await startWorld({
  settings: { mode: 'production', database: { url: postgres.url } },
});
const facts = await makeRecords(world).finally(() => world.close());

const flags = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', postgres.url];
const dump = execFileSync(join(postgres.binDirectory, 'pg_dump'), flags, { encoding: 'utf8' });
await postgres.stop();

const [throwawayKey] = world.settings.secretKeys;
keep('sql', dump.replace(NOT_PORTABLE, ''));
keep(
  'json',
  `${JSON.stringify({ throwawayKey, takenAt: world.clock.now(), ...facts }, null, 2)}\n`,
);
