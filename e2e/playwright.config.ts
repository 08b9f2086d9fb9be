import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findHeadlessChromium } from '../scripts/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: '../scripts/ensure-built.ts',
  outputDir: 'test-results',
  // A worker's test, demo and browser take turns, so together they fill about one core.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  reporter: 'list',
  // Generous, so that a slow or busy machine fails nothing.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-NG',
    timezoneId: 'Africa/Lagos',
    // On a busy machine a sheet can rise between the press and the release of one click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findHeadlessChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
});
