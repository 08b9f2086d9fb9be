import type { Alert, InboxQuery } from '@money-transfer/core/alerts/api/alerts';
import { alertSearch } from '@money-transfer/core/alerts/search';
import type { Page } from '@money-transfer/core/common/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import { notFound } from '../platform/http/refusal';
import { presentAlert, TRANSACTION_OF_ALERT, type ShownAlertRow } from './present';

/** The most alerts that one request of a search reads. */
const SEARCH_SPAN = 1_000;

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
  { filter, transactionId, search, cursor, limit }: InboxQuery,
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

  const span = search ? SEARCH_SPAN : limit;
  const rows = await query
    .orderBy('position', 'desc')
    .limit(span + 1)
    .execute();
  const read = rows.slice(0, span).map(presentAlert);
  const found = search ? read.filter(alertSearch(search)) : read;
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : rows.length > span ? read.at(-1) : undefined;
  return { items, nextCursor: last ? String(last.position) : null };
}

export async function findAlert(db: Db, userId: string, id: string): Promise<Alert> {
  const row = await selectAlerts(db)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw notFound('alert');
  return presentAlert(row);
}
