import { textReader } from '../common/fields';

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
