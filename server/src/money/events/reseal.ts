import type { Db } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import type { Keyring } from '../../platform/keyring';
import { NOTICE_SEAL } from './notice-store';

export type SealedNotice = Pick<Tables['notices'], 'partner' | 'id' | 'sealedBody'>;

/** Moves a stored notice to the current key. */
export async function resealNotice(
  db: Db,
  keys: Keyring,
  { partner, id, sealedBody }: SealedNotice,
): Promise<void> {
  const notice = keys.open(NOTICE_SEAL, sealedBody);
  if (!notice) throw new Error(`No secret key opens notice ${id}.`);
  await db
    .updateTable('notices')
    .set({ sealedBody: keys.seal(NOTICE_SEAL, notice) })
    .where('partner', '=', partner)
    .where('id', '=', id)
    .execute();
}
