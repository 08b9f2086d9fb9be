import type { Transaction, Valuables } from '@money-transfer/core/api/transactions';
import type { Keyring } from '../keyring';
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

export const sealValuables = (keys: Keyring, transactionId: string, valuables: Valuables): string =>
  keys.seal(`valuables:${transactionId}`, valuables);

export function openValuables(
  keys: Keyring,
  { id, sealedValuables }: Pick<TransactionRow, 'id' | 'sealedValuables'>,
): Valuables {
  if (!sealedValuables) return {};
  const valuables = keys.open<Valuables>(`valuables:${id}`, sealedValuables);
  if (!valuables) throw new Error(`No secret key opens what transaction ${id} delivered.`);
  return valuables;
}
