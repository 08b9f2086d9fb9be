import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNaira } from '@money-transfer/core/money/naira';
import { receiptCaution, receiptRows, tokenRows } from '@money-transfer/core/money/receipt';
import { shownStatus, STATUS_LABELS } from '@money-transfer/core/money/transaction';
import { asText } from '../../components/basics/html';
import { STATUS_TONES } from '../../components/money/StatusPill';
import { LIGHT, LIGHT_TONES } from '../../theme/palette';
import { printedPage } from './printed-page';

export const receiptName = ({ reference }: Transaction): string => `Receipt ${reference}`;

const STYLE = `
  body { max-width: 520px }
  h1 { margin: 36px 0 8px; font-size: 32px; text-align: center }
  .status { width: fit-content; margin: 0 auto 28px; padding: 3px 12px; border-radius: 20px; font-weight: 600 }
  .caution { margin: -12px 0 28px; font-weight: 600; text-align: center }
  th, td { padding: 11px 0; border-top: 1px solid ${LIGHT.rule}; vertical-align: top }
  th { width: 150px; color: ${LIGHT.muted}; font-weight: 400; text-align: left }
  td { font-weight: 500; text-align: right; overflow-wrap: anywhere }
  .token td { color: ${LIGHT.brand}; font-size: 20px; font-weight: 700 }`;

/** The receipt as a page to print. Like the shared image, it holds no balance and no gift code. */
export function receiptHtml(transaction: Transaction, holderName?: string): string {
  const status = shownStatus(transaction);
  const caution = receiptCaution(transaction);
  const { fill, ink } = LIGHT_TONES[STATUS_TONES[status]];
  const rowsOf = (kind: string, rows: { label: string; value: string }[]): string =>
    rows
      .map(
        ({ label, value }) =>
          `<tr class="${kind}"><th>${asText(label)}</th><td>${asText(value)}</td></tr>`,
      )
      .join('');
  const body = `<h1>${formatNaira(transaction.amountKobo)}</h1>
<p class="status" style="background: ${fill}; color: ${ink}">${STATUS_LABELS[status]}</p>
${caution ? `<p class="caution">${caution}</p>` : ''}
<table>${rowsOf('token', tokenRows(transaction))}${rowsOf('field', receiptRows(transaction, holderName))}</table>`;
  const title = receiptName(transaction);
  return printedPage({ title, kind: 'Transaction receipt', style: STYLE, body });
}
