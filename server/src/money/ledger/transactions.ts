// Reading a transaction, and the changes to one that move no money.
import type { Db, Tx } from '../../platform/db/database';
import { namedStatement, statement } from '../../platform/db/statement';
import type { TransactionRow } from './tables';

export const findTransactionRow = (db: Db, id: string): Promise<TransactionRow | undefined> =>
  db.selectFrom('transactions').selectAll().where('id', '=', id).executeTakeFirst();

/** The columns that `outcomeOf` fills. */
export const OUTCOME_COLUMNS = `id uuid, "wasPending" boolean, status text, detail jsonb, "partnerRef" text, "sealedVoucher" text`;

/** With `wasPending`, it is saved only if the transaction still is. */
export const outcomeOf = (
  { id, status, detail, partnerRef, sealedVoucher }: TransactionRow,
  wasPending = false,
): object => ({ id, wasPending, status, detail, partnerRef, sealedVoucher });

/** Pieces that save the rows of `outcomes`, whose wallets are locked, and end their orders. */
export const OUTCOME_PIECES = `
  saved AS (
    UPDATE transactions SET status = outcomes.status, detail = outcomes.detail, partner_ref = "partnerRef",
      sealed_voucher = "sealedVoucher", updated_at = greatest($now, updated_at),
      sent_at = coalesce((SELECT sent_at FROM orders WHERE transaction_id = outcomes.id), sent_at)
    FROM outcomes
    WHERE transactions.id = outcomes.id AND transactions.id = ANY (ARRAY (SELECT id FROM outcomes))
      AND (transactions.status = 'pending' OR NOT "wasPending")
    RETURNING outcomes.*, created_at
  ), ended AS (
    DELETE FROM orders WHERE transaction_id = ANY (ARRAY (SELECT id FROM saved))
  )`;

const writeOutcomes = namedStatement(`
  WITH outcomes AS (SELECT * FROM json_to_recordset($outcomes) AS outcome (${OUTCOME_COLUMNS})),
  ${OUTCOME_PIECES} SELECT`);

export async function saveOutcomes(tx: Tx, now: Date, rows: TransactionRow[]): Promise<void> {
  await writeOutcomes(tx, { now, outcomes: JSON.stringify(rows.map((row) => outcomeOf(row))) });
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
