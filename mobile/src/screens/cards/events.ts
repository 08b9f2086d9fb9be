// How holds and activity read, as rows and as receipts.
import type {
  CardActivity,
  CardHold,
  Decline,
  PendingFunding,
} from '@money-transfer/core/cards/api';
import { adviseOn } from '@money-transfer/core/cards/declines';
import { CATEGORY_NAMES } from '@money-transfer/core/cards/merchants/categories';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import { formatDay, formatMoment } from '@money-transfer/core/common/wat-format';
import type { MerchantOf } from '../../hooks/cards/useMerchants';
import type { CardEvent } from './EventRow';

type Look = Pick<CardEvent, 'icon' | 'tone' | 'note'> & { sign: string; title?: string };

const LOOKS: Record<CardActivity['kind'], Look> = {
  purchase: { tone: 'brand', note: 'Purchase', sign: '−' },
  refund: { tone: 'positive', note: 'Refund', sign: '+' },
  decline: { tone: 'negative', note: 'Declined', sign: '' },
  check: { tone: 'neutral', note: 'Card check', sign: '' },
  release: { tone: 'neutral', note: 'Hold released', sign: '' },
  funding: {
    icon: 'plus',
    tone: 'positive',
    note: 'Funding',
    sign: '+',
    title: 'From your wallet',
  },
  return: {
    icon: 'arrow-up-right',
    tone: 'brand',
    note: 'Withdrawal',
    sign: '−',
    title: 'To your wallet',
  },
  moved_in: { icon: 'repeat', tone: 'positive', note: 'Moved', sign: '+', title: 'Card replaced' },
  moved_out: { icon: 'repeat', tone: 'brand', note: 'Moved', sign: '−', title: 'Card replaced' },
  reversal: {
    icon: 'rotate-ccw',
    tone: 'brand',
    note: 'Refunded to your wallet',
    sign: '−',
    title: 'Funding reversed',
  },
};

const receipt = (amountKobo: number, createdAt: string, more: ReceiptRow[]): ReceiptRow[] => [
  { label: 'Amount', value: formatNaira(amountKobo) },
  ...more,
  { label: 'Date', value: `${formatMoment(createdAt)} WAT` },
];

export const causeOf = (decline: Decline, merchantOf: MerchantOf): string =>
  adviseOn({ ...decline, lockedTo: decline.lockedTo && merchantOf(decline.lockedTo).name }).cause;

/** Puts the clean name and the category in, and leaves the descriptor on the receipt. */
export function withMerchant(event: CardEvent, merchantOf: MerchantOf): CardEvent {
  const { merchant, rows } = event;
  if (!merchant) return event;
  const { name, category } = merchantOf(merchant);
  const kind = category === 'other' ? undefined : CATEGORY_NAMES[category];
  return {
    ...event,
    title: name,
    category: kind,
    rows: [
      { label: 'Merchant', value: name },
      ...(name === merchant ? [] : [{ label: 'On the statement', value: merchant }]),
      ...(kind ? [{ label: 'Category', value: kind }] : []),
      ...rows,
    ],
  };
}

export function activityEvent(activity: CardActivity, merchantOf: MerchantOf): CardEvent {
  const { id, kind, amountKobo, merchant, decline, attempts, createdAt, transactionId } = activity;
  const { sign, title = merchant ?? '', note, ...look } = LOOKS[kind];
  const status = attempts > 1 ? `${note} ${attempts} times` : note;
  const cause = decline && causeOf(decline, merchantOf);
  return {
    ...look,
    key: id,
    title,
    merchant,
    note: cause ? `${status}: ${cause}` : status,
    amount: sign + formatNaira(amountKobo),
    createdAt,
    transactionId,
    decline,
    rows: receipt(amountKobo, createdAt, [
      { label: 'Status', value: status },
      ...(cause
        ? [
            { label: 'Reason', value: cause },
            { label: 'Fee', value: formatNaira(0) },
          ]
        : []),
    ]),
  };
}

export const pendingEvent = ({
  transactionId,
  amountKobo,
  createdAt,
}: PendingFunding): CardEvent => ({
  key: transactionId,
  icon: 'plus',
  tone: 'waiting',
  title: 'From your wallet',
  note: 'Pending',
  amount: formatNaira(amountKobo),
  createdAt,
  transactionId,
  decline: null,
  rows: [],
});

export const holdEvent = ({
  id,
  merchant,
  amountKobo,
  heldKobo,
  createdAt,
  expiresAt,
}: CardHold): CardEvent => ({
  key: id,
  tone: 'waiting',
  title: merchant,
  merchant,
  note: 'On hold',
  amount: formatNaira(heldKobo),
  createdAt,
  transactionId: null,
  decline: null,
  rows: receipt(amountKobo, createdAt, [
    { label: 'Still on hold', value: formatNaira(heldKobo) },
    { label: 'Released by', value: `${formatDay(expiresAt)}, if not taken` },
    { label: 'Reference', value: id, copy: id },
  ]),
});
