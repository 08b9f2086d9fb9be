import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import type { Keyring } from '../../platform/keyring';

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
      UNION ALL SELECT split_part(sealed_totp_secret, '.', 1), false FROM agents
        WHERE sealed_totp_secret IS NOT NULL
      UNION ALL SELECT split_part(sealed_body, '.', 1), false FROM notices
      UNION ALL SELECT split_part(sealed_voucher, '.', 1), false FROM transactions
        WHERE sealed_voucher IS NOT NULL
    ) AS uses (id, is_credential)
    GROUP BY id ORDER BY id`.execute(db);
  return rows;
}

export const describeUse = ({ credentials, sealed }: Omit<KeyUse, 'id'>): string =>
  `${credentials} passwords and PINs and ${sealed} sealed records`;

function requireKey(keys: Keyring, use: KeyUse): void {
  const { id, sealed } = use;
  if (keys.ids.includes(id) || (sealed === 0 && keys.retiredIds.includes(id))) return;
  const remedy =
    sealed > 0
      ? 'Put it back, after the new key, and run `money-transfer keys --reseal`.'
      : 'Put it in RETIRED_KEYS.';
  throw new Error(`SECRET_KEYS lacks key ${id}, which still guards ${describeUse(use)}. ${remedy}`);
}

/** Refuses to start without a key that users still depend on, which would lock them out. */
export async function requireKeysInUse(db: Db, keys: Keyring): Promise<void> {
  const recorded = await db.selectFrom('secretKeys').selectAll().execute();
  const demoted = recorded.filter(
    ({ id, retired }) => !keys.ids.includes(id) && !(retired && keys.retiredIds.includes(id)),
  );
  // Counting is slow, so it is done only at the first start after a key was retired or dropped.
  if (demoted.length > 0) for (const use of await countKeyUse(db)) requireKey(keys, use);
  for (const { id } of demoted) {
    const change = keys.retiredIds.includes(id)
      ? db.updateTable('secretKeys').set({ retired: true }).where('id', '=', id)
      : db.deleteFrom('secretKeys').where('id', '=', id);
    await change.execute();
  }
  await db
    .insertInto('secretKeys')
    .values({ id: keys.currentId, retired: false })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ retired: false }))
    .execute();
}
