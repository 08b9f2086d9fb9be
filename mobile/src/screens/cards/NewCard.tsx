import {
  DEFAULT_CARD_NAME,
  readCardName,
  type CardColour,
} from '@money-transfer/core/cards/design';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { amountText } from '../../components/money/amount-text';
import { AmountChips } from '../../components/money/AmountChips';
import { AmountField } from '../../components/money/AmountField';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useOnline } from '../../hooks/common/useOnline';
import { usePayment } from '../../hooks/pay/usePayment';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { goToTab } from '../../navigation/routes';
import { CardFace } from './CardFace';
import { ColourChoice } from './ColourChoice';
import { FUNDING_CHIPS_KOBO, useCreationFeeKobo, useFundingReader } from './funding';
import { TrialChoice } from './subscriptions/Trial';
import type { Reader } from '@money-transfer/core/common/reading';

const readName: Reader<string> = (typed) => readCardName(typed.trim() || DEFAULT_CARD_NAME);

const FOREIGN_WARNING = 'This is a naira card. Some foreign merchants refuse naira cards.';

export function NewCard(): ReactElement {
  const online = useOnline();
  const [colour, setColour] = useState<CardColour>('indigo');
  const [trialDays, setTrialDays] = useState<number>();
  const feeKobo = useCreationFeeKobo();
  const readFunding = useFundingReader();
  const { control, handleSubmit, setError, setValue } = useReaderForm({
    name: readName,
    amountKobo: readFunding,
  });
  const typed = useWatch({ control });
  const amount = readFunding(typed.amountKobo ?? '');
  const fundingKobo = amount.ok ? amount.value : 0;

  const pay = usePayment({
    returnHere: true,
    onSent: () => goToTab('Cards'),
    onRefused: ({ field, message }) =>
      setError(field === 'name' ? field : 'amountKobo', { message }),
  });

  const confirm = handleSubmit(({ name, amountKobo }) =>
    pay({
      purchase: { type: 'card_create', amountKobo, name, colour, trialDays },
      amountKobo,
      feeKobo,
      rows: [
        { label: 'New card', value: name },
        ...(trialDays ? [{ label: 'Free trial', value: `${trialDays} days` }] : []),
      ],
      warnings: [FOREIGN_WARNING],
    }),
  );

  const fee = `${formatNairaShort(feeKobo)} fee`;
  const total = formatNairaShort(fundingKobo + feeKobo);
  const footer = (
    <>
      <BalanceLine />
      <Button label="Continue" disabled={!online} onPress={confirm} />
    </>
  );

  return (
    <Page title="New card" footer={footer}>
      <Stack gap="md">
        <CardFace
          name={typed.name?.trim() || DEFAULT_CARD_NAME}
          colour={colour}
          amount={formatNaira(fundingKobo)}
          caption="To start with"
          status={{ label: `One-off ${fee}` }}
        />
        <ColourChoice value={colour} onChange={setColour} />
      </Stack>
      <Stack>
        <FormField
          control={control}
          name="name"
          label="Card name (optional)"
          placeholder="Shopping, Streaming, School"
          maxLength={48}
        />
        <AmountField
          control={control}
          name="amountKobo"
          label="Amount to put on it"
          hint={amount.ok ? `${total} in all, with the ${fee}.` : `A one-off ${fee} is added.`}
        />
        <AmountChips
          amountsKobo={FUNDING_CHIPS_KOBO}
          chosenKobo={fundingKobo}
          onChoose={(kobo) => setValue('amountKobo', amountText(kobo), { shouldValidate: true })}
        />
        <TrialChoice days={trialDays} onChange={setTrialDays} />
        <Callout message={FOREIGN_WARNING} />
      </Stack>
    </Page>
  );
}
