import type { AlertLink } from '@money-transfer/core/alerts/api/links';
import { SILENCE_MS, type AlertCategory } from '@money-transfer/core/alerts/rules';
import { after } from '@money-transfer/core/common/time';
import type { TransactionStatus } from '@money-transfer/core/money/transaction';
import type { Db, Tx } from '../platform/db/database';
import { namedStatement, statement } from '../platform/db/statement';
import { newId } from '../platform/ids';
import { plainSms } from './gsm';
import { ALERTS_CHANNEL, DELIVERIES_CHANNEL } from './tables';

/** These can wait in the inbox, so they never cost an SMS. */
const WITHOUT_SMS: AlertCategory[] = ['reminder', 'support'];

export interface NewAlert {
  id?: string;
  userId: string;
  category: AlertCategory;
  title: string;
  body: string;
  /** Without it, the SMS is the title and body. Null sends none. */
  sms?: string | null;
  transactionId?: string;
  status?: TransactionStatus;
  link?: AlertLink;
  /** Held against the amount from which the user always wants an SMS. */
  amountKobo?: number;
}

// Pieces of a statement, which write those of `alertParameters` that pass `whereSql`.
// The inbox's row lock lasts until the commit, which is what puts positions in commit order.
// Security alerts always go by SMS, since an intruder's phone could acknowledge the push.
// So does a test, which is to show whether a closed app would be reached.
export const alertPieces = (whereSql: string): string => `
  new_alerts AS (
    SELECT *, row_number() OVER (PARTITION BY "userId" ORDER BY id DESC) - 1 AS followed_by
    FROM json_to_recordset($alerts) AS alert (
      id uuid, "userId" uuid, category text, title text, body text, sms text, "transactionId" uuid,
      status text, link jsonb, "amountKobo" bigint
    ) WHERE ${whereSql}
  ), inbox AS (
    INSERT INTO inboxes AS kept (user_id, last_position)
    SELECT "userId", count(*)
    FROM new_alerts LEFT JOIN LATERAL (
      SELECT user_id FROM inboxes WHERE user_id = "userId" FOR NO KEY UPDATE NOWAIT
    ) AS held ON true
    GROUP BY 1, held.user_id ORDER BY 1
    ON CONFLICT (user_id) DO UPDATE SET last_position = kept.last_position + excluded.last_position
    RETURNING kept.*, pg_notify('${ALERTS_CHANNEL}', user_id::text),
      (SELECT count(push_token) > 0 FROM devices WHERE devices.user_id = kept.user_id) AS has_token
  ), placed AS (
    SELECT new_alerts.*, last_position - followed_by AS position, has_token, CASE
        WHEN NOT has_token THEN 'no_token'
        WHEN category IN ('security', 'test') THEN category
        WHEN "amountKobo" >= sms_from_kobo THEN 'amount'
        ELSE 'silence'
      END AS reason
    FROM new_alerts JOIN inbox ON user_id = "userId"
  ), alerted AS (
    INSERT INTO alerts (
      id, user_id, position, category, title, body, transaction_id, status, link, created_at, push_outcome
    )
    SELECT id, "userId", position, category, title, body, "transactionId", status, link, $now,
      CASE WHEN NOT has_token THEN 'no_token' END
    FROM placed
  ), queued AS (
    INSERT INTO alert_deliveries (alert_id, lane, due_at, reason, text)
    SELECT id, 'push', $now, NULL, NULL FROM placed WHERE has_token
    UNION ALL
    SELECT id, 'sms', CASE reason WHEN 'silence' THEN $silenceEndsAt::timestamptz ELSE $now END, reason, sms
    FROM placed WHERE sms IS NOT NULL
    RETURNING CASE WHEN due_at <= $now THEN
      pg_notify('${DELIVERIES_CHANNEL}', lane || ' ' || current_setting('application_name'))
    END
  )`;

export function alertParameters(now: Date, alerts: NewAlert[]): Record<string, unknown> {
  const rows = alerts.map((alert) => ({
    ...alert,
    id: alert.id ?? newId(),
    sms:
      alert.sms === null || WITHOUT_SMS.includes(alert.category)
        ? null
        : (alert.sms ?? plainSms(alert.title, alert.body)),
  }));
  return { alerts: JSON.stringify(rows), now, silenceEndsAt: after(now, SILENCE_MS) };
}

const insertAlerts = namedStatement(`WITH ${alertPieces('true')} SELECT`);

const selectHeld = statement<{ userId: string }>(`
  SELECT user_id FROM inboxes AS wanted WHERE user_id = ANY ($1::uuid[]) AND NOT EXISTS (
    SELECT FROM inboxes WHERE user_id = wanted.user_id FOR NO KEY UPDATE SKIP LOCKED
  )`);

/** For a commit that alerts many users: locks their inboxes, and names those whose inbox is held. */
export const lockFreeInboxes = async (tx: Tx, userIds: string[]): Promise<Set<string>> =>
  new Set((await selectHeld(tx, userIds)).map(({ userId }) => userId));

/**
 * Writes alerts in the commit of what they tell. It locks the users' inboxes, so call it last. If
 * something else holds one, it fails at once, and `transact` or `batched` tries again.
 */
export async function recordAlerts(db: Db, now: Date, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  await insertAlerts(db, alertParameters(now, alerts));
}

/** Writes an alert whose SMS goes to a number that is no longer its user's. */
export async function recordAlertTo(
  tx: Tx,
  now: Date,
  phone: string,
  alert: NewAlert,
): Promise<void> {
  const id = newId();
  await recordAlerts(tx, now, [{ ...alert, id }]);
  await tx
    .updateTable('alertDeliveries')
    .set({ phone })
    .where('alertId', '=', id)
    .where('lane', '=', 'sms')
    .execute();
}
