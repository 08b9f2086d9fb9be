// Runs every check, even after one has failed, and adds up their results.
import { existsSync, mkdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from './chromium';
import { FAKE_SMS_CENTRE } from './kannel';
import { findPgBouncer } from './pgbouncer';
import { findPostgres } from './postgres';
import { ROOT } from './shell';
import { reportOf, RESULTS, runStage, type Stage, type Tally } from './stages';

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

/**
 * Where PostgreSQL runs every server test, the embedded database repeats only these: its own
 * outages, every migration, and the statements that move money, send alerts and expire rows.
 */
const REPEATED_ON_EMBEDDED = [
  'src/platform/db/outages',
  'test/upgrades/upgrades',
  'src/money/payments/payments',
  'src/money/payments/trips',
  'src/money/events/events',
  'src/products/cards/spending',
  'src/alerts/delivery',
  'src/platform/jobs/expiry',
  // Throws for a file that has moved, which Vitest would pass over in silence.
].map((name) => realpathSync(join(ROOT, `server/${name}.test.ts`)));

/** A suite often waits, for a deadline or its last file. With cores to spare, another fills in. */
const SUITES_AT_ONCE = availableParallelism() >= 4 ? 2 : 1;

const vitest = (name: string, projects: string[], files: string[] = []): Stage => ({
  name,
  command:
    `npx vitest run ${files.map((file) => `"${file}"`).join(' ')}` +
    projects.map((project) => ` --project ${project}`).join('') +
    ` --reporter default --reporter json --outputFile "${reportOf(name)}"`,
});

const hasPostgres = findPostgres() !== undefined;

const lint = { name: 'lint', command: 'npm run lint' };
const types = { name: 'types', command: 'npm run typecheck' };
const build = { name: 'build', command: 'npm run build' };
const embedded = vitest(
  'embedded',
  ['core', 'scripts', 'sandbox', 'pglite'],
  hasPostgres ? ['core/', 'scripts/', 'bridge/', 'sandbox/', ...REPEATED_ON_EMBEDDED] : [],
);
const suites: Stage[] = [
  embedded,
  ...(hasPostgres ? [vitest('postgres', ['postgres'])] : []),
  vitest('command', ['cli']),
  { name: 'phones', command: `npm test -w mobile -- --json --outputFile "${reportOf('phones')}"` },
  vitest('phone-bundles', ['phones']),
];
const browser = {
  name: 'browser',
  command: 'npx playwright test -c e2e --reporter list,json',
  env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser') },
};

// In the summary's order. A stage has failed until it has run.
const tallies: Record<string, Tally> = Object.fromEntries(
  [lint, types, build, ...suites, browser].map(({ name }) => [name, { passed: 0, failed: 1 }]),
);

async function runInTurn(queue: Stage[]): Promise<void> {
  for (let stage; (stage = queue.shift());) tallies[stage.name] = await runStage(stage);
}

async function buildAndTest(queue: Stage[]): Promise<void> {
  await runInTurn([build]);
  await Promise.all(Array.from({ length: SUITES_AT_ONCE }, () => runInTurn(queue)));
}

rmSync(RESULTS, { recursive: true, force: true });
mkdirSync(RESULTS);

// The browser's suite is the longest, so it starts first.
await Promise.all([
  buildAndTest([...(ensureChromium() ? [browser] : []), ...suites]),
  runInTurn([lint]),
  runInTurn([types]),
]);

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
