import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { useQuery } from '@tanstack/react-query';
import { fetchAlert } from '../../services/alerts/alerts';
import { useBalanceWords } from '../home/useHiddenBalance';

const POLL_MS = 1_000;
const SLOW_POLL_MS = 5_000;
const QUICK_POLLS = 60;

function nextPollMs({ category, delivered, delivery }: Alert, polls: number): number | false {
  const { push, sms, acknowledgedAt } = delivery;
  // An SMS is retried for days, so it is followed for as long as anyone looks.
  if (polls >= QUICK_POLLS) return sms?.outcome === 'retrying' && SLOW_POLL_MS;
  const hasEnded = category === 'test' ? push && sms?.report && acknowledgedAt : sms || delivered;
  return (!hasEnded || sms?.outcome === 'retrying') && POLL_MS;
}

/** An alert, kept up to date until each way of its delivery has ended. */
export function useFollowedAlert(alert: Alert): Alert {
  const discreet = useBalanceWords();
  const { data: latest } = useQuery({
    queryKey: ['alert', alert.id],
    queryFn: () => fetchAlert(alert.id),
    initialData: alert,
    gcTime: 0,
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      !!data && nextPollMs(data, dataUpdateCount),
  });
  return { ...latest, body: discreet(latest.body) };
}
