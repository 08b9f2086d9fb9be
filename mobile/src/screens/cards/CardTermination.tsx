import { cardTitle } from '@money-transfer/core/cards/rules';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { DetailRows } from '../../components/layout/DetailRows';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { useBalanceFigure, useIsBalanceHidden } from '../../hooks/home/useHiddenBalance';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { showChanged, useCardPart } from '../../hooks/cards/useCards';
import { useOnline } from '../../hooks/common/useOnline';
import { actOnCard } from '../../services/cards/cards';
import { returnToCard } from './routes';
import { costOf } from './subscriptions/words';
import type { CardProps } from './WithCard';
import { useCreationFeeKobo } from './funding';

export function CardTermination({ card }: CardProps): ReactElement {
  const newCardKobo = useCreationFeeKobo();
  const ifFocused = useIfFocused();
  const online = useOnline();
  const subscriptions = useCardPart(card.id, 'subscriptions');
  const [asking, setAsking] = useState(false);
  const figure = useBalanceFigure();
  const hidden = useIsBalanceHidden();
  const returning = figure(Math.max(0, card.balance));

  const footer = (
    <Button
      kind="danger"
      label="Terminate card"
      disabled={!online || !subscriptions.data}
      onPress={() => setAsking(true)}
    />
  );

  return (
    <Page title="Terminate card" footer={footer}>
      <Stack gap="md">
        <DetailRows
          rows={[
            { label: 'Card', value: cardTitle(card) },
            { label: 'Returns now', value: returning, strong: true },
            { label: 'On hold', value: figure(card.held) },
            ...(card.balance < 0 ? [{ label: 'Still owed', value: figure(-card.balance) }] : []),
          ]}
        />
        <Text variant="caption" colour="muted">
          The money goes to your wallet as soon as the issuer confirms. Whatever merchants do not
          take of a hold, and any later refund, follows it.
        </Text>
      </Stack>
      <Section title="Subscriptions that will stop">
        <QueryState query={subscriptions}>
          {(items) => (
            <Panel ruled>
              {items.length === 0 && <ListRow title="None that we know of" />}
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  leading={<Mark name={item.merchantName} />}
                  title={item.merchantName}
                  subtitle={costOf(item)}
                />
              ))}
            </Panel>
          )}
        </QueryState>
      </Section>
      <Callout
        tone="waiting"
        message={`This cannot be undone, and a new card costs ${formatNairaShort(newCardKobo)}. To pause this one, freeze it instead.`}
      />
      <TransactionPinSheet
        visible={asking}
        title="Terminate for good"
        message={`${hidden ? 'All the money on it' : returning} returns to your wallet.`}
        onSubmit={(pin) =>
          showChanged(actOnCard(card.id, 'terminate', pin)).then(() =>
            ifFocused(() => returnToCard(card.id)),
          )
        }
        onClose={() => setAsking(false)}
      />
    </Page>
  );
}
