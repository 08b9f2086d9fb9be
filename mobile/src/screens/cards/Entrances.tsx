import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { goTo } from '../../navigation/routes';

export function ViewCardRow({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { type, status, detail } = transaction;
  const { cardId, cardLast4 } = detail;
  // Until the issuer has made it, a card has an id but no digits.
  if (!cardId || !cardLast4 || (type === 'card_create' && status !== 'successful')) return null;
  return (
    <Panel ruled>
      <ListRow icon="credit-card" title="View card" onPress={() => goTo('Card', { cardId })} />
    </Panel>
  );
}

export function NewCardRow({
  transactions: [first],
}: {
  transactions: Transaction[];
}): ReactElement | null {
  return first?.type === 'card_create' ? <ViewCardRow transaction={first} /> : null;
}
