import type { Locator, Page } from '@playwright/test';
import type { SandboxControls } from './sandbox';
import { button, row } from './screens';
import type { TestUser } from './users';

export const bell = (page: Page): Locator => row(page, /^Alerts/);

export const banner = (page: Page, text: string): Locator =>
  page.getByRole('alert').filter({ hasText: text });

/** A banner leaves after seconds, too soon for an ordinary click on a busy machine. */
export async function tapBanner(page: Page, text: string): Promise<void> {
  await page.waitForFunction((words) => {
    const banners = [...document.querySelectorAll<HTMLElement>('[role=alert]')];
    const found = banners.find(({ textContent }) => textContent.includes(words));
    found?.click();
    return !!found;
  }, text);
}

export const inboxRows = (page: Page, name: RegExp): Locator =>
  page.getByTestId('inbox-list').getByRole('button', { name });

/** For `expect.poll`: the channels by which the user was told something. */
export const channelsAbout = (sandbox: SandboxControls, user: TestUser, text: string) => async () =>
  (await sandbox.messages(user.phone))
    .filter((message) => message.text.includes(text))
    .map(({ channel }) => channel);

export async function allowNotifications(page: Page): Promise<void> {
  const registered = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await button(page, 'Allow notifications').click();
  await registered;
}
