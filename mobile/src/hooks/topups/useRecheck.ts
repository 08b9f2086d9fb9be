import type { Recheck } from '@money-transfer/core/top-ups/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { refreshMoney } from '../../services/home/wallet';
import { recheckTopUp } from '../../services/topups/top-ups';

/** Asked once each time its screen opens, since billers ration these questions. */
export const useRecheck = (transactionId: string): UseQueryResult<Recheck> =>
  useQuery({
    queryKey: ['top-up-recheck', transactionId],
    async queryFn() {
      const recheck = await recheckTopUp(transactionId);
      if (recheck.answer === 'reversed') refreshMoney();
      return recheck;
    },
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
