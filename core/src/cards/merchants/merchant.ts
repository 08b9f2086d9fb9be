// Who is behind a charge, and whether two charges are one merchant's.
import type { MerchantNote } from './api';
import { categoryOf, type Category } from './categories';
import { readDescriptor } from './descriptor';
import { areAlike, areSpeltAlike } from './likeness';

interface SellerFacts {
  merchant: string;
  merchantId?: string | null;
  category?: string | null;
}

/** What the issuer says of a merchant. A bare string is its descriptor alone. */
export type Seller = string | SellerFacts;

export interface Merchant {
  name: string;
  category: Category;
}

const factsOf = (seller: Seller): SellerFacts =>
  typeof seller === 'string' ? { merchant: seller } : seller;

const isSetApart = (merchant: string, notes: MerchantNote[]): boolean =>
  notes.some((note) => note.apart && areSpeltAlike(note.merchant, merchant));

/** By their words alone, unless the holder has set one of them apart. */
export const readsAs = (one: string, other: string, notes: MerchantNote[]): boolean =>
  areAlike(one, other) &&
  (areSpeltAlike(one, other) || !(isSetApart(one, notes) || isSetApart(other, notes)));

/** The descriptor that stands for this one's merchant. */
export const standIn = (merchant: string, notes: MerchantNote[]): string =>
  notes.find((note) => note.sameAs && readsAs(note.merchant, merchant, notes))?.sameAs ?? merchant;

function shareAnId(one: SellerFacts, other: SellerFacts): boolean {
  // Some acquirers fill the field with zeros.
  if (one.merchantId !== other.merchantId || !/[^0\s]/.test(one.merchantId ?? '')) return false;
  if (one.category && other.category && one.category !== other.category) return false;
  const both = [readDescriptor(one.merchant), readDescriptor(other.merchant)];
  return !both.some(({ mayShareId }) => mayShareId) && !both.every(({ category }) => category);
}

export function isSameMerchant(one: Seller, other: Seller, notes: MerchantNote[] = []): boolean {
  const [first, second] = [factsOf(one), factsOf(other)];
  if (readsAs(standIn(first.merchant, notes), standIn(second.merchant, notes), notes)) return true;
  const isCorrected = notes.some(
    (note) =>
      (note.apart ?? note.unjoined) &&
      [first, second].some(({ merchant }) => areAlike(note.merchant, merchant)),
  );
  return !isCorrected && shareAnId(first, second);
}

export function describeMerchant(seller: Seller, notes: MerchantNote[] = []): Merchant {
  const { merchant, category } = factsOf(seller);
  const main = standIn(merchant, notes);
  const read = readDescriptor(main);
  const given = notes.find((note) => note.name && readsAs(note.merchant, main, notes))?.name;
  const coded = categoryOf(category);
  return {
    name: given ?? read.name,
    // A bookmaker's code outranks any name that it takes.
    category: coded === 'betting' ? coded : (read.category ?? coded),
  };
}

export const includesMerchant = (
  merchants: string[],
  seller: Seller,
  notes: MerchantNote[] = [],
): boolean => merchants.some((listed) => isSameMerchant(listed, seller, notes));

/** One group for each merchant, in the order given. */
export function groupByMerchant<Item extends { merchant: string }>(
  items: Item[],
  notes: MerchantNote[],
): [Item, ...Item[]][] {
  const groups: { main: string; items: [Item, ...Item[]] }[] = [];
  for (const item of items) {
    const main = standIn(item.merchant, notes);
    const group = groups.find((earlier) => readsAs(earlier.main, main, notes));
    if (group) group.items.push(item);
    else groups.push({ main, items: [item] });
  }
  return groups.map((group) => group.items);
}
