import type { Transaction } from '@money-transfer/core/api/transactions';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../services/cache';
import { checkPayment, type PaymentAttempt } from '../services/payments';
import { isPending } from '../services/transactions';
import { forgetAttempt } from '../services/unansweredPayments';
import { refreshMoney, TRANSACTIONS_KEY } from '../services/wallet';

const FIRST_POLL_MS = 80;
const SLOWEST_POLL_MS = 3_000;

export interface PaymentOutcome {
  /** One for each line; none until the server is known to have the payment. */
  transactions: Transaction[];
  /** The server was asked, and had no such payment. */
  notReceived: boolean;
}

const isSettled = (lines: Transaction[] = []): boolean =>
  lines.length > 0 && !lines.some(isPending);

const outcomeKey = ({ references }: PaymentAttempt): unknown[] => [
  TRANSACTIONS_KEY,
  'outcome',
  references,
];

/** What the server said before a payment was sent again no longer holds. */
export const forgetOutcome = (attempt: PaymentAttempt): void =>
  void queryClient.resetQueries({ queryKey: outcomeKey(attempt) });

/** Follows a payment until every line has settled, asking quickly at first and then less often. */
export function usePaymentOutcome(
  attempt: PaymentAttempt,
  accepted: Transaction[] = [],
): PaymentOutcome {
  const { data, isSuccess } = useQuery({
    queryKey: outcomeKey(attempt),
    queryFn: ({ client, queryKey }) => {
      const known = client.getQueryData<Transaction[]>(queryKey);
      return checkPayment(attempt, known?.length ? known : accepted);
    },
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) =>
      !isSettled(state.data) &&
      Math.min(
        FIRST_POLL_MS * 1.6 ** (state.dataUpdateCount + state.errorUpdateCount),
        SLOWEST_POLL_MS,
      ),
  });
  const transactions = data?.length ? data : accepted;
  const received = transactions.length > 0;
  const settledCount = transactions.filter((line) => !isPending(line)).length;

  useEffect(() => {
    if (!received) return;
    void forgetAttempt(attempt);
    refreshMoney();
  }, [attempt, received, settledCount]);

  return { transactions, notReceived: isSuccess && !received };
}
