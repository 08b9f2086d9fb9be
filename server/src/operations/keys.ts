import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Keyring } from '../keyring';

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
