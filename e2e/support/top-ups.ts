import type { Page as List } from '@money-transfer/core/common/api';
import type { Product } from '@money-transfer/core/money/api/products';
import { naira } from '@money-transfer/core/money/naira';
import { expect, type Locator, type Page } from '@playwright/test';
import type { SandboxControls } from './sandbox';
import { enterPin, heading } from './screens';
import type { TestUser } from './users';

export const FUNDED = { balanceKobo: naira(20_000) };
export const MUM = '+2348035550101';
export const DAD = '+2348055550202';
export const MONTHLY_2GB = 'mtn-2048mb-720h';

export const radio = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('radio', { name, exact: true });

export const validityTab = (page: Page, name: string): Locator =>
  page.getByRole('tab', { name, exact: true });

export const confirmSheet = (page: Page): Locator =>
  page.getByRole('dialog', { name: 'Confirm payment' });

export const buyAgainCard = (page: Page, words: string): Locator =>
  page.getByRole('button', { name: `Buy again for ${words}` });

/** For `afterEach`, in a file whose tests reprice bundles or break networks. */
export const resetTopUps = ({ sandbox }: { sandbox: SandboxControls }): Promise<void> =>
  sandbox.post('/control/top-ups/reset');

export async function chooseMonthly2Gb(page: Page): Promise<void> {
  await validityTab(page, 'Monthly').click();
  await radio(page, /^2 GB, 30 days/).click();
}

export const bundleTiles = (page: Page): Locator =>
  page.getByTestId('bundles').getByRole('radio', { name: /₦/ });

/** The list recycles its tiles, so their order on screen is not their order in the document. */
export const tileNames = (page: Page) => () =>
  bundleTiles(page).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ name: tile.ariaLabel!, box: tile.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ name }) => name.split(', ₦')[0]),
  );

/** On the Data screen, where a known number's tiles are folded away. */
export async function changeNetwork(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Change network' }).click();
  await radio(page, name).click();
}

/** Stands in for the picker that only some phones' browsers have. */
export const offerContact = (page: Page, name: string, numbers: string[]): Promise<void> =>
  page.evaluate(
    (contact) => void Object.assign(navigator, { contacts: { select: async () => [contact] } }),
    { name: [name], tel: numbers },
  );

/** Pages through whatever Confirm must show before its pad. */
export async function readThrough(page: Page) {
  const next = confirmSheet(page).getByRole('button', { name: /^(Read on|I understand|7)$/ });
  while ((await next.textContent()) !== '7') await next.click();
}

export async function payAndSee(page: Page, user: TestUser, outcome = 'Payment successful') {
  await expect(confirmSheet(page)).toBeVisible();
  await enterPin(page, user.transactionPin);
  await expect(heading(page, outcome)).toBeVisible();
}

export const saveName = (user: TestUser, phone: string, name: string) =>
  user.api.put(`/top-ups/numbers/${phone}`, { name });

async function settled(user: TestUser, purchase: Parameters<TestUser['pay']>[0]) {
  const { id } = await user.pay(purchase);
  const status = async () => (await user.api.get<{ status: string }>(`/transactions/${id}`)).status;
  await expect.poll(status).not.toBe('pending');
}

export const buyAirtime = (user: TestUser, phone: string, amount: number, network = 'mtn') =>
  settled(user, { type: 'airtime', phone, network, amountKobo: naira(amount) });

export async function buyData(user: TestUser, phone: string, code = MONTHLY_2GB) {
  const { items } = await user.api.get<List<Product>>('/products?category=data');
  const { id, priceKobo } = items.find((product) => product.code === code)!;
  await settled(user, { type: 'data', phone, productId: id, expectedTotalKobo: priceKobo });
}
