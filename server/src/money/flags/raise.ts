import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import type { FlagRow } from './tables';

export type NewFlag = Pick<FlagRow, 'kind' | 'subject' | 'summary'> &
  Partial<Pick<FlagRow, 'userId' | 'transactionId' | 'amountKobo'>>;

export async function raiseFlag(db: Db, now: Date, flag: NewFlag): Promise<void> {
  await db
    .insertInto('flags')
    .values({ ...flag, id: newId(), createdAt: now })
    .onConflict((conflict) => conflict.columns(['kind', 'subject']).doNothing())
    .execute();
}
