// What the console reads. Nothing here opens a token or gift code.
import type { Page } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { TicketStatus } from '@money-transfer/core/support/rules';
import { sql } from 'kysely';
import type { UserRow } from '../../../identity/tables';
import type { FlagRow } from '../../../money/flags/tables';
import { presentTransaction } from '../../../money/ledger/present';
import type { TransactionRow, WalletRow } from '../../../money/ledger/tables';
import type { Db } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { readPage } from '../../../platform/http/paging';
import { notFound } from '../../../platform/http/refusal';
import type { TicketRow } from '../tables';

const PAGE_SIZE = 25;
const CLOSED = sql.lit('closed' as const);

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

/** A number has one open account at most, and any that were closed before it. */
export const usersWithPhone = (db: Db, phone: string): Promise<UserRow[]> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    // Spelled out because each half has its own index.
    .where((row) => row('status', '<>', CLOSED).or('status', '=', CLOSED))
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();

// A payout from before 1.2.0 has a reference that is not its swap's.
const selectBySwapReference = statement<TransactionRow>(`
  SELECT transactions.* FROM swaps JOIN transactions ON transactions.id = transaction_id
  WHERE swaps.reference COLLATE "C" >= $1 AND swaps.reference COLLATE "C" < $1 || '~'
  LIMIT ${PAGE_SIZE}`);

/** An SMS has room for only the start of a reference, so a start is enough. */
export async function transactionsWithReference(db: Db, start: string): Promise<Transaction[]> {
  const rows = await db
    .selectFrom('transactions')
    .selectAll()
    .where('reference', '>=', start)
    .where('reference', '<', `${start}~`)
    .orderBy('reference')
    .limit(PAGE_SIZE)
    .execute();
  const found = rows.length > 0 ? rows : await selectBySwapReference(db, start);
  return found.map(presentTransaction);
}

export function readOpenFlags(db: Db, cursor?: string): Promise<Page<FlagRow>> {
  const query = db.selectFrom('flags').selectAll().where('resolvedAt', 'is', null);
  return readPage(query, { cursor, size: PAGE_SIZE }, (flag) => flag);
}
