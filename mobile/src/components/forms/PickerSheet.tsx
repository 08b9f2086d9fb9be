import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, WIDE_GUTTER } from '../../theme/metrics';
import type { Choice, ChoiceProps } from './choice';
import { EmptyState } from '../feedback/EmptyState';
import { Icon } from '../basics/Icon';
import { ListRow } from '../layout/ListRow';
import { Panel } from '../layout/Panel';
import { SearchField } from './SearchField';
import { Sheet } from '../layout/Sheet';

interface PickerSheetProps<Value extends string> extends ChoiceProps<Value> {
  visible: boolean;
  onClose: () => void;
  /** Adds a search box with this label. */
  searchLabel?: string;
}

/** Matches every typed word, in the name or in its initials: "uba" finds United Bank for Africa. */
function matches({ label, detail = '' }: Choice<string>, search: string): boolean {
  const initials = label.match(/\b[A-Z]/g)?.join('') ?? '';
  const text = `${label} ${detail} ${initials}`.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

export function PickerSheet<Value extends string>({
  label,
  choices,
  value,
  onChange,
  visible,
  onClose,
  searchLabel,
}: PickerSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');

  function close(): void {
    setSearch('');
    onClose();
  }

  const row = (choice: Choice<Value>): ReactElement => (
    <ListRow
      key={choice.value}
      title={choice.label}
      subtitle={choice.detail}
      trailing={choice.value === value ? <Icon name="check" size={20} colour="brand" /> : null}
      onPress={() => {
        close();
        onChange(choice.value);
      }}
    />
  );

  return (
    <Sheet visible={visible} title={label} onClose={close} scroll={!searchLabel}>
      {searchLabel ? (
        <>
          <View style={styles.padded}>
            <SearchField label={searchLabel} value={search} onChange={setSearch} />
          </View>
          <FlashList
            data={choices.filter((choice) => matches(choice, search))}
            keyExtractor={(choice) => choice.value}
            renderItem={({ item }) => row(item)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.padded}
            ListEmptyComponent={
              <EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />
            }
          />
        </>
      ) : (
        <Panel ruled bare>
          {choices.map(row)}
        </Panel>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: WIDE_GUTTER, paddingVertical: SPACE.xs },
});
