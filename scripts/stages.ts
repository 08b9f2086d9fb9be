// Runs the checks of `npm test` as stages that may overlap, and keeps each one's output together.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV, ROOT } from './shell';

export interface Stage {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
}

export interface Tally {
  passed: number;
  failed: number;
}

/** Jest and Vitest write the first two fields, and Playwright the last. */
interface RunnerReport {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

export const RESULTS = join(ROOT, 'test-results');

/** Where a stage's runner is to write its results. */
export const reportOf = (name: string): string => join(RESULTS, `${name}.json`);

/** A stage that fails counts as a failure even when none of its tests did. */
function tallyOf(name: string, succeeded: boolean): Tally {
  const file = reportOf(name);
  const report = (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {}) as RunnerReport;
  return {
    passed: report.numPassedTests ?? report.stats?.expected ?? 0,
    failed: Math.max(report.numFailedTests ?? report.stats?.unexpected ?? 0, succeeded ? 0 : 1),
  };
}

/** Writes the output to a log as it comes, and prints it whole at the end. */
export async function runStage({ name, command, env }: Stage): Promise<Tally> {
  console.log(`Started ${name}. Its output goes to test-results/${name}.log.`);
  const startMs = performance.now();
  const logFile = join(RESULTS, `${name}.log`);
  const log = openSync(logFile, 'a');
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', log, log],
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  const [exitCode] = await once(child, 'exit');
  closeSync(log);

  const seconds = Math.round((performance.now() - startMs) / 1000);
  console.log(`\n=== ${name} (${seconds} s) ===\n${readFileSync(logFile, 'utf8')}`);
  return tallyOf(name, exitCode === 0);
}
