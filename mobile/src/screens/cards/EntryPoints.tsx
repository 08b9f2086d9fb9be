import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { useCard } from '../../hooks/cards/useCards';
import { through, useEntrance } from '../../hooks/common/motion';
import { goTo } from '../../navigation/routes';
import { IssuedFace } from './CardFace';
import { MerchantRows } from './merchants/MerchantRows';
import { DisputeEntry } from './disputes/Disputes';

const DEALING_MS = 600;

function ViewCardRow({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { type, status, detail } = transaction;
  const { cardId, cardLast4 } = detail;
  // Until the issuer has made it, a card has an id but no digits.
  if (!cardId || !cardLast4 || (type === 'card_create' && status !== 'successful')) return null;
  return (
    <Panel ruled>
      <ListRow icon="credit-card" title="View card" onPress={() => goTo('Card', { cardId })} />
      {(type === 'card_spend' || !!detail.disputeId) && <DisputeEntry transaction={transaction} />}
    </Panel>
  );
}

export function CardReceiptRows({ transaction }: { transaction: Transaction }): ReactElement {
  return (
    <>
      <ViewCardRow transaction={transaction} />
      <MerchantRows transaction={transaction} />
    </>
  );
}

function DealtCard({ cardId }: { cardId: string }): ReactElement | null {
  const card = useCard(cardId).data;
  return card ? (
    <Dealt>
      <IssuedFace card={card} />
    </Dealt>
  ) : null;
}

function Dealt({ children }: { children: ReactElement }): ReactElement {
  const progress = useEntrance(DEALING_MS);
  const transform = [
    { translateY: through(progress, 60, 0) },
    { rotate: through(progress, '-8deg', '0deg') },
  ];
  return <Animated.View style={{ opacity: progress, transform }}>{children}</Animated.View>;
}

export function NewCardRow({
  transactions: [first],
}: {
  transactions: Transaction[];
}): ReactElement | null {
  if (first?.type !== 'card_create' || first.status !== 'successful') return null;
  const { cardId } = first.detail;
  return (
    <Stack>
      {cardId && <DealtCard cardId={cardId} />}
      <ViewCardRow transaction={first} />
    </Stack>
  );
}
