import type { SaveListRequest } from '@money-transfer/core/top-ups/api';
import { notFound, refused } from '../../../platform/http/refusal';
import { newId } from '../../../platform/ids';
import { quoteLines } from '../plans/bundles';
import type { Edit } from '../saved';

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

export const changeList =
  (id: string, { name, lines }: SaveListRequest): Edit =>
  async (tx, userId) => {
    const own = await tx
      .selectFrom('topUpLists')
      .select(['id', 'name'])
      .where('userId', '=', userId)
      .execute();
    if (!own.some((list) => list.id === id)) throw notFound('list');
    if (own.some((list) => list.id !== id && list.name === name)) {
      throw refused('name_taken', 'Another of your lists has that name. Choose another.', {
        field: 'name',
      });
    }
    await quoteLines(tx, lines);
    await tx
      .updateTable('topUpLists')
      .set({ name, lines: JSON.stringify(lines) })
      .where('id', '=', id)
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
