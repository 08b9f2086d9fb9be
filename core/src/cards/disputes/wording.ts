// How a dispute reads, in the app, in alerts and in the agents' console.
import { formatMoment } from '../../common/wat-format';
import { formatNaira } from '../../money/naira';
import type { ReceiptRow } from '../../money/receipt';
import type { Dispute } from './api';
import { DECISION_DAYS, REASON_LABELS } from './rules';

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
