import type { Alert, InboxQuery } from '@money-transfer/core/alerts/api/alerts';
import type { Page } from '@money-transfer/core/common/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import { notFound } from '../platform/http/refusal';
import { presentAlert, TRANSACTION_OF_ALERT, type ShownAlertRow } from './present';

export const selectAlerts = (db: Db): SelectQueryBuilder<Tables, 'alerts', ShownAlertRow> =>
  db
    .selectFrom('alerts')
    .selectAll()
    .select(
      sql<number>`(SELECT read_up_to FROM inboxes WHERE user_id = alerts.user_id)`.as('readUpTo'),
    )
    .select(sql.raw<ShownAlertRow['transaction']>(TRANSACTION_OF_ALERT).as('transaction'));

export async function listAlerts(
  db: Db,
  userId: string,
  { filter, transactionId, cursor, limit }: InboxQuery,
): Promise<Page<Alert>> {
  let query = selectAlerts(db).where('userId', '=', userId);
  if (filter === 'unread') {
    const readUpTo = db.selectFrom('inboxes').select('readUpTo').where('userId', '=', userId);
    query = query.where('position', '>', readUpTo).where('opened', '=', false);
  } else if (filter) {
    query = query.where('category', '=', filter);
  }
  if (transactionId) query = query.where('transactionId', '=', transactionId);
  if (cursor) query = query.where('position', '<', Number(cursor));

  const rows = await query
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map(presentAlert);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}

export async function findAlert(db: Db, userId: string, id: string): Promise<Alert> {
  const row = await selectAlerts(db)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw notFound('alert');
  return presentAlert(row);
}
