import { formatNaira } from '@money-transfer/core/money/naira';
import { TYPE_LABELS } from '@money-transfer/core/money/transaction';
import { raiseFlag } from '../../money/flags/raise';
import { transact } from '../../platform/db/contention';
import type { Deps } from '../../platform/platform';
import { recordAudit } from '../audit/log';
import type { AuditNote } from '../audit/note';

/** Flags a transaction, named by its id or reference, so that it can be decided. Gives the flag's id. */
export const openFlag = (
  { db, clock }: Deps<'db' | 'clock'>,
  idOrReference: string,
  { actor, reason }: AuditNote,
): Promise<string> =>
  transact(db, async (tx) => {
    const [found, another] = await tx
      .selectFrom('transactions')
      .select(['id', 'userId', 'type', 'status', 'amountKobo'])
      .where((row) => row('id', '=', idOrReference).or('reference', '=', idOrReference))
      .limit(2)
      .execute();
    if (!found) throw new Error(`No transaction has the id or reference ${idOrReference}.`);
    if (another)
      throw new Error('Several transactions have that reference. Give the id from the console.');

    const { id: transactionId, userId, type, status, amountKobo } = found;
    const summary = `${TYPE_LABELS[type]} of ${formatNaira(amountKobo)}, ${status} (${transactionId}): ${reason}`;
    const id = await raiseFlag(tx, clock.now(), {
      kind: 'manual_review',
      subject: transactionId,
      summary,
      userId,
      transactionId,
    });
    if (!id)
      throw new Error('You have flagged that transaction already. See `money-transfer flag list`.');
    await recordAudit(tx, clock.now(), {
      actor,
      action: 'flag.open',
      subject: id,
      detail: { reason, transactionId },
    });
    return id;
  });
