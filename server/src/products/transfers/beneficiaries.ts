import type { Beneficiary } from '@money-transfer/core/transfers/api';
import { lockWallet } from '../../money/ledger/lock';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { notFound, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { Deps } from '../../platform/platform';
import type { BankAccount } from './banks';

const MAX_BENEFICIARIES = 200;

const present = (row: Tables['beneficiaries']): Beneficiary => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function listBeneficiaries(db: Db, userId: string): Promise<Beneficiary[]> {
  const rows = await db
    .selectFrom('beneficiaries')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(present);
}

export const saveBeneficiary = (
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
  account: BankAccount,
): Promise<Beneficiary> =>
  transact(db, async (tx) => {
    await lockWallet(tx, userId);
    const row = await tx
      .insertInto('beneficiaries')
      .values({ ...account, id: newId(), userId, createdAt: clock.now() })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'bankCode', 'accountNumber']).doUpdateSet(account),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if ((await listBeneficiaries(tx, userId)).length > MAX_BENEFICIARIES) {
      throw refused(
        'too_many',
        `You can save ${MAX_BENEFICIARIES} beneficiaries. Remove one first.`,
      );
    }
    return present(row);
  });

export async function removeBeneficiary(db: Db, userId: string, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('beneficiaries')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!numDeletedRows) throw notFound('beneficiary');
}
