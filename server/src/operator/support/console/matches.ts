// Everything that a search finds, under headings that say how each thing matched.
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { sql, type RawBuilder } from 'kysely';
import type { UserRow } from '../../../identity/tables';
import type { FlagRow } from '../../../money/flags/tables';
import { presentTransaction } from '../../../money/ledger/present';
import type { TransactionRow } from '../../../money/ledger/tables';
import type { Db } from '../../../platform/db/database';
import { DECIDED_PAYMENT, RECIPIENT } from '../lookup-indexes';
import type { Search } from './search';

const MOST_SHOWN = 25;

type Owner = Pick<UserRow, 'firstName' | 'lastName'>;

export interface Matches {
  heading: string;
  customers?: UserRow[];
  transactions?: (Transaction & { owner: string })[];
  flags?: FlagRow[];
  isCutShort: boolean;
}

/** A `SELECT` that one index answers. */
type Probe = RawBuilder<unknown>;

async function findCustomers(db: Db, heading: string, probes: Probe[]): Promise<Matches[]> {
  if (probes.length === 0) return [];
  // Materialised, or the limit would tempt the planner to read the table until it had enough.
  const { rows } = await sql<UserRow>`
    WITH found AS MATERIALIZED (${sql.join(probes, sql` UNION ALL `)})
    SELECT * FROM (SELECT * FROM found LIMIT ${MOST_SHOWN + 1}) AS first
    ORDER BY created_at DESC`.execute(db);
  if (rows.length === 0) return [];
  return [{ heading, customers: rows.slice(0, MOST_SHOWN), isCutShort: rows.length > MOST_SHOWN }];
}

async function findTransactions(db: Db, heading: string, probes: Probe[]): Promise<Matches[]> {
  if (probes.length === 0) return [];
  const limited = probes.map((probe) => sql`(${probe} LIMIT ${MOST_SHOWN + 1})`);
  const { rows } = await sql<TransactionRow & Owner>`
    SELECT found.*, owner.* FROM (${sql.join(limited, sql` UNION `)}) AS found,
      LATERAL (SELECT first_name, last_name FROM users WHERE id = user_id LIMIT 1) AS owner
    ORDER BY created_at DESC`.execute(db);
  if (rows.length === 0) return [];
  const transactions = rows.slice(0, MOST_SHOWN).map((row) => ({
    ...presentTransaction(row),
    owner: `${row.firstName} ${row.lastName}`,
  }));
  return [{ heading, transactions, isCutShort: rows.length > MOST_SHOWN }];
}

/** Each half has its own index: the open account, and any that were closed before it. */
const byPhone = (phone: string): Probe[] => [
  sql`SELECT * FROM users WHERE phone = ${phone} AND status <> 'closed'`,
  sql`SELECT * FROM users WHERE phone = ${phone} AND status = 'closed'`,
];

const byAccount = (number: string): Probe[] => [
  sql`SELECT users.* FROM wallets JOIN users ON id = user_id WHERE virtual_account_number = ${number}`,
];

const byEmail = (email: string): Probe[] => [sql`SELECT * FROM users WHERE email = ${email}`];

const byName = (name: string): Probe[] => [
  sql`SELECT * FROM users WHERE name_words(first_name || ' ' || last_name) @> name_words(${name})`,
];

/** An SMS has room for only the start of a reference. A payout from before 1.2.0 has two. */
const byReference = (start: string): Probe[] => [
  sql`SELECT * FROM transactions WHERE reference >= ${start} AND reference < ${`${start}~`}
    ORDER BY reference`,
  sql`SELECT transactions.* FROM swaps JOIN transactions ON transactions.id = transaction_id
    WHERE swaps.reference COLLATE "C" >= ${start} AND swaps.reference COLLATE "C" < ${`${start}~`}`,
];

const byId = (id: string): Probe[] => [sql`SELECT * FROM transactions WHERE id = ${id}`];

const bySession = (code: string): Probe[] => [
  sql`SELECT transactions.* FROM partner_events AS event JOIN transactions ON id = posting_id
    WHERE event.type = 'credit' AND alias = ${code}`,
];

const byPartnerRef = (code: string): Probe[] => [
  sql`SELECT * FROM transactions WHERE hashtext(lower(partner_ref)) = hashtext(lower(${code}))
    AND lower(partner_ref) = lower(${code})`,
];

const byRecipient = (recipient: string): Probe[] => [
  sql`SELECT * FROM transactions WHERE ${sql.raw(DECIDED_PAYMENT)}
    AND hashtext(${sql.raw(RECIPIENT)}) = hashtext(${recipient}) AND ${sql.raw(RECIPIENT)} = ${recipient}
    ORDER BY created_at DESC`,
  // The few that are pending are read one by one.
  sql`SELECT payment.* FROM orders, LATERAL (
      SELECT * FROM transactions WHERE id = transaction_id LIMIT 1
    ) AS payment WHERE ${sql.raw(RECIPIENT)} = ${recipient} ORDER BY payment.created_at DESC`,
];

/** Money sent to an account that is nobody's has no transaction, only its flag. */
async function findStrayCredits(db: Db, codes: string[]): Promise<Matches[]> {
  const { rows: flags } = await sql<FlagRow>`
    SELECT flags.* FROM partner_events AS event JOIN flags ON flags.subject = posting_id::text
    WHERE event.type = 'credit' AND (key = ANY (${codes}::text[]) OR alias = ANY (${codes}::text[]))
      AND kind = 'suspense'`.execute(db);
  if (flags.length === 0) return [];
  return [{ heading: 'Money that reached no wallet', flags, isCutShort: false }];
}

export async function findMatches(db: Db, search: Search): Promise<Matches[]> {
  const { phone, number, email, name, references, codes, transactionId } = search;
  const each = (values: (string | undefined)[], probe: (value: string) => Probe[]): Probe[] =>
    values.flatMap((value) => (value ? probe(value) : []));
  // One after another, so that a search holds one connection.
  return [
    ...(await findCustomers(db, 'Wallet account number', each([number], byAccount))),
    ...(await findCustomers(db, "Customer's phone number", each([phone], byPhone))),
    ...(await findCustomers(db, 'Email address', each([email], byEmail))),
    ...(await findCustomers(db, 'Name', each([name], byName))),
    ...(await findTransactions(db, 'Reference', each(references, byReference))),
    ...(await findTransactions(db, 'Transaction id', each([transactionId], byId))),
    ...(await findTransactions(db, 'Session ID or partner reference', [
      ...each(codes, bySession),
      ...each(codes, byPartnerRef),
    ])),
    ...(await findStrayCredits(db, codes)),
    ...(await findTransactions(db, 'Payments to this number', each([phone, number], byRecipient))),
  ];
}

/** The one customer that a number or address leads to, when nothing found is anyone else's. */
export function soleCustomer({ name }: Search, found: Matches[]): string | undefined {
  const customers = found.flatMap((matches) => matches.customers ?? []);
  const owners = found.flatMap((matches) => matches.transactions ?? []).map(({ userId }) => userId);
  const people = new Set([...customers.map(({ id }) => id), ...owners]);
  const hasMore = found.some(({ isCutShort, flags }) => isCutShort || flags);
  return people.size === 1 && !name && !hasMore ? customers[0]?.id : undefined;
}
