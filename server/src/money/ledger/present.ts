import type { Transaction, Voucher } from '@money-transfer/core/money/api/transactions';
import type { Keyring } from '../../platform/keyring';
import type { TransactionRow } from './tables';

/** A transaction as lists, agents and alerts may see it: without its token or gift code. */
export const presentTransaction = (row: TransactionRow): Transaction => ({
  id: row.id,
  userId: row.userId,
  reference: row.reference,
  type: row.type,
  amountKobo: row.amountKobo,
  feeKobo: row.feeKobo,
  direction: row.direction,
  status: row.status,
  counterparty: row.counterparty,
  detail: row.detail,
  partnerRef: row.partnerRef,
  balanceAfterKobo: row.balanceAfterKobo,
  parentId: row.parentId,
  sentAt: row.sentAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** Part of the stored format: a box opens only under the purpose that sealed it. */
const purposeOf = (transactionId: string): string => `valuables:${transactionId}`;

export const sealVoucher = (keys: Keyring, transactionId: string, voucher: Voucher): string =>
  keys.seal(purposeOf(transactionId), voucher);

export function openVoucher(
  keys: Keyring,
  { id, sealedVoucher }: Pick<TransactionRow, 'id' | 'sealedVoucher'>,
): Voucher {
  if (!sealedVoucher) return {};
  const voucher = keys.open<Voucher>(purposeOf(id), sealedVoucher);
  if (!voucher) throw new Error(`No secret key opens what transaction ${id} delivered.`);
  return voucher;
}
