import type {
  Product,
  ProductCategory,
  ProductQuery,
} from '@money-transfer/core/money/api/products';
import { isOnSale } from '@money-transfer/core/business/terms';
import type { Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { refused, type Refusal } from '../../platform/http/refusal';
import type { ProductRow } from './tables';
import { MAX_AMOUNT_KOBO } from '@money-transfer/core/money/naira';
import type { Business } from '@money-transfer/core/business/api';

export const presentProduct = (row: ProductRow): Product => ({
  ...row,
  minKobo: row.priceKobo ?? 1,
  maxKobo: row.priceKobo ?? MAX_AMOUNT_KOBO,
});

/** Leaves out what the operator does not sell, and holds open amounts to the operator's limits. */
export const asSoldBy = (business: Business, products: Product[]): Product[] =>
  products
    .filter(({ category }) => isOnSale(business, category))
    .map((product) =>
      product.priceKobo === null
        ? {
            ...product,
            ...business.limits[product.category === 'airtime' ? 'airtime' : 'electricity'],
          }
        : product,
    );

export async function listProducts(
  db: Db,
  { category, provider }: ProductQuery,
): Promise<Product[]> {
  let query = db.selectFrom('products').selectAll().where('active', '=', true);
  if (category) query = query.where('category', '=', category);
  if (provider) query = query.where('provider', '=', provider);
  const rows = await query.orderBy('provider').orderBy('priceKobo').orderBy('name').execute();
  return rows.map(presentProduct);
}

export type PricedProduct = ProductRow & { priceKobo: number };

const selectPriced = statement<PricedProduct>(
  'SELECT * FROM products WHERE id = $1 AND category = $2 AND price_kobo IS NOT NULL',
);

export const unknownProduct = (field = 'productId'): Refusal =>
  refused('unknown_product', 'Choose one from the list.', { field });

/** A fixed-price product at today's price. A withdrawn one is refused, with any replacement. */
export async function productOnSale(
  db: Db,
  category: ProductCategory,
  id: string,
  findReplacementId?: (withdrawn: PricedProduct) => Promise<string | undefined>,
): Promise<PricedProduct> {
  const [product] = await selectPriced(db, id, category);
  if (!product) throw unknownProduct();
  if (product.active) return product;
  throw refused('product_withdrawn', `${product.name} is no longer on sale. Choose another.`, {
    field: 'productId',
    replacementId: await findReplacementId?.(product),
  });
}
