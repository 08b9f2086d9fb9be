import { readMeterNumber, type MeterType } from '@money-transfer/core/bills/rules';
import { formatNairaShort, naira } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { amountReader, amountText } from '../../components/money/amount-text';
import { AmountChips } from '../../components/money/AmountChips';
import { AmountField } from '../../components/money/AmountField';
import type { Choice } from '../../components/forms/choice';
import { FilterChips } from '../../components/forms/FilterChips';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { PickerField } from '../../components/forms/PickerField';
import { Stack } from '../../components/layout/Stack';
import { useCustomerCheck, useProviders } from '../../hooks/bills/useBills';
import { usePayment } from '../../hooks/pay/usePayment';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { lookUpMeter } from '../../services/bills/bills';
import { CustomerField } from './CustomerField';
import { OnSale } from './OnSale';
import { PayFooter } from './PayFooter';
import { useAmountRule } from '../../hooks/home/useBusinessTerms';

const METER_CHOICES: Choice<MeterType>[] = [
  { value: 'prepaid', label: 'Prepaid' },
  { value: 'postpaid', label: 'Postpaid' },
];

const OUTCOMES: Record<MeterType, string> = {
  prepaid: 'You get a token for this meter.',
  postpaid: 'You pay toward this bill. There is no token.',
};

const USUAL_AMOUNTS_KOBO = [1_000, 2_000, 5_000, 10_000, 20_000, 50_000].map(naira);

export function MeterPayment(): ReactElement {
  const companies = useProviders('electricity');
  const [companyId, setCompanyId] = useState<string>();
  const [meterType, setMeterType] = useState<MeterType>('prepaid');
  const [triedToVerify, setTriedToVerify] = useState(false);
  const rule = useAmountRule('electricity');
  const readers = { meterNumber: readMeterNumber, amountKobo: amountReader(rule) };
  const { control, handleSubmit, setError, setValue, trigger } = useReaderForm(readers);

  const typed = useWatch({ control });
  const number = readers.meterNumber(typed.meterNumber ?? '');
  const amount = readers.amountKobo(typed.amountKobo ?? '');
  const company = companies.data?.find(({ id }) => id === companyId);
  const check = useCustomerCheck(
    lookUpMeter,
    company && number.ok
      ? { provider: company.id, meterType, meterNumber: number.value }
      : undefined,
  );
  const customer = check.lookup.isSuccess ? check.lookup.data : undefined;

  const pay = usePayment({
    onRefused: ({ field, message }) => {
      if (field === 'amountKobo') return setError(field, { message });
      notify.warning('Nothing was paid', message);
      check.ask();
    },
  });

  function verify(): void {
    setTriedToVerify(true);
    void trigger('meterNumber');
    check.ask();
  }

  const confirm = handleSubmit(({ meterNumber, amountKobo }) => {
    if (!company || !customer) return;
    pay({
      purchase: { type: 'electricity', amountKobo, lookupId: customer.lookupId },
      amountKobo,
      rows: [
        { label: 'Customer', value: customer.customerName },
        { label: 'Meter', value: `${meterNumber} · ${meterType}` },
        { label: 'Company', value: company.name },
      ],
    });
  });

  return (
    <Page title="Electricity" footer={<PayFooter ready={!!customer} onContinue={confirm} />}>
      <OnSale providers={companies}>
        {(list) => (
          <>
            <Stack gap="md">
              <PickerField
                label="Distribution company"
                placeholder="Choose a company"
                choices={list.map(({ id, name }) => ({ value: id, label: name }))}
                value={companyId}
                onChange={setCompanyId}
                error={
                  triedToVerify && !company ? 'Choose the company that sends your bill.' : undefined
                }
              />
              <FilterChips
                label="Meter type"
                choices={METER_CHOICES}
                value={meterType}
                onChange={setMeterType}
              />
            </Stack>
            <CustomerField
              control={control}
              name="meterNumber"
              label="Meter number"
              check={check}
              onVerify={verify}
              describe={() => OUTCOMES[meterType]}
            />
            <Stack gap="md">
              <AmountField
                control={control}
                name="amountKobo"
                hint={`At least ${formatNairaShort(rule.minKobo)}. No fee.`}
              />
              <AmountChips
                amountsKobo={USUAL_AMOUNTS_KOBO}
                chosenKobo={amount.ok ? amount.value : undefined}
                onChoose={(kobo) =>
                  setValue('amountKobo', amountText(kobo), { shouldValidate: true })
                }
              />
            </Stack>
          </>
        )}
      </OnSale>
    </Page>
  );
}
