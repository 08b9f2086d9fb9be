import type { SavedNumber } from '@money-transfer/core/top-ups/api';
import type { Network } from '@money-transfer/core/top-ups/networks';
import type { Generated } from 'kysely';

declare module '../../../platform/db/tables' {
  interface Tables {
    topUpNumbers: SavedNumber & {
      userId: string;
      /** Purchases up to this moment are no longer suggested. */
      removedAt: Date | null;
      /** When the edit or the purchase that gave it its network was made. */
      networkSetAt: Date | null;
      /** That purchase. If it is reversed, the number goes back to `formerNetwork`. */
      networkSetBy: string | null;
      formerNetwork: Network | null;
      /** A delivery only bore out the prefix, so the phone need not be sent the number. */
      asGuessed: Generated<boolean>;
    };
    bundleReminderOptOuts: { userId: string };
    bundleReminders: { transactionId: string; dueAt: Date };
  }
}

export const peopleMigrations = {
  // Settling now writes these rows, and must not wait for a user's row to check a key.
  '260-networks-of-numbers': `
    ALTER TABLE top_up_numbers DROP CONSTRAINT top_up_numbers_user_id_fkey,
      ADD network_set_at timestamptz, ADD network_set_by uuid, ADD former_network text,
      ADD as_guessed boolean NOT NULL DEFAULT false;`,
};
