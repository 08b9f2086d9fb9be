import type { FirstDay } from '@money-transfer/core/money/api/spending-limits';
import { useOverview } from './useOverview';

/** The careful 24 hours after a new phone or a reset, while they last. It costs no request. */
export function useFirstDay(): FirstDay | undefined {
  // A server of release 1.2.0 sends no limits.
  const firstDay = useOverview({ refetchOnMount: false }).data?.limits?.firstDay;
  return firstDay && new Date(firstDay.endsAt) > new Date() ? firstDay : undefined;
}
