// How a dispute reads, in the app, in alerts and in the agents' console.
import { textReader } from '../../common/fields';
import { formatMoment } from '../../common/wat-format';
import { formatNaira } from '../../money/naira';
import type { ReceiptRow } from '../../money/receipt';
import type { Dispute } from './api';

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

/** Where it stands, and where the money is. */
export function disputeLine({
  status,
  returnedKobo,
}: Pick<Dispute, 'status' | 'returnedKobo'>): string {
  const wait = `A decision can take ${DECISION_DAYS} days, and the money returns only if you win.`;
  switch (status) {
    case 'opened':
      return `We are sending it to the card's issuer. ${wait}`;
    case 'with_support':
      return `Our support team is taking it to the card's issuer. ${wait}`;
    case 'submitted':
      return `The card's issuer is taking it up with the merchant. ${wait}`;
    case 'won':
      return returnedKobo > 0
        ? `The issuer decided for you, and ${formatNaira(returnedKobo)} was returned.`
        : 'The issuer decided for you. The merchant had already refunded the money.';
    case 'lost':
      return 'The issuer decided for the merchant, so the purchase stands.';
  }
}

/** What was claimed, and each step so far. */
export function disputeRows(dispute: Dispute): ReceiptRow[] {
  const { reason, submittedAt, decidedAt, refundedKobo, returnedKobo } = dispute;
  return [
    { label: 'Merchant', value: dispute.merchant, isUserText: true },
    { label: 'Amount', value: formatNaira(dispute.amountKobo) },
    { label: 'Reason', value: reason && REASON_LABELS[reason] },
    { label: 'Explanation', value: dispute.note, isUserText: true },
    { label: 'Opened', value: formatMoment(dispute.createdAt) },
    { label: 'Reached the issuer', value: submittedAt && formatMoment(submittedAt) },
    { label: 'Decided', value: decidedAt && formatMoment(decidedAt) },
    { label: 'The issuer says', value: dispute.issuerNote, isUserText: true },
    { label: 'The merchant refunded', value: refundedKobo > 0 && formatNaira(refundedKobo) },
    { label: 'Returned by the dispute', value: returnedKobo > 0 && formatNaira(returnedKobo) },
  ].flatMap(({ value, ...row }) => (value ? [{ ...row, value }] : []));
}
