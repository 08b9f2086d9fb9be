import type { Alert, InboxFilter } from '@money-transfer/core/api/alerts';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { INBOX_KEY, listAlerts, type InboxPages } from '../services/alerts';

const flatten = ({ pages }: InboxPages): Alert[] => pages.flatMap(({ items }) => items);

/** The unfiltered inbox is kept for offline use. */
export function useInbox(filter?: InboxFilter): UseInfiniteQueryResult<Alert[]> {
  return useInfiniteQuery({
    queryKey: [INBOX_KEY, filter ?? 'all'],
    queryFn: ({ pageParam }) => listAlerts(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten,
    meta: { persist: !filter },
    gcTime: filter ? 0 : Infinity,
  });
}

/** Lets older pages go when the inbox closes, so that a later alert costs one request. */
export function useInboxTrimming(): void {
  const client = useQueryClient();
  useEffect(
    () => () => {
      const queryKey = [INBOX_KEY, 'all'];
      client.setQueryData<InboxPages>(
        queryKey,
        (inbox) =>
          inbox && { pages: inbox.pages.slice(0, 1), pageParams: inbox.pageParams.slice(0, 1) },
        { updatedAt: client.getQueryState(queryKey)?.dataUpdatedAt },
      );
    },
    [client],
  );
}
