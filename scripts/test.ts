// Runs every check, even after one has failed, and adds up their results.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from './chromium';
import { FAKE_SMS_CENTRE } from './kannel';
import { findPgBouncer } from './pgbouncer';
import { findPostgres } from './postgres';
import { ROOT, run } from './shell';

interface Tally {
  passed: number;
  failed: number;
}

/** Jest and Vitest write the first two fields, and Playwright the last. */
interface RunnerReport {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

const RESULTS = join(ROOT, 'test-results');
const NO_POSTGRES = `
!!! POSTGRESQL IS NOT INSTALLED, so the server was tested only on the embedded database.
!!! Races, crashes and several nodes went untested. Install PostgreSQL 15 or later to cover them.
`;
const NO_PGBOUNCER = `
!!! PGBOUNCER IS NOT INSTALLED, so running behind a connection pooler went untested.
`;
const NO_KANNEL = `
!!! KANNEL IS NOT INSTALLED, so its SMS bridge and a production node on bridges went untested.
`;

const tallies: Record<string, Tally> = {};

/** A step that fails counts as a failure even when none of its tests did. */
function step(name: string, action: (reportFile: string) => boolean): void {
  console.log(`\n=== ${name} ===`);
  const file = join(RESULTS, `${name}.json`);
  const succeeded = action(file);
  const report = (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {}) as RunnerReport;
  tallies[name] = {
    passed: report.numPassedTests ?? report.stats?.expected ?? 0,
    failed: Math.max(report.numFailedTests ?? report.stats?.unexpected ?? 0, succeeded ? 0 : 1),
  };
}

const vitest = (projects: string[], reportFile: string): boolean =>
  run(
    `npx vitest run ${projects.map((name) => `--project ${name}`).join(' ')}` +
      ` --reporter default --reporter json --outputFile "${reportFile}"`,
  );

rmSync(RESULTS, { recursive: true, force: true });
mkdirSync(RESULTS);
const hasPostgres = findPostgres() !== undefined;

step('lint', () => run('npm run lint'));
step('types', () => run('npm run typecheck'));
step('build', () => run('npm run build'));
step('embedded', (file) => vitest(['core', 'scripts', 'sandbox', 'pglite'], file));
if (hasPostgres) step('postgres', (file) => vitest(['postgres'], file));
step('command', (file) => vitest(['cli'], file));
step('phones', (file) => run(`npm test -w mobile -- --json --outputFile "${file}"`));
step('phone-bundles', (file) => vitest(['phones'], file));
step(
  'browser',
  (file) =>
    ensureChromium() &&
    run('npx playwright test -c e2e --reporter list,json', { PLAYWRIGHT_JSON_OUTPUT_FILE: file }),
);

writeFileSync(join(RESULTS, 'summary.json'), JSON.stringify(tallies, null, 2));
console.log('');
for (const [name, { passed, failed }] of Object.entries(tallies)) {
  console.log(`${failed ? 'FAILED' : 'ok    '} ${name}${passed ? ` (${passed} tests)` : ''}`);
}
if (!hasPostgres) console.log(NO_POSTGRES);
if (!findPgBouncer()) console.log(NO_PGBOUNCER);
if (!existsSync(FAKE_SMS_CENTRE)) console.log(NO_KANNEL);

const total = (kind: keyof Tally): number =>
  Object.values(tallies).reduce((sum, tally) => sum + tally[kind], 0);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
