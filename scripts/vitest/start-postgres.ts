import type { TestProject } from 'vitest/node';
import { startPostgres } from '../postgres';
import { run } from '../shell';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  // Here, once: two test files that each built it could rewrite it under the other's nodes.
  if (!run('npx tsx scripts/build.ts server')) throw new Error('The build failed.');
  const postgres = await startPostgres();
  project.provide('databaseUrl', postgres.url);
  return postgres.stop;
}
