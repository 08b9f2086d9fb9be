import type { RouteName } from '@money-transfer/core/routes';
import type { Page } from '@playwright/test';
import type { SandboxControls } from '../support/sandbox';
import { restart } from '../support/screens';
import type { Person, TestUser } from '../support/users';

export interface Scene {
  sandbox: SandboxControls;
  /** The phone of a user with ₦20,000 in the wallet, and a card that holds ₦5,000. */
  page: Page;
  user: TestUser;
  cardId: string;
  /** A second phone, whose owner has no wallet yet. */
  newPage: Page;
  newcomer: Person;
}

/**
 * Each case makes one change in the app while every reply of its route is lost. It then checks
 * what the screen shows, and that the server made the change once. A case starts where the one
 * before it ended.
 */
export type Cases = Partial<Record<RouteName, (scene: Scene) => Promise<void>>>;

export const goHome = ({ page, user }: Scene): Promise<void> => restart(page, user);

export const textsWith = async ({ sandbox }: Scene, phone: string, words: string) =>
  (await sandbox.messages(phone)).filter(({ text }) => text.includes(words));
