import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { goTo } from '../../navigation/routes';

/** Leads from the receipt of a swap that is still open to what has arrived, and where to send more. */
export function SwapLink({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { swapId } = transaction.detail;
  if (!swapId || transaction.status !== 'pending') return null;
  return (
    <Panel ruled>
      <ListRow icon="repeat" title="View the swap" onPress={() => goTo('SwapStatus', { swapId })} />
    </Panel>
  );
}
