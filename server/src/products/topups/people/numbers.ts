import type { NumberChange } from '@money-transfer/core/top-ups/api';
import { statement } from '../../../platform/db/statement';
import type { Edit } from '../saved';
import { PURCHASES_READ } from './habits';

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

export const switchReminders =
  (on: boolean): Edit =>
  async (tx, userId) => {
    await tx.deleteFrom('bundleReminderOptOuts').where('userId', '=', userId).execute();
    if (!on) await tx.insertInto('bundleReminderOptOuts').values({ userId }).execute();
  };
