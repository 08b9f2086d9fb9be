import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAlertsStore } from '../../stores/alerts';
import { useSessionStore } from '../../stores/session';
import { followFeed } from './alertFeed';
import { copyToInbox } from './alerts';

const PLACE_KEY = 'alert-feed';

interface Place {
  position?: number;
  unreadCount: number;
}

export interface News {
  /** Oldest first. Empty when a record has changed with no alert, or may have while we were away. */
  alerts: Alert[];
  hideAmounts: boolean;
}

/** The feed, resumed from where the last launch left it, with a whole backlog as one piece of news. */
export function followNews(onNews: (news: News) => void): () => void {
  const { feedToken } = useSessionStore.getState();
  let stopFeed: (() => void) | undefined;
  let stopped = false;
  let backlog: Alert[] = [];

  void AsyncStorage.getItem(PLACE_KEY).then((stored) => {
    if (stopped || feedToken === null) return;
    let place: Place = stored === null ? { unreadCount: 0 } : (JSON.parse(stored) as Place);
    useAlertsStore.setState({ unreadCount: place.unreadCount });

    stopFeed = followFeed(
      feedToken,
      place.position,
      ({ alerts, hasMore, changed, position, unreadCount, hideAmounts }) => {
        backlog.push(...alerts);
        if (hasMore || useSessionStore.getState().feedToken !== feedToken) return;
        // With no news too, since an update of the app discards the offline copy.
        copyToInbox(backlog);
        if (backlog.length > 0 || changed) onNews({ alerts: backlog, hideAmounts });
        backlog = [];
        place = { position, unreadCount };
        useAlertsStore.setState({ unreadCount });
        void AsyncStorage.setItem(PLACE_KEY, JSON.stringify(place));
      },
    );
  });

  return () => {
    stopped = true;
    stopFeed?.();
  };
}
