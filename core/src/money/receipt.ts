// How a transaction reads, wherever it is shown: lists, receipts, PDFs and the agents' console.
import { CATEGORY_NAMES } from '../cards/merchants/categories';
import { describeMerchant } from '../cards/merchants/merchant';
import { formatOriginal } from '../cards/subscriptions/prices';
import { formatMoment } from '../common/wat-format';
import { formatPhone } from '../people/phone';
import { NETWORK_NAMES } from '../top-ups/networks';
import type { Transaction } from './api/transactions';
import { formatNaira } from './naira';
import {
  recoveryReason,
  shownStatus,
  STATUS_LABELS,
  totalKobo,
  TYPE_LABELS,
  type TransactionType,
} from './transaction';
import { chargeLines } from '../business/terms';

export interface ReceiptRow {
  label: string;
  value: string;
  /** What a copy button puts on the clipboard, for values that get typed elsewhere. */
  copy?: string;
  /** The value is a name, or words that a person typed. */
  isUserText?: boolean;
}

type Described = Pick<Transaction, 'type' | 'counterparty' | 'detail'>;
type Draft = Omit<ReceiptRow, 'value'> & { value: string | undefined | null | false };

const present = (rows: Draft[]): ReceiptRow[] =>
  rows.flatMap(({ value, ...row }) => (value ? [{ ...row, value }] : []));

const copyable = (label: string, value?: string | null): Draft => ({
  label,
  value,
  copy: value ?? undefined,
});

const TITLE_PREFIXES: Record<TransactionType, string> = {
  credit: 'From',
  transfer: 'To',
  airtime: 'Airtime for',
  data: 'Data for',
  cable: 'TV for',
  electricity: 'Electricity for',
  swap: 'Airtime swap from',
  giftcard: 'Gift card:',
  card_fund: 'Card funding:',
  card_create: 'New card:',
  card_spend: 'Paid',
  card_refund: 'Refund from',
  reversal: 'Refund:',
  recovery: 'Correction:',
  fee: 'Fee:',
};

export const isCardCharge = (type: TransactionType): boolean =>
  type === 'card_spend' || type === 'card_refund';

/** Who it was with. A merchant goes by its clean name. */
export const partyName = ({ type, counterparty: { name }, detail }: Described): string =>
  isCardCharge(type) ? (detail.merchantName ?? describeMerchant(name).name) : formatPhone(name);

/** Of a card purchase or refund, when it is known. */
export function categoryName({ type, counterparty, detail }: Described): string | undefined {
  if (!isCardCharge(type)) return undefined;
  const category = detail.category ?? describeMerchant(counterparty.name).category;
  return category === 'other' ? undefined : CATEGORY_NAMES[category];
}

/** Our own words come first, so that a sender's name cannot pass for them. */
export function transactionTitle(
  { type, counterparty, detail }: Described,
  nickname?: string,
): string {
  const prefix = detail.replacesCardId
    ? 'Replacement card:'
    : detail.disputeId
      ? 'Dispute won:'
      : TITLE_PREFIXES[detail.refundOf ?? type];
  const title = `${prefix} ${nickname ?? partyName({ type, counterparty, detail })}`;
  return detail.refundOf && type === 'reversal' ? `Refund: ${title}` : title;
}

/**
 * What it did to the wallet, fee included, so that the signed rows add up to the balance, less any debt. One that
 * left the wallet alone, such as a card purchase or an unpaid swap, has no sign.
 */
export function signedAmount(transaction: Transaction): string {
  const { direction, amountKobo, balanceAfterKobo } = transaction;
  if (balanceAfterKobo === null) return formatNaira(amountKobo);
  return direction === 'in'
    ? `+${formatNaira(amountKobo)}`
    : `−${formatNaira(totalKobo(transaction))}`;
}

