import type { Page } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { listTransactions, type HistoryFilters } from '../../services/history/transactions';
import { TRANSACTIONS_KEY } from '../../services/home/wallet';
import { useTabQuery } from '../common/useTabQuery';
import { useDecidedRows } from './useDecidedRows';

const OLDER_PAGE_SIZE = 100;

interface TransactionList {
  newest: UseQueryResult<Page<Transaction>>;
  rows: Transaction[];
  /** What lies beyond the last row. */
  more: 'none' | 'coming' | 'failed';
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

/**
 * Only the newest page is ever refreshed or stored, so new activity costs one request however far
 * the user has scrolled. Older pages hang from the newest as it was when scrolling began, and
 * only their pending rows are followed.
 */
export function useTransactionList(filters: HistoryFilters): TransactionList {
  const unfiltered = Object.values(filters).every((value) => value === undefined);
  const newest = useQuery({
    queryKey: [TRANSACTIONS_KEY, 'newest', filters],
    queryFn: () => listTransactions(filters),
    meta: { persist: unfiltered },
    gcTime: unfiltered ? Infinity : 0,
    ...useTabQuery(),
  });

  const [pinned, setPinned] = useState<{ filters: HistoryFilters; page: Page<Transaction> }>();
  const anchor = pinned?.filters === filters ? pinned.page : undefined;
  const older = useInfiniteQuery({
    queryKey: ['older-transactions', filters, anchor?.nextCursor],
    queryFn: ({ pageParam }) =>
      listTransactions({ ...filters, cursor: pageParam, limit: OLDER_PAGE_SIZE }),
    initialPageParam: anchor?.nextCursor ?? undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: anchor !== undefined,
    staleTime: 'static',
    structuralSharing: false,
    gcTime: 0,
  });

  const { head, beyond, joined } = useMemo(() => {
    const head = newest.data?.items ?? [];
    const tail = anchor ? [anchor, ...(older.data?.pages ?? [])].flatMap(({ items }) => items) : [];
    // With no row in common there may be a gap between the two, so the tail is let go.
    const seam = tail.findIndex(({ id }) => id === head.at(-1)?.id);
    // A swap moves to the top when it ends.
    const moved = new Set(head.map(({ id }) => id));
    const beyond = seam < 0 ? [] : tail.slice(seam + 1).filter(({ id }) => !moved.has(id));
    return { head, beyond, joined: seam >= 0 };
  }, [newest.data, anchor, older.data]);
  const decided = useDecidedRows(beyond);
  const rows = useMemo(() => head.concat(decided), [head, decided]);

  const hasMore = joined ? !older.data || older.hasNextPage : !!newest.data?.nextCursor;
  const failed = joined && older.isError && !older.isFetching;

  function loadMore(): void {
    if (!hasMore || !newest.data) return;
    if (!joined) setPinned({ filters, page: newest.data });
    else if (!older.isFetching) void older.fetchNextPage();
  }

  function refresh(): Promise<unknown> {
    setPinned(undefined);
    return newest.refetch();
  }

  return { newest, rows, more: failed ? 'failed' : hasMore ? 'coming' : 'none', loadMore, refresh };
}
