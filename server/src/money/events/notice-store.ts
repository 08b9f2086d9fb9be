import type { PartnerName } from '@money-transfer/core/partners/common';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import type { PartnerEvent } from '../deps';

export const NOTICE_SEAL = 'notice';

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
