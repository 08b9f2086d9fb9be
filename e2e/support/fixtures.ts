import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import { launchDemo, type DemoProcess } from '../../scripts/demo-process';
import { apiAt, type Api } from './api';
import { actAsFullBrowser } from './headless-shell';
import { sandboxAt, type SandboxControls } from './sandbox';
import { openApp } from './screens';
import { signUpOverApi, type TestUser, type UserOptions } from './users';

interface TestFixtures {
  /** Each test starts with every switch at rest. */
  sandbox: SandboxControls;
  /** The server, signed out. */
  api: Api;
  createUser(options?: UserOptions): Promise<TestUser>;
  /** Creates a user, and opens the app on their Home. */
  openWallet(options?: UserOptions): Promise<TestUser>;
  /** Saves e2e/screenshots/<name>.png. */
  snap(name: string, page?: Page): Promise<void>;
}

const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));

/** Each worker has a demo of its own, in memory, which its tests share one after another. */
export const test = base.extend<TestFixtures, { demo: DemoProcess }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const demo = await launchDemo({ data: 'memory' });
      await provide(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ demo }, provide) => provide(demo.serverUrl),

  context: async ({ context }, provide) => {
    const errors: string[] = [];
    context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
    await actAsFullBrowser(context);
    await provide(context);
    expect(errors, 'errors that a page did not catch').toEqual([]);
  },

  sandbox: [
    async ({ demo }, provide, testInfo) => {
      const sandbox = sandboxAt(demo.sandboxUrl);
      const printedBefore = demo.output().length;
      await sandbox.post('/control/switches/reset');
      await provide(sandbox);
      const body = demo.output().slice(printedBefore);
      if (body) await testInfo.attach('server log', { body, contentType: 'text/plain' });
    },
    { auto: true },
  ],

  api: ({ demo }, provide) => provide(apiAt(demo.serverUrl)),

  createUser: ({ demo, sandbox }, provide) =>
    provide((options) => signUpOverApi(demo.serverUrl, sandbox, options)),

  openWallet: ({ page, createUser }, provide) =>
    provide(async (options) => {
      const user = await createUser(options);
      await openApp(page, user);
      return user;
    }),

  snap: ({ page: firstPage }, provide) =>
    provide(async (name, page = firstPage) => {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: `${SCREENSHOTS}${name}.png`, animations: 'disabled' });
    }),
});

export { expect };
