import type { Page } from '@money-transfer/core/common/api';
import { after, DAY_MS, startOfWatDay } from '@money-transfer/core/common/time';
import type { HistoryQuery, Transaction } from '@money-transfer/core/money/api/transactions';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { olderThan, pageFrom } from '../../platform/http/paging';
import { malformed, notFound } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { openVoucher, presentTransaction } from '../ledger/present';

const isDay = (bound: string): boolean => !bound.includes('T');
const startOf = (bound: string): Date => (isDay(bound) ? startOfWatDay(bound) : new Date(bound));
/** Just past it, since a transaction's time is finer than a millisecond. */
const endOf = (bound: string): Date => after(startOf(bound), isDay(bound) ? DAY_MS : 1);

export async function listTransactions(
  db: Db,
  userId: string,
  { type, status, from, to, reference, cursor, limit }: HistoryQuery,
): Promise<Page<Transaction>> {
  if (from && to && startOf(from) >= endOf(to)) {
    throw malformed('The start date is after the end date.', 'from');
  }
  let query = db.selectFrom('transactions').selectAll().where('userId', '=', userId);
  if (type) query = query.where('type', '=', type);
  if (status)
    query = query.where('status', 'in', status === 'failed' ? [status, 'reversed'] : [status]);
  if (from) query = query.where('createdAt', '>=', startOf(from));
  if (to) query = query.where('createdAt', '<', endOf(to));
  if (cursor) query = query.where(olderThan(cursor, 'transactions'));

  query = query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);

  let rows = await (reference ? query.where('reference', '=', reference) : query).execute();
  if (reference && rows.length === 0) {
    const swapReference = sql<string>`detail ->> 'swapReference'`;
    rows = await query.where('type', '=', 'swap').where(swapReference, '=', reference).execute();
  }
  return pageFrom(rows, limit, presentTransaction);
}

/** One of the user's own transactions in full: its token or gift code, and its next check. */
export async function readTransaction(
  { db, keys }: Deps<'db' | 'keys'>,
  userId: string,
  id: string,
): Promise<Transaction> {
  const row = await db
    .selectFrom('transactions')
    .leftJoin('orders', 'transactionId', 'id')
    .selectAll('transactions')
    .select(['orders.sentAt as orderSentAt', 'orders.dueAt'])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw notFound('transaction');

  const transaction = presentTransaction({ ...row, sentAt: row.orderSentAt ?? row.sentAt });
  // A reversal has paid the money back, so what it bought is no longer the user's to see.
  const voucher = row.status === 'successful' ? openVoucher(keys, row) : {};
  return {
    ...transaction,
    detail: { ...transaction.detail, ...voucher },
    nextCheckAt: row.dueAt?.toISOString(),
  };
}
