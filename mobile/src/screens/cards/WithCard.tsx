import type { VirtualCard } from '@money-transfer/core/cards/api';
import { cardTitle } from '@money-transfer/core/cards/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unbroken } from '../../components/basics/unbroken';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { useBalanceFigure } from '../../hooks/home/useHiddenBalance';
import { useCard } from '../../hooks/cards/useCards';
import { FACE_RATIO } from '../../theme/card-faces';
import { SPACE } from '../../theme/metrics';
import { Cloth } from './Cloth';

export interface CardProps {
  card: VirtualCard;
}

interface WithCardProps {
  cardId: string;
  /** Of the page that stands in until the card is known. */
  title: string;
  children: (card: VirtualCard) => ReactElement;
}

export function WithCard({ cardId, title, children }: WithCardProps): ReactElement {
  const query = useCard(cardId);
  if (query.data) return children(query.data);
  return (
    <Page title={title}>
      <QueryState query={query}>{children}</QueryState>
    </Page>
  );
}

type ScreenOfCard = (props: { route: { params: { cardId: string } } }) => ReactElement;

/** Makes a screen of a page that needs nothing but its card. */
export const screenOfCard = (
  title: string,
  Body: (props: CardProps) => ReactElement,
): ScreenOfCard =>
  function CardScreen({ route }) {
    return (
      <WithCard cardId={route.params.cardId} title={title}>
        {(card) => <Body key={card.id} card={card} />}
      </WithCard>
    );
  };

const MINIATURE_HEIGHT = 36;

/** Which card a form is about. */
export function CardLine({ card }: CardProps): ReactElement {
  const figure = useBalanceFigure();
  const standing = card.balance < 0 ? 'owed' : 'available';
  return (
    <Panel ruled>
      <ListRow
        leading={
          <View style={styles.miniature}>
            <Cloth colour={card.colour} frozen={card.status !== 'active'} side={MINIATURE_HEIGHT} />
          </View>
        }
        title={unbroken(cardTitle(card))}
        subtitle={`${figure(Math.abs(card.balance))} ${standing}`}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  miniature: {
    width: MINIATURE_HEIGHT * FACE_RATIO,
    height: MINIATURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: SPACE.xs,
  },
});
