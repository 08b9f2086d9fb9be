import type { AlertLink } from '@money-transfer/core/api/alert-links';
import type { TransactionStatus } from '@money-transfer/core/transaction';

export type AlertCategory = 'money_in' | 'money_out' | 'card' | 'security' | 'reminder' | 'support';

declare module '../db/tables' {
  interface Tables {
    inboxes: { userId: string; lastPosition: number };
    alerts: {
      id: string;
      userId: string;
      /** Counts up for each user in commit order, so a feed that resumes from one skips nothing. */
      position: number;
      category: AlertCategory;
      title: string;
      body: string;
      transactionId: string | null;
      /** The status that this alert announced. */
      status: TransactionStatus | null;
      link: AlertLink | null;
      createdAt: Date;
    };
  }
}

export const migrations = {
  '013-alerts': `
    CREATE TABLE inboxes (
      user_id uuid PRIMARY KEY,
      last_position bigint NOT NULL
    ) WITH (fillfactor = 70);

    CREATE TABLE alerts (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      position bigint NOT NULL,
      created_at timestamptz NOT NULL,
      transaction_id uuid,
      status text,
      category text NOT NULL,
      title text NOT NULL,
      body text NOT NULL,
      link jsonb,
      UNIQUE (user_id, position)
    );
    CREATE UNIQUE INDEX alerts_one_per_status ON alerts (transaction_id, status)
      WHERE status IS NOT NULL;`,
};
