import type { SubscriptionList } from '@money-transfer/core/cards/subscriptions/api';
import { useMutation } from '@tanstack/react-query';
import { failureNotice } from '../../../components/feedback/notices';
import { showSubscriptions } from '../../../hooks/cards/useSubscriptions';
import { failedWith } from '../../../services/client/failure';

export interface SubscriptionTap {
  send: (request: () => Promise<SubscriptionList>, then?: () => void) => void;
  busy: boolean;
}

/** For a change that takes one tap. Closing the PIN sheet is no failure. */
export function useSubscriptionTap(): SubscriptionTap {
  const { mutate, isPending } = useMutation({
    mutationFn: (request: () => Promise<SubscriptionList>) => showSubscriptions(request()),
    onError: (error) =>
      failedWith(error, 'pin_required') || failureNotice('That did not go through')(error),
  });
  return { send: (request, onSuccess) => mutate(request, { onSuccess }), busy: isPending };
}
