import { readMerchantName } from '@money-transfer/core/cards/design';
import type {
  KnownMerchant,
  MerchantList,
  MerchantPairing,
} from '@money-transfer/core/cards/merchants/api';
import { CATEGORY_NAMES } from '@money-transfer/core/cards/merchants/categories';
import { areSpeltAlike } from '@money-transfer/core/cards/merchants/likeness';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { Mark } from '../../../components/basics/Mark';
import { notify } from '../../../components/feedback/notices';
import { QueryState } from '../../../components/feedback/QueryState';
import { FormField } from '../../../components/forms/FormField';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { TransactionPinSheet } from '../../../components/money/TransactionPinSheet';
import { showMerchants, useMerchantOf, useMerchants } from '../../../hooks/cards/useMerchants';
import { useFormRequest } from '../../../hooks/common/useFormRequest';
import { useOnline } from '../../../hooks/common/useOnline';
import { useReaderForm } from '../../../hooks/common/useReaderForm';
import { pairMerchants, renameMerchant } from '../../../services/cards/merchants';

const READERS = { name: readMerchantName };

export function MerchantPage({ route }: { route: { params: { merchant: string } } }): ReactElement {
  const { merchant } = route.params;
  const list = useMerchants();
  const known = useMerchantOf()(merchant);
  return (
    <Page title="Merchant">
      <QueryState query={list}>
        {({ items }) => (
          <>
            <Panel ruled>
              <ListRow
                leading={<Mark name={known.name} />}
                title={known.name}
                subtitle={CATEGORY_NAMES[known.category]}
              />
            </Panel>
            <Renaming key={known.name} merchant={merchant} name={known.name} />
            <Pairing
              merchant={merchant}
              known={known}
              others={items.filter((item) => item !== known)}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}

function Renaming({ merchant, name }: { merchant: string; name: string }): ReactElement {
  const online = useOnline();
  const form = useReaderForm(READERS, { name });
  const saving = useFormRequest(form, (typed) =>
    showMerchants(renameMerchant({ merchant, ...typed })).then(() => notify.success('Name saved')),
  );
  return (
    <Stack gap="md">
      <FormField
        control={form.control}
        name="name"
        label="What you call it"
        error={saving.problem}
        maxLength={80}
        onSubmitEditing={saving.submit}
      />
      <Button
        kind="secondary"
        compact
        label="Rename"
        busy={saving.busy}
        disabled={!online}
        onPress={saving.submit}
      />
    </Stack>
  );
}

interface PairingProps {
  merchant: string;
  known: KnownMerchant;
  others: MerchantList['items'];
}

function Pairing({ merchant, known: { name, descriptors }, others }: PairingProps): ReactElement {
  const online = useOnline();
  const merchantOf = useMerchantOf();
  const [picking, setPicking] = useState(false);
  const [pair, setPair] = useState<Omit<MerchantPairing, 'pin'>>();
  const spellings = [merchant, ...descriptors.filter((one) => !areSpeltAlike(one, merchant))];

  const separate = (leaving: string): void =>
    setPair({
      merchant: leaving,
      other: spellings.find((one) => one !== leaving) ?? '',
      same: false,
    });

  return (
    <Section title="On your statement">
      <Panel ruled>
        {spellings.map((descriptor) => (
          <ListRow
            key={descriptor}
            title={descriptor}
            action={
              spellings.length > 1 && (
                <Button
                  kind="quiet"
                  compact
                  label="Not them"
                  aria-label={`Not them: ${descriptor}`}
                  disabled={!online}
                  onPress={() => separate(descriptor)}
                />
              )
            }
          />
        ))}
        {others.length > 0 && (
          <ListRow icon="link" title="Same as another merchant" onPress={() => setPicking(true)} />
        )}
      </Panel>
      <PickerSheet
        label={`${name} is the same as`}
        visible={picking}
        value={undefined}
        choices={others.map(({ name: label, descriptors: [value = ''] }) => ({
          value,
          label,
          detail: value,
        }))}
        onChange={(other) => setPair({ merchant, other, same: true })}
        onClose={() => setPicking(false)}
      />
      <TransactionPinSheet
        visible={!!pair && !picking}
        waitsOutFirstDay="join or separate merchants"
        title={pair?.same ? 'Join these merchants' : 'Separate these merchants'}
        message={
          pair?.same
            ? `Blocks, locks and subscriptions will take ${name} as ${merchantOf(pair.other).name}.`
            : `Blocks, locks and subscriptions will no longer take ${pair?.merchant} as ${name}.`
        }
        onSubmit={async (pin) => pair && showMerchants(pairMerchants({ ...pair, pin }))}
        onClose={() => setPair(undefined)}
      />
    </Section>
  );
}
