import type { ApprovalAnswer, CardApproval } from '@money-transfer/core/cards/approvals';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { answerApproval, fetchApproval, fetchApprovals } from '../../services/cards/approvals';
import { queryClient } from '../../services/client/cache';
import { useTabQuery } from '../common/useTabQuery';
import { CARDS_KEY, refreshCards } from './useCards';

const APPROVALS_KEY = [...CARDS_KEY, 'approvals'];

/** Nothing announces that an approval's time is up, so it is asked for again then. */
const untilItEnds = (approval?: CardApproval): number | false =>
  !!approval?.secondsLeft && approval.secondsLeft * SECOND_MS;

export function useWaitingApprovals(isWanted: boolean): CardApproval[] {
  const tab = useTabQuery();
  const { data = [] } = useQuery({
    queryKey: APPROVALS_KEY,
    queryFn: fetchApprovals,
    ...tab,
    enabled: tab.enabled && isWanted,
    refetchInterval: ({ state }) => untilItEnds(state.data?.at(-1)),
  });
  return data;
}

/** It may hold a code, so it leaves memory with its screen. */
export const useApproval = (id: string): UseQueryResult<CardApproval> =>
  useQuery({
    queryKey: [...APPROVALS_KEY, id],
    queryFn: () => fetchApproval(id),
    gcTime: 0,
    refetchInterval: ({ state }) => untilItEnds(state.data),
  });

export async function sendAnswer(id: string, answer: ApprovalAnswer): Promise<void> {
  try {
    queryClient.setQueryData([...APPROVALS_KEY, id], await answerApproval(id, answer));
  } finally {
    void refreshCards();
  }
}

/** Counts down from the server's figure, so a phone whose clock is wrong still counts right. */
export function useSecondsLeft({ data, dataUpdatedAt }: UseQueryResult<CardApproval>): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(ticker);
  }, []);
  const passed = Math.floor(Math.max(0, nowMs - dataUpdatedAt) / SECOND_MS);
  return Math.max(0, (data?.secondsLeft ?? 0) - passed);
}
