// The rules of disputes that the app and the server both apply.
import { textReader } from '../../common/fields';

/** Card networks allow 120 days, and the issuer needs some of them. */
export const DISPUTE_DAYS = 110;
export const DECISION_DAYS = 90;
const NOTE_MAX_LENGTH = 1_000;

export const DISPUTE_REASONS = [
  'fraudulent',
  'duplicate',
  'wrong_amount',
  'not_received',
  'not_as_described',
  'cancelled',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const REASON_LABELS: Record<DisputeReason, string> = {
  fraudulent: 'I did not make this purchase',
  duplicate: 'I was charged twice',
  wrong_amount: 'The amount is wrong',
  not_received: 'I did not get what I paid for',
  not_as_described: 'It is not what was described',
  cancelled: 'I had cancelled or returned it',
};

export const DISPUTE_STATUSES = ['opened', 'with_support', 'submitted', 'won', 'lost'] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

export const DISPUTE_LABELS: Record<DisputeStatus, string> = {
  opened: 'Opened',
  with_support: 'With support',
  submitted: 'With the issuer',
  won: 'Won',
  lost: 'Lost',
};

export const readDisputeNote = textReader({
  label: 'explanation',
  maxLength: NOTE_MAX_LENGTH,
  mayBeEmpty: true,
  multiline: true,
});
