import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import type { ColumnType } from 'kysely';

declare module '../../platform/db/tables' {
  interface Tables {
    topUpLists: {
      id: string;
      userId: string;
      name: string;
      lines: ColumnType<TopUpPurchase[], string, string>;
    };
    favouriteBundles: { userId: string; productId: string };
  }
}

export const migrations = {
  '030-top-ups': `
    CREATE TABLE top_up_numbers (
      user_id uuid NOT NULL REFERENCES users,
      phone text NOT NULL,
      name text,
      network text,
      removed_at timestamptz,
      PRIMARY KEY (user_id, phone)
    );

    CREATE TABLE top_up_lists (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      name text NOT NULL,
      lines jsonb NOT NULL,
      UNIQUE (user_id, name)
    );

    CREATE TABLE favourite_bundles (
      user_id uuid NOT NULL REFERENCES users,
      product_id uuid NOT NULL REFERENCES products,
      PRIMARY KEY (user_id, product_id)
    );

    CREATE TABLE bundle_reminder_opt_outs (user_id uuid PRIMARY KEY REFERENCES users);

    CREATE TABLE bundle_reminders (transaction_id uuid PRIMARY KEY, due_at timestamptz NOT NULL);
    CREATE INDEX bundle_reminders_due ON bundle_reminders (due_at);

    -- One row: how far purchases have been read for reminders.
    CREATE TABLE bundle_reminder_progress (read_until timestamptz NOT NULL);
    INSERT INTO bundle_reminder_progress VALUES ('epoch');`,
};
