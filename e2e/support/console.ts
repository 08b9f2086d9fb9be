import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import type { SandboxControls } from './sandbox';
import { button, field, heading } from './screens';

interface Agent {
  email: string;
  password: string;
}

export const link = (page: Page, name: string): Locator => page.getByRole('link', { name });

export async function givePassword(desk: Page, { email, password }: Agent): Promise<void> {
  await field(desk, 'Email address').fill(email);
  await field(desk, 'Password').fill(password);
  await button(desk, 'Sign in').click();
}

export async function giveCode(desk: Page, code: string): Promise<void> {
  await field(desk, 'Code from the app').fill(code);
  await button(desk, 'Continue').click();
}

export async function lookUp(desk: Page, text: string): Promise<void> {
  await link(desk, 'Lookup').click();
  await field(desk, 'Whatever the customer quotes').fill(text);
  await button(desk, 'Look up').click();
}

/** By each demo's authenticator. A code works once, so its tests share one sign-in while it lasts. */
const signIns = new Map<string, Awaited<ReturnType<BrowserContext['cookies']>>>();

/** Signs in with what the sandbox's page shows. */
export async function openConsole(
  context: BrowserContext,
  sandbox: SandboxControls,
): Promise<Page> {
  const { agent } = await sandbox.get<{ agent: Agent & { totpSecret: string } }>('/control/demo');
  await context.addCookies(signIns.get(agent.totpSecret) ?? []);
  const desk = await context.newPage();
  await desk.setViewportSize({ width: 1280, height: 800 });
  await desk.goto('/console');
  if (desk.url().endsWith('/sign-in')) {
    await givePassword(desk, agent);
    await giveCodeUntilTaken(desk, () => new TOTP({ secret: agent.totpSecret }).generate());
    signIns.set(agent.totpSecret, await context.cookies(desk.url()));
  }
  await expect(heading(desk, 'Tickets')).toBeVisible();
  return desk;
}

/** If an earlier test has used the present code, this waits for the next one. */
export async function giveCodeUntilTaken(
  desk: Page,
  currentCode: () => string | Promise<string>,
): Promise<void> {
  let code = '';
  await expect(async () => {
    const [last, next] = [code, await currentCode()];
    code = next;
    if (next !== last) await giveCode(desk, next);
    await expect(button(desk, 'Sign out')).toBeVisible({ timeout: 1_000 });
  }).toPass({ intervals: [500] });
}
