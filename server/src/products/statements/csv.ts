// One rectangular table, whose columns a spreadsheet can sort and add up as it finds them.
import { wallClock } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { STATUS_LABELS } from '@money-transfer/core/money/transaction';
import type { StatementLine, StatementQuery } from '@money-transfer/core/statements/api';
import { stringify } from 'csv-stringify/sync';
import type { Statement } from './statement';

const COLUMNS = [
  'Date',
  'Description',
  'Reference',
  'Status',
  'Money in',
  'Money out',
  'Fee',
  'Stamp duty',
  'Balance',
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string | null>>;

/** 123450 is "1234.50". */
const plain = (amountKobo: number): string => formatNaira(amountKobo).replace(/[₦,]/g, '');

const unlessZero = (amountKobo: number): string => (amountKobo === 0 ? '' : plain(amountKobo));

/**
 * A description starts with our own words, so its cell is never a formula. But some spreadsheets
 * also start a cell at a semicolon or a new line.
 */
const asOneCell = (description: string): string =>
  description.replace(/\s+/g, ' ').replace(/;(?=[ "]*[=+@-])/g, ',');

const rowOf = (line: StatementLine): Row => ({
  Date: wallClock(line.at).toISOString().slice(0, 19).replace('T', ' '),
  Description: asOneCell(line.description),
  Reference: line.reference,
  Status: STATUS_LABELS[line.status],
  'Money in': unlessZero(Math.max(0, line.changeKobo)),
  'Money out': unlessZero(Math.max(0, -line.changeKobo)),
  Fee: unlessZero(line.feeKobo),
  'Stamp duty': unlessZero(line.stampDutyKobo),
  Balance: plain(line.balanceKobo),
});

/** Without the byte order mark, Excel reads the letters of names in a code page of its own. */
const write = (rows: Row[], isFirst = false): string =>
  stringify(rows, {
    columns: COLUMNS,
    header: isFirst,
    bom: isFirst,
    record_delimiter: 'windows',
    quoted_match: ';',
  });

export async function* asCsv(
  { from, to }: StatementQuery,
  { openingKobo, batches }: Statement,
): AsyncIterable<string> {
  yield write([{ Date: from, Description: 'Opening balance', Balance: plain(openingKobo) }], true);
  let closingKobo = openingKobo;
  for await (const lines of batches) {
    closingKobo = lines.at(-1)?.balanceKobo ?? closingKobo;
    yield write(lines.map(rowOf));
  }
  yield write([{ Date: to, Description: 'Closing balance', Balance: plain(closingKobo) }]);
}
