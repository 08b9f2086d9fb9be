import type { Credit } from '@money-transfer/core/alerts/credits/api';
import type { Page } from '@money-transfer/core/common/api';
import type { AssistantLink, DayTotals, SummarySetting } from '@money-transfer/core/stall/api';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { CREDITS_KEY, fetchCredits } from '../../services/alerts/credits';
import {
  fetchDayTotals,
  fetchLinks,
  fetchSummarySetting,
  LINKS_KEY,
  SUMMARY_KEY,
} from '../../services/stall/stall';
import type { PayeeAccount } from '../../stores/shop';
import { useOverview } from '../home/useOverview';

/** Undefined until the bank has issued the number. */
export function usePayeeAccount(): PayeeAccount | undefined {
  const wallet = useOverview().data?.wallet;
  if (!wallet?.virtualAccountNumber || !wallet.virtualBankName) return undefined;
  return {
    name: wallet.accountName,
    bank: wallet.virtualBankName,
    number: wallet.virtualAccountNumber,
  };
}

export const useDayTotals = (day: string): UseQueryResult<DayTotals> =>
  useQuery({ queryKey: [CREDITS_KEY, 'totals', day], queryFn: () => fetchDayTotals(day) });

export const useOpenCredits = (day: string): UseInfiniteQueryResult<Credit[]> =>
  useInfiniteQuery({
    queryKey: [CREDITS_KEY, 'open', day],
    queryFn: ({ pageParam }) => fetchCredits({ day, status: 'open', cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const useSummarySetting = (): UseQueryResult<SummarySetting> =>
  useQuery({ queryKey: SUMMARY_KEY, queryFn: fetchSummarySetting });

export const useAssistantLinks = (): UseQueryResult<Page<AssistantLink>> =>
  useQuery({ queryKey: LINKS_KEY, queryFn: fetchLinks });
