import { countOf } from '@money-transfer/core/common/words';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { BundleOrder, ValidityGroup } from '@money-transfer/core/top-ups/bundles';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../../components/forms/choice';
import { IconButton } from '../../../components/basics/IconButton';
import { Text } from '../../../components/basics/Text';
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

const LASTING: Choice<ValidityGroup>[] = [
  { value: 'daily', label: 'Any' },
  { value: 'weekly', label: 'A week+' },
  { value: 'monthly', label: 'A month+' },
  { value: 'other', label: 'Longer' },
];

interface BundleFiltersProps {
  bundleList: BundleList;
  /** Left out where the screen has no room for the search until it is asked for. */
  searchField?: { autoFocus: boolean; onFocus: () => void };
  onSearch: () => void;
}

export function BundleFilters(props: BundleFiltersProps): ReactElement {
  const { bundleList, searchField, onSearch } = props;
  const { sought, setTab } = bundleList;
  const [sorting, setSorting] = useState(false);
  return (
    <View>
      {searchField && (
        <SearchField
          {...searchField}
          label="Search bundles"
          placeholder="Try ₦3,000, 2gb or night"
          value={bundleList.search}
          onChange={(typed) => {
            bundleList.setSearch(typed);
            if (typed !== '') onSearch();
          }}
        />
      )}
      {sought?.budgetKobo ? (
        <Stack gap="sm">
          <UnderlineTabs
            label="Lasting at least"
            choices={LASTING}
            value={bundleList.lasting}
            onChange={setTab}
          />
          <Text variant="caption" colour="muted" aria-live="polite">
            What {formatNairaShort(sought.budgetKobo)} buys, most anytime data first
          </Text>
        </Stack>
      ) : (
        <View style={styles.row}>
          <View style={styles.grow}>
            {sought ? (
              <Text variant="caption" colour="muted" aria-live="polite" style={styles.count}>
                {countOf(bundleList.shown.length, 'bundle')}
              </Text>
            ) : (
              <UnderlineTabs
                label="Validity"
                choices={bundleList.tabs.map((tab) => ({ value: tab, label: TAB_LABELS[tab] }))}
                value={bundleList.tab}
                onChange={setTab}
              />
            )}
          </View>
          <IconButton
            icon="sliders"
            size={20}
            colour="brand"
            label="Sort bundles"
            onPress={() => setSorting(true)}
          />
        </View>
      )}
      <PickerSheet
        visible={sorting}
        label="Sort by"
        choices={ORDERS}
        value={bundleList.order}
        onChange={bundleList.setOrder}
        onClose={() => setSorting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.md },
  count: { marginLeft: SPACE.md },
  grow: { flex: 1 },
});
