import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, WIDE_GUTTER } from '../../theme/metrics';
import type { Choice, ChoiceProps, ChoiceSearch } from './choice';
import { EmptyState } from '../feedback/EmptyState';
import { Icon } from '../basics/Icon';
import { ListRow } from '../layout/ListRow';
import { Panel } from '../layout/Panel';
import { SearchField } from './SearchField';
import { Sheet } from '../layout/Sheet';

interface PickerSheetProps<Value extends string> extends ChoiceProps<Value> {
  visible: boolean;
  onClose: () => void;
  search?: ChoiceSearch<Value>;
}

export function PickerSheet<Value extends string>({
  label,
  choices,
  value,
  onChange,
  visible,
  onClose,
  search,
}: PickerSheetProps<Value>): ReactElement {
  const [typed, setTyped] = useState('');

  function close(): void {
    setTyped('');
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
    <Sheet visible={visible} title={label} onClose={close} scroll={!search}>
      {search ? (
        <>
          <View style={styles.padded}>
            <SearchField label={search.label} value={typed} onChange={setTyped} />
          </View>
          <FlashList
            data={search.find(choices, typed)}
            keyExtractor={(choice) => choice.value}
            renderItem={({ item }) => row(item)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.padded}
            ListEmptyComponent={
              <EmptyState drawing="lens" title="Nothing matches" message="Try fewer letters." />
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
