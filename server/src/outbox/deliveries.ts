// What became of each alert's push and SMS. These batches skip a row that something else holds.
import type { PushOutcome, SmsOutcome, SmsReason } from '@money-transfer/core/alerts/api/alerts';
import { batched } from '../platform/batched';
import { BUSY } from '../platform/db/contention';
import { statement } from '../platform/db/statement';
import { leaseFrom } from '../platform/jobs/lease';
import type { Deps } from '../platform/platform';

/** `select` reads what each job needs from `leased`. */
export const leaseDeliveries = <Row>(select: string): ReturnType<typeof leaseFrom<Row>> =>
  leaseFrom<Row>({
    table: 'alert_deliveries',
    lane: 'lane',
    alsoSet: 'attempts = attempts + 1',
    select,
  });

/** Whether the alert `outcome.id` and all its deliveries could be locked without waiting. */
const COULD_LOCK = `
  EXISTS (SELECT FROM alerts WHERE id = outcome.id FOR NO KEY UPDATE SKIP LOCKED)
  AND (SELECT count(*) FROM alert_deliveries WHERE alert_id = outcome.id) = (
    SELECT count(*) FROM (
      SELECT FROM alert_deliveries WHERE alert_id = outcome.id FOR UPDATE SKIP LOCKED
    ) AS held
  )`;

/** `sql` takes the outcomes as JSON, and gives the id of each that it wrote. */
function outcomeWriter<Outcome extends { id: string }>(
  sql: string,
): (deps: Deps<'db'>, outcome: Outcome) => Promise<void> {
  const write = statement<{ id: string }>(sql);
  return batched<Outcome, void, Deps<'db'>>(async ({ db }, outcomes) => {
    const written = new Set((await write(db, JSON.stringify(outcomes))).map(({ id }) => id));
    return outcomes.map(({ id }) => (written.has(id) ? undefined : BUSY));
  });
}

/** A push that no device can have had brings the alert's SMS forward. */
export const recordPush = outcomeWriter<{ id: string; outcome: PushOutcome; at: Date }>(`
  WITH pushed AS MATERIALIZED (
    SELECT * FROM json_to_recordset($1) AS outcome (id uuid, outcome text, at timestamptz)
    WHERE ${COULD_LOCK}
  ), noted AS (
    UPDATE alerts SET push_outcome = outcome, pushed_at = at FROM pushed
    WHERE alerts.id = pushed.id AND alerts.id = ANY (ARRAY (SELECT id FROM pushed))
  ), hurried AS (
    UPDATE alert_deliveries SET due_at = at, reason = outcome FROM pushed
    WHERE lane = 'sms' AND alert_id = id AND reason = 'silence' AND attempts = 0
      AND alert_id = ANY (ARRAY (SELECT id FROM pushed WHERE outcome IN ('refused', 'no_token')))
  ), finished AS (
    DELETE FROM alert_deliveries WHERE lane = 'push' AND alert_id = ANY (ARRAY (SELECT id FROM pushed))
  )
  SELECT id FROM pushed`);

export interface SmsAttempt {
  id: string;
  reason: SmsReason;
  /** Null when no SMS was needed after all. */
  outcome: SmsOutcome | null;
  at: Date;
  retryAt?: Date;
}

export const recordSmsAttempt = outcomeWriter<SmsAttempt>(`
  WITH attempt AS MATERIALIZED (
    SELECT * FROM json_to_recordset($1)
      AS outcome (id uuid, reason text, outcome text, at timestamptz, "retryAt" timestamptz)
    WHERE ${COULD_LOCK}
  ), noted AS (
    UPDATE alerts SET sms_outcome = outcome, sms_reason = reason, sms_at = at FROM attempt
    WHERE alerts.id = attempt.id AND alerts.id = ANY (ARRAY (SELECT id FROM attempt))
      AND sms_outcome IS DISTINCT FROM outcome AND sms_outcome IS DISTINCT FROM 'sent'
    RETURNING outcome, at
  ), counted AS (
    INSERT INTO sent_sms (sent_at, kind, count)
    SELECT min(at), 'alert', count(*) FROM noted WHERE outcome = 'sent' GROUP BY date_trunc('hour', at)
  ), postponed AS (
    UPDATE alert_deliveries SET due_at = "retryAt" FROM attempt
    WHERE lane = 'sms' AND alert_id = id
      AND alert_id = ANY (ARRAY (SELECT id FROM attempt WHERE "retryAt" IS NOT NULL))
  ), finished AS (
    DELETE FROM alert_deliveries
    WHERE lane = 'sms' AND alert_id = ANY (ARRAY (SELECT id FROM attempt WHERE "retryAt" IS NULL))
  )
  SELECT id FROM attempt`);

export async function countSentCode({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  await db.insertInto('sentSms').values({ sentAt: clock.now(), kind: 'code', count: 1 }).execute();
}

interface Acknowledgement {
  userId: string;
  alertIds: string[];
}

const writeAcknowledgements = statement<{ skippedUserId: string }>(`
  WITH waiting AS (
    SELECT id, user_id FROM alerts WHERE id = ANY ($1::uuid[]) AND acknowledged_at IS NULL
      AND (id, user_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))
  ), written AS (
    UPDATE alerts SET acknowledged_at = $3 WHERE id = ANY (ARRAY (
      SELECT id FROM alerts WHERE id = ANY (ARRAY (SELECT id FROM waiting))
        AND acknowledged_at IS NULL FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING id
  )
  SELECT user_id AS skipped_user_id FROM waiting WHERE id NOT IN (SELECT id FROM written)`);

/** An id that is not of this user's alerts changes nothing. */
export const acknowledgeAlerts = batched<Acknowledgement, void, Deps<'db' | 'clock'>>(
  async ({ db, clock }, lists) => {
    const rows = await writeAcknowledgements(
      db,
      lists.flatMap(({ alertIds }) => alertIds),
      lists.flatMap(({ userId, alertIds }) => alertIds.map(() => userId)),
      clock.now(),
    );
    const skipped = new Set(rows.map(({ skippedUserId }) => skippedUserId));
    return lists.map(({ userId }) => (skipped.has(userId) ? BUSY : undefined));
  },
  ({ userId }) => userId,
);
