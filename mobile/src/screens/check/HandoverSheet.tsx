import { readHandoverNote } from '@money-transfer/core/alerts/credits/rules';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { FormField } from '../../components/forms/FormField';
import { Sheet } from '../../components/layout/Sheet';
import { Stack } from '../../components/layout/Stack';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { goTo } from '../../navigation/routes';
import { handOver, undoHandover } from '../../services/alerts/credits';
import { handoverWords } from './answer';
import { paymentLabel } from './CreditRows';
import { changeEach, warnIfSecond, type Parts } from './useHandovers';

interface HandoverSheetProps {
  /** The one that was tapped comes first. */
  parts: Parts;
  onChanged: (parts: Parts) => void;
  onClose: () => void;
}

export function HandoverSheet({ parts, onChanged, onClose }: HandoverSheetProps): ReactElement {
  const { id, handover, senderBank, createdAt } = parts[0];
  const [openedAtMs] = useState(Date.now);
  const form = useReaderForm({ note: readHandoverNote }, { note: handover?.note ?? '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (note: string | null) =>
      changeEach(parts, note === null ? undoHandover : (partId) => handOver(partId, note)),
    onSuccess(changed) {
      if (handover || !changed.some(warnIfSecond)) onChanged(changed);
      onClose();
    },
  });
  const save = form.handleSubmit(({ note }) => mutate(note));

  function viewReceipt(): void {
    onClose();
    goTo('Receipt', { id });
  }

  const buttons = (
    <Stack gap="xs">
      <Button label={handover ? 'Save note' : 'Mark handed over'} busy={isPending} onPress={save} />
      {handover && (
        <Button
          kind="quiet"
          compact
          label="Undo “Handed over”"
          disabled={isPending}
          onPress={() => mutate(null)}
        />
      )}
    </Stack>
  );
  return (
    <Sheet
      visible
      title={handover ? 'Handed over' : 'Hand over'}
      onClose={onClose}
      footer={buttons}
    >
      <Stack gap="xs">
        <Text variant="title">{paymentLabel(parts)}</Text>
        <Text colour="muted">
          {[parts.length > 1 && `In ${parts.length} parts`, senderBank, formatMoment(createdAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {handover && <Text>{handoverWords(handover, openedAtMs)}.</Text>}
      </Stack>
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Two bags of rice"
        onSubmitEditing={() => void save()}
      />
      {error && <Callout tone="negative" message={error.message} />}
      <Button kind="secondary" compact label="View receipt" onPress={viewReceipt} />
    </Sheet>
  );
}
