import { DISPUTE_LABELS } from '@money-transfer/core/cards/disputes/rules';
import { disputeLine, disputeRows } from '@money-transfer/core/cards/disputes/wording';
import { formatClock, formatDay, formatMoment } from '@money-transfer/core/common/wat-format';
import { formatNaira } from '@money-transfer/core/money/naira';
import {
  linkedTransaction,
  receiptRows,
  signedAmount,
  transactionTitle,
} from '@money-transfer/core/money/receipt';
import { shownStatus, STATUS_LABELS } from '@money-transfer/core/money/transaction';
import { formatPhone } from '@money-transfer/core/people/phone';
import {
  MESSAGE_MAX_LENGTH,
  refundNote,
  TICKET_STATUS_LABELS,
} from '@money-transfer/core/support/rules';

/** "pending_too_long" is "Pending too long". */
const inWords = (code: string): string =>
  code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');

const LABELS: Record<string, string> = {
  ...STATUS_LABELS,
  ...TICKET_STATUS_LABELS,
  ...DISPUTE_LABELS,
};

/** What every template may call, so that agents read the same words as the customer. */
export const WORDING = {
  disputeLine,
  disputeRows,
  formatDay,
  formatNaira,
  formatPhone,
  formatMoment,
  formatInstant: (moment: Date | string): string =>
    `${formatDay(moment)}, ${formatClock(moment, { seconds: true })}`,
  labelOf: (code: string): string => LABELS[code] ?? inWords(code),
  inWords,
  linkedTransaction,
  receiptRows,
  refundNote,
  shownStatus,
  signedAmount,
  transactionTitle,
  MESSAGE_MAX_LENGTH,
};
