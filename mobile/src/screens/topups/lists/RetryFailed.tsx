import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { purchaseIn } from '@money-transfer/core/top-ups/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { goTo } from '../../../navigation/routes';

/** Opens the refunded lines as a list of their own. A pending one may yet arrive, and is left alone. */
export function RetryFailed({
  transactions,
}: {
  transactions: Transaction[];
}): ReactElement | null {
  const lines = transactions
    .filter(({ status }) => status === 'reversed' || status === 'failed')
    .flatMap((transaction) => purchaseIn(transaction) ?? []);
  if (lines.length === 0) return null;
  return (
    <Button
      kind="secondary"
      compact
      icon="repeat"
      label={`Retry the ${lines.length === 1 ? 'one' : lines.length} that failed`}
      onPress={() => goTo('SeveralPeople', { lines })}
    />
  );
}
