import type { SubscriptionList } from '@money-transfer/core/cards/subscriptions/api';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failureNotice } from '../../components/feedback/notices';
import { fetchSubscriptions } from '../../services/cards/subscriptions';
import { queryClient } from '../../services/client/cache';
import { failedWith } from '../../services/client/failure';
import { refreshMoney, TRANSACTIONS_KEY } from '../../services/home/wallet';

const SUBSCRIPTIONS_KEY = [TRANSACTIONS_KEY, 'cards', 'subscriptions'];

export const useSubscriptions = (): UseQueryResult<SubscriptionList> =>
  useQuery({ queryKey: SUBSCRIPTIONS_KEY, queryFn: fetchSubscriptions, gcTime: 0 });

export interface SubscriptionTap {
  send: (request: () => Promise<SubscriptionList>, then?: () => void) => void;
  busy: boolean;
}

/** For a change that takes one tap. Closing the PIN sheet is no failure. */
export function useSubscriptionTap(): SubscriptionTap {
  const { mutate, isPending } = useMutation({
    mutationFn: (request: () => Promise<SubscriptionList>) => request(),
    onSuccess: (list) => queryClient.setQueryData(SUBSCRIPTIONS_KEY, list),
    onError: (error) =>
      failedWith(error, 'pin_required') || failureNotice('That did not go through')(error),
    onSettled: () => void refreshMoney(),
  });
  return { send: (request, onSuccess) => mutate(request, { onSuccess }), busy: isPending };
}
