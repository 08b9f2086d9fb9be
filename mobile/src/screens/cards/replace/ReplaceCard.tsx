import type { ReplacementTerms } from '@money-transfer/core/cards/replacement/api';
import { FREE_REPLACEMENTS_A_YEAR } from '@money-transfer/core/cards/replacement/rules';
import { isInUse } from '@money-transfer/core/cards/rules';
import { formatNaira } from '@money-transfer/core/money/naira';
import { useEffect, useState, type ReactElement } from 'react';
import { v4 as newReference } from 'uuid';
import { Button } from '../../../components/basics/Button';
import { Text } from '../../../components/basics/Text';
import { Callout } from '../../../components/feedback/Callout';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailRows } from '../../../components/layout/DetailRows';
import { Page } from '../../../components/layout/Page';
import { Stack } from '../../../components/layout/Stack';
import { TransactionPinSheet } from '../../../components/money/TransactionPinSheet';
import { refreshCards } from '../../../hooks/cards/useCards';
import { useReplacementTerms } from '../../../hooks/cards/useReplacementTerms';
import { useOnline } from '../../../hooks/common/useOnline';
import { useTransaction } from '../../../hooks/history/useTransaction';
import { useBalanceFigure } from '../../../hooks/home/useHiddenBalance';
import { replaceCard } from '../../../services/cards/replacement';
import { refreshMoney } from '../../../services/home/wallet';
import { showOnlyCard } from '../routes';
import { CardLine, WithCard, type CardProps } from '../WithCard';
import { Handovers } from './Handovers';

function feeNote({ feeKobo, isRenewal, freeLeft }: ReplacementTerms): string {
  if (isRenewal) return 'Renewing a card that is near its expiry is always free.';
  return feeKobo > 0
    ? `You have had this year’s ${FREE_REPLACEMENTS_A_YEAR} free replacements, so your wallet pays the fee.`
    : `You have ${freeLeft} of ${FREE_REPLACEMENTS_A_YEAR} free replacements left this year.`;
}

function Progress({ id }: { id: string }): ReactElement {
  const payment = useTransaction(id).data;
  // The payment is polled, so this screen moves on even when the feed is down.
  const hasEnded = !!payment && payment.status !== 'pending';
  useEffect(() => {
    if (hasEnded) void refreshCards();
  }, [hasEnded]);

  return payment?.status === 'reversed' ? (
    <Callout
      tone="negative"
      title="The new card was not made"
      message={`${payment.detail.failureReason} This one is frozen and keeps its money, and any fee is back in your wallet.`}
    />
  ) : (
    <Callout
      tone="waiting"
      icon="clock"
      title="Your new card is being made"
      message="This one is frozen until then. You can leave, and we will alert you."
    />
  );
}

function Replaced({ card }: CardProps): ReactElement {
  const footer = <Button label="View new card" onPress={() => showOnlyCard(card.id)} />;
  return (
    <Page title="Card replaced" footer={footer}>
      <Callout
        tone="positive"
        message="Your money, name and controls are on the new card. The old number no longer works."
      />
      <CardLine card={card} />
      <Handovers cardId={card.id} />
    </Page>
  );
}

function Offer({ card }: CardProps): ReactElement {
  const online = useOnline();
  const figure = useBalanceFigure();
  const query = useReplacementTerms(card.id);
  const [asking, setAsking] = useState(false);
  const [orderId, setOrderId] = useState<string>();
  const terms = query.data;
  const followedId = terms?.pendingId ?? orderId;
  const title = card.expiresSoon ? 'Renew card' : 'Replace card';

  // A card has one replacement at a time, so trying again needs no reference of the last try.
  async function submit(pin: string): Promise<void> {
    const request = { pin, reference: newReference(), expectedFeeKobo: terms?.feeKobo };
    setOrderId((await replaceCard(card.id, request).finally(refreshMoney)).id);
  }

  const canOrder = online && isInUse(card) && terms?.pendingId === null && !query.isFetching;
  const footer = <Button label={title} disabled={!canOrder} onPress={() => setAsking(true)} />;
  return (
    <Page title={title} footer={footer}>
      {followedId && <Progress id={followedId} />}
      {!isInUse(card) && (
        <Callout tone="neutral" message="This card is terminated. Create a new one." />
      )}
      <CardLine card={card} />
      <QueryState query={query}>
        {(shown) => (
          <Stack gap="md">
            <DetailRows
              rows={[
                { label: 'Moves over', value: figure(card.balance + card.held), strong: true },
                { label: 'Fee', value: shown.feeKobo > 0 ? formatNaira(shown.feeKobo) : 'Free' },
              ]}
            />
            <Text variant="caption" colour="muted">
              {feeNote(shown)}
            </Text>
          </Stack>
        )}
      </QueryState>
      <Callout message="This number stops at once. The name, controls, holds and later refunds move to the new one, and we list the subscriptions that need it." />
      <TransactionPinSheet
        visible={asking}
        waitsOutFirstDay="replace a card"
        title="Get a new number"
        message={terms?.feeKobo ? `Your wallet pays ${formatNaira(terms.feeKobo)}.` : 'It is free.'}
        onSubmit={submit}
        onClose={() => setAsking(false)}
      />
    </Page>
  );
}

export function ReplaceCard({ card }: CardProps): ReactElement {
  if (!card.replacedBy) return <Offer card={card} />;
  return (
    <WithCard cardId={card.replacedBy} title="Card replaced">
      {(successor) => <Replaced card={successor} />}
    </WithCard>
  );
}