/** The transaction that a refund or a correction pairs this one with. */
export function linkedTransaction({
  type,
  parentId,
  detail,
}: Transaction): { id: string; label: string } | undefined {
  if (detail.recoveryId) return { id: detail.recoveryId, label: 'View the correction' };
  if (detail.reversalId) return { id: detail.reversalId, label: 'View the refund' };
  if (!parentId) return undefined;
  return {
    id: parentId,
    label: type === 'recovery' ? 'View what was taken back' : 'View the original payment',
  };
}

/** Stands beneath the amount of any receipt that must not be taken for proof of payment. */
export function receiptCaution({
  type,
  status,
  direction,
  detail,
}: Transaction): string | undefined {
  if (detail.recoveryId && status !== 'reversed') return 'This money was later taken back.';
  if (detail.recoveryId)
    return 'This payment went through after all, so its refund was taken back.';
  if (type === 'recovery' && status === 'successful')
    return `This is a correction. ${recoveryReason(detail)}`;
  if (type === 'reversal')
    return 'This is a refund, not a payment. The payment did not go through.';
  if (status === 'successful') return undefined;
  if (direction === 'in')
    return status === 'pending' ? 'Nothing has been paid yet.' : 'Nothing was paid.';
  if (status === 'pending') return 'This payment has not been confirmed yet.';
  return `This payment did not go through${status === 'reversed' ? ', and was refunded' : ''}.`;
}

/** "Shopping •••• 4242", for a transaction that involves a card. */
export const cardLabel = ({ detail: { cardName, cardLast4 } }: Described): string | undefined =>
  cardLast4 ? `${cardName ?? 'Card'} •••• ${cardLast4}` : cardName;

const PARTY_LABELS: Partial<Record<TransactionType, string>> = {
  credit: 'Sender',
  swap: 'Sender',
  cable: 'Customer',
  electricity: 'Customer',
  giftcard: 'Brand',
  card_spend: 'Merchant',
  card_refund: 'Merchant',
};

const isUndone = ({ type, status }: Transaction): boolean =>
  type === 'reversal' || status === 'reversed';

function holderLabel(transaction: Transaction): string {
  if (transaction.type === 'recovery' && !isUndone(transaction)) return 'Taken from';
  if (isUndone(transaction) || transaction.type === 'card_refund') return 'Refunded to';
  if (transaction.status === 'successful')
    return transaction.direction === 'out' ? 'Paid by' : 'Paid to';
  return transaction.direction === 'out' ? 'From' : 'For';
}

function partyRows(transaction: Transaction): Draft[] {
  const { type, counterparty: party, detail } = transaction;
  const name = partyName(transaction);
  const phone = party.phone && formatPhone(party.phone);
  return [
    {
      label:
        PARTY_LABELS[detail.recoveryOf ?? detail.refundOf ?? type] ??
        (isUndone(transaction) ? 'Was meant for' : 'Recipient'),
      value: name !== detail.cardName && name,
      isUserText: true,
    },
    {
      label: 'On the statement',
      value: isCardCharge(type) && party.name !== name && party.name,
      isUserText: true,
    },
    { label: 'Category', value: categoryName(transaction) },
    { label: 'Bank', value: party.bankName },
    { label: 'Account number', value: party.accountNumber },
    { label: 'Phone number', value: phone !== name && phone },
    { label: 'Network', value: party.network && NETWORK_NAMES[party.network] },
    {
      label: 'Provider',
      value: !party.network && party.providerName !== name && party.providerName,
    },
    { label: 'Smartcard', value: party.smartcardNumber },
    { label: 'Meter number', value: party.meterNumber },
    {
      label: 'Meter type',
      value: party.meterType && (party.meterType === 'prepaid' ? 'Prepaid' : 'Postpaid'),
    },
    { label: 'Card', value: cardLabel(transaction), isUserText: true },
  ];
}

