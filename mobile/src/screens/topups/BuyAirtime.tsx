import { formatNairaShort } from '@money-transfer/core/money/naira';
import { usualAmounts } from '@money-transfer/core/top-ups/rules';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { amountReader, amountText } from '../../components/money/amount-text';
import { AmountChips } from '../../components/money/AmountChips';
import { AmountField } from '../../components/money/AmountField';
import { Section } from '../../components/layout/Section';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { useRecipient } from './people/useRecipient';
import { useHabits } from '../../hooks/topups/useTopUps';
import type { ScreenProps } from '../../navigation/routes';
import { BuyAgainStrip } from './people/BuyAgainStrip';
import { RecipientFields } from './people/RecipientFields';
import { TopUpPage } from './TopUpPage';
import { useAmountRule } from '../../hooks/home/useBusinessTerms';

export function BuyAirtime({ route }: ScreenProps<'Airtime'>): ReactElement {
  const forList = route.params?.forList ?? false;
  const editing = route.params?.editing;
  const recipient = useRecipient({ editing, startBlank: forList, startWith: route.params?.phone });
  const phoneInput = useRef<TextInput>(null);
  const usualKobo = useHabits().data?.usualAmountsKobo ?? usualAmounts([]);
  const rule = useAmountRule('airtime');
  const { minKobo, maxKobo } = rule;
  const readers = { amountKobo: amountReader(rule) };
  const { control, handleSubmit, setValue } = useReaderForm(readers, {
    amountKobo: editing ? amountText(editing.amountKobo) : '',
  });
  const amount = readers.amountKobo(useWatch({ control, name: 'amountKobo' }));
  const priceKobo = amount.ok ? amount.value : undefined;

  return (
    <TopUpPage
      title="Airtime"
      forList={forList}
      editing={editing}
      priceKobo={priceKobo}
      onSubmit={(proceed) => {
        const to = recipient.check();
        return handleSubmit(({ amountKobo }) => {
          if (!to) return phoneInput.current?.focus();
          proceed({ ...to, amountKobo });
        })();
      }}
    >
      {!forList && <BuyAgainStrip only="airtime" />}
      <RecipientFields ref={phoneInput} recipient={recipient} />
      <Section title="Amount">
        <AmountChips
          amountsKobo={usualKobo}
          chosenKobo={priceKobo}
          onChoose={(chosenKobo) =>
            setValue('amountKobo', amountText(chosenKobo), { shouldValidate: true })
          }
        />
        <AmountField
          control={control}
          name="amountKobo"
          labelHidden
          inputMode="numeric"
          placeholder="Another amount"
          hint={`From ${formatNairaShort(minKobo)} to ${formatNairaShort(maxKobo)}`}
        />
      </Section>
    </TopUpPage>
  );
}
