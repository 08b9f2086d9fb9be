// 3-D Secure. Going back to the checkout locks the app, and this screen is still here afterwards.
import type { CardApproval } from '@money-transfer/core/cards/approvals';
import { cardTitle, isInUse, missingFor } from '@money-transfer/core/cards/rules';
import { formatOriginal } from '@money-transfer/core/cards/subscriptions/prices';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Mark } from '../../components/basics/Mark';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { failureNotice } from '../../components/feedback/notices';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailRows } from '../../components/layout/DetailRows';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { sendAnswer, useApproval, useSecondsLeft } from '../../hooks/cards/useApprovals';
import { useCard } from '../../hooks/cards/useCards';
import { useMerchantOf } from '../../hooks/cards/useMerchants';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo, type ScreenProps } from '../../navigation/routes';
import { freezeCard } from '../../services/cards/cards';
import { leaveScreen } from './routes';
import { useCardTap } from './useCardTap';

const TITLE = 'Is this you?';

const clockOf = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function endOf({
  status,
  confirming,
  hasCode,
  code,
}: CardApproval): ComponentProps<typeof Callout> {
  if (status === 'denied') {
    const message = 'Nothing was paid. If someone else has this card’s details, freeze it.';
    return { tone: 'neutral', title: 'Denied', message };
  }
  if (status !== 'approved') {
    const message = 'It was not approved, so nothing was paid. If it was you, pay again.';
    return { tone: 'neutral', title: 'The time ran out', message };
  }
  if (confirming) {
    const message =
      'The card’s issuer has not confirmed your approval. The checkout will show how it ends.';
    return { tone: 'waiting', icon: 'clock', title: 'Not confirmed yet', message };
  }
  const withCode = code
    ? 'Type this code at the checkout. Tell it to nobody: we will never ask for it.'
    : 'Its code has expired.';
  const message = hasCode ? withCode : 'Go back to the checkout to finish.';
  return { tone: 'positive', title: 'Approved', message };
}

export function Approval({ route }: ScreenProps<'CardApproval'>): ReactElement {
  const query = useApproval(route.params.approvalId);
  const secondsLeft = useSecondsLeft(query);
  const draw = (approval: CardApproval): ReactElement => (
    <Question key={approval.id} approval={{ ...approval, secondsLeft }} />
  );
  if (query.data) return draw(query.data);
  return (
    <Page title={TITLE}>
      <QueryState query={query}>{draw}</QueryState>
    </Page>
  );
}

function Question({ approval }: { approval: CardApproval }): ReactElement {
  const { id, cardId, merchant, amountKobo, original, status, code, secondsLeft } = approval;
  const card = useCard(cardId).data;
  const online = useOnline();
  const freezing = useCardTap();
  const [asking, setAsking] = useState(false);
  const denial = useMutation({
    mutationFn: () => sendAnswer(id, { approve: false }),
    onError: failureNotice('That did not go through'),
  });
  const { name } = useMerchantOf()(merchant);
  const amount = formatNaira(amountKobo);
  const isWaiting = status === 'waiting' && secondsLeft > 0;
  const missingKobo = card ? missingFor(card, amountKobo) : 0;
  const offersFreeze = status !== 'approved' && card?.status === 'active' && isInUse(card);

  const footer = isWaiting ? (
    <>
      <Button
        label="Approve"
        disabled={!online || denial.isPending}
        onPress={() => setAsking(true)}
      />
      <Button
        label="Not me"
        kind="secondary"
        compact
        busy={denial.isPending}
        disabled={!online}
        onPress={() => denial.mutate()}
      />
    </>
  ) : (
    <>
      {offersFreeze && (
        <Button
          label="Freeze card"
          busy={freezing.busy}
          disabled={!online}
          onPress={() => freezing.send(() => freezeCard(cardId))}
        />
      )}
      <Button
        label="Done"
        kind={offersFreeze ? 'secondary' : 'primary'}
        compact={offersFreeze}
        onPress={leaveScreen}
      />
    </>
  );

  return (
    <Page title={TITLE} footer={footer}>
      <Stack gap="xs" style={{ alignItems: 'center' }}>
        <Mark name={name} />
        <Text variant="title" align="center">
          {name}
        </Text>
        <Text variant="heading" align="center">
          {amount}
        </Text>
      </Stack>
      {!!code && <DetailRows rows={[{ label: 'Code', value: code, copy: code, strong: true }]} />}
      {!isWaiting && <Callout {...endOf(approval)} />}
      <DetailRows
        rows={[
          ...(isWaiting || code ? [{ label: 'Time left', value: clockOf(secondsLeft) }] : []),
          ...(original ? [{ label: 'Price', value: formatOriginal(original) }] : []),
          ...(card ? [{ label: 'Card', value: cardTitle(card) }] : []),
          ...(merchant === name ? [] : [{ label: 'Billed as', value: merchant }]),
        ]}
      />
      {card?.status === 'frozen' && (
        <Callout
          icon="lock"
          message="This card is frozen, so it declines every purchase."
          action={{ label: 'View card', onPress: () => goTo('Card', { cardId }) }}
        />
      )}
      {isWaiting && missingKobo > 0 && (
        <Callout
          tone="waiting"
          message={`The card is ${formatNairaShort(missingKobo)} short for this.`}
          action={{
            label: 'Add it',
            onPress: () => goTo('FundCard', { cardId, targetKobo: amountKobo }),
          }}
        />
      )}
      <TransactionPinSheet
        visible={asking && isWaiting}
        waitsOutFirstDay="approve a card payment"
        title={`Approve ${amount}`}
        message={`Only if you are paying ${name} yourself, right now.`}
        onSubmit={(pin) => sendAnswer(id, { approve: true, pin })}
        onClose={() => setAsking(false)}
      />
    </Page>
  );
}
