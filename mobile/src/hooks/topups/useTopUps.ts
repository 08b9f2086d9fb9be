import type {
  NetworkHealth,
  SavedTopUps,
  TopUp,
  TopUpHabits,
  TopUpSpending,
} from '@money-transfer/core/top-ups/api';
import type { Bundle } from '@money-transfer/core/top-ups/bundles';
import { HOUR_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../services/client/cache';
import type { RequestFailure } from '../../services/client/failure';
import * as topUps from '../../services/topups/top-ups';
import { TRANSACTIONS_KEY } from '../../services/home/wallet';

/** Several parts of one screen ask as it opens. Within this time, one answer serves them all. */
const SHARED_FOR_MS = 5 * SECOND_MS;
const HEALTH_POLL_MS = 15 * SECOND_MS;

const BUNDLES = {
  queryKey: ['bundles'],
  queryFn: topUps.listBundles,
  meta: { persist: true, sameForEveryone: true },
};
/** It leads the key of all that is worked out from purchases, prices and saved numbers. */
export const HABITS_KEY = [TRANSACTIONS_KEY, 'top-up-habits'];
const SAVED_KEY = ['saved-top-ups'];

export const useBundles = (): UseQueryResult<Bundle[]> => useQuery(BUNDLES);

/** The copy on the phone, which is renewed only a few times a day to spare the user's data. */
export const useKnownBundles = (enabled = true): Bundle[] | undefined =>
  useQuery({ ...BUNDLES, staleTime: 6 * HOUR_MS, enabled }).data;

export const useHabits = (): UseQueryResult<TopUpHabits> =>
  useQuery({ queryKey: HABITS_KEY, queryFn: topUps.fetchHabits, meta: { persist: true } });

export const useSavedTopUps = (): UseQueryResult<SavedTopUps> =>
  useQuery({
    queryKey: SAVED_KEY,
    queryFn: topUps.fetchSaved,
    staleTime: SHARED_FOR_MS,
    meta: { persist: true },
  });

export function refreshHabits(): void {
  void queryClient.invalidateQueries({ queryKey: HABITS_KEY });
}

export function refreshPrices(): void {
  void queryClient.invalidateQueries({ queryKey: BUNDLES.queryKey });
  refreshHabits();
}

/** Changes what the user keeps, and is done once every screen shows it. */
export const useSavedChange = <Change>(
  send: (change: Change) => Promise<SavedTopUps>,
): UseMutationResult<SavedTopUps, RequestFailure, Change> =>
  useMutation({
    mutationFn: send,
    async onSuccess(saved) {
      // A read that left before the change would bring the old state back.
      await queryClient.cancelQueries({ queryKey: SAVED_KEY });
      queryClient.setQueryData(SAVED_KEY, saved);
    },
  });

/** Old news of a network is worse than none, so it is dropped with its screen. */
export const useNetworkHealth = (): NetworkHealth | undefined =>
  useQuery({
    queryKey: ['network-health'],
    queryFn: topUps.fetchHealth,
    refetchInterval: HEALTH_POLL_MS,
    gcTime: 0,
  }).data;

export const useSpending = (): UseQueryResult<TopUpSpending> =>
  useQuery({
    queryKey: [TRANSACTIONS_KEY, 'top-up-spending'],
    queryFn: topUps.fetchSpending,
    meta: { persist: true },
  });

/** Asked once each time its screen opens: a second answer would open a second Confirm. */
export const useQuoteAgain = (transactionId: string): UseQueryResult<TopUp> =>
  useQuery({
    queryKey: ['top-up-again', transactionId],
    queryFn: () => topUps.quoteAgain(transactionId),
    staleTime: 'static',
    gcTime: 0,
  });
