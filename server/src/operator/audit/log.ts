import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import type { AuditRow } from './tables';

export type AuditEntry = Pick<AuditRow, 'actor' | 'action' | 'subject'> &
  Partial<Pick<AuditRow, 'detail'>>;

/** Notes what an agent or operator did. Pass the transaction that does it, so both commit or neither. */
export async function recordAudit(db: Db, now: Date, entry: AuditEntry): Promise<void> {
  await db
    .insertInto('auditLog')
    .values({ ...entry, detail: entry.detail ?? {}, id: newId(), createdAt: now })
    .execute();
}
