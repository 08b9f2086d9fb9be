import type {
  Alert,
  AlertSettings,
  CheckResult,
  InboxFilter,
  PushTokenRequest,
  Unread,
} from '@money-transfer/core/api/alerts';
import type { Page } from '@money-transfer/core/api/common';
import type { InfiniteData } from '@tanstack/react-query';
import { useAlertsStore } from '../stores/alerts';
import { queryClient } from './cache';
import { api } from './client';

export const INBOX_KEY = 'inbox';
const PUSH_TOKEN_PATH = '/devices/current/push-token';

export type InboxPages = InfiniteData<Page<Alert>>;

export const listAlerts = (
  filter: InboxFilter | undefined,
  cursor: string | undefined,
): Promise<Page<Alert>> => api.get('/alerts', { params: { filter, cursor } });

export const fetchAlert = (id: string): Promise<Alert> => api.get(`/alerts/${id}`);

export const sendTestAlert = (): Promise<Alert> => api.post('/alerts/test');

/** A POST, so that nothing between here and the ledger can answer from a cache. */
export const checkAlert = (text: string): Promise<CheckResult> =>
  api.post('/alerts/check', { text });

export const fetchAlertSettings = (): Promise<AlertSettings> => api.get('/alerts/settings');

export const changeAlertSettings = (change: Partial<AlertSettings>): Promise<AlertSettings> =>
  api.patch('/alerts/settings', change);

export const savePushToken = (token: PushTokenRequest): Promise<void> =>
  api.put(PUSH_TOKEN_PATH, token);

export const removePushToken = (): Promise<void> => api.delete(PUSH_TOKEN_PATH);

/** The feed brings the new unread count too, but may be between connections. */
function showAsRead({ unreadCount }: Unread, isRead: (alert: Alert) => boolean): void {
  useAlertsStore.setState({ unreadCount });
  queryClient.setQueriesData<InboxPages>(
    { queryKey: [INBOX_KEY] },
    (inbox) =>
      inbox && {
        ...inbox,
        pages: inbox.pages.map((page) => ({
          ...page,
          items: page.items.map((alert) => (isRead(alert) ? { ...alert, read: true } : alert)),
        })),
      },
  );
}

export const markRead = async (id: string): Promise<void> =>
  showAsRead(await api.post(`/alerts/${id}/read`), (alert) => alert.id === id);

export const markAllRead = async (upToPosition: number): Promise<void> =>
  showAsRead(
    await api.post('/alerts/read', { upToPosition }),
    ({ position }) => position <= upToPosition,
  );
