import { DAY_MS } from '@money-transfer/core/common/time';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import { expiry } from '../../platform/jobs/expiry';
import type { PartnerEvent } from '../deps';

export const NOTICE_SEAL = 'notice';

/** A notice is only evidence. What it booked, and that it was booked, stay in the books. */
export const noticeExpiry = expiry({
  table: 'notices',
  since: 'received_at',
  keepMs: 180 * DAY_MS,
});

const insertNotices = statement(`
  INSERT INTO notices (partner, id, type, sealed_body, received_at)
  SELECT *, $2 FROM json_to_recordset($1) AS notice (partner text, id text, type text, "sealedBody" text)
  ORDER BY partner, id
  ON CONFLICT DO NOTHING`);

export const storeNotice = batched<{ partner: PartnerName; id: string; event: PartnerEvent }, void>(
  ({ db, keys, clock }, received) => {
    const rows = received.map(({ partner, id, event }) => ({
      partner,
      id,
      type: event.type,
      sealedBody: keys.seal(NOTICE_SEAL, event),
    }));
    return insertNotices(db, JSON.stringify(rows), clock.now());
  },
);
