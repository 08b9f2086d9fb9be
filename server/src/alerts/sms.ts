import type { SmsOutcome, SmsReason } from '@money-transfer/core/alerts/api/alerts';
import { after, DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { UserRow } from '../identity/tables';
import type { AlertRow } from '../outbox/tables';
import { batched } from '../platform/batched';
import { statement } from '../platform/db/statement';
import { sendSms, type Sms } from '../platform/partners/sms';
import type { Platform } from '../platform/platform';
import { wasDelivered } from './present';
import { deliveryQueue, LOCKED_ALERT_IDS } from './queue';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;
const GIVE_UP_MS = 3 * DAY_MS;

interface DueSms
  extends Sms, Pick<AlertRow, 'category' | 'createdAt' | 'acknowledgedAt' | 'pushOutcome'> {
  reason: SmsReason;
  attempts: number;
  userStatus: UserRow['status'];
}

interface Attempt {
  id: string;
  reason: SmsReason;
  /** Null when no SMS was needed after all. */
  outcome: SmsOutcome | null;
  retryAt?: Date;
}

const writeAttempts = statement(`
  WITH attempt AS (
    SELECT * FROM json_to_recordset($2) AS attempt (id uuid, reason text, outcome text, "retryAt" timestamptz)
  ), noted AS (
    UPDATE alerts SET sms_outcome = outcome, sms_reason = reason, sms_at = $3
    FROM attempt WHERE alerts.id = attempt.id AND alerts.id = ANY (${LOCKED_ALERT_IDS})
      AND sms_outcome IS DISTINCT FROM outcome AND sms_outcome IS DISTINCT FROM 'sent'
  ), postponed AS (
    UPDATE alert_deliveries SET due_at = "retryAt" FROM attempt
    WHERE lane = 'sms' AND alert_id = id
      AND alert_id = ANY (ARRAY (SELECT id FROM attempt WHERE "retryAt" IS NOT NULL))
  )
  DELETE FROM alert_deliveries
  WHERE lane = 'sms' AND alert_id = ANY (ARRAY (SELECT id FROM attempt WHERE "retryAt" IS NULL))`);

const noteAttempt = batched<Attempt, void>(({ db, clock }, attempts) =>
  writeAttempts(
    db,
    attempts.map(({ id }) => id),
    JSON.stringify(attempts),
    clock.now(),
  ),
);

function isNeeded(due: DueSms): boolean {
  // Money for a closed account is held in suspense, so "in your wallet" would be untrue.
  if (due.userStatus === 'closed') return due.category === 'security';
  return due.reason !== 'silence' || !wasDelivered(due);
}

async function attemptSms(
  deps: Platform,
  due: DueSms,
): Promise<Pick<Attempt, 'outcome' | 'retryAt'>> {
  const { id, phone, text, createdAt, attempts } = due;
  if (!isNeeded(due)) return { outcome: null };
  // The alert's own id: however many nodes or retries send it, the gateway makes one message.
  if (await sendSms(deps.partners, { id, phone, text })) return { outcome: 'sent' };

  const now = deps.clock.now();
  if (now >= after(createdAt, GIVE_UP_MS)) return { outcome: 'abandoned' };
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
  return { outcome: 'retrying', retryAt: after(now, waitMs) };
}

export const smsQueue = deliveryQueue<DueSms>({
  lane: 'sms',
  select:
    'text, reason, attempts, created_at, acknowledged_at, push_outcome, owner.status AS user_status',
  run: async (deps, due) =>
    noteAttempt(deps, { id: due.id, reason: due.reason, ...(await attemptSms(deps, due)) }),
});
