export const TRANSACTION_TYPES = [
  'credit',
  'transfer',
  'airtime',
  'data',
  'cable',
  'electricity',
  'swap',
  'giftcard',
  'card_fund',
  'card_create',
  'card_spend',
  'card_refund',
  'reversal',
  'recovery',
  'fee',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_STATUSES = ['pending', 'successful', 'failed', 'reversed'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const TYPE_LABELS: Record<TransactionType, string> = {
  credit: 'Money received',
  transfer: 'Bank transfer',
  airtime: 'Airtime',
  data: 'Data',
  cable: 'Cable TV',
  electricity: 'Electricity',
  swap: 'Airtime swap',
  giftcard: 'Gift card',
  card_fund: 'Card funding',
  card_create: 'New card',
  card_spend: 'Card purchase',
  card_refund: 'Card refund',
  reversal: 'Refund',
  recovery: 'Correction',
  fee: 'Fee',
};

/** A refund is stored as successful, and that word would let it pass for proof of payment. */
export type ShownStatus = TransactionStatus | 'refunded';

export const shownStatus = ({
  type,
  status,
}: {
  type: TransactionType;
  status: TransactionStatus;
}): ShownStatus =>
  status === 'successful' && (type === 'reversal' || type === 'card_refund') ? 'refunded' : status;

export const STATUS_LABELS: Record<ShownStatus, string> = {
  pending: 'Pending',
  successful: 'Successful',
  failed: 'Failed',
  reversed: 'Reversed',
  refunded: 'Refunded',
};

export const totalKobo = (payment: { amountKobo: number; feeKobo: number }): number =>
  payment.amountKobo + payment.feeKobo;

interface RecoveryDetail {
  recoveryOf?: TransactionType;
}

/** A recovery takes back either money that came in, or the price of something that was delivered. */
export const undoesCredit = ({ recoveryOf }: RecoveryDetail): boolean =>
  recoveryOf === 'credit' || recoveryOf === 'swap';

export const recoveryReason = (detail: RecoveryDetail): string =>
  undoesCredit(detail)
    ? 'It was credited in error.'
    : 'It was delivered, and had not been paid for.';
