import { guessNetwork } from '@money-transfer/core/top-ups/networks';
import { formatPhone } from '@money-transfer/core/people/phone';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/basics/IconButton';
import { Mark, type MarkProps } from '../../../components/basics/Mark';
import { ListRow } from '../../../components/layout/ListRow';
import { QueryState } from '../../../components/feedback/QueryState';
import { SearchField } from '../../../components/forms/SearchField';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/basics/Text';
import { lineMark } from '../../../components/money/party';
import { useSavedNumbers, type SavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { usePeopleRows, type PersonRow } from '../../../hooks/topups/usePeopleRows';
import { useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { SPACE, WIDE_GUTTER } from '../../../theme/metrics';
import { PersonSheet, type Person } from './PersonSheet';

const NO_ANCHORING = { disabled: true };

interface PeopleSheetProps {
  onChoose: (phone: string) => void;
  onClose: () => void;
}

export function personMark(book: SavedNumbers, phone: string): MarkProps {
  const network = book.saved.get(phone)?.network ?? guessNetwork(phone);
  return lineMark(book, { phone, network }, 'airtime');
}

export function PeopleSheet({ onChoose, onClose }: PeopleSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Person>();
  const saved = useSavedTopUps();
  const book = useSavedNumbers();
  const { ownPhone } = book;
  const rows = usePeopleRows(search);

  const renderRow = useCallback(
    ({ item: { phone, name, heading } }: { item: PersonRow }) => (
      <View>
        {heading && (
          <Text
            role="heading"
            aria-level={3}
            variant="caption"
            colour="muted"
            style={styles.heading}
          >
            {heading}
          </Text>
        )}
        <ListRow
          leading={<Mark {...personMark(book, phone)} />}
          title={name ?? formatPhone(phone)}
          subtitle={name && formatPhone(phone)}
          trailing={null}
          onPress={() => {
            onClose();
            onChoose(phone);
          }}
          action={
            phone !== ownPhone && (
              <IconButton
                icon="edit-2"
                size={18}
                colour="muted"
                label={`Edit ${name ?? formatPhone(phone)}`}
                onPress={() => setEditing({ phone, name })}
              />
            )
          }
        />
      </View>
    ),
    [onChoose, onClose, ownPhone, book],
  );

  if (editing) {
    return (
      <PersonSheet
        person={editing}
        removable={!!editing.phone}
        onClose={() => setEditing(undefined)}
      />
    );
  }
  const footer = (
    <Button
      kind="secondary"
      compact
      icon="user-plus"
      label="Add a person"
      onPress={() => setEditing({})}
    />
  );
  return (
    <Sheet visible title="People" scroll={false} onClose={onClose} footer={footer}>
      <View style={styles.padded}>
        <SearchField label="Search people" value={search} onChange={setSearch} />
      </View>
      <View style={styles.list}>
        <QueryState query={saved}>
          {() => (
            <FlashList
              testID="people"
              data={rows}
              keyExtractor={({ phone }) => phone}
              renderItem={renderRow}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={NO_ANCHORING}
              contentContainerStyle={styles.padded}
              ListEmptyComponent={
                <EmptyState
                  drawing="lens"
                  title="Nobody matches"
                  message="Try fewer letters or digits."
                />
              }
              ListFooterComponent={
                search === '' && rows.length === 1 ? (
                  <EmptyState
                    drawing="people"
                    title="Add your family"
                    message="People you save or top up appear here."
                  />
                ) : null
              }
            />
          )}
        </QueryState>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: WIDE_GUTTER, paddingVertical: SPACE.xs },
  list: { flex: 1 },
  heading: { paddingTop: SPACE.md },
});
