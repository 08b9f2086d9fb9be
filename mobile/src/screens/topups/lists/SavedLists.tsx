import type { SavedList } from '@money-transfer/core/top-ups/api';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { RemovalDialog, RemoveButton } from '../../../components/forms/Removal';
import { Section } from '../../../components/layout/Section';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useSavedChange } from '../../../hooks/topups/useTopUps';
import { removeList } from '../../../services/topups/top-ups';

interface SavedListsProps {
  lists: SavedList[];
  onChoose: (list: SavedList) => void;
}

export function SavedLists({ lists, onChoose }: SavedListsProps): ReactElement | null {
  const { labelOf } = useSavedNumbers();
  const [leaving, setLeaving] = useState<SavedList>();
  const removal = useSavedChange(removeList);
  if (lists.length === 0) return null;

  return (
    <Section title="Saved lists">
      <Panel ruled>
        {lists.map((list) => (
          <ListRow
            key={list.id}
            icon="bookmark"
            title={list.name}
            subtitle={[...new Set(list.lines.map(({ phone }) => labelOf(phone)))].join(', ')}
            onPress={() => onChoose(list)}
            action={<RemoveButton name={list.name} onPress={() => setLeaving(list)} />}
          />
        ))}
      </Panel>
      {leaving && (
        <RemovalDialog
          title="Remove this list?"
          message={`“${leaving.name}” goes. The people on it stay.`}
          id={leaving.id}
          removal={removal}
          onRemoved={() => setLeaving(undefined)}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Section>
  );
}
