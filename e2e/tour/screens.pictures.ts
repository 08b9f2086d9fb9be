// Saves every screen, in every view, as e2e/screenshots/<view>/<screen>.png.
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { tour } from './chapters';
import { atRest } from './walk';

interface View {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textSize?: string;
}

const USUAL: View = { width: 390, height: 844, colorScheme: 'light' };
const SMALL: View = { width: 320, height: 568, colorScheme: 'light' };
const VIEWS: Record<string, View> = {
  light: USUAL,
  dark: { ...USUAL, colorScheme: 'dark' },
  'small-dark': { ...SMALL, colorScheme: 'dark' },
  'small-light': SMALL,
  'large-text': { ...SMALL, textSize: '200%' },
  // Shows what the others leave to scrolling.
  'large-text-unrolled': { ...SMALL, height: 1_700, textSize: '200%' },
};

async function show(page: Page, { width, height, colorScheme, textSize = '' }: View) {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(() => visualViewport?.dispatchEvent(new Event('resize')));
  await atRest(page);
}

tour(async (page, name) => {
  for (const [folder, view] of Object.entries(VIEWS)) {
    await show(page, view);
    const file = new URL(`../screenshots/${folder}/${name}.png`, import.meta.url);
    await page.screenshot({ path: fileURLToPath(file) });
  }
  await show(page, USUAL);
});
