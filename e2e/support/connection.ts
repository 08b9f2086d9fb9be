import type { Page } from '@playwright/test';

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
