import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { checkText } from '../../services/alerts/check';
import { CREDITS_KEY, fetchCredits } from '../../services/alerts/credits';
import { useSessionStore } from '../../stores/session';

const LATEST_SHOWN = 5;
/** The feed brings news at once. These find a feed that has died in silence, and keep ages true. */
const WAITING_POLL_MS = 5 * SECOND_MS;
const RESTING_POLL_MS = 30 * SECOND_MS;

/** No answer is kept once it has left the screen, so none is ever shown from a copy. */
function useLiveOptions(): { enabled: boolean; gcTime: number; retry: false } {
  const isUnlocked = useSessionStore(({ phase }) => phase === 'unlocked');
  return { enabled: useIsFocused() && isUnlocked, gcTime: 0, retry: false };
}

export const useCheck = (text: string): UseQueryResult<CheckResult> =>
  useQuery({
    ...useLiveOptions(),
    queryKey: [CREDITS_KEY, 'check', text],
    queryFn: () => checkText(text),
    refetchInterval: ({ state }) => (state.data?.transaction ? RESTING_POLL_MS : WAITING_POLL_MS),
  });

export const useLatestCredits = (): UseQueryResult<Credit[]> =>
  useQuery({
    ...useLiveOptions(),
    queryKey: [CREDITS_KEY, 'check-latest'],
    queryFn: async () => (await fetchCredits({ limit: LATEST_SHOWN })).items,
    refetchInterval: ({ state }) => (state.error ? WAITING_POLL_MS : RESTING_POLL_MS),
  });
