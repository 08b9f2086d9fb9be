// What the console reads. Nothing here opens a token or gift code.
import type { Page } from '@money-transfer/core/common/api';
import type { TicketStatus } from '@money-transfer/core/support/rules';
import type { UserRow } from '../../../identity/tables';
import type { FlagRow } from '../../../money/flags/tables';
import type { WalletRow } from '../../../money/ledger/tables';
import type { Db } from '../../../platform/db/database';
import { readPage } from '../../../platform/http/paging';
import { notFound } from '../../../platform/http/refusal';
import type { TicketRow } from '../tables';

const PAGE_SIZE = 25;

export type Customer = UserRow &
  Pick<WalletRow, 'balanceKobo' | 'debtKobo' | 'virtualAccountNumber'>;
type QueuedTicket = TicketRow & Pick<UserRow, 'firstName' | 'lastName' | 'phone'>;

/** Open tickets come oldest first, as they should be answered. The rest come newest first. */
export async function readQueue(
  db: Db,
  status: TicketStatus,
  afterId?: string,
): Promise<Page<QueuedTicket>> {
  const isOpen = status === 'open';
  let query = db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('tickets')
    .select(['firstName', 'lastName', 'phone'])
    .where('tickets.status', '=', status);
  // Ids count up with time.
  if (afterId) query = query.where('tickets.id', isOpen ? '>' : '<', afterId);
  const rows = await query
    .orderBy('tickets.id', isOpen ? 'asc' : 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

export async function readCustomer(db: Db, id: string): Promise<Customer> {
  const customer = await db
    .selectFrom('users')
    .innerJoin('wallets', 'userId', 'id')
    .selectAll('users')
    .select(['balanceKobo', 'debtKobo', 'virtualAccountNumber'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!customer) throw notFound('customer');
  return customer;
}

export function readOpenFlags(db: Db, cursor?: string): Promise<Page<FlagRow>> {
  const query = db.selectFrom('flags').selectAll().where('resolvedAt', 'is', null);
  return readPage(query, { cursor, size: PAGE_SIZE }, (flag) => flag);
}