function purchaseRows({ status, detail }: Transaction): Draft[] {
  const { airtimeKobo, rateBasisPoints } = detail;
  return [
    { label: 'Product', value: detail.productName },
    { label: 'Price', value: detail.original && formatOriginal(detail.original) },
    { label: 'Units', value: detail.units },
    {
      label: status === 'successful' ? 'Airtime sent' : 'Airtime to swap',
      value: airtimeKobo !== undefined && formatNaira(airtimeKobo),
    },
    { label: 'Rate', value: rateBasisPoints !== undefined && `${rateBasisPoints / 100}%` },
    { label: 'Narration', value: detail.narration, isUserText: true },
  ];
}

function moneyRows(transaction: Transaction): Draft[] {
  const { type, direction, amountKobo, feeKobo, detail } = transaction;
  const { refundedFeeKobo = 0, stampDutyKobo } = detail;
  const rows = (figures: [string, number][], ending = ''): Draft[] =>
    figures.map(([label, kobo]) => ({ label: label + ending, value: formatNaira(kobo) }));
  if (type === 'reversal') {
    const charges = chargeLines({ feeKobo: refundedFeeKobo, stampDutyKobo });
    return rows(
      [['Amount', amountKobo - refundedFeeKobo], ...charges, ['Total', amountKobo]],
      ' refunded',
    );
  }
  if (direction === 'in') return rows([['Amount', amountKobo]]);
  const charges = chargeLines({ feeKobo, stampDutyKobo });
  return rows([['Amount', amountKobo], ...charges, ['Total', totalKobo(transaction)]]);
}

/** How it changed what the wallet owes. Like the balance, these are not for sharing. */
export const debtRows = ({
  detail: { owedKobo, repaidKobo },
  direction,
}: Transaction): { label: string; amountKobo: number }[] => [
  ...(owedKobo ? [{ label: 'Left owing', amountKobo: owedKobo }] : []),
  ...(repaidKobo && direction === 'in'
    ? [{ label: 'Went to your debt', amountKobo: repaidKobo }]
    : []),
];

/** Every field that is fit to share: no balance, token or gift code. `holderName` owns the wallet. */
export function receiptRows(transaction: Transaction, holderName?: string): ReceiptRow[] {
  const { detail } = transaction;
  return present([
    { label: 'Type', value: TYPE_LABELS[transaction.type] },
    { label: 'Refund of', value: detail.refundOf && TYPE_LABELS[detail.refundOf] },
    { label: 'Correction of', value: detail.recoveryOf && TYPE_LABELS[detail.recoveryOf] },
    { label: holderLabel(transaction), value: holderName, isUserText: true },
    ...partyRows(transaction),
    ...purchaseRows(transaction),
    ...moneyRows(transaction),
    { label: 'Status', value: STATUS_LABELS[shownStatus(transaction)] },
    { label: 'Reason', value: detail.failureReason },
    { label: 'Date', value: `${formatMoment(transaction.createdAt)} WAT` },
    copyable('Reference', transaction.reference),
    copyable('Swap reference', detail.swapReference),
    copyable('Session ID', detail.sessionId),
    copyable(
      'Partner reference',
      transaction.partnerRef === detail.sessionId ? null : transaction.partnerRef,
    ),
  ]);
}

function tokenRow(label: string, token?: string): Draft {
  const digits = token?.replace(/[\s-]/g, '');
  return { label, value: digits?.replace(/(.{4})(?=.)/g, '$1 '), copy: digits };
}

/** Electricity tokens in groups of four, in the order that the meter must be given them. */
export const tokenRows = ({ detail }: Described): ReceiptRow[] =>
  present([
    ...(detail.keyChangeTokens ?? []).map((token, index) =>
      tokenRow(`Key change token ${index + 1}`, token),
    ),
    tokenRow('Token', detail.token),
    tokenRow('Bonus token', detail.bonusToken),
  ]);

/** Whoever sees these can spend them, while a token works in one meter only. */
export const giftRows = ({ detail }: Described): ReceiptRow[] =>
  present([copyable('Gift code', detail.giftCode), copyable('Gift PIN', detail.giftPin)]);

export const voucherRows = (transaction: Described): ReceiptRow[] => [
  ...tokenRows(transaction),
  ...giftRows(transaction),
];
