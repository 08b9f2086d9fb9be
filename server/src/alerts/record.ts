import type { AlertLink } from '@money-transfer/core/api/alert-links';
import { formatNaira } from '@money-transfer/core/money';
import {
  STATUS_LABELS,
  TYPE_LABELS,
  type TransactionStatus,
} from '@money-transfer/core/transaction';
import type { Db } from '../db/database';
import { statement } from '../db/statement';
import { newId } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { AlertCategory } from './tables';

export interface NewAlert {
  userId: string;
  category: AlertCategory;
  title: string;
  body: string;
  transactionId?: string;
  status?: TransactionStatus;
  link?: AlertLink;
}

const insertAlerts = statement(`
  WITH new AS (
    SELECT *, count(*) OVER (PARTITION BY "userId" ORDER BY id DESC) - 1 AS followed_by
    FROM json_to_recordset($1) AS alert (
      id uuid, "userId" uuid, category text, title text, body text, "transactionId" uuid,
      status text, link jsonb
    )
  ), inbox AS (
    INSERT INTO inboxes (user_id, last_position)
    SELECT "userId", count(*) FROM new GROUP BY 1 ORDER BY 1
    ON CONFLICT (user_id) DO UPDATE SET last_position = inboxes.last_position + excluded.last_position
    RETURNING user_id, last_position
  )
  INSERT INTO alerts (id, user_id, position, category, title, body, transaction_id, status, link, created_at)
  SELECT id, user_id, last_position - followed_by, category, title, body, "transactionId", status, link, $2
  FROM new JOIN inbox ON user_id = "userId"`);

/** Writes alerts in the commit of what they tell. It locks the users' inboxes, so call it last. */
export async function recordAlerts(db: Db, now: Date, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  await insertAlerts(db, JSON.stringify(alerts.map((alert) => ({ ...alert, id: newId() }))), now);
}

export interface StatusChange {
  /** With its new, final status. A reversal has no alert of its own: it shares its parent's. */
  transaction: TransactionRow;
  /** The wallet's balance afterwards or, for a card purchase or refund, the card's. */
  balanceKobo: number;
}

export const alertStatusChanges = (db: Db, now: Date, changes: StatusChange[]): Promise<void> =>
  recordAlerts(
    db,
    now,
    changes.map(({ transaction, balanceKobo }) => ({
      userId: transaction.userId,
      transactionId: transaction.id,
      status: transaction.status,
      category: transaction.direction === 'in' ? 'money_in' : 'money_out',
      title: `${TYPE_LABELS[transaction.type]}: ${STATUS_LABELS[transaction.status]}`,
      body: `${formatNaira(transaction.amountKobo)}, ${transaction.counterparty.name}. Balance ${formatNaira(balanceKobo)}.`,
    })),
  );
