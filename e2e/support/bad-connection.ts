import { setTimeout as sleep } from 'node:timers/promises';
import type { Page, Route } from '@playwright/test';

export type Fate = 'request lost' | 'reply lost' | 'delivered';

const LATENCY_MS = 200;

/** Everything but the app's own files, which a phone carries with it. */
export const isApiCall = ({ pathname }: URL): boolean => !pathname.startsWith('/app');

async function carry(route: Route, fate: Fate): Promise<void> {
  await sleep(LATENCY_MS);
  if (fate === 'request lost') return route.abort('connectionreset');
  const response = await route.fetch();
  await sleep(LATENCY_MS);
  return fate === 'reply lost' ? route.abort('connectionreset') : route.fulfill({ response });
}

/**
 * Slows every call, and has those to each route meet `fates` in turn, over and over. The live feed
 * never connects. Gives the count of what was lost so far.
 */
export async function spoilConnection(page: Page, fates: Fate[]): Promise<() => number> {
  const turns = new Map<string, number>();
  let lostCount = 0;
  await page.route(isApiCall, async (route) => {
    const { pathname } = new URL(route.request().url());
    if (pathname === '/alerts/feed') return route.abort('connectionreset');
    const name = `${route.request().method()} ${pathname}`;
    const turn = turns.get(name) ?? 0;
    turns.set(name, turn + 1);
    const fate = fates[turn % fates.length] ?? 'delivered';
    if (fate !== 'delivered') lostCount += 1;
    // A call may still be on its way when the test ends.
    await carry(route, fate).catch(() => undefined);
  });
  return () => lostCount;
}
