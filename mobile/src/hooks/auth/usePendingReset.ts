import { SECOND_MS } from '@money-transfer/core/common/time';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { RequestFailure } from '../../services/client/failure';
import {
  cancelPendingReset,
  fetchPendingReset,
  PENDING_RESET_KEY,
} from '../../services/auth/recovery';

interface PendingResetControl {
  /** When both PINs will be reset, if someone has asked for that. */
  effectiveAt: string | null;
  cancel: UseMutationResult<void, RequestFailure, void>;
}

export function usePendingReset(): PendingResetControl {
  const { data } = useQuery({
    queryKey: PENDING_RESET_KEY,
    queryFn: fetchPendingReset,
    retry: false,
    // The Lock screen and Home both ask as the app starts.
    staleTime: 5 * SECOND_MS,
  });
  const cancel = useMutation({ mutationFn: cancelPendingReset });
  return { effectiveAt: data?.effectiveAt ?? null, cancel };
}
