import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

// With `extends`, each project would inherit the root's `maxWorkers`, and ignore the command line's.
const project = (test: TestProjectInlineConfiguration['test']): TestProjectInlineConfiguration => ({
  // Generous, so that a slow or busy machine fails nothing.
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    ...test,
  },
});

const SERVER_TESTS = ['server/{src,test}/**/*.test.ts'];

const FRESH_MODULES = 'scripts/vitest/fresh-modules.ts';

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project({ name: 'core', include: ['core/**/*.test.ts'], isolate: false }),
      project({ name: 'scripts', include: ['scripts/**/*.test.ts'] }),
      project({ name: 'sandbox', include: ['{bridge,sandbox}/**/*.test.ts'] }),
      project({
        name: 'pglite',
        include: SERVER_TESTS,
        exclude: ['**/*.pg.test.ts'],
        isolate: false,
        setupFiles: FRESH_MODULES,
      }),
      project({
        name: 'postgres',
        include: [...SERVER_TESTS, '{cli,e2e}/**/*.pg.test.ts'],
        globalSetup: 'scripts/vitest/start-postgres.ts',
        isolate: false,
        setupFiles: [FRESH_MODULES, 'scripts/vitest/use-postgres.ts'],
      }),
      project({
        name: 'cli',
        include: ['{cli,e2e}/**/*.test.ts'],
        exclude: ['**/*.pg.test.ts', 'e2e/phones/**', '**/node_modules/**'],
        globalSetup: 'scripts/ensure-built.ts',
      }),
      project({
        name: 'phones',
        include: ['e2e/phones/*.test.ts'],
        globalSetup: ['scripts/ensure-built.ts', 'e2e/phones/bundles.ts'],
      }),
    ],
  },
});
