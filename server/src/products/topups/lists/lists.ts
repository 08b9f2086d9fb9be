import type { SaveListRequest } from '@money-transfer/core/top-ups/api';
import { notFound } from '../../../platform/http/refusal';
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
