import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/common/useToday';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { whenOf } from '../layout/days';
import { Panel } from '../layout/Panel';
import { TransactionRow } from './TransactionRow';

/** A short list of transactions, each of which opens its receipt. */
export function TransactionRows({ transactions }: { transactions: Transaction[] }): ReactElement {
  const book = useSavedNumbers();
  const today = useToday();
  return (
    <Panel ruled>
      {transactions.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          book={book}
          when={whenOf(transaction.createdAt, today)}
        />
      ))}
    </Panel>
  );
}
