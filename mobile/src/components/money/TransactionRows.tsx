import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { Panel } from '../layout/Panel';
import { TransactionRow } from './TransactionRow';

/** A short list of transactions, each of which opens its receipt. */
export function TransactionRows({ transactions }: { transactions: Transaction[] }): ReactElement {
  return (
    <Panel ruled>
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </Panel>
  );
}
