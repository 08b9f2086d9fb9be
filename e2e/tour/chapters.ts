import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { shown } from '../support/transfers';
import { closing, settings, signingIn } from './account';
import { alerts, moneyIn, support } from './alerts';
import { bills } from './bills';
import { cards } from './cards';
import { hasItLanded } from './check';
import { people } from './people';
import { stall } from './stall';
import { topUps } from './top-ups';
import { atRest, type Chapter } from './walk';
import { paymentTrouble, wallet } from './wallet';

const CHAPTERS: Record<string, Chapter> = {
  'signing in': signingIn,
  wallet,
  'payment trouble': paymentTrouble,
  'top-ups': topUps,
  people,
  cards,
  alerts,
  'money in': moneyIn,
  'has it landed': hasItLanded,
  stall,
  bills,
  support,
  settings,
  closing,
};

/** Declares a test for each chapter of a walk past every screen and sheet of the app. */
export function tour(look: (page: Page, stopName: string) => Promise<void>): void {
  test.describe.configure({ mode: 'parallel' });
  for (const [title, chapter] of Object.entries(CHAPTERS)) {
    test(title, ({ page, sandbox, createUser }) =>
      chapter({
        page,
        sandbox,
        createUser,
        stop: (name, ready) =>
          test.step(name, async () => {
            await expect(shown(page, ready).first()).toBeVisible();
            await atRest(page);
            await look(page, name);
          }),
      }),
    );
  }
}
