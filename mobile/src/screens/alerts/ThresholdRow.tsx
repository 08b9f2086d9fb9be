import { formatNairaShort, readAmount } from '@money-transfer/core/money';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { amountText } from '../../components/amount-text';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { useReaderForm } from '../../hooks/useReaderForm';

interface ThresholdRowProps {
  icon: IconName;
  title: string;
  explanation: string;
  describe: (amount: string) => string;
  /** Null while it is off. */
  amountKobo: number | null;
  onSave: (amountKobo: number | null) => Promise<void>;
}

/** A setting that is either off or an amount. */
export function ThresholdRow({
  icon,
  title,
  explanation,
  describe,
  amountKobo,
  onSave,
}: ThresholdRowProps): ReactElement {
  const online = useOnline();
  const [isOpen, setIsOpen] = useState(false);
  const isOn = amountKobo !== null;
  const form = useReaderForm(
    { amount: readAmount },
    { amount: isOn ? amountText(amountKobo) : '' },
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: onSave,
    onSuccess: () => setIsOpen(false),
  });
  const submit = form.handleSubmit(({ amount }) => mutate(amount));

  const buttons = (
    <Stack gap="xs">
      <Button label="Save" busy={isPending} disabled={!online} onPress={submit} />
      {isOn && (
        <Button
          kind="quiet"
          compact
          label="Turn off"
          disabled={!online || isPending}
          onPress={() => mutate(null)}
        />
      )}
    </Stack>
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={isOn ? describe(formatNairaShort(amountKobo)) : 'Off'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)} footer={buttons}>
        <Text colour="muted">{explanation}</Text>
        <AmountField control={form.control} name="amount" onSubmitEditing={() => void submit()} />
        {error && <Callout tone="negative" title="Not saved" message={error.message} />}
      </Sheet>
    </>
  );
}
