import type { ClosingCheck } from '@money-transfer/core/api/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchClosingCheck } from '../services/account';

/** Never from an earlier visit: the user has probably been clearing what stood in the way. */
export const useClosingCheck = (): UseQueryResult<ClosingCheck> =>
  useQuery({ queryKey: ['closing-check'], queryFn: fetchClosingCheck, gcTime: 0 });
