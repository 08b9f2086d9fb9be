import { readMerchant } from '@money-transfer/core/cards/design';
import { groupByMerchant, includesMerchant } from '@money-transfer/core/cards/merchants/merchant';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { FormField } from '../../components/forms/FormField';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { showChanged, useCardActivity, useCardPart } from '../../hooks/cards/useCards';
import { useMerchantNotes, useMerchantOf } from '../../hooks/cards/useMerchants';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useOnline } from '../../hooks/common/useOnline';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { changeCard } from '../../services/cards/cards';
import { useCardTap } from './useCardTap';
import type { CardProps } from './WithCard';

const READERS = { block: readMerchant };
const MAX_SUGGESTIONS = 8;

export function BlockedMerchants({ card }: CardProps): ReactElement {
  const { blockedMerchants } = card.controls;
  const online = useOnline();
  const { send, busy } = useCardTap();
  const form = useReaderForm(READERS);
  const adding = useFormRequest(form, (change) =>
    showChanged(changeCard(card.id, change)).then(() => form.reset()),
  );

  const holds = useCardPart(card.id, 'holds').data ?? [];
  const activity = useCardActivity(card.id).data ?? [];
  const merchantOf = useMerchantOf();
  const notes = useMerchantNotes();
  const seen = [...holds, ...activity].flatMap(({ merchant }) => (merchant ? { merchant } : []));
  const recent = groupByMerchant(seen, notes)
    .map(([{ merchant }]) => merchant)
    .filter((merchant) => !includesMerchant(blockedMerchants, merchant, notes));

  const list = (title: string, merchants: string[], verb: 'Block' | 'Unblock'): ReactNode =>
    merchants.length > 0 && (
      <Section title={title}>
        <Panel ruled>
          {merchants
            .map((merchant) => ({ merchant, ...merchantOf(merchant) }))
            .map(({ merchant, name }) => (
              <ListRow
                key={merchant}
                leading={<Mark name={name} />}
                title={name}
                action={
                  <Button
                    kind="quiet"
                    compact
                    label={verb}
                    aria-label={`${verb} ${name}`}
                    disabled={busy || !online}
                    onPress={() =>
                      send(() =>
                        changeCard(
                          card.id,
                          verb === 'Block' ? { block: merchant } : { unblock: merchant },
                        ),
                      )
                    }
                  />
                }
              />
            ))}
        </Panel>
      </Section>
    );

  return (
    <Page title="Blocked merchants">
      <Stack gap="md">
        <FormField
          control={form.control}
          name="block"
          label="Merchant to block"
          hint="Its name, or what your statement calls it."
          error={adding.problem}
          maxLength={400}
          onSubmitEditing={adding.submit}
        />
        <Button
          kind="secondary"
          compact
          label="Block"
          busy={adding.busy}
          disabled={!online}
          onPress={adding.submit}
        />
      </Stack>
      {list('Blocked', blockedMerchants, 'Unblock')}
      {list('Recent merchants', recent.slice(0, MAX_SUGGESTIONS), 'Block')}
    </Page>
  );
}
