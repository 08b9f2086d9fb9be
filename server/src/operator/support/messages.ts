import type { NewMessage } from '@money-transfer/core/support/api';
import type { TicketStatus } from '@money-transfer/core/support/rules';
import type { Db, Tx } from '../../platform/db/database';
import { referenceReused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';

/** Whether the thread already has this very message. */
export async function isResend(db: Db, ticketId: string, sent: NewMessage): Promise<boolean> {
  const earlier = await db
    .selectFrom('ticketMessages')
    .select('body')
    .where('ticketId', '=', ticketId)
    .where('reference', '=', sent.reference)
    .executeTakeFirst();
  if (earlier && earlier.body !== sent.message) throw referenceReused('message');
  return earlier !== undefined;
}

export async function countUserMessages(db: Db, ticketId: string): Promise<number> {
  const { count } = await db
    .selectFrom('ticketMessages')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('ticketId', '=', ticketId)
    .where('author', '=', 'user')
    .executeTakeFirstOrThrow();
  return count;
}

export async function setStatus(
  tx: Tx,
  now: Date,
  ticketId: string,
  status: TicketStatus,
): Promise<void> {
  await tx
    .updateTable('tickets')
    .set({ status, updatedAt: now })
    .where('id', '=', ticketId)
    .execute();
}

/** A user's message opens the ticket, and an agent's answers it. Lock the ticket first. */
export async function appendMessage(
  tx: Tx,
  now: Date,
  ticketId: string,
  { reference, message, agentId }: NewMessage & { agentId?: string },
): Promise<void> {
  const author = agentId ? 'agent' : 'user';
  await tx
    .insertInto('ticketMessages')
    .values({ id: newId(), ticketId, reference, author, agentId, body: message, createdAt: now })
    .execute();
  await setStatus(tx, now, ticketId, agentId ? 'answered' : 'open');
}
