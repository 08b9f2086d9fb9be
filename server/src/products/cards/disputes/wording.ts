import { DISPUTE_LABELS } from '@money-transfer/core/cards/disputes/rules';
import { disputeLine } from '@money-transfer/core/cards/disputes/wording';
import type { MerchantNote } from '@money-transfer/core/cards/merchants/api';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { NewAlert } from '../../../outbox/record';
import type { Card } from '../store';
import { quoted } from '../wording';
import type { DisputeRow } from './tables';

const disputeAlert = (dispute: DisputeRow, title: string, body: string): NewAlert => ({
  userId: dispute.userId,
  category: 'card',
  title,
  body,
  link: { to: 'dispute', disputeId: dispute.id },
});

export const standingAlert = (dispute: DisputeRow, merchantNotes: MerchantNote[]): NewAlert =>
  disputeAlert(
    dispute,
    `Dispute ${DISPUTE_LABELS[dispute.status].toLowerCase()}`,
    `${formatNaira(dispute.amountKobo)} at ${quoted(dispute.merchant, { merchantNotes })}. ${disputeLine(dispute)}`,
  );

export const refundedAlreadyAlert = (
  dispute: DisputeRow,
  card: Card,
  amountKobo: number,
): NewAlert =>
  disputeAlert(
    dispute,
    'Refund already returned',
    `${quoted(dispute.merchant, card)} refunded ${formatNaira(amountKobo)} that your dispute had already returned, so it was not added again. If it was for another purchase, tell support.`,
  );
