import { formatClock, formatDay } from '@money-transfer/core/common/wat-format';
import { formatNaira } from '@money-transfer/core/money/naira';
import { STATUS_LABELS } from '@money-transfer/core/money/transaction';
import type { PrintableStatement, StatementLine } from '@money-transfer/core/statements/api';
import { asText } from '../../components/basics/html';
import { LIGHT } from '../../theme/palette';
import { describeRange } from '../history/day-range';
import { printedPage } from '../receipt/printed-page';

const STYLE = `
  body { font-size: 11px; font-variant-numeric: tabular-nums }
  h1 { margin: 24px 0 2px; font-size: 18px }
  p { margin: 0 }
  dl { display: flex; justify-content: space-between; gap: 12px; margin: 18px 0; padding: 12px 16px;
    border-radius: 8px; background: ${LIGHT.tint} }
  dd { margin: 0; font-size: 14px; font-weight: 700 }
  tr { break-inside: avoid }
  th, td { padding: 6px 0 6px 12px; border-bottom: 1px solid ${LIGHT.rule}; text-align: right;
    vertical-align: top; white-space: nowrap }
  tr > :first-child { padding-left: 0; text-align: left }
  tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal; overflow-wrap: anywhere }
  th, small { color: ${LIGHT.muted}; font-weight: 400 }
  small { display: block; font-size: 9px }`;

function notesOn({ status, feeKobo, stampDutyKobo, reference }: StatementLine): string {
  const charge = (name: string, amountKobo: number): string | false =>
    amountKobo !== 0 && `Includes ${formatNaira(Math.abs(amountKobo))} ${name}`;
  return [
    status !== 'successful' && STATUS_LABELS[status],
    charge('fee', feeKobo),
    charge('stamp duty', stampDutyKobo),
    reference,
  ]
    .filter(Boolean)
    .join(' · ');
}

const cells = (tag: string, contents: string[]): string =>
  `<tr>${contents.map((content) => `<${tag}>${content}</${tag}>`).join('')}</tr>`;

const rowOf = (line: StatementLine): string =>
  cells('td', [
    `${formatDay(line.at)}<small>${formatClock(line.at)}</small>`,
    `${asText(line.description)}<small>${asText(notesOn(line))}</small>`,
    line.changeKobo > 0 ? formatNaira(line.changeKobo) : '',
    line.changeKobo < 0 ? formatNaira(-line.changeKobo) : '',
    formatNaira(line.balanceKobo),
  ]);

export function statementHtml(statement: PrintableStatement, title: string): string {
  const { holder, account, lines } = statement;
  const totals = Object.entries({
    'Opening balance': statement.openingKobo,
    'Money in': statement.inKobo,
    'Money out': statement.outKobo,
    'Closing balance': statement.closingKobo,
  }).map(([name, amountKobo]) => `<div><dt>${name}</dt><dd>${formatNaira(amountKobo)}</dd></div>`);
  const headings = cells('th', ['Date', 'Description', 'Money in', 'Money out', 'Balance']);
  const table = `<table><thead>${headings}</thead><tbody>${lines.map(rowOf).join('')}</tbody></table>`;

  const body = `<h1>${asText(holder)}</h1><p>${asText(account)}</p>
<p>${describeRange(statement)}, West Africa Time</p><dl>${totals.join('')}</dl>
${lines.length > 0 ? table : '<p>No money moved on these days.</p>'}`;
  return printedPage({ title, kind: 'Statement', style: STYLE, body });
}
