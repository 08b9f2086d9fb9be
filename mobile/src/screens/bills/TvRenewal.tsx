import { readSmartcardNumber } from '@money-transfer/core/bills/rules';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { Grid } from '../../components/layout/Grid';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { PickerField } from '../../components/forms/PickerField';
import { ProviderTile } from '../../components/forms/ProviderTile';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { useCustomerCheck, useProviders } from '../../hooks/bills/useBills';
import { usePayment } from '../../hooks/pay/usePayment';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { lookUpSmartcard } from '../../services/bills/bills';
import { CustomerField } from './CustomerField';
import { OnSale } from './OnSale';
import { PayFooter } from './PayFooter';
import { SampleNote } from './SampleNote';

const READERS = { smartcardNumber: readSmartcardNumber };

export function TvRenewal(): ReactElement {
  const providers = useProviders('cable');
  const [providerId, setProviderId] = useState<string>();
  const [bouquetId, setBouquetId] = useState<string>();
  const [triedToVerify, setTriedToVerify] = useState(false);
  const { control, trigger } = useReaderForm(READERS);

  const number = readSmartcardNumber(useWatch({ control, name: 'smartcardNumber' }));
  const provider = providers.data?.find(({ id }) => id === providerId);
  const bouquet = provider?.products.find(({ id }) => id === bouquetId);
  const smartcard =
    provider && number.ok ? { provider: provider.id, smartcardNumber: number.value } : undefined;
  const check = useCustomerCheck(lookUpSmartcard, smartcard);
  const customer = check.lookup.isSuccess ? check.lookup.data : undefined;

  const pay = usePayment({
    onRepriced: () => void providers.refetch(),
    onRefused: ({ field, message }) => {
      notify.warning('Nothing was paid', message);
      if (field === 'lookupId') check.ask();
      else void providers.refetch();
    },
  });

  function verify(): void {
    setTriedToVerify(true);
    void trigger();
    check.ask();
  }

  function confirm(): void {
    if (!smartcard || !customer || !bouquet?.priceKobo) return;
    pay({
      purchase: { type: 'cable', productId: bouquet.id, lookupId: customer.lookupId },
      amountKobo: bouquet.priceKobo,
      rows: [
        { label: 'Customer', value: customer.customerName },
        { label: 'Smartcard', value: smartcard.smartcardNumber },
        { label: 'Bouquet', value: bouquet.name },
      ],
    });
  }

  return (
    <Page
      title="Cable TV"
      footer={<PayFooter ready={!!customer && !!bouquet} onContinue={confirm} />}
    >
      <OnSale providers={providers}>
        {(list) => (
          <>
            <Section title="Provider">
              <Grid columns={3} crampedColumns={2} role="radiogroup" aria-label="Provider">
                {list.map(({ id, name }) => (
                  <ProviderTile
                    key={id}
                    name={name}
                    chosen={id === providerId}
                    onPress={() => setProviderId(id)}
                  />
                ))}
              </Grid>
              {triedToVerify && !provider && <FieldMessage error="Choose your provider." />}
            </Section>
            <CustomerField
              control={control}
              name="smartcardNumber"
              label="Smartcard or IUC number"
              check={check}
              onVerify={verify}
              describe={(found) =>
                found.bouquet ? `Current bouquet: ${found.bouquet}` : 'No current bouquet'
              }
            />
            {provider && customer && (
              <Stack gap="sm">
                <PickerField
                  label="Bouquet"
                  placeholder="Choose a bouquet"
                  choices={provider.products.map(({ id, name, minKobo }) => ({
                    value: id,
                    label: `${name} · ${formatNairaShort(minKobo)}`,
                    detail: name === customer.bouquet ? 'Your current bouquet' : undefined,
                  }))}
                  value={bouquetId}
                  onChange={setBouquetId}
                />
                <SampleNote products={provider.products} />
              </Stack>
            )}
          </>
        )}
      </OnSale>
    </Page>
  );
}
