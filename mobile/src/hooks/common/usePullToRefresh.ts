import { useState } from 'react';
import { useOnline } from './useOnline';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Spins only for a refresh that the user pulled for, never for one in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  const onRefresh = (): void => {
    // Offline, a query waits for the connection, and the spinner would wait with it.
    if (!refresh || !online) return;
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return { refreshing: refreshing && online, onRefresh };
}
