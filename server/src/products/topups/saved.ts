import type { SavedTopUps } from '@money-transfer/core/top-ups/api';
import {
  MAX_FAVOURITES,
  MAX_SAVED_LISTS,
  MAX_SAVED_NUMBERS,
} from '@money-transfer/core/top-ups/rules';
import { lockWallet } from '../../money/ledger/lock';
import { transact } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { only, statement } from '../../platform/db/statement';
import { refused } from '../../platform/http/refusal';

const selectSaved = statement<SavedTopUps>(`
  SELECT
    to_json(ARRAY (
      SELECT json_build_object('phone', phone, 'name', name, 'network', network) FROM top_up_numbers
      WHERE user_id = $1 AND (name IS NOT NULL OR network IS NOT NULL AND NOT as_guessed)
      ORDER BY lower(name), network_set_at DESC NULLS LAST, phone LIMIT ${2 * MAX_SAVED_NUMBERS}
    )) AS numbers,
    to_json(ARRAY (
      SELECT json_build_object('id', id, 'name', name, 'lines', lines) FROM top_up_lists
      WHERE user_id = $1 ORDER BY lower(name)
    )) AS lists,
    to_json(ARRAY (SELECT product_id FROM favourite_bundles WHERE user_id = $1)) AS favourite_ids,
    NOT EXISTS (SELECT FROM bundle_reminder_opt_outs WHERE user_id = $1) AS reminders_on`);

export const readSaved = (db: Db, userId: string): Promise<SavedTopUps> =>
  selectSaved(db, userId).then(only);

/** One change to what a user keeps. */
export type Edit = (tx: Tx, userId: string) => Promise<unknown>;

function requireRoom(count: number, max: number, things: string): void {
  if (count > max) throw refused('too_many', `You can keep ${max} ${things}. Remove one first.`);
}

/** The wallet's lock makes a user's edits take turns, so the limits hold. */
export const editSaved = (db: Db, userId: string, edit: Edit): Promise<SavedTopUps> =>
  transact(db, async (tx) => {
    await lockWallet(tx, userId);
    await edit(tx, userId);
    const saved = await readSaved(tx, userId);
    requireRoom(saved.numbers.filter(({ name }) => name).length, MAX_SAVED_NUMBERS, 'numbers');
    requireRoom(saved.lists.length, MAX_SAVED_LISTS, 'lists');
    requireRoom(saved.favouriteIds.length, MAX_FAVOURITES, 'favourites');
    return saved;
  });
