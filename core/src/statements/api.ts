import { z } from 'zod';
import { Day, Id, Kobo, Moment } from '../common/api';
import type { RouteTable } from '../common/route';
import { TRANSACTION_STATUSES } from '../money/transaction';

export const StatementQuery = z.object({
  from: Day.describe('The first West Africa Time day.'),
  to: Day.describe('The last, which is included.'),
  cardId: Id.optional().describe("Without it, the statement is the wallet's."),
});
export type StatementQuery = z.infer<typeof StatementQuery>;

const StatementLine = z.object({
  at: Moment,
  description: z.string(),
  reference: z.string().nullable(),
  status: z.enum([...TRANSACTION_STATUSES, 'refunded']),
  changeKobo: Kobo.describe('Below zero for money out. Its fee and stamp duty are included.'),
  feeKobo: Kobo.describe('Below zero when it is refunded, as is the stamp duty.'),
  stampDutyKobo: Kobo,
  balanceKobo: Kobo.describe('After it. Below zero while money is owed.'),
});
export type StatementLine = z.infer<typeof StatementLine>;

export const PrintableStatement = z.object({
  holder: z.string(),
  account: z.string().describe("The wallet's account number, or the card's name and last digits."),
  from: Day,
  to: Day,
  openingKobo: Kobo,
  inKobo: Kobo,
  outKobo: Kobo,
  closingKobo: Kobo,
  lines: z.array(StatementLine),
});
export type PrintableStatement = z.infer<typeof PrintableStatement>;

export const STATEMENT_ROUTES = {
  'GET /statement': {
    access: 'unlocked',
    summary: "The wallet's or a card's statement, of any length, as CSV",
    query: StatementQuery,
    reply: z.string(),
    download: 'text/csv',
  },
  'GET /statement/printable': {
    access: 'unlocked',
    summary: 'The same statement, for a PDF. Refused with `too_long` above 1,000 lines',
    query: StatementQuery,
    reply: PrintableStatement,
  },
} satisfies RouteTable;
