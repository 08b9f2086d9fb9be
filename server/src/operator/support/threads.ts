import type { Page } from '@money-transfer/core/common/api';
import type { Ticket, TicketThread } from '@money-transfer/core/support/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { Db } from '../../platform/db/database';
import { readPage } from '../../platform/http/paging';
import { notFound } from '../../platform/http/refusal';
import { presentTransaction } from '../../money/ledger/present';
import type { TicketRow } from './tables';

const PAGE_SIZE = 30;

const presentTicket = (row: TicketRow): Ticket => ({
  id: row.id,
  userId: row.userId,
  subject: row.subject,
  status: row.status,
  transactionId: row.transactionId,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** A ticket's id, with the user whose it must be. An agent may reach anyone's. */
export interface TicketKey {
  id: string;
  userId?: string;
}

export async function findTicket(
  db: Db,
  { id, userId }: TicketKey,
  { lock = false } = {},
): Promise<TicketRow> {
  const ticket = await db
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!ticket || (userId && ticket.userId !== userId)) throw notFound('ticket');
  return ticket;
}

export function listTickets(db: Db, userId: string, cursor?: string): Promise<Page<Ticket>> {
  const query = db.selectFrom('tickets').selectAll().where('userId', '=', userId);
  return readPage(query, { cursor, size: PAGE_SIZE }, presentTicket);
}

/** Never with its token or gift code, so agents may see it. */
export async function findTransaction(db: Db, id: string): Promise<Transaction | undefined> {
  const row = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && presentTransaction(row);
}

export async function readThread(db: Db, key: TicketKey): Promise<TicketThread> {
  const ticket = await findTicket(db, key);
  const messages = await db
    .selectFrom('ticketMessages as message')
    .leftJoin('agents', 'agents.id', 'agentId')
    .select(['message.id', 'ticketId', 'author', 'name as agentName', 'body', 'message.createdAt'])
    .where('ticketId', '=', ticket.id)
    .orderBy('position')
    .execute();
  const transaction = ticket.transactionId ? await findTransaction(db, ticket.transactionId) : null;
  return {
    ...presentTicket(ticket),
    messages: messages.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    transaction: transaction ?? null,
  };
}
