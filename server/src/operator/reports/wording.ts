// The report in words, as both the command and the console show it.
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { formatClock } from '@money-transfer/core/common/wat-format';
import { formatNaira } from '@money-transfer/core/money/naira';
import { TYPE_LABELS } from '@money-transfer/core/money/transaction';
import { NETWORK_NAMES, NETWORKS } from '@money-transfer/core/top-ups/networks';
import type { Product, Tally } from './activity';
import type { DayReport, Position } from './report';

export interface Table {
  headings: string[];
  /** A row's first cell names it. One that `isPart` belongs to the row above. */
  rows: { cells: string[]; isPart?: boolean }[];
}

const PRODUCT_LABELS: Record<Product, string> = {
  ...TYPE_LABELS,
  card_return: 'Returned from cards',
};
const PARTNER_LABELS = { bank: 'Bank', biller: 'Biller', issuer: 'Card issuer' };
const NONE = '-';

export const formatCount = (count: number): string => count.toLocaleString('en-NG');

/** Rounded down, so that only a day with no failure reads 100%. */
const formatRate = (rate: number | null): string =>
  rate === null ? NONE : `${(Math.floor(rate * 1000 + 1e-9) / 10).toFixed(1)}%`;

function formatWait(waitMs: number | null): string {
  if (waitMs === null) return NONE;
  if (waitMs < SECOND_MS) return `${waitMs} ms`;
  if (waitMs < 2 * MINUTE_MS) return `${(waitMs / SECOND_MS).toFixed(1)} s`;
  return `${formatCount(Math.round(waitMs / MINUTE_MS))} min`;
}

const cellsOf = (name: string, tally: Tally): string[] => [
  name,
  ...[tally.count, tally.failed, tally.pending].map(formatCount),
  formatNaira(tally.valueKobo),
  formatRate(tally.successRate),
  ...[tally.medianDeliveryMs, tally.p95DeliveryMs].map(formatWait),
];

export const productTable = ({ products }: DayReport): Table => ({
  headings: ['Product', 'Count', 'Failed', 'Pending', 'Value', 'Success', 'Median', '95% within'],
  rows: products.flatMap((tally) => [
    { cells: cellsOf(PRODUCT_LABELS[tally.product], tally) },
    ...tally.networks.map((part) => ({
      cells: cellsOf(NETWORK_NAMES[part.network], part),
      isPart: true,
    })),
  ]),
});

export function moneyTable(report: DayReport): Table {
  const row = (name: string, amountKobo: number, isPart = false): Table['rows'][number] => ({
    cells: [name, formatNaira(amountKobo)],
    isPart,
  });
  return {
    headings: ['Money', 'Amount'],
    rows: [
      row('Fees this day', report.feesKobo),
      row('Fees to date', report.feesToDateKobo),
      row('Stamp duty this day', report.stampDutyKobo),
      row('Stamp duty to date', report.stampDutyToDateKobo),
      row('Owed to customers', report.owedToCustomersKobo),
      row('In wallets', report.inWalletsKobo, true),
      row('On cards', report.onCardsKobo, true),
      row('Owed by customers', report.owedByCustomersKobo),
      row('In suspense', report.inSuspenseKobo),
    ],
  };
}

export const smsTable = ({ smsSent: { alerts, codes } }: DayReport): Table => ({
  headings: ['SMS', 'Sent'],
  rows: [
    { cells: ['All', formatCount(alerts + codes)] },
    { cells: ['Alerts', formatCount(alerts)], isPart: true },
    { cells: ['Codes', formatCount(codes)], isPart: true },
  ],
});

const describeFloat = ({ float }: Position): string =>
  float ? `${formatNaira(float.balanceKobo)} at ${formatClock(float.readAt)}` : 'Not told';

export const partnerTable = ({ partners }: DayReport): Table => ({
  headings: ['Partner', 'Position', 'This day', 'Float'],
  rows: partners.map((position) => ({
    cells: [
      PARTNER_LABELS[position.partner],
      formatNaira(position.positionKobo),
      formatNaira(position.changeKobo),
      describeFloat(position),
    ],
  })),
});

export const floatWarnings = ({ partners }: DayReport): string[] =>
  partners.flatMap(({ partner, float }) =>
    float?.isLow
      ? `The float with the ${partner} is low: ${formatNaira(float.balanceKobo)}, where a day needs ${formatNaira(float.neededKobo)}.`
      : [],
  );

export interface Bar {
  name: string;
  figure: string;
  /** Of the chart's width. */
  share: number;
}

export function valueBars({ products }: DayReport): Bar[] {
  const mostKobo = Math.max(...products.map(({ valueKobo }) => valueKobo));
  return products
    .filter(({ valueKobo }) => valueKobo > 0)
    .map(({ product, valueKobo }) => ({
      name: PRODUCT_LABELS[product],
      figure: formatNaira(valueKobo),
      share: valueKobo / mostKobo,
    }));
}

/** Airtime and data together, since a network that is down fails both. */
export function networkBars({ products }: DayReport): Bar[] {
  const topUps = products
    .filter(({ product }) => product === 'airtime' || product === 'data')
    .flatMap(({ networks }) => networks);
  return NETWORKS.flatMap((network) => {
    const count = (outcome: 'successful' | 'failed'): number =>
      topUps.reduce((sum, tally) => (tally.network === network ? sum + tally[outcome] : sum), 0);
    const decided = count('successful') + count('failed');
    if (decided === 0) return [];
    const share = count('successful') / decided;
    const figure = `${formatRate(share)} of ${formatCount(decided)}`;
    return { name: NETWORK_NAMES[network], figure, share };
  });
}
