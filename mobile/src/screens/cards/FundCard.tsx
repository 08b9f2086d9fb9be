import { cardTitle, isInUse } from '@money-transfer/core/cards/rules';
import type { ReactElement } from 'react';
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
import { FUNDING_CHIPS_KOBO, readFunding } from './funding';
import { CardLine, WithCard, type CardProps } from './WithCard';

const READERS = { amountKobo: readFunding };

export function FundCard({ route, navigation }: ScreenProps<'FundCard'>): ReactElement {
  const { cardId, amountKobo } = route.params;
  return (
    <WithCard cardId={cardId} title="Fund card">
      {(card) => (
        <FundingForm
          key={`${cardId}/${amountKobo}`}
          card={card}
          suggestedKobo={amountKobo}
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
  const { control, handleSubmit, setError, setValue } = useReaderForm(READERS, {
    amountKobo: suggestedKobo ? amountText(suggestedKobo) : '',
  });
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
      {!isFundable && (
        <Callout tone="waiting" message="This card is terminated, so it cannot be funded." />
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
