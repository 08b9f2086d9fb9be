import { cardTitle } from '@money-transfer/core/cards';
import { CARD_CREATION_FEE_KOBO } from '@money-transfer/core/limits';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DetailRows } from '../../components/DetailRows';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TransactionPinSheet } from '../../components/TransactionPinSheet';
import { showChanged, useCardPart } from '../../hooks/useCards';
import { useOnline } from '../../hooks/useOnline';
import { actOnCard } from '../../services/cards';
import { returnToCard } from './routes';
import { priceOf } from './Subscriptions';
import type { CardProps } from './WithCard';

export function CardTermination({ card }: CardProps): ReactElement {
  const online = useOnline();
  const subscriptions = useCardPart(card.id, 'subscriptions');
  const [asking, setAsking] = useState(false);
  const returning = formatNaira(Math.max(0, card.balance));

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
            { label: 'Card', value: cardTitle(card), isUserText: true },
            { label: 'Returns now', value: returning, strong: true },
            { label: 'On hold', value: formatNaira(card.held) },
            ...(card.balance < 0
              ? [{ label: 'Still owed', value: formatNaira(-card.balance) }]
              : []),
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
                  key={item.merchant}
                  systemFont
                  icon="repeat"
                  title={item.merchant}
                  subtitle={priceOf(item)}
                />
              ))}
            </Panel>
          )}
        </QueryState>
      </Section>
      <Callout
        tone="waiting"
        message={`This cannot be undone, and a new card costs ${formatNairaShort(CARD_CREATION_FEE_KOBO)}. To pause this one, freeze it instead.`}
      />
      <TransactionPinSheet
        visible={asking}
        title="Terminate for good"
        message={`${returning} returns to your wallet.`}
        onSubmit={(pin) =>
          showChanged(actOnCard(card.id, 'terminate', pin)).then(() => returnToCard(card.id))
        }
        onClose={() => setAsking(false)}
      />
    </Page>
  );
}
