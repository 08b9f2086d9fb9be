import type { FeedEvent } from '@money-transfer/core/alerts/api/alerts';
import type { Db } from '../platform/db/database';
import { statement } from '../platform/db/statement';
import { presentAlert, TRANSACTION_OF_ALERT, type ShownAlertRow } from './present';

const ALERTS_PER_EVENT = 50;

export interface FeedCursor {
  sessionId: string;
  /** The last alert that this feed was sent. Unknown for one that starts from now. */
  position: number | undefined;
}

type EventRow = (ShownAlertRow | { id: null }) &
  Pick<FeedEvent, 'unreadCount' | 'hideAmounts'> & {
    feedIndex: number;
    lastPosition: number;
  };

const selectEvents = statement<EventRow>(`
  SELECT ordinality - 1 AS feed_index, coalesce(last_position, 0) AS last_position, read_up_to,
    coalesce(last_position - read_count, 0) AS unread_count, hide_amounts IS TRUE AS hide_amounts, alert.*
  FROM unnest($1::uuid[], $2::bigint[]) WITH ORDINALITY AS feed (session, seen)
  CROSS JOIN LATERAL (SELECT user_id FROM devices WHERE session_id = session LIMIT 1) AS device
  LEFT JOIN LATERAL (SELECT * FROM inboxes WHERE user_id = device.user_id LIMIT 1) AS inbox ON true
  LEFT JOIN LATERAL (
    SELECT *, ${TRANSACTION_OF_ALERT} AS transaction
    FROM alerts WHERE user_id = device.user_id AND position > seen
    ORDER BY position LIMIT ${ALERTS_PER_EVENT}
  ) AS alert ON true
  ORDER BY ordinality, position`);

/** Each feed's next event, from one query. A feed whose session has ended has none. */
export async function nextEvents(
  db: Db,
  cursors: FeedCursor[],
): Promise<(FeedEvent | undefined)[]> {
  const rows = await selectEvents(
    db,
    cursors.map(({ sessionId }) => sessionId),
    cursors.map(({ position }) => position),
  );
  const events: (FeedEvent | undefined)[] = [];
  for (const row of rows) {
    const { feedIndex, lastPosition, unreadCount, hideAmounts } = row;
    const event = (events[feedIndex] ??= {
      position: lastPosition,
      hasMore: false,
      changed: false,
      unreadCount,
      hideAmounts,
      alerts: [],
    });
    if (row.id === null) continue;
    event.alerts.push(presentAlert(row));
    event.position = row.position;
    event.hasMore = row.position < lastPosition;
  }
  return events;
}
