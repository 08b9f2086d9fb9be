import type { ClosingCheck } from '@money-transfer/core/people/api/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchClosingCheck } from '../../services/settings/account';

/** Never from an earlier visit: the user has probably been clearing what stood in the way. */
export const useClosingCheck = (): UseQueryResult<ClosingCheck> =>
  useQuery({ queryKey: ['closing-check'], queryFn: fetchClosingCheck, gcTime: 0 });
