import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const project = (test: TestProjectInlineConfiguration['test']): TestProjectInlineConfiguration => ({
  extends: true,
  test,
});

const SERVER_TESTS = ['server/{src,test}/**/*.test.ts'];

export default defineConfig({
  test: {
    // Generous, so that a slow or busy machine fails nothing.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project({ name: 'core', include: ['core/**/*.test.ts'] }),
      project({ name: 'scripts', include: ['scripts/**/*.test.ts'] }),
      project({ name: 'sandbox', include: ['{bridge,sandbox}/**/*.test.ts'] }),
      project({ name: 'pglite', include: SERVER_TESTS, exclude: ['**/*.pg.test.ts'] }),
      project({
        name: 'postgres',
        include: [...SERVER_TESTS, '{cli,e2e}/**/*.pg.test.ts'],
        globalSetup: 'scripts/vitest/start-postgres.ts',
        setupFiles: 'scripts/vitest/use-postgres.ts',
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
