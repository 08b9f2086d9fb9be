import type { BrowserContext } from '@playwright/test';

/** Fills two gaps of Chromium's headless shell, so that pages meet what a real browser gives them. */
export async function actAsFullBrowser(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    // The shell starts with notifications blocked, where a new browser has not been asked.
    const hasOwnNotifications = window.Notification && !('shownNotifications' in window);
    if (hasOwnNotifications)
      Object.defineProperty(Notification, 'permission', { value: 'default' });

    // NetInfo listens only for this event, which the shell does not send when it goes offline.
    const { connection } = navigator as { connection?: EventTarget };
    for (const type of ['online', 'offline']) {
      addEventListener(type, () => connection?.dispatchEvent(new Event('change')));
    }
  });
}
