import { isInUse, REVEAL_AGAIN_MINUTES, REVEAL_SECONDS } from '@money-transfer/core/cards/rules';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionTile } from '../../components/basics/ActionTile';
import { CachedNote } from '../../components/feedback/CachedNote';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { UnderlineTabs } from '../../components/layout/UnderlineTabs';
import { useCardReveal } from '../../hooks/cards/useCardReveal';
import { refreshCards, useCard } from '../../hooks/cards/useCards';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { changeCard, freezeCard } from '../../services/cards/cards';
import { ActivityList } from './ActivityList';
import { IssuedFace } from './CardFace';
import { CardNotices } from './CardNotices';
import type { CardActions } from './remedies';
import { Handovers } from './replace/Handovers';
import { RevealedDetails } from './RevealedDetails';
import { Spending } from './Spending';
import { CardSubscriptions } from './subscriptions/SubscriptionList';
import { AgreementSheet, TrialNotice } from './subscriptions/Trial';
import { UnfreezeSheet } from './UnfreezeSheet';
import { useCardTap } from './useCardTap';
import { WaitingApprovals } from './WaitingApprovals';
import type { CardProps } from './WithCard';

const PARTS = [
  { value: 'activity', label: 'Activity' },
  { value: 'subscriptions', label: 'Subscriptions' },
  { value: 'spending', label: 'Spending' },
] as const;

export function CardPage({ card }: CardProps): ReactElement {
  const { id: cardId } = card;
  const online = useOnline();
  const query = useCard(cardId);
  const reveal = useCardReveal(cardId, useIsFocused() && isInUse(card));
  const { send, busy } = useCardTap();
  const [unfreezing, setUnfreezing] = useState(false);
  const [agreeing, setAgreeing] = useState(false);
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('activity');

  const moves: CardActions = {
    reveal: reveal.ask,
    agree: () => setAgreeing(true),
    unfreeze: () => setUnfreezing(true),
    change: (change) => send(() => changeCard(cardId, change)),
  };

  return (
    <Page title="Card" onRefresh={refreshCards}>
      <WaitingApprovals cardId={cardId} />
      <Stack gap="sm">
        {/* The details take the face's place, so that even a small phone shows them at once. */}
        {reveal.secrets ? (
          <RevealedDetails secrets={reveal.secrets} secondsLeft={reveal.secondsLeft} />
        ) : (
          <IssuedFace card={card} />
        )}
        <CachedNote query={query} align="center" />
      </Stack>
      {isInUse(card) && (
        <Grid columns={4} gap="xs">
          {reveal.secrets ? (
            <ActionTile icon="eye-off" label="Hide" onPress={reveal.hide} />
          ) : (
            <ActionTile icon="eye" label="Reveal" disabled={!online} onPress={reveal.ask} />
          )}
          <ActionTile icon="plus" label="Fund" onPress={() => goTo('FundCard', { cardId })} />
          {card.status === 'frozen' ? (
            <ActionTile
              icon="unlock"
              label="Unfreeze"
              disabled={!online}
              onPress={moves.unfreeze}
            />
          ) : (
            <ActionTile
              icon="lock"
              label="Freeze"
              disabled={!online || busy}
              onPress={() => send(() => freezeCard(cardId))}
            />
          )}
          <ActionTile
            icon="sliders"
            label="Manage"
            onPress={() => goTo('ManageCard', { cardId })}
          />
        </Grid>
      )}
      <TrialNotice card={card} onAgree={moves.agree} />
      <CardNotices card={card} moves={moves} />
      {isInUse(card) && <Handovers cardId={cardId} />}
      <Stack>
        <UnderlineTabs label="About this card" choices={PARTS} value={part} onChange={setPart} />
        {part === 'activity' && <ActivityList card={card} moves={moves} />}
        {part === 'subscriptions' && <CardSubscriptions card={card} />}
        {part === 'spending' && <Spending card={card} />}
      </Stack>
      <TransactionPinSheet
        visible={reveal.asking}
        waitsOutFirstDay="see a card's details"
        title="Reveal card details"
        message={`They show for ${REVEAL_SECONDS} seconds, and are never saved on this phone. If you leave to pay, unlocking within ${REVEAL_AGAIN_MINUTES} minutes shows them again.`}
        onSubmit={reveal.submit}
        onClose={reveal.stopAsking}
      />
      <AgreementSheet card={card} visible={agreeing} onClose={() => setAgreeing(false)} />
      <UnfreezeSheet card={card} visible={unfreezing} onClose={() => setUnfreezing(false)} />
    </Page>
  );
}
