import type { Report } from '@money-transfer/core/partners/orders';
import type { Booking } from '../../money/deps';
import type { FlagRow } from '../../money/flags/tables';
import type { TransactionRow } from '../../money/ledger/tables';
import { findTransactionRow } from '../../money/ledger/transactions';
import type { Db } from '../../platform/db/database';

/** How the operator ends a flagged item. */
export type Decision =
  | { action: 'settle'; delivery?: Report['delivery'] }
  | { action: 'refund' }
  | { action: 'assign'; phone: string; amountKobo?: number }
  | { action: 'recover'; amountKobo?: number; delivery?: Report['delivery'] }
  | { action: 'dismiss' };

/** Carries a decision out, with the flag's wallet locked, and gives the resolution in words. */
export type Resolver = (booking: Booking, flag: FlagRow, decision: Decision) => Promise<string>;

export const DISMISSED = 'Dismissed. No money moved.';

/** A flag on a refund is about the payment that it refunded. */
export async function flaggedTransaction(
  db: Db,
  { transactionId }: FlagRow,
): Promise<TransactionRow | undefined> {
  const row = transactionId ? await findTransactionRow(db, transactionId) : undefined;
  return row?.type === 'reversal' && row.parentId ? findTransactionRow(db, row.parentId) : row;
}
