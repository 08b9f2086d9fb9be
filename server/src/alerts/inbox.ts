import type { Alert, InboxQuery, Unread } from '@money-transfer/core/alerts/api/alerts';
import type { Page } from '@money-transfer/core/common/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import { NEWS_CHANNEL, type AlertRow } from '../outbox/tables';
import { transact } from '../platform/db/contention';
import type { Db } from '../platform/db/database';
import { statement } from '../platform/db/statement';
import type { Tables } from '../platform/db/tables';
import { notFound } from '../platform/http/refusal';
import { presentAlert } from './present';

export const selectAlerts = (
  db: Db,
): SelectQueryBuilder<Tables, 'alerts', AlertRow & { readUpTo: number }> =>
  db
    .selectFrom('alerts')
    .selectAll()
    .select(
      sql<number>`(SELECT read_up_to FROM inboxes WHERE user_id = alerts.user_id)`.as('readUpTo'),
    );

export async function listAlerts(
  db: Db,
  userId: string,
  { filter, cursor, limit }: InboxQuery,
): Promise<Page<Alert>> {
  let query = selectAlerts(db).where('userId', '=', userId);
  if (filter === 'unread') {
    const readUpTo = db.selectFrom('inboxes').select('readUpTo').where('userId', '=', userId);
    query = query.where('position', '>', readUpTo).where('opened', '=', false);
  } else if (filter) {
    query = query.where('category', '=', filter);
  }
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

const lockInbox = statement('SELECT FROM inboxes WHERE user_id = $1 FOR NO KEY UPDATE');

const RETURNING_UNREAD = `
  RETURNING last_position - read_count AS unread_count, pg_notify('${NEWS_CHANNEL}', user_id::text)`;

const openOne = statement<Unread>(`
  WITH newly AS (
    UPDATE alerts SET opened = true WHERE id = $2 AND user_id = $1 AND NOT opened RETURNING position
  )
  UPDATE inboxes SET read_count = read_count + (SELECT count(*) FROM newly WHERE position > read_up_to)
  WHERE user_id = $1 ${RETURNING_UNREAD}`);

const moveReadMark = statement<Unread>(`
  UPDATE inboxes SET (read_up_to, read_count) = (
    SELECT mark, mark + (SELECT count(*) FROM alerts WHERE user_id = $1 AND position > mark AND opened)
    FROM greatest(read_up_to, least($2::bigint, last_position)) AS mark
  )
  WHERE user_id = $1 ${RETURNING_UNREAD}`);

// The lock comes in a statement of its own, so that the count after it sees every earlier change.
const changeInbox = (
  db: Db,
  userId: string,
  change: typeof openOne,
  target: unknown,
): Promise<Unread> =>
  transact(db, async (tx) => {
    await lockInbox(tx, userId);
    const [inbox] = await change(tx, userId, target);
    return { unreadCount: inbox?.unreadCount ?? 0 };
  });

export async function markRead(db: Db, userId: string, id: string): Promise<Unread> {
  await findAlert(db, userId, id);
  return changeInbox(db, userId, openOne, id);
}

export const markAllRead = (db: Db, userId: string, upToPosition: number): Promise<Unread> =>
  changeInbox(db, userId, moveReadMark, upToPosition);
