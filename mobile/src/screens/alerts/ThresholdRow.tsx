import { formatNairaShort, readAmount } from '@money-transfer/core/money/naira';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { amountText } from '../../components/money/amount-text';
import { AmountField } from '../../components/money/AmountField';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import type { IconName } from '../../components/basics/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/layout/Sheet';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useOnline } from '../../hooks/common/useOnline';
import { useReaderForm } from '../../hooks/common/useReaderForm';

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
        {error && <Callout tone="negative" message={error.message} />}
      </Sheet>
    </>
  );
}
