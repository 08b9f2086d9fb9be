import type { SavedNumber } from '@money-transfer/core/top-ups/api';

declare module '../../../platform/db/tables' {
  interface Tables {
    topUpNumbers: SavedNumber & {
      userId: string;
      /** Purchases up to this moment are no longer suggested. */
      removedAt: Date | null;
    };
    bundleReminderOptOuts: { userId: string };
    bundleReminders: { transactionId: string; dueAt: Date };
  }
}

export const peopleMigrations = {};
