import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page, Route } from '@playwright/test';

/** Everything but the app's own files, which a phone carries with it. */
export const isApiCall = ({ pathname }: URL): boolean => !pathname.startsWith('/app');

export async function cutOffServer(page: Page): Promise<void> {
  await page.route(isApiCall, (route) => route.abort());
}

export async function loseNextRequest(page: Page, path: string): Promise<void> {
  await page.route(`**${path}`, (route) => route.abort(), { times: 1 });
}

/** The server acts on the call, and the app never hears of it. */
export async function loseNextAnswer(page: Page, path: string): Promise<void> {
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

const LATENCY_MS = 150;
const FATES = ['request lost', 'answer lost', 'delivered'] as const;

async function carry(route: Route, fate?: (typeof FATES)[number]): Promise<void> {
  await sleep(LATENCY_MS);
  if (fate === 'request lost') return route.abort('connectionreset');
  const response = await route.fetch();
  await sleep(LATENCY_MS);
  return fate === 'answer lost' ? route.abort('connectionreset') : route.fulfill({ response });
}

/**
 * Slows every call. Of each three to one address, `/health` included, the first never arrives and
 * the second loses its answer. The live feed cannot connect.
 */
export async function weakenSignal(page: Page): Promise<void> {
  const turns = new Map<string, number>();
  await page.route(isApiCall, async (route) => {
    const url = route.request().url();
    if (url.includes('/alerts/feed')) return route.abort('connectionreset');
    const turn = turns.get(url) ?? 0;
    turns.set(url, turn + 1);
    // A call may still be on its way when the test ends.
    await carry(route, FATES[turn % FATES.length]).catch(() => undefined);
  });
}

export const spinners = (page: Page): Locator =>
  page.getByRole('progressbar').filter({ visible: true });

/** Loses every reply of a route, such as `POST /cards/:id/freeze`. Gives the count so far. */
export async function loseReplies(page: Page, name: string): Promise<() => number> {
  const [method, path = ''] = name.split(' ');
  const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  let lostCount = 0;
  await page.route(
    ({ pathname }) => pattern.test(pathname),
    async (route) => {
      if (route.request().method() !== method) return route.fallback();
      await route.fetch();
      lostCount += 1;
      await route.abort('connectionreset');
    },
  );
  return () => lostCount;
}

/** The next call to `path` arrives, and from then on the server cannot be reached. */
export async function cutOffDuring(page: Page, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await cutOffServer(page);
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}
