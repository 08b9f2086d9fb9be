import type { VirtualCard } from '@money-transfer/core/cards/api';
import { useMutation } from '@tanstack/react-query';
import { failureNotice } from '../../components/feedback/notices';
import { showChanged } from '../../hooks/cards/useCards';

export interface CardTap {
  send: (request: () => Promise<VirtualCard>) => void;
  busy: boolean;
}

/** For a change that takes one tap, and has no field at which to show a failure. */
export function useCardTap(): CardTap {
  const { mutate, isPending } = useMutation({
    mutationFn: (request: () => Promise<VirtualCard>) => showChanged(request()),
    onError: failureNotice('That did not go through'),
  });
  return { send: mutate, busy: isPending };
}
