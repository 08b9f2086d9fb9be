import { run } from './shell';

/** The global setup of the tests that run the built product. */
export default function ensureBuilt(): void {
  if (!run('npx tsx scripts/build.ts')) throw new Error('The build failed.');
}
