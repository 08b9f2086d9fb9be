import type {
  Alert,
  AlertSettings,
  CheckResult,
  InboxFilter,
  PushTokenRequest,
  Unread,
} from '@money-transfer/core/alerts/api/alerts';
import type { Page } from '@money-transfer/core/common/api';
import type { InfiniteData, UseInfiniteQueryOptions } from '@tanstack/react-query';
import { dismissRead } from '../../platform/notifications';
import { useAlertsStore } from '../../stores/alerts';
import { queryClient } from '../client/cache';
import { api } from '../client/client';
import type { RequestFailure } from '../client/failure';

export const INBOX_KEY = 'inbox';
const MAX_COPIED_ALERTS = 50;

export type InboxPages = InfiniteData<Page<Alert>>;

type InboxQuery = UseInfiniteQueryOptions<
  Page<Alert>,
  RequestFailure,
  InboxPages,
  string[],
  string | undefined
>;

/** The unfiltered inbox is kept for offline use. */
export const inboxQuery = (filter?: InboxFilter): InboxQuery => ({
  queryKey: [INBOX_KEY, filter ?? 'all'],
  queryFn: ({ pageParam: cursor }) => api('GET /alerts', { query: { filter, cursor } }),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist: !filter },
  gcTime: filter ? 0 : Infinity,
});

/** The offline copy is fetched once. After that the feed adds to it, which costs the user nothing. */
export function copyToInbox(oldestFirst: Alert[]): void {
  const { queryKey } = inboxQuery();
  const copy = queryClient.getQueryCache().find<InboxPages>({ queryKey });
  const newest = copy?.state.data?.pages[0];
  if (!copy || !newest) return void queryClient.prefetchInfiniteQuery(inboxQuery());
  // An open inbox asks for itself.
  if (copy.isActive() || oldestFirst.length === 0) return;

  const heldUpTo = newest.items[0]?.position ?? -1;
  const added = oldestFirst.filter(({ position }) => position > heldUpTo).reverse();
  const items = [...added, ...newest.items];
  const page =
    items.length > MAX_COPIED_ALERTS
      ? { items: items.slice(0, MAX_COPIED_ALERTS), nextCursor: null }
      : { ...newest, items };
  queryClient.setQueryData<InboxPages>(queryKey, { pages: [page], pageParams: [undefined] });
}

export const fetchAlert = (id: string): Promise<Alert> =>
  api('GET /alerts/:id', { params: { id } });

export const fetchLatestAlertAbout = async (transactionId: string): Promise<Alert | undefined> =>
  (await api('GET /alerts', { query: { transactionId, limit: 1 } })).items[0];

export const sendTestAlert = (): Promise<Alert> => api('POST /alerts/test');

/** A POST, so that nothing between here and the ledger can answer from a cache. */
export const checkAlert = (text: string): Promise<CheckResult> =>
  api('POST /alerts/check', { body: { text } });

export const fetchAlertSettings = (): Promise<AlertSettings> => api('GET /alerts/settings');

export const changeAlertSettings = (change: Partial<AlertSettings>): Promise<AlertSettings> =>
  api('PATCH /alerts/settings', { body: change });

export const savePushToken = (token: PushTokenRequest): Promise<unknown> =>
  api('PUT /devices/current/push-token', { body: token });

export const removePushToken = (): Promise<unknown> => api('DELETE /devices/current/push-token');

/** The feed brings the new unread count too, but may be between connections. */
function showAsRead({ unreadCount }: Unread, readIds: string[]): void {
  useAlertsStore.setState({ unreadCount });
  void dismissRead(readIds, unreadCount).catch(() => undefined);
  queryClient.setQueriesData<InboxPages>(
    { queryKey: [INBOX_KEY] },
    (inbox) =>
      inbox && {
        ...inbox,
        pages: inbox.pages.map((page) => ({
          ...page,
          items: page.items.map((alert) =>
            readIds.includes(alert.id) ? { ...alert, read: true } : alert,
          ),
        })),
      },
  );
}

const heldIdsUpTo = (lastPosition: number): string[] =>
  queryClient
    .getQueriesData<InboxPages>({ queryKey: [INBOX_KEY] })
    .flatMap(([, inbox]) => inbox?.pages.flatMap(({ items }) => items) ?? [])
    .flatMap(({ id, position }) => (position <= lastPosition ? id : []));

export const markRead = async (id: string): Promise<void> =>
  showAsRead(await api('POST /alerts/:id/read', { params: { id } }), [id]);

export const markAllRead = async (upToPosition: number): Promise<void> =>
  showAsRead(await api('POST /alerts/read', { body: { upToPosition } }), heldIdsUpTo(upToPosition));
