import { startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { reportOn, type DayReport } from '@money-transfer/server/operator/reports/report';
import {
  floatWarnings,
  moneyTable,
  partnerTable,
  productTable,
  smsTable,
  type Table,
} from '@money-transfer/server/operator/reports/wording';
import { operatorCommand, withBooks, type OperatorOptions } from '../installation';
import { pastDayArgument } from '../typed-argument';

/** Names to the left, and figures to the right. */
function inColumns({ headings, rows }: Table): string {
  const lines = [
    headings,
    ...rows.map(({ cells, isPart }) => (isPart ? cells.with(0, `  ${cells[0]}`) : cells)),
  ];
  const widthOf = (column: number): number =>
    Math.max(...lines.map((cells) => cells[column]?.length ?? 0));
  const pad = (cell: string, column: number): string =>
    column === 0 ? cell.padEnd(widthOf(column)) : cell.padStart(widthOf(column));
  return lines.map((cells) => cells.map(pad).join('  ')).join('\n');
}

const inWords = (figures: DayReport): string =>
  [
    `${formatDay(startOfWatDay(figures.day))}, West Africa Time`,
    figures.products.length > 0 ? inColumns(productTable(figures)) : 'No transactions.',
    ...[moneyTable, partnerTable, smsTable].map((table) => inColumns(table(figures))),
    ...floatWarnings(figures),
  ].join('\n\n');

export const report = operatorCommand('report')
  .description("print a day's figures, from DATABASE_URL or a stopped demo")
  .option('--day <day>', 'a West Africa Time day (default: today, so far)', pastDayArgument)
  .option('--json', 'print them as JSON, with amounts in kobo')
  .action(async (options: OperatorOptions & { day?: string; json?: true }) => {
    const { day = watDay(new Date()) } = options;
    const figures = await withBooks(options, (db) => reportOn(db, day));
    console.log(options.json ? JSON.stringify(figures, null, 2) : inWords(figures));
  });
