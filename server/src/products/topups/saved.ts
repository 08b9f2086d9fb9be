import type { NumberChange, SavedTopUps, SaveListRequest } from '@money-transfer/core/top-ups/api';
import {
  MAX_FAVOURITES,
  MAX_SAVED_LISTS,
  MAX_SAVED_NUMBERS,
} from '@money-transfer/core/top-ups/rules';
import { unknownProduct } from '../../money/catalogue/products';
import { lockWallet } from '../../money/ledger/lock';
import { transact } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { only, statement } from '../../platform/db/statement';
import { notFound, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import { findBundles, quoteLines } from './bundles';
import { PURCHASES_READ } from './habits';

const selectSaved = statement<SavedTopUps>(`
  SELECT
    to_json(ARRAY (
      SELECT json_build_object('phone', phone, 'name', name, 'network', network) FROM top_up_numbers
      WHERE user_id = $1 AND coalesce(name, network) IS NOT NULL ORDER BY lower(name), phone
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
    requireRoom(saved.numbers.length, MAX_SAVED_NUMBERS, 'numbers');
    requireRoom(saved.lists.length, MAX_SAVED_LISTS, 'lists');
    requireRoom(saved.favouriteIds.length, MAX_FAVOURITES, 'favourites');
    return saved;
  });

export const saveNumber =
  (phone: string, change: NumberChange | { name: null; network: null; removedAt: Date }): Edit =>
  (tx, userId) =>
    tx
      .insertInto('topUpNumbers')
      .values({ userId, phone, ...change })
      .onConflict((conflict) => conflict.columns(['userId', 'phone']).doUpdateSet(change))
      .execute();

const dropOldRemovals = statement(`
  DELETE FROM top_up_numbers WHERE user_id = $1 AND phone IN (
    SELECT phone FROM top_up_numbers WHERE user_id = $1 AND coalesce(name, network) IS NULL
    ORDER BY removed_at DESC OFFSET $2
  )`);

/** Recent numbers come from history, which never changes, so a removal has to leave a mark. */
export const removeNumber =
  (phone: string, now: Date): Edit =>
  async (tx, userId) => {
    await saveNumber(phone, { name: null, network: null, removedAt: now })(tx, userId);
    await dropOldRemovals(tx, userId, 2 * PURCHASES_READ);
  };

/** A list of the same name is replaced, so a resend makes no second one. */
export const saveList =
  (list: SaveListRequest): Edit =>
  async (tx, userId) => {
    await quoteLines(tx, list.lines);
    const lines = JSON.stringify(list.lines);
    await tx
      .insertInto('topUpLists')
      .values({ id: newId(), userId, name: list.name, lines })
      .onConflict((conflict) => conflict.columns(['userId', 'name']).doUpdateSet({ lines }))
      .execute();
  };

export const removeList =
  (id: string): Edit =>
  async (tx, userId) => {
    const { numDeletedRows } = await tx
      .deleteFrom('topUpLists')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!numDeletedRows) throw notFound('list');
  };

// A withdrawn favourite is not on show, so its owner could not remove it to make room.
const dropWithdrawnFavourites = statement(`
  DELETE FROM favourite_bundles USING products
  WHERE user_id = $1 AND id = product_id AND NOT active
    AND (SELECT count(*) FROM favourite_bundles WHERE user_id = $1) >= $2`);

export const addFavourite =
  (productId: string): Edit =>
  async (tx, userId) => {
    if ((await findBundles(tx, [productId])).length === 0) throw unknownProduct('id');
    await dropWithdrawnFavourites(tx, userId, MAX_FAVOURITES);
    await tx
      .insertInto('favouriteBundles')
      .values({ userId, productId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  };

export const removeFavourite =
  (productId: string): Edit =>
  (tx, userId) =>
    tx
      .deleteFrom('favouriteBundles')
      .where('userId', '=', userId)
      .where('productId', '=', productId)
      .execute();

export const switchReminders =
  (on: boolean): Edit =>
  async (tx, userId) => {
    await tx.deleteFrom('bundleReminderOptOuts').where('userId', '=', userId).execute();
    if (!on) await tx.insertInto('bundleReminderOptOuts').values({ userId }).execute();
  };
