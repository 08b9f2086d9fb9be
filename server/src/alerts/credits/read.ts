import type { Credit, CreditsQuery, Handover } from '@money-transfer/core/alerts/credits/api';
import type { Page } from '@money-transfer/core/common/api';
import { after, DAY_MS, startOfWatDay } from '@money-transfer/core/common/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { TransactionRow } from '../../money/ledger/tables';
import type { Db } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { olderThan, pageFrom } from '../../platform/http/paging';
import { notFound } from '../../platform/http/refusal';

/**
 * The rows of `transactions` that someone sent from a bank. Refunds and swaps are of other types.
 * Money back from a card, or assigned by the operator, has no partner's reference.
 */
export const IS_CREDIT = `type = 'credit' AND partner_ref IS NOT NULL
  AND balance_after_kobo IS NOT NULL AND detail -> 'recoveryId' IS NULL`;

export interface CreditRow extends Pick<
  TransactionRow,
  'id' | 'amountKobo' | 'counterparty' | 'createdAt'
> {
  handedOverAt: Date | null;
  handedOverBy: Handover['by'] | null;
  note: string | null;
}

export function presentCredit(row: CreditRow): Credit {
  const { id, amountKobo, counterparty, createdAt, handedOverAt, handedOverBy, note } = row;
  return {
    id,
    amountKobo,
    senderName: counterparty.name,
    senderBank: counterparty.bankName ?? null,
    createdAt: createdAt.toISOString(),
    handover: handedOverAt &&
      handedOverBy && { at: handedOverAt.toISOString(), by: handedOverBy, note },
  };
}

type CreditsOf = SelectQueryBuilder<Tables & { credits: CreditRow }, 'credits', object>;

/** A user's credits as a table of `CreditRow`, for a caller to narrow, list or add up. */
export function creditsOf(db: Db, userId: string, day?: string): CreditsOf {
  const credits = db.selectFrom(
    sql<CreditRow>`(
      SELECT id, amount_kobo, counterparty, created_at, handed_over_at, handed_over_by, note
      FROM transactions LEFT JOIN credit_handovers ON transaction_id = id
      WHERE transactions.user_id = ${userId} AND ${sql.raw(IS_CREDIT)}
    )`.as('credits'),
  );
  if (!day) return credits;
  const start = startOfWatDay(day);
  return credits.where('createdAt', '>=', start).where('createdAt', '<', after(start, DAY_MS));
}

export async function listCredits(
  db: Db,
  userId: string,
  { day, status, cursor, limit }: CreditsQuery,
): Promise<Page<Credit>> {
  let query = creditsOf(db, userId, day).selectAll();
  if (status) query = query.where('handedOverAt', status === 'open' ? 'is' : 'is not', null);
  if (cursor) query = query.where(olderThan(cursor, 'transactions'));
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageFrom(rows, limit, presentCredit);
}

export async function readCredit(db: Db, userId: string, id: string): Promise<Credit> {
  const row = await creditsOf(db, userId).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('payment');
  return presentCredit(row);
}
