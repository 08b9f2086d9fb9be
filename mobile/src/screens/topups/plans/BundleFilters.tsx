import type { BundleOrder } from '@money-transfer/core/top-ups/bundles';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../../components/forms/choice';
import { IconButton } from '../../../components/basics/IconButton';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import { SearchField } from '../../../components/forms/SearchField';
import { Stack } from '../../../components/layout/Stack';
import { UnderlineTabs } from '../../../components/layout/UnderlineTabs';
import type { BundleList, BundleTab } from '../../../hooks/topups/useBundleList';
import { SPACE } from '../../../theme/metrics';

const TAB_LABELS: Record<BundleTab, string> = {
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

interface BundleFiltersProps {
  bundleList: BundleList;
  onSearch: () => void;
}

export function BundleFilters({ bundleList, onSearch }: BundleFiltersProps): ReactElement {
  const [sorting, setSorting] = useState(false);
  return (
    <Stack gap="xs" style={styles.controls}>
      <Stack row gap="xs">
        <View style={styles.search}>
          <SearchField
            label="Search bundles"
            placeholder="Search: 2gb, 1500, night"
            value={bundleList.search}
            onChange={(typed) => {
              bundleList.setSearch(typed);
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
      {bundleList.search.trim() === '' && (
        <UnderlineTabs
          label="Validity"
          choices={bundleList.tabs.map((tab) => ({ value: tab, label: TAB_LABELS[tab] }))}
          value={bundleList.tab}
          onChange={bundleList.setTab}
        />
      )}
      <PickerSheet
        visible={sorting}
        label="Sort by"
        choices={ORDERS}
        value={bundleList.order}
        onChange={bundleList.setOrder}
        onClose={() => setSorting(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: SPACE.sm }, search: { flex: 1 } });
