import type { TopUp, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { isBundle, nearestBundle, type Bundle } from '@money-transfer/core/top-ups/bundles';
import { NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import {
  listProducts,
  presentProduct,
  unknownProduct,
  type PricedProduct,
} from '../../../money/catalogue/products';
import type { Db } from '../../../platform/db/database';
import { requireAmount } from '../../../money/payment-kind';
import type { Deps } from '../../../platform/platform';

/** A bundle of a network that we do not serve would have no lane, and so is not sold. */
export function networkOf({ provider }: PricedProduct): Network {
  const network = NETWORKS.find((candidate) => candidate === provider);
  if (!network) throw unknownProduct();
  return network;
}

export const bundlesOnSale = async (db: Db, provider?: string): Promise<Bundle[]> =>
  (await listProducts(db, { category: 'data', provider })).filter(isBundle);

export const findReplacement = async (db: Db, row: PricedProduct): Promise<Bundle | undefined> =>
  nearestBundle(
    { ...presentProduct(row), priceKobo: row.priceKobo },
    await bundlesOnSale(db, row.provider),
  );

export async function findBundles(db: Db, ids: string[]): Promise<Bundle[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('id', 'in', ids)
    .where('provider', 'in', NETWORKS)
    .execute();
  return rows.map(presentProduct).filter(isBundle);
}

/** Each purchase at today's price, in order. Undefined where it names no bundle of ours. */
export async function priceToday(db: Db, lines: TopUpPurchase[]): Promise<(TopUp | undefined)[]> {
  const ids = lines.flatMap((line) => (line.type === 'data' ? line.productId : []));
  const bundles = await findBundles(db, ids);
  const onSale = bundles.every(({ active }) => active) ? [] : await bundlesOnSale(db);

  return lines.map((line) => {
    if (line.type === 'airtime') return line;
    const bundle = bundles.find(({ id }) => id === line.productId);
    return (
      bundle && {
        phone: line.phone,
        network: networkOf(bundle),
        amountKobo: bundle.priceKobo,
        bundle,
        replacement: bundle.active ? undefined : nearestBundle(bundle, onSale),
      }
    );
  });
}

/** Like `priceToday`, but a line whose plan we never knew is refused at its field. */
export async function quoteLines(db: Db, lines: TopUpPurchase[]): Promise<TopUp[]> {
  return (await priceToday(db, lines)).map((topUp, index) => {
    if (!topUp) throw unknownProduct(`lines.${index}.productId`);
    return topUp;
  });
}

export function requireAirtimeAmounts(deps: Deps<'business'>, lines: TopUpPurchase[]): void {
  lines.forEach((line, index) => {
    if (line.type !== 'airtime') return;
    requireAmount(deps, 'airtime', line.amountKobo, `lines.${index}.amountKobo`);
  });
}
