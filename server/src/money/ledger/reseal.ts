import type { Db } from '../../platform/db/database';
import type { Keyring } from '../../platform/keyring';
import { openVoucher, sealVoucher } from './present';
import type { TransactionRow } from './tables';

/** Moves a transaction's token or gift code to the current key. */
export async function resealVoucher(
  db: Db,
  keys: Keyring,
  row: Pick<TransactionRow, 'id' | 'sealedVoucher'>,
): Promise<void> {
  await db
    .updateTable('transactions')
    .set({ sealedVoucher: sealVoucher(keys, row.id, openVoucher(keys, row)) })
    .where('id', '=', row.id)
    .execute();
}
