import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { useQuery } from '@tanstack/react-query';
import { fetchAlert } from '../../services/alerts/alerts';
import { useBalanceWords } from '../home/useHiddenBalance';

const POLL_MS = 1_000;
const MAX_POLLS = 60;

/** An alert, kept up to date for the minute in which its delivery may still change. */
export function useFollowedAlert(alert: Alert): Alert {
  const discreet = useBalanceWords();
  const { data: latest } = useQuery({
    queryKey: ['alert', alert.id],
    queryFn: () => fetchAlert(alert.id),
    initialData: alert,
    gcTime: 0,
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      data && !data.delivery.sms && !data.delivered && dataUpdateCount < MAX_POLLS
        ? POLL_MS
        : false,
  });
  return { ...latest, body: discreet(latest.body) };
}
