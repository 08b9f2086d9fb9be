import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { expect, test as base } from '@playwright/test';
import { launchDemo, type DemoProcess } from '../scripts/demo-process';
import { sandboxAt } from './support/sandbox';
import { button, openApp } from './support/screens';
import { buyData, confirmSheet, MONTHLY_2GB, MUM, payAndSee, saveName } from './support/top-ups';
import { signUpOverApi } from './support/users';

/** Makes a Node process believe that it is this much earlier. */
function clockSetBack(byMs: number) {
  const source = `const Real = Date; const now = () => Real.now() - ${byMs};
    globalThis.Date = new Proxy(Real, {
      construct: (_, given, made) => Reflect.construct(Real, given.length ? given : [now()], made),
      get: (_, key) => (key === 'now' ? now : Real[key]),
    });`;
  return { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(source)}` };
}

/** A demo of its own, whose database outlives a restart. */
const test = base.extend<{ launch(env: NodeJS.ProcessEnv): Promise<DemoProcess> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  launch: async ({}, provide) => {
    const data = mkdtempSync(join(tmpdir(), 'reminders-'));
    let demo: DemoProcess | undefined;
    await provide(async (env) => {
      await demo?.stop();
      const port = demo && Number(new URL(demo.serverUrl).port);
      return (demo = await launchDemo({ data, env, port }));
    });
    await demo?.stop();
    rmSync(data, { recursive: true });
  },
});

test("a reminder opens Confirm at today's price, pays nothing itself, and can be switched off", async ({
  browser,
  launch,
}) => {
  test.slow();
  // Both runs start at noon in Lagos, so the day cannot turn during the test.
  const sinceNoonMs = Date.now() - startOfWatDay(watDay(new Date())).getTime() - 12 * HOUR_MS;
  const earlier = await launch(clockSetBack(sinceNoonMs + 29 * DAY_MS));
  const sandbox = sandboxAt(earlier.sandboxUrl);
  const user = await signUpOverApi(earlier.serverUrl, sandbox, { balanceKobo: naira(5_000) });
  await saveName(user, MUM, 'Mum');
  await buyData(user, MUM);
  await sandbox.post('/control/bundles', { code: MONTHLY_2GB, priceKobo: naira(1_600) });

  const { serverUrl } = await launch(clockSetBack(sinceNoonMs));
  const page = await browser.newPage({ baseURL: serverUrl });
  await openApp(page, user);
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await page.getByRole('button', { name: /Mum's 2 GB should end tomorrow\. Buy/ }).click();
  await expect(confirmSheet(page)).toContainText('Total₦1,600.00');
  await expect(page.getByText('Balance ₦3,500.00')).toBeVisible();
  await payAndSee(page, user);

  await button(page, 'Done').click();
  await button(page, 'Data').click();
  await button(page, 'More').click();
  const saved = page.waitForResponse('**/top-ups/reminders');
  await page.getByRole('switch', { name: 'Data expiry reminders' }).click();
  expect(await (await saved).json()).toMatchObject({ remindersOn: false });
  await page.close();
});
