import type { Db, Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { newId } from '../../platform/ids';
import type { FlagKind, FlagRow } from './tables';

export type NewFlag = Pick<FlagRow, 'kind' | 'subject' | 'summary'> &
  Partial<Pick<FlagRow, 'userId' | 'transactionId' | 'partner' | 'amountKobo'>>;

/** Ending one of these books a loss, so however often it is told, there is no second. */
const LOSSES: FlagKind[] = ['success_after_refund', 'forgotten_payment'];

const insertFlag = statement<{ id: string }>(`
  INSERT INTO flags (id, kind, subject, summary, user_id, transaction_id, partner, amount_kobo, created_at)
  SELECT new.*, $2 FROM json_to_record($1) AS new (
    id uuid, kind text, subject text, summary text, "userId" uuid, "transactionId" uuid, partner text,
    "amountKobo" bigint
  )
  WHERE NOT EXISTS (
    SELECT FROM flags AS earlier WHERE subject = new.subject AND kind = new.kind AND NOT cleared
      AND ($3 OR $4 AND summary = new.summary)
  )
  ON CONFLICT DO NOTHING RETURNING id`);

/**
 * Opens a flag, unless the same one is open, and gives its id if it did. A problem that comes back
 * is flagged again. One that is only `reread`, as on a statement, is not once a person has ended it.
 */
export async function raiseFlag(
  db: Db,
  now: Date,
  flag: NewFlag,
  { reread = false } = {},
): Promise<string | undefined> {
  const row = JSON.stringify({ ...flag, id: newId() });
  return (await insertFlag(db, row, now, LOSSES.includes(flag.kind), reread))[0]?.id;
}

// One that is locked is being ended by the operator.
const clearOpen = statement(`
  UPDATE flags SET resolved_at = $3, resolution = $4, cleared = true WHERE id = ANY (ARRAY (
    SELECT id FROM flags WHERE subject = ANY ($2::text[]) AND kind = ANY ($1::text[]) AND resolved_at IS NULL
    FOR NO KEY UPDATE SKIP LOCKED
  ))`);

/** Ends the open flags of a problem that has gone away. */
export async function clearFlags(
  db: Db,
  now: Date,
  { kinds, subjects }: { kinds: FlagKind[]; subjects: string[] },
  resolution: string,
): Promise<void> {
  if (subjects.length > 0) await clearOpen(db, kinds, subjects, now, resolution);
}

export async function resolveFlag(
  tx: Tx,
  now: Date,
  id: string,
  resolution: string,
): Promise<void> {
  await tx
    .updateTable('flags')
    .set({ resolvedAt: now, resolution, cleared: false })
    .where('id', '=', id)
    .execute();
}
