// A user's latest top-ups, from which people's pages and routines work everything out.
import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { purchaseIn, type PastPurchase } from '@money-transfer/core/top-ups/rules';
import { after, HOUR_MS } from '@money-transfer/core/common/time';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import type { Db } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';

/** Of airtime and of data, each. */
export const LATEST_READ = 500;

export const EVER = new Date(0);

type Common = Pick<
  TransactionRow,
  'id' | 'userId' | 'reference' | 'status' | 'amountKobo' | 'createdAt'
>;

export interface Bought extends Common {
  purchase: TopUpPurchase;
  /** Delivered, or on its way. */
  stands: boolean;
  /** Counted from delivery. A pending bundle counts from its payment. */
  bundle?: { endsAt: Date; validityHours: number };
}

const selectLatest = statement<Common & PastPurchase & { updatedAt: Date }>(`
  SELECT latest.* FROM unnest($1::uuid[], $2::timestamptz[]) AS wanted (owner_id, since),
    unnest('{airtime,data}'::text[]) AS kind, LATERAL (
      SELECT id, user_id, reference, type, status, amount_kobo, counterparty, detail, created_at, updated_at
      FROM transactions WHERE user_id = owner_id AND type = kind AND created_at >= since
      ORDER BY created_at DESC, id DESC LIMIT ${LATEST_READ}
    ) AS latest
  ORDER BY created_at DESC, id DESC`);

/** Newest first, failures included. `since` says for each user how far back to read. */
export async function readPurchases(db: Db, since: Map<string, Date>): Promise<Bought[]> {
  const rows = await selectLatest(db, [...since.keys()], [...since.values()]);
  return rows.map((row) => {
    const { id, userId, reference, status, amountKobo, createdAt, updatedAt } = row;
    const { validityHours } = row.detail;
    return {
      id,
      userId,
      reference,
      status,
      amountKobo,
      createdAt,
      purchase: stored(purchaseIn(row)),
      stands: status === 'successful' || status === 'pending',
      bundle: validityHours
        ? { validityHours, endsAt: after(updatedAt, validityHours * HOUR_MS) }
        : undefined,
    };
  });
}

export type BoughtBundle = Bought & Required<Pick<Bought, 'bundle'>>;

/** Of one number's purchases, the bundle that ends last. */
export const longestLasting = (purchases: Bought[]): BoughtBundle | undefined =>
  purchases
    .filter((bought): bought is BoughtBundle => bought.stands && !!bought.bundle)
    .sort((a, b) => b.bundle.endsAt.getTime() - a.bundle.endsAt.getTime())[0];

/** Keeps the order of the items within each group, and of the groups' first items. */
export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item]);
  }
  return groups;
}
