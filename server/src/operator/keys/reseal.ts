import { sql } from 'kysely';
import { resealNotice, type SealedNotice } from '../../money/events/reseal';
import { resealVoucher } from '../../money/ledger/reseal';
import type { Db } from '../../platform/db/database';
import type { Keyring } from '../../platform/keyring';
import { resealAuthenticators } from '../support/authenticators';

const RESEALED_AT_ONCE = 1_000;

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

  const vouchers = await inBatches<{ id: string; sealedVoucher: string | null }>(
    (last) =>
      db
        .selectFrom('transactions')
        .select(['id', 'sealedVoucher'])
        .where('sealedVoucher', 'not like', underCurrentKey)
        .$if(last !== undefined, (query) => query.where('id', '>', last?.id ?? ''))
        .orderBy('id')
        .limit(RESEALED_AT_ONCE)
        .execute(),
    (row) => resealVoucher(db, keys, row),
  );

  const notices = await inBatches<SealedNotice>(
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
    (row) => resealNotice(db, keys, row),
  );
  return vouchers + notices + (await resealAuthenticators(db, keys));
}
