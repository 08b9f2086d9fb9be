import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAlertsStore } from '../../stores/alerts';
import { useSessionStore } from '../../stores/session';
import { leaveToShop } from '../stall/shopAlerts';
import { followFeed } from './alertFeed';
import { followInInbox } from './inbox';

const CURSOR_KEY = 'alert-feed';

interface FeedCursor {
  position?: number;
  unreadCount: number;
}

export interface AlertBatch {
  /** Oldest first. Empty when a record has changed with no alert, or may have while we were away. */
  alerts: Alert[];
  hideAmounts: boolean;
}

/** The feed, resumed from where the last launch left it, with a whole backlog as one piece of news. */
export function followAlerts(onAlerts: (news: AlertBatch) => void): () => void {
  const { feedToken } = useSessionStore.getState();
  let stopFeed: (() => void) | undefined;
  let stopCounting: (() => void) | undefined;
  let stopped = false;
  let backlog: Alert[] = [];

  void AsyncStorage.getItem(CURSOR_KEY).then((stored) => {
    if (stopped || feedToken === null) return;
    let cursor: FeedCursor =
      stored === null ? { unreadCount: 0 } : (JSON.parse(stored) as FeedCursor);
    useAlertsStore.setState({ unreadCount: cursor.unreadCount });

    function save(change: Partial<FeedCursor>): void {
      if (useSessionStore.getState().feedToken !== feedToken) return;
      cursor = { ...cursor, ...change };
      void AsyncStorage.setItem(CURSOR_KEY, JSON.stringify(cursor));
    }
    // Reading changes the count too, and the feed may be between connections then.
    stopCounting = useAlertsStore.subscribe(({ unreadCount }) => {
      if (unreadCount !== cursor.unreadCount) save({ unreadCount });
    });

    stopFeed = followFeed(
      feedToken,
      cursor.position,
      ({ alerts, hasMore, changed, position, unreadCount, hideAmounts }) => {
        backlog.push(...alerts);
        if (hasMore || useSessionStore.getState().feedToken !== feedToken) return;
        // With no news too, since an update of the app discards the offline copy.
        followInInbox({ alerts: backlog, position, unreadCount });
        if (backlog.length > 0 || changed) onAlerts({ alerts: leaveToShop(backlog), hideAmounts });
        backlog = [];
        save({ position });
      },
    );
  });

  return () => {
    stopped = true;
    stopFeed?.();
    stopCounting?.();
  };
}
