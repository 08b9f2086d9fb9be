import type { Overview } from '@money-transfer/core/money/api/overview';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isPending } from '../../services/history/transactions';
import { fetchOverview, OVERVIEW_KEY } from '../../services/home/wallet';

const ACCOUNT_POLL_MS = 1_000;
const PENDING_POLL_MS = 15_000;

/** The user, the wallet and the last five transactions, kept for offline use. */
export function useOverview({ refetchOnMount = true } = {}): UseQueryResult<Overview> {
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: fetchOverview,
    refetchOnMount,
    meta: { persist: true },
    refetchInterval: ({ state: { data, dataUpdateCount } }) => {
      if (data?.wallet.virtualAccountNumber === null && !data.wallet.identityRequest) {
        return Math.min(ACCOUNT_POLL_MS * dataUpdateCount, PENDING_POLL_MS);
      }
      return data?.recent.some(isPending) ? PENDING_POLL_MS : false;
    },
  });
}
