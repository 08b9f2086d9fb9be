import type { AlertCategory } from '@money-transfer/core/alerts/rules';
import type { AlertLink } from '@money-transfer/core/alerts/api/links';
import type {
  PushOutcome,
  SmsOutcome,
  SmsReason,
  SmsReport,
} from '@money-transfer/core/alerts/api/alerts';
import type { TransactionStatus } from '@money-transfer/core/money/transaction';
import type { Generated } from 'kysely';

/** Carries a user's id whenever their alerts change. A released migration holds its value. */
export const ALERTS_CHANNEL = 'alert_news';

/** Carries a lane that has a delivery due, and the name of the process that queued it. */
export const DELIVERIES_CHANNEL = 'deliveries_due';

export interface AlertRow {
  id: string;
  userId: string;
  /** Counts up for each user in commit order, so a feed that resumes from one skips nothing. */
  position: number;
  category: AlertCategory;
  title: string;
  body: string;
  transactionId: string | null;
  /** The status that this alert announced. */
  status: TransactionStatus | null;
  link: AlertLink | null;
  createdAt: Date;
  /** Read on its own. Those up to the inbox's `readUpTo` count as read too. */
  opened: boolean;
  pushOutcome: PushOutcome | null;
  pushedAt: Date | null;
  acknowledgedAt: Date | null;
  smsOutcome: SmsOutcome | null;
  smsReason: SmsReason | null;
  smsAt: Date | null;
  smsReport: SmsReport | null;
  smsReportedAt: Date | null;
}

declare module '../platform/db/tables' {
  interface Tables {
    inboxes: {
      userId: string;
      lastPosition: Generated<number>;
      readUpTo: Generated<number>;
      readCount: Generated<number>;
      hideAmounts: Generated<boolean>;
      smsFromKobo: number | null;
      lowBalanceKobo: number | null;
    };
    alerts: AlertRow;
    /** What the gateway took, for the day's report. Each batch adds a row, so that none is shared. */
    sentSms: { sentAt: Date; kind: 'alert' | 'code'; count: number };
    /** What is still to be sent: at most one push and one SMS for each alert. */
    alertDeliveries: {
      alertId: string;
      lane: 'push' | 'sms';
      dueAt: Date;
      attempts: Generated<number>;
      reason: SmsReason | null;
      text: string | null;
      /** Where an SMS goes, if not to the user's number. */
      phone: string | null;
    };
  }
}

export const migrations = {
  '013-alerts': `
    CREATE TABLE inboxes (
      user_id uuid PRIMARY KEY,
      last_position bigint NOT NULL DEFAULT 0,
      read_up_to bigint NOT NULL DEFAULT 0,
      read_count bigint NOT NULL DEFAULT 0,
      told_balance_kobo bigint,
      sms_from_kobo bigint,
      low_balance_kobo bigint,
      just_fell_low boolean NOT NULL DEFAULT false,
      hide_amounts boolean NOT NULL DEFAULT false
    ) WITH (fillfactor = 70);

    CREATE TABLE alerts (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      position bigint NOT NULL,
      created_at timestamptz NOT NULL,
      pushed_at timestamptz,
      acknowledged_at timestamptz,
      sms_at timestamptz,
      transaction_id uuid,
      opened boolean NOT NULL DEFAULT false,
      status text COLLATE "C",
      category text COLLATE "C" NOT NULL,
      title text NOT NULL,
      body text NOT NULL,
      link jsonb,
      push_outcome text,
      sms_outcome text,
      sms_reason text,
      UNIQUE (user_id, position)
    ) WITH (fillfactor = 70);
    CREATE UNIQUE INDEX alerts_one_per_status ON alerts (transaction_id, status)
      WHERE transaction_id IS NOT NULL;
    CREATE INDEX alerts_by_category ON alerts (user_id, category, position);

    CREATE TABLE alert_deliveries (
      alert_id uuid NOT NULL,
      due_at timestamptz NOT NULL,
      attempts int NOT NULL DEFAULT 0,
      lane text COLLATE "C" NOT NULL,
      reason text,
      text text,
      PRIMARY KEY (alert_id, lane)
    ) WITH (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);
    CREATE INDEX alert_deliveries_due ON alert_deliveries (lane, due_at);

    -- However a session ends, the node that holds its feed hears of it and hangs up.
    CREATE FUNCTION announce_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN PERFORM pg_notify('${ALERTS_CHANNEL}', OLD.user_id::text); RETURN NULL; END $$;
    CREATE TRIGGER devices_session_ended AFTER UPDATE OF session_id ON devices FOR EACH ROW
      WHEN (OLD.session_id IS NOT NULL AND OLD.session_id IS DISTINCT FROM NEW.session_id)
      EXECUTE FUNCTION announce_session_end();`,

  // The ledger then gives each of these swaps its transaction.
  '148-alerts-of-rejected-swaps': `
    UPDATE alerts SET transaction_id = swaps.id, status = 'failed' FROM swaps
    WHERE swaps.status = 'rejected' AND alerts.user_id = swaps.user_id AND category = 'money_in'
      AND link ->> 'swapId' = swaps.id::text;`,

  '285-sms-to-an-old-number': 'ALTER TABLE alert_deliveries ADD phone text;',

  '250-low-balance-from-the-ledger': `
    ALTER TABLE inboxes DROP COLUMN told_balance_kobo, DROP COLUMN just_fell_low;`,

  '292-sent-sms': `
    CREATE TABLE sent_sms (sent_at timestamptz NOT NULL, count int NOT NULL, kind text NOT NULL);
    CREATE INDEX sent_sms_by_day ON sent_sms USING brin (sent_at) WITH (autosummarize = on);
    INSERT INTO sent_sms SELECT date_trunc('hour', sms_at), count(*), 'alert' FROM alerts
    WHERE sms_outcome = 'sent' GROUP BY 1 ORDER BY 1;`,
};
