import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Callout } from '../../components/feedback/Callout';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { useProviders } from '../../hooks/bills/useBills';
import { usePayment } from '../../hooks/pay/usePayment';
import type { ScreenProps } from '../../navigation/routes';
import { SampleNote } from './SampleNote';

export function GiftDenominations({
  route,
  navigation,
}: ScreenProps<'GiftDenominations'>): ReactElement {
  const brands = useProviders('giftcard');
  const brand = brands.data?.find(({ id }) => id === route.params.brandId);
  const pay = usePayment({
    onRepriced: () => void brands.refetch(),
    onRefused: ({ message }) => {
      notify.warning('Nothing was paid', message);
      void brands.refetch();
    },
  });

  if (!brand) {
    return (
      <Page title="Gift cards">
        <EmptyState
          drawing="stall"
          title="This brand is no longer on sale"
          action={{ label: 'Choose another', onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  }
  return (
    <Page title={brand.name} footer={<BalanceLine />}>
      <Section title="Choose an amount">
        <Panel ruled>
          {brand.products.map(({ id, name, minKobo: priceKobo }) => (
            <ListRow
              key={id}
              leading={<Mark name={brand.name} />}
              title={name}
              subtitle={`You pay ${formatNairaShort(priceKobo)}`}
              onPress={() =>
                pay({
                  purchase: { type: 'giftcard', productId: id },
                  amountKobo: priceKobo,
                  rows: [{ label: 'Gift card', value: name }],
                })
              }
            />
          ))}
        </Panel>
        <SampleNote products={brand.products} />
      </Section>
      <Callout message="The code and PIN show once you have paid, and stay on your receipt. Anyone who sees them can spend the card." />
    </Page>
  );
}
