import { LINK_DAYS, readLinkName, type LinkDays } from '@money-transfer/core/stall/rules';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { FilterChips } from '../../components/forms/FilterChips';
import { FormField } from '../../components/forms/FormField';
import { Stack } from '../../components/layout/Stack';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { makeLink, type FreshLink } from '../../services/stall/stall';

const CHOICES = LINK_DAYS.map((days) => ({
  value: String(days),
  label: days === 1 ? 'Today' : `${days} days`,
}));

export function NewAssistantLink({ onMade }: { onMade: (link: FreshLink) => void }): ReactElement {
  const { control, handleSubmit } = useReaderForm({ name: readLinkName });
  const [days, setDays] = useState<LinkDays>(1);
  const [name, setName] = useState<string>();
  const askForPin = handleSubmit((read) => setName(read.name));
  return (
    <Stack>
      <FormField
        control={control}
        name="name"
        label="Assistant’s name"
        autoCapitalize="words"
        onSubmitEditing={() => askForPin()}
      />
      <Stack gap="sm">
        <Text variant="label" colour="muted">
          It works for
        </Text>
        <FilterChips
          label="It works for"
          choices={CHOICES}
          value={String(days)}
          onChange={(chosen) => setDays(Number(chosen) as LinkDays)}
        />
      </Stack>
      <Button label="Make link" onPress={askForPin} />
      <TransactionPinSheet
        visible={name !== undefined}
        title="Make the link"
        onSubmit={(pin) => makeLink({ name: name ?? '', days, pin }).then(onMade)}
        onClose={() => setName(undefined)}
      />
    </Stack>
  );
}
