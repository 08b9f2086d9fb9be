// Card purchases and refunds, as History has them.
import type { MerchantHistory } from '@money-transfer/core/cards/disputes/api';
import type { MerchantNote } from '@money-transfer/core/cards/merchants/api';
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { sumKobo } from '@money-transfer/core/money/naira';
import type { TransactionRow } from '../../../money/ledger/tables';
import { findTransactionRow } from '../../../money/ledger/transactions';
import { stored } from '../../../money/payment-kind';
import type { Db } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { notFound } from '../../../platform/http/refusal';
import { readNotes } from '../merchants/directory';

const READ_BACK = 500;

export interface Charge {
  clearingId: string;
  authorisationId?: string | null;
  merchant: string;
  amountKobo: number;
  createdAt: Date;
}

export const chargeOf = (row: TransactionRow): Charge => ({
  clearingId: stored(row.partnerRef),
  authorisationId: row.detail.authorisationId,
  merchant: row.counterparty.name,
  amountKobo: row.amountKobo,
  createdAt: row.createdAt,
});

export async function findOwnPurchase(db: Db, userId: string, id: string): Promise<TransactionRow> {
  const row = await findTransactionRow(db, id);
  if (row?.userId !== userId || row.type !== 'card_spend') throw notFound('purchase');
  return row;
}

export const selectPurchaseByClearing = statement<TransactionRow>(`
  SELECT * FROM transactions
  WHERE user_id = (SELECT user_id FROM cards WHERE id = $1) AND type = 'card_spend' AND partner_ref = $2
  ORDER BY created_at DESC LIMIT 1`);

/** Newest first, on any of the user's cards. */
export const latestOf = (
  db: Db,
  userId: string,
  type: 'card_spend' | 'card_refund',
): Promise<TransactionRow[]> =>
  db
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', userId)
    .where('type', '=', type)
    .orderBy('createdAt', 'desc')
    .limit(READ_BACK)
    .execute();

const atMerchant = (purchases: Charge[], merchant: string, notes: MerchantNote[]): Charge[] =>
  purchases.filter((purchase) => isSameMerchant(purchase.merchant, merchant, notes));

/** A purchase, with what it takes to tell its refunds from those of the user's others. */
export interface Setting {
  purchase: Charge;
  /** At the same merchant. */
  others: Charge[];
  notes: MerchantNote[];
}

/** Reads once what the settings of any number of the user's purchases need. */
export async function settingsOf(
  db: Db,
  userId: string,
): Promise<(row: TransactionRow) => Setting> {
  const notes = await readNotes(db, userId);
  const purchases = (await latestOf(db, userId, 'card_spend')).map(chargeOf);
  return (row) => {
    const purchase = chargeOf(row);
    const rest = purchases.filter(({ clearingId }) => clearingId !== purchase.clearingId);
    return { purchase, others: atMerchant(rest, purchase.merchant, notes), notes };
  };
}

export async function historyAt(
  db: Db,
  userId: string,
  merchant: string,
  before: Date,
): Promise<MerchantHistory> {
  const purchases = (await latestOf(db, userId, 'card_spend')).map(chargeOf);
  const earlier = atMerchant(purchases, merchant, await readNotes(db, userId)).filter(
    ({ createdAt }) => createdAt < before,
  );
  return {
    count: earlier.length,
    totalKobo: sumKobo(earlier.map(({ amountKobo }) => amountKobo)),
    lastAt: earlier[0]?.createdAt.toISOString() ?? null,
  };
}
