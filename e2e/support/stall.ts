import { expect, type Page } from '@playwright/test';
import { enterPin, field, press } from './screens';
import type { Person } from './users';

/** From Home. */
export const openStallTool = (page: Page, name: RegExp): Promise<void> =>
  press(page, /Has it landed/, name);

export async function startShopMode(page: Page): Promise<void> {
  await openStallTool(page, /Shop mode/);
  await press(page, 'Start shop mode');
  await expect(page.getByText('Listening for payments')).toBeVisible();
}

/** From Home. Gives the link's address. */
export async function makeAssistantLink(page: Page, owner: Person, name: string): Promise<string> {
  await openStallTool(page, /Assistant’s link/);
  await field(page, 'Assistant’s name').fill(name);
  await press(page, 'Make link');
  await enterPin(page, owner.transactionPin);
  return page.getByText(/\/counter#/).innerText();
}

/** A headless browser has no voice, speaker or screen, so this notes what each is asked for. */
export async function listenIn(page: Page): Promise<{ said: string[]; asked: string[] }> {
  const heard = { said: [] as string[], asked: [] as string[] };
  await page.exposeFunction('note', (list: keyof typeof heard, text: string) =>
    heard[list].push(text),
  );
  await page.addInitScript(() => {
    if (!isSecureContext) return;
    const { note } = window as unknown as { note(list: string, text: string): void };
    speechSynthesis.speak = ({ text }) => note('said', text);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      note('asked', /(\w+)\.\w+\.wav/.exec(this.src)?.[1] ?? this.src);
    };
    navigator.wakeLock.request = async () => {
      note('asked', 'awake');
      return { release: async () => note('asked', 'asleep') } as WakeLockSentinel;
    };
  });
  return heard;
}
