import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { TYPE_LABELS } from '@money-transfer/core/money/transaction';
import { statement } from '../../platform/db/statement';
import type { Deps } from '../../platform/platform';
import { clearFlags, raiseFlag } from '../flags/raise';
import type { TransactionRow } from '../ledger/tables';

const selectOverdue = statement<TransactionRow>(`
  SELECT transactions.* FROM orders JOIN transactions ON id = transaction_id
  WHERE orders.created_at <= $1
    AND NOT EXISTS (
      SELECT FROM flags WHERE subject = transactions.id::text AND kind = 'pending_too_long' AND resolved_at IS NULL
    )
  LIMIT 5000`);

const selectSettledFlags = statement<{ subject: string }>(`
  SELECT subject FROM flags
  WHERE kind = 'pending_too_long' AND resolved_at IS NULL
    AND NOT EXISTS (SELECT FROM orders WHERE transaction_id = flags.transaction_id)`);

/** The payment stays pending and is still queried. The flag only brings a person to it. */
export async function flagOverduePayments({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  const subjects = (await selectSettledFlags(db)).map(({ subject }) => subject);
  await clearFlags(db, now, { kinds: ['pending_too_long'], subjects }, 'The partner decided it.');
  for (const { id, userId, type, amountKobo } of await selectOverdue(db, after(now, -DAY_MS))) {
    const summary = `${TYPE_LABELS[type]} of ${formatNaira(amountKobo)} has been pending for 24 hours.`;
    await raiseFlag(db, now, {
      kind: 'pending_too_long',
      subject: id,
      transactionId: id,
      userId,
      summary,
    });
  }
}
