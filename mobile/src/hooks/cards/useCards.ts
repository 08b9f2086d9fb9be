import type { CardActivity, CardList, VirtualCard } from '@money-transfer/core/cards/api';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../services/client/cache';
import {
  fetchCard,
  fetchCardActivity,
  fetchCardPart,
  fetchCards,
} from '../../services/cards/cards';
import type { CardParts } from '../../services/cards/cards';
import { refreshMoney, TRANSACTIONS_KEY } from '../../services/home/wallet';
import { useTabQuery } from '../common/useTabQuery';

export const CARDS_KEY = [TRANSACTIONS_KEY, 'cards'];
const LIST_KEY = [...CARDS_KEY, 'list'];
export const cardKey = (id: string, part = 'card'): string[] => [...CARDS_KEY, id, part];

const WAITING_POLL_MS = 5_000;

/** These states end by themselves. */
const isChanging = ({ closing, openUntil }: VirtualCard): boolean => closing || openUntil !== null;

export const refreshCards = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: CARDS_KEY });

/** Unless `mayFetch`, it comes from what is cached, at no cost in data. */
export const useHasCards = (mayFetch = false): boolean =>
  !!useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchCards,
    meta: { persist: true },
    enabled: mayFetch,
  }).data?.items.length;

/** Names, balances and last four digits, kept for offline use. */
export const useCards = (): UseQueryResult<CardList> =>
  useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchCards,
    meta: { persist: true },
    ...useTabQuery(),
    refetchInterval: ({ state: { data } }) =>
      !!data && (data.pending.length > 0 || data.items.some(isChanging)) && WAITING_POLL_MS,
  });

export const useCard = (id: string): UseQueryResult<VirtualCard> =>
  useQuery({
    queryKey: cardKey(id),
    queryFn: () => fetchCard(id),
    initialData: () =>
      queryClient.getQueryData<CardList>(LIST_KEY)?.items.find((card) => card.id === id),
    initialDataUpdatedAt: () => queryClient.getQueryState(LIST_KEY)?.dataUpdatedAt,
    gcTime: 0,
    refetchInterval: ({ state: { data } }) => !!data && isChanging(data) && WAITING_POLL_MS,
  });

export const useCardPart = <Part extends keyof CardParts>(
  id: string,
  part: Part,
): UseQueryResult<CardParts[Part][]> =>
  useQuery({ queryKey: cardKey(id, part), queryFn: () => fetchCardPart(id, part), gcTime: 0 });

export const useCardActivity = (id: string): UseInfiniteQueryResult<CardActivity[]> =>
  useInfiniteQuery({
    queryKey: cardKey(id, 'activity'),
    queryFn: ({ pageParam }) => fetchCardActivity(id, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    gcTime: 0,
  });

/** Shows the card that a request gave back. One that failed may still have taken effect. */
export async function showChanged(request: Promise<VirtualCard>): Promise<void> {
  try {
    const card = await request;
    queryClient.setQueryData(cardKey(card.id), card);
  } finally {
    refreshMoney();
  }
}
