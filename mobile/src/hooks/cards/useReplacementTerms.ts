import type { ReplacementTerms } from '@money-transfer/core/cards/replacement/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchReplacementTerms } from '../../services/cards/replacement';
import { cardKey } from './useCards';

export const useReplacementTerms = (id: string): UseQueryResult<ReplacementTerms> =>
  useQuery({
    queryKey: cardKey(id, 'replacement'),
    queryFn: () => fetchReplacementTerms(id),
    gcTime: 0,
  });
