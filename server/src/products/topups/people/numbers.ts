import type { NumberChange } from '@money-transfer/core/top-ups/api';
import type { Network } from '@money-transfer/core/top-ups/networks';
import { MAX_SAVED_NUMBERS } from '@money-transfer/core/top-ups/rules';
import type { Updateable } from 'kysely';
import type { Tx } from '../../../platform/db/database';
import type { Tables } from '../../../platform/db/tables';
import { statement } from '../../../platform/db/statement';
import { dropFromRoutines } from '../routines/edits';
import type { Edit } from '../saved';
import { PURCHASES_READ } from './habits';

type Change = Omit<Updateable<Tables['topUpNumbers']>, 'userId' | 'phone'>;

const store = (tx: Tx, userId: string, phone: string, change: Change): Promise<unknown> =>
  tx
    .insertInto('topUpNumbers')
    .values({ userId, phone, ...change })
    .onConflict((conflict) => conflict.columns(['userId', 'phone']).doUpdateSet(change))
    .execute();

const editedNetwork = (network: Network | null, now: Date): Change => ({
  network,
  networkSetAt: now,
  networkSetBy: null,
  asGuessed: false,
});

const renamePerson = statement(`
  UPDATE top_up_numbers SET name = $3 WHERE user_id = $1
    AND lower(name) = (SELECT lower(name) FROM top_up_numbers WHERE user_id = $1 AND phone = $2)`);

// Deliveries add these too, so the oldest give way and nobody is refused for having too many.
const dropOldNetworks = statement(`
  DELETE FROM top_up_numbers WHERE user_id = $1 AND phone IN (
    SELECT phone FROM top_up_numbers WHERE user_id = $1 AND name IS NULL AND network IS NOT NULL
    ORDER BY as_guessed, network_set_at DESC NULLS LAST OFFSET $2
  )`);

export const saveNumber =
  (phone: string, { name, network, everyNumber }: NumberChange, now: Date): Edit =>
  async (tx, userId) => {
    if (name && everyNumber) await renamePerson(tx, userId, phone, name);
    await store(tx, userId, phone, { name, ...(network && editedNetwork(network, now)) });
    await dropOldNetworks(tx, userId, MAX_SAVED_NUMBERS);
  };

const dropOldRemovals = statement(`
  DELETE FROM top_up_numbers WHERE user_id = $1 AND phone IN (
    SELECT phone FROM top_up_numbers WHERE user_id = $1 AND coalesce(name, network) IS NULL
    ORDER BY removed_at DESC NULLS LAST OFFSET $2
  )`);

/** Recent numbers come from history, which never changes, so a removal has to leave a mark. */
export const removeNumber =
  (phone: string, now: Date): Edit =>
  async (tx, userId) => {
    await store(tx, userId, phone, { name: null, removedAt: now, ...editedNetwork(null, now) });
    await dropFromRoutines(tx, userId, phone);
    await dropOldRemovals(tx, userId, 2 * PURCHASES_READ);
  };

export const switchReminders =
  (on: boolean): Edit =>
  async (tx, userId) => {
    await tx.deleteFrom('bundleReminderOptOuts').where('userId', '=', userId).execute();
    if (!on) await tx.insertInto('bundleReminderOptOuts').values({ userId }).execute();
  };
