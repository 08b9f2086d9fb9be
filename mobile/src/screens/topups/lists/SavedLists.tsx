import type { SavedList } from '@money-transfer/core/top-ups/api';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../../components/basics/Icon';
import { CardStrip, StripCard } from '../../../components/layout/CardStrip';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { RemovalDialog, RemoveButton } from '../../../components/forms/Removal';
import { Section } from '../../../components/layout/Section';
import { useSavedNumbers, type SavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useSavedChange, useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { goTo } from '../../../navigation/routes';
import { removeList } from '../../../services/topups/top-ups';

const peopleOn = ({ lines }: SavedList, book: SavedNumbers): string =>
  [...new Set(lines.map(({ phone }) => book.labelOf(phone)))].join(', ');

interface SavedListsProps {
  lists: SavedList[];
  onChoose: (list: SavedList) => void;
}

export function SavedLists({ lists, onChoose }: SavedListsProps): ReactElement | null {
  const book = useSavedNumbers();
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
            subtitle={peopleOn(list, book)}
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

/** On Home: a tap opens a list at today's prices, and the next opens Confirm. */
export function SavedListsStrip(): ReactElement | null {
  const book = useSavedNumbers();
  const lists = useSavedTopUps().data?.lists ?? [];
  if (lists.length === 0) return null;
  return (
    <Section title="Saved lists">
      <CardStrip>
        {lists.map((list) => (
          <StripCard
            key={list.id}
            label={`Open the list ${list.name}`}
            leading={<Icon name="bookmark" size={22} colour="brand" />}
            title={list.name}
            caption={peopleOn(list, book)}
            onPress={() => goTo('SeveralPeople', list)}
          />
        ))}
      </CardStrip>
    </Section>
  );
}
