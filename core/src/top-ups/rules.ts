import type { TopUp, TopUpPurchase } from './api';
import type { Transaction } from '../money/api/transactions';
import { bundleSize } from './bundles';
import { formatNairaShort, naira } from '../money/naira';

export const MAX_SAVED_NUMBERS = 1_000;
export const MAX_SAVED_LISTS = 20;
export const MAX_FAVOURITES = 100;

export const purchaseOf = ({ phone, network, amountKobo, bundle }: TopUp): TopUpPurchase =>
  bundle
    ? { type: 'data', phone, productId: bundle.id }
    : { type: 'airtime', phone, network, amountKobo };

export type PastPurchase = Pick<Transaction, 'type' | 'amountKobo' | 'counterparty' | 'detail'>;

/** What a transaction bought, if it was a top-up. */
export function purchaseIn(bought: PastPurchase): TopUpPurchase | undefined {
  const { type, amountKobo, counterparty, detail } = bought;
  const { phone, network } = counterparty;
  if (!phone || !network) return undefined;
  if (type === 'airtime') return { type, phone, network, amountKobo };
  return type === 'data' && detail.productId
    ? { type, phone, productId: detail.productId }
    : undefined;
}

/** Equal for two purchases of the same thing for the same number. */
export const purchaseKey = (purchase: TopUpPurchase): string =>
  purchase.type === 'data'
    ? `${purchase.phone} ${purchase.productId}`
    : `${purchase.phone} ${purchase.network} ${purchase.amountKobo}`;

/** "₦500 airtime" or "2 GB". */
export const topUpLabel = ({ amountKobo, bundle }: TopUp): string =>
  bundle ? bundleSize(bundle) : `${formatNairaShort(amountKobo)} airtime`;

/** The last of these is the first to give up its chip. */
const STANDARD_AMOUNTS_KOBO = [500, 1_000, 200, 100, 2_000, 5_000].map(naira);
const HABIT_MIN_PURCHASES = 2;

/** Six amounts, lowest first. One that was bought twice takes the place of a standard one. */
export function usualAmounts(newestFirstKobo: number[]): number[] {
  const counts = new Map<number, number>();
  for (const amountKobo of newestFirstKobo) {
    counts.set(amountKobo, (counts.get(amountKobo) ?? 0) + 1);
  }
  const habitsKobo = [...counts]
    .filter(([, count]) => count >= HABIT_MIN_PURCHASES)
    .sort(([, a], [, b]) => b - a)
    .map(([amountKobo]) => amountKobo);
  return [...new Set([...habitsKobo, ...STANDARD_AMOUNTS_KOBO])]
    .slice(0, STANDARD_AMOUNTS_KOBO.length)
    .sort((a, b) => a - b);
}
