import { hash } from 'node:crypto';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import type { Platform } from '../../platform/platform';
import type { Notice } from '../deps';

declare module '../../platform/db/tables' {
  interface Tables {
    notices: {
      partner: PartnerName;
      id: string;
      type: string;
      /** Finds a statement's line among the notices without decrypting them. */
      digest: string;
      sealedBody: string;
      receivedAt: Date;
    };
  }
}

export const migrations = {
  '003-notices': `
    CREATE TABLE notices (
      partner text NOT NULL,
      id text COLLATE "C" NOT NULL,
      type text NOT NULL,
      digest text COLLATE "C" NOT NULL,
      sealed_body text NOT NULL,
      received_at timestamptz NOT NULL,
      PRIMARY KEY (partner, id)
    );
    CREATE INDEX notices_by_digest ON notices (digest);
    CREATE INDEX notices_by_day ON notices USING brin (received_at);`,
};

export const NOTICE_SEAL = 'notice';

/** For a notice that its schema has read, which puts the fields in one order. */
export const digestOf = (notice: Notice): string =>
  hash('sha256', JSON.stringify(notice), 'base64url').slice(0, 22);

const insertNotices = statement(`
  INSERT INTO notices (partner, id, type, digest, sealed_body, received_at)
  SELECT *, $2 FROM json_to_recordset($1) AS notice (
    partner text, id text, type text, digest text, "sealedBody" text
  )
  ORDER BY partner, id
  ON CONFLICT DO NOTHING`);

export const storeNotice = batched<{ partner: PartnerName; id: string; notice: Notice }, void>(
  ({ db, keys, clock }, received) => {
    const rows = received.map(({ partner, id, notice }) => ({
      partner,
      id,
      type: notice.type,
      digest: digestOf(notice),
      sealedBody: keys.seal(NOTICE_SEAL, notice),
    }));
    return insertNotices(db, JSON.stringify(rows), clock.now());
  },
);

/** Keeps what we booked from a reply as if its notice had come, which that notice may never do. */
export const storeFetched = (deps: Platform, partner: PartnerName, notice: Notice): Promise<void> =>
  storeNotice(deps, { partner, id: `fetched/${digestOf(notice)}`, notice });
