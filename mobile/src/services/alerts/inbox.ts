// The inbox's queries, and the offline copy, whose rows must agree with the unread count.
import type { Alert, FeedEvent, InboxFilter, Unread } from '@money-transfer/core/alerts/api/alerts';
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

export interface InboxView {
  filter?: InboxFilter;
  search?: string;
}

type InboxQuery = UseInfiniteQueryOptions<
  Page<Alert>,
  RequestFailure,
  InboxPages,
  string[],
  string | undefined
>;

/** The whole inbox is kept for offline use. */
export const inboxQuery = ({ filter, search }: InboxView = {}): InboxQuery => ({
  queryKey: search ? [INBOX_KEY, 'search', search] : [INBOX_KEY, filter ?? 'all'],
  queryFn: ({ pageParam: cursor }) => api('GET /alerts', { query: { filter, search, cursor } }),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist: !filter && !search },
  gcTime: filter || search ? 0 : Infinity,
});

const heldAlerts = (): Alert[] =>
  queryClient
    .getQueriesData<InboxPages>({ queryKey: [INBOX_KEY] })
    .flatMap(([, inbox]) => inbox?.pages.flatMap(({ items }) => items) ?? []);

function showAsRead(isRead: (alert: Alert) => boolean): void {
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

/** While one is under way, the feed may bring its count before the reply does. */
let readingsUnderWay = 0;

async function read(
  request: Promise<Unread>,
  isRead: (alert: Alert) => boolean,
  ids: string[] = [],
): Promise<void> {
  readingsUnderWay += 1;
  const { unreadCount } = await request.finally(() => (readingsUnderWay -= 1));
  useAlertsStore.setState({ unreadCount });
  showAsRead(isRead);
  const readIds = [
    ...ids,
    ...heldAlerts()
      .filter(isRead)
      .map(({ id }) => id),
  ];
  void dismissRead(readIds, unreadCount).catch(() => undefined);
}

export const markRead = (id: string): Promise<void> =>
  read(api('POST /alerts/:id/read', { params: { id } }), (alert) => alert.id === id, [id]);

export const markAllRead = (upToPosition: number): Promise<void> =>
  read(
    api('POST /alerts/read', { body: { upToPosition } }),
    ({ position }) => position <= upToPosition,
  );

function fetchAgain(): void {
  void queryClient.invalidateQueries({ queryKey: [INBOX_KEY] });
  void queryClient.prefetchInfiniteQuery(inboxQuery());
}

function withNewest(inbox: InboxPages, newestFirst: Alert[], isOpen: boolean): InboxPages {
  const [first = { items: [], nextCursor: null }, ...older] = inbox.pages;
  const items = [...newestFirst, ...first.items];
  if (isOpen) return { ...inbox, pages: [{ ...first, items }, ...older] };
  const kept = items.slice(0, MAX_COPIED_ALERTS);
  const nextCursor = kept.length < items.length ? String(kept.at(-1)?.position) : first.nextCursor;
  return { pages: [{ items: kept, nextCursor }], pageParams: [undefined] };
}

/**
 * The copy is fetched once, and then follows the feed, which costs the user nothing. It is fetched
 * again when the feed shows that it has missed an alert, or that one was read elsewhere.
 */
export function followInInbox({
  alerts,
  position,
  unreadCount,
}: Pick<FeedEvent, 'alerts' | 'position' | 'unreadCount'>): void {
  const expectedUnread =
    useAlertsStore.getState().unreadCount + alerts.filter(({ read }) => !read).length;
  useAlertsStore.setState({ unreadCount });
  const { queryKey } = inboxQuery();
  const copy = queryClient.getQueryCache().find<InboxPages>({ queryKey });
  const inbox = copy?.state.data;
  if (!copy || !inbox) return void queryClient.prefetchInfiniteQuery(inboxQuery());

  const heldUpTo = inbox.pages[0]?.items[0]?.position ?? 0;
  const added = alerts.filter((alert) => alert.position > heldUpTo).reverse();
  // Positions have no gaps.
  const hasMissed = heldUpTo + added.length < position;
  if (added.length > 0 && !hasMissed)
    queryClient.setQueryData<InboxPages>(queryKey, withNewest(inbox, added, copy.isActive()));

  const wasReadElsewhere = unreadCount !== expectedUnread && readingsUnderWay === 0;
  if (wasReadElsewhere && unreadCount === 0) showAsRead((alert) => alert.position <= position);
  if (hasMissed || (wasReadElsewhere && unreadCount > 0)) fetchAgain();
}
