import { MINUTE_MS } from '@money-transfer/core/common/time';
import { createContext, use } from 'react';

/** True within a tab that has been opened and is not the chosen one. */
export const InactiveTabContext = createContext(false);

/**
 * Options for a tab's own query, which then spends no data until the tab is looked at. An unlock,
 * an alert or a payment makes it stale sooner than its minute.
 */
export function useTabQuery(): { enabled: boolean; staleTime: number } {
  return { enabled: !use(InactiveTabContext), staleTime: MINUTE_MS };
}
