import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../services/client/cache';
import { checkLines, isFinal, type LineStatus } from '../../services/pay/paymentOutcome';
import type { PaymentAttempt } from '../../services/pay/payments';
import { isPending } from '../../services/history/transactions';
import { forgetAttempt } from '../../services/pay/unansweredPayments';
import { refreshMoney, TRANSACTIONS_KEY } from '../../services/home/wallet';

const FIRST_POLL_MS = 80;
const SLOWEST_POLL_MS = 3_000;

export interface PaymentOutcome {
  /** One for each line; none until the server is known to have the payment. */
  transactions: Transaction[];
  /** The server was asked, and had no such payment. */
  notReceived: boolean;
}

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
  const atFirst = attempt.references.map((reference, index): LineStatus => ({
    reference,
    transaction: accepted[index],
  }));
  const { data: lines = atFirst } = useQuery({
    queryKey: outcomeKey(attempt),
    queryFn: ({ client, queryKey }) => checkLines(client.getQueryData(queryKey) ?? atFirst),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      !state.data?.every(isFinal) &&
      Math.min(FIRST_POLL_MS * 1.6 ** state.dataUpdateCount, SLOWEST_POLL_MS),
  });
  // Lines are debited together, so one that is found, or not found, speaks for the others.
  const found = lines.flatMap(({ transaction }) => transaction ?? []);
  const notReceived = found.length === 0 && lines.some(({ transaction }) => transaction === null);
  const transactions = found.length === lines.length ? found : [];
  const received = transactions.length > 0;
  const settledCount = transactions.filter((line) => !isPending(line)).length;

  useEffect(() => {
    if (!received) return;
    void forgetAttempt(attempt);
    refreshMoney();
  }, [attempt, received, settledCount]);

  return { transactions, notReceived };
}
