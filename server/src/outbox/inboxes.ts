// What a user changes in their own inbox.
import type { AlertSettings, Unread } from '@money-transfer/core/alerts/api/alerts';
import type { Db } from '../platform/db/database';
import { transactInTurn } from '../platform/db/in-turn';
import { statement } from '../platform/db/statement';
import { ALERTS_CHANNEL } from './tables';

const lockInbox = statement('SELECT FROM inboxes WHERE user_id = $1 FOR NO KEY UPDATE');

const RETURNING_UNREAD = `
  RETURNING last_position - read_count AS unread_count, pg_notify('${ALERTS_CHANNEL}', user_id::text)`;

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
  transactInTurn(db, userId, async (tx) => {
    await lockInbox(tx, userId);
    const [inbox] = await change(tx, userId, target);
    return { unreadCount: inbox?.unreadCount ?? 0 };
  });

export const markRead = (db: Db, userId: string, alertId: string): Promise<Unread> =>
  changeInbox(db, userId, openOne, alertId);

export const markAllRead = (db: Db, userId: string, upToPosition: number): Promise<Unread> =>
  changeInbox(db, userId, moveReadMark, upToPosition);

const SETTINGS = ['hideAmounts', 'smsFromKobo', 'lowBalanceKobo'] as const;
const DEFAULTS: AlertSettings = { hideAmounts: false, smsFromKobo: null, lowBalanceKobo: null };

export const readSettings = async (db: Db, userId: string): Promise<AlertSettings> =>
  (await db
    .selectFrom('inboxes')
    .select(SETTINGS)
    .where('userId', '=', userId)
    .executeTakeFirst()) ?? DEFAULTS;

export const changeSettings = (
  db: Db,
  userId: string,
  change: Partial<AlertSettings>,
): Promise<AlertSettings> =>
  transactInTurn(db, userId, (tx) =>
    tx
      .insertInto('inboxes')
      .values({ userId, ...change })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId, ...change }))
      .returning(SETTINGS)
      .executeTakeFirstOrThrow(),
  );
