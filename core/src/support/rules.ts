import { textReader } from '../common/fields';
import type { Transaction } from '../money/api/transactions';
import { formatNaira } from '../money/naira';
import { totalKobo } from '../money/transaction';

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Resolved',
};

const SUBJECT_MAX_LENGTH = 100;
export const MESSAGE_MAX_LENGTH = 2_000;

export const readSubject = textReader({ label: 'subject', maxLength: SUBJECT_MAX_LENGTH });
export const readMessage = textReader({
  label: 'message',
  maxLength: MESSAGE_MAX_LENGTH,
  multiline: true,
});

/** What a ticket says once its payment has been refunded, whenever and however that came about. */
export function refundNote(payment: Transaction | null): string | undefined {
  if (!payment?.detail.reversalId || payment.detail.recoveryId) return undefined;
  return `This payment was reversed, and ${formatNaira(totalKobo(payment))} went back to the wallet.`;
}
