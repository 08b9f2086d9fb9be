import type { ReactElement } from 'react';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { ProviderTile } from '../../components/forms/ProviderTile';
import { Section } from '../../components/layout/Section';
import { useProviders } from '../../hooks/bills/useBills';
import { goTo } from '../../navigation/routes';
import { OnSale } from './OnSale';
import { SampleNote } from './SampleNote';

export function GiftBrands(): ReactElement {
  const brands = useProviders('giftcard');
  return (
    <Page title="Gift cards" onRefresh={brands.refetch}>
      <OnSale providers={brands}>
        {(list) => (
          <Section title="Choose a brand">
            <Grid columns={2}>
              {list.map(({ id, name }) => (
                <ProviderTile
                  key={id}
                  name={name}
                  onPress={() => goTo('GiftDenominations', { brandId: id })}
                />
              ))}
            </Grid>
            <SampleNote products={list.flatMap(({ products }) => products)} />
          </Section>
        )}
      </OnSale>
    </Page>
  );
}
