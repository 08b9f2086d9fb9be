import type { Saving } from '@money-transfer/core/top-ups/api';
import type { Network } from '@money-transfer/core/top-ups/networks';
import { useQuery } from '@tanstack/react-query';
import { TRANSACTIONS_KEY } from '../../services/home/wallet';
import { fetchSavings } from '../../services/topups/top-ups';

/** The plan that would have cost this number less, if there is one on its network. */
export const useSaving = (phone?: string, network?: Network): Saving | undefined =>
  useQuery({
    queryKey: [TRANSACTIONS_KEY, 'top-up-savings'],
    queryFn: fetchSavings,
    // Advice at an old price is worse than none.
    gcTime: 0,
  }).data?.find((saving) => saving.phone === phone && saving.network === network);
