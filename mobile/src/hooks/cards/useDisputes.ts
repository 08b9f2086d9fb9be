import type {
  Dispute,
  MerchantHistory,
  PurchaseReview,
} from '@money-transfer/core/cards/disputes/api';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import {
  fetchDispute,
  fetchDisputes,
  fetchMerchantHistory,
  fetchPurchaseReview,
} from '../../services/cards/disputes';
import { useTabQuery } from '../common/useTabQuery';
import { cardKey } from './useCards';

export const useMerchantHistory = (
  merchant: string,
  before: string,
): UseQueryResult<MerchantHistory> =>
  useQuery({
    queryKey: cardKey(merchant, before),
    queryFn: () => fetchMerchantHistory(merchant, before),
    gcTime: 0,
  });

export const usePurchaseReview = (id: string): UseQueryResult<PurchaseReview> =>
  useQuery({ queryKey: cardKey(id, 'review'), queryFn: () => fetchPurchaseReview(id), gcTime: 0 });

export const useDispute = (id: string): UseQueryResult<Dispute> =>
  useQuery({ queryKey: cardKey(id, 'dispute'), queryFn: () => fetchDispute(id), gcTime: 0 });

export const useDisputes = (): UseInfiniteQueryResult<Dispute[]> =>
  useInfiniteQuery({
    queryKey: cardKey('all', 'disputes'),
    queryFn: ({ pageParam }) => fetchDisputes(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    ...useTabQuery(),
  });
