import { countOf } from '@money-transfer/core/common/words';
import { formatPhone } from '@money-transfer/core/people/phone';
import { guessNetwork, NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { Icon } from '../../../components/basics/Icon';
import { Tap } from '../../../components/basics/Tap';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { SearchField } from '../../../components/forms/SearchField';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/layout/Sheet';
import { amountReader } from '../../../components/money/amount-text';
import { AmountField } from '../../../components/money/AmountField';
import { useReaderForm } from '../../../hooks/common/useReaderForm';
import { useAmountRule } from '../../../hooks/home/useBusinessTerms';
import { usePeopleRows, type PersonRow } from '../../../hooks/topups/usePeopleRows';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { changeLines } from '../../../stores/top-up-list';
import { SPACE, WIDE_GUTTER } from '../../../theme/metrics';

const NO_ANCHORING = { disabled: true };

interface SameAmountSheetProps {
  /** How many more lines the list can take. */
  room: number;
  onClose: () => void;
}

/** Adds one line of airtime, all of one amount, for each person who is ticked. */
export function SameAmountSheet({ room, onClose }: SameAmountSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<{ phone: string; network: Network }[]>([]);
  const { saved } = useSavedNumbers();
  const rows = usePeopleRows(search);
  const { control, handleSubmit } = useReaderForm({
    amountKobo: amountReader(useAmountRule('airtime')),
  });
  const isFull = chosen.length >= room;

  function renderRow({ item: { phone, name } }: { item: PersonRow }): ReactElement {
    const network = saved.get(phone)?.network ?? guessNetwork(phone);
    const others = chosen.filter((person) => person.phone !== phone);
    const isChosen = others.length < chosen.length;
    const where = network ? NETWORK_NAMES[network] : 'Set its network in People first';
    return (
      <Tap
        role="checkbox"
        aria-checked={isChosen}
        disabled={!network || (isFull && !isChosen)}
        onPress={() => setChosen(isChosen || !network ? others : [...others, { phone, network }])}
      >
        <ListRow
          trailing={
            <Icon
              name={isChosen ? 'check-square' : 'square'}
              colour={isChosen ? 'brand' : 'muted'}
            />
          }
          title={name ?? formatPhone(phone)}
          subtitle={name ? `${formatPhone(phone)} · ${where}` : where}
        />
      </Tap>
    );
  }

  const add = handleSubmit(({ amountKobo }) => {
    changeLines((lines) => [...lines, ...chosen.map((person) => ({ ...person, amountKobo }))]);
    onClose();
  });
  const footer = (
    <>
      <FieldMessage hint={isFull ? 'The list has no room for more.' : undefined} />
      <AmountField
        control={control}
        name="amountKobo"
        label="Airtime for each"
        labelHidden
        inputMode="numeric"
        placeholder="Airtime for each"
      />
      <Button
        compact
        label={chosen.length > 0 ? `Add ${countOf(chosen.length, 'line')}` : 'Tick who gets it'}
        disabled={chosen.length === 0}
        onPress={add}
      />
    </>
  );
  return (
    <Sheet visible title="One amount for several" scroll={false} onClose={onClose} footer={footer}>
      <View style={styles.list}>
        <FlashList
          data={rows}
          extraData={chosen}
          keyExtractor={({ phone }) => phone}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_ANCHORING}
          contentContainerStyle={styles.padded}
          ListHeaderComponent={
            <SearchField label="Search people" value={search} onChange={setSearch} />
          }
          ListEmptyComponent={
            <EmptyState
              drawing="lens"
              title="Nobody matches"
              message="Try fewer letters or digits."
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: WIDE_GUTTER, paddingVertical: SPACE.xs },
  list: { flex: 1 },
});
