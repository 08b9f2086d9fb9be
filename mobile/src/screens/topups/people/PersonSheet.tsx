import { formatPhone, readPhone } from '@money-transfer/core/people/phone';
import { NICKNAME_MAX_LENGTH, readNickname } from '@money-transfer/core/top-ups/nickname';
import { guessNetwork, NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/basics/Button';
import { Callout } from '../../../components/feedback/Callout';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { FormField } from '../../../components/forms/FormField';
import { Sheet } from '../../../components/layout/Sheet';
import { useFormRequest } from '../../../hooks/common/useFormRequest';
import { useReaderForm } from '../../../hooks/common/useReaderForm';
import { refreshHabits, useSavedChange } from '../../../hooks/topups/useTopUps';
import { removeNumber, saveNumber } from '../../../services/topups/top-ups';
import { NetworkChoice } from '../../../components/forms/NetworkChoice';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';

const READERS = { phone: readPhone, name: readNickname };

export interface Person {
  /** Absent for someone new. */
  phone?: string;
  name?: string;
}

interface PersonSheetProps {
  person: Person;
  removable?: boolean;
  /** A new name goes to their other numbers too. */
  everyNumber?: boolean;
  onRemoved?: (phone: string) => void;
  onClose: () => void;
}

/** Adds, names, corrects or removes one number. Numbers with the same name are one person's. */
export function PersonSheet({
  person,
  removable,
  everyNumber,
  onRemoved,
  onClose,
}: PersonSheetProps): ReactElement {
  const { phone = '', name = '' } = person;
  const form = useReaderForm(READERS, { phone: formatPhone(phone), name });
  const { saved } = useSavedNumbers();
  const [chosen, setChosen] = useState<Network>();
  const typed = readPhone(useWatch({ control: form.control, name: 'phone' }));
  const known = typed.ok
    ? (saved.get(typed.value)?.network ?? guessNetwork(typed.value))
    : undefined;
  const saving = useSavedChange(saveNumber);
  const removal = useSavedChange(removeNumber);
  const request = useFormRequest(form, (values) =>
    saving.mutateAsync({ ...values, network: chosen, everyNumber }).then(done),
  );
  const [removing, setRemoving] = useState(false);

  function done(): void {
    refreshHabits();
    onClose();
  }

  if (removing) {
    return (
      <ConfirmDialog
        visible
        destructive
        title={`Remove ${formatPhone(phone)}?`}
        message="It leaves your people, your routines and Buy again. Its receipts stay in History."
        confirmLabel="Remove"
        busy={removal.isPending}
        onConfirm={() =>
          removal.mutate(phone, {
            onSuccess() {
              done();
              onRemoved?.(phone);
            },
          })
        }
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
      <NetworkChoice networks={NETWORKS} value={chosen ?? known} onChange={setChosen} />
      {!!request.problem && <Callout tone="negative" message={request.problem} />}
    </Sheet>
  );
}
