// The world that each file of top-up tests starts from.
import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { beforeEach } from 'vitest';
import { ok, sharedWorld } from '../harness';
import { TRANSACTION_PIN } from '../users';

// No call times out, so a network that hangs keeps its whole lane for as long as the test runs.
export const world = sharedWorld({ settings: { partnerTimeoutMs: 10 * MINUTE_MS } });
beforeEach(() => world.control('top-ups/reset', {}));

export const MUM = '+2348035550101';
export const DAD = '+2348055550202';
export const MONTHLY_2GB = 'mtn-2048mb-720h';
export const PATIENCE = { timeout: 60_000, interval: 50 };

export const richUser = () => world.createUser({ balanceKobo: naira(50_000) });
export const products = async (user, query) => (await ok(user.api.get(`/products?${query}`))).items;
export const bundle = async (user, code = MONTHLY_2GB) =>
  (await products(user, 'category=data')).find((product) => product.code === code);
export const data = (user, { id, priceKobo }, phone = MUM) =>
  user.payment({ type: 'data', productId: id, phone, expectedTotalKobo: priceKobo });
export const airtimeLine = (phone, amount, network = 'mtn') => ({
  type: 'airtime',
  phone,
  network,
  amountKobo: naira(amount),
});
export const batch = (lines, total) => ({
  pin: TRANSACTION_PIN,
  expectedTotalKobo: naira(total),
  lines: lines.map((line) => ({ ...line, reference: randomUUID() })),
});
export const get = (user, path) => ok(user.api.get(`/top-ups/${path}`));
export const statusOf = async (user, { id }) => (await user.transaction(id)).status;

export async function paid(user, body) {
  const { id } = await ok(user.pay(body));
  await world.idle();
  return user.transaction(id);
}
