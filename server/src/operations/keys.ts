import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Keyring } from '../keyring';
import { openValuables, sealValuables } from '../ledger/present';
import { NOTICE_SEAL } from '../partners/notice-store';

const RESEALED_AT_ONCE = 1_000;

export interface KeyUse {
  id: string;
  credentials: number;
  sealed: number;
}

/** How many passwords, PINs and sealed records each key still guards. It reads whole tables. */
export async function countKeyUse(db: Db): Promise<KeyUse[]> {
  const { rows } = await sql<KeyUse>`
    SELECT id, count(*) FILTER (WHERE is_credential) AS credentials,
      count(*) FILTER (WHERE NOT is_credential) AS sealed
    FROM (
      SELECT split_part(hash, '$', 1), true FROM credentials
      UNION ALL SELECT split_part(sign_in_pin_hash, '$', 1), true FROM pin_resets
      UNION ALL SELECT split_part(password_hash, '$', 1), true FROM agents WHERE disabled_at IS NULL
      UNION ALL SELECT split_part(sealed_body, '.', 1), false FROM notices
      UNION ALL SELECT split_part(sealed_valuables, '.', 1), false FROM transactions
        WHERE sealed_valuables IS NOT NULL
    ) AS uses (id, is_credential)
    GROUP BY id ORDER BY id`.execute(db);
  return rows;
}

/** Refuses to start without a key that users still depend on, which would lock them out. */
export async function requireKeysInUse(db: Db, keys: Keyring): Promise<void> {
  const dropped = await db
    .selectFrom('secretKeys')
    .select('id')
    .where('id', 'not in', keys.ids)
    .execute();
  if (dropped.length > 0) {
    const missed = (await countKeyUse(db)).find(({ id }) => !keys.ids.includes(id));
    if (missed) {
      throw new Error(
        `SECRET_KEYS lacks key ${missed.id}, which still guards ${missed.credentials} passwords and PINs and ${missed.sealed} sealed records. Put it back, after the new key.`,
      );
    }
    await db.deleteFrom('secretKeys').where('id', 'not in', keys.ids).execute();
  }
  await db
    .insertInto('secretKeys')
    .values({ id: keys.currentId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function inBatches<Row>(
  selectAfter: (last: Row | undefined) => Promise<Row[]>,
  rewrite: (row: Row) => Promise<unknown>,
): Promise<number> {
  let count = 0;
  for (
    let rows = await selectAfter(undefined);
    rows.length > 0;
    rows = await selectAfter(rows.at(-1))
  ) {
    await Promise.all(rows.map(rewrite));
    count += rows.length;
  }
  return count;
}

/** Moves sealed records to the current key. A hash can only move when its user next types it. */
export async function reseal(db: Db, keys: Keyring): Promise<number> {
  const underCurrentKey = `${keys.currentId}.%`;

  const valuables = await inBatches<{ id: string; sealedValuables: string | null }>(
    (last) =>
      db
        .selectFrom('transactions')
        .select(['id', 'sealedValuables'])
        .where('sealedValuables', 'not like', underCurrentKey)
        .$if(last !== undefined, (query) => query.where('id', '>', last?.id ?? ''))
        .orderBy('id')
        .limit(RESEALED_AT_ONCE)
        .execute(),
    (row) =>
      db
        .updateTable('transactions')
        .set({ sealedValuables: sealValuables(keys, row.id, openValuables(keys, row)) })
        .where('id', '=', row.id)
        .execute(),
  );

  const notices = await inBatches<{ partner: string; id: string; sealedBody: string }>(
    (last) =>
      db
        .selectFrom('notices')
        .select(['partner', 'id', 'sealedBody'])
        .where('sealedBody', 'not like', underCurrentKey)
        .where(sql<boolean>`(partner, id) > (${last?.partner ?? ''}, ${last?.id ?? ''})`)
        .orderBy('partner')
        .orderBy('id')
        .limit(RESEALED_AT_ONCE)
        .execute(),
    ({ partner, id, sealedBody }) => {
      const notice = keys.open(NOTICE_SEAL, sealedBody);
      if (!notice) throw new Error(`No secret key opens notice ${id}.`);
      return sql`
        UPDATE notices SET sealed_body = ${keys.seal(NOTICE_SEAL, notice)}
        WHERE partner = ${partner} AND id = ${id}`.execute(db);
    },
  );
  return valuables + notices;
}
