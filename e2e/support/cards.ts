import type { CardList, CardSecrets } from '@money-transfer/core/cards/api';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import type { CardCommand, CardOutcome } from '@money-transfer/sandbox/cards/control';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { expect, type Page } from '@playwright/test';
import { waitFor, type SandboxControls } from './sandbox';
import { button, enterPin } from './screens';
import { tab } from './transfers';
import type { TestUser } from './users';

/** Makes a card over the API, and gives what a merchant needs to charge it. */
export async function issueCard(
  user: TestUser,
  sandbox: SandboxControls,
  amountKobo: number,
  design: { name?: string; colour?: string } = {},
) {
  const expectedTotalKobo = amountKobo + DEFAULT_BUSINESS.fees.cardCreationKobo;
  const { detail } = await user.pay({
    type: 'card_create',
    amountKobo,
    expectedTotalKobo,
    ...design,
  });
  const card = await waitFor('the card', async () =>
    (await user.api.get<CardList>('/cards')).items.find(({ id }) => id === detail.cardId),
  );
  const pin = user.transactionPin;
  const secrets = await user.api.post<CardSecrets>(`/cards/${card.id}/reveal`, { pin });
  const run = (action: CardCommand['action'], kobo?: number, more: Partial<CardCommand> = {}) =>
    sandbox.post<CardOutcome>('/control/card', {
      number: secrets.number,
      action,
      amountKobo: kobo,
      ...more,
    });
  return { ...card, secrets, run };
}

export async function openCard(page: Page, last4 = '\\d{4}'): Promise<void> {
  await tab(page, 'Cards').click();
  await page.getByRole('button', { name: new RegExp(`ending ${last4},`) }).click();
}

/** The test shop in a second tab, with a card's details typed in. */
export async function openShop(
  page: Page,
  sandbox: SandboxControls,
  { number, expiry, securityCode }: Pick<CardSecrets, 'number' | 'expiry' | 'securityCode'>,
) {
  const sandboxPage = await page.context().newPage();
  // The page frames the app, and a second copy would share this one's sign-in.
  await sandboxPage.route('**/app/', (route) => route.fulfill({ body: '' }));
  await sandboxPage.goto(sandbox.url);
  const shop = sandboxPage.getByRole('region', { name: 'Test shop' });
  await shop.getByLabel('Card number').fill(number);
  await shop.getByLabel('Expiry').fill(expiry);
  await shop.getByLabel('Security code').fill(securityCode);
  const shopSays = (answer: string) =>
    expect(shop.getByText(answer, { exact: true })).toBeVisible();
  async function shopDoes(name: string, answer: string) {
    await shop.getByRole('button', { name, exact: true }).click();
    await shopSays(answer);
  }
  return { shop, shopSays, shopDoes };
}

export async function pressWithPin(page: Page, name: string, pin: string): Promise<void> {
  await button(page, name).first().click();
  await enterPin(page, pin);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const renewal = (merchant: string, daysAgo: number): Partial<CardCommand> => ({
  merchant,
  recurring: true,
  occurredAt: after(new Date(), -daysAgo * DAY_MS).toISOString(),
});
