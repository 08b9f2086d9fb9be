import type { BundleOrder } from '@money-transfer/core/top-ups/bundles';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../components/forms/choice';
import { IconButton } from '../../components/basics/IconButton';
import { PickerSheet } from '../../components/forms/PickerSheet';
import { SearchField } from '../../components/forms/SearchField';
import { Stack } from '../../components/layout/Stack';
import { UnderlineTabs } from '../../components/layout/UnderlineTabs';
import type { BundleShelf, ShelfTab } from '../../hooks/topups/useBundleShelf';
import { SPACE } from '../../theme/metrics';

const TAB_LABELS: Record<ShelfTab, string> = {
  favourites: 'Favourites',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  other: 'Other',
};

const ORDERS: Choice<BundleOrder>[] = [
  { value: 'price', label: 'Lowest price' },
  { value: 'size', label: 'Most data' },
  { value: 'value', label: 'Lowest price per GB' },
];

interface ShelfControlsProps {
  shelf: BundleShelf;
  onSearch: () => void;
}

export function ShelfControls({ shelf, onSearch }: ShelfControlsProps): ReactElement {
  const [sorting, setSorting] = useState(false);
  return (
    <Stack gap="xs" style={styles.controls}>
      <Stack row gap="xs">
        <View style={styles.search}>
          <SearchField
            label="Search bundles"
            placeholder="Search: 2gb, 1500, night"
            value={shelf.search}
            onChange={(typed) => {
              shelf.setSearch(typed);
              if (typed !== '') onSearch();
            }}
          />
        </View>
        <IconButton
          icon="sliders"
          colour="brand"
          label="Sort bundles"
          onPress={() => setSorting(true)}
        />
      </Stack>
      {shelf.search.trim() === '' && (
        <UnderlineTabs
          label="Validity"
          choices={shelf.tabs.map((tab) => ({ value: tab, label: TAB_LABELS[tab] }))}
          value={shelf.tab}
          onChange={shelf.setTab}
        />
      )}
      <PickerSheet
        visible={sorting}
        label="Sort by"
        choices={ORDERS}
        value={shelf.order}
        onChange={shelf.setOrder}
        onClose={() => setSorting(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: SPACE.sm }, search: { flex: 1 } });
