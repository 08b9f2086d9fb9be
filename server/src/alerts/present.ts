import type { Alert, AlertTransaction, SmsReport } from '@money-transfer/core/alerts/api/alerts';
import type { AlertRow } from '../outbox/tables';

export interface ShownAlertRow extends AlertRow {
  readUpTo: number;
  transaction: Omit<AlertTransaction, 'status'> | null;
}

/** Selects `transaction` for a row of `alerts`. */
export const TRANSACTION_OF_ALERT = `(
  SELECT json_strip_nulls(json_build_object(
    'type', type, 'direction', direction, 'amountKobo', amount_kobo, 'feeKobo', fee_kobo,
    'counterparty', counterparty || jsonb_strip_nulls(jsonb_build_object('name', detail->'merchantName')),
    'detail', json_build_object('cardId', detail->'cardId')
  ))
  FROM transactions WHERE transactions.id = alerts.transaction_id
)`;

export const wasDelivered = (row: Pick<AlertRow, 'acknowledgedAt' | 'pushOutcome'>): boolean =>
  row.acknowledgedAt !== null || row.pushOutcome === 'delivered';

function sentBy({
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

function announced({ transaction, status }: ShownAlertRow): Alert['transaction'] {
  if (!transaction || !status) return null;
  const { name, phone, network, providerName } = transaction.counterparty;
  const counterparty = {
    name: phone && network ? phone : name,
    phone,
    network,
    providerName,
  };
  return { ...transaction, status, counterparty };
}

function reportOn(
  { smsReport, smsReportedAt }: AlertRow,
  sentAt: Date,
): { status: SmsReport; at: string } | undefined {
  if (!smsReport || !smsReportedAt) return undefined;
  // A quick report can be written before the sending is.
  return { status: smsReport, at: (smsReportedAt > sentAt ? smsReportedAt : sentAt).toISOString() };
}

export function presentAlert(row: ShownAlertRow): Alert {
  const { pushOutcome, smsOutcome, smsReason, smsAt } = row;
  return {
    id: row.id,
    userId: row.userId,
    position: row.position,
    transactionId: row.transactionId,
    transaction: announced(row),
    category: row.category,
    title: row.title,
    body: row.body,
    link: row.link,
    read: row.opened || row.position <= row.readUpTo,
    createdAt: row.createdAt.toISOString(),
    ...sentBy(row),
    delivered: wasDelivered(row),
    delivery: {
      push: pushOutcome && {
        outcome: pushOutcome,
        at: (row.pushedAt ?? row.createdAt).toISOString(),
      },
      acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
      sms: smsOutcome &&
        smsReason &&
        smsAt && {
          outcome: smsOutcome,
          reason: smsReason,
          at: smsAt.toISOString(),
          report: reportOn(row, smsAt),
        },
    },
  };
}
