import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTransaction, isPending } from '../../services/history/transactions';
import { TRANSACTIONS_KEY } from '../../services/home/wallet';

const PENDING_POLL_MS = 5_000;

/** One transaction in full. It may hold a token or gift code, so it leaves memory with its screen. */
export const useTransaction = (id: string): UseQueryResult<Transaction> =>
  useQuery({
    queryKey: [TRANSACTIONS_KEY, 'one', id],
    queryFn: () => fetchTransaction(id),
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data && isPending(state.data) ? PENDING_POLL_MS : false),
  });
