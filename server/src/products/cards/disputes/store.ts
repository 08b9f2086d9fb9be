import type { Dispute } from '@money-transfer/core/cards/disputes/api';
import type { Page } from '@money-transfer/core/common/api';
import { sumKobo } from '@money-transfer/core/money/naira';
import type { Db, Tx } from '../../../platform/db/database';
import { readPage } from '../../../platform/http/paging';
import type { DisputeRow } from './tables';

const PAGE_SIZE = 25;

export const refundedKobo = ({ refunds }: Pick<DisputeRow, 'refunds'>): number =>
  sumKobo(Object.values(refunds));

export const presentDispute = (row: DisputeRow): Dispute => ({
  ...row,
  refundedKobo: refundedKobo(row),
  createdAt: row.createdAt.toISOString(),
  submittedAt: row.submittedAt?.toISOString() ?? null,
  decidedAt: row.decidedAt?.toISOString() ?? null,
});

type Filter = Partial<Pick<DisputeRow, 'id' | 'userId' | 'transactionId' | 'status'>>;

export const findDispute = (db: Db, filter: Filter): Promise<DisputeRow | undefined> =>
  db
    .selectFrom('cardDisputes')
    .selectAll()
    .where((where) => where.and(filter))
    .executeTakeFirst();

export function listDisputes(db: Db, filter: Filter, cursor?: string): Promise<Page<Dispute>> {
  const query = db
    .selectFrom('cardDisputes')
    .selectAll()
    .where((where) => where.and(filter));
  return readPage(query, { cursor, size: PAGE_SIZE }, presentDispute);
}

/** Its user's wallet must be locked. */
export async function saveDispute(tx: Tx, dispute: DisputeRow): Promise<void> {
  await tx
    .insertInto('cardDisputes')
    .values(dispute)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(dispute))
    .execute();
}
