import type { SavedList } from '@money-transfer/core/api/top-ups';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { notify } from '../../components/notices';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useNumberBook } from '../../hooks/useNumberBook';
import { useSavedChange } from '../../hooks/useTopUps';
import { removeList } from '../../services/top-ups';

interface SavedListsProps {
  lists: SavedList[];
  onChoose: (list: SavedList) => void;
}

export function SavedLists({ lists, onChoose }: SavedListsProps): ReactElement | null {
  const { labelOf } = useNumberBook();
  const [leaving, setLeaving] = useState<SavedList>();
  const removal = useSavedChange(removeList);
  if (lists.length === 0) return null;

  const remove = ({ id }: SavedList): void =>
    removal.mutate(id, {
      onSuccess: () => setLeaving(undefined),
      onError: ({ message }) => notify.error('Not removed', message),
    });

  return (
    <Section title="Saved lists">
      <Panel ruled>
        {lists.map((list) => (
          <ListRow
            key={list.id}
            systemFont
            icon="bookmark"
            title={list.name}
            subtitle={[...new Set(list.lines.map(({ phone }) => labelOf(phone)))].join(', ')}
            onPress={() => onChoose(list)}
            action={
              <IconButton
                icon="trash-2"
                size={18}
                colour="muted"
                label={`Remove ${list.name}`}
                onPress={() => setLeaving(list)}
              />
            }
          />
        ))}
      </Panel>
      {leaving && (
        <ConfirmDialog
          visible
          destructive
          title="Remove this list?"
          message={`${leaving.name} goes. The people on it stay.`}
          confirmLabel="Remove"
          busy={removal.isPending}
          onConfirm={() => remove(leaving)}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Section>
  );
}
