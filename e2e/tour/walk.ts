import type { Page } from '@playwright/test';
import type { SandboxControls } from '../support/sandbox';
import type { TestUser, UserOptions } from '../support/users';

export interface Walk {
  page: Page;
  sandbox: SandboxControls;
  createUser(options?: UserOptions): Promise<TestUser>;
  /** Waits for the text that shows the screen is ready, then looks at the screen. */
  stop(name: string, ready: string | RegExp): Promise<void>;
}

export type Chapter = (walk: Walk) => Promise<void>;

export const LONG_NAME = 'Olúwadámilọ́lá Chukwuemeka-Abdulrahman';

/** Long names and a long balance, which strain every layout. */
export const TOURIST = {
  firstName: 'Oluwadamilola',
  lastName: 'Chukwuemeka-Abdulrahman',
  balanceKobo: 99_999_999_999,
};

/** Lets React draw, and every sheet and list come to rest. */
export async function atRest(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}
