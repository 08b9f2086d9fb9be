import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { checkText } from '../../services/alerts/check';
import { CREDITS_KEY, fetchCredits } from '../../services/alerts/credits';
import { useSessionStore } from '../../stores/session';
import { useOnline } from '../common/useOnline';

const LATEST_SHOWN = 5;
/** The feed brings news at once. These find a feed that has died in silence, and keep ages true. */
const WAITING_POLL_MS = 5 * SECOND_MS;
const RESTING_POLL_MS = 30 * SECOND_MS;

interface LiveOptions {
  queryKey: unknown[];
  enabled: boolean;
  gcTime: number;
  retry: false;
}

/**
 * An answer is dropped with the lock, the connection or the screen, by a change of key. Kept, an
 * old "Landed" would greet the next customer until the new answer came.
 */
function useLiveOptions(...key: string[]): LiveOptions {
  const isUnlocked = useSessionStore(({ phase }) => phase === 'unlocked');
  const enabled = useIsFocused() && isUnlocked;
  const isLive = useOnline() && enabled;
  return { queryKey: [CREDITS_KEY, ...key, isLive], enabled, gcTime: 0, retry: false };
}

export const useCheck = (text: string): UseQueryResult<CheckResult> =>
  useQuery({
    ...useLiveOptions('check', text),
    queryFn: () => checkText(text),
    refetchInterval: ({ state }) => (state.data?.transaction ? RESTING_POLL_MS : WAITING_POLL_MS),
  });

export const useLatestCredits = (): UseQueryResult<Credit[]> =>
  useQuery({
    ...useLiveOptions('check-latest'),
    queryFn: async () => (await fetchCredits({ limit: LATEST_SHOWN })).items,
    refetchInterval: ({ state }) => (state.error ? WAITING_POLL_MS : RESTING_POLL_MS),
  });
