import type { PendingCard, VirtualCard } from '@money-transfer/core/cards/api';
import { cardTitle, MAX_OPEN_CARDS } from '@money-transfer/core/cards/rules';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { CachedNote } from '../../components/feedback/CachedNote';
import { IconBadge } from '../../components/basics/IconBadge';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { useBalanceFigure, useIsBalanceHidden } from '../../hooks/home/useHiddenBalance';
import { refreshCards, useCards } from '../../hooks/cards/useCards';
import { goTo } from '../../navigation/routes';
import { balanceWords, CardFace, IssuedFace, statusOf } from './CardFace';
import { DisputeList } from './disputes/Disputes';
import { NoCards } from './NoCards';
import { WaitingApprovals } from './WaitingApprovals';
import { useIsOnSale } from '../../hooks/home/useBusinessTerms';

const isOpen = ({ status, replacedBy }: VirtualCard): boolean =>
  status !== 'terminated' && !replacedBy;

function endOf(
  { balance, held, replacedBy, terminatedAt, createdAt }: VirtualCard,
  figure: (kobo: number) => string,
): string {
  if (balance < 0) return `Owes ${figure(-balance)}`;
  return held > 0
    ? `${figure(held)} on hold`
    : `${replacedBy ? 'Replaced' : 'Terminated'} ${formatDay(terminatedAt ?? createdAt)}`;
}

export function CardsTab(): ReactElement {
  const cards = useCards();
  useFocusEffect(useCallback(() => void refreshCards(), []));
  const { items = [], pending = [] } = cards.data ?? {};
  const isFull = items.filter(isOpen).length + pending.length >= MAX_OPEN_CARDS;

  const footer = useIsOnSale('cards') && (
    <>
      {isFull && (
        <Text variant="caption" colour="muted" align="center">
          You can have {MAX_OPEN_CARDS} cards at a time. Terminate one to create another.
        </Text>
      )}
      <Button label="Create card" icon="plus" disabled={isFull} onPress={() => goTo('NewCard')} />
    </>
  );

  return (
    <Page title="Cards" footer={footer} onRefresh={cards.refetch}>
      <CachedNote query={cards} align="center" />
      <WaitingApprovals />
      <QueryState query={cards}>
        {() => (
          <>
            {items.some(isOpen) || pending.length > 0 ? (
              <Faces cards={items.filter(isOpen)} pending={pending} />
            ) : (
              items.length === 0 && <NoCards />
            )}
            {items.some(isOpen) && (
              <Panel ruled>
                <ListRow
                  icon="repeat"
                  title="All subscriptions"
                  onPress={() => goTo('Subscriptions')}
                />
              </Panel>
            )}
            <DisputeList />
            <TerminatedCards cards={items.filter((card) => !isOpen(card))} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

function Faces({ cards, pending }: { cards: VirtualCard[]; pending: PendingCard[] }): ReactElement {
  const hidden = useIsBalanceHidden();
  const money = useBalanceFigure();
  return (
    <Stack>
      {pending.map(({ transactionId, amountKobo, ...design }) => (
        <Tap
          key={transactionId}
          aria-label={`${design.name}, being made`}
          onPress={() => goTo('Receipt', { id: transactionId })}
        >
          <CardFace
            {...design}
            amount={money(amountKobo)}
            caption="We will alert you when it is ready"
            status={{ label: 'Being made', icon: 'clock' }}
          />
        </Tap>
      ))}
      {cards.map((card) => (
        <Tap
          key={card.id}
          aria-label={`${card.name} ending ${card.last4}, ${statusOf(card).label}, ${hidden ? 'balance hidden' : balanceWords(card)}`}
          onPress={() => goTo('Card', { cardId: card.id })}
        >
          <IssuedFace card={card} />
        </Tap>
      ))}
    </Stack>
  );
}

function TerminatedCards({ cards }: { cards: VirtualCard[] }): ReactElement | null {
  const figure = useBalanceFigure();
  if (cards.length === 0) return null;
  return (
    <Section title="Terminated cards">
      <Panel ruled>
        {cards.map((card) => (
          <ListRow
            key={card.id}
            leading={
              <IconBadge icon="credit-card" tone={card.balance < 0 ? 'negative' : 'neutral'} />
            }
            title={cardTitle(card)}
            subtitle={endOf(card, figure)}
            onPress={() => goTo('Card', { cardId: card.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}
