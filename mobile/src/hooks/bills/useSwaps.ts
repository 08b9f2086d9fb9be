import type { Swap, SwapRate } from '@money-transfer/core/swaps/api';
import { isOpenSwap } from '@money-transfer/core/swaps/rules';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../services/client/cache';
import type { RequestFailure } from '../../services/client/failure';
import { fetchSwap, listRecentSwaps, listSwapRates } from '../../services/bills/swaps';
import { refreshMoney, TRANSACTIONS_KEY } from '../../services/home/wallet';
import { useSessionStore } from '../../stores/session';

const RATES_KEY = ['swap-rates'];
const RECENT_KEY = [TRANSACTIONS_KEY, 'swaps'];
const POLL_MS = 4 * SECOND_MS;

const swapKey = (id: string): string[] => ['swap', id];

const recentSwap = (id: string): Swap | undefined =>
  queryClient.getQueryData<Swap[]>(RECENT_KEY)?.find((swap) => swap.id === id);

export const useSwapRates = (): UseQueryResult<SwapRate[]> =>
  useQuery({ queryKey: RATES_KEY, queryFn: listSwapRates, gcTime: 0 });

/** Kept on the phone, so that an open swap's instructions outlive the app being closed. */
export const useRecentSwaps = (): UseQueryResult<Swap[]> =>
  useQuery({ queryKey: RECENT_KEY, queryFn: listRecentSwaps, meta: { persist: true } });

async function followSwap(id: string): Promise<Swap> {
  const before = queryClient.getQueryData<Swap>(swapKey(id));
  const swap = await fetchSwap(id);
  if (before && before.status !== swap.status) refreshMoney();
  return swap;
}

/** One swap, which updates itself until it ends. */
export function useFollowedSwap(id: string): UseQueryResult<Swap> {
  const unlocked = useSessionStore(({ phase }) => phase === 'unlocked');
  return useQuery({
    queryKey: swapKey(id),
    queryFn: () => followSwap(id),
    initialData: () => recentSwap(id),
    initialDataUpdatedAt: () => queryClient.getQueryState(RECENT_KEY)?.dataUpdatedAt,
    enabled: unlocked,
    refetchInterval: ({ state }) => (state.data && isOpenSwap(state.data) ? POLL_MS : false),
  });
}

/** Starts, confirms or cancels a swap. */
export const useSwapChange = <Input>(
  change: (input: Input) => Promise<Swap>,
): UseMutationResult<Swap, RequestFailure, Input> =>
  useMutation({
    mutationFn: change,
    async onSuccess(swap) {
      // A poll that left before the change would bring the old status back.
      await queryClient.cancelQueries({ queryKey: swapKey(swap.id) });
      queryClient.setQueryData(swapKey(swap.id), swap);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: RATES_KEY }),
    // After a failure too: a request whose reply was lost may have gone through.
    onSettled: refreshMoney,
  });
