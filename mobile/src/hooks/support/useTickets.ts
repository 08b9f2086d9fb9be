import type { Page } from '@money-transfer/core/common/api';
import type { Ticket, TicketThread } from '@money-transfer/core/support/api';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../services/client/cache';
import { fetchThread, listTickets } from '../../services/support/support';

const LIST_KEY = ['tickets', 'list'];
const threadKey = (id: string): string[] => ['tickets', 'thread', id];

const THREAD_POLL_MS = 10_000;
const LIST_POLL_MS = 30_000;

export const useTickets = (): UseInfiniteQueryResult<InfiniteData<Page<Ticket>>> =>
  useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => listTickets(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Coming back to the list reads it again.
    enabled: useIsFocused(),
    refetchInterval: LIST_POLL_MS,
  });

export const useThread = (id: string): UseQueryResult<TicketThread> =>
  useQuery({
    queryKey: threadKey(id),
    queryFn: () => fetchThread(id),
    enabled: useIsFocused(),
    refetchInterval: THREAD_POLL_MS,
  });

/** Shows the thread that a send gave back. A read that began earlier must not replace it. */
export async function showThread(thread: TicketThread): Promise<void> {
  await queryClient.cancelQueries({ queryKey: threadKey(thread.id) });
  queryClient.setQueryData(threadKey(thread.id), thread);
}
