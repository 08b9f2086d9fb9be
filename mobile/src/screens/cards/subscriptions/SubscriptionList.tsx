import type { VirtualCard } from '@money-transfer/core/cards/api';
import { cardTitle, isInUse } from '@money-transfer/core/cards/rules';
import type { Subscription } from '@money-transfer/core/cards/subscriptions/api';
import { countOf } from '@money-transfer/core/common/words';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../../components/basics/Mark';
import { Text } from '../../../components/basics/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { refreshCards, useCardPart, useCards } from '../../../hooks/cards/useCards';
import { useSubscriptions } from '../../../hooks/cards/useSubscriptions';
import { goTo } from '../../../navigation/routes';
import { SPACE } from '../../../theme/metrics';
import type { CardProps } from '../WithCard';
import { SubscriptionNotices } from './SubscriptionNotices';
import { costOf, standingOf } from './words';

const HOW_THEY_APPEAR =
  'Charges that repeat will appear here. You can also mark one from its receipt.';

const NoSubscriptions = ({ message = HOW_THEY_APPEAR }: { message?: string }): ReactElement => (
  <EmptyState drawing="calendar" title="No subscriptions" message={message} />
);

function Rows({ items, cards }: { items: Subscription[]; cards: VirtualCard[] }): ReactElement {
  return (
    <Panel ruled>
      {items.map((item) => {
        const card = cards.find(({ id }) => id === item.cardId);
        const onCard = card && cards.length > 1 ? `\n${cardTitle(card)}` : '';
        return (
          <View key={item.id}>
            <ListRow
              leading={
                <Mark
                  name={item.merchantName}
                  corner={item.priceGuard ? { icon: 'shield' } : undefined}
                />
              }
              title={item.merchantName}
              subtitle={`${costOf(item)}\n${standingOf(item)}${onCard}`}
              onPress={() => goTo('Subscription', { id: item.id })}
            />
            {card && <SubscriptionNotices card={card} subscription={item} style={styles.notices} />}
          </View>
        );
      })}
    </Panel>
  );
}

/** One card's, for its own page. */
export function CardSubscriptions({ card }: CardProps): ReactElement {
  return (
    <QueryState query={useCardPart(card.id, 'subscriptions')}>
      {(items) =>
        items.length > 0 ? (
          <Rows items={items} cards={[card]} />
        ) : (
          <NoSubscriptions
            message={isInUse(card) ? undefined : 'Nothing renews on a terminated card.'}
          />
        )
      }
    </QueryState>
  );
}

export function AllSubscriptions(): ReactElement {
  const subscriptions = useSubscriptions();
  const cards = useCards().data?.items.filter(isInUse) ?? [];
  return (
    <Page title="Subscriptions" onRefresh={refreshCards}>
      <QueryState query={subscriptions}>
        {({ items, monthlyKobo }) => {
          const paying = items.filter(({ blocked, lapsed }) => !blocked && !lapsed);
          const stopped = items.filter((item) => !paying.includes(item));
          if (items.length === 0) return <NoSubscriptions />;
          return (
            <>
              <Panel>
                <View>
                  <Text colour="muted">{countOf(paying.length, 'subscription')}, on average</Text>
                  <Text variant="heading">{formatNairaShort(monthlyKobo)} a month</Text>
                </View>
              </Panel>
              {paying.length > 0 && (
                <Section title="Due next">
                  <Rows items={paying} cards={cards} />
                </Section>
              )}
              {stopped.length > 0 && (
                <Section title="Stopped">
                  <Rows items={stopped} cards={cards} />
                </Section>
              )}
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: SPACE.lg } });
