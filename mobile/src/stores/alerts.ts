import { create } from 'zustand';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

interface AlertsState {
  unreadCount: number;
  /** Unknown until the system has been asked about it. */
  permission: NotificationPermission | undefined;
  /** A notification that was tapped, waiting for the lock to lift. A summary has no alert id. */
  tapped: { alertId: string | undefined } | null;
  /** The latest alerts whose push reached this phone while the app was in front. */
  pushedIds: string[];
}

export const useAlertsStore = create<AlertsState>(() => ({
  unreadCount: 0,
  permission: undefined,
  tapped: null,
  pushedIds: [],
}));
