import type { SecurityActivity } from '@money-transfer/core/people/api/security';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSecurityActivity } from '../../services/settings/account';

/** Never from an earlier visit: whoever looks wants to know what has just happened. */
export const useSecurityActivity = (): UseQueryResult<SecurityActivity> =>
  useQuery({ queryKey: ['security-activity'], queryFn: fetchSecurityActivity, gcTime: 0 });
