// Reading a transaction, and the changes to one that move no money.
import type { Db, Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { TransactionRow } from './tables';

export const findTransactionRow = (db: Db, id: string): Promise<TransactionRow | undefined> =>
  db.selectFrom('transactions').selectAll().where('id', '=', id).executeTakeFirst();

const writeOutcomes = statement(`
  WITH done AS (
    DELETE FROM orders WHERE transaction_id = ANY ($1::uuid[]) RETURNING transaction_id, sent_at
  )
  UPDATE transactions SET status = new.status, detail = new.detail, partner_ref = "partnerRef",
    sealed_voucher = "sealedVoucher", updated_at = greatest($3, updated_at),
    sent_at = coalesce(done.sent_at, transactions.sent_at)
  FROM json_to_recordset($2) AS new (
    id uuid, status text, detail jsonb, "partnerRef" text, "sealedVoucher" text
  ) LEFT JOIN done ON transaction_id = new.id
  WHERE transactions.id = new.id AND transactions.id = ANY ($1::uuid[])`);

/** Saves decided transactions, whose wallets are locked, and ends their orders. */
export async function saveOutcomes(tx: Tx, now: Date, rows: TransactionRow[]): Promise<void> {
  if (rows.length === 0) return;
  const outcomes = rows.map(({ id, status, detail, partnerRef, sealedVoucher }) => ({
    id,
    status,
    detail,
    partnerRef,
    sealedVoucher,
  }));
  await writeOutcomes(
    tx,
    rows.map(({ id }) => id),
    JSON.stringify(outcomes),
    now,
  );
}

/** Gives a recovered payment the reference that a restore made us forget. */
export const restoreReference = (
  db: Db,
  id: string,
  request: Pick<TransactionRow, 'reference' | 'fingerprint'>,
): Promise<TransactionRow> =>
  db
    .updateTable('transactions')
    .set(request)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const isReferenceTaken = async (
  db: Db,
  userId: string,
  reference: string,
): Promise<boolean> =>
  !!(await db
    .selectFrom('transactions')
    .select('id')
    .where(({ and }) => and({ userId, reference }))
    .executeTakeFirst());

const deleteAwaited = statement<{ reference: string }>(`
  DELETE FROM transactions
  WHERE id = $1 AND status = 'pending' AND direction = 'in' AND balance_after_kobo IS NULL
  RETURNING reference`);

/** Clears the row of money that was only awaited, for its outcome to replace. Gives its reference. */
export const dropAwaited = async (tx: Tx, id: string): Promise<string | undefined> =>
  (await deleteAwaited(tx, id))[0]?.reference;
