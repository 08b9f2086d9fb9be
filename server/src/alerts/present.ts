import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import type { AlertRow } from '../outbox/tables';

export const wasDelivered = (row: Pick<AlertRow, 'acknowledgedAt' | 'pushOutcome'>): boolean =>
  row.acknowledgedAt !== null || row.pushOutcome === 'delivered';

function wayOut({
  smsOutcome,
  smsAt,
  pushOutcome,
  pushedAt,
}: AlertRow): Pick<Alert, 'channel' | 'sentAt'> {
  if (smsOutcome === 'sent' && smsAt) return { channel: 'sms', sentAt: smsAt.toISOString() };
  if (pushedAt && pushOutcome !== 'refused' && pushOutcome !== 'no_token') {
    return { channel: 'push', sentAt: pushedAt.toISOString() };
  }
  return { channel: null, sentAt: null };
}

export function presentAlert(row: AlertRow & { readUpTo: number }): Alert {
  const { pushOutcome, smsOutcome, smsReason, smsAt } = row;
  return {
    id: row.id,
    userId: row.userId,
    position: row.position,
    transactionId: row.transactionId,
    category: row.category,
    title: row.title,
    body: row.body,
    link: row.link,
    read: row.opened || row.position <= row.readUpTo,
    createdAt: row.createdAt.toISOString(),
    ...wayOut(row),
    delivered: wasDelivered(row),
    delivery: {
      push: pushOutcome && {
        outcome: pushOutcome,
        at: (row.pushedAt ?? row.createdAt).toISOString(),
      },
      acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
      sms: smsOutcome &&
        smsReason &&
        smsAt && { outcome: smsOutcome, reason: smsReason, at: smsAt.toISOString() },
    },
  };
}
