import type { Page } from '@playwright/test';

interface Shown extends NotificationOptions {
  title: string;
  onclick?: () => void;
}

declare global {
  interface Window {
    shownNotifications: Shown[];
  }
}

/** A headless browser has no prompt to answer and no tray to tap, so this stands in for both. */
export async function answerPermissionPrompt(
  page: Page,
  answer: 'granted' | 'denied',
): Promise<void> {
  await page.addInitScript((given) => {
    window.shownNotifications = [];
    function Tray(title: string, options: NotificationOptions): Shown {
      const shown = { title, ...options, close: () => undefined };
      window.shownNotifications.push(shown);
      return shown;
    }
    Tray.permission = sessionStorage.getItem('permission') ?? 'default';
    Tray.requestPermission = async () =>
      sessionStorage.setItem('permission', (Tray.permission = given));
    Object.assign(window, { Notification: Tray });
  }, answer);
}

export const notificationBodies = (page: Page): Promise<(string | undefined)[]> =>
  page.evaluate(() => window.shownNotifications.map(({ body }) => body));

export const tapNewestNotification = (page: Page): Promise<void> =>
  page.evaluate(() => window.shownNotifications.at(-1)?.onclick?.());
