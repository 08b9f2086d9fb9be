// Who is behind a charge, and whether two charges are one merchant's.
import { merchantKey } from '../rules';
import { categoryOf, type Category } from './categories';

/** What the issuer says of a merchant. A bare string is its descriptor alone. */
export type Seller =
  string | { merchant: string; merchantId?: string | null; category?: string | null };

export interface Merchant {
  name: string;
  category: Category;
}

const factsOf = (seller: Seller): Exclude<Seller, string> =>
  typeof seller === 'string' ? { merchant: seller } : seller;

export function describeMerchant(seller: Seller): Merchant {
  const { merchant, category } = factsOf(seller);
  return { name: merchant, category: categoryOf(category) };
}

export const isSameMerchant = (one: Seller, other: Seller): boolean =>
  merchantKey(factsOf(one).merchant) === merchantKey(factsOf(other).merchant);
