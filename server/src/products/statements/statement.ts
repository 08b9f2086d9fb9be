import { after, DAY_MS, startOfWatDay } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import type {
  PrintableStatement,
  StatementLine,
  StatementQuery,
} from '@money-transfer/core/statements/api';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { malformed, refused } from '../../platform/http/refusal';
import type { Account, Movement } from './account';
import { cardAccount } from './card';
import { walletAccount } from './wallet';

const LINES_AT_ONCE = 500;
/** Some forty pages, which a cheap phone can still lay out. */
const MOST_PRINTED_LINES = 1_000;

interface Period {
  account: Account;
  start: Date;
  end: Date;
}

export interface Statement {
  openingKobo: number;
  /** Oldest first. Nothing is held between one batch and the next, not even a connection. */
  batches: AsyncIterable<StatementLine[]>;
}

export async function findPeriod(db: Db, userId: string, query: StatementQuery): Promise<Period> {
  const { from, to, cardId } = query;
  if (from > to) throw malformed('The start date is after the end date.', 'from');
  return {
    account: await (cardId ? cardAccount(db, userId, cardId) : walletAccount(db, userId)),
    start: startOfWatDay(from),
    end: after(startOfWatDay(to), DAY_MS),
  };
}

const movementsIn = ({ account, start, end }: Period): RawBuilder<unknown> =>
  sql`(${account.movements}) AS movement WHERE created_at >= ${start} AND created_at < ${end}`;

/** Worked back from the balance, in one statement so that no payment falls between the two. */
async function readOpeningKobo(db: Db, { account, start }: Period): Promise<number> {
  const { rows } = await sql<{ openingKobo: number }>`
    SELECT (${account.balance}) - coalesce(sum(change_kobo), 0) AS opening_kobo
    FROM (${account.movements}) AS movement WHERE created_at >= ${start}`.execute(db);
  return only(rows).openingKobo;
}

async function* readLines(
  db: Db,
  period: Period,
  openingKobo: number,
): AsyncIterable<StatementLine[]> {
  let balanceKobo = openingKobo;
  let pastLast = sql`true`;
  for (;;) {
    // As text, since a transaction's time is finer than a Date.
    const { rows } = await sql<Movement & { exactAt: string }>`
      SELECT *, created_at::text AS exact_at FROM ${movementsIn(period)} AND ${pastLast}
      ORDER BY created_at, id LIMIT ${LINES_AT_ONCE}`.execute(db);
    yield rows
      .filter(({ changeKobo }) => changeKobo !== 0)
      .map((row) => ({
        ...period.account.describe(row),
        at: row.createdAt.toISOString(),
        changeKobo: row.changeKobo,
        balanceKobo: (balanceKobo += row.changeKobo),
      }));
    const last = rows[LINES_AT_ONCE - 1];
    if (!last) return;
    pastLast = sql`(created_at, id) > (${last.exactAt}::text::timestamptz, ${last.id}::uuid)`;
  }
}

export async function openStatement(db: Db, period: Period): Promise<Statement> {
  const openingKobo = await readOpeningKobo(db, period);
  return { openingKobo, batches: readLines(db, period, openingKobo) };
}

/** It counts no further than the limit, so the answer is as quick for a decade as for a month. */
async function requirePrintable(db: Db, period: Period): Promise<void> {
  const { rows } = await sql`
    SELECT FROM ${movementsIn(period)} ORDER BY created_at, id
    OFFSET ${MOST_PRINTED_LINES} LIMIT 1`.execute(db);
  if (rows.length === 0) return;
  const most = MOST_PRINTED_LINES.toLocaleString('en-NG');
  throw refused(
    'too_long',
    `Those days have more than ${most} transactions, which is too many for a PDF. Choose fewer days, or save a CSV.`,
  );
}

export async function printableStatement(
  db: Db,
  userId: string,
  query: StatementQuery,
): Promise<PrintableStatement> {
  const period = await findPeriod(db, userId, query);
  await requirePrintable(db, period);
  const { openingKobo, batches } = await openStatement(db, period);
  const lines: StatementLine[] = [];
  for await (const batch of batches) lines.push(...batch);
  return {
    holder: period.account.holder,
    account: period.account.name,
    from: query.from,
    to: query.to,
    openingKobo,
    inKobo: sumKobo(lines.map(({ changeKobo }) => Math.max(0, changeKobo))),
    outKobo: sumKobo(lines.map(({ changeKobo }) => Math.max(0, -changeKobo))),
    closingKobo: lines.at(-1)?.balanceKobo ?? openingKobo,
    lines,
  };
}
