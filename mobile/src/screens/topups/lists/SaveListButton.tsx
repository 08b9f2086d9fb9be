import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { NICKNAME_MAX_LENGTH, readNickname } from '@money-transfer/core/top-ups/nickname';
import { purchaseKey } from '@money-transfer/core/top-ups/rules';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/basics/Button';
import { Callout } from '../../../components/feedback/Callout';
import { FormField } from '../../../components/forms/FormField';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/basics/Text';
import { useFormRequest } from '../../../hooks/common/useFormRequest';
import { useReaderForm } from '../../../hooks/common/useReaderForm';
import { useSavedChange, useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { saveList } from '../../../services/topups/top-ups';

const READERS = { name: readNickname };

const contentsOf = (lines: TopUpPurchase[]): string => lines.map(purchaseKey).join();

interface SaveListButtonProps {
  lines: TopUpPurchase[];
  name?: string;
}

export function SaveListButton({ lines, name = '' }: SaveListButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const lists = useSavedTopUps().data?.lists ?? [];
  const form = useReaderForm(READERS, { name });
  const typedName = useWatch({ control: form.control, name: 'name' }).trim();
  const change = useSavedChange(saveList);
  const request = useFormRequest(form, async (values) => {
    await change.mutateAsync({ ...values, lines });
    setOpen(false);
  });

  const savedAs = lists.find((list) => contentsOf(list.lines) === contentsOf(lines));
  if (savedAs) {
    return (
      <Text colour="muted" align="center">
        Saved as {savedAs.name}
      </Text>
    );
  }
  const replaces = lists.some((list) => list.name === typedName);
  return (
    <>
      <Button
        kind="quiet"
        compact
        icon="bookmark"
        label="Save this list"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Save this list"
        onClose={() => setOpen(false)}
        footer={
          <Button
            label={replaces ? 'Replace' : 'Save'}
            busy={request.busy}
            onPress={request.submit}
          />
        }
      >
        <FormField
          control={form.control}
          name="name"
          label="List name"
          placeholder="Family"
          hint={replaces ? 'This replaces your list of the same name.' : undefined}
          maxLength={2 * NICKNAME_MAX_LENGTH}
          autoFocus
          onSubmitEditing={request.submit}
        />
        {!!request.problem && <Callout tone="negative" message={request.problem} />}
      </Sheet>
    </>
  );
}
