// A user has one device, so a test's own calls go through the session that their browser holds.
import type { Tokens } from '@money-transfer/core/people/api/auth';
import type { Page } from '@playwright/test';
import { apiAt, apiThrough, type Api } from './api';

const RENEWALS = 5;

const pages = new Map<string, Page>();

/** From now on, this page is the user's device. */
export const holdSessionIn = (page: Page, phone: string): void => void pages.set(phone, page);

export const refreshTokenIn = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.parse(localStorage['device.secret.session']).refreshToken);

/**
 * Renews its access token whenever the app has outdated it. It unlocks the device on the server if
 * it must, so check the server's lock before using it.
 */
export function sessionApi(
  serverUrl: string,
  { phone, signInPin: pin }: { phone: string; signInPin: string },
  { accessToken, refreshToken }: Tokens,
): Api {
  const visitor = apiAt(serverUrl);

  async function renew() {
    const page = pages.get(phone);
    // The page may be loading, closed or signed out.
    if (page) refreshToken = await refreshTokenIn(page).catch(() => refreshToken);
    // The new refresh token is dropped, which keeps the app's own one good.
    let reply = await visitor.send<Tokens>('POST', '/auth/refresh', { refreshToken });
    if (reply.status === 403)
      reply = await visitor.send('POST', '/auth/unlock', { refreshToken, pin });
    if (reply.status === 200) ({ accessToken } = reply.body);
  }

  return apiThrough(async <Body>(method: string, path: string, body?: object) => {
    for (let renewals = 0; ; renewals += 1) {
      const reply = await apiAt(serverUrl, accessToken).send<Body>(method, path, body);
      if (![401, 403].includes(reply.status) || renewals === RENEWALS) return reply;
      await renew();
    }
  });
}
