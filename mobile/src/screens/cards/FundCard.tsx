import { cardTitle, isInUse, missingFor, pendingKoboOf } from '@money-transfer/core/cards/rules';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { amountText } from '../../components/money/amount-text';
import { AmountChips } from '../../components/money/AmountChips';
import { AmountField } from '../../components/money/AmountField';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useOnline } from '../../hooks/common/useOnline';
import { usePayment } from '../../hooks/pay/usePayment';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import type { ScreenProps } from '../../navigation/routes';
import { FUNDING_CHIPS_KOBO, useFundingReader } from './funding';
import { CardLine, WithCard, type CardProps } from './WithCard';

export function FundCard({ route, navigation }: ScreenProps<'FundCard'>): ReactElement {
  const { cardId, targetKobo } = route.params;
  return (
    <WithCard cardId={cardId} title="Fund card">
      {(card) => (
        <FundingForm
          key={`${cardId}/${targetKobo}`}
          card={card}
          suggestedKobo={targetKobo === undefined ? undefined : missingFor(card, targetKobo)}
          onSent={navigation.goBack}
        />
      )}
    </WithCard>
  );
}

interface FundingFormProps extends CardProps {
  suggestedKobo: number | undefined;
  onSent: () => void;
}

function FundingForm({ card, suggestedKobo, onSent }: FundingFormProps): ReactElement {
  const online = useOnline();
  const suggestion = suggestedKobo ? amountText(suggestedKobo) : '';
  const readFunding = useFundingReader();
  const readers = { amountKobo: readFunding };
  const { control, handleSubmit, setError, setValue } = useReaderForm(readers, {
    amountKobo: suggestion,
  });
  // The card may have come from the cache, and what it lacks may change while this is open.
  useEffect(() => setValue('amountKobo', suggestion), [setValue, suggestion]);
  const pendingKobo = pendingKoboOf(card);
  const amount = readFunding(useWatch({ control, name: 'amountKobo' }));
  const isFundable = isInUse(card) || card.balance < 0;

  const pay = usePayment({
    returnHere: true,
    onSent,
    onRefused: ({ message }) => setError('amountKobo', { message }),
  });
  const confirm = handleSubmit(({ amountKobo }) =>
    pay({
      purchase: { type: 'card_fund', amountKobo, cardId: card.id },
      amountKobo,
      rows: [{ label: 'Card', value: cardTitle(card) }],
    }),
  );

  const footer = (
    <>
      <BalanceLine />
      <Button label="Continue" disabled={!online || !isFundable} onPress={confirm} />
    </>
  );

  return (
    <Page title="Fund card" footer={footer}>
      <CardLine card={card} />
      {pendingKobo > 0 && (
        <Callout
          tone="waiting"
          icon="clock"
          message={`${formatNairaShort(pendingKobo)} is already on its way to this card.`}
        />
      )}
      {suggestedKobo === 0 && (
        <Callout tone="positive" message="There is nothing more to add for this." />
      )}
      {!isFundable && (
        <Callout
          tone="waiting"
          message="This card is terminated, so it cannot be funded. Go back and choose another."
        />
      )}
      <Stack>
        <AmountField control={control} name="amountKobo" hint="From your wallet, with no fee." />
        <AmountChips
          amountsKobo={FUNDING_CHIPS_KOBO}
          chosenKobo={amount.ok ? amount.value : undefined}
          onChoose={(kobo) => setValue('amountKobo', amountText(kobo), { shouldValidate: true })}
        />
      </Stack>
    </Page>
  );
}
