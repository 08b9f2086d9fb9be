import type { Page } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isPending, listTransactions } from '../../services/history/transactions';
import { TRANSACTIONS_KEY } from '../../services/home/wallet';
import { useTabQuery } from '../common/useTabQuery';

const MAX_FOLLOWED = 10;

const itemsOf = (results: { data?: Page<Transaction> }[]): Transaction[] =>
  results.flatMap(({ data }) => data?.items ?? []);

/** Rows that are not fetched again, with those that were pending as they stand now. */
export function useDecidedRows(rows: Transaction[]): Transaction[] {
  const options = useTabQuery();
  const latest = useQueries({
    queries: rows
      .filter(isPending)
      .slice(0, MAX_FOLLOWED)
      .map(({ reference }) => ({
        queryKey: [TRANSACTIONS_KEY, 'reference', reference],
        queryFn: () => listTransactions({ reference }),
        gcTime: 0,
        ...options,
      })),
    combine: itemsOf,
  });
  return useMemo(
    () => rows.map((row) => latest.find(({ id }) => id === row.id) ?? row),
    [rows, latest],
  );
}
