import type { SmsReportNotice } from '@money-transfer/core/partners/messaging';
import { batched } from '../platform/batched';
import { BUSY } from '../platform/db/contention';
import { statement } from '../platform/db/statement';
import type { Deps } from '../platform/platform';

export const migrations = {
  '300-sms-reports': `
    ALTER TABLE alerts ADD COLUMN sms_report text, ADD COLUMN sms_reported_at timestamptz`,
};

// A gateway may report a failure and then get through by another route, so `delivered` wins.
const writeReports = statement<{ skippedId: string }>(`
  WITH news AS (
    SELECT id, told.status FROM unnest($1::uuid[], $2::text[]) AS told (id, status) JOIN alerts USING (id)
    WHERE id = ANY ($1::uuid[]) AND sms_report IS DISTINCT FROM told.status
      AND sms_report IS DISTINCT FROM 'delivered'
  ), written AS (
    UPDATE alerts SET sms_report = news.status, sms_reported_at = $3 FROM news
    WHERE alerts.id = news.id AND alerts.id = ANY (ARRAY (
      SELECT id FROM alerts WHERE id = ANY (ARRAY (SELECT id FROM news))
        AND sms_report IS DISTINCT FROM 'delivered' FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING alerts.id
  )
  SELECT id AS skipped_id FROM news WHERE id NOT IN (SELECT id FROM written)`);

/** An id that is no alert's changes nothing. */
export const recordSmsReport = batched<Omit<SmsReportNotice, 'type'>, void, Deps<'db' | 'clock'>>(
  async ({ db, clock }, reports) => {
    const rows = await writeReports(
      db,
      reports.map(({ id }) => id),
      reports.map(({ status }) => status),
      clock.now(),
    );
    const skipped = new Set(rows.map(({ skippedId }) => skippedId));
    return reports.map(({ id }) => (skipped.has(id) ? BUSY : undefined));
  },
  ({ id }) => id,
);
