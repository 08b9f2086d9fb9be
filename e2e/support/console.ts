import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import type { SandboxControls } from './sandbox';
import { button, field, heading } from './screens';

export const link = (page: Page, name: string): Locator => page.getByRole('link', { name });

/** Signs in with what the sandbox's page shows. */
export async function openConsole(
  context: BrowserContext,
  sandbox: SandboxControls,
): Promise<Page> {
  const { agent } = await sandbox.get<{ agent: { email: string; password: string } }>(
    '/control/demo',
  );
  const desk = await context.newPage();
  await desk.setViewportSize({ width: 1280, height: 800 });
  await desk.goto('/console');
  await field(desk, 'Email address').fill(agent.email);
  await field(desk, 'Password').fill(agent.password);
  await button(desk, 'Sign in').click();
  await expect(heading(desk, 'Tickets')).toBeVisible();
  return desk;
}
