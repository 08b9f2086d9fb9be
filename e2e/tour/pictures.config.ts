import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig(tests, {
  testMatch: '*.pictures.ts',
  globalSetup: '../../scripts/ensure-built.ts',
  outputDir: '../test-results',
  timeout: 600_000,
});
