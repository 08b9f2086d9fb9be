import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { alertSearch } from '@money-transfer/core/alerts/search';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { More } from '../../components/layout/PagedList';
import type { InboxView } from '../../services/alerts/inbox';
import { useAlertsStore } from '../../stores/alerts';
import { useOnline } from '../common/useOnline';
import { useSettled } from '../common/useSettled';
import { useInbox } from './useInbox';

const TYPING_PAUSE_MS = 350;

interface InboxRows {
  query: UseInfiniteQueryResult<Alert[]>;
  rows: Alert[];
  more: More;
  loadMore: () => void;
}

function moreOf(query: UseInfiniteQueryResult): More {
  if (!query.hasNextPage) return 'none';
  if (query.isFetchingNextPage) return 'coming';
  // The end may have been reached offline, or a refresh may have cut the fetch short.
  return query.isFetchNextPageError ? 'failed' : 'unasked';
}

function testOf({ filter, search }: InboxView): (alert: Alert) => boolean {
  if (search) return alertSearch(search);
  if (filter === 'unread') return ({ read }) => !read;
  return ({ category }) => !filter || category === filter;
}

/** The stored copy answers offline, and a search at once, until the server has. */
export function useInboxRows({ filter, search }: InboxView): InboxRows {
  const online = useOnline();
  const unreadCount = useAlertsStore((alerts) => alerts.unreadCount);
  const asked = useSettled(search, TYPING_PAUSE_MS);
  const copy = useInbox();
  const answer = useInbox({ filter, search: asked });

  const isAnswered = asked === search && (!!answer.data || (online && answer.isError));
  const query = isAnswered || (online && !search) ? answer : copy;
  const rows = (query.data ?? []).filter(testOf({ filter, search }));

  const isAwaited = query !== answer || asked !== search;
  const holdsAll = !query.hasNextPage || (filter === 'unread' && rows.length >= unreadCount);
  const more = holdsAll ? 'none' : isAwaited ? 'coming' : moreOf(query);
  return {
    query,
    rows,
    more,
    loadMore() {
      if (online && (more === 'unasked' || more === 'failed')) void query.fetchNextPage();
    },
  };
}
