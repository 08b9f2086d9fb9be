import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import {
  INBOX_KEY,
  inboxQuery,
  type InboxPages,
  type InboxView,
} from '../../services/alerts/inbox';
import { useBalanceWords } from '../home/useHiddenBalance';

export function useInbox(view?: InboxView): UseInfiniteQueryResult<Alert[]> {
  const discreet = useBalanceWords();
  const select = useCallback(
    ({ pages }: InboxPages) =>
      pages
        .flatMap(({ items }) => items)
        .map((alert) => ({ ...alert, body: discreet(alert.body) })),
    [discreet],
  );
  return useInfiniteQuery({ ...inboxQuery(view), select });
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
