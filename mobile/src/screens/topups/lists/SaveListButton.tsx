import type { SavedList, TopUpPurchase } from '@money-transfer/core/top-ups/api';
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

interface SaveListProps {
  lines: TopUpPurchase[];
  /** The saved list that these lines came from. Saving changes it, and makes no second one. */
  list?: SavedList;
  onSaved?: (list: SavedList | undefined) => void;
}

function SaveListSheet(
  props: SaveListProps & { title: string; onClose: () => void },
): ReactElement {
  const { lines, list, title, onSaved, onClose } = props;
  const lists = useSavedTopUps().data?.lists ?? [];
  const form = useReaderForm(READERS, { name: list?.name ?? '' });
  const typedName = useWatch({ control: form.control, name: 'name' }).trim();
  const change = useSavedChange(saveList);
  const request = useFormRequest(form, async ({ name }) => {
    const saved = await change.mutateAsync({ id: list?.id, name, lines });
    onSaved?.(saved.lists.find((kept) => kept.name === name));
    onClose();
  });
  const replaces = !list && lists.some(({ name }) => name === typedName);
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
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
  );
}

export function SaveListButton(props: SaveListProps): ReactElement {
  const { lines, list } = props;
  const [title, setTitle] = useState<string>();
  const lists = useSavedTopUps().data?.lists ?? [];
  const savedAs = (list ? [list] : lists).find((it) => contentsOf(it.lines) === contentsOf(lines));
  const saving = list ? 'Save changes' : 'Save this list';
  const label = savedAs ? 'Rename' : saving;
  return (
    <>
      {savedAs && (
        <Text colour="muted" align="center">
          Saved as {savedAs.name}
        </Text>
      )}
      {(list || !savedAs) && (
        <Button
          kind="quiet"
          compact
          icon={savedAs ? 'edit-2' : 'bookmark'}
          label={label}
          onPress={() => setTitle(label)}
        />
      )}
      {title && <SaveListSheet {...props} title={title} onClose={() => setTitle(undefined)} />}
    </>
  );
}
