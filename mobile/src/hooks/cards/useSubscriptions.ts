import type { SubscriptionList } from '@money-transfer/core/cards/subscriptions/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSubscriptions } from '../../services/cards/subscriptions';
import { queryClient } from '../../services/client/cache';
import { refreshMoney, TRANSACTIONS_KEY } from '../../services/home/wallet';

const SUBSCRIPTIONS_KEY = [TRANSACTIONS_KEY, 'cards', 'subscriptions'];

export const useSubscriptions = (): UseQueryResult<SubscriptionList> =>
  useQuery({ queryKey: SUBSCRIPTIONS_KEY, queryFn: fetchSubscriptions, gcTime: 0 });

/** Shows the list that a change gave back. One that failed may still have taken effect. */
export async function showSubscriptions(request: Promise<SubscriptionList>): Promise<void> {
  try {
    queryClient.setQueryData(SUBSCRIPTIONS_KEY, await request);
  } finally {
    refreshMoney();
  }
}
