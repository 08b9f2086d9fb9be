import { formatPhone, readPhone } from '@money-transfer/core/people/phone';
import { NICKNAME_MAX_LENGTH, readNickname } from '@money-transfer/core/top-ups/nickname';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { Callout } from '../../../components/feedback/Callout';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { FormField } from '../../../components/forms/FormField';
import { Sheet } from '../../../components/layout/Sheet';
import { useFormRequest } from '../../../hooks/common/useFormRequest';
import { useReaderForm } from '../../../hooks/common/useReaderForm';
import { refreshHabits, useSavedChange } from '../../../hooks/topups/useTopUps';
import { removeNumber, saveNumber } from '../../../services/topups/top-ups';

const READERS = { phone: readPhone, name: readNickname };

export interface Person {
  /** Absent for someone new. */
  phone?: string;
  name?: string;
}

interface PersonSheetProps {
  person: Person;
  removable?: boolean;
  onClose: () => void;
}

/** Adds, names, renames or removes one person. */
export function PersonSheet({ person, removable, onClose }: PersonSheetProps): ReactElement {
  const { phone = '', name = '' } = person;
  const form = useReaderForm(READERS, { phone: formatPhone(phone), name });
  const saving = useSavedChange(saveNumber);
  const removal = useSavedChange(removeNumber);
  const request = useFormRequest(form, (values) => saving.mutateAsync(values).then(onClose));
  const [removing, setRemoving] = useState(false);

  function afterRemoval(): void {
    refreshHabits();
    onClose();
  }

  if (removing) {
    return (
      <ConfirmDialog
        visible
        destructive
        title={`Remove ${formatPhone(phone)}?`}
        message="It leaves your people and Buy again. Its receipts stay in History."
        confirmLabel="Remove"
        busy={removal.isPending}
        onConfirm={() => removal.mutate(phone, { onSuccess: afterRemoval })}
        onCancel={() => setRemoving(false)}
      >
        {removal.error && <Callout tone="negative" message={removal.error.message} />}
      </ConfirmDialog>
    );
  }
  const footer = (
    <>
      <Button label="Save" busy={request.busy} onPress={request.submit} />
      {removable && (
        <Button kind="quiet" compact label="Remove" onPress={() => setRemoving(true)} />
      )}
    </>
  );
  return (
    <Sheet
      visible
      title={phone ? formatPhone(phone) : 'Add a person'}
      onClose={onClose}
      footer={footer}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Mum"
        autoCapitalize="words"
        maxLength={2 * NICKNAME_MAX_LENGTH}
        onSubmitEditing={request.submit}
      />
      {!phone && (
        <FormField
          control={form.control}
          name="phone"
          label="Their number"
          placeholder="0803 123 4567"
          inputMode="tel"
          autoComplete="off"
          maxLength={40}
          onSubmitEditing={request.submit}
        />
      )}
      {!!request.problem && <Callout tone="negative" message={request.problem} />}
    </Sheet>
  );
}
